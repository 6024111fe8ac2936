export { MoveInScreen as default } from '@/features/invitation/move-in-screen';
