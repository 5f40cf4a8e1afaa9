// Joins foods that stand side by side in one name: "leek and potato soup", "Cheerios cereal".
import { asWords, entriesWithAll, isContent } from '../catalogue.js';
import { misfit, saysWhatItIs } from '../fit.js';
import {
  AISLE_WORDS,
  FILLED_DISHES,
  FLAVOURED_FOODS,
  FLAVOURS,
  JOINERS,
} from '../lexicon/foodWords.js';
import { foodById } from '../table.js';
import { termSet, termsOf } from '../words.js';
import {
  couldFlavour,
  EATEN_BESIDE,
  isNextOnAList,
  isOnlyItsFlavour,
  isSeasoning,
  namesItsKind,
} from './flavours.js';
import { isDishWord } from './foodMatch.js';
import { lighterThan } from './lighter.js';

const CARRIERS = termSet('bagel crepe roll');
const FOODS_IN_THEIR_OWN_RIGHT = termSet(
  'egg sandwich sauce gravy salad fruit nut berry bean pea meatball',
);
const TIES_A_FILLING = termSet('filled covered');
const LACKS_A_WORD = 0.7;
const LOOSEST_KIND = 0.95;

function headOf({ terms }) {
  const joinerAt = terms.findIndex((term) => JOINERS.has(term) && term !== 'and');
  return joinerAt > 0 ? terms.slice(0, joinerAt) : terms;
}

const isIngredient = (part) => couldFlavour(part) && /ingredient|topping/.test(part.entry.kind);

const isBakedIn = ({ entry, terms }, noun, table) =>
  terms.length === 1 && entry.kind !== 'topping' && Boolean(dishWith([terms[0], noun], table));

/** How many of the parts just before a dish belong to its name. */
function fillingLength(before, dish, table, isPunctuated) {
  const head = headOf(dish);
  const noun = head.at(-1);
  const last = before.at(-1);
  if (
    isIngredient(last) &&
    last.terms.every((term) =>
      dish.entry.names.some((name) => name.includes(term) && name.includes(head[0])),
    )
  )
    return 1;
  // "Barbecue chicken" and "drumstick" overlap in the name "chicken drumstick".
  const overlap = `${last?.terms.at(-1)},${dish.terms}`;
  if (couldFlavour(last) && dish.entry.names.some((name) => name.join() === overlap)) return 1;
  if (TIES_A_FILLING.has(last?.terms.join())) return couldFlavour(before.at(-2)) ? 2 : 0;
  if (last?.type === 'food' && last.entry.kind === 'other' && !last.isPlural && !saysWhatItIs(last))
    return 1;
  if (couldFlavour(last) && dish.misfit > LACKS_A_WORD && saysWhatItIs(dish)) return 1;
  if (isNextOnAList(last, dish)) return 0;
  if (isOnlyItsFlavour(last, before.at(-2)) || namesItsKind(last, before.at(-2), dish)) return 1;
  // "Ham and cheese empanada."
  const isItsOtherFilling =
    dish.hasFilling && dish.entry.kind === 'dish' && last?.terms[0] === 'and';
  if (isItsOtherFilling && namesItsKind(before.at(-2), before.at(-3), dish)) return 2;
  if (isSeasoning(last, before.at(-2)) && /ingredient|other/.test(dish.entry.kind)) return 1;
  // A blueberry bagel is a kind of bagel, where a tuna bagel is a bagel and some tuna.
  if (CARRIERS.has(noun) && head.length === 1)
    return couldFlavour(last) && isBakedIn(last, noun, table) ? 1 : 0;
  if (isPunctuated && couldFlavour(last) && !EATEN_BESIDE.has(noun)) return 1;
  if (isDishWord(noun) && couldFlavour(last) && FLAVOURS.has(last.terms.join())) return 1;
  if (head.length === 1) return isDishWord(noun) && noun !== 'water' && couldFlavour(last) ? 1 : 0;

  const opensWithFilling = dish.hasFilling || table.byPhrase.has(head[0]);
  if (!FILLED_DISHES.has(noun) || !opensWithFilling) return 0;
  if (isIngredient(last)) return 1;
  // "Salmon and potato salad" ends in a salad of its own; "tomato and feta salad" does not.
  const isBeside = noun === 'salad' && !dish.hasFilling;
  return last?.terms[0] === 'and' && isIngredient(before.at(-2)) && !isBeside ? 2 : 0;
}

