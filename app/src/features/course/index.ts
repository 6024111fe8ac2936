export { CourseProgress } from './catalogue/course-progress';
export { Cover } from './catalogue/cover';
export { CertificateRow } from './certificate/certificate-row';
export { useRecommendedBy } from './catalogue/recommended-by';
