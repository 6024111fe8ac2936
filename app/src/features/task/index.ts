export { TaskRow } from './task-row';
