import { resolveAttachmentPath } from '@/api/storage/attachments';
import { DATA_DIRECTORY, getEventDirectory } from '@/api/storage/paths';
import { listAttachmentPaths } from '@/lib/events/event-data';
import { MS_PER_DAY } from '@/lib/time/local-time';
import { toTimestamp } from '@/lib/time/timestamp';
import type { BackupEvent } from '@/types/backup';
import type { Services } from '@/types/services';
import type { Settings } from '@/types/settings';

import { writeEvent, writeFile } from '../fakes/files';
import { buildEdgeCaseEvents, MISSING_ATTACHMENT_PATH } from './edge-case-events';
import { generateEvents, LARGE_SIZE, USUAL_SIZE } from './generated-events';
import { buildSampleEvents, getSampleToday } from './sample-events';
import { createSampleFile } from './sample-files';

type Scenario = {
  name: string;
  label: string;
  buildEvents: (nowMs: number) => BackupEvent[];
  hasDamagedEvent?: boolean;
};

export const SCENARIOS: Scenario[] = [
  { name: 'empty', label: 'Nothing', buildEvents: () => [] },
  { name: 'sample', label: 'Sample events', buildEvents: buildSampleEvents },
  {
    name: 'edge-cases',
    label: 'Edge cases',
    buildEvents: buildEdgeCaseEvents,
    hasDamagedEvent: true,
  },
  {
    name: 'usual',
    label: '400 sales per event',
    buildEvents: (nowMs) => generateEvents(USUAL_SIZE, getSampleToday(nowMs)),
  },
  {
    name: 'large',
    label: '4,000 sales per event',
    buildEvents: (nowMs) => generateEvents(LARGE_SIZE, getSampleToday(nowMs)),
  },
];

const DAMAGED_EVENT_FILE = new TextEncoder().encode(
  '{"schemaVersion":1,"event":{"name":"Lakeside Craft Fair"}}'
);

/** Replaces the stored data and settings. */
export async function loadScenario(
  { fileSystem, settingsStorage, clock }: Services,
  name: string,
  appearance: Settings['appearance']
): Promise<void> {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (!scenario) throw new Error(`Unknown scenario name "${name}"`);
  const events = scenario.buildEvents(clock.getNowMs());

  fileSystem.deletePath(DATA_DIRECTORY);
  for (const data of events) {
    writeEvent(fileSystem, data);
    for (const path of listAttachmentPaths(data)) {
      if (path === MISSING_ATTACHMENT_PATH) continue;
      writeFile(
        fileSystem,
        resolveAttachmentPath(data.event.id, path),
        await createSampleFile(path)
      );
    }
  }
  if (scenario.hasDamagedEvent)
    writeFile(fileSystem, `${getEventDirectory('damaged')}/event.json`, DAMAGED_EVENT_FILE);

  const lastBackupAt =
    events.length > 0 ? toTimestamp(clock.getNowMs() - 5 * MS_PER_DAY) : undefined;
  const settings: Settings = { defaultCurrency: 'USD', appearance, lastBackupAt };
  await settingsStorage.writeSettings(JSON.stringify(settings));
}
