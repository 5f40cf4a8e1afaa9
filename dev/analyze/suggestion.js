import { dishById } from '@demilune/core/recipes/menu';
import { planSuggestion, wordPicks } from '@demilune/core/suggestion';
import { routineById } from '@demilune/core/workouts';
import { readDayInput } from './dayInput.js';

/** What Home's card shows before any model is asked: each pick's name, then its line. */
export function analyze(input) {
  const picks = planSuggestion(readDayInput(input));
  const { mealTip, exerciseTip } = wordPicks(picks);
  const dish = dishById(picks.meal.dishId);
  const routine = routineById(picks.move.routineId);
  return {
    mealTip: `${dish.title}. ${mealTip}`,
    exerciseTip: `${routine.title}, ${routine.minutes} min. ${exerciseTip}`,
    mealKcal: dish.kcal,
  };
}
