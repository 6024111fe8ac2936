export { LevelsScreen as default } from '@/features/points/levels-screen';
