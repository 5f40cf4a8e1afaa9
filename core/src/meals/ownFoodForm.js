// The form for a food of her own. Its figures are `per` '100g' or 'serving', and `grams` is the serving.
import { z } from 'zod';
import { optionalTypedNumber, RANGES, TEXT_LIMITS } from '../input/index.js';
import { energyOf, MACROS, MAX_KCAL_PER_GRAM, MAX_TYPED_KCAL } from './items.js';
import { FIGURES, per100gOf, scaledFigures, servingGramsOf } from './ownFoods.js';

// A pack rounds its figures: a 14 g spoon of oil may say 130 kcal, and a 4 g sweet 4.4 g in all.
const ROUNDING = { kcal: 5, grams: 0.5 };

// A millilitre of alcohol weighs 0.789 g, at 7 kcal a gram.
const ALCOHOL_KCAL_PER_ML = 0.789 * 7;

const macro = optionalTypedNumber({ ...RANGES.grams, min: 0 });

const fields = z.object({
  name: z.string().trim().min(1, 'required').max(TEXT_LIMITS.name, 'tooLong'),
  per: z.enum(['100g', 'serving']),
  unit: z.enum(['g', 'ml']),
  barcode: z.string(),
  grams: optionalTypedNumber(RANGES.grams),
  kcal: optionalTypedNumber({ min: 0, max: MAX_TYPED_KCAL, unit: 'kcal' }),
  proteinG: macro,
  carbsG: macro,
  fatG: macro,
  alcoholPercent: optionalTypedNumber(RANGES.alcoholPercent),
});

/** The form's values, from whichever of them are known. */
export function foodValues({
  name = '',
  per = 'serving',
  unit = 'g',
  barcode = '',
  ...numbers
} = {}) {
  const typed = ['grams', ...FIGURES, 'alcoholPercent'].map((field) => [
    field,
    String(numbers[field] ?? ''),
  ]);
  return { name, per, unit, barcode, ...Object.fromEntries(typed) };
}

/** The values of a stored food. With `hidesKcal`, a 0 is blank, as she may have left it. */
export function valuesOfFood(food, { hidesKcal } = {}) {
  const figures = food.per === '100g' ? per100gOf(food) : scaledFigures(food, 1, 2);
  const zeros = hidesKcal ? MACROS.filter((each) => figures[each] === 0) : [];
  const blanks = Object.fromEntries(zeros.map((each) => [each, undefined]));
  return foodValues({ ...food, ...figures, ...blanks, grams: servingGramsOf(food) });
}

/** Each `[field, message]` for figures that no food of this `weight` could have. */
function figureIssues({ kcal, proteinG, carbsG, fatG }, weight, { per, hidesKcal }) {
  const isPerServing = per === 'serving';
  if (proteinG + carbsG + fatG > weight + ROUNDING.grams)
    return [isPerServing ? ['grams', 'outweighed'] : ['per', 'over100g']];
  // Hidden kcal follow the macros, so there the weight is what she can mend.
  if (kcal > weight * MAX_KCAL_PER_GRAM + ROUNDING.kcal)
    return [[hidesKcal ? 'grams' : 'kcal', 'tooRich']];
  return kcal > MAX_TYPED_KCAL ? [['grams', 'servingTooLarge']] : [];
}

/**
 * Gives the fields of an `ownFoods` record. A blank macro is 0, unless the form `needsMacros`.
 * For someone who `hidesKcal`, they stay as the form `opened` with them while the macros and alcohol
 * do, and otherwise come from those, so that no macro may be blank.
 */
export const ownFoodForm = ({ hidesKcal, needsMacros, opened } = {}) =>
  fields.transform((typed, context) => {
    const { name, per, unit, barcode, alcoholPercent, grams = 100 } = typed;
    const keepsKcal =
      !hidesKcal ||
      (typed.kcal !== undefined &&
        [...MACROS, 'alcoholPercent'].every(
          (each) => (typed[each] ?? 0) === Number(opened?.[each]),
        ));
    const needed = [
      ...(per === 'serving' ? [['grams', 'servingNeeded']] : []),
      ...(hidesKcal ? [] : [['kcal', 'required']]),
      ...(needsMacros || !keepsKcal ? MACROS.map((each) => [each, 'macroNeeded']) : []),
    ];
    const macros = Object.fromEntries(MACROS.map((each) => [each, typed[each] ?? 0]));
    const weight = per === 'serving' ? grams : 100;
    const alcoholKcal = ((alcoholPercent ?? 0) / 100) * weight * ALCOHOL_KCAL_PER_ML;
    const kcal = keepsKcal ? typed.kcal : Math.round(energyOf(macros) + alcoholKcal);
    const figures = { ...macros, kcal };

    const blanks = needed.filter(([field]) => typed[field] === undefined);
    const issues = blanks.length > 0 ? blanks : figureIssues(figures, weight, { per, hidesKcal });
    for (const [field, message] of issues)
      context.addIssue({ code: 'custom', path: [field], message });
    return {
      name,
      grams,
      ...scaledFigures(figures, grams / weight),
      // Defaults are left out, so that renaming an older food is no edit of its figures.
      per: per === '100g' ? per : undefined,
      unit: unit === 'ml' ? unit : undefined,
      alcoholPercent,
      barcode: barcode || undefined,
    };
  });
