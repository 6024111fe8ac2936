export { VerifyScreen as default } from '@/features/course/certificate/verify-screen';
