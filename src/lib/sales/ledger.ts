import { sortBy, upsertById } from '@/lib/collections';
import type { Sale } from '@/types/sale';

/** An event's sales, with the unit counts that stock is derived from. */
export type SalesLedger = {
  /** Recorded and voided sales, ascending by `at`. */
  sales: readonly Sale[];
  /** Units in recorded sales, by product id. */
  soldCounts: ReadonlyMap<string, number>;
};

function addSoldCounts(soldCounts: Map<string, number>, sale: Sale): void {
  if (sale.status === 'voided') return;
  for (const { productId, qty } of sale.lines) {
    if (productId !== undefined) soldCounts.set(productId, (soldCounts.get(productId) ?? 0) + qty);
  }
}

export function createLedger(sales: readonly Sale[]): SalesLedger {
  const soldCounts = new Map<string, number>();
  for (const sale of sales) addSoldCounts(soldCounts, sale);
  return { sales: sortBy(sales, ({ at }) => at), soldCounts };
}

/** Adds `sale`, or replaces the sale that has its id. A new latest sale needs no recount. */
export function applySale(ledger: SalesLedger, sale: Sale): SalesLedger {
  const isLatest = sale.at >= (ledger.sales.at(-1)?.at ?? '');
  const isNew = !ledger.sales.some(({ id }) => id === sale.id);
  if (!isLatest || !isNew) return createLedger(upsertById(ledger.sales, sale));

  const soldCounts = new Map(ledger.soldCounts);
  addSoldCounts(soldCounts, sale);
  return { sales: ledger.sales.concat(sale), soldCounts };
}
