export { ContactFormScreen as default } from '@/components/plan/contacts/contact-form-screen';
