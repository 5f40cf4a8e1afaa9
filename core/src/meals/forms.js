import { z } from 'zod';
import { optionalTypedNumber, RANGES, TEXT_LIMITS, typedNumber } from '../input/index.js';
import { energyOf, MACROS } from './items.js';

const MOST_KCAL = 5000;
// Lard has 902 kcal in 100 g, and nothing has more.
const MOST_KCAL_A_GRAM = 9.02;

const name = z.string().trim().max(TEXT_LIMITS.name, 'tooLong');
const grams = typedNumber(RANGES.grams);
const macro = optionalTypedNumber({ ...RANGES.grams, min: 0 });

export const amountForm = z.object({ grams });

export const mealTimeForm = z.object({ date: z.iso.date(), clock: z.iso.time({ precision: -1 }) });

export const quickKcalForm = z.object({
  kcal: typedNumber({ min: 1, max: MOST_KCAL, unit: 'kcal', whole: true }),
  name,
});

const blanksAsZero = (food) => ({
  ...food,
  ...Object.fromEntries(MACROS.map((each) => [each, food[each] ?? 0])),
});

function holdsItsMacros(food) {
  const { proteinG, carbsG, fatG } = blanksAsZero(food);
  return !(Number((proteinG + carbsG + fatG).toFixed(6)) > food.grams);
}

const servingWith = (fields) =>
  z
    .object({
      name: name.min(1, 'required'),
      grams,
      ...fields,
      proteinG: macro,
      carbsG: macro,
      fatG: macro,
    })
    .refine(holdsItsMacros, { path: ['grams'], message: 'outweighed' });

export const ownFoodForm = servingWith({
  kcal: typedNumber({ min: 0, max: MOST_KCAL, unit: 'kcal' }),
})
  .refine((food) => !(food.kcal > food.grams * MOST_KCAL_A_GRAM), {
    path: ['kcal'],
    message: 'tooRich',
  })
  .transform(blanksAsZero);

/**
 * The form for someone who hides calorie numbers. A `stored` food keeps its kcal while its other
 * figures stay as they are. Otherwise kcal come from the macros, so none of them may be left blank.
 */
export function ownFoodFormWithoutKcal(stored) {
  return servingWith({}).transform((typed, context) => {
    const food = blanksAsZero(typed);
    if (['grams', ...MACROS].every((figure) => food[figure] === stored?.[figure]))
      return { ...food, kcal: stored.kcal };

    const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
    const kcal = Math.round(energyOf(food));
    for (const each of MACROS) if (typed[each] === undefined) refuse(each, 'macroNeeded');
    if (kcal > MOST_KCAL) refuse('grams', 'servingTooLarge');
    return { ...food, kcal };
  });
}
