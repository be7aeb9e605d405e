export { HubLayout as default } from '@/components/events/hub/hub-layout';
