import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('keeps a sale and an expense of a new event across a reload', async ({ app, page }) => {
  await app.openPath('/', { scenario: 'empty' });
  await app.pressControls('Create event');
  await app.fillFields({ 'Event name': 'Maple Anime Fest' });
  await app.pressControls('Save event', 'Showtime', 'Add product');
  await app.fillFields({ 'Product name': 'Sticker', Price: '5' });
  await app.pressControls('Save and add another');
  await expect(page.getByLabel('Product name')).toBeEmpty();
  await app.fillFields({ 'Product name': 'Pin', Price: '12.50' });
  await app.pressControls(
    'Save product',
    /^Sticker/,
    /^Sticker/,
    /^Pin/,
    'Cash',
    'Expenses',
    'Add expense'
  );
  await app.fillFields({ Amount: '10' });
  await app.pressControls('Save expense', 'Finances');

  await page.reload();
  await app.pressControls('Finances');

  await expect(page.getByLabel('Net, $12.50')).toBeVisible();
});

test('records a cash sale in two taps', async ({ app }) => {
  await app.openPath('/events/harbor/showtime');

  await app.pressControls(/^Fox sticker/, 'Cash');

  await expect(app.getControl('Sale recorded, $5.00 · Cash')).toBeVisible();
});

test('moves neither the tiles nor the payment buttons during a sale', async ({ app }) => {
  await app.openPath('/events/harbor/showtime');
  await app.getControl(/^Frog charm/).click({ trial: true });
  const measureControls = () =>
    Promise.all([/^Frog charm/, 'Cash'].map((name) => app.getControl(name).boundingBox()));
  const expectedBoxes = await measureControls();

  for (const name of [/^Fox sticker/, /^Fox sticker/, /^Fox sticker/, 'Cash']) {
    await app.pressControls(name);

    expect(await measureControls()).toEqual(expectedBoxes);
  }
});

test('passes no double tap on a dialog to the tile below it', async ({ app, page }) => {
  await app.openPath('/events/harbor/showtime');
  await app.pressControls(/^Koi/, 'Cash');

  await app.getControl('Cancel').dblclick();

  await expect(page.getByText('1 item', { exact: true })).toBeVisible();
});
