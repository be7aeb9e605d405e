import { test } from '../support/fixtures';

test('products and bundles', async ({ app }) => {
  await app.openPath('/events/harbor/products');
  await app.captureScreen('catalog-products');
  await app.pressControls(/^Moth/);
  await app.captureScreen('catalog-product-edit');
  await app.pressControls('Close', 'New product', 'Save product');
  await app.captureScreen('catalog-product-errors');
  await app.pressControls('Close', 'Bundles');
  await app.captureScreen('catalog-bundles');
  await app.pressControls(/^3 Stickers/);
  await app.captureScreen('catalog-bundle-form');
  await app.pressControls('Close', 'More actions');
  await app.captureScreen('catalog-menu');
});

test('empty catalog', async ({ app }) => {
  await app.openPath('/events/kanto/products');
  await app.captureScreen('catalog-products-empty');
  await app.pressControls('Bundles');
  await app.captureScreen('catalog-bundles-empty');
  await app.pressControls('Add bundle');
  await app.captureScreen('catalog-bundles-no-category');
});

test('CSV import', async ({ app }) => {
  await app.openPath('/events/harbor/products/import');
  await app.captureScreen('import-start');
  await app.chooseFile('Choose a CSV file', 'stock.xls', 'workbook');
  await app.captureScreen('import-refused');
  await app.chooseFile('Choose a CSV file', 'stock.csv', 'Thing,Charge\nPin,5');
  await app.captureScreen('import-columns');
  await app.chooseFile(
    'Change file',
    'spring-stock.csv',
    'Item;Price (EUR);Qty\nCafé print;12,50;8\nFox sticker;3;\nMystery bag;;5'
  );
  await app.captureScreen('import-preview');
});
