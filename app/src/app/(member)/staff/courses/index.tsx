export { StaffCoursesScreen as default } from '@/features/course/staff/courses-screen';
