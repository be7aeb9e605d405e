export { EditPersonScreen as default } from '@/components/showtime/people/person-form-screen';
