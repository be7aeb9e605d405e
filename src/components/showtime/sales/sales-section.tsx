import BanIcon from 'lucide-react-native/icons/ban';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import StoreIcon from 'lucide-react-native/icons/store';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useLedger } from '@/api/sales/use-ledger';
import { useEventMoneyFormat, useTimeFormat } from '@/api/use-formats';
import { useToday } from '@/api/use-now';
import { openEventScreen } from '@/components/shared/routing';
import {
  Badge,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  RowGroupItem,
  SectionHeader,
  Text,
  VirtualList,
} from '@/components/ui';
import { sumSales } from '@/lib/finances/totals';
import { t } from '@/lib/i18n';
import { groupSalesByDay, type SalesDay } from '@/lib/sales/days';
import { summarizeSale } from '@/lib/sales/sale-items';
import { joinDetails } from '@/lib/text';
import { isSameYear } from '@/lib/time/format';
import { toLocalDateTime } from '@/lib/time/zoned-time';
import type { Sale } from '@/types/sale';

import { METHOD_STYLES } from '../icon-styles';

/** A row without a sale is the day's header. */
type SalesRow = { day: SalesDay; sale?: Sale };

function DayHeader({ day }: { day: SalesDay }): ReactNode {
  const money = useEventMoneyFormat();
  const time = useTimeFormat();
  const today = useToday(useEventData().event.timeZone);
  const dateText = time.formatDate(
    day.date,
    isSameYear(day.date, today) ? 'longWeekdayMonthDay' : 'monthDayYear'
  );
  const { grossMinor, saleCount } = sumSales(day.sales);
  const summary = joinDetails([
    t('sales.count', { count: saleCount }),
    money.formatAmount(grossMinor),
  ]);
  return (
    <View className="pb-3">
      <SectionHeader
        title={day.date === today ? t('common.today') : dateText}
        trailing={<Text variant="caption">{summary}</Text>}
      />
    </View>
  );
}

function SaleRow({ sale }: { sale: Sale }): ReactNode {
  const { event } = useEventData();
  const time = useTimeFormat();
  const amount = useEventMoneyFormat().formatAmount(sale.totalMinor);
  const title = summarizeSale(sale);
  const subtitle = joinDetails([
    time.formatTime(toLocalDateTime(Date.parse(sale.at), event.timeZone)),
    t(`sales.methods.${sale.method}`),
  ]);

  if (sale.status === 'voided') {
    return (
      <ListRow
        isStruckThrough
        title={title}
        subtitle={joinDetails([subtitle, amount])}
        leading={<IconTile icon={BanIcon} color="category-6" />}
        trailing={<Badge label={t('sales.voided')} tone="error" />}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile {...METHOD_STYLES[sale.method]} />}
      value={amount}
      onPress={() => openEventScreen(event.id, `sales/${sale.id}`)}
    />
  );
}

function renderRow({ item: { day, sale } }: { item: SalesRow }): ReactElement {
  if (!sale) return <DayHeader day={day} />;
  const isLast = sale === day.sales[0];
  return (
    <View className={isLast ? 'pb-3' : 'pb-0'}>
      <RowGroupItem isFirst={sale === day.sales.at(-1)} isLast={isLast}>
        <SaleRow sale={sale} />
      </RowGroupItem>
    </View>
  );
}

/** The latest day and the latest sale come first. */
function buildRows(sales: readonly Sale[], timeZone: string): SalesRow[] {
  return groupSalesByDay(sales, timeZone)
    .flatMap((day) => [...day.sales.map((sale) => ({ day, sale })), { day }])
    .reverse();
}

export function SalesSection({ onSell }: { onSell: () => void }): ReactNode {
  const { timeZone } = useEventData().event;
  const { sales } = useLedger();
  const rows = useMemo(() => buildRows(sales, timeZone), [sales, timeZone]);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={ReceiptTextIcon}
        title={t('sales.empty.title')}
        message={t('sales.empty.message')}
      >
        <Button icon={StoreIcon} label={t('sales.empty.action')} onPress={onSell} />
      </EmptyState>
    );
  }
  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ day, sale }) => sale?.id ?? day.date}
      getItemType={({ sale }) => sale?.status ?? 'header'}
    />
  );
}
