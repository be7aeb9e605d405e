export { StatementScreen as default } from '@/components/wrap-up/exports/statement-screen';
