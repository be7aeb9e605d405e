import type { AppContext } from '@/api/store';
import { parseJson } from '@/lib/json';
import { type Settings, settingsSchema } from '@/types/settings';

/** Missing or unreadable settings keep their defaults, so that they never block the events. */
export async function loadSettings({ services, store }: AppContext): Promise<void> {
  const json = await services.settingsStorage.readSettings().catch(() => null);
  const { data: settings } = settingsSchema.safeParse(parseJson(json ?? ''));
  if (settings) store.setState({ settings });
}

export async function updateSettings(
  { services, store }: AppContext,
  changes: Partial<Settings>
): Promise<void> {
  const settings = { ...store.getState().settings, ...changes };
  await services.settingsStorage.writeSettings(JSON.stringify(settings));
  store.setState({ settings });
}
