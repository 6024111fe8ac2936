export { LessonScreen as default } from '@/features/course/lesson/lesson-screen';
