// Gives each food the describing words that did not fit into its name.
import { matchFood } from './food-match.js';

const CLOSE_FIT = 0.5;

export const isModifying = (part) => part?.type === 'descriptor' || part?.type === 'variant';

/** "Boiled king prawns" are boiled prawns. A variant that the table lacks makes the food a guess. */
function modified(food, { type, terms }, catalogues) {
  const tokens = [...terms, ...food.terms].map((term) => ({ term }));
  const match = !food.entry.own && !food.isRefined && matchFood(tokens, catalogues);
  if (match?.misfit <= CLOSE_FIT)
    return { ...food, entry: match.entry, isRefined: match.entry !== food.entry };
  return { ...food, isDoubtful: food.isDoubtful || type === 'variant' };
}

export function withModifiers(parts, catalogues) {
  const merged = [];
  for (const part of parts) {
    let food = part;
    while (food.type === 'food' && isModifying(merged.at(-1))) {
      const modifier = merged.pop();
      food = { ...modified(food, modifier, catalogues), start: modifier.start };
    }
    merged.push(food);
  }

  // One with no food after it speaks of the food before: "75 g pasta dry", "Coke, the diet one".
  let lastFoodAt = -1;
  merged.forEach((part, at) => {
    if (part.type === 'food') lastFoodAt = at;
    else if (/stop|negation|unknown/.test(part.type)) lastFoodAt = -1;
    else if (isModifying(part) && lastFoodAt >= 0)
      merged[lastFoodAt] = modified(merged[lastFoodAt], part, catalogues);
  });
  return merged;
}
