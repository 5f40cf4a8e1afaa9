import { addDays, atClock, clockOf, dateOf, HOUR, instantOf, MINUTE } from '../dates/index.js';
import { describeDay } from '../day/index.js';
import { totalsOf } from '../meals/index.js';

const NIGHT = { from: '22:00', to: '05:00' };
const USUAL_BREAKFAST = '08:00';
const MAIN_MEALS = [
  { type: 'breakfast', from: NIGHT.to, to: '11:00' },
  { type: 'lunch', from: '11:00', to: '15:00' },
  { type: 'dinner', from: '17:00', to: NIGHT.from },
];
// A fast that ends longer than this before her window is not stretched to meet it.
const LONGEST_WAIT_FOR_WINDOW = 2 * HOUR;
const FULL_FOR = 2 * HOUR;
const SMALLEST_MAIN_KCAL = 200;
// Between mealtimes the clock calls everything a snack, a late lunch too.
const LARGEST_SNACK_KCAL = 350;

export const isNight = (clock) => clock >= NIGHT.from || clock < NIGHT.to;

function endOfFast({ endsAt, window }) {
  const wait = window ? window.opensAt - endsAt : -1;
  return wait >= 0 && wait <= LONGEST_WAIT_FOR_WINDOW
    ? { waitsFor: 'window', at: window.opensAt }
    : { waitsFor: 'fastEnd', at: endsAt };
}

function nextChanceToEat({ fasting, date }, now) {
  if (fasting.state === 'fasting') return endOfFast(fasting);
  if (fasting.state === 'window_closed') return { waitsFor: 'window', at: fasting.endsAt };
  const clock = clockOf(now);
  const isHerMealtime = ['eating', 'closing_soon', 'goal_reached'].includes(fasting.state);
  if (isHerMealtime || !isNight(clock)) return { waitsFor: null, at: now };
  const morning = clock < NIGHT.to ? date : addDays(date, 1);
  return { waitsFor: 'morning', at: atClock(morning, USUAL_BREAKFAST) };
}

const mainMealAt = (clock) => MAIN_MEALS.find(({ from, to }) => clock >= from && clock < to)?.type;

const isMainMeal = ({ type, items }) =>
  totalsOf(items).kcal >= (type === 'snack' ? LARGEST_SNACK_KCAL : SMALLEST_MAIN_KCAL);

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
  const due = mainMealAt(clock);
  const hasHadIt =
    at - lastMealAt < FULL_FOR || [...typesHad, mainMealAt(clockOf(lastMealAt))].includes(due);
  return { due: hasHadIt ? undefined : due, later };
}

/**
 * When she will next eat and what sort of meal that is: `{ at, waitsFor, day, mealType, mealsLeft,
 * minutesLeft, lastMealAt, kcalLeftBehind }`. `day` is the day on which it falls, so tomorrow's meal
 * has tomorrow's budget; `kcalLeftBehind` is what today's closed window left uneaten.
 */
export function nextOccasion(input, today) {
  const { at, waitsFor } = nextChanceToEat(today, input.now);
  const day = dateOf(at) === today.date ? today : describeDay({ ...input, now: at });
  const { window } = day.fasting;
  const closesAt = window && window.opensAt <= at ? window.closesAt : Infinity;

  const had = input.meals.filter((meal) => meal.date === day.date && isMainMeal(meal));
  const typesHad = had.map(({ type }) => type);
  const eatenAt = had.map((meal) => instantOf(meal.eatenAt));
  const lastMealAt = eatenAt.length > 0 ? Math.max(...eatenAt) : null;
  const { due, later } = mealsAhead(at, { closesAt, lastMealAt, typesHad });
  const isFull = lastMealAt !== null && at - lastMealAt < FULL_FOR;
  const upcoming = !due && isFull && !waitsFor ? later[0] : undefined;

  return {
    at,
    waitsFor: upcoming ? 'appetite' : waitsFor,
    day,
    mealType: due ?? upcoming ?? 'snack',
    mealsLeft: later.length + (due ? 1 : 0),
    minutesLeft: (closesAt - at) / MINUTE,
    lastMealAt,
    kcalLeftBehind: day !== today && today.fasting.state === 'window_closed' ? today.remaining : 0,
  };
}
