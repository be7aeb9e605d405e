import { writeTemporaryFile } from '@dev/fakes/files';
import {
  buildBundle,
  buildLine,
  buildProduct,
  buildSale,
  EVENT_ID,
} from '@dev/sample-data/builders';
import { createServicesWith, readStoredEvent, startTestApp } from '@test/support/app';

import { importProducts, readCatalogText } from './import';

const product = buildProduct({ name: 'Pin', stock: 10, category: 'Pins' });

async function importInto(records, importedProducts) {
  const app = await startTestApp(createServicesWith(records));
  importProducts(app, EVENT_ID, importedProducts);
  return readStoredEvent(app.services).products;
}

it.each([
  ['workbook', Buffer.from('PK\x03\x04workbook')],
  ['not_utf8', Buffer.from('Name,Price\nCafé,5', 'latin1')],
  ['too_large', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
  ['empty', Buffer.alloc(0)],
])('refuses a file as %s', (code, bytes) => {
  const { fileSystem } = createServicesWith();
  const file = { name: 'stock.csv', path: writeTemporaryFile(fileSystem, bytes) };

  expect(() => readCatalogText(fileSystem, file)).toThrow(expect.objectContaining({ code }));
});

it('updates the product of the same name and keeps what the file omits', async () => {
  expect(await importInto({ products: [product] }, [{ name: 'PIN', priceMinor: 900 }])).toEqual([
    { ...product, priceMinor: 900 },
  ]);
});

it('treats an imported count as the remaining stock', async () => {
  const records = { products: [product], sales: [buildSale({ lines: [buildLine(product, 3)] })] };

  expect(await importInto(records, [{ name: 'Pin', priceMinor: 500, stock: 20 }])).toMatchObject([
    { stock: 23 },
  ]);
});

it('reuses the spelling of an existing category', async () => {
  const products = await importInto({ products: [product] }, [
    { name: 'Owl', priceMinor: 500, category: 'PINS' },
  ]);

  expect(products.map(({ category }) => category)).toEqual(['Pins', 'Pins']);
});

it("reuses the spelling of a bundle's category", async () => {
  const products = await importInto({ bundles: [buildBundle({ category: 'Pins' })] }, [
    { name: 'Owl', priceMinor: 500, category: 'pins' },
  ]);

  expect(products).toMatchObject([{ category: 'Pins' }]);
});
