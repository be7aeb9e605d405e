export { ChecklistScreen as default } from '@/components/plan/checklists/checklist-screen';
