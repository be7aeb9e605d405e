import { t } from '@/lib/i18n';

import type { Settlement } from './settlement';

export type SettlementStep = { label: string; amountMinor: number };

/** Returns net, then each non-zero adjustment. The amounts sum to take-home. */
export function listTakeHomeSteps(settlement: Settlement): SettlementStep[] {
  const adjustments = [
    { label: t('terms.appearanceFee'), amountMinor: settlement.appearanceFeeMinor },
    { label: t('settlement.shortfall'), amountMinor: settlement.shortfallMinor },
    { label: t('terms.perDiem'), amountMinor: settlement.perDiemTotalMinor },
    { label: t('settlement.reimbursable'), amountMinor: settlement.reimbursableExpensesMinor },
    { label: t('terms.commission'), amountMinor: -settlement.commissionMinor },
    { label: t('settlement.includedTax'), amountMinor: -settlement.includedTaxMinor },
    { label: t('settlement.cardFees'), amountMinor: -settlement.cardFeesMinor },
  ];
  return [
    { label: t('finances.net'), amountMinor: settlement.netMinor },
    ...adjustments.filter(({ amountMinor }) => amountMinor !== 0),
  ];
}

export function describeBalance({ balanceDueMinor }: Settlement): SettlementStep {
  return {
    label: balanceDueMinor < 0 ? t('settlement.overpaid') : t('settlement.owed'),
    amountMinor: Math.abs(balanceDueMinor),
  };
}
