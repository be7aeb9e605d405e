import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useLedger } from '@/api/sales/use-ledger';
import { useEventMoneyFormat } from '@/api/use-formats';
import { Card, ProgressBar, Text } from '@/components/ui';
import { sumSalesByProduct } from '@/lib/finances/breakdowns';
import { t } from '@/lib/i18n';

const BEST_SELLER_COUNT = 5;

export function BestSellersCard(): ReactNode {
  const { products } = useEventData();
  const { sales } = useLedger();
  const money = useEventMoneyFormat();
  const bestSellers = useMemo(
    () => sumSalesByProduct(sales, products).slice(0, BEST_SELLER_COUNT),
    [sales, products]
  );
  const maxRevenueMinor = Math.max(1, bestSellers[0]?.revenueMinor ?? 0);

  return (
    <Card title={t('results.bestSellers')}>
      {bestSellers.length === 0 && <Text color="muted-foreground">{t('results.noSales')}</Text>}
      {bestSellers.map(({ key, name, unitCount, revenueMinor }) => (
        <View key={key} accessible className="gap-1">
          <View className="flex-row items-end gap-3">
            <Text variant="caption-strong" className="flex-1">
              {name}
            </Text>
            <Text variant="caption">{t('results.unitsSold', { count: unitCount })}</Text>
            <Text variant="caption-strong" isTabular>
              {money.formatAmount(revenueMinor)}
            </Text>
          </View>
          <ProgressBar fraction={revenueMinor / maxRevenueMinor} label={name} />
        </View>
      ))}
    </Card>
  );
}
