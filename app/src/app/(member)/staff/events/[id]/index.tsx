export { EditEventScreen as default } from '@/features/calendar/editor-screens';
