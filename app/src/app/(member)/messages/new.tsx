export { NewMessageScreen as default } from '@/features/directory/members-screen';
