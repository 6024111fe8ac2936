export { EventCard } from './event-card';
