import { PANTRY } from './pantry.js';
import { PRODUCE } from './produce.js';
import { PROTEINS } from './proteins.js';

const MAX_FOODS = 12;

// Enough of a stemmer for both sides of a comparison: "berries" and "berry" are both "berr".
const wordsOf = (text) =>
  (
    text
      .normalize('NFD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .match(/[a-z]+/g) ?? []
  ).map((word) => word.replace(/(ies|es|[seyi])$/, ''));

const PARTS = wordsOf(
  `breast thigh drumstick fillet steak loin tenderloin chop leaves leaf floret spear stalk stick
  clove slice chunk cube piece strip half halves wedge kernel rasher sprig zest cheese`,
);

const FOOD_BY_NAME = new Map(
  [...PROTEINS, ...PRODUCE, ...PANTRY].flatMap((food) =>
    food.names.map((name) => [wordsOf(name).join(' '), food]),
  ),
);

/** A name ends on what it is: chicken stock is stock, and egg noodles are noodles. */
function foodEnding(words) {
  const whole = words.map((_, from) => FOOD_BY_NAME.get(words.slice(from).join(' ')));
  const isPart = PARTS.includes(words.at(-1));
  // "Cream cheese" is a name of its own, while "feta cheese" is feta and "tuna steak" is tuna.
  return (
    whole.slice(0, -1).find(Boolean) || (isPart && foodEnding(words.slice(0, -1))) || whole.at(-1)
  );
}

/** All that says how a recipe is cooked, as one text whose first sentence is the title. */
export const textOf = ({ title, steps = [], ingredients }) =>
  [title.trim(), ...steps, ...ingredients.map(({ name }) => name)].join('. ').toLowerCase();

/**
 * The ingredients that show, heaviest first, as `{ id, role, grams, look }`. One that is not known
 * has no role, and is never drawn as something like it; `inTitle` says if the dish is named after it.
 */
export function foodsOf(recipe) {
  const text = textOf(recipe);
  const titleWords = wordsOf(recipe.title);
  const foods = recipe.ingredients.map(({ name, grams }) => {
    const words = wordsOf(name.split(/[,(]| in | for | to /)[0]);
    const food = foodEnding(words);
    if (!food) return { grams, inTitle: words.some((word) => titleWords.includes(word)) };
    const [, look] = food.prepared.find(([cue]) => cue.test(text)) ?? [undefined, food.look];
    const isSeen = look && grams >= (look.minGrams ?? 0);
    return { id: food.names[0], role: isSeen ? (look.role ?? food.role) : 'unseen', grams, look };
  });
  return foods
    .filter(({ role }) => role !== 'unseen')
    .sort((a, b) => b.grams - a.grams)
    .slice(0, MAX_FOODS);
}

export const inRole = (foods, ...roles) =>
  roles.flatMap((role) => foods.filter((food) => food.role === role));

export const without = (foods, ...used) => foods.filter((food) => !used.flat().includes(food));

export const heaviest = (foods, weightOf = ({ grams }) => grams) =>
  [...foods].sort((a, b) => weightOf(b) - weightOf(a))[0];

/** The foods that come in pieces, in the order in which they are piled up. */
export const piecesOf = (foods) => inRole(foods, 'leaves', 'side', 'main');
