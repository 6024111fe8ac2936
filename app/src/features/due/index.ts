export { DueBadge } from './due-badge';
export { DueField, useDueShortcuts } from './due-field';
export { useToday } from './today';
