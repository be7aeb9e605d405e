import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { deleteExpense, saveExpense } from '@/api/expenses/actions';
import { useEventMoneyFormat } from '@/api/use-formats';
import { useToday } from '@/api/use-now';
import { useRecordId } from '@/api/use-record-id';
import { DateField } from '@/components/shared/fields/date-fields';
import { PhotoField } from '@/components/shared/photos/photo-field';
import { RecordRoute } from '@/components/shared/routing';
import {
  ControlledChips,
  Field,
  FormScreen,
  MoneyField,
  RowGroup,
  SwitchField,
  TextField,
} from '@/components/ui';
import { createExpenseFormSchema, toExpenseFormValues } from '@/lib/finances/expense-form';
import { hasTerms } from '@/lib/finances/settlement';
import { t } from '@/lib/i18n';
import { type Expense, EXPENSE_CATEGORIES } from '@/types/expense';

import { CATEGORY_STYLES } from '../icon-styles';

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((category) => ({
  value: category,
  label: t(`expenses.categories.${category}`),
  icon: CATEGORY_STYLES[category].icon,
}));

export function ExpenseFormScreen({ expense }: { expense?: Expense }): ReactNode {
  const app = useApp();
  const id = useRecordId(expense);
  const data = useEventData();
  const { event } = data;
  const money = useEventMoneyFormat();
  const form = useForm({
    resolver: zodResolver(createExpenseFormSchema(money)),
    defaultValues: toExpenseFormValues(expense, money, useToday(event.timeZone)),
  });
  const { control } = form;

  return (
    <FormScreen
      title={expense ? t('expenses.form.editTitle') : t('expenses.form.newTitle')}
      form={form}
      saveLabel={t('expenses.form.save')}
      onSave={(fields) => saveExpense(app, { ...fields, id, eventId: event.id })}
      deletion={
        expense && {
          label: t('expenses.form.delete'),
          title: t('expenses.form.deleteTitle', {
            amount: money.formatAmount(expense.amountMinor),
          }),
          message: t('expenses.form.deleteMessage'),
          onDelete: () => deleteExpense(app, expense),
        }
      }
    >
      <MoneyField
        control={control}
        name="amount"
        label={t('fields.amount')}
        money={money}
        autoFocus={!expense}
      />
      <Field label={t('fields.category')}>
        <ControlledChips control={control} name="category" options={CATEGORY_OPTIONS} />
      </Field>
      <DateField control={control} name="date" label={t('fields.date')} />
      <TextField
        control={control}
        name="note"
        label={t('expenses.form.note')}
        placeholder={t('common.optional')}
        returnKeyType="done"
      />
      <PhotoField
        control={control}
        name="receipts"
        label={t('expenses.form.receipt')}
        maxCount={1}
      />
      {hasTerms(data) && (
        <RowGroup>
          <SwitchField
            control={control}
            name="reimbursable"
            label={t('expenses.form.reimbursable')}
          />
          {event.terms?.openingCashMinor !== undefined && (
            <SwitchField
              control={control}
              name="paidFromCashBox"
              label={t('expenses.form.paidFromCashBox')}
            />
          )}
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function EditExpenseScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().expenses}>
      {(expense) => <ExpenseFormScreen expense={expense} />}
    </RecordRoute>
  );
}
