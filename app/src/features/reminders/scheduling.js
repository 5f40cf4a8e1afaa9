import { t } from 'i18next';
import { notifications } from '../../services/notifications';
import { deviceValue } from '../../storage';
import { refreshFollowers } from '../widgets';
import { comingMessages } from './messages';

const asked = deviceValue('askedForNotifications');
const nameChannel = () => notifications.nameChannel(t('reminders:channel'));

export async function rebuildReminders(input) {
  if (!input) {
    await notifications.clear();
  } else if ((await notifications.access()) === 'granted') {
    await nameChannel();
    await notifications.replaceAll(comingMessages(input));
  } else {
    // Any left from before would be out of date by the time she allowed them again.
    await notifications.replaceAll([]);
  }
}

export async function askForAccess() {
  await nameChannel();
  await notifications.askForAccess();
  await refreshFollowers();
  await asked.set(true);
}

export async function askOnce() {
  if (!asked.get() && (await notifications.access()) === 'askable') await askForAccess();
}
