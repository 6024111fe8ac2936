export { HistoryScreen as default } from '@/features/points/history-screen';
