import { formatEndTime, getTimeFormat } from './format';

const time = getTimeFormat({ languageTag: 'en-US', uses24HourClock: true });

it.each([
  ['2027-03-05', '2027-03-07', 'Mar 5 – 7'],
  ['2027-03-05', '2027-03-05', 'Mar 5'],
  ['2027-04-30', '2027-05-02', 'Apr 30 – May 2'],
  ['2026-11-13', '2026-11-15', 'Nov 13 – 15, 2026'],
  ['2026-12-31', '2027-01-02', 'Dec 31, 2026 – Jan 2, 2027'],
])('formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(time.formatDateRange({ startDate, endDate }, '2027-03-06')).toBe(expected);
});

it('puts the day first in a day-first locale', () => {
  const britishTime = getTimeFormat({ languageTag: 'en-GB', uses24HourClock: true });

  expect(
    britishTime.formatDateRange({ startDate: '2027-03-05', endDate: '2027-03-07' }, '2027-03-06')
  ).toBe('5 – 7 Mar');
});

it('prints the wall-clock time of an offset date-time', () => {
  expect(time.formatTime('2027-03-05T00:05:00+09:00')).toBe('00:05');
});

it.each([
  ['2027-03-06T06:00:00+09:00', '06:00 +1'],
  ['2027-03-04T18:00:00-08:00', '18:00 −1'],
])('marks the end %s on another date as %s', (end, expected) => {
  expect(formatEndTime('2027-03-05T00:30:00+09:00', end, time)).toBe(expected);
});

it.each([
  ['de-DE', '5. – 7. März 2027'],
  ['ja-JP', '2027年3月5日 – 7日'],
])('positions the year as %s does', (languageTag, expected) => {
  const localTime = getTimeFormat({ languageTag, uses24HourClock: true });

  expect(localTime.formatDateRange({ startDate: '2027-03-05', endDate: '2027-03-07' })).toBe(
    expected
  );
});
