export { ChecklistsScreen as default } from '@/components/plan/checklists/checklists-screen';
