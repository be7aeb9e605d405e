import { t } from '@/lib/i18n';
import { getTimeZoneCity } from '@/lib/time/time-zones';
import { getTimeZoneAbbreviation, toInstantMs } from '@/lib/time/zoned-time';
import type { Event } from '@/types/event';

/**
 * `Los Angeles time (PST)`, or `(PST/PDT)` across a DST change. It names the zone's city instead
 * of the event's, so that a zone left at the wrong default is visible.
 */
export function describeEventZone({ timeZone, startDate, endDate }: Event): string {
  const abbreviations = [startDate, endDate].map((date) =>
    getTimeZoneAbbreviation(toInstantMs(`${date}T12:00`, timeZone), timeZone)
  );
  return t('events.zone', {
    city: getTimeZoneCity(timeZone),
    abbreviation: [...new Set(abbreviations)].join('/'),
  });
}
