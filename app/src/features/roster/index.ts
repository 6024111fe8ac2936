export { RosterTabs } from './roster-tabs';
