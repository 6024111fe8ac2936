export { CertificatesScreen as default } from '@/features/course/certificate/certificates-screen';
