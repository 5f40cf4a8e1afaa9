import { clockOf } from '@demilune/core/dates';
import { LOGGING_REMINDERS, plannedReminders } from '@demilune/core/reminders';
import { t } from 'i18next';

function bodyKeyOf({ kinds: [kind, alongside], fastIsOpen, noFastFollows }) {
  const usual = `messages.${kind}.body`;
  if (kind === 'targetReached')
    return alongside && alongside !== 'windowCloses' ? 'bodies.eatUntil' : usual;
  if (fastIsOpen) return 'bodies.fastIsOpen';
  return noFastFollows ? 'bodies.noFastFollows' : usual;
}

function messageOf(reminder) {
  const { id, at, kinds, silent, window, targetHours } = reminder;
  const [kind] = kinds;
  const values = {
    clock: clockOf(at),
    hours: targetHours,
    ...(window && { opens: clockOf(window.opensAt), closes: clockOf(window.closesAt) }),
  };
  return {
    id,
    at,
    kind,
    silent,
    channel: LOGGING_REMINDERS.some((each) => each.kind === kind) ? 'logging' : 'fasting',
    title: t(`reminders:messages.${kind}.title`, values),
    body: t(`reminders:${bodyKeyOf(reminder)}`, values),
  };
}

/** Her reminders as `notifications.replaceAll` takes them, from the input of `plannedReminders`. */
export const upcomingNotifications = (input) => plannedReminders(input).map(messageOf);
