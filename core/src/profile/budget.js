import { ageOn, isGentle } from './safety.js';

export const KCAL_FLOOR = 1200;
const DEFICIT_KCAL = 400;
const ACTIVITY_FACTORS = { sedentary: 1.2, light: 1.375, moderate: 1.55, active: 1.725 };

/** The kcal budget of a day that is not a 5:2 low day: Mifflin-St Jeor for women, less a deficit. */
export function normalBudget(profile, { kg, date }) {
  const restingKcal = 10 * kg + 6.25 * profile.heightCm - 5 * ageOn(date, profile.birthYear) - 161;
  const deficit = profile.maintaining || isGentle(profile, kg) ? 0 : DEFICIT_KCAL;
  return Math.max(
    KCAL_FLOOR,
    Math.round(restingKcal * ACTIVITY_FACTORS[profile.activity]) - deficit,
  );
}
