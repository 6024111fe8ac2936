export { MonthLeaders } from './month-leaders';
