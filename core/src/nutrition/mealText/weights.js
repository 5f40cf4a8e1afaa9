// Turns "2 large slices" of a food into grams, and says which portion it counted.
import { memoize } from '../../memoize/index.js';
import { GRAMS_PER_ML, GROUPS, PIECE_GRAMS } from '../lexicon/dishes.js';
import { ML, SIZES, UNITS } from '../lexicon/units.js';
import { termSet, termsOf } from '../words.js';

// Counted by the slice or piece, yet "a pizza" and "half a baguette" speak of the whole.
const WHOLES = termSet('pizza roll baguette');
const MIN_BARE_WEIGHT = 25;
const HANDFUL = { richAboveKcal: 250, rich: 28 };
const MAX_HELPINGS = 2;
const MIN_PIECES = 4;
const MAX_PIECES = 30;
// The least share of a serving that "a few", or her share, can be.
const A_FEW = 0.4;
// A weight is that of each piece if it is nearer to one piece's than to all of theirs, by this power.
const NEARER_TO_ONE = 0.65;
const A_HELPING = /serving|pack|plate|bowl|portion|basket|meal|order|\bbag|katori/;

const termsOfLabel = memoize(termsOf);

/** "1 cup, pieces" is a cup and no piece. */
function says({ label }, word) {
  const terms = termsOfLabel(label);
  return terms[1] === 'cup' ? word === 'cup' : terms.includes(word);
}

/** The portions that bear the first of these words that any bears. */
const labelled = (portions, words) =>
  words
    .map((word) => portions.filter((portion) => says(portion, word)))
    .find((found) => found.length > 0) ?? [];

const portionsIn = (food, unit) =>
  labelled(food.portions, [unit, ...(UNITS.get(unit)?.labels ?? [])]);

export const hasPortion = (food, unit) => portionsIn(food, unit).length > 0;

export const servingOf = (food) => ({ label: '1 serving', grams: food.servingGrams });

const isUsualSize = ({ label }) =>
  termsOfLabel(label).every((term) => (SIZES.get(term)?.factor ?? 1) === 1);

/** The one of these portions that is of this size, or else `usual` made larger or smaller. */
function sized(portions, size, usual = portions.find(isUsualSize) ?? portions[0]) {
  const { labels = [], factor = 1 } = SIZES.get(size) ?? {};
  // A "large pack" is no large biscuit.
  const fits = ({ grams }) => grams < 1.8 * factor * usual.grams || A_HELPING.test(usual.label);
  const match = labelled(portions, labels).find(fits);
  if (match || factor === 1) return match ?? usual;
  const word = factor < 1 ? 'small' : 'large';
  const label = usual.label.replace(/^1 (?:medium |regular )?/, `1 ${word} `);
  return { label, grams: usual.grams * factor };
}

/** One piece of a food that is served by the plate or the pack. Nobody has five plates of it. */
function pieceOf({ portions, group }) {
  if (!A_HELPING.test(portions[0].label) || !(group in PIECE_GRAMS)) return undefined;
  const grams = Math.min(PIECE_GRAMS[group], portions[0].grams / MIN_PIECES);
  return (
    labelled(portions, ['piece', 'mini', 'slice'])[0] ?? { label: '1 piece', grams, isGuess: true }
  );
}

/** What a bare number counts: "2 eggs", "half a pizza", "a three egg omelette". */
function countedPortion({ count = 1, size, unit }, { food, terms, words, isPlural }) {
  const [counted] = food.portions;
  // Half a cake is half a slice, where a quarter is of the whole.
  const isOfAWhole =
    count < (food.group === 'sweet' && says(counted, 'slice') ? 0.5 : 1) || size === 'whole';
  const noun =
    (count <= 1 && terms.findLast(WHOLES.has, WHOLES)) ||
    (isOfAWhole && terms.at(-1) === 'chicken' && 'chicken');
  // "1 cabbage" is no leaf.
  const isOnePlant =
    count === 1 && /^vegetable .*(?:leaf|floret|piece)/.test(`${food.group} ${counted.label}`);
  const uncut = food.portions.filter(({ label }) => !/piece|fish|mini/.test(label));
  const named = labelled(uncut, [
    unit,
    count > 1 && words?.[0].term === 'egg' && 'egg',
    noun,
    ...(isOfAWhole || isOnePlant ? ['whole', 'head'] : []),
  ]);
  if (named.length > 0) return sized(named, size);

  // "Half the fries" and "a small popcorn" speak of a serving, not of one fry or kernel.
  const most = isPlural ? 1 : count < 1 || size ? MAX_HELPINGS : MAX_PIECES;
  const serving = count <= 1 && food.servingGrams > most * counted.grams && servingOf(food);
  const areMany = count > (hasPortion(food, 'piece') ? 1 : MAX_HELPINGS);
  const sameCut = food.portions.filter((each) => says(each, 'slice') === says(counted, 'slice'));
  return sized(sameCut, size, serving || (areMany && pieceOf(food)) || counted);
}

