export { NewEventScreen as default } from '@/components/events/editor/new-event-screen';
