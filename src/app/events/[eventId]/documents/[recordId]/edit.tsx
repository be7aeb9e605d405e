export { EditDocumentScreen as default } from '@/components/plan/documents/document-form-screen';
