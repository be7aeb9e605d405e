export { NoteEditorScreen as default } from '@/components/plan/notes/note-editor-screen';
