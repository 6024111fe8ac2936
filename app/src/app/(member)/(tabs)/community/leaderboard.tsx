export { LeaderboardScreen as default } from '@/features/points/leaderboard-screen';
