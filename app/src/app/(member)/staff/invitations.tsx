export { InvitationsScreen as default } from '@/features/invitation/invitations-screen';
