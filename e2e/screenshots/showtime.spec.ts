import { test } from '../support/fixtures';

const SECTIONS = ['Sell', 'Sales', 'Expenses', 'People', 'Finances'];

for (const scenario of ['sample', 'edge-cases']) {
  test(`sections: ${scenario}`, async ({ app }) => {
    await app.openPath('/events/harbor/showtime', { scenario });
    await app.pressControls(
      /^Fox sticker/,
      /^Fox sticker/,
      scenario === 'sample' ? /^Moth/ : /^The International/
    );
    for (const section of SECTIONS) {
      await app.pressControls(section);
      await app.captureScreen(`showtime-${scenario}-${section.toLowerCase()}`);
    }
  });
}

test('sections: empty', async ({ app }) => {
  await app.openNewEvent();
  await app.pressControls('Showtime');
  for (const section of SECTIONS) {
    await app.pressControls(section);
    await app.captureScreen(`showtime-empty-${section.toLowerCase()}`);
  }
});

test('cart', async ({ app }) => {
  await app.openPath('/events/harbor/showtime');
  await app.pressControls(/^Fox sticker/, /^Fox sticker/, /^Moth/, /^Current sale/, '$40');
  await app.captureScreen('cart-sheet');
  await app.pressControls('Custom amount');
  await app.captureScreen('cart-custom-amount');
  await app.fillFields({ Amount: '3' });
  await app.pressControls('Add to sale', 'Cash');
  await app.captureScreen('cart-recorded');
  await app.pressControls(/^Fox sticker/, /^Fox sticker/, /^Fox sticker/, /^Koi/);
  await app.captureScreen('cart-bundle');
  await app.pressControls('Card');
  await app.captureScreen('cart-stock-override');
  await app.pressControls('Cancel', 'Search products');
  await app.fillFields({ 'Search products': 'print' });
  await app.captureScreen('cart-search');
});

test('sale editor', async ({ app }) => {
  await app.openPath('/events/harbor/showtime');
  await app.pressControls('Sales', /1:11.PM/);
  await app.captureScreen('cart-edit-sale');
  await app.pressControls('Void sale');
  await app.captureScreen('cart-void-sale');
});

test('expense form', async ({ app }) => {
  await app.openPath('/events/kanto/showtime');
  await app.pressControls('Expenses', /^Return flight/);
  await app.captureScreen('records-expense-form');
  await app.pressControls('Open photo 1');
  await app.captureScreen('records-receipt');
});

test('person', async ({ app }) => {
  await app.openPath('/events/harbor/showtime', { simulate: 'denied' });
  await app.pressControls('People', /^Jun Takeda/);
  await app.captureScreen('records-person');
  await app.pressControls('Edit person', 'Camera');
  await app.scrollToText('Open Settings');
  await app.captureScreen('records-person-form-denied');
});

test('terms and take-home', async ({ app }) => {
  for (const [eventId, text] of [
    ['kanto', 'Sales guarantee'],
    ['prairie', 'Cash box'],
  ]) {
    await app.openPath(`/events/${eventId}/showtime`);
    await app.pressControls('Finances');
    await app.scrollToText(text);
    await app.captureScreen(`records-take-home-${eventId}`);
  }
  await app.pressControls(/^Edit terms/);
  await app.captureScreen('records-terms');
});

test('chart of one day', async ({ app }) => {
  await app.openNewEvent();
  await app.pressControls('Showtime', /^Current sale/, 'Custom amount');
  await app.fillFields({ Amount: '45' });
  await app.pressControls('Add to sale', 'Cash', 'Finances');
  await app.captureScreen('records-one-day-chart');
});

test('chart of ten days', async ({ app }) => {
  await app.openPath('/events/harbor/showtime', { scenario: 'edge-cases' });
  await app.pressControls('Finances');
  await app.scrollToText('Expenses by category');
  await app.captureScreen('records-ten-day-chart');
});

test('sale pad on a tablet', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.openPath('/events/event-0/showtime', { scenario: 'usual' });
  await app.captureScreen('tablet-sale-pad');
});
