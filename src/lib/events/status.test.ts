import { buildEvent, buildEventData } from '@dev/sample-data/builders';

import { formatCountdown, getEventStatus, groupEventsByStatus } from './status';

const event = buildEvent({
  startDate: '2027-03-05',
  endDate: '2027-03-07',
  timeZone: 'Asia/Tokyo',
});

it.each([
  ['2027-03-04T23:59:00+09:00', 'upcoming'],
  ['2027-03-05T00:00:00+09:00', 'live'],
  ['2027-03-07T23:59:00+09:00', 'live'],
  ['2027-03-08T00:00:00+09:00', 'past'],
])('at %s the status is %s', (now, expected) => {
  expect(getEventStatus(event, Date.parse(now))).toBe(expected);
});

it.each([
  ['2027-01-23', 'in 41 days'],
  ['2027-03-04', 'Starts tomorrow'],
  ['2027-03-06', 'Day 2 of 3'],
  ['2027-03-08', 'Ended yesterday'],
])('on %s the countdown is "%s"', (date, expected) => {
  expect(formatCountdown(event, Date.parse(`${date}T12:00:00+09:00`))).toBe(expected);
});

it.each([
  ['upcoming', ['2027-04-01', '2027-05-01']],
  ['past', ['2027-02-01', '2027-01-01']],
])('lists the nearest %s event first', (status, expected) => {
  const events = ['2027-01-01', '2027-05-01', '2027-02-01', '2027-04-01'].map((date) =>
    buildEventData({ event: { startDate: date, endDate: date } })
  );

  const groups = groupEventsByStatus(events, Date.parse('2027-03-06T12:00:00Z'));

  expect(groups[status].map((data) => data.event.startDate)).toEqual(expected);
});
