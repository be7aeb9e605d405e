import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { useEventData } from '@/api/events/current-event';
import { useEventMoneyFormat } from '@/api/use-formats';
import { Card, Text, usePalette } from '@/components/ui';
import { type CategoryTotal, sumExpensesByCategory } from '@/lib/finances/breakdowns';
import { t } from '@/lib/i18n';

import { CATEGORY_STYLES } from '../icon-styles';

const OUTER_RADIUS = 58;
const INNER_RADIUS = 38;

function LegendRow({ category, amountMinor }: CategoryTotal): ReactNode {
  const backgroundColor = usePalette()[CATEGORY_STYLES[category].color];
  const amount = useEventMoneyFormat().formatAmount(amountMinor);
  const label = t(`expenses.categories.${category}`);
  return (
    <View accessible aria-label={`${label}, ${amount}`} className="flex-row items-center gap-2">
      <View className="size-2 rounded-full" style={{ backgroundColor }} />
      <Text variant="caption" className="grow">
        {label}
      </Text>
      <Text variant="caption-strong" isTabular>
        {amount}
      </Text>
    </View>
  );
}

export function ExpensesChartCard(): ReactNode {
  const palette = usePalette();
  const totals = sumExpensesByCategory(useEventData().expenses);
  const slices = totals.map(({ category, amountMinor }) => ({
    value: amountMinor,
    color: palette[CATEGORY_STYLES[category].color],
  }));
  return (
    <Card title={t('finances.byCategory')}>
      {totals.length === 0 ? (
        <Text color="muted-foreground">{t('finances.noExpenses')}</Text>
      ) : (
        <View className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-3">
          <View aria-hidden className="pointer-events-none">
            <PieChart
              donut
              data={slices}
              radius={OUTER_RADIUS}
              innerRadius={INNER_RADIUS}
              innerCircleColor={palette.surface}
              strokeColor={palette.surface}
              strokeWidth={slices.length > 1 ? 2 : 0}
            />
          </View>
          <View className="grow gap-1.5">
            {totals.map((total) => (
              <LegendRow key={total.category} {...total} />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}
