import { applyTimeout } from '@/lib/timeout';
import type { Coordinates } from '@/types/primitives';
import type { Location } from '@/types/services/places';

const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

/** A fix can take indefinitely indoors, so a recent known position serves after the timeout. */
export function findPosition(location: Location): Promise<Coordinates | undefined> {
  return applyTimeout(location.getCurrentPosition(), POSITION_TIMEOUT_MS)
    .catch(() => location.getLastKnownPosition(MAX_POSITION_AGE_MS))
    .catch(() => undefined);
}
