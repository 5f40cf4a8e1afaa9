// Joins foods that only say what is in a dish to that dish: "leek and potato soup" is one item.
import { FILLED_DISHES, JOINERS } from '../lexicon/food-words.js';
import { termSet } from '../words.js';
import { isDishWord } from './food-match.js';

const EATEN_BESIDE = termSet('toast bread rice pita naan chips fries coffee wine beer');

function headOf({ terms }) {
  const joinerAt = terms.findIndex((term) => JOINERS.has(term) && term !== 'and');
  return joinerAt > 0 ? terms.slice(0, joinerAt) : terms;
}

const couldFlavour = (part) =>
  part?.type === 'food' &&
  !part.isPlural &&
  !part.entry.own &&
  !isDishWord(part.terms.at(-1)) &&
  !EATEN_BESIDE.has(part.terms.at(-1));

const isIngredient = (part) => couldFlavour(part) && part.entry.kind === 'ingredient';

/** How many of the parts just before a dish belong to its name. */
function fillingLength(before, dish, table) {
  const head = headOf(dish);
  const noun = head.at(-1);
  const last = before.at(-1);
  const isAlreadyInIt =
    isIngredient(last) && last.terms.every((term) => dish.entry.names[0].includes(term));
  if (isAlreadyInIt) return 1;
  if (head.length === 1) return isDishWord(noun) && couldFlavour(last) ? 1 : 0;

  const opensWithFilling = dish.hasFilling || table.byPhrase.get(head[0])?.kind === 'ingredient';
  if (!FILLED_DISHES.has(noun) || !opensWithFilling) return 0;
  if (isIngredient(last)) return 1;
  // "150 g salmon and potato salad" is two foods; "a tomato and feta salad" is one.
  const isBeside = noun === 'salad' && before.at(-2)?.entry && !dish.hasFilling;
  return last?.terms[0] === 'and' && isIngredient(before.at(-2)) && !isBeside ? 2 : 0;
}

function filled(dish, filling, table) {
  const [main] = filling;
  const ofThatKind = table.byPhrase.get(`${main.terms.at(-1)} ${headOf(dish).at(-1)}`);
  return {
    ...dish,
    entry: (headOf(dish) === dish.terms && ofThatKind) || dish.entry,
    terms: [...filling, dish].flatMap(({ terms }) => terms),
    start: main.start,
    hasFilling: true,
    isMended: dish.isMended || main.isMended,
    isDoubtful: dish.isDoubtful || FILLED_DISHES.has(headOf(dish).at(-1)),
  };
}

export function withFillings(parts, table) {
  const merged = [];
  for (const part of parts) {
    let dish = part;
    while (dish.type === 'food') {
      const length = fillingLength(merged, dish, table);
      if (length === 0) break;
      dish = filled(dish, merged.splice(-length), table);
    }
    merged.push(dish);
  }
  return merged;
}
