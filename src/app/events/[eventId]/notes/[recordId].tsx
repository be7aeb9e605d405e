export { EditNoteScreen as default } from '@/components/plan/notes/note-editor-screen';