/** The table's nearest dish with all these words, such as chicken pie. */
function dishWith(terms, table) {
  const words = asWords(terms.filter(isContent));
  const [nearest] = entriesWithAll(table, words).sort(
    (a, b) => misfit(a, words) - misfit(b, words),
  );
  return nearest && misfit(nearest, words) <= LOOSEST_KIND ? nearest : undefined;
}

function filled(dish, filling, table) {
  const [main] = filling;
  const noun = headOf(dish).at(-1);
  const isOpenToKinds = isDishWord(noun) && headOf(dish) === dish.terms;
  const named = dishWith([...main.terms, ...dish.terms], table);
  // A cinnamon rice cake is no cinnamon cake, nor a chicken Cobb salad a chicken salad.
  const isPlainDish =
    dish.terms.length === 1 || (FILLED_DISHES.has(noun) && (noun !== 'salad' || dish.hasFilling));
  const nearest = isOpenToKinds && isPlainDish && dishWith([main.terms.at(-1), noun], table);
  const entry = named && named.group === dish.entry.group ? named : nearest || dish.entry;
  return {
    ...dish,
    entry: lighterThan(entry, main.variant, table) ?? entry,
    terms: [...filling, dish].flatMap(({ terms }) => terms),
    start: main.start,
    hasFilling: true,
    isMended: dish.isMended || main.isMended,
    isDoubtful: dish.isDoubtful || !FLAVOURED_FOODS.has(noun),
  };
}

/** Whether `part` only says which aisle the food before it comes from. */
const namesItsAisle = (part, food, table) =>
  part.type === 'food' &&
  food?.type === 'food' &&
  AISLE_WORDS.has(part.terms.join()) &&
  part.entry.names.some(
    (name) => !food.entry.own && table.rowsWith(name.at(-1)).has(food.entry.row),
  );

/** "Sausage patties": the second word is one of the first food's portions. */
const namesItsPortion = (part, food) =>
  (part.type === 'food' || part.type === 'unknown') &&
  food?.type === 'food' &&
  !food.isPlural &&
  !FOODS_IN_THEIR_OWN_RIGHT.has(part.terms.join()) &&
  foodById(food.entry.id)?.portions.some(
    ({ label }) => termsOf(label).at(-1) === part.terms.join(),
  );

/** Whoever marks off all her other foods does not leave two side by side: those are one name. */
function marksOffFoods(parts) {
  const count = (test) => parts.filter(test).length;
  const sideBySide = count(({ type }, at) => type === 'food' && parts[at + 1]?.type === 'food');
  const marks =
    count(({ type }) => type === 'pause' || type === 'stop') +
    count(({ type }) => type === 'chatter') / 2;
  return sideBySide <= 2 && marks >= 2 * sideBySide;
}

export function withFillings(parts, table) {
  const isPunctuated = marksOffFoods(parts);
  const merged = [];
  for (const part of parts) {
    let dish =
      namesItsAisle(part, merged.at(-1), table) || namesItsPortion(part, merged.at(-1))
        ? { ...merged.pop(), isPlural: part.isPlural, lastWord: part.lastWord }
        : part;
    while (dish.type === 'food') {
      const length = fillingLength(merged, dish, table, isPunctuated);
      if (length === 0) break;
      dish = filled(dish, merged.splice(-length), table);
    }
    merged.push(dish);
  }
  return merged;
}
