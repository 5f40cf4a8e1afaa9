/** A week looked back on. Nothing here praises eating little or fasting long. */
import { greatest, mean } from 'd3-array';
import { addDays, datesBetween, daysBetween, mondayOf } from '../dates/index.js';
import { describePastDay } from '../day/index.js';
import { isBeforeJoining } from '../fasting/index.js';
import { budgetParts } from '../profile/index.js';
import { averagesOver } from './averages.js';
import { isFullDay, loggedDays } from './intake.js';
import { plansOf } from './lowDays.js';
import { within } from './within.js';

const WEEK = 7;
const BIG_DAY_KCAL = 400;
const NEAR_BUDGET_KCAL = 100;
const MIN_DAYS_FOR_A_WEEK = 4;
const MOVED_MORE_MINUTES = 20;
const MANY_FOODS = 15;
const A_MONDAY = '2024-01-01';

/** How a past day's eating compares with its budget, her need and her protein goal. */
function againstBudget(input, date) {
  const day = describePastDay({ ...input, date });
  const { budget, needKcal } = budgetParts(day.profile, day);
  const netKcal = day.eaten.kcal - day.burnedKcal;
  return {
    date,
    gentle: day.gentle,
    kcal: day.eaten.kcal,
    overBudget: -day.remaining,
    overNeed: netKcal - needKcal,
    // An ordinary day's food on a 5:2 low day is not a big day.
    isBig: netKcal - budget >= BIG_DAY_KCAL,
    hadProtein: day.eaten.proteinG >= 0.9 * day.proteinGoalG,
  };
}

const isNearBudget = (days) =>
  days.length >= MIN_DAYS_FOR_A_WEEK &&
  mean(days, ({ overBudget }) => overBudget) <= NEAR_BUDGET_KCAL;

/** The week's biggest day, if the others evened it out without any of them being very light. */
function evenedOutDay(days) {
  const biggest = greatest(days, ({ overBudget }) => overBudget);
  const ateEnough = days.every(({ overBudget, gentle }) => overBudget > -BIG_DAY_KCAL && !gentle);
  return biggest?.isBig && ateEnough && isNearBudget(days) ? biggest : null;
}

function wentWell({ week, minutesBefore, days, meals, workoutLogs }) {
  const evenedOut = evenedOutDay(days);
  if (evenedOut) return { kind: 'evenedOut', date: evenedOut.date };

  const countOf = (values) => new Set(values).size;
  const foods = meals.flatMap(({ items }) => items.map(({ name }) => name.toLowerCase()));
  const earned = [
    { kind: 'movedMore', count: week.minutes - minutesBefore, least: MOVED_MORE_MINUTES },
    { kind: 'protein', count: days.filter(({ hadProtein }) => hadProtein).length, least: 3 },
    { kind: 'variety', count: countOf(foods), least: MANY_FOODS },
    { kind: 'moved', count: countOf(workoutLogs.map(({ date }) => date)), least: 1 },
  ].filter(({ count, least }) => count >= least);
  // Taking turns by the week keeps a steady life from hearing the same thing every Monday.
  const turn = Math.abs(daysBetween(A_MONDAY, week.from) / WEEK) % earned.length;
  if (earned[turn]) return { kind: earned[turn].kind, count: earned[turn].count };
  return meals.length > 0 ? { kind: 'logged', count: meals.length } : { kind: 'showedUp' };
}

export const lastWeeksMonday = (date) => addDays(mondayOf(date), -WEEK);

/** The dates whose records `reviewWeek` needs: the week, and the one before it. */
export const datesForReview = (monday) => ({
  from: addDays(monday, -WEEK),
  to: addDays(monday, WEEK - 1),
});

/**
 * The week from `monday`, or null if she logged no meal, fast or workout in it: its `averagesOver`,
 * the same for the week `before` and for each of its `days`, and one thing that `wentWell`, as
 * `{ kind, count, date }`. The input is `describePastDay`'s, with her fasts.
 */
export function reviewWeek(input, monday) {
  const { from, to } = datesForReview(monday);
  const { fasts, workoutLogs } = input;
  const meals = within(input.meals, from, to);
  const log = { days: loggedDays({ meals, fasts }, plansOf(input.changes)), fasts, workoutLogs };
  const ofWeek = (records) => within(records, monday, to);
  if ([meals, fasts, workoutLogs].every((records) => ofWeek(records).length === 0)) return null;

  const week = averagesOver(log, { from: monday, to });
  const before = averagesOver(log, { from, to: addDays(monday, -1) });
  const own = { meals: ofWeek(meals), workoutLogs: ofWeek(workoutLogs) };
  const days = ofWeek(log.days)
    .filter(isFullDay)
    .map(({ date }) => againstBudget({ ...input, ...own }, date));
  // Nothing is known of how she moved before she joined, so there is nothing to have beaten.
  const minutesBefore = isBeforeJoining(input.changes, from) ? Infinity : before.minutes;
  return {
    ...week,
    before,
    days: datesBetween(monday, to).map((date) => averagesOver(log, { from: date, to: date })),
    wentWell: wentWell({ week, minutesBefore, days, ...own }),
  };
}

/** Whether she ate well over her budget on `date`. It needs only that date's meals and workouts. */
export function wasBigDay(input, date) {
  const { isBig, gentle } = againstBudget(input, date);
  return isBig && !gentle;
}

/**
 * A big day set against the seven that end with it, as `{ kind, kcal }`. For 'nearBudget' and
 * 'underNeed', `kcal` is the mean of the full days. 'oneOfMany' has no figure.
 */
export function bigDayInWeek(input, date) {
  const meals = within(input.meals, addDays(date, 1 - WEEK), date);
  const days = loggedDays({ meals, fasts: input.fasts }, plansOf(input.changes))
    .filter(isFullDay)
    .map((day) => againstBudget(input, day.date));
  const kcal = Math.round(mean(days, (day) => day.kcal) / 10) * 10;
  if (isNearBudget(days)) return { kind: 'nearBudget', kcal };
  const isUnderNeed =
    days.length >= MIN_DAYS_FOR_A_WEEK && mean(days, ({ overNeed }) => overNeed) <= 0;
  return isUnderNeed ? { kind: 'underNeed', kcal } : { kind: 'oneOfMany' };
}
