import { buildProduct } from '@dev/sample-data/builders';
import fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from '@/lib/money/parse-amount';

import { addUnit, quoteCart, syncCartWithCatalog, toCartItem } from './cart';

const product = buildProduct({ priceMinor: 500 });
const item = toCartItem(product);

it('limits a quantity to 999', () => {
  expect(addUnit({ items: [{ ...item, qty: 999 }] }, item).items).toMatchObject([{ qty: 999 }]);
});

it('clears a changed total when the items change', () => {
  expect(
    addUnit({ items: [item], changedTotalMinor: 100 }, item).changedTotalMinor
  ).toBeUndefined();
});

it('spreads a changed total equally when every list price is zero', () => {
  const { lines } = quoteCart(
    { items: [{ ...item, qty: 2, unitMinor: 0 }], changedTotalMinor: 500 },
    []
  );

  expect(lines).toMatchObject([{ qty: 2, unitMinor: 250, listUnitMinor: 0 }]);
});

it('yields lines that sum to any changed total', () => {
  const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
  const itemLists = fc.array(
    fc.record({ qty: fc.integer({ min: 1, max: 999 }), unitMinor: amounts }),
    { minLength: 1 }
  );
  fc.assert(
    fc.property(itemLists, amounts, (items, changedTotalMinor) => {
      expect(quoteCart({ items, changedTotalMinor }, []).totalMinor).toBe(changedTotalMinor);
    })
  );
});

it('applies a price change to a product in the cart', () => {
  expect(
    syncCartWithCatalog({ items: [item] }, [{ ...product, priceMinor: 700 }]).items
  ).toMatchObject([{ unitMinor: 700 }]);
});

it('drops a deleted product from the cart', () => {
  expect(syncCartWithCatalog({ items: [item], changedTotalMinor: 100 }, [])).toEqual({ items: [] });
});
