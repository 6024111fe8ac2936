export { DeletionScreen as default } from '@/features/account/deletion-screen';
