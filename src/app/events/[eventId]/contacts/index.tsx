export { ContactsScreen as default } from '@/components/plan/contacts/contacts-screen';
