import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import PlusIcon from 'lucide-react-native/icons/plus';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useEventMoneyFormat, useTimeFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import {
  Button,
  EmptyState,
  Figure,
  Icon,
  IconTile,
  ListRow,
  VirtualRowGroup,
} from '@/components/ui';
import { sortBy } from '@/lib/collections';
import { sumExpenses } from '@/lib/finances/totals';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';
import type { Expense } from '@/types/expense';

import { CATEGORY_STYLES } from '../icon-styles';

function ExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const money = useEventMoneyFormat();
  const time = useTimeFormat();
  const category = t(`expenses.categories.${expense.category}`);
  const hasReceipt = expense.receiptUri !== undefined;
  return (
    <ListRow
      title={expense.note ?? category}
      subtitle={joinDetails([
        time.formatDate(expense.date, 'monthDay'),
        expense.note && category,
        expense.reimbursable && t('expenses.reimbursable'),
      ])}
      leading={<IconTile {...CATEGORY_STYLES[expense.category]} />}
      trailing={hasReceipt && <Icon icon={PaperclipIcon} color="muted-foreground" size={16} />}
      trailingLabel={hasReceipt ? t('expenses.form.receipt') : undefined}
      value={money.formatAmount(expense.amountMinor)}
      onPress={() => openEventScreen(expense.eventId, `expenses/${expense.id}`)}
    />
  );
}

export function ExpensesSection(): ReactNode {
  const { event, expenses } = useEventData();
  const money = useEventMoneyFormat();
  const addButtonProps = {
    icon: PlusIcon,
    label: t('expenses.add'),
    onPress: () => openEventScreen(event.id, 'expenses/new'),
  };

  if (expenses.length === 0) {
    return (
      <EmptyState
        icon={ReceiptIcon}
        title={t('expenses.empty.title')}
        message={t('expenses.empty.message')}
      >
        <Button {...addButtonProps} />
      </EmptyState>
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-3 px-4 pb-3">
        <Figure
          label={t('expenses.count', { count: expenses.length })}
          value={money.formatAmount(sumExpenses(expenses))}
          className="flex-1"
        />
        <Button {...addButtonProps} size="compact" />
      </View>
      <VirtualRowGroup
        items={sortBy(expenses, ({ date }) => date).reverse()}
        getKey={({ id }) => id}
        renderRow={(expense) => <ExpenseRow expense={expense} />}
      />
    </>
  );
}
