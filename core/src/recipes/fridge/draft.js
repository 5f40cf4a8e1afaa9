import { z } from 'zod';
import { checkMealReply, itemOf } from '../../nutrition/index.js';
import { recipeFields } from '../../records/index.js';
import { isOffTopic, namesExcludedFood, normaliseText, toneViolations } from '../../tone/index.js';
import { isChipFor } from '../matching.js';
import { totalsOf, weightOf } from '../totals.js';
import { foodNamed } from './foods.js';

export const MAX_PANTRY_EXTRAS = 6;
// No good dish uses a whole fridge.
const MAX_CHIPS_REQUIRED = 4;
const ONE_SERVING = { leastKcal: 30, mostKcal: 1100, mostGrams: 1500 };
// Dry rice has three times the energy of cooked, and a name does not always say which it is.
const MAX_RATIO_TO_TABLE = 3.2;
const NEGLIGIBLE_KCAL = 10;
const WORD = /\p{L}+/gu;

const savable = z
  .object(recipeFields)
  .omit({ createdAt: true, origin: true, servings: true, cookedGrams: true })
  .required({ minutes: true })
  .extend({ steps: z.array(z.string().min(1).max(500)).min(1).max(15) });

export const chipsRequired = (chips) => Math.min(chips.length, MAX_CHIPS_REQUIRED);

/** The model's figures stand, unless no form of that food could have them. */
function checkedAgainstTable(item) {
  const food = foodNamed(item.name);
  if (!food) return item;
  const expected = itemOf(food, item.grams);
  const ratio = (item.kcal + NEGLIGIBLE_KCAL) / (expected.kcal + NEGLIGIBLE_KCAL);
  return Math.max(ratio, 1 / ratio) > MAX_RATIO_TO_TABLE ? expected : item;
}

/** Her own words for a food, such as "belly pork" or "low-carb wrap", are not held against it. */
const withoutChipWords = (text, chips) =>
  chips
    .filter((chip) => toneViolations(chip).length > 0 || isOffTopic(chip))
    .reduce((rest, chip) => rest.replaceAll(normaliseText(chip), 'food'), normaliseText(text));

/** A method may call coconut milk "the milk", so only foods that it adds to the list count against it. */
function passesToneAndDiet({ title, ingredients, steps }, { chips, exclusions }) {
  const names = ingredients.map(({ name }) => name).join('; ');
  const method = [title, ...steps].join('. ');
  const listed = new Set(names.toLowerCase().match(WORD));
  const unlisted = method.replace(WORD, (word) => (listed.has(word.toLowerCase()) ? '' : word));
  return (
    toneViolations(withoutChipWords(`${names}. ${method}`, chips)).length === 0 &&
    !isOffTopic(withoutChipWords(method, chips)) &&
    !namesExcludedFood(`${names}. ${unlisted}`, exclusions)
  );
}

/**
 * A model's draft as a recipe that she can save, with pantry extras marked and the totals added up
 * here. It gives nothing if the draft leaves her chips out, breaks a tone rule or is not one serving.
 */
export function checkDraft(draft, { chips, exclusions }) {
  const ingredients = draft.ingredients.map(({ name, grams }) => ({
    name,
    // A pinch of salt weighs less than the least that can be stored.
    grams: grams >= 0 ? Math.max(1, Math.round(grams)) : grams,
    ...(!chips.some((chip) => isChipFor(chip, name)) && { pantry: true }),
  }));
  const steps = draft.steps.map((step) => step.trim().replace(/^(?:step )?\d+[.):] /i, ''));
  const { data: recipe } = savable.safeParse({ ...draft, ...totalsOf([]), ingredients, steps });
  if (!recipe) return undefined;

  const names = ingredients.map(({ name }) => name);
  const weighed = draft.ingredients.map((item, place) => ({ ...item, ...ingredients[place] }));
  const totals = totalsOf(checkMealReply(weighed).map(checkedAgainstTable));
  const used = chips.filter((chip) => names.some((name) => isChipFor(chip, name)));
  const isFit =
    used.length >= chipsRequired(chips) &&
    ingredients.filter(({ pantry }) => pantry).length <= MAX_PANTRY_EXTRAS &&
    totals.kcal >= ONE_SERVING.leastKcal &&
    totals.kcal <= ONE_SERVING.mostKcal &&
    weightOf(ingredients) <= ONE_SERVING.mostGrams &&
    passesToneAndDiet(recipe, { chips, exclusions });
  return isFit ? { ...recipe, ...totals } : undefined;
}
