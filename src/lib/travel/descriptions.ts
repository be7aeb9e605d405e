import { t } from '@/lib/i18n';
import { type Address, toAddress } from '@/lib/places/address';
import {
  countDaysBetween,
  countMinutesBetween,
  getDatePart,
  MINUTES_PER_DAY,
} from '@/lib/time/local-time';
import type { TravelSegment } from '@/types/travel';

import type { TimelineEntry } from './timeline';

/** `United 1422` */
export function getFlightName({ carrier, number }: TravelSegment): string {
  if (carrier && number?.startsWith(carrier)) return number;
  return [carrier, number].filter(Boolean).join(' ') || t('travel.flight.name');
}

/** `B` becomes `Terminal B`; `Main terminal` stays as typed. */
export function formatTerminal(terminal: string | undefined): string | undefined {
  return terminal === undefined || /terminal/i.test(terminal)
    ? terminal
    : t('travel.terminal', { terminal });
}

/** Returns the hotel, the pickup or drop-off place of a car, or the destination of a ride. */
export function getEntryAddress({ segment, edge }: TimelineEntry): Address {
  const origin = toAddress(segment.fromText, segment.fromLat, segment.fromLng);
  const destination = toAddress(segment.toText, segment.toLat, segment.toLng);
  if (segment.type !== 'car') return destination;
  // A car without a drop-off place returns to its pickup place.
  return edge === 'start' || segment.toText === undefined ? origin : destination;
}

/** `Airport → Hotel` */
export function formatRoute(origin: string | undefined, destination: string | undefined): string {
  if (destination === undefined) return origin ?? '';
  return [origin, '→', destination].filter(Boolean).join(' ');
}

/** `4 nights` for a hotel, `3 days` for a car. */
export function formatStayLength({ type, startAt, endAt }: TravelSegment): string | undefined {
  if (endAt === undefined) return undefined;
  if (type === 'hotel')
    return t('travel.nights', {
      count: countDaysBetween(getDatePart(startAt), getDatePart(endAt)),
    });
  return t('travel.days', {
    count: Math.ceil(countMinutesBetween(startAt, endAt) / MINUTES_PER_DAY),
  });
}

/** `Check-in`, `Drop-off`, `Departs` */
export function getEntryLabel({ segment: { type }, edge }: TimelineEntry): string {
  return type === 'hotel' || type === 'car' ? t(`travel.${type}.${edge}`) : t('travel.departs');
}

export function getEntryTitle({ segment }: TimelineEntry): string {
  return segment.carrier ?? t(`travel.${segment.type}.name`);
}

export function describeEntryPlace(entry: TimelineEntry): string {
  const { type, fromText, toText } = entry.segment;
  return type === 'ground' ? formatRoute(fromText, toText) : getEntryAddress(entry).address;
}
