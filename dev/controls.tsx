import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CONDITION_LABELS, conditionsStore, toggleCondition } from './conditions';
import { SCENARIOS } from './sample-data/scenarios';

export function Controls(): ReactNode {
  const activeConditions = useStore(conditionsStore, (state) => state.conditions);
  return (
    <aside id="controls">
      <h2>Replace the data with</h2>
      {SCENARIOS.map(({ name, label }) => (
        <a key={name} href={`/?scenario=${name}`}>
          {label}
        </a>
      ))}
      <h2>Simulate</h2>
      {Object.entries(CONDITION_LABELS).map(([condition, label]) => (
        <label key={condition}>
          <input
            type="checkbox"
            checked={activeConditions.includes(condition)}
            onChange={() => toggleCondition(condition)}
          />
          {label}
        </label>
      ))}
    </aside>
  );
}
