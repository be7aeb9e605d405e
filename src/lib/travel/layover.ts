import { countMinutesBetween } from '@/lib/time/local-time';
import type { TravelSegment } from '@/types/travel';

type LayoverWarning = 'overlap' | 'tight' | 'airport_change' | 'terminal_change';
type Layover = { minuteCount: number | undefined; warnings: LayoverWarning[] };

const MIN_LAYOVER_MINUTES = 45;

/** "Terminal 2", "T2" and "2" name the same terminal. */
function normalizeTerminal(terminal: string): string {
  return terminal
    .toLowerCase()
    .replace(/terminal|\s/g, '')
    .replace(/^t(?=\d)/, '');
}

function findTransferWarning(
  arrival: TravelSegment,
  departure: TravelSegment
): LayoverWarning | undefined {
  if (arrival.destIata !== departure.originIata) return 'airport_change';
  if (!arrival.destTerminal || !departure.originTerminal) return undefined;
  return normalizeTerminal(arrival.destTerminal) === normalizeTerminal(departure.originTerminal)
    ? undefined
    : 'terminal_change';
}

function findTimingWarning(minuteCount: number | undefined): LayoverWarning | undefined {
  if (minuteCount === undefined || minuteCount >= MIN_LAYOVER_MINUTES) return undefined;
  return minuteCount < 0 ? 'overlap' : 'tight';
}

export function assessLayover(arrival: TravelSegment, departure: TravelSegment): Layover {
  const minuteCount =
    arrival.endAt === undefined ? undefined : countMinutesBetween(arrival.endAt, departure.startAt);
  const warnings = [findTimingWarning(minuteCount), findTransferWarning(arrival, departure)];
  return { minuteCount, warnings: warnings.filter((warning) => warning !== undefined) };
}
