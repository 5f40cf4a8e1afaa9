export const reminderCopy = {};
