import { buildLine, buildProduct, buildSale } from '@dev/sample-data/builders';
import { readStoredEvent } from '@test/support/app';
import {
  fillFields,
  getControl,
  pressControls,
  renderApp,
  renderEventScreen,
} from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';

const productA = buildProduct({ name: 'A', priceMinor: 500 });
const productB = buildProduct({ name: 'B', priceMinor: 1250 });
const products = [productA, productB];

async function renderSaleAndExpense() {
  await renderEventScreen('showtime', {
    products,
    sales: [buildSale({ lines: [buildLine(productA, 2), buildLine(productB)] })],
  });
  await pressControls('Expenses', 'Add expense');
  await fillFields({ Amount: '10.00' });
  await pressControls('Save expense');
}

it('check 1: a fresh install shows the empty state', async () => {
  await renderApp();

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});

it('check 1: a created event appears as Upcoming', async () => {
  await renderApp();

  await pressControls('Create event');
  await fillFields({ 'Event name': 'Maple Anime Fest' });
  await pressControls('Save event', 'Back');

  expect(getControl('Maple Anime Fest, Mar 7, Upcoming')).toBeOnTheScreen();
});

it('check 2: the cart totals 2 × A + 1 × B as 22.50', async () => {
  await renderEventScreen('showtime', { products });

  await pressControls(/^A,/, /^A,/, /^B,/);

  expect(getControl('Current sale, 3 items, $22.50')).toBeOnTheScreen();
});

it('check 2: recording that sale makes gross 22.50', async () => {
  await renderEventScreen('showtime', { products });

  await pressControls(/^A,/, /^A,/, /^B,/, 'Cash', 'Finances');

  expect(screen.getByLabelText('Gross sales, $22.50')).toBeOnTheScreen();
});

it('check 3: an expense of 10.00 makes net 12.50', async () => {
  await renderSaleAndExpense();

  await pressControls('Finances');

  expect(screen.getByLabelText('Net, $12.50')).toBeOnTheScreen();
});

it('check 3: voiding the sale makes gross 0 and net −10.00', async () => {
  await renderSaleAndExpense();

  await pressControls('Sales', /^2 × A/, 'Void sale', 'Void', 'Finances');

  expect(screen.getByLabelText('Gross sales, $0.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net, −$10.00')).toBeOnTheScreen();
});

it('check 4: selling 2 with stock 1 prompts for an override', async () => {
  await renderEventScreen('showtime', { products: [{ ...productA, stock: 1 }] });

  await pressControls(/^A,/, /^A,/, 'Cash');

  expect(screen.getByText('A: selling 2, with 1 in stock.')).toBeOnTheScreen();
});

it('check 4: cancelling the override saves no sale and keeps the cart', async () => {
  const services = await renderEventScreen('showtime', { products: [{ ...productA, stock: 1 }] });

  await pressControls(/^A,/, /^A,/, 'Cash', 'Cancel');

  expect(readStoredEvent(services).sales).toEqual([]);
  expect(getControl('Current sale, 2 items, $10.00')).toBeOnTheScreen();
});
