import { buildScheduleItem } from '@dev/sample-data/builders';

import { buildScheduleEntries } from './schedule';

function buildItem(start, end) {
  return buildScheduleItem({
    start: `2027-03-${start}:00-08:00`,
    end: end && `2027-03-${end}:00-08:00`,
  });
}

function listOverlaps(...items) {
  return buildScheduleEntries(items, 0).map(({ isOverlapping }) => isOverlapping);
}

it('does not flag consecutive items', () => {
  expect(
    listOverlaps(buildItem('06T10:00', '06T11:00'), buildItem('06T11:00', '06T12:00'))
  ).toEqual([false, false]);
});

it('flags every item inside a longer one', () => {
  expect(
    listOverlaps(
      buildItem('06T10:00', '06T18:00'),
      buildItem('06T11:00', '06T12:00'),
      buildItem('06T15:00')
    )
  ).toEqual([false, true, true]);
});

it('flags an overlap across midnight', () => {
  expect(listOverlaps(buildItem('06T23:00', '07T01:00'), buildItem('07T00:30'))).toEqual([
    false,
    true,
  ]);
});

it('gives the time remaining for the current and the next item only', () => {
  const items = [
    buildItem('06T16:00'),
    buildItem('06T14:00'),
    buildItem('06T13:00', '06T13:30'),
    buildItem('06T09:00'),
  ];

  const entries = buildScheduleEntries(items, Date.parse('2027-03-06T13:15:00-08:00'));

  expect(entries.map(({ timeRemaining }) => timeRemaining)).toEqual([
    undefined,
    '15\u00a0min left',
    'in 45\u00a0min',
    undefined,
  ]);
});
