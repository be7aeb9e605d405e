import { sortBy } from '@/lib/collections';
import { t } from '@/lib/i18n';
import { countDaysBetween } from '@/lib/time/local-time';
import { toLocalDate } from '@/lib/time/zoned-time';
import type { Event } from '@/types/event';
import type { EventData } from '@/types/event-data';

export type EventStatus = 'live' | 'upcoming' | 'past';

export function getEventStatus(event: Event, nowMs: number): EventStatus {
  const today = toLocalDate(nowMs, event.timeZone);
  if (today < event.startDate) return 'upcoming';
  return today > event.endDate ? 'past' : 'live';
}

/** `in 41 days`, `Starts tomorrow`, `Day 2 of 3`, `Ended yesterday` */
export function formatCountdown(event: Event, nowMs: number): string {
  const { startDate, endDate } = event;
  const today = toLocalDate(nowMs, event.timeZone);
  switch (getEventStatus(event, nowMs)) {
    case 'upcoming':
      return t('events.countdown.upcoming', { count: countDaysBetween(today, startDate) });
    case 'past':
      return t('events.countdown.past', { count: countDaysBetween(endDate, today) });
    case 'live':
      return t('events.countdown.live', {
        day: countDaysBetween(startDate, today) + 1,
        count: countDaysBetween(startDate, endDate) + 1,
      });
  }
}

/** Each group is sorted by start date; past events have the latest first. */
export function groupEventsByStatus(
  events: readonly EventData[],
  nowMs: number
): Record<EventStatus, EventData[]> {
  const groups: Record<EventStatus, EventData[]> = { live: [], upcoming: [], past: [] };
  for (const data of sortBy(events, ({ event }) => event.startDate + event.name)) {
    groups[getEventStatus(data.event, nowMs)].push(data);
  }
  groups.past.reverse();
  return groups;
}
