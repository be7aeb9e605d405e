import type { Services } from '@/types/services';

import { conditionsStore } from './conditions';
import { loadScenario } from './sample-data/scenarios';

/** Applies `now`, `scenario`, `appearance` and `simulate`, then removes them so a reload keeps the data. */
export async function applyUrlParameters(services: Services): Promise<void> {
  const url = new URL(location.href);

  function takeParameter(name: string): string | null {
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    return value;
  }

  const now = takeParameter('now');
  if (now) conditionsStore.setState({ clockOffsetMs: Date.parse(now) - Date.now() });

  const scenario = takeParameter('scenario');
  const appearance = takeParameter('appearance') === 'light' ? 'light' : 'dark';
  if (scenario) await loadScenario(services, scenario, appearance);

  conditionsStore.setState({ conditions: takeParameter('simulate')?.split(',') ?? [] });
  history.replaceState(history.state, '', url);
}
