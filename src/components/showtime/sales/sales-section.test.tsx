import { buildLine, buildProduct, buildSale } from '@dev/sample-data/builders';
import { readStoredEvent } from '@test/support/app';
import { pickTime, pressControls, renderEventScreen } from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';

const product = buildProduct({ name: 'Pin', priceMinor: 500, stock: 2 });
const sale = buildSale({ lines: [buildLine(product, 2)], at: '2027-03-06T20:00:42.000Z' });

function renderSaleEditor(products = [product]) {
  return renderEventScreen(`sales/${sale.id}`, { products, sales: [sale] });
}

it('lists a sale under its event-local day and time', async () => {
  await renderEventScreen('showtime', {
    event: { timeZone: 'America/Chicago' },
    sales: [buildSale({ at: '2027-03-13T00:30:00.000Z' })],
  });

  await pressControls('Sales');

  expect(screen.getByText('Friday, Mar 12')).toBeOnTheScreen();
  expect(screen.getByText('6:30 PM · Cash')).toBeOnTheScreen();
});

it('marks a voided sale and leaves it out of the day total', async () => {
  await renderEventScreen('showtime', { sales: [sale, buildSale({ status: 'voided' })] });

  await pressControls('Sales');

  expect(screen.getByText('Voided')).toBeOnTheScreen();
  expect(screen.getByText('1 sale · $10.00')).toBeOnTheScreen();
});

it('mounts fewer than 50 rows of 5,000 sales', async () => {
  await renderEventScreen('showtime', { sales: Array.from({ length: 5000 }, () => buildSale()) });

  await pressControls('Sales');

  expect(screen.getAllByText('Sketch').length).toBeLessThan(50);
});

it('changes only the method of a sale whose product was repriced', async () => {
  const services = await renderSaleEditor([{ ...product, priceMinor: 900 }]);

  await pressControls('Card', 'Save sale');

  expect(readStoredEvent(services).sales).toEqual([{ ...sale, method: 'card' }]);
});

it('saves an edited time in the event zone', async () => {
  const services = await renderSaleEditor();

  await pickTime('Sold at', '09:30');
  await pressControls('Save sale');

  expect(readStoredEvent(services).sales).toMatchObject([{ at: '2027-03-06T17:30:00.000Z' }]);
});

it('reprices an edited quantity', async () => {
  const services = await renderSaleEditor();

  await pressControls('Remove one Pin', 'Save sale');

  expect(readStoredEvent(services).sales).toMatchObject([{ totalMinor: 500 }]);
});

it('asks for an override when an edit exceeds the stock', async () => {
  await renderSaleEditor();

  await pressControls('Add one Pin', 'Save sale');

  expect(screen.getByText('Pin: selling 3, with 2 in stock.')).toBeOnTheScreen();
});

it('refuses a sale without items', async () => {
  await renderSaleEditor();

  await pressControls('Remove one Pin', 'Remove one Pin', 'Save sale');

  expect(screen.getByText('Keep at least one item, or void the sale.')).toBeOnTheScreen();
});

it('refuses a time in the future', async () => {
  await renderSaleEditor();

  await pickTime('Sold at', '13:16');
  await pressControls('Save sale');

  expect(screen.getByText('Pick a time that isn’t in the future.')).toBeOnTheScreen();
});
