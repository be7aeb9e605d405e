export { EventsScreen as default } from '@/components/events/list/events-screen';
