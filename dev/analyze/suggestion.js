import { addDays, dateOf } from '@demilune/core/dates';
import { HABIT_MEALS } from '@demilune/core/meals';
import {
  describePicks,
  MEAL_MODES,
  MOVEMENT_HISTORY_DAYS,
  moveTitle,
  planSuggestion,
  usualMeals,
} from '@demilune/core/suggestion';
import { z } from 'zod';
import { readDayInput } from './dayInput.js';

const options = z.object({ mode: z.enum(MEAL_MODES).default('cooking') });

/** What Home's card shows before any model is asked: each pick's name, then its line. */
export function analyze(given) {
  const input = readDayInput(given);
  const today = dateOf(input.now);
  const from = addDays(today, -MOVEMENT_HISTORY_DAYS);
  const habits = {
    modes: { [planSuggestion(input).slot.key]: options.parse(given).mode },
    usuals: usualMeals(
      input.meals.filter(({ items }) => items.every(({ name }) => name)).slice(-HABIT_MEALS),
    ),
    workoutLogs: input.workoutLogs.filter(({ date }) => from <= date && date <= today),
  };
  const picks = planSuggestion(input, { habits });
  const { mealTip, exerciseTip } = describePicks(picks);
  return {
    mealTip: `${picks.meal.dish.title}. ${mealTip}`,
    exerciseTip: `${moveTitle(picks.move)}, ${picks.move.minutes} min. ${exerciseTip}`,
    mealKcal: picks.meal.dish.kcal,
  };
}
