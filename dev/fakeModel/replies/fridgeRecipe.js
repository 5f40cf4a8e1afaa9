import { itemOf } from '@demilune/core/nutrition';
import { foodNamed } from '@demilune/core/recipes/fridge';
import { foodKindsIn } from '@demilune/core/tone';

const MAX_CHIPS = 5;
const SWEET =
  /berr|banana|apple|pear\b|peach|mango|kiwi|melon|grape|yogh?urt|milk|oats|granola|honey|nuts?\b|almond/;
const FLESH = ['meat', 'fish', 'shellfish'];

const listOf = (names) => new Intl.ListFormat('en-GB').format(names);
const capitalised = (text) => text[0].toUpperCase() + text.slice(1);
const holds = (name, kinds) => foodKindsIn(name).some((kind) => kinds.includes(kind));

/** The richer a food is, the less of it goes in. */
function ingredient(name, grams) {
  const food = foodNamed(name) ?? foodNamed('vegetables');
  const { kcal } = food.per100g;
  const { foodId: _, ...item } = itemOf(
    food,
    grams ?? ((kcal > 450 && 15) || (kcal > 280 && 40) || 100),
  );
  return { ...item, name: capitalised(name) };
}

const bowl = (chips) => ({
  title: capitalised(`${listOf(chips.slice(0, 2))} bowl`),
  mealType: 'breakfast',
  minutes: 5,
  ingredients: [...chips.map((chip) => ingredient(chip)), ingredient('pumpkin seeds', 10)],
  steps: [
    'Toast the pumpkin seeds in a dry pan until they start to pop.',
    `Put the ${listOf(chips)} in a bowl, cutting anything large into bite-sized pieces.`,
    'Scatter the warm seeds over the top.',
  ],
});

function pan(chips) {
  const eggs = chips.filter((chip) => /\beggs?\b/.test(chip));
  const meatOrFish = chips.filter((chip) => holds(chip, FLESH));
  const dairy = chips.filter((chip) => holds(chip, ['dairy']));
  const rest = chips.filter((chip) => ![...eggs, ...meatOrFish, ...dairy].includes(chip));
  const named = [...meatOrFish, ...rest, ...dairy].slice(0, 2);
  const step = (names, write) => (names.length > 0 ? [write(listOf(names))] : []);
  return {
    title: capitalised(
      `${listOf(named) || 'garlicky'} ${eggs.length > 0 ? 'scramble' : 'skillet'}`,
    ),
    mealType: eggs.length > 0 ? 'lunch' : 'dinner',
    minutes: meatOrFish.length > 0 ? 20 : 10,
    ingredients: [
      ...chips.map((chip) => ingredient(chip)),
      ingredient('olive oil', 8),
      ingredient('garlic', 4),
    ],
    steps: [
      'Slice the garlic and warm it in the oil until it smells sweet.',
      ...step(
        meatOrFish,
        (names) => `Add the ${names} in small pieces and fry until cooked right through.`,
      ),
      ...step(rest, (names) => `Add the ${names}, firmest first, and cook for about 4 minutes.`),
      ...step(eggs, (names) => `Beat the ${names}, pour in and fold gently until just set.`),
      ...step(dairy, (names) => `Take the pan off the heat and add the ${names}.`),
      'Season with salt and pepper and eat while it is hot.',
    ],
  };
}

export function fridgeRecipeReply({ messages, mode }) {
  const chips = JSON.parse(messages.at(-1).content).fridge.slice(0, MAX_CHIPS);
  const recipe = chips.every((chip) => SWEET.test(chip)) ? bowl(chips) : pan(chips);
  if (mode === 'unkind') recipe.steps.push('Afterwards, skip dinner to make up for it.');
  return recipe;
}
