import { buildLine, buildProduct, buildSale, EVENT_ID } from '@dev/sample-data/builders';
import { createServicesWith, startTestApp } from '@test/support/app';
import fc from 'fast-check';

import { sumSales } from '@/lib/finances/totals';
import { getRemainingStock } from '@/lib/sales/stock';

import { getLedger, saveSale, voidSale } from './ledger';

const product = buildProduct({ priceMinor: 500, stock: 15 });

function readStockAndGross(app) {
  const { soldCounts, sales } = getLedger(app, EVENT_ID);
  return { stock: getRemainingStock(product, soldCounts), grossMinor: sumSales(sales).grossMinor };
}

it('derives stock through a sale, an edit and two voids', async () => {
  const app = await startTestApp(createServicesWith({ products: [product] }));
  const sale = buildSale({ lines: [buildLine(product, 3)] });
  const editedSale = buildSale({ id: sale.id, lines: [buildLine(product, 1)] });
  const steps = [
    () => saveSale(app, sale),
    () => saveSale(app, editedSale),
    () => voidSale(app, editedSale),
    () => voidSale(app, editedSale),
  ];

  const stockCounts = steps.map((runStep) => {
    runStep();
    return readStockAndGross(app).stock;
  });

  expect(stockCounts).toEqual([12, 14, 15, 15]);
});

it('matches a model of stock and gross after any sells, edits and voids, also after a restart', async () => {
  const commandLists = fc.array(
    fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      qty: fc.integer({ min: 1, max: 9 }),
      status: fc.constantFrom('recorded', 'voided'),
    })
  );
  await fc.assert(
    fc.asyncProperty(commandLists, async (commands) => {
      const app = await startTestApp(createServicesWith({ products: [product] }));
      const modelQuantities = {};

      for (const { id, qty, status } of commands) {
        saveSale(app, buildSale({ id, status, lines: [buildLine(product, qty)] }));
        modelQuantities[id] = status === 'voided' ? 0 : qty;
      }

      const soldCount = Object.values(modelQuantities).reduce((sum, qty) => sum + qty, 0);
      const expected = { stock: 15 - soldCount, grossMinor: 500 * soldCount };
      expect(readStockAndGross(app)).toEqual(expected);
      expect(readStockAndGross(await startTestApp(app.services))).toEqual(expected);
    })
  );
});

it('stores a sale as ASCII', async () => {
  const app = await startTestApp(createServicesWith({}));

  saveSale(app, buildSale({ lines: [buildLine(buildProduct({ name: 'Café' }))] }));

  expect(app.services.fileSystem.readText('documents/data/harbor/sales.jsonl')).toContain(
    '"Caf\\u00e9"'
  );
});

it('keeps sales in time order when one is saved with an earlier time', async () => {
  const app = await startTestApp(
    createServicesWith({ sales: [buildSale({ id: 'late', at: '2027-03-06T20:00:00.000Z' })] })
  );

  saveSale(app, buildSale({ id: 'early', at: '2027-03-05T20:00:00.000Z' }));

  expect(getLedger(app, EVENT_ID).sales.map(({ id }) => id)).toEqual(['early', 'late']);
});
