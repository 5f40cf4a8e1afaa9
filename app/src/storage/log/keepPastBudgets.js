// Whether a 5:2 day was eased is worked out from her periods, which can change later. So a day that
// could turn back into a low one is stored as a normal day.
import { dateOf } from '@demilune/core/dates';
import { firstDateWithLowDays, keepDayEatenAsNormal, keepNormalDays } from '@demilune/core/day';

const withEdits = (stored, edited = []) =>
  [...stored.filter(({ id }) => !edited.some((record) => record.id === id)), ...edited].filter(
    ({ deleted }) => !deleted,
  );

async function exceptionsForPeriods(edited, { store, changes, now }) {
  const today = dateOf(now);
  const [stored, weights, meals] = await store.read([
    ['periods', { raw: true }],
    ['weights'],
    ['meals', { from: today, to: today }],
  ]);
  const input = { now, changes, periods: withEdits(stored), weights, meals, workoutLogs: [] };
  return keepNormalDays(input, withEdits(stored, edited));
}

async function exceptionsForMeal(edited, { store, changes }) {
  const meal = edited.find(({ deleted, importId }) => !deleted && !importId);
  if (!meal) return [];
  const { date } = meal;
  const [periods, weights] = await store.read([['periods'], ['weights', { to: date, latest: 1 }]]);
  return keepDayEatenAsNormal({ date, changes, periods, weights });
}

/** Runs before she saves or deletes the records `edited` of any collection. */
export async function keepPastBudgets({ store, saveSettings, now }, collection, edited) {
  if (!['periods', 'meals'].includes(collection)) return;
  const [changes] = await store.read([['changes']]);
  if (!firstDateWithLowDays(changes)) return;

  const exceptionsFor = collection === 'periods' ? exceptionsForPeriods : exceptionsForMeal;
  for (const exception of await exceptionsFor(edited, { store, changes, now: now() }))
    await saveSettings({ exception });
}
