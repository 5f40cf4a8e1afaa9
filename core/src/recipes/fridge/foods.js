import { asWords, cataloguesWith, entriesWithAll } from '../../nutrition/catalogue.js';
import { misfit } from '../../nutrition/fit.js';
import { foodById, searchFoods } from '../../nutrition/index.js';
import { DESCRIPTORS, VARIANTS } from '../../nutrition/lexicon/foodWords.js';
import { foodTerms } from '../terms.js';

// Past this, the words are only a part of some food's name, as "paper" is of "rice paper".
const MOST_MISFIT = 0.5;
const CUTS = foodTerms(
  'fillet; floret; leaves; clove; stalk; stick; sprig; chunk; strip; slice; mince',
);
// Things that turn up in a fridge, and that the table lacks or knows by a longer name.
const ALSO_FOOD =
  foodTerms(`mince; herbs; fennel; lemongrass; galangal; shiitake; daikon; napa; samphire;
  harissa; sambal; mirin; sumac; zaatar; doenjang; lardons; nduja; labneh; passata`);
const NOT_FOR_COOKING = ['dish', 'drink', 'brew', 'alcohol'];
const STATE_OF_FOOD =
  /^(?:raw|dry|cooked|steamed|baked|boiled|grilled|roast|fried|poached) |[,(].*/gi;

function bestEntry(terms) {
  if (terms.length === 0) return undefined;
  const words = asWords(terms);
  const [best] = entriesWithAll(cataloguesWith([]).at(-1), words)
    .map((entry) => ({ entry, cost: misfit(entry, words) }))
    // "Chicken rice" is two things in a fridge, and not the dish.
    .filter(({ entry }) => terms.length === 1 || entry.kind !== 'dish')
    .filter(({ entry, cost }) => cost - entry.rarity <= MOST_MISFIT)
    .sort((a, b) => a.cost - b.cost);
  return best?.entry;
}

const isEssential = (term) => !DESCRIPTORS.has(term) && !VARIANTS.has(term);

/** The table's food that these words name, or nothing. Unlike search, it does not guess. */
export function foodNamed(text) {
  const terms = foodTerms(text);
  const bare = terms.filter((term) => isEssential(term) && !CUTS.includes(term));
  const entry = bare.length > 0 && (bestEntry(terms) ?? bestEntry(bare));
  return entry ? foodById(entry.id) : undefined;
}

export function isFoodName(text) {
  // As a term this is only a colour.
  if (text === 'greens') return true;
  const terms = foodTerms(text).filter(isEssential);
  const rest = terms.slice(1).join(' ');
  const isUnlisted =
    ALSO_FOOD.includes(terms[0]) && ['', 'cabbage', 'paste', 'bulb'].includes(rest);
  return isUnlisted || Boolean(foodNamed(text));
}

/** Whether a phrase stops where a name could: in "potato black beans", "black" goes with the beans. */
export const endsOnNoun = (text) => isEssential(foodTerms(text).at(-1));

function isIngredient(name) {
  const entry = name.split(' ').length <= 2 && bestEntry(foodTerms(name));
  return Boolean(entry) && !NOT_FOR_COOKING.includes(entry.kind);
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
