import { addDays, atClock, clockOf, dateOf, HOUR, instantOf, MINUTE } from '../dates/index.js';
import { describeDay } from '../day/index.js';
import { mealTimes } from '../fasting/index.js';
import { totalsOf, usualClockOf } from '../meals/index.js';

const NIGHT = { from: '22:00', to: '06:00' };
const MAIN_MEALS = [
  { type: 'breakfast', from: '04:00', to: '11:00' },
  { type: 'lunch', from: '11:00', to: '15:00' },
  { type: 'dinner', from: '17:00', to: NIGHT.from },
];
const FULL_AFTER_MEAL_MS = 2 * HOUR;
const JUST_ENDED_MS = 2 * HOUR;
const MIN_MAIN_MEAL_KCAL = 200;
// Between mealtimes the clock calls everything a snack, a late lunch too.
const MAX_SNACK_KCAL = 350;

export const isNight = (clock) => clock >= NIGHT.from || clock < NIGHT.to;

export const isMainMeal = ({ type, items }) =>
  totalsOf(items).kcal >= (type === 'snack' ? MAX_SNACK_KCAL : MIN_MAIN_MEAL_KCAL);

const lastEatenAt = (meals) =>
  meals.length > 0 ? Math.max(...meals.map(({ eatenAt }) => instantOf(eatenAt))) : null;

/** Whether she has eaten anything, as far as `meals` show, since an instant. */
export const hasEatenSince = (meals, instant) => mealTimes(meals).some((at) => at > instant);

/** Whether a fast has reached its goal or has just ended, and she has yet to eat. */
function isBreakingFast({ state, openFast, endedFast, isForgotten }, { now, meals }) {
  const hasJustEnded = endedFast !== null && now - instantOf(endedFast.end) < JUST_ENDED_MS;
  const isOver = hasJustEnded || (state === 'goal_reached' && !isForgotten);
  return isOver && !hasEatenSince(meals, instantOf((openFast ?? endedFast).start));
}

/** When the ring says that she can eat, or the morning if that is in the night and outside her window. */
function nextChanceToEat({ fasting: { state, eatsAt, window } }, { now, breaksFast }) {
  const at = eatsAt ?? now;
  const clock = clockOf(at);
  const isFasting = state === 'fasting';
  // After a finished fast the next meal is never put off until the morning.
  const isBedtime = isFasting || breaksFast ? clock < NIGHT.to : isNight(clock);
  if (!isBedtime || window?.opensAt <= at) {
    if (eatsAt === null) return { waitsFor: null, at };
    return { waitsFor: isFasting ? 'fastEnd' : 'window', at };
  }
  const morning = addDays(dateOf(at), clock < NIGHT.to ? 0 : 1);
  return {
    waitsFor: isFasting ? 'fastEndsOvernight' : 'morning',
    at: atClock(morning, usualClockOf('breakfast')),
  };
}

const mainMealAt = (clock) => MAIN_MEALS.find(({ from, to }) => clock >= from && clock < to)?.type;

/** The main meals that she still has time for, the one that is due first. */
function mealsAhead(at, { closesAt, lastMealAt, typesHad }) {
  const clock = clockOf(at);
  const later = MAIN_MEALS.filter(
    ({ type, from }) =>
      !typesHad.includes(type) && from > clock && atClock(dateOf(at), from) < closesAt,
  ).map(({ type }) => type);
  if (lastMealAt === null) {
    return { due: mainMealAt(clock) ?? (later.length > 0 ? 'lunch' : 'dinner'), later };
  }
  const current = mainMealAt(clock);
  if (!current || [...typesHad, mainMealAt(clockOf(lastMealAt))].includes(current))
    return { later };
  // A late breakfast puts lunch off, and does not replace it.
  return at - lastMealAt < FULL_AFTER_MEAL_MS
    ? { later: [current, ...later] }
    : { due: current, later };
}

/**
 * When she will next eat and what sort of meal that is: `{ at, waitsFor, day, mealType, mealsLeft,
 * minutesLeft, lastMealAt, breaksFast, uneatenKcal }`. `day` is the day on which it falls, so
 * tomorrow's meal has tomorrow's budget; `uneatenKcal` is what today's closed window left.
 */
export function nextOccasion(input, today) {
  const breaksFast = isBreakingFast(today.fasting, input);
  const { at, waitsFor } = nextChanceToEat(today, { now: input.now, breaksFast });
  const day = dateOf(at) === today.date ? today : describeDay({ ...input, now: at });
  const closesAt = day.fasting.window?.closesAt ?? Infinity;

  const mainMealsOn = (date) =>
    input.meals.filter((meal) => meal.date === date && isMainMeal(meal));
  // By morning, what she ate after midnight was last night's, and takes the place of no meal.
  const morning = atClock(day.date, MAIN_MEALS[0].from);
  const had = mainMealsOn(day.date).filter(
    ({ eatenAt }) => at < morning || instantOf(eatenAt) >= morning,
  );
  const lastMealAt = lastEatenAt(had);
  const typesHad = had.map(({ type }) => type);
  const { due, later } = mealsAhead(at, { closesAt, lastMealAt, typesHad });
  const isFull = lastMealAt !== null && at - lastMealAt < FULL_AFTER_MEAL_MS;
  const upcoming = !due && isFull && !waitsFor ? later[0] : undefined;

  return {
    at,
    waitsFor: upcoming ? 'appetite' : waitsFor,
    day,
    mealType: due ?? upcoming ?? 'snack',
    mealsLeft: later.length + (due ? 1 : 0),
    minutesLeft: (closesAt - at) / MINUTE,
    lastMealAt: lastEatenAt(mainMealsOn(today.date)),
    breaksFast,
    uneatenKcal: day !== today && today.fasting.state === 'window_closed' ? today.remaining : 0,
  };
}
