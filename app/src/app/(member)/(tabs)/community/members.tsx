export { MembersScreen as default } from '@/features/directory/members-screen';
