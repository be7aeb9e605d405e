type Identified = { id: string };

/** Replaces the record that has the same id, or appends `record`. */
export function upsertById<T extends Identified>(records: readonly T[], record: T): T[] {
  if (!records.some(({ id }) => id === record.id)) return [...records, record];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

export function removeById<T extends Identified>(records: readonly T[], recordId: string): T[] {
  return records.filter(({ id }) => id !== recordId);
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns a stable ascending copy. Strings compare by code unit, which suits ISO dates. */
export function sortBy<T>(items: readonly T[], getKey: (item: T) => number | string): T[] {
  return [...items].sort((left, right) => {
    const leftKey = getKey(left);
    const rightKey = getKey(right);
    if (leftKey === rightKey) return 0;
    return leftKey < rightKey ? -1 : 1;
  });
}

/** Groups appear in the order of their first item. */
export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) getOrCreate(groups, getKey(item), () => []).push(item);
  return groups;
}

export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>
): Value {
  const existingValue = map.get(key);
  if (existingValue !== undefined) return existingValue;
  const value = createValue();
  map.set(key, value);
  return value;
}
