import { clockOf } from '@demilune/core/dates';
import { plannedReminders } from '@demilune/core/fasting';
import { t } from 'i18next';

function worded({ id, at, kinds: [kind, alongside], window, targetHours }) {
  const values = { hours: targetHours, closes: window && clockOf(window.closesAt) };
  const windowIsOpenToo = alongside && alongside !== 'windowCloses';
  return {
    id,
    at,
    title: t(`reminders:messages.${kind}.title`, values),
    body: t(windowIsOpenToo ? 'reminders:eatUntil' : `reminders:messages.${kind}.body`, values),
  };
}

/** Her coming reminders as `{ id, at, title, body }`, from the input of `describeDay`. */
export const comingMessages = (input) => plannedReminders(input).map(worded);
