import { t } from 'i18next';
import { notifications } from '@/services/notifications';
import { confirm, reportUnexpected } from '@/shared/overlays';
import { deviceValue, todayInput } from '@/storage';
import { createChannels, updateReminders } from './scheduling';

const asked = deviceValue('askedForNotifications');

export async function askForExactAlarms() {
  await notifications.askForExactAlarms();
  await updateReminders(todayInput());
}

async function offerExactAlarms() {
  if (!notifications.needsExactAlarms() || (await notifications.access()) !== 'granted') return;
  const isWanted = await confirm({
    title: t('reminders:exact.title'),
    body: t('reminders:exact.detail'),
    confirmLabel: t('reminders:exact.open'),
    cancelLabel: t('reminders:exact.later'),
  });
  if (isWanted) await askForExactAlarms();
}

export async function requestNotificationPermission() {
  await createChannels();
  await notifications.requestPermission();
  await updateReminders(todayInput());
  await asked.set(true);
}

/**
 * Asks for permission the first time that she starts a fast or turns a reminder on, on this phone.
 * It never rejects.
 */
export async function askForReminders() {
  try {
    if (asked.get() || (await notifications.access()) !== 'askable') return;
    await requestNotificationPermission();
    await offerExactAlarms();
  } catch (error) {
    reportUnexpected(error);
  }
}
