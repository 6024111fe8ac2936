export { ServerStatus } from './server-status';
