import { addDays, clockOf, dateOf, instantOf } from '@demilune/core/dates';
import { addPastFast, editFast, endFast, resumeFast, startFast } from '@demilune/core/fasting';
import { isProblem, Problem } from '@demilune/core/problems';
import { t } from 'i18next';
import { askForReminders } from '@/features/reminders';
import { removeWithUndo, saveEdit, showToast, showUndo } from '@/shared/overlays';
import { log, todayInput, useToday } from '@/storage';
import { formatLength, formatMoment } from './wording';

// A day's margin covers a fast dated in another zone; the one before may have run for days.
export async function fastsAround({ start, end = Date.now() }) {
  const from = addDays(dateOf(start), -1);
  const before = await log.read('fasts', { to: addDays(from, -1), latest: 1 });
  return [...before, ...(await log.read('fasts', { from, to: addDays(dateOf(end), 1) }))];
}

function namedOverlap({ start, end }, now) {
  const [from, to] = [instantOf(start), end ? instantOf(end) : now].map((instant) =>
    formatMoment(instant, dateOf(now)),
  );
  return new Problem('overlapsFast', { other: t('fasting:range', { from, to }) });
}

/** Runs one of core's commands with every fast that `times` could overlap in view. */
async function runWithNearbyFasts(times, command) {
  const nearby = await fastsAround(times);
  const input = todayInput();
  try {
    return command({ ...input, fasts: [...nearby, ...input.fasts] });
  } catch (error) {
    throw isProblem(error, 'overlapsFast') ? namedOverlap(error.details, input.now) : error;
  }
}

export async function beginFast(start = Date.now()) {
  const fields = await runWithNearbyFasts({ start }, (input) => startFast(input, start));
  const fast = await log.add('fasts', fields);
  showUndo(t('fasting:toasts.started', { clock: clockOf(start) }), () => log.remove('fasts', fast));
  askForReminders();
}

/** `{ label, onPress }` for each of core's `earlierStarts`. */
export const earlierStartActions = ({ lastMealAt, closedAt }) =>
  Object.entries({ sinceMeal: lastMealAt, sinceClose: closedAt })
    .filter(([, start]) => start !== null)
    .map(([name, start]) => ({
      label: t(`fasting:earlier.${name}`, { clock: clockOf(start) }),
      onPress: () => beginFast(start),
    }));

/** Ends the open fast, now or at `end`, and gives it with a function to `undo` that. */
export async function storeEndOfFast(end) {
  const { openFast } = useToday.getState().fasting;
  const fast = await log.update('fasts', openFast, endFast(todayInput(), end));
  return { fast, undo: () => log.update('fasts', fast, resumeFast(todayInput(), openFast)) };
}

export async function finishFast(end) {
  const { fast, undo } = await storeEndOfFast(end);
  showUndo(t('fasting:toasts.ended', { duration: formatLength(fast) }), undo);
}

export async function recordPastFast(times) {
  const fields = await runWithNearbyFasts(times, (input) => addPastFast(input, times));
  const fast = await log.add('fasts', fields);
  showUndo(t('fasting:toasts.saved'), () => log.remove('fasts', fast));
}

export async function moveFast(fast, times) {
  const fields = await runWithNearbyFasts(times, (input) => {
    // Another phone may have ended it while she was picking.
    const current = input.fasts.find(({ id }) => id === fast.id) ?? fast;
    return editFast(input, current, times);
  });
  await saveEdit('fasts', fast, fields);
  showToast(t('fasting:toasts.saved'));
}

export const deleteFast = (fast) => removeWithUndo('fasts', fast, t('fasting:toasts.deleted'));
