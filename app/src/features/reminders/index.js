export { ReminderSwitches } from './components/ReminderSwitches';
export { reminderCopy } from './copy';
export { useReminderTaps } from './hooks/useReminderTaps';
export { upcomingNotifications } from './messages';
export { askForReminders } from './permissions';
export { updateReminders } from './scheduling';
