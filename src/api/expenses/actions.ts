import { updateEventData } from '@/api/events/event-data';
import type { AppContext } from '@/api/store';
import { removeById, upsertById } from '@/lib/collections';
import type { Expense } from '@/types/expense';

export function saveExpense(app: AppContext, expense: Expense): void {
  updateEventData(app, expense.eventId, (data, importAttachment) => {
    const receiptUri = expense.receiptUri && importAttachment(expense.receiptUri);
    return { ...data, expenses: upsertById(data.expenses, { ...expense, receiptUri }) };
  });
}

export function deleteExpense(app: AppContext, { eventId, id }: Expense): void {
  updateEventData(app, eventId, (data) => ({ ...data, expenses: removeById(data.expenses, id) }));
}
