export { ReportScreen as default } from '@/components/wrap-up/exports/report-screen';
