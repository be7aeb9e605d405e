export { ImportScreen as default } from '@/components/showtime/import/import-screen';
