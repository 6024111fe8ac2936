export { HandOverScreen as default } from '@/features/account/owner/hand-over-screen';
