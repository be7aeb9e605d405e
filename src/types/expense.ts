import { z } from 'zod';

import { attachmentPathSchema, idSchema, localDateSchema } from './primitives';

export const EXPENSE_CATEGORIES = [
  'travel',
  'lodging',
  'food',
  'booth',
  'supplies',
  'other',
] as const;

export const expenseSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  date: localDateSchema,
  amountMinor: z.int().positive(),
  category: z.enum(EXPENSE_CATEGORIES),
  note: z.string().optional(),
  receiptUri: attachmentPathSchema.optional(),
  reimbursable: z.boolean().optional(),
  paidFromCashBox: z.boolean().optional(),
});

export type Expense = z.infer<typeof expenseSchema>;
export type ExpenseCategory = Expense['category'];
