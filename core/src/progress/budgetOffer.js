import { addDays } from '../dates/index.js';
import { budgetParts } from '../profile/index.js';

const MAX_STEP_KCAL = 150;
const MIN_STEP_KCAL = 30;
const DAYS_BETWEEN_STEPS = 14;

/**
 * What basing her budget on her log would do today, from `describeProgress` and `describeDay`.
 * - `{ kind: 'offer', budget, isPartWay, profile }`, where `profile` is the change that accepts it.
 * - `{ kind: 'wait', until }` within a fortnight of the last step.
 * - `{ kind }`: 'agrees' if her budget is already there, or one that rules out a cut: 'atLowest',
 *   'tooFast' or 'periodAbsent'.
 * - Null in gentle mode, or while her log gives no figure.
 */
export function budgetOffer({ steady, pace }, today) {
  const { date, profile, gentle, cycle } = today;
  if (gentle || !steady.kcal) return null;

  const partsWith = (logNeedKcal) => budgetParts({ ...profile, logNeedKcal }, today);
  const current = budgetParts(profile, today);
  // Workouts are added to each day as she does them, so they must not be in the budget too.
  const foundKcal = steady.kcal - steady.workoutKcal;
  const wanted = partsWith(foundKcal);
  const step = wanted.budget - current.budget;

  if (Math.abs(step) < MIN_STEP_KCAL) {
    const unboundedStep = foundKcal - current.chosenDeficit - current.budget;
    return { kind: unboundedStep <= -MIN_STEP_KCAL ? 'atLowest' : 'agrees' };
  }
  if (step < 0 && pace?.isTooFast) return { kind: 'tooFast' };
  if (step < 0 && cycle.timing === 'absent') return { kind: 'periodAbsent' };

  const until = profile.logNeedKcal && addDays(profile.logNeedDate, DAYS_BETWEEN_STEPS);
  // A date further off than that was set by a wrong clock.
  if (until && date < until && until <= addDays(date, DAYS_BETWEEN_STEPS + 1))
    return { kind: 'wait', until };

  const isPartWay = Math.abs(step) > MAX_STEP_KCAL;
  const logNeedKcal = isPartWay
    ? current.budget + Math.sign(step) * MAX_STEP_KCAL + current.chosenDeficit
    : wanted.needKcal;
  return {
    kind: 'offer',
    budget: partsWith(logNeedKcal).budget,
    isPartWay,
    profile: { logNeedKcal, logNeedDate: date },
  };
}
