import { groupBy, sortBy } from '@/lib/collections';
import { getDatePart } from '@/lib/time/local-time';
import type { TravelSegment } from '@/types/travel';

export type TimelineEntry = {
  /** The first leg, for a flight. */
  segment: TravelSegment;
  /** `end` is a hotel check-out or a car drop-off. */
  edge: 'start' | 'end';
  /** The offset date-time at which the entry takes place. */
  at: string;
  /** Every flight of the trip in order, or just `segment`. */
  legs: TravelSegment[];
};

export type TimelineDay = { date: string; entries: TimelineEntry[] };

function buildEntries(legs: TravelSegment[]): TimelineEntry[] {
  const [segment] = legs;
  if (!segment) return [];
  const startEntry: TimelineEntry = { segment, edge: 'start', at: segment.startAt, legs };
  const hasEndEntry = segment.type === 'hotel' || segment.type === 'car';
  return hasEndEntry && segment.endAt
    ? [startEntry, { segment, edge: 'end', at: segment.endAt, legs }]
    : [startEntry];
}

/** Orders entries by instant. A date can recur after a flight across the date line. */
export function buildTimeline(segments: readonly TravelSegment[]): TimelineDay[] {
  const sortedSegments = sortBy(segments, ({ startAt }) => Date.parse(startAt));
  const trips = groupBy(sortedSegments, ({ tripGroupId, id }) => tripGroupId ?? id);
  const entries = sortBy([...trips.values()].flatMap(buildEntries), ({ at }) => Date.parse(at));

  const days: TimelineDay[] = [];
  for (const entry of entries) {
    const lastDay = days.at(-1);
    if (lastDay?.date === getDatePart(entry.at)) lastDay.entries.push(entry);
    else days.push({ date: getDatePart(entry.at), entries: [entry] });
  }
  return days;
}
