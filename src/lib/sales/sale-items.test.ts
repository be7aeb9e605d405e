import { buildBundle, buildProduct, buildSale } from '@dev/sample-data/builders';

import { toCartItem } from '@/lib/pricing/cart';
import { priceCart } from '@/lib/pricing/price-cart';

import { listSaleItems, quoteEditedSale, summarizeSale } from './sale-items';

const product = buildProduct({ name: 'Print', priceMinor: 1000, category: 'Prints' });
const bundle = buildBundle({ qty: 3, priceMinor: 2500 });
const sale = buildSale({ lines: priceCart([{ ...toCartItem(product), qty: 3 }], [bundle]) });
const [item] = listSaleItems(sale);

it('shows split lines as one product', () => {
  expect(summarizeSale(sale)).toBe('3 × Print');
});

it('keeps the recorded total after the bundle changes', () => {
  const catalog = { products: [product], bundles: [{ ...bundle, priceMinor: 2000 }] };

  expect(quoteEditedSale(sale, { items: [item] }, catalog).totalMinor).toBe(2500);
});

it.each([
  [2, 2000],
  [4, 3500],
])('reprices quantity %i from the recorded list price as %i', (qty, expected) => {
  const catalog = { products: [{ ...product, priceMinor: 9900 }], bundles: [bundle] };

  expect(quoteEditedSale(sale, { items: [{ ...item, qty }] }, catalog).totalMinor).toBe(expected);
});
