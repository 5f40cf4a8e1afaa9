import { TEXT_LIMITS } from '@demilune/core/input';
import { checkMealReply } from '@demilune/core/nutrition';
import { Problem } from '@demilune/core/problems';
import { idField, MAX_MEAL_ITEMS } from '@demilune/core/records';
import { z } from 'zod';
import { answerWithModel } from '../ai/pipeline.js';
import { AI_RATE, aiInput } from '../ai/request.js';

export const input = aiInput({
  photoKey: idField,
  note: z.string().trim().max(TEXT_LIMITS.note).nullish(),
});
export const rate = AI_RATE;

const instructions = `You estimate what is in a photo of a meal, for a food diary.
List each food and drink that is served, by a short everyday English name. Keep a mixed dish as \
one item unless its parts lie apart. Count oil, butter, dressing and sauce where you can see them.
Judge the edible weight as served, in grams, from the plate, cutlery or hands; leave out bones, \
shells and peel. Give kcal, protein, carbohydrate and fat for that weight, not for 100 g.
"confidence" runs from 0 to 1. Put it below 0.6 when you are unsure of the food or its amount.
"note", when present, is the eater's own description: trust it on what the food is and how much.
If the photo shows no food or drink, give an empty list.`;

// No ranges here: core repairs an impossible figure, which is quicker and surer than asking again.
const item = z.object({
  name: z.string(),
  grams: z.number(),
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
  confidence: z.number().optional(),
});

// The protocol's strict mode wants every field listed as required, though one may be left out.
const schema = z.object({
  items: z.array(item.meta({ required: Object.keys(item.shape) })).max(MAX_MEAL_ITEMS),
});

function check({ items }) {
  if (items.length === 0) throw new Problem('noFood');
  return { items: checkMealReply(items) };
}

export function handle(request, ports) {
  const { photoKey, note } = request.input;
  const data = note ? { note } : {};
  return answerWithModel(request, ports, {
    name: 'meal',
    schema,
    instructions,
    data,
    photoKey,
    check,
  });
}
