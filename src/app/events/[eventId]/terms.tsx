export { TermsScreen as default } from '@/components/showtime/finances/terms-screen';
