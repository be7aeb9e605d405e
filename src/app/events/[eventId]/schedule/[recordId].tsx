export { EditScheduleItemScreen as default } from '@/components/plan/schedule/schedule-form-screen';
