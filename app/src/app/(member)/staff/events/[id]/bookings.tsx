export { BookingsScreen as default } from '@/features/calendar/bookings-screen';
