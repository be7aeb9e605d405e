import { buildLine, buildProduct } from '@dev/sample-data/builders';

import { findStockShortages } from './stock';

const product = buildProduct({ name: 'Pin', stock: 3 });

function findShortages({ requestedCount, soldCount = 0, replacedCount = 0 }) {
  return findStockShortages([buildLine(product, requestedCount)], {
    products: [product],
    soldCounts: new Map([[product.id, soldCount]]),
    replacedLines: [buildLine(product, replacedCount)],
  });
}

it('allows selling the last unit', () => {
  expect(findShortages({ requestedCount: 1, soldCount: 2 })).toEqual([]);
});

it('reports a sale beyond the remaining stock', () => {
  expect(findShortages({ requestedCount: 2, soldCount: 2 })).toEqual([
    { name: 'Pin', requestedCount: 2, availableCount: 1 },
  ]);
});

it('excludes the units of the edited sale', () => {
  expect(findShortages({ requestedCount: 3, soldCount: 2, replacedCount: 2 })).toEqual([]);
});

it('allows an edit that adds no units to an oversold product', () => {
  expect(findShortages({ requestedCount: 5, soldCount: 5, replacedCount: 5 })).toEqual([]);
});
