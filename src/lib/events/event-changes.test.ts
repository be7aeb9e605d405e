import {
  buildBundle,
  buildEventData,
  buildProduct,
  buildScheduleItem,
} from '@dev/sample-data/builders';

import { applyEventChanges } from './event-changes';

function changeEvent(records, changes) {
  const data = buildEventData(records);
  return applyEventChanges(data, { ...data.event, ...changes });
}

it('keeps the wall-clock time of schedule items when the zone changes', () => {
  const scheduleItems = [
    buildScheduleItem({ start: '2027-03-06T14:00:00-08:00', end: '2027-03-06T15:00:00-08:00' }),
  ];

  expect(changeEvent({ scheduleItems }, { timeZone: 'Asia/Tokyo' }).scheduleItems).toMatchObject([
    { start: '2027-03-06T14:00:00+09:00', end: '2027-03-06T15:00:00+09:00' },
  ]);
});

it.each([
  ['JPY', 13],
  ['KWD', 12500],
])('keeps the face value of prices when the currency changes to %s', (currency, priceMinor) => {
  const records = {
    products: [buildProduct({ priceMinor: 1250 })],
    bundles: [buildBundle({ priceMinor: 1250 })],
  };

  expect(changeEvent(records, { currency })).toMatchObject({
    products: [{ priceMinor }],
    bundles: [{ priceMinor }],
  });
});

it('rescales the amounts of terms but not their rates or day count', () => {
  const terms = { perDiemMinor: 7500, perDiemDayCount: 3, commissionMilliPercent: 10_000 };

  expect(changeEvent({ event: { terms } }, { currency: 'JPY' }).event.terms).toEqual({
    ...terms,
    perDiemMinor: 75,
  });
});
