export { AssignmentScreen as default } from '@/features/course/lesson/assignment-screen';
