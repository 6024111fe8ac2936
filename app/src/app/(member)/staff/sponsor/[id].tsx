export { SponsorScreen as default } from '@/features/directory/members-screen';
