import { createStore } from 'zustand/vanilla';

export const CONDITION_LABELS = {
  offline: 'Offline',
  denied: 'Permissions denied',
  'slow-search': 'Slow place search',
  'failing-search': 'Failing place search',
  'full-disk': 'Full disk',
  'no-calendar': 'No writable calendar',
};

export const conditionsStore = createStore<{ conditions: string[]; clockOffsetMs: number }>(() => ({
  conditions: [],
  clockOffsetMs: 0,
}));

export function isSimulated(condition: keyof typeof CONDITION_LABELS): boolean {
  return conditionsStore.getState().conditions.includes(condition);
}

export function toggleCondition(condition: string): void {
  conditionsStore.setState(({ conditions }) => ({
    conditions: conditions.includes(condition)
      ? conditions.filter((name) => name !== condition)
      : [...conditions, condition],
  }));
}
