import { searchFoods, soleName } from '../../nutrition/index.js';
import { DESCRIPTORS, VARIANTS } from '../../nutrition/lexicon/foodWords.js';
import { foodTerms } from '../terms.js';

const NOT_FOR_COOKING = ['dish', 'sandwich', 'drink', 'cafe', 'shake', 'alcohol'];
const STATE_OF_FOOD =
  /^(?:raw|dry|cooked|steamed|baked|boiled|grilled|roast|fried|poached) |[,(].*/gi;

/** The table's food that these words name, or nothing. Unlike search, it does not guess. */
export function foodNamed(text) {
  const food = soleName(text)?.food();
  const words = text.split(' ');
  // "Chicken rice" is two things in a fridge, and not the dish.
  const splitsAt = (at) =>
    [words.slice(0, at), words.slice(at)].every((some) => soleName(some.join(' ')));
  const isTwoThings = food?.group === 'dish' && words.some((_, at) => at > 0 && splitsAt(at));
  return isTwoThings ? undefined : food;
}

/** Whether a phrase stops where a name could: in "potato black beans", "black" goes with the beans. */
export function endsOnNoun(text) {
  const last = foodTerms(text).at(-1);
  return text.endsWith('s') || !(DESCRIPTORS.has(last) || VARIANTS.has(last));
}

function isIngredient(name) {
  const food = name.split(' ').length <= 2 && foodNamed(name);
  return Boolean(food) && !NOT_FOR_COOKING.includes(food.group);
}

/** Chips to offer for what she has typed so far. */
export function suggestChips(typed) {
  const names = searchFoods(typed).map(({ name }) =>
    name.replace(STATE_OF_FOOD, '').trim().toLowerCase(),
  );
  const found = [...new Set(names)].filter(isIngredient);
  const start = typed.trim().toLowerCase();
  const asTyped = found.filter((name) => ` ${name}`.includes(` ${start}`));
  // With none spelt her way, the best hit mends a slip: "brocoli".
  return asTyped.length > 0 ? asTyped : found.slice(0, 1);
}
