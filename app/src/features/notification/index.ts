export { targetOf } from './kinds';
