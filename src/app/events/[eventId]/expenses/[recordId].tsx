export { EditExpenseScreen as default } from '@/components/showtime/expenses/expense-form-screen';
