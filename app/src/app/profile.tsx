export { ProfileScreen as default } from '@/features/member/profile-screen';
