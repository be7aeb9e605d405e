export { EventLayout as default } from '@/components/events/hub/event-layout';
