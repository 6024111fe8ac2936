export { UplineScreen as default } from '@/features/team/upline-screen';
