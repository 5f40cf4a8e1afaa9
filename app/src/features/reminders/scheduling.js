import { addDays, dateOf, HOUR } from '@demilune/core/dates';
import { currentSettings } from '@demilune/core/profile';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { notifications } from '@/services/notifications';
import { confirm, reportUnexpected } from '@/shared/overlays';
import { deviceValue, log, todayInput } from '@/storage';
import { upcomingNotifications } from './messages';

// How late Android may be with an inexact alarm. A late one is left to arrive if it still applies.
const MAX_DELAY = HOUR;

const asked = deviceValue('askedForNotifications');
const queue = pLimit(1);
const createChannels = () =>
  notifications.createChannels(t('reminders:channels', { returnObjects: true }));

/** A drink or a meal before midnight can make a reminder after it needless. */
async function withYesterday(input) {
  const { plan } = currentSettings(input.changes);
  const days = { from: addDays(dateOf(input.now), -1), to: dateOf(input.now) };
  return {
    ...input,
    ...(plan.remindWater && { water: await log.read('water', days) }),
    ...(plan.remindLogMeal && { meals: await log.read('meals', days) }),
  };
}

/** `input` is that of `describeDay`, or null when nobody is signed in. */
export const updateReminders = (input) =>
  queue(async () => {
    if (!input) {
      await notifications.clear();
    } else if ((await notifications.access()) === 'granted') {
      const since = input.now - MAX_DELAY;
      const messages = upcomingNotifications({ ...(await withYesterday(input)), since });
      await createChannels();
      await notifications.replaceAll(messages);
    } else {
      // Any left from before would be out of date by the time she allowed them again.
      await notifications.replaceAll([]);
    }
  });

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
