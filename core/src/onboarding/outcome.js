import { onboardingPeriod } from '../cycle/index.js';
import { dateOf } from '../dates/index.js';
import { budgetBalance, normalBudget } from '../profile/index.js';
import { isGentleFor } from './steps.js';

/**
 * Gives `{ profile, plan, period }` to store, with her `budget`, its `balance` against what she
 * uses, and whether she starts `gentle`.
 */
export function outcomeOf(answers, now) {
  const { displayName, birthYear, heightCm, startWeightKg, activity, exclusions } = answers;
  const { cycleTracking, avgCycleDays, lastStart } = answers;
  const gentle = isGentleFor(answers);
  const profile = {
    displayName,
    birthYear,
    heightCm,
    startWeightKg,
    activity,
    exclusions,
    cycleTracking,
    ...(cycleTracking && { avgCycleDays }),
    gentleMode: answers.needsCare === 'yes',
    targetWeightKg: gentle ? null : answers.targetWeightKg,
    targetSetAtKg: startWeightKg,
    // With no target there is no deficit, even once gentle mode is over.
    maintaining: gentle || answers.targetWeightKg === startWeightKg,
  };
  const day = { kg: startWeightKg, date: dateOf(now) };
  return {
    gentle,
    profile,
    plan: { ...(!gentle && answers.plan), cycleAdjust: cycleTracking },
    period: cycleTracking && lastStart ? onboardingPeriod({ now }, { startDate: lastStart }) : null,
    budget: normalBudget(profile, day),
    balance: budgetBalance(profile, day),
  };
}
