import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEventMoneyFormat } from '@/api/use-formats';
import { Figure, SummaryCard } from '@/components/ui';
import type { Totals } from '@/lib/finances/totals';
import { t } from '@/lib/i18n';

type TotalsCardProps = {
  totals: Totals;
  /** Drawn in the top right corner, above the net amount. */
  badge?: ReactNode;
  /** Drawn beside the net amount. */
  aside?: ReactNode;
  /** Further figures after gross and expenses. */
  children?: ReactNode;
};

export function TotalsCard({ totals, badge, aside, children }: TotalsCardProps): ReactNode {
  const { formatAmount } = useEventMoneyFormat();
  const tone = totals.netMinor < 0 ? 'error' : 'primary';
  return (
    <SummaryCard tone={tone} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Figure
          label={t('finances.net')}
          value={formatAmount(totals.netMinor)}
          size="display"
          color={tone}
          className="shrink pt-1"
        />
        {aside}
      </View>
      <View className="absolute right-4 top-4">{badge}</View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Figure
          label={t('finances.gross')}
          value={formatAmount(totals.grossMinor)}
          className="grow"
        />
        <Figure
          label={t('finances.expenses')}
          value={formatAmount(totals.expensesMinor)}
          className="grow"
        />
        {children}
      </View>
    </SummaryCard>
  );
}
