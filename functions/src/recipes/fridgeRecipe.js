import {
  addChips,
  checkDraft,
  CHIP_LIMITS,
  chipsRequired,
  MAX_PANTRY_EXTRAS,
  usableChips,
} from '@demilune/core/recipes/fridge';
import { EXCLUSIONS, MEAL_TYPES } from '@demilune/core/records';
import { z } from 'zod';
import { answerWithModel } from '../ai/pipeline.js';
import { AI_RATE, aiInput } from '../ai/request.js';

export const input = aiInput({
  chips: z.array(z.string().max(CHIP_LIMITS.length)).max(CHIP_LIMITS.count),
  exclusions: z.array(z.enum(EXCLUSIONS)).max(EXCLUSIONS.length).default([]),
});
export const rate = AI_RATE;

const instructions = `You are a good home cook, writing one simple recipe for one person.
"fridge" lists the foods she has. Use at least "useAtLeast" of them, and more where they go together, \
calling each by the name she gave. Add at most ${MAX_PANTRY_EXTRAS} cupboard staples, such as oil, \
spices or rice. Use and mention nothing of the kinds in "doesNotEat", in sauces either.
Give each ingredient's weight in grams as it is before cooking, with "dry" or "cooked" in the name of \
a grain or pulse, and its kcal, protein, carbohydrate and fat for that weight.
Write three to six clear, unnumbered steps in British English, with times and how to tell that meat, \
fish and eggs are done. Aim for 25 minutes or less. Give it a plain, appetising title.
Say nothing about bodies, weight, hunger or dieting, and keep calories out of the title and steps.`;

const schema = z.object({
  title: z.string(),
  mealType: z.enum(MEAL_TYPES),
  minutes: z.int(),
  ingredients: z
    .array(
      z.object({
        name: z.string(),
        grams: z.number(),
        kcal: z.number(),
        proteinG: z.number(),
        carbsG: z.number(),
        fatG: z.number(),
      }),
    )
    .max(CHIP_LIMITS.count + MAX_PANTRY_EXTRAS),
  steps: z.array(z.string()),
});

export async function handle(request, ports) {
  const { exclusions } = request.input;
  // Read again here, so that only names of foods ever reach the prompt.
  const read = addChips([], request.input.chips.join('\n'));
  if (read.problem) throw read.problem;
  const chips = usableChips(read.chips, exclusions);

  return answerWithModel(request, ports, {
    name: 'fridgeRecipe',
    schema,
    instructions,
    data: { fridge: chips, useAtLeast: chipsRequired(chips), doesNotEat: exclusions },
    check(draft) {
      const recipe = checkDraft(draft, { chips, exclusions });
      return recipe && { recipe };
    },
  });
}
