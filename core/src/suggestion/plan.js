import { clockOf } from '../dates/index.js';
import { describeDay } from '../day/index.js';
import { pickMeal } from './meal.js';
import { pickMovement } from './movement.js';
import { nextOccasion } from './occasion.js';
import { dayNumber } from './wording.js';

/**
 * Picks a meal and a movement from the input of `describeDay`; `refreshes` moves on to other ones.
 * The picks are plain data and hold every fact that a tip may state, so a tip written for them is
 * true for as long as they stay the same.
 */
export function planSuggestion(input, refreshes = 0) {
  const today = describeDay(input);
  const isOfToday = ({ date }) => date === today.date;
  const turn = dayNumber(today.date) + refreshes;
  const occasion = nextOccasion(input, today);
  const { day, at, waitsFor, mealType, lastMealAt } = occasion;

  const eatenToday = input.meals
    .filter(isOfToday)
    .flatMap(({ items }) => items.map(({ name }) => name));
  // Counted from the meal's own day, so that what she shopped for last night is still the pick.
  const meal = pickMeal(occasion, { eatenToday, turn: dayNumber(day.date) + refreshes });
  const hasMoved = input.workoutLogs.some(isOfToday);
  const move = pickMovement(today, { now: input.now, hasMoved, lastMealAt, turn });

  const quotesKcal = !day.profile.hideNumbers && !day.gentle && day.remaining >= meal.dish.kcal;
  return {
    date: today.date,
    meal: {
      dishId: meal.dish.id,
      reason: meal.reason,
      mealType,
      clock: waitsFor === 'window' || waitsFor === 'fastEnd' ? clockOf(at) : null,
      tomorrow: day !== today,
      kcalLeft: quotesKcal ? Math.round(day.remaining) : null,
    },
    move: { routineId: move.routine.id, reason: move.reason },
    floor: day.budget,
    exclusions: day.profile.exclusions,
  };
}
