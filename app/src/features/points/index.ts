export { MonthLeaders } from './month-leaders';
export { WayAhead } from './level-ladder';
