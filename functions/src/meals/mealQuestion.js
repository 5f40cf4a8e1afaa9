import { checkMealReply, isAMeal } from '@demilune/core/nutrition';
import { MAX_MEAL_ITEMS } from '@demilune/core/records';
import { z } from 'zod';
import { modelFailure } from '../ai/modelFailure.js';

// No ranges here: core repairs an impossible figure, which is quicker and surer than asking again.
// A server that ignores the schema may send a number in quotes, or null for nought.
const figure = z.coerce.number();

const item = z.object({
  name: z.string(),
  grams: figure,
  kcal: figure,
  proteinG: figure,
  carbsG: figure,
  fatG: figure,
  confidence: figure.optional(),
});

/** The shape of a model's list of foods, and the checks that it has to pass. */
export const mealReply = {
  schema: z.object({ items: z.array(item).max(MAX_MEAL_ITEMS) }),
  check({ items }) {
    if (items.length === 0) throw modelFailure('sawNoFood');
    return isAMeal(items) && { items: checkMealReply(items) };
  },
};

const instructions = `You estimate what is in a photo of a meal, for a food diary.
List each food and drink that is served, by a short everyday English name. Keep a mixed dish as \
one item unless its parts lie apart. Count oil, butter, dressing and sauce where you can see them.
Judge the edible weight as served from the plate, cutlery or hands; leave out bones, shells and \
peel. "grams" is that weight, never a count: two eggs are 100. Give kcal, protein, carbohydrate and \
fat for that weight, not for 100 g.
"confidence" runs from 0 to 1. Put it below 0.6 when you are unsure of the food or its amount.
"note", when present, is the eater's own description: trust it on what the food is and how much.
If the photo shows no food or drink, or you cannot see a photo, give an empty list.`;

/** What the model is asked about a meal's photo. */
export const mealPhotoQuestion = (note) => ({
  name: 'meal',
  instructions,
  data: note ? { note } : {},
  ...mealReply,
});
