export { default } from './photoCalendar';
