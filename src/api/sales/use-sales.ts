import { useMemo } from 'react';

import { useAppState } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { useToday } from '@/api/use-now';
import { calculateSettlement, type Settlement } from '@/lib/finances/settlement';
import { type SalesTotal, sumSales } from '@/lib/finances/totals';
import { type Cart, type CartQuote, quoteCart, syncCartWithCatalog } from '@/lib/pricing/cart';
import { getSalesOnDate } from '@/lib/sales/days';
import { getRemainingStock } from '@/lib/sales/stock';
import type { Product } from '@/types/catalog';
import type { Sale } from '@/types/sale';

import { selectPad } from './pad';
import { useLedger } from './use-ledger';

export function useCart(): { cart: Cart; quote: CartQuote } {
  const { event, products, bundles } = useEventData();
  const storedCart = useAppState((state) => selectPad(state, event.id).cart);
  return useMemo(() => {
    const cart = syncCartWithCatalog(storedCart, products);
    return { cart, quote: quoteCart(cart, bundles) };
  }, [storedCart, products, bundles]);
}

/** Selects one number, so that a tap re-renders only the tile whose quantity changed. */
export function useCartQuantity(product: Product): number {
  return useAppState(
    (state) =>
      selectPad(state, product.eventId).cart.items.find(({ productId }) => productId === product.id)
        ?.qty ?? 0
  );
}

export function useRemainingStock(product: Product): number | undefined {
  return useAppState((state) => {
    const ledger = state.ledgersByEventId[product.eventId];
    return ledger && getRemainingStock(product, ledger.soldCounts);
  });
}

/** Returns the pad's last sale until the next sale starts. */
export function useLastSale(): Sale | undefined {
  const { event } = useEventData();
  const { sales } = useLedger();
  const lastSaleId = useAppState((state) => selectPad(state, event.id).lastSaleId);
  return lastSaleId === undefined ? undefined : sales.findLast(({ id }) => id === lastSaleId);
}

export function useTodayTotal(sortedSales: readonly Sale[], timeZone: string): SalesTotal {
  const today = useToday(timeZone);
  return useMemo(
    () => sumSales(getSalesOnDate(sortedSales, today, timeZone)),
    [sortedSales, today, timeZone]
  );
}

export function useSettlement(): Settlement {
  const { event, expenses } = useEventData();
  const { sales } = useLedger();
  return useMemo(() => calculateSettlement({ event, expenses }, sales), [event, expenses, sales]);
}
