export { CertificateScreen as default } from '@/features/course/certificate/certificate-screen';
