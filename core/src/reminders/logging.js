// The optional reminders to weigh in, drink and log a meal. Each is left out once she has.
import { atClock, clockOf, HOUR, instantOf, minuteOf, weekdayOf } from '../dates/index.js';
import { weighInsOf } from '../profile/index.js';
import { isQuietClock } from './quietHours.js';

// Under the gap between two reminders, so that answering one does not cancel the next.
const COVERED_FOR = 3 * HOUR;
const DRINK_CLOCKS = ['11:00', '15:00', '19:00'];
const NIGHT_DRINK_HOURS = [0.5, 4, 7.5];
const MEAL_CLOCKS = ['14:00', '20:30'];

const isCovered = (at, stamps) => stamps.some((stamp) => instantOf(stamp) > at - COVERED_FOR);

function weighInTimes({ date, gentle }, { input, schedule: { plan } }) {
  const isDue =
    !gentle &&
    plan.weighInDays.includes(weekdayOf(date)) &&
    !weighInsOf(input).some((weighIn) => weighIn.date === date);
  return isDue ? [atClock(date, plan.weighInClock)] : [];
}

function drinkTimes({ date, window }, { input: { water = [] }, schedule: { profile } }) {
  const drunkMl = water.filter((drink) => drink.date === date).reduce((sum, { ml }) => sum + ml, 0);
  if (drunkMl >= profile.waterGoalMl) return [];
  // Someone who eats at night sleeps by day.
  const eatsAtNight = window && isQuietClock(clockOf((window.opensAt + window.closesAt) / 2));
  const times = eatsAtNight
    ? NIGHT_DRINK_HOURS.map((hours) => window.opensAt + hours * HOUR)
    : DRINK_CLOCKS.map((clock) => atClock(date, clock));
  const stamps = water.map(({ at }) => at);
  return times.filter((at) => !isCovered(at, stamps));
}

function mealTimes({ date, window }, { input: { meals }, running }) {
  const times = window
    ? [window.opensAt + 2 * HOUR, window.closesAt + HOUR / 2]
    : MEAL_CLOCKS.map((clock) => atClock(date, clock));
  const isFastingAt = (at) =>
    running && instantOf(running.fast.start) <= at && at < running.reachedAt;
  const stamps = meals.map(({ eatenAt }) => eatenAt);
  // A fast begun within the hour may follow a dinner that she has yet to log.
  return times.filter((at) => !isCovered(at, stamps) && !isFastingAt(at - HOUR));
}

/** Each kind's switch in her plan, and the collection whose records make it needless. */
export const LOGGING_REMINDERS = [
  { kind: 'weighIn', setting: 'remindWeighIn', collection: 'weights', timesOn: weighInTimes },
  { kind: 'drink', setting: 'remindWater', collection: 'water', timesOn: drinkTimes },
  { kind: 'logMeal', setting: 'remindLogMeal', collection: 'meals', timesOn: mealTimes },
];

export function loggingReminders(facts) {
  const { schedule, dates } = facts;
  return LOGGING_REMINDERS.filter(({ setting }) => schedule.plan[setting]).flatMap(
    ({ kind, timesOn }) =>
      dates
        .flatMap((date) => timesOn(schedule.on(date), facts))
        .map((at) => ({ id: `${kind}-${minuteOf(at)}`, at, kinds: [kind] })),
  );
}
