export { ExpenseFormScreen as default } from '@/components/showtime/expenses/expense-form-screen';
