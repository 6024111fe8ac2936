export { ResetCodeScreen as default } from '@/features/account/owner/reset-code-screen';
