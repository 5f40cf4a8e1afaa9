// What the model is told of the planner's shortlist. All that it can say back is two ids.
import { z } from 'zod';
import { TEXT_LIMITS } from '../../input/index.js';
import { dateField, EFFORTS, idField, MEAL_TYPES } from '../../records/index.js';
import { toneViolations } from '../../tone/index.js';
import { ACTIVITIES, activityById, routineById, ROUTINES } from '../../workouts/index.js';
import { shippedDishes } from '../dishes.js';
import { MAX_OPTIONS_SENT } from '../plan.js';
import { MAX_RECENT, RECENT_DAYS } from '../recent.js';
import { MEAL_LINES, MOVE_LINES } from '../wording.js';

const KINDS_OF_MOVEMENT = ['stretch', 'cardio', 'strength', 'core'];

const idIn = (list) => z.enum(list.map(({ id }) => id));

const mealFacts = z.strictObject({
  reason: z.enum(Object.keys(MEAL_LINES)),
  mealType: z.enum(MEAL_TYPES),
  clock: z.iso.time({ precision: -1 }).nullable(),
  tomorrow: z.boolean(),
  kcalLeft: z.int().min(0).max(20_000).nullable(),
});
const foodName = z.string().max(TEXT_LIMITS.name);
const meal = z.discriminatedUnion('mode', [
  ...['cooking', 'buying'].map((mode) =>
    mealFacts.extend({ mode: z.literal(mode), dishId: idIn(shippedDishes(mode)) }),
  ),
  mealFacts.extend({ mode: z.literal('usuals'), dishId: idField, title: foodName }),
]);
const move = z.strictObject({
  workoutId: idIn([...ROUTINES, ...ACTIVITIES]),
  effort: z.enum(EFFORTS),
  minutes: z.int().min(0),
  isOwn: z.boolean(),
  reason: z.enum(Object.keys(MOVE_LINES)),
});

export const shortlistSchema = z.strictObject({
  date: dateField.refine((date) => date >= '1970-01-01'),
  meals: z.array(meal).min(1).max(MAX_OPTIONS_SENT),
  moves: z.array(move).min(1).max(MAX_OPTIONS_SENT),
});

const daysAgo = z.int().min(0).max(RECENT_DAYS);

export const recentSchema = z.strictObject({
  foods: z.array(z.strictObject({ name: foodName, daysAgo })).max(MAX_RECENT.foods),
  workouts: z
    .array(z.strictObject({ workoutId: idField, minutes: z.int().min(0), daysAgo }))
    .max(MAX_RECENT.workouts),
});

/** Each option with each of its lines, under an id such as "2b". */
const variantsOf = (options, linesByReason) =>
  options.map((option, place) =>
    linesByReason[option.reason](option).map((text, line) => ({
      id: `${place + 1}${String.fromCharCode(97 + line)}`,
      text,
      pick: { ...option, line },
    })),
  );

// She may have named a food "period chocolate".
const mentionsCycle = (name) => toneViolations(name).includes('cycle');

function describeDish({ mode, dishId, title: ownTitle }) {
  if (mode === 'usuals')
    return { dish: mentionsCycle(ownTitle) ? 'One of her usual meals' : ownTitle };
  const { title, minutes, proteinG } = shippedDishes(mode).find(({ id }) => id === dishId);
  return { dish: title, minutesToMake: minutes, proteinG: Math.round(proteinG) };
}

// A routine goes by its kind and effort, since its title may tell of her cycle.
function describeWorkout({ workoutId, effort, minutes }) {
  const routine = routineById(workoutId);
  if (!routine)
    return { kinds: [activityById(workoutId)?.title ?? 'Other exercise'], effort, minutes };
  const kinds = routine.tags.filter((tag) => KINDS_OF_MOVEMENT.includes(tag));
  return { kinds, effort: routine.effort, minutes };
}

/**
 * The `data` that the model is shown, the `schema` of its reply, and `choiceOf(reply)`, which gives
 * the choice that `planSuggestion` and `describePicks` take.
 */
export function questionAbout({ date, meals, moves }, recent) {
  const variants = { meal: variantsOf(meals, MEAL_LINES), move: variantsOf(moves, MOVE_LINES) };
  const listed = (options, describe) =>
    options.map((lines) => ({
      ...describe(lines[0].pick),
      lines: Object.fromEntries(lines.map(({ id, text }) => [id, text])),
    }));
  const pickOf = (options, chosen) => options.flat().find(({ id }) => id === chosen).pick;

  return {
    data: {
      meals: listed(variants.meal, describeDish),
      moves: listed(variants.move, describeWorkout),
      eatenLately: recent.foods.filter(({ name }) => !mentionsCycle(name)),
      doneLately: recent.workouts.map((done) => ({
        ...describeWorkout(done),
        daysAgo: done.daysAgo,
      })),
    },
    schema: z.object({ meal: idIn(variants.meal.flat()), move: idIn(variants.move.flat()) }),
    choiceOf: (reply) => ({
      date,
      meal: pickOf(variants.meal, reply.meal),
      move: pickOf(variants.move, reply.move),
    }),
  };
}
