import { clockOf, HOUR } from '../dates/index.js';
import { ROUTINES } from '../workouts/index.js';
import { LIGHT_BITE_KCAL } from './meal.js';
import { isNight } from './occasion.js';

const WIND_DOWN_FROM = '20:00';
const LIVELY_REASONS = ['morning', 'daytime', 'afterWork'];

function partOfDay(clock) {
  if (clock < '11:00' || isNight(clock)) return 'morning';
  return clock < '17:00' ? 'daytime' : 'afterWork';
}

function reasonFor(day, { now, hasMoved, lastMealAt }) {
  const clock = clockOf(now);
  const { state, window } = day.fasting;
  const justAte = lastMealAt !== null && now - lastMealAt < HOUR;
  const isFasting = state === 'fasting' || (state === 'window_closed' && !justAte);
  if (isNight(clock)) return 'rest';
  if (hasMoved) return 'done';
  if (isFasting && clock < WIND_DOWN_FROM) return 'fasting';
  // One reason for gentle mode and her cycle, so that neither can be read from what is sent.
  if (day.gentle || day.cycle.phase) return 'gentle';
  if (day.lowDay) return 'lowDay';
  if (clock >= WIND_DOWN_FROM) return 'windDown';
  if (state === 'goal_reached' || (window && day.eaten.kcal === 0)) return 'eatFirst';
  if (day.remaining < LIGHT_BITE_KCAL) return 'pleasure';
  if (justAte) return 'justAte';
  return partOfDay(clock);
}

function suitsHour({ tags }, part) {
  if (tags.includes('morning')) return part === 'morning';
  if (tags.includes('desk')) return part === 'daytime';
  return !tags.includes('evening') || part === 'afterWork';
}

const isOnlyForPeriods = ({ tags }) => tags.includes('period') && !tags.includes('evening');

/** The routines for now, with the reason. What she has eaten can make them easier, never harder. */
export function movementShortlist(day, facts) {
  const reason = reasonFor(day, facts);
  const part = partOfDay(clockOf(facts.now));
  const shortlist = ROUTINES.filter(
    (routine) =>
      (routine.effort !== 'gentle') === LIVELY_REASONS.includes(reason) &&
      suitsHour(routine, part) &&
      (day.cycle.phase === 'period' || !isOnlyForPeriods(routine)),
  );
  return shortlist.map((routine) => ({ routineId: routine.id, reason }));
}
