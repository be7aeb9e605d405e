export { PersonScreen as default } from '@/components/showtime/people/person-screen';
