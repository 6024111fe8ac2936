export { TasksScreen as default } from '@/features/task/tasks-screen';
