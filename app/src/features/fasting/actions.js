import { addDays, clockOf, clockOfStamp, dateOf, instantOf } from '@demilune/core/dates';
import { addPastFast, editFast, endFast, resumeFast, startFast } from '@demilune/core/fasting';
import { isProblem, Problem } from '@demilune/core/problems';
import { t } from 'i18next';
import { askForReminders } from '@/features/reminders';
import { formatDuration } from '@/shared/copy';
import {
  confirm,
  removeWithUndo,
  saveEdit,
  showProblem,
  showToast,
  showUndo,
} from '@/shared/overlays';
import { log, todayInput, useToday } from '@/storage';
import { formatLength, formatMoment } from './wording';

// A day's margin covers a fast dated in another zone; the one before may have run for days.
async function fastsAround({ start, end = Date.now() }) {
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
async function amongNeighbours(times, command) {
  const neighbours = await fastsAround(times);
  const input = todayInput();
  try {
    return command({ ...input, fasts: [...neighbours, ...input.fasts] });
  } catch (error) {
    throw isProblem(error, 'overlapsFast') ? namedOverlap(error.details, input.now) : error;
  }
}

export async function beginFast(start = Date.now()) {
  const fields = await amongNeighbours({ start }, (input) => startFast(input, start));
  const fast = await log.add('fasts', fields);
  showUndo(t('fasting:toasts.started', { clock: clockOf(start) }), () => log.remove('fasts', fast));
  askForReminders();
}

export async function finishFast(end) {
  const { openFast } = useToday.getState().fasting;
  const fast = await log.update('fasts', openFast, endFast(todayInput(), end));
  showUndo(t('fasting:toasts.ended', { duration: formatLength(fast) }), () =>
    log.update('fasts', fast, resumeFast(todayInput(), openFast)),
  );
}

export async function recordPastFast(times) {
  await log.add('fasts', await amongNeighbours(times, (input) => addPastFast(input, times)));
  showToast(t('fasting:toasts.saved'));
}

export async function moveFast(fast, times) {
  const fields = await amongNeighbours(times, (input) => {
    // Another phone may have ended it while she was picking.
    const current = input.fasts.find(({ id }) => id === fast.id) ?? fast;
    return editFast(input, current, times);
  });
  await saveEdit('fasts', fast, fields);
  showToast(t('fasting:toasts.saved'));
}

export const deleteFast = (fast) => removeWithUndo('fasts', fast, t('fasting:toasts.deleted'));

/** Asks whether a meal eaten during the open fast ends it. An earlier meal asks nothing. */
export async function offerToEndFast(eatenAt) {
  const fast = useToday.getState()?.fasting.openFast;
  const end = Math.min(instantOf(eatenAt), Date.now());
  if (!fast || end < instantOf(fast.start)) return;
  const agreed = await confirm({
    title: t('fasting:offer.title'),
    body: t('fasting:offer.body', {
      clock: clockOfStamp(eatenAt),
      duration: formatDuration(end - instantOf(fast.start)),
    }),
    confirmLabel: t('fasting:end'),
    cancelLabel: t('fasting:offer.keep'),
  });
  // The meal is already saved, so a failure here must not look like the meal's.
  if (agreed) await finishFast(end).catch(showProblem);
}
