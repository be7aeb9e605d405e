export { DocumentsScreen as default } from '@/components/plan/documents/documents-screen';
