import { buildSegment } from '@dev/sample-data/builders';

import { buildTimeline } from './timeline';

it.each(['hotel', 'car'])('shows the end of a %s booking on its own day', (type) => {
  const segment = buildSegment({
    type,
    startAt: '2027-03-04T15:00:00-08:00',
    endAt: '2027-03-08T11:00:00-08:00',
  });

  expect(buildTimeline([segment])).toMatchObject([
    { date: '2027-03-04', entries: [{ edge: 'start' }] },
    { date: '2027-03-08', entries: [{ edge: 'end' }] },
  ]);
});

it('orders entries by instant across the date line', () => {
  const hotel = buildSegment({ startAt: '2027-03-04T20:00:00-08:00' });
  const flight = buildSegment({ type: 'flight', startAt: '2027-03-05T00:30:00+09:00' });

  expect(buildTimeline([hotel, flight]).map(({ date }) => date)).toEqual([
    '2027-03-05',
    '2027-03-04',
  ]);
});
