export { StaffLayout as default } from '@/features/shell/guards';
