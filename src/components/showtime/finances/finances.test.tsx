import { buildExpense, buildSale } from '@dev/sample-data/builders';
import { readStoredEvent } from '@test/support/app';
import { fillFields, pressControls, renderEventScreen } from '@test/support/render-app';
import { fireEvent, screen } from 'expo-router/testing-library';

async function renderFinances(records) {
  const services = await renderEventScreen('showtime', records);
  await pressControls('Finances');
  return services;
}

it('draws a labelled bar for each event day', async () => {
  await renderFinances({ sales: [buildSale({ totalMinor: 2200 })] });

  fireEvent(screen.getByLabelText('Mar 5: $0.00; Mar 6: $22.00; Mar 7: $0.00'), 'layout', {
    nativeEvent: { layout: { width: 326 } },
  });

  expect(screen.getAllByText(/^\$\d+$/).map(({ props }) => props.children)).toEqual([
    '$0',
    '$22',
    '$0',
  ]);
});

it('shows no take-home without terms', async () => {
  await renderFinances({ sales: [buildSale()] });

  expect(screen.queryByText(/take-home/i)).toBeNull();
});

it('shows take-home after terms are entered', async () => {
  await renderFinances({ expenses: [buildExpense({ amountMinor: 1000 })] });

  await pressControls(/^Add terms/);
  await fillFields({ 'Appearance fee': '1,000', 'Agent commission': '12.5' });
  await pressControls('Save terms');

  expect(screen.getByLabelText('Take-home, $865.00')).toBeOnTheScreen();
});

it('requires the days of a per diem', async () => {
  await renderEventScreen('terms');

  await fillFields({ 'Per diem': '75' });
  await pressControls('Save terms');

  expect(screen.getByText('Enter the number of days.')).toBeOnTheScreen();
});

it('removes the terms when every field is cleared', async () => {
  const services = await renderEventScreen('terms', {
    event: { terms: { appearanceFeeMinor: 100 } },
  });

  await fillFields({ 'Appearance fee': '' });
  await pressControls('Save terms');

  expect(readStoredEvent(services).event.terms).toBeUndefined();
});

it('shows a negative balance as overpaid', async () => {
  await renderFinances({ event: { terms: { appearanceFeeMinor: 1000, receivedMinor: 1500 } } });

  expect(screen.getByLabelText('Overpaid, $5.00')).toBeOnTheScreen();
});

it('deducts an expense paid from the cash box', async () => {
  await renderFinances({
    event: { terms: { openingCashMinor: 20_000 } },
    expenses: [buildExpense({ note: 'Lunch' })],
  });

  await pressControls('Expenses', /^Lunch/, 'Paid from the cash box', 'Save expense', 'Finances');

  expect(screen.getByLabelText('Should be in the box, $190.00')).toBeOnTheScreen();
});

it('refuses an expense of zero', async () => {
  await renderEventScreen('expenses/new');

  await fillFields({ Amount: '0' });
  await pressControls('Save expense');

  expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
});
