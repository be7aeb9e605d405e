export { ScheduleScreen as default } from '@/components/plan/schedule/schedule-screen';
