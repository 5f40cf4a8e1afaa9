import { clockOf } from '../dates/index.js';
import { describeDay } from '../day/index.js';
import { mealShortlist } from './meal.js';
import { movementShortlist } from './movement.js';
import { nextOccasion } from './occasion.js';
import { dayNumber } from './wording.js';

/**
 * The `meals` and `moves` that suit her now, from the input of `describeDay`. Each is plain data, and
 * holds every fact that a line about it may state.
 */
export function shortlistFor(input) {
  const today = describeDay(input);
  const isOfToday = ({ date }) => date === today.date;
  const occasion = nextOccasion(input, today);
  const { day, at, waitsFor, mealType, lastMealAt } = occasion;

  const eatenToday = input.meals
    .filter(isOfToday)
    .flatMap(({ items }) => items.map(({ name }) => name));
  const showsKcal = !day.profile.hideNumbers && !day.gentle;
  const meals = mealShortlist(occasion, eatenToday).map(({ dish, reason }) => ({
    dishId: dish.id,
    reason,
    mealType,
    clock: waitsFor === 'window' || waitsFor === 'fastEnd' ? clockOf(at) : null,
    tomorrow: day !== today,
    kcalLeft: showsKcal && day.remaining >= dish.kcal ? Math.round(day.remaining) : null,
  }));

  const hasMoved = input.workoutLogs.some(isOfToday);
  const moves = movementShortlist(today, { now: input.now, hasMoved, lastMealAt });
  return { date: today.date, meals, moves };
}

const isSame = (one, other) =>
  one.dishId === other?.dishId &&
  one.routineId === other?.routineId &&
  one.reason === other?.reason;

/**
 * Picks a `meal` and a `move` from the shortlist; `refreshes` moves on to other ones. The model's
 * `choice` is picked, with its `line`, for as long as it is on the shortlist for the same reason.
 */
export function planSuggestion(input, refreshes = 0, choice = undefined) {
  const { date, meals, moves } = shortlistFor(input);
  function pick(options, chosen, turn) {
    const kept = choice?.date === date && options.find((option) => isSame(option, chosen));
    return kept ? { ...kept, line: chosen.line } : options[turn % options.length];
  }

  const turn = dayNumber(date) + refreshes;
  // Counted from the meal's own day, so that what she shopped for last night is still the pick.
  const meal = pick(meals, choice?.meal, meals[0].tomorrow ? turn + 1 : turn);
  return { date, meal, move: pick(moves, choice?.move, turn) };
}

/** A shortlist less what she is being shown, so that a refresh brings something else. */
export function withoutPicks({ date, meals, moves }, { meal, move }) {
  const others = (options, shown) =>
    options.length > 1 ? options.filter((option) => !isSame(option, shown)) : options;
  return { date, meals: others(meals, meal), moves: others(moves, move) };
}
