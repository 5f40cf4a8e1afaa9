import { clockOf, weekdayOf } from '../dates/index.js';
import { describeDay } from '../day/index.js';
import { mealShortlist } from './meal.js';
import { movementShortlist } from './movement.js';
import { nextOccasion } from './occasion.js';
import { dayNumber } from './wording.js';

export const MAX_OPTIONS_SENT = 12;

/**
 * The `meals` and `moves` that suit her now, from the input of `describeDay` and her habits: `modes`
 * by `slot.key`, `usuals` from `usualMeals`, and her `workoutLogs` of the last four weeks. Each option
 * holds every fact that a line about it may state. `slot` is the meal's weekday, type and chosen mode.
 */
export function shortlistFor(input, habits = {}) {
  const { modes = {}, usuals = [], workoutLogs: history = input.workoutLogs } = habits;
  const today = describeDay(input);
  const occasion = nextOccasion(input, today);
  const { day, at, waitsFor, mealType, lastMealAt } = occasion;
  const key = `${weekdayOf(day.date)}-${mealType}`;
  const slot = { key, date: day.date, mealType, mode: modes[key] ?? 'cooking' };

  const eatenToday = input.meals
    .filter(({ date }) => date === day.date)
    .flatMap(({ items }) => items.map(({ name }) => name));
  const showsKcal = !day.profile.hideNumbers && !day.gentle;
  const meals = mealShortlist(slot.mode, occasion, { usuals, eatenToday }).map((option) => ({
    ...option,
    dishId: option.dish.id,
    mealType,
    clock: waitsFor === 'window' || waitsFor === 'fastEnd' ? clockOf(at) : null,
    tomorrow: day !== today,
    kcalLeft: showsKcal && day.remaining >= option.dish.kcal ? Math.round(day.remaining) : null,
  }));

  const moves = movementShortlist(today, { ...input, history, lastMealAt });
  return { date: today.date, slot, meals, moves };
}

const isSame = (one, other) =>
  one.dishId === other?.dishId &&
  one.workoutId === other?.workoutId &&
  one.reason === other?.reason;

/**
 * Picks a `meal` and a `move` from the shortlist; `refreshes` moves on to other ones. The model's
 * `choice` is picked, with its `line`, for as long as it is on the shortlist for the same reason.
 */
export function planSuggestion(input, { habits, refreshes = 0, choice } = {}) {
  const { date, slot, meals, moves } = shortlistFor(input, habits);
  function pick(options, chosen, turn) {
    const kept = choice?.date === date && options.find((option) => isSame(option, chosen));
    return kept ? { ...kept, line: chosen.line } : options[turn % options.length];
  }

  // Counted from the meal's own day, so that what she shopped for last night is still the pick.
  const meal = pick(meals, choice?.meal, dayNumber(slot.date) + refreshes);
  return { date, slot, meal, move: pick(moves, choice?.move, refreshes) };
}

/**
 * A shortlist as it leaves the phone, less the picks that she is being `shown`, so that a refresh
 * brings something else. Of a usual meal it holds only the name.
 */
export function shortlistToSend({ date, meals, moves }, shown = {}) {
  const others = (options, pick) =>
    options
      .filter((option) => options.length === 1 || !isSame(option, pick))
      .slice(0, MAX_OPTIONS_SENT);
  const withoutDish = ({ dish, ...meal }) =>
    meal.mode === 'usuals' ? { ...meal, title: dish.title } : meal;
  return {
    date,
    meals: others(meals, shown.meal).map(withoutDish),
    moves: others(moves, shown.move),
  };
}
