export { PlanScreen as default } from '@/components/plan/overview/plan-screen';
