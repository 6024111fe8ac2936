export { CoursesScreen as default } from '@/features/course/catalogue/courses-screen';
