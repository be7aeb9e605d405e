import { sortBy } from '@/lib/collections';
import { getEventStatus } from '@/lib/events/status';
import type { Event } from '@/types/event';
import type { Settings } from '@/types/settings';

/** Returns the latest event that ended after both the last backup and the last dismissal. */
export function findEventNeedingBackup(
  events: readonly Event[],
  settings: Settings,
  nowMs: number
): Event | undefined {
  const latestEvent = sortBy(events, ({ endDate }) => endDate).findLast(
    (event) => getEventStatus(event, nowMs) === 'past'
  );
  if (!latestEvent) return undefined;
  const isAcknowledged = [settings.lastBackupAt, settings.backupReminderDismissedAt].some(
    (timestamp) =>
      timestamp !== undefined && getEventStatus(latestEvent, Date.parse(timestamp)) === 'past'
  );
  return isAcknowledged ? undefined : latestEvent;
}
