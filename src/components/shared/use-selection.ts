import { useState } from 'react';

export type Selection<Value> = {
  values: readonly Value[];
  setValues: (values: readonly Value[]) => void;
  toggleValue: (value: Value) => void;
};

export function useSelection<Value>(initialValues: readonly Value[]): Selection<Value> {
  const [values, setValues] = useState(initialValues);

  function toggleValue(value: Value): void {
    setValues((current) =>
      current.includes(value) ? current.filter((other) => other !== value) : [...current, value]
    );
  }

  return { values, setValues, toggleValue };
}
