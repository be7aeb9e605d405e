import { sortBy } from '@/lib/collections';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';
import { formatEndTime, type TimeFormat } from '@/lib/time/format';
import {
  describeEntryPlace,
  formatRoute,
  formatTerminal,
  getEntryLabel,
  getEntryTitle,
  getFlightName,
} from '@/lib/travel/descriptions';
import { buildTimeline, type TimelineEntry } from '@/lib/travel/timeline';
import type { TravelSegment } from '@/types/travel';

type TravelRow = { at: string; title: string; details: string; confirmation: string | undefined };

function formatAirport(
  iataCode: string | undefined,
  terminal: string | undefined
): string | undefined {
  return iataCode && terminal ? `${iataCode} (${formatTerminal(terminal)})` : iataCode;
}

function buildFlightRow(leg: TravelSegment, time: TimeFormat): TravelRow {
  const route = formatRoute(
    formatAirport(leg.originIata, leg.originTerminal),
    formatAirport(leg.destIata, leg.destTerminal)
  );
  const arrival =
    leg.endAt && `${t('travel.arrives')} ${formatEndTime(leg.startAt, leg.endAt, time)}`;
  return {
    at: leg.startAt,
    title: getFlightName(leg),
    details: joinDetails([route, arrival]),
    confirmation: leg.confirmation,
  };
}

function buildStopRow(entry: TimelineEntry): TravelRow {
  return {
    at: entry.at,
    title: getEntryTitle(entry),
    details: joinDetails([
      entry.segment.type !== 'ground' && getEntryLabel(entry),
      describeEntryPlace(entry),
    ]),
    confirmation: entry.segment.confirmation,
  };
}

/** Omits seats and notes, which are private. */
export function listTravelRows(segments: readonly TravelSegment[], time: TimeFormat): TravelRow[] {
  const rows = buildTimeline(segments)
    .flatMap(({ entries }) => entries)
    .flatMap((entry) =>
      entry.segment.type === 'flight'
        ? entry.legs.map((leg) => buildFlightRow(leg, time))
        : buildStopRow(entry)
    );
  // A hotel stay can lie between two legs of one trip.
  return sortBy(rows, ({ at }) => Date.parse(at));
}
