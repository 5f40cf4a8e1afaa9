import { clockOf, HOUR } from '../dates/index.js';
import { ROUTINES } from '../workouts/index.js';
import { isNight } from './occasion.js';

const WIND_DOWN_FROM = '20:00';
const UNFED_STATES = ['fasting', 'goal_reached', 'window_closed'];
const LIVELY_REASONS = ['morning', 'daytime', 'afterWork'];

function partOfDay(clock) {
  if (clock < '11:00' || isNight(clock)) return 'morning';
  return clock < '17:00' ? 'daytime' : 'afterWork';
}

function reasonFor(day, { now, hasMoved, lastMealAt }) {
  const clock = clockOf(now);
  if (isNight(clock)) return 'rest';
  if (hasMoved) return 'done';
  if (UNFED_STATES.includes(day.fasting.state) && clock < WIND_DOWN_FROM) return 'fasting';
  // One reason for gentle mode and her cycle, so that neither can be read from what is sent.
  if (day.gentle || day.cycle.phase) return 'gentle';
  if (day.lowDay) return 'lowDay';
  if (clock >= WIND_DOWN_FROM) return 'windDown';
  if (day.fasting.window && day.eaten.kcal === 0) return 'eatFirst';
  if (day.remaining <= 0) return 'pleasure';
  if (lastMealAt !== null && now - lastMealAt < HOUR) return 'justAte';
  return partOfDay(clock);
}

function suitsHour({ tags }, part) {
  if (tags.includes('morning')) return part === 'morning';
  if (tags.includes('desk')) return part === 'daytime';
  return !tags.includes('evening') || part === 'afterWork';
}

const isOnlyForPeriods = ({ tags }) => tags.includes('period') && !tags.includes('evening');

/** A routine for now, and the reason for it. What she has eaten can make it easier, never harder. */
export function pickMovement(day, { turn, ...facts }) {
  const reason = reasonFor(day, facts);
  const part = partOfDay(clockOf(facts.now));
  const shortlist = ROUTINES.filter(
    (routine) =>
      (routine.effort !== 'gentle') === LIVELY_REASONS.includes(reason) &&
      suitsHour(routine, part) &&
      (day.cycle.phase === 'period' || !isOnlyForPeriods(routine)),
  );
  return { routine: shortlist[turn % shortlist.length], reason };
}
