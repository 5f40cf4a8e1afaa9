import { clockOf, daysBetween, HOUR, weekdayOf } from '../dates/index.js';
import { distinctBy } from '../meals/index.js';
import { recentActivities, ROUTINES } from '../workouts/index.js';
import { LIGHT_BITE_KCAL } from './meal.js';
import { hasEatenSince, isNight } from './occasion.js';
import { dayNumber } from './wording.js';

export const MOVEMENT_HISTORY_DAYS = 28;

const WIND_DOWN_FROM = '20:00';
const LIVELY_REASONS = ['morning', 'daytime', 'afterWork'];
/** The parts of the day that suit a routine, by its first tag. Any other suits them all. */
const ROUTINE_HOURS = {
  morning: ['morning'],
  desk: ['morning', 'daytime'],
  evening: ['afterWork'],
};
const GENTLE_ACTIVITIES = ['walk', 'yoga', 'pilates'];
const AFTER_DARK_ACTIVITIES = ['yoga', 'pilates'];
const MAX_MINUTES = { gentle: 30, lively: 90 };
const WALK_MINUTES = { gentle: 15, brisk: 25 };
const REPEAT_AFTER_DAYS = 3;
const MAX_FIXED_WEEKDAYS = 3;

function partOfDay(clock) {
  if (clock < '11:00' || isNight(clock)) return 'morning';
  return clock < '17:00' ? 'daytime' : 'afterWork';
}

function isFasting({ state, eatsAt, startedAt, window }, { meals, justAte }) {
  if (eatsAt === null || hasEatenSince(meals, startedAt)) return false;
  // Before a day off her window is closed, but no fast is planned.
  return state === 'fasting' || (window !== null && !justAte);
}

function reasonFor(day, { now, meals, history, lastMealAt }) {
  const clock = clockOf(now);
  const { state, window, openFast, endedFast } = day.fasting;
  const justAte = lastMealAt !== null && now - lastMealAt < HOUR;
  if (isNight(clock)) return 'rest';
  if (history.some(({ date }) => date === day.date)) return 'done';
  if (isFasting(day.fasting, { meals, justAte }) && clock < WIND_DOWN_FROM) return 'fasting';
  // One reason for gentle mode and her cycle, so that neither can be read from what is sent.
  if (day.gentle || day.cycle.phase || day.eased) return 'gentle';
  if (day.lowDay) return 'lowDay';
  if (clock >= WIND_DOWN_FROM) return 'windDown';
  if (state === 'fasting') return 'pleasure';
  if ((window || openFast || endedFast) && lastMealAt === null) return 'eatFirst';
  if (day.remaining < LIGHT_BITE_KCAL) return 'pleasure';
  if (justAte) return 'justAte';
  return partOfDay(clock);
}

const isOnlyForPeriods = ({ tags }) => tags.includes('period') && !tags.includes('evening');

/** The routines for this hour and effort, and a walk, which anyone can take. */
function shippedMoves(day, { clock, isLively, isDark }) {
  const routines = ROUTINES.filter(
    (routine) =>
      (routine.effort !== 'gentle') === isLively &&
      (ROUTINE_HOURS[routine.tags[0]]?.includes(partOfDay(clock)) ?? true) &&
      (day.cycle.phase === 'period' || !isOnlyForPeriods(routine)),
  ).map(({ id, effort, minutes }) => ({ workoutId: id, effort, minutes }));
  const effort = isLively ? 'brisk' : 'gentle';
  const walk = { workoutId: 'walk', effort, minutes: WALK_MINUTES[effort] };
  return (isDark ? routines : [...routines, walk]).map((move) => ({ ...move, isOwn: false }));
}

/** Whether she keeps an activity to a few days of the week, and this is one of them. */
function isUsualWeekday({ workoutId }, date, history) {
  const dates = new Set(
    history.filter((log) => log.workoutId === workoutId).map((log) => log.date),
  );
  const weekdays = [...dates].map(weekdayOf);
  const timesOnThisDay = weekdays.filter((weekday) => weekday === weekdayOf(date)).length;
  return timesOnThisDay >= 2 && new Set(weekdays).size <= MAX_FIXED_WEEKDAYS;
}

/** Her own activities as she last did them, or those that can be done gently, cut to length. */
function ownMoves({ date }, { history, isLively, isDark }) {
  const ownActivities = recentActivities(history)
    .filter(({ workoutId }) => workoutId !== 'other')
    .map((activity) => ({ ...activity, isOwn: true }));
  if (isLively)
    return ownActivities.filter(
      (move) => move.minutes <= MAX_MINUTES.lively || isUsualWeekday(move, date, history),
    );
  return ownActivities
    .filter(({ workoutId }) =>
      (isDark ? AFTER_DARK_ACTIVITIES : GENTLE_ACTIVITIES).includes(workoutId),
    )
    .map((move) => ({
      ...move,
      effort: 'gentle',
      minutes: Math.min(move.minutes, MAX_MINUTES.gentle),
    }));
}

/** Every move once, from a rota that moves on daily and has one of her own at every third place. */
function inRotationOrder(date, shipped, own) {
  const others = shipped.filter(
    (move) => !own.some(({ workoutId }) => workoutId === move.workoutId),
  );
  const mixed = others.flatMap((move, place) =>
    own.length > 0 && place % 2 === 0 ? [own[(place / 2) % own.length], move] : [move],
  );
  const rotation = [...mixed, ...own.filter((move) => !mixed.includes(move))];
  const first = dayNumber(date) % rotation.length;
  return distinctBy([...rotation.slice(first), ...rotation], ({ workoutId }) => workoutId);
}

/**
 * The moves for now, best first, as `{ workoutId, effort, minutes, isOwn, reason }`. `history` is her
 * latest workouts. What she has eaten can make the moves easier, never harder.
 */
export function movementShortlist(day, facts) {
  const { now, history } = facts;
  const reason = reasonFor(day, facts);
  const clock = clockOf(now);
  const isLively = LIVELY_REASONS.includes(reason);
  const moment = { clock, history, isLively, isDark: clock >= WIND_DOWN_FROM || isNight(clock) };
  // Sorted, so that doing one of them does not reorder the rota.
  const own = ownMoves(day, moment).sort((a, b) => (a.workoutId < b.workoutId ? -1 : 1));

  const moves = inRotationOrder(day.date, shippedMoves(day, moment), own).map((move) => ({
    ...move,
    reason: isLively && move.isOwn && isUsualWeekday(move, day.date, history) ? 'usualDay' : reason,
  }));
  function rank(move) {
    if (move.reason === 'usualDay') return -1;
    const last = history.findLast(({ workoutId }) => workoutId === move.workoutId);
    return last ? Math.max(0, REPEAT_AFTER_DAYS - daysBetween(last.date, day.date)) : 0;
  }
  return moves.sort((a, b) => rank(a) - rank(b));
}
