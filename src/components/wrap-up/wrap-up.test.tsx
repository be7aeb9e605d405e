import {
  buildLine,
  buildProduct,
  buildSale,
  buildScheduleItem,
  buildSegment,
} from '@dev/sample-data/builders';
import { readSharedFile } from '@test/support/app';
import { getControl, pressControls, renderEventScreen } from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';

const records = {
  event: { terms: { appearanceFeeMinor: 100 } },
  sales: [buildSale({ totalMinor: 7700 })],
  scheduleItems: [buildScheduleItem()],
  travelSegments: [buildSegment({ carrier: 'Pine Street Hotel', confirmation: 'K7Q2LM' })],
};

it('rounds the average sale half up', async () => {
  await renderEventScreen('wrap-up', {
    sales: [buildSale({ totalMinor: 1000 }), buildSale({ totalMinor: 501 })],
  });

  expect(screen.getByText('$7.51')).toBeOnTheScreen();
});

it('names the sold-out products', async () => {
  const products = [
    buildProduct({ name: 'Tote', stock: 1 }),
    buildProduct({ name: 'Pin', stock: 2 }),
    buildProduct({ name: 'Zine', stock: 1 }),
  ];

  await renderEventScreen('wrap-up', {
    products,
    sales: [buildSale({ lines: products.map((product) => buildLine(product)) })],
  });

  expect(screen.getByText('Tote, Zine')).toBeOnTheScreen();
});

it.each([
  ['report', 'Share CSV', 'harbor-city-comic-con-report.csv'],
  ['report', 'Share PDF', 'harbor-city-comic-con-report.pdf'],
  ['one-sheet', 'Share PDF', 'harbor-city-comic-con-one-sheet.pdf'],
  ['statement', 'Share PDF', 'harbor-city-comic-con-settlement.pdf'],
])('on %s, "%s" shares %s', async (screenPath, buttonName, expectedName) => {
  const services = await renderEventScreen(screenPath, records);

  await pressControls(buttonName);

  expect(readSharedFile(services).name).toBe(expectedName);
});

it('leaves finance totals and confirmation codes off the one-sheet by default', async () => {
  await renderEventScreen('one-sheet', records);

  await pressControls('Travel');

  expect(screen.getByText('Pine Street Hotel')).toBeOnTheScreen();
  expect(screen.queryByText(/K7Q2LM|\$77\.00/)).toBeNull();
});

it.each([
  ['US', 612],
  ['DE', 595],
])('prints in region %s on paper %i points wide', async (regionCode, width) => {
  const { locale, printing } = await renderEventScreen('one-sheet');
  locale.regionCode = regionCode;

  await pressControls('Print');

  expect(printing.printHtml.mock.lastCall[0].page.width).toBe(width);
});

it('shares the text that the preview shows', async () => {
  const { sharing } = await renderEventScreen('share', records);

  await pressControls('Share text');

  expect(sharing.shareText).toHaveBeenCalledWith(screen.getByText(/SCHEDULE/).props.children);
});

it('disables sharing with nothing selected', async () => {
  await renderEventScreen('share', records);

  await pressControls('Schedule');

  expect(getControl('Share text')).toBeDisabled();
});

it('shows a notice when a file cannot be made', async () => {
  const { printing } = await renderEventScreen('report');
  printing.writePdf = jest.fn().mockRejectedValue(new Error('ERR_PDF_NOT_RENDERED'));

  await pressControls('Share PDF');

  expect(screen.getByText('That file couldn’t be made. Try again.')).toBeOnTheScreen();
});
