export * from './commands.js';
export { hoursOf, openFastOf, surplusOpenFasts } from './fasts.js';
export * from './reminders.js';
export * from './schedule.js';
export * from './snapshot.js';
export * from './stateAt.js';
export * from './status.js';
export * from './summaries.js';
export { closingClock, FAST_HOURS } from './windows.js';
