export { OneSheetScreen as default } from '@/components/wrap-up/exports/one-sheet-screen';
