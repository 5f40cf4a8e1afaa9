import { addDays, dateOf, HOUR } from '@demilune/core/dates';
import { currentSettings } from '@demilune/core/profile';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { notifications } from '@/services/notifications';
import { log } from '@/storage';
import { upcomingNotifications } from './messages';

// How late Android may be with an inexact alarm. A late one is left to arrive if it still applies.
const MAX_DELAY = HOUR;

const queue = pLimit(1);
export const createChannels = () =>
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
