import FileTextIcon from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { useEventMoneyFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import { AmountRow, Button, Card, Divider, ProgressBar, Text } from '@/components/ui';
import { hasOrganizerBalance, hasTerms, type Settlement } from '@/lib/finances/settlement';
import { describeBalance, listTakeHomeSteps } from '@/lib/finances/settlement-steps';
import { t } from '@/lib/i18n';

type SettlementProps = { settlement: Settlement };

function TakeHomeCard({ settlement }: SettlementProps): ReactNode {
  const { formatAmount } = useEventMoneyFormat();
  return (
    <Card title={t('settlement.takeHomeTitle')}>
      {listTakeHomeSteps(settlement).map(({ label, amountMinor }) => (
        <AmountRow key={label} label={label} amount={formatAmount(amountMinor)} />
      ))}
      <Divider />
      <AmountRow
        isTotal
        label={t('settlement.takeHome')}
        amount={formatAmount(settlement.takeHomeMinor)}
        color={settlement.takeHomeMinor < 0 ? 'error' : 'primary'}
      />
    </Card>
  );
}

function GuaranteeCard({
  settlement,
  guaranteeMinor,
}: SettlementProps & { guaranteeMinor: number }): ReactNode {
  const { formatAmount } = useEventMoneyFormat();
  const { grossMinor, shortfallMinor } = settlement;
  const progress = t('settlement.guaranteeProgress', {
    gross: formatAmount(grossMinor),
    guarantee: formatAmount(guaranteeMinor),
  });
  return (
    <Card title={t('terms.guarantee')} className="gap-2">
      <Text variant="body-strong">{progress}</Text>
      <ProgressBar fraction={grossMinor / guaranteeMinor} label={progress} />
      <Text variant="caption">
        {shortfallMinor > 0
          ? t('settlement.guaranteeShort', { amount: formatAmount(shortfallMinor) })
          : t('settlement.guaranteeMet')}
      </Text>
    </Card>
  );
}

function OrganizerCard({ settlement }: SettlementProps): ReactNode {
  const eventId = useEventData().event.id;
  const { formatAmount } = useEventMoneyFormat();
  const { organizerTotalMinor, receivedMinor } = settlement;
  const balance = describeBalance(settlement);
  return (
    <Card>
      {receivedMinor > 0 && (
        <>
          <AmountRow
            label={t('settlement.organizerTotal')}
            amount={formatAmount(organizerTotalMinor)}
          />
          <AmountRow label={t('terms.received')} amount={formatAmount(-receivedMinor)} />
          <Divider />
        </>
      )}
      <AmountRow
        isTotal
        label={balance.label}
        amount={formatAmount(balance.amountMinor)}
        color="warning"
      />
      <Button
        icon={FileTextIcon}
        variant="secondary"
        size="compact"
        label={t('statement.title')}
        onPress={() => openEventScreen(eventId, 'statement')}
      />
    </Card>
  );
}

function CashBoxCard({
  settlement,
  openingCashMinor,
}: SettlementProps & { openingCashMinor: number }): ReactNode {
  const { formatAmount } = useEventMoneyFormat();
  const { cashGrossMinor, cashBoxExpensesMinor, expectedCashMinor } = settlement;
  return (
    <Card title={t('settlement.cashBox')}>
      <AmountRow label={t('terms.openingCash')} amount={formatAmount(openingCashMinor)} />
      {cashGrossMinor > 0 && (
        <AmountRow label={t('settlement.cashSales')} amount={formatAmount(cashGrossMinor)} />
      )}
      {cashBoxExpensesMinor > 0 && (
        <AmountRow
          label={t('expenses.form.paidFromCashBox')}
          amount={formatAmount(-cashBoxExpensesMinor)}
        />
      )}
      <Divider />
      <AmountRow
        isTotal
        label={t('settlement.expectedCash')}
        amount={formatAmount(expectedCashMinor)}
      />
    </Card>
  );
}

/** Renders nothing for an event without terms. */
export function SettlementCards({ settlement }: SettlementProps): ReactNode {
  const data = useEventData();
  if (!hasTerms(data)) return null;
  const { guaranteeMinor = 0, openingCashMinor } = data.event.terms ?? {};
  return (
    <>
      <TakeHomeCard settlement={settlement} />
      {guaranteeMinor > 0 && (
        <GuaranteeCard settlement={settlement} guaranteeMinor={guaranteeMinor} />
      )}
      {hasOrganizerBalance(settlement) && <OrganizerCard settlement={settlement} />}
      {openingCashMinor !== undefined && (
        <CashBoxCard settlement={settlement} openingCashMinor={openingCashMinor} />
      )}
    </>
  );
}
