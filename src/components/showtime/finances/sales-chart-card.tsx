import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useEventMoneyFormat, useTimeFormat } from '@/api/use-formats';
import { applyOpacity, Card, Text, usePalette } from '@/components/ui';
import { type DayTotal, isWithinOneWeek } from '@/lib/finances/breakdowns';
import { t } from '@/lib/i18n';

type ChartProps = { dayTotals: DayTotal[] };

const CHART_HEIGHT = 116;
const BAR_GAP = 12;
const MAX_COLUMN_WIDTH = 110;
const MIN_COLUMN_WIDTH = 52;
const LABEL_CHARACTER_WIDTH = 8;

/** Leaves room above the tallest bar for its label. */
const HEADROOM_FACTOR = 1.15;

/** A day without sales keeps a visible stub of this fraction of the tallest bar. */
const MIN_BAR_FRACTION = 0.03;

const CHART_PROPS = {
  height: CHART_HEIGHT,
  maxValue: 100 * HEADROOM_FACTOR,
  spacing: BAR_GAP,
  initialSpacing: 0,
  endSpacing: 0,
  barBorderRadius: 8,
  yAxisLabelWidth: 0,
  xAxisLabelsHeight: 0,
  xAxisThickness: 0,
  yAxisThickness: 0,
  hideYAxisText: true,
  hideRules: true,
  disableScroll: true,
  disablePress: true,
};

/** Scrolls horizontally when the days do not fit in `availableWidth`. */
function DayBars({
  dayTotals,
  availableWidth,
}: ChartProps & { availableWidth: number }): ReactNode {
  const palette = usePalette();
  const money = useEventMoneyFormat();
  const time = useTimeFormat();
  const maxMinor = Math.max(...dayTotals.map(({ grossMinor }) => grossMinor));
  const labelLength = Math.max(
    ...dayTotals.map(({ grossMinor }) => money.formatShortAmount(grossMinor).length)
  );
  const columnWidth = Math.max(
    Math.min(availableWidth / dayTotals.length, MAX_COLUMN_WIDTH),
    MIN_COLUMN_WIDTH,
    labelLength * LABEL_CHARACTER_WIDTH
  );
  const chartWidth = columnWidth * dayTotals.length;

  const bars = dayTotals.map(({ grossMinor }) => ({
    value: Math.max(grossMinor / maxMinor, MIN_BAR_FRACTION) * 100,
    frontColor: grossMinor === maxMinor ? palette.primary : applyOpacity(palette.primary, 0.5),
    topLabelComponent: () => (
      <View className="items-center pb-1" style={{ width: columnWidth }}>
        <Text variant="badge" allowFontScaling={false}>
          {money.formatShortAmount(grossMinor)}
        </Text>
      </View>
    ),
  }));

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerClassName="grow justify-center"
    >
      <View style={{ width: chartWidth }} className="overflow-hidden">
        <View style={{ paddingLeft: BAR_GAP / 2 }}>
          <BarChart
            data={bars}
            width={chartWidth}
            barWidth={columnWidth - BAR_GAP}
            {...CHART_PROPS}
          />
        </View>
        <View className="flex-row">
          {dayTotals.map(({ date }) => (
            <Text
              key={date}
              variant="caption"
              allowFontScaling={false}
              className="flex-1 text-center"
            >
              {time.formatDate(date, isWithinOneWeek(dayTotals) ? 'weekday' : 'monthDay')}
            </Text>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

export function SalesChartCard({ dayTotals }: ChartProps): ReactNode {
  const money = useEventMoneyFormat();
  const time = useTimeFormat();
  const [width, setWidth] = useState(0);
  const description = dayTotals
    .map(
      ({ date, grossMinor }) =>
        `${time.formatDate(date, 'monthDay')}: ${money.formatAmount(grossMinor)}`
    )
    .join('; ');
  return (
    <Card title={t('finances.byDay')}>
      {dayTotals.some(({ grossMinor }) => grossMinor > 0) ? (
        <View
          accessible
          role="img"
          aria-label={description}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <DayBars dayTotals={dayTotals} availableWidth={width} />}
        </View>
      ) : (
        <Text color="muted-foreground">{t('finances.noSales')}</Text>
      )}
    </Card>
  );
}
