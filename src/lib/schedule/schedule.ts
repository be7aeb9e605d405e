import { sortBy } from '@/lib/collections';
import { t } from '@/lib/i18n';
import { formatDuration } from '@/lib/time/format';
import { MS_PER_MINUTE } from '@/lib/time/local-time';
import type { ScheduleItem } from '@/types/plan';

export type ScheduleEntry = {
  item: ScheduleItem;
  phase: 'ended' | 'current' | 'next' | 'later';
  /** `in 45 min` for the next item, `20 min left` for a current one. */
  timeRemaining: string | undefined;
  /** True when the item starts before an earlier item has ended. */
  isOverlapping: boolean;
};

const MAX_COUNTDOWN_MINUTES = 12 * 60;
const MIN_OVERVIEW_COUNT = 2;

function getStartMs(item: ScheduleItem): number {
  return Date.parse(item.start);
}

/** An item without a duration occupies its starting minute. */
function getEndMs(item: ScheduleItem): number {
  return Math.max(Date.parse(item.end ?? item.start), getStartMs(item) + MS_PER_MINUTE);
}

export function sortSchedule(items: readonly ScheduleItem[]): ScheduleItem[] {
  return sortBy(items, getStartMs);
}

function getPhase(
  item: ScheduleItem,
  nextItem: ScheduleItem | undefined,
  nowMs: number
): ScheduleEntry['phase'] {
  if (getEndMs(item) <= nowMs) return 'ended';
  if (getStartMs(item) <= nowMs) return 'current';
  return item === nextItem ? 'next' : 'later';
}

function formatTimeRemaining(
  item: ScheduleItem,
  phase: ScheduleEntry['phase'],
  nowMs: number
): string | undefined {
  const targetMs = phase === 'current' ? getEndMs(item) : getStartMs(item);
  const minuteCount = Math.ceil((targetMs - nowMs) / MS_PER_MINUTE);
  if (phase === 'current') {
    return item.end === undefined
      ? t('schedule.now')
      : t('schedule.endsIn', { duration: formatDuration(minuteCount) });
  }
  if (phase !== 'next' || minuteCount > MAX_COUNTDOWN_MINUTES) return undefined;
  return t('schedule.startsIn', { duration: formatDuration(minuteCount) });
}

/** Returns the items in start order, each with its state at `nowMs`. */
export function buildScheduleEntries(
  items: readonly ScheduleItem[],
  nowMs: number
): ScheduleEntry[] {
  const sortedItems = sortSchedule(items);
  const nextItem = sortedItems.find((item) => getStartMs(item) > nowMs);
  const entries: ScheduleEntry[] = [];
  let latestEndMs = -Infinity;
  for (const item of sortedItems) {
    const phase = getPhase(item, nextItem, nowMs);
    entries.push({
      item,
      phase,
      timeRemaining: formatTimeRemaining(item, phase, nowMs),
      isOverlapping: getStartMs(item) < latestEndMs,
    });
    latestEndMs = Math.max(latestEndMs, getEndMs(item));
  }
  return entries;
}

/** Returns every current item and the next one, filled up to two with later items. */
export function selectOverviewEntries(entries: readonly ScheduleEntry[]): ScheduleEntry[] {
  return entries
    .filter(({ phase }) => phase !== 'ended')
    .filter(({ phase }, index) => phase !== 'later' || index < MIN_OVERVIEW_COUNT);
}
