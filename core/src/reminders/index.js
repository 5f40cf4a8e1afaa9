export { LOGGING_REMINDERS } from './logging.js';
export { plannedReminders } from './plan.js';
export { isQuietClock, QUIET_HOURS } from './quietHours.js';
