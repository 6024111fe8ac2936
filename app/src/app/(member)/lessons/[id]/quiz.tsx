export { QuizScreen as default } from '@/features/course/lesson/quiz-screen';
