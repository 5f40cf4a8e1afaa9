// What the model is told about the planner's picks, and what it may say back.
import { z } from 'zod';
import { dishById, MENU } from '../../recipes/menu/index.js';
import { dateField, EXCLUSIONS, MEAL_TYPES } from '../../records/index.js';
import { remarksIn, subjectsAdded, toneFaults } from '../../tone/index.js';
import { routineById, ROUTINES } from '../../workouts/index.js';
import { MEAL_LINES, MOVE_LINES, wordPicks } from '../wording.js';

export const MAX_TIP_LENGTH = 100;
const MIN_TIP_LENGTH = 10;
const DELICATE = ['body', 'rationing', 'pressure', 'waiting'];
const LINK_OR_MARKUP = /https?:|www\.|[<>{}]/i;

const idIn = (list) => z.enum(list.map(({ id }) => id));

/** The answer of `planSuggestion`. It has no free text, so nothing a caller writes reaches a prompt. */
export const picksSchema = z.strictObject({
  date: dateField.refine((date) => date >= '1970-01-01'),
  meal: z.strictObject({
    dishId: idIn(MENU),
    reason: z.enum(Object.keys(MEAL_LINES)),
    mealType: z.enum(MEAL_TYPES),
    clock: z.iso.time({ precision: -1 }).nullable(),
    tomorrow: z.boolean(),
    kcalLeft: z.int().min(0).max(20_000).nullable(),
  }),
  move: z.strictObject({ routineId: idIn(ROUTINES), reason: z.enum(Object.keys(MOVE_LINES)) }),
  floor: z.int().min(0).max(20_000),
  exclusions: z.array(z.enum(EXCLUSIONS)).max(EXCLUSIONS.length),
});

/** A routine goes by its effort and length, since its title may tell of her cycle. */
export function briefOf(picks) {
  const { title, minutes } = dishById(picks.meal.dishId);
  const routine = routineById(picks.move.routineId);
  const { mealTip, exerciseTip } = wordPicks(picks);
  return {
    meal: { dish: title, minutesToMake: minutes, why: mealTip },
    movement: { effort: routine.effort, minutes: routine.minutes, why: exerciseTip },
  };
}

const figuresIn = (text) => text.replace(/(\d),(\d{3})/g, '$1$2').match(/\d+(?:[.:]\d+)?/g) ?? [];

function isSound(tip, facts, offLimits, picks) {
  const given = Object.values(facts).join(' ');
  return (
    tip.length >= MIN_TIP_LENGTH &&
    tip.length <= MAX_TIP_LENGTH &&
    !LINK_OR_MARKUP.test(tip) &&
    figuresIn(tip).every((figure) => figuresIn(given).includes(figure)) &&
    subjectsAdded(tip, given, [...DELICATE, ...offLimits]).length === 0 &&
    remarksIn(tip).length === 0 &&
    toneFaults(tip, picks).length === 0
  );
}

/** The model's `{ mealTip, exerciseTip }`, tidied, or nothing if either is unkind, unsafe or made up. */
export function checkTips(reply, picks) {
  const { meal, movement } = briefOf(picks);
  const [mealTip, exerciseTip] = [reply.mealTip, reply.exerciseTip].map((tip) =>
    tip.replace(/\s+/g, ' ').trim(),
  );
  // Each line keeps off the other's subject, so that food and exercise are never traded.
  const notInMovement = movement.effort === 'gentle' ? ['eating', 'strain'] : ['eating'];
  const isFit =
    mealTip.includes(picks.meal.clock ?? '') &&
    isSound(mealTip, meal, ['exercise', 'drinks'], picks) &&
    isSound(exerciseTip, movement, notInMovement, picks);
  return isFit ? { mealTip, exerciseTip } : undefined;
}
