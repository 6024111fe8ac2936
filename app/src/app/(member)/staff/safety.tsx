export { SafetyScreen as default } from '@/features/moderation/safety-screen';
