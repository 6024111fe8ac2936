export { DecisionScreen as default } from '@/features/moderation/decision-screen';
