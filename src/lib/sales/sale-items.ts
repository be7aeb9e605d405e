import { getOrCreate } from '@/lib/collections';
import { t } from '@/lib/i18n';
import { buildQuote, type Cart, type CartQuote, getItemKey, quoteCart } from '@/lib/pricing/cart';
import type { CartItem } from '@/lib/pricing/price-cart';
import type { EventData } from '@/types/event-data';
import type { Sale } from '@/types/sale';

/** Merges the lines that price spreading split: one item per product, at its list price. */
export function listSaleItems(sale: Sale): CartItem[] {
  const itemsByKey = new Map<string, CartItem>();
  for (const { productId, name, qty, listUnitMinor } of sale.lines) {
    const item = { productId, name, qty: 0, unitMinor: listUnitMinor };
    getOrCreate(itemsByKey, getItemKey(item), () => item).qty += qty;
  }
  return [...itemsByKey.values()];
}

export function formatItem({ name, qty }: CartItem): string {
  return qty === 1 ? name : `${qty} × ${name}`;
}

/** `2 × Fox sticker + 1 more` */
export function summarizeSale(sale: Sale): string {
  const [firstItem = '', ...otherItems] = listSaleItems(sale).map(formatItem);
  return otherItems.length === 0
    ? firstItem
    : t('sales.summary', { firstItem, count: otherItems.length });
}

function hasOriginalItems(sale: Sale, cart: Cart): boolean {
  const quantities = new Map(listSaleItems(sale).map((item) => [getItemKey(item), item.qty]));
  return (
    cart.items.length === quantities.size &&
    cart.items.every((item) => quantities.get(getItemKey(item)) === item.qty)
  );
}

/** Keeps the recorded prices unless the items or the total were edited. */
export function quoteEditedSale(
  sale: Sale,
  cart: Cart,
  { products, bundles }: Pick<EventData, 'products' | 'bundles'>
): CartQuote {
  if (cart.changedTotalMinor === undefined && hasOriginalItems(sale, cart))
    return buildQuote(cart, sale.lines);
  const items = cart.items.map((item) => ({
    ...item,
    category: products.find(({ id }) => id === item.productId)?.category,
  }));
  return quoteCart({ ...cart, items }, bundles);
}
