export { NotesScreen as default } from '@/components/plan/notes/notes-screen';
