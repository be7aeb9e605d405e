import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { getLedger } from '@/api/sales/ledger';
import { useConfirmation } from '@/components/ui';
import { t } from '@/lib/i18n';
import { findStockShortages } from '@/lib/sales/stock';
import type { SaleLine } from '@/types/sale';

type ConfirmStock = (lines: SaleLine[], replacedLines?: SaleLine[]) => Promise<boolean>;

/** Returns a function that resolves true when stock covers `lines` or the user overrides it. */
export function useStockConfirmation(): ConfirmStock {
  const app = useApp();
  const { event, products } = useEventData();
  const requestConfirmation = useConfirmation();

  return async function confirmStock(lines, replacedLines) {
    const { soldCounts } = getLedger(app, event.id);
    const shortages = findStockShortages(lines, { products, soldCounts, replacedLines });
    if (shortages.length === 0) return true;
    return requestConfirmation({
      title: t('cart.shortage.title'),
      message: shortages.map((shortage) => t('cart.shortage.line', shortage)).join('\n'),
      confirmLabel: t('cart.shortage.confirm'),
    });
  };
}
