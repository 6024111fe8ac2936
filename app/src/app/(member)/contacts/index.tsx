export { ContactsScreen as default } from '@/features/contact/contacts-screen';
