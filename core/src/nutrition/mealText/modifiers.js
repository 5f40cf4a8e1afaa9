// Gives each food the describing words that did not fit into its name.
import { termSet } from '../words.js';
import { matchFood } from './foodMatch.js';
import { lighterThan } from './lighter.js';
import { isQualifier } from './tokens.js';

const CLOSE_FIT = 0.5;
const WAYS_TO_COOK = termSet('raw boiled steamed poached grilled baked roasted fried');
const NAMES_NO_FOOD = /^(?:not?|something|anything|nothing|so|too|very)$/;
const FOLLOWS_ITS_FOOD = /^(?:no|with|without)skin$/;

export const isModifying = (part) => part?.type === 'descriptor' || part?.type === 'variant';

/** "Boiled king prawns" are boiled prawns. A variant that the table lacks makes the food a guess. */
function modified(food, { type, terms }, catalogues) {
  // Potstickers are fried dumplings, so steamed ones are found by leaving out the "fried".
  const [name] = food.entry.names;
  const otherwiseCooked = WAYS_TO_COOK.has(terms[0])
    ? [name.filter((term) => !WAYS_TO_COOK.has(term))]
    : [];
  const names = food.entry.own || food.isRefined ? [] : [food.terms, name, ...otherwiseCooked];
  const match = names
    .map((words) =>
      matchFood(
        [...terms, ...words].map((term) => ({ term })),
        catalogues,
      ),
    )
    .find((found) => found?.misfit <= CLOSE_FIT);
  if (match) return { ...food, entry: match.entry, isRefined: match.entry !== food.entry };
  const lighter = lighterThan(food.entry, terms[0], catalogues.at(-1));
  if (lighter) return { ...food, entry: lighter, isRefined: true };
  return { ...food, isDoubtful: food.isDoubtful || type === 'variant' };
}

/** Alone, "wholemeal" is bread; before pita or pasta it is only a kind. */
const isGrain = (part, food) =>
  part?.type === 'food' &&
  part.terms.every(isQualifier) &&
  !/ingredient|topping/.test(food.entry.kind);

/** "A decaf" is a food itself. A word that matters but describes nothing is shown to her. */
function standingAlone(part, foodBefore, catalogues) {
  const match = part.type === 'variant' && matchFood([{ term: part.terms[0] }], catalogues);
  if (match) return { ...part, ...match, type: 'food' };
  const isLost = !foodBefore && (part.type === 'variant' || part.isMended);
  return isLost ? { ...part, type: 'unknown' } : part;
}

/** "I baked six ounces of" comes before baked cod. */
function cookingVerbAt(before) {
  const amountAt = before.findLastIndex(({ terms }) => terms[0] !== 'of');
  const isHerDoing = before[amountAt - 2]?.terms[0] === 'i' && isModifying(before[amountAt - 1]);
  return isHerDoing && before[amountAt].amount ? amountAt - 1 : -1;
}

export function withModifiers(parts, catalogues) {
  const merged = [];
  for (const part of parts) {
    let food = part;
    while (food.type === 'food' && (isModifying(merged.at(-1)) || isGrain(merged.at(-1), food))) {
      if (FOLLOWS_ITS_FOOD.test(merged.at(-1).lastWord)) break;
      const modifier = merged.pop();
      food = { ...modified(food, modifier, catalogues), start: modifier.start };
      // In "light strawberry jam" the word is meant for the jam.
      if (modifier.type === 'variant') [food.variant] = modifier.terms;
    }
    const verbAt = food.type === 'food' ? cookingVerbAt(merged) : -1;
    if (verbAt >= 0) food = modified(food, ...merged.splice(verbAt, 1), catalogues);
    merged.push(food);
  }

  // One with no food after it speaks of the food before: "75 g pasta dry", "Coke, the diet one".
  let lastFoodAt = -1;
  merged.forEach((part, at) => {
    const opensAnother = part.amount?.leads && merged[at - 1]?.terms[0] === 'and';
    if (isModifying(part)) {
      const food = merged[lastFoodAt] && modified(merged[lastFoodAt], part, catalogues);
      if (!food?.isRefined && !NAMES_NO_FOOD.test(merged[at - 1]?.terms[0]))
        merged[at] = standingAlone(part, food, catalogues);
      if (food && isModifying(merged[at])) merged[lastFoodAt] = food;
    }
    if (merged[at].type === 'food') lastFoodAt = at;
    else if (opensAnother || /stop|negation|unknown/.test(part.type)) lastFoodAt = -1;
  });
  return merged;
}
