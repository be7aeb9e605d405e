import type { Product } from '@/types/catalog';
import { MAX_QUANTITY, type SaleLine } from '@/types/sale';

import { applyBundles, type BundleOffer, type CartItem, toListPriceLine } from './price-cart';
import { spreadTotal, sumLines } from './spread-total';

export type Cart = { items: CartItem[]; changedTotalMinor?: number };

export type CartQuote = {
  lines: SaleLine[];
  totalMinor: number;
  /** The list total minus `totalMinor`. Negative when the total was raised. */
  savingMinor: number;
  appliedBundles: BundleOffer[];
};

export const EMPTY_CART: Cart = { items: [] };

/** A product has one item; custom amounts have one per price and name. */
export function getItemKey({ productId, name, unitMinor }: CartItem): string {
  return productId ?? `${unitMinor} ${name}`;
}

export function toCartItem({ id, name, category, priceMinor }: Product): CartItem {
  return { productId: id, name, category, qty: 1, unitMinor: priceMinor };
}

/** A `qty` of zero removes the item. Like every change to the items, it clears a changed total. */
export function setItemQuantity(cart: Cart, item: CartItem, qty: number): Cart {
  const items = cart.items.map((existing) =>
    getItemKey(existing) === getItemKey(item)
      ? { ...existing, qty: Math.min(qty, MAX_QUANTITY) }
      : existing
  );
  return { items: items.filter((existing) => existing.qty > 0) };
}

export function addUnit(cart: Cart, item: CartItem): Cart {
  const existing = cart.items.find((candidate) => getItemKey(candidate) === getItemKey(item));
  if (existing) return setItemQuantity(cart, existing, existing.qty + 1);
  return { items: [...cart.items, { ...item, qty: 1 }] };
}

/** Applies catalog edits made while the cart was open, and drops products that are no longer sold. */
export function syncCartWithCatalog(cart: Cart, products: readonly Product[]): Cart {
  const items = cart.items.flatMap((item) => {
    if (item.productId === undefined) return [item];
    const product = products.find(({ id }) => id === item.productId);
    return product?.active ? [{ ...toCartItem(product), qty: item.qty }] : [];
  });
  return items.length === cart.items.length ? { ...cart, items } : { items };
}

export function buildQuote(
  cart: Cart,
  lines: SaleLine[],
  appliedBundles: BundleOffer[] = []
): CartQuote {
  const totalMinor = sumLines(lines);
  return { lines, totalMinor, savingMinor: sumLines(cart.items) - totalMinor, appliedBundles };
}

export function quoteCart(cart: Cart, bundles: readonly BundleOffer[]): CartQuote {
  if (cart.changedTotalMinor !== undefined) {
    return buildQuote(cart, spreadTotal(cart.items.map(toListPriceLine), cart.changedTotalMinor));
  }
  const { lines, appliedBundles } = applyBundles(cart.items, bundles);
  return buildQuote(cart, lines, appliedBundles);
}
