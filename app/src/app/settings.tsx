export { SettingsScreen as default } from '@/features/member/settings-screen';
