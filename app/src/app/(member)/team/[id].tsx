export { FollowUpScreen as default } from '@/features/team/follow-up';
