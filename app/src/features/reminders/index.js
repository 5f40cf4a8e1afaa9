export const startReminders = () => {};
export const useReminderTaps = () => {};
export const askForReminders = async () => {};
export const ReminderSwitches = () => null;
