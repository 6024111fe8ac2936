export { catchUp } from './catch-up';
export { stayLive, watchChannel } from './connection';
