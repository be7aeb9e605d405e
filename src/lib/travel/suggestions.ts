import { addDays, addMinutes, countMinutesBetween, MINUTES_PER_DAY } from '@/lib/time/local-time';
import { findSupportedTimeZone } from '@/lib/time/time-zones';
import { toOffsetDateTime } from '@/lib/time/zoned-time';
import type { Event } from '@/types/event';
import type { TravelSegment } from '@/types/travel';

import type { SegmentFormValues, SegmentType } from './segment-form';

const MAX_FLIGHT_MINUTES = 20 * 60;

/** Returns the known fields of the flight that follows `previousLeg`. */
export function buildConnection(previousLeg: TravelSegment): Partial<TravelSegment> {
  return {
    tripGroupId: previousLeg.tripGroupId ?? previousLeg.id,
    carrier: previousLeg.carrier,
    confirmation: previousLeg.confirmation,
    originIata: previousLeg.destIata,
    startAt: previousLeg.endAt ?? previousLeg.startAt,
    startTimeZone: previousLeg.endTimeZone,
  };
}

/** A stay runs from the day before the event to the day after it. A flight has no typical time. */
export function suggestTimes(
  type: SegmentType,
  { startDate, endDate, timeZone }: Event
): Partial<TravelSegment> {
  if (type === 'flight') return {};
  if (type === 'ground') return { startAt: toOffsetDateTime(`${startDate}T09:00`, timeZone) };
  return {
    startAt: toOffsetDateTime(`${addDays(startDate, -1)}T15:00`, timeZone),
    endAt: toOffsetDateTime(`${addDays(endDate, 1)}T11:00`, timeZone),
  };
}

/** Moves an arrival that precedes the departure to the next day, when that gives a possible flight. */
export function resolveOvernightArrival({
  start,
  startTimeZone,
  end,
  endTimeZone,
}: SegmentFormValues): string {
  if (!start || !end || ![startTimeZone, endTimeZone].every(findSupportedTimeZone)) return end;
  const minuteCount = countMinutesBetween(
    toOffsetDateTime(start, startTimeZone),
    toOffsetDateTime(end, endTimeZone)
  );
  const isOvernight = minuteCount < 0 && minuteCount + MINUTES_PER_DAY <= MAX_FLIGHT_MINUTES;
  return isOvernight ? addMinutes(end, MINUTES_PER_DAY) : end;
}
