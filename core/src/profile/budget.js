import { ageOn, isGentle } from './safety.js';

export const KCAL_FLOOR = 1200;
const ACTIVITY_FACTORS = { sedentary: 1.2, light: 1.375, moderate: 1.55, active: 1.725 };
const DEFICIT_KCAL = { lose: 400, gentler: 200, maintain: 0 };
// A log that shows a lower need than this more likely has food missing from it.
const MAX_KCAL_UNDER_FORMULA = 300;

export const AIMS = Object.keys(DEFICIT_KCAL);

/** What she weighed on the day she set her target. */
export const weightWhenTargetSet = ({ targetSetAtKg, startWeightKg }) =>
  targetSetAtKg ?? startWeightKg;

/**
 * One of `AIMS`. A target at or above her weight on the day she set it has no deficit. Days before
 * that weight was first stored did have one, and keep it: see `targetUpgrade`.
 */
export function aimOf(profile) {
  if (profile.maintaining || profile.targetWeightKg >= profile.targetSetAtKg) return 'maintain';
  return profile.halfDeficit ? 'gentler' : 'lose';
}

/** The kcal that she uses in a day, by Mifflin-St Jeor for women. */
export function formulaKcal({ heightCm, birthYear, activity }, { kg, date }) {
  const restingKcal = 10 * kg + 6.25 * heightCm - 5 * ageOn(date, birthYear) - 161;
  return Math.round(restingKcal * ACTIVITY_FACTORS[activity]);
}

/**
 * The `budget` of a day that is not a 5:2 low day: her `needKcal`, by the formula or as she accepted
 * it from her log, less her `chosenDeficit`. At the floor the real deficit is smaller, or none.
 */
export function budgetParts(profile, day) {
  const gentle = isGentle(profile, day.kg);
  const byFormula = formulaKcal(profile, day);
  const needKcal =
    profile.logNeedKcal && !gentle
      ? Math.max(profile.logNeedKcal, byFormula - MAX_KCAL_UNDER_FORMULA)
      : byFormula;
  const chosenDeficit = gentle ? 0 : DEFICIT_KCAL[aimOf(profile)];
  return { budget: Math.max(KCAL_FLOOR, needKcal - chosenDeficit), needKcal, chosenDeficit };
}

export const normalBudget = (profile, day) => budgetParts(profile, day).budget;

/** How her budget stands to what she uses: 'under', 'level', or at the floor possibly 'over'. */
export function budgetBalance(profile, day) {
  const { budget, needKcal } = budgetParts(profile, day);
  if (budget === needKcal) return 'level';
  return budget < needKcal ? 'under' : 'over';
}
