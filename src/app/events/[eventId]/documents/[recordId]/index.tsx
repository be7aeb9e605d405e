export { DocumentScreen as default } from '@/components/plan/documents/document-screen';