/** The weight of a unit that is not among the food's own portions. */
function gramsOfUnit(unit, { group, portions, servingGrams, per100g }) {
  const { grams, ml, servings, ofADish } = UNITS.get(unit);
  const isDish = GROUPS.composite.has(group) || /sweet|egg/.test(group);
  if (isDish && (ofADish || unit === 'slice')) return ofADish ?? portions[0].grams;
  if (!ml || (grams && !GROUPS.drink.has(group)))
    return grams ?? (servings ? servings * servingGrams : portions[0].grams);

  const measures = ml < 60 ? ['tablespoon', 'teaspoon', 'floz', 'cup'] : Object.keys(ML);
  // A café's cup is no measure.
  const [measured] = GROUPS.drink.has(group) ? [] : labelled(portions, measures);
  const gramsPerMl = measured && measured.grams / ML[termsOfLabel(measured.label)[1]];
  const byVolume = ml * (gramsPerMl || (GRAMS_PER_ML[group] ?? 1));
  if (unit === 'handful' && per100g.kcal > HANDFUL.richAboveKcal) return HANDFUL.rich;
  if (unit !== 'bowl' && unit !== 'plate') return byVolume;
  const most = (group === 'cereal' ? 1 : MAX_HELPINGS) * servingGrams;
  return Math.max(servingGrams, Math.min(byVolume, most));
}

function unitPortion({ count, unit, size }, food) {
  const isAPiece =
    /piece|ball|slice|skewer|chunk/.test(unit) && count > 1 && !hasPortion(food, unit);
  const own = isAPiece ? [pieceOf(food)].filter(Boolean) : portionsIn(food, unit);
  const { servings, grams, ml, loose } = UNITS.get(unit);
  // Half a pack is of a large one. With no word for its size, a bag of snacks is the small one.
  const large = servings && own.find((each) => says(each, 'large'));
  if (large && (count < 1 || size === 'whole')) return large;
  const likely =
    servings && !size ? own.filter((each) => each !== large && !says(each, 'medium')) : own;
  const general = { label: `1 ${unit}`, grams: gramsOfUnit(unit, food) };
  const isUnknown = own.length === 0 && unit !== 'piece' && (food.isWeighedRaw || !(grams || ml));
  const isGuess = isUnknown || (loose && !says(food.portions[0], unit));
  return { isGuess, ...sized(likely.length > 0 ? likely : [general], size) };
}

function exactWeight({ count = 1, orEach, unit, pieces, isGuess }, each) {
  const { food, isPlural } = each;
  // "1 200 g steak" is one steak, and "1 200 g potatoes" are 1,200 g.
  const isOneThing =
    orEach >= 100 && unit === 'g' && !isPlural && GROUPS.soldByThePiece.has(food.group);
  const measure = unit === 'oz' && GROUPS.drink.has(food.group) ? 'floz' : unit;
  const grams = gramsOfUnit(measure, food) * (isOneThing ? orEach : count);
  // "3 beers 500 ml" gives the size of each, and "3 eggs 150 g" that of them all.
  const isOfEach = pieces && grams * pieces.count ** NEARER_TO_ONE < weigh(pieces, each).grams;
  return {
    grams: isOfEach ? grams * pieces.count : grams,
    isGuess: isGuess || isOfEach || orEach >= 100 || food.isWeighedRaw,
  };
}

/** An amount of a food as `{ grams, portion, isGuess }`. A weight or volume has no portion. */
export function weigh(amount, each) {
  const [{ count = 1, unit }, { food }] = [amount, each];
  if (UNITS.get(unit)?.exact) return exactWeight(amount, each);
  // Neither "latte, 2 shots" nor "apple slices" says how much.
  const isStrength = unit === 'shot' && food.group === 'cafe' && food.servingGrams > 100;
  if (isStrength || (amount.isPlural && !amount.count))
    return { grams: food.servingGrams, portion: servingOf(food), isGuess: true };

  // "Two bits of toast" are two toasts.
  const isCounted = !UNITS.has(unit) || unit === 'item' || (unit === 'bit' && count > 1);
  const portion = isCounted ? countedPortion(amount, each) : unitPortion(amount, food);
  const isByTheServing = isCounted && says(portion, 'serving') && !food.own;
  // "Rice 150" leaves out the grams, where "150 almonds" counts.
  if (count >= MIN_BARE_WEIGHT && !unit && (isByTheServing || !each.isPlural))
    return { grams: count, isGuess: true };
  // "A few chips" are more than three, and what four people share is more than one serving.
  if (isCounted && amount.isAFew && count * portion.grams < A_FEW * food.servingGrams)
    return { grams: A_FEW * food.servingGrams, isGuess: true };
  const isGuess = amount.isGuess || portion.isGuess || (isByTheServing && !amount.size);
  return { grams: count * portion.grams, portion, isGuess };
}
