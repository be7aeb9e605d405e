export { NewConnectionScreen as default } from '@/components/travel/forms/segment-form-screen';
