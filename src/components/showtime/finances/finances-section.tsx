import HandshakeIcon from 'lucide-react-native/icons/handshake';
import { type ReactNode, useMemo } from 'react';

import { useEventData } from '@/api/events/current-event';
import { useLedger } from '@/api/sales/use-ledger';
import { useSettlement } from '@/api/sales/use-sales';
import { useEventMoneyFormat, useTimeFormat } from '@/api/use-formats';
import { SettlementCards } from '@/components/shared/finances/settlement-cards';
import { TotalsCard } from '@/components/shared/finances/totals-card';
import { openEventScreen } from '@/components/shared/routing';
import {
  Badge,
  Card,
  Chevron,
  DividedRows,
  IconTile,
  ListRow,
  RowGroup,
  ScreenScrollView,
} from '@/components/ui';
import {
  type DayTotal,
  findBreakEven,
  isWithinOneWeek,
  sumSalesByDay,
  sumSalesByMethod,
} from '@/lib/finances/breakdowns';
import { t } from '@/lib/i18n';

import { METHOD_STYLES } from '../icon-styles';
import { ExpensesChartCard } from './expenses-chart-card';
import { SalesChartCard } from './sales-chart-card';

function BreakEvenBadge({
  dayTotals,
  expensesMinor,
}: {
  dayTotals: DayTotal[];
  expensesMinor: number;
}): ReactNode {
  const money = useEventMoneyFormat();
  const time = useTimeFormat();
  const breakEven = findBreakEven(dayTotals, expensesMinor);
  if (!breakEven) return null;
  if (!breakEven.isReached) {
    return (
      <Badge
        tone="warning"
        label={t('finances.toBreakEven', {
          amount: money.formatShortAmount(breakEven.remainingMinor),
        })}
      />
    );
  }
  const day = time.formatDate(
    breakEven.date,
    isWithinOneWeek(dayTotals) ? 'longWeekday' : 'monthDay'
  );
  return <Badge tone="primary" label={t('finances.brokeEven', { day })} />;
}

function PaymentMethodsCard(): ReactNode {
  const money = useEventMoneyFormat();
  const methodTotals = sumSalesByMethod(useLedger().sales);
  if (methodTotals.length === 0) return null;
  return (
    <Card title={t('finances.byMethod')} className="gap-0 pb-1">
      <DividedRows>
        {methodTotals.map(({ method, saleCount, grossMinor }) => (
          <ListRow
            key={method}
            title={t(`sales.methods.${method}`)}
            subtitle={t('sales.count', { count: saleCount })}
            leading={<IconTile {...METHOD_STYLES[method]} />}
            value={money.formatAmount(grossMinor)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

export function FinancesSection(): ReactNode {
  const { event } = useEventData();
  const { sales } = useLedger();
  const settlement = useSettlement();
  const dayTotals = useMemo(() => sumSalesByDay(sales, event), [sales, event]);
  return (
    <ScreenScrollView>
      <TotalsCard
        totals={settlement}
        badge={<BreakEvenBadge dayTotals={dayTotals} expensesMinor={settlement.expensesMinor} />}
      />
      <SettlementCards settlement={settlement} />
      <SalesChartCard dayTotals={dayTotals} />
      <ExpensesChartCard />
      <PaymentMethodsCard />
      <RowGroup>
        <ListRow
          title={event.terms ? t('terms.edit') : t('terms.add')}
          subtitle={t('terms.summary')}
          leading={<IconTile icon={HandshakeIcon} color="category-3" />}
          trailing={<Chevron />}
          onPress={() => openEventScreen(event.id, 'terms')}
        />
      </RowGroup>
    </ScreenScrollView>
  );
}
