export { NotificationsScreen as default } from '@/features/notification/notifications-screen';
