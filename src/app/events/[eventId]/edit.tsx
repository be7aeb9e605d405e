export { EditEventScreen as default } from '@/components/events/editor/edit-event-screen';
