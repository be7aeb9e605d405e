export { ShareScreen as default } from '@/components/wrap-up/exports/share-screen';
