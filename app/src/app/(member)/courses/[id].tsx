export { CourseScreen as default } from '@/features/course/catalogue/course-screen';
