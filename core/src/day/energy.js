import { hasMacros, macroGuide } from '../meals/index.js';
import { normalBudget } from '../profile/index.js';
import { roundToTenth } from '../units/index.js';

const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

// From the end, so that today costs the same however long her log is.
const recordsOn = (records, day) =>
  records
    .slice(records.findLastIndex(({ date }) => date < day) + 1)
    .filter(({ date }) => date === day);

/** The budget of one of a schedule's days, and what she has eaten and burned of it. */
export function energyOf({ profile, plan }, day, { meals, workoutLogs }) {
  const items = recordsOn(meals, day.date).flatMap((meal) => meal.items);
  const budget = day.lowDay ? plan.lowDayKcal : normalBudget(profile, day);
  const eaten = {
    kcal: Math.round(total(items, 'kcal')),
    proteinG: roundToTenth(total(items, 'proteinG')),
    carbsG: roundToTenth(total(items, 'carbsG')),
    fatG: roundToTenth(total(items, 'fatG')),
  };
  const kcalWithoutMacros = Math.round(
    total(
      items.filter((item) => !hasMacros(item)),
      'kcal',
    ),
  );
  const burnedKcal = total(recordsOn(workoutLogs, day.date), 'estKcal');
  // Her own goal would not fit into a low day.
  const proteinGoalG = (!day.lowDay && profile.proteinGoalG) || macroGuide('proteinG', budget);
  const remaining = budget - eaten.kcal + burnedKcal;
  return { budget, proteinGoalG, eaten, kcalWithoutMacros, burnedKcal, remaining };
}
