import { z } from 'zod';

import { createAmountSchema, optionalTextSchema } from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import type { MoneyFormat } from '@/lib/money/format';
import { type Expense, EXPENSE_CATEGORIES, type ExpenseCategory } from '@/types/expense';

type ExpenseFormValues = {
  amount: string;
  category: ExpenseCategory;
  date: string;
  note: string;
  receipts: string[];
  reimbursable: boolean;
  paidFromCashBox: boolean;
};

export function createExpenseFormSchema(
  money: MoneyFormat
): z.ZodType<Omit<Expense, 'id' | 'eventId'>, ExpenseFormValues> {
  return z
    .object({
      amount: createAmountSchema(money).refine(
        (amountMinor) => amountMinor > 0,
        t('expenses.form.amountError')
      ),
      category: z.enum(EXPENSE_CATEGORIES),
      date: z.string(),
      note: optionalTextSchema,
      receipts: z.array(z.string()),
      reimbursable: z.boolean(),
      paidFromCashBox: z.boolean(),
    })
    .transform(({ amount, receipts, ...fields }) => ({
      ...fields,
      amountMinor: amount,
      receiptUri: receipts[0],
    }));
}

export function toExpenseFormValues(
  expense: Expense | undefined,
  money: MoneyFormat,
  today: string
): ExpenseFormValues {
  return {
    amount: money.formatInput(expense?.amountMinor),
    category: expense?.category ?? 'other',
    date: expense?.date ?? today,
    note: expense?.note ?? '',
    receipts: expense?.receiptUri ? [expense.receiptUri] : [],
    reimbursable: expense?.reimbursable ?? false,
    paidFromCashBox: expense?.paidFromCashBox ?? false,
  };
}
