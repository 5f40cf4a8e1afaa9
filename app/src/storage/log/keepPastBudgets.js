import { dateOf } from '@demilune/core/dates';
import { firstDateWithLowDays, keepNormalDays } from '@demilune/core/day';

/**
 * Runs before she saves or deletes the periods `edited`. Whether a day was eased is worked out from
 * her periods, so each one that would turn into a low day is first stored as a normal day.
 */
export async function keepPastBudgets({ store, saveSettings, now }, edited) {
  const [changes, stored] = await store.read([['changes'], ['periods', { raw: true }]]);
  if (!firstDateWithLowDays(changes)) return;

  const today = dateOf(now());
  const [weights, meals] = await store.read([['weights'], ['meals', { from: today, to: today }]]);
  const untouched = stored.filter(({ id }) => !edited.some((period) => period.id === id));
  const [periods, editedPeriods] = [stored, [...untouched, ...edited]].map((list) =>
    list.filter(({ deleted }) => !deleted),
  );
  const input = { now: now(), changes, periods, weights, meals, workoutLogs: [] };
  for (const exception of keepNormalDays(input, editedPeriods)) await saveSettings({ exception });
}
