export { pathOfLink as redirectSystemPath } from '@/features/shell/incoming-links';
