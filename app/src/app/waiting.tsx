export { WaitingScreen as default } from '@/features/member/waiting-screen';
