import fc from 'fast-check';

import { TIME_ZONES } from './time-zones';
import { toLocalDateTime, toOffsetDateTime } from './zoned-time';

afterEach(() => jest.restoreAllMocks());

function loadWithEmptyCaches() {
  jest.resetModules();
  return jest.requireActual('./zoned-time');
}

it.each([
  ['2027-03-14T10:00', 'America/Chicago', '2027-03-14T10:00:00-05:00'],
  ['2027-03-13T09:00', 'America/Chicago', '2027-03-13T09:00:00-06:00'],
  ['2027-03-15T09:00', 'America/Chicago', '2027-03-15T09:00:00-05:00'],
  ['2027-01-01T00:00', 'America/St_Johns', '2027-01-01T00:00:00-03:30'],
  ['2027-01-01T00:00', 'UTC', '2027-01-01T00:00:00+00:00'],
])('adds the offset to %s in %s', (localDateTime, timeZone, expected) => {
  expect(toOffsetDateTime(localDateTime, timeZone)).toBe(expected);
});

it('moves a nonexistent time forward', () => {
  expect(toOffsetDateTime('2027-03-14T02:30', 'America/Chicago')).toBe('2027-03-14T03:30:00-05:00');
});

it('takes the first occurrence of an ambiguous time', () => {
  expect(toOffsetDateTime('2027-10-31T02:30', 'Europe/Berlin')).toBe('2027-10-31T02:30:00+02:00');
});

it('converts without formatToParts', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(() => {
    throw new Error('formatToParts is unavailable');
  });

  expect(toLocalDateTime(Date.parse('2027-07-01T10:30:00Z'), 'Europe/Berlin')).toBe(
    '2027-07-01T12:30'
  );
});

it('uses an alias when Intl rejects a zone name', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone');
    return new DateTimeFormat(locale, options);
  });

  expect(loadWithEmptyCaches().toOffsetDateTime('2027-07-01T10:00', 'Asia/Kolkata')).toBe(
    '2027-07-01T10:00:00+05:30'
  );
});

it('agrees with Intl on the wall-clock time of any instant, in both directions', () => {
  const knownZones = Intl.supportedValuesOf('timeZone');
  const timeZones = TIME_ZONES.map(({ name }) => name).filter((name) => knownZones.includes(name));
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(instants, fc.constantFrom(...timeZones), (instantMs, timeZone) => {
      const expected = new Date(instantMs)
        .toLocaleString('sv-SE', { timeZone })
        .slice(0, 16)
        .replace(' ', 'T');

      const offsetDateTime = toOffsetDateTime(toLocalDateTime(instantMs, timeZone), timeZone);

      expect(toLocalDateTime(Date.parse(offsetDateTime), timeZone)).toBe(expected);
    })
  );
});
