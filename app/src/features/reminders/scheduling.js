import { t } from 'i18next';
import pLimit from 'p-limit';
import { notifications } from '@/services/notifications';
import { reportUnexpected } from '@/shared/overlays';
import { deviceValue, todayInput } from '@/storage';
import { comingMessages } from './messages';

const asked = deviceValue('askedForNotifications');
const queue = pLimit(1);
const nameChannel = () => notifications.nameChannel(t('reminders:channel'));

/** `input` is that of `describeDay`, or null when nobody is signed in. */
export const updateReminders = (input) =>
  queue(async () => {
    if (!input) {
      await notifications.clear();
    } else if ((await notifications.access()) === 'granted') {
      await nameChannel();
      await notifications.replaceAll(comingMessages(input));
    } else {
      // Any left from before would be out of date by the time she allowed them again.
      await notifications.replaceAll([]);
    }
  });

export async function askForAccess() {
  await nameChannel();
  await notifications.askForAccess();
  await updateReminders(todayInput());
  await asked.set(true);
}

/** Asks for permission the first time she starts a fast on this phone. It never rejects. */
export async function askForReminders() {
  try {
    if (!asked.get() && (await notifications.access()) === 'askable') await askForAccess();
  } catch (error) {
    reportUnexpected(error);
  }
}
