export { ImportScreen as default } from '@/features/contact/import-screen';
