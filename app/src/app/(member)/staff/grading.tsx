export { GradingScreen as default } from '@/features/course/staff/grading-screen';
