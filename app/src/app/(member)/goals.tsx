export { GoalsScreen as default } from '@/features/goal/goals-screen';
