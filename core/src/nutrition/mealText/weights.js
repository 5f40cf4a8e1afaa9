// Turns "2 large slices" of a food into grams, and says which portion it counted.
import { memoize } from '../../memoize/index.js';
import { GRAMS_PER_ML, GROUPS, PIECE_GRAMS } from '../lexicon/dishes.js';
import { ML, SIZES, UNITS } from '../lexicon/units.js';
import { termSet, termsOf } from '../words.js';

// Counted by the slice or piece, yet "a pizza" and "half a baguette" speak of the whole.
const WHOLES = termSet('pizza roll baguette');
const MIN_BARE_WEIGHT = 25;
// Beans and vegetables are drained.
const TIN_GRAMS = { whole: 400, drained: 240 };
const HANDFUL = { richAboveKcal: 250, rich: 28, least: 20 };
const MAX_SERVINGS_IN_A_BOWL = 2;
const HEAPED_SPOON_GRAMS = 18;
const MAX_HELPINGS = 2;
const MIN_PIECES = 4;
const MAX_PIECE_KCAL = 380;
// The least share of a serving that "a few" can be.
const A_FEW = 0.4;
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

function gramsPerMl({ portions, group }, ml) {
  const nearestFirst = ml < 60 ? ['tablespoon', 'teaspoon', 'floz', 'cup'] : Object.keys(ML);
  for (const unit of nearestFirst) {
    const portion = portions.find(({ label }) => termsOfLabel(label)[1] === unit);
    if (portion) return portion.grams / ML[unit];
  }
  return GRAMS_PER_ML[group] ?? 1;
}

const isOddSize = ({ label }) =>
  termsOfLabel(label).some((term) => SIZES.has(term) && SIZES.get(term).factor !== 1);

/** The one of these portions that is of this size, or else `usual` made larger or smaller. */
function sized(portions, size, usual = portions.find((each) => !isOddSize(each)) ?? portions[0]) {
  const { labels = [], factor = 1 } = SIZES.get(size) ?? {};
  const [match] = labelled(portions, labels);
  if (match || factor === 1) return match ?? usual;
  const label = usual.label.replace(
    /^1 (?:medium |regular )?/,
    factor < 1 ? '1 small ' : '1 large ',
  );
  return { label, grams: usual.grams * factor };
}

/** One piece of a food that is served by the plate or the pack. Nobody has five plates of it. */
function pieceOf({ portions, group, own, per100g }, unit) {
  const [{ label, grams: whole }] = portions;
  const isCutUp = unit && group === 'dish' && whole * per100g.kcal > 100 * MAX_PIECE_KCAL;
  if (!(isCutUp || A_HELPING.test(label)) || !(group in PIECE_GRAMS) || own) return undefined;
  const grams = Math.min(PIECE_GRAMS[group], whole / MIN_PIECES);
  return (
    labelled(portions, ['piece', 'mini', 'slice'])[0] ?? { label: '1 piece', grams, isGuess: true }
  );
}

/** What a bare number counts: "2 eggs", "half a pizza". */
function countedPortion({ count = 1, size, start }, part) {
  const { food, terms, isPlural, countsEggs } = part;
  const [counted] = food.portions;
  const noun = terms[0] === 'pizza' ? 'pizza' : terms.at(-1);
  const isWhole =
    (WHOLES.has(noun) || (noun === 'chicken' && (count < 1 || size === 'whole'))) &&
    count <= (isPlural ? 2 : 1);
  // "A three egg omelette" counts eggs.
  const words = [
    count > 1 && countsEggs && 'egg',
    isWhole && noun,
    (count < 1 || size === 'whole') && 'whole',
  ];
  const uncut = food.portions.filter(
    (each) => !['piece', 'fish', 'mini'].some((word) => says(each, word)),
  );
  const named = size === 'mini' ? [] : labelled(uncut, words);
  if (named.length > 0) return sized(named, size);

  // "Half the fries" and "a small popcorn" speak of a serving, not of one fry or kernel.
  const pieces = food.servingGrams / counted.grams;
  const isMorsel =
    count < 1
      ? pieces > (isPlural || start > part.start ? 1 : 2) && (isPlural || food.group !== 'sweet')
      : count === 1 && pieces > (isPlural ? 3 : 100);
  const piece = count > MAX_HELPINGS ? pieceOf(food) : undefined;
  const sameCut = food.portions.filter((each) => says(each, 'slice') === says(counted, 'slice'));
  return sized(sameCut, size, isMorsel ? servingOf(food) : (piece ?? counted));
}

/** The weight of a unit that is not among the food's own portions. */
function gramsOfUnit(unit, food) {
  const { grams, ml, servings } = UNITS.get(unit);
  const { group, portions, servingGrams, per100g } = food;
  const isDish = GROUPS.composite.has(group);
  if (unit === 'slice' && (isDish || group === 'sweet')) return portions[0].grams;
  if (!ml) return grams ?? (servings ? servings * servingGrams : portions[0].grams);

  if (/^spoon/.test(unit) && (isDish || group === 'sweet')) return HEAPED_SPOON_GRAMS;
  const byVolume = ml * gramsPerMl(food, ml);
  if (/^(?:can|tin)$/.test(unit) && !GROUPS.drink.has(group))
    return isDish ? TIN_GRAMS.whole : TIN_GRAMS.drained;
  if (unit === 'handful')
    return per100g.kcal > HANDFUL.richAboveKcal ? HANDFUL.rich : Math.max(HANDFUL.least, byVolume);
  if (unit === 'carton' && group === 'dish') return servingGrams;
  if (unit !== 'bowl' && unit !== 'plate') return byVolume;
  if (group === 'cereal' || (isDish && !hasPortion(food, 'cup'))) return servingGrams;
  return Math.max(servingGrams, Math.min(byVolume, MAX_SERVINGS_IN_A_BOWL * servingGrams));
}

function unitPortion({ count, unit, size }, food) {
  const piece = /^(?:piece|ball)$/.test(unit) && count > 1 && pieceOf(food, unit);
  if (piece) return sized([piece], size);
  const isPack = Boolean(UNITS.get(unit).servings);
  // Half a pack is of a large one. With no word for its size, a bag of snacks is the small one.
  const isShared = isPack && (count < 1 || size === 'whole');
  const own = portionsIn(food, unit).filter(
    (each) => !isPack || isShared || size || !says(each, 'large'),
  );
  const [implied] = labelled(own, [
    isShared && 'large',
    !size && own.some((each) => says(each, 'bag')) && 'small',
  ]);
  // "A fun size pack" of something whose portions go only by their sizes.
  const goesBySize = /mini|funsize|jumbo/.test(size) && (unit === 'bar' || isPack);
  const [ofThatSize] = goesBySize ? labelled(food.portions, SIZES.get(size).labels) : [];
  return (
    implied ??
    ofThatSize ??
    sized(own.length > 0 ? own : [{ label: `1 ${unit}`, grams: gramsOfUnit(unit, food) }], size)
  );
}

function exactWeight({ count, orCount, unit, isGuess }, { food, isPlural }) {
  const one = gramsOfUnit(unit === 'oz' && GROUPS.drink.has(food.group) ? 'floz' : unit, food);
  // "1 200 g steak" is one steak, and "1 200 g potatoes" are 1,200 g.
  const isOfThatWeight = ({ label, grams }) =>
    !/cup|serving|glass/.test(label) && Math.abs(Math.log((count * one) / grams)) < 0.3;
  const isOneThing = !isPlural && food.portions.some(isOfThatWeight);
  return {
    grams: one * (orCount && !isOneThing ? orCount : count),
    isGuess: isGuess || food.isWeighedRaw,
  };
}

/** An amount of a part's food as `{ grams, portion, isGuess }`. A weight or volume has no portion. */
export function weigh(amount, part) {
  const { count = 1, unit } = amount;
  const { food } = part;
  const { exact, loose, grams, ml } = UNITS.get(unit) ?? {};
  if (exact) return exactWeight({ ...amount, count }, part);

  // Neither "latte, 2 shots" nor "apple slices" says how much.
  const isStrength = unit === 'shot' && food.group === 'cafe' && food.servingGrams > 100;
  if (isStrength || (unit && amount.isPlural && amount.count === undefined))
    return { grams: food.servingGrams, portion: servingOf(food), isGuess: true };

  // "Two bits of toast" are two toasts.
  if (unit && unit !== 'item' && !(unit === 'bit' && count > 1)) {
    const portion = unitPortion(amount, food);
    const hasNoWeight =
      unit !== 'piece' && (food.isWeighedRaw || !(grams || ml)) && !hasPortion(food, unit);
    const isLoose = loose && !says(food.portions[0], unit);
    const isGuess = amount.isGuess || portion.isGuess || isLoose || hasNoWeight;
    return { grams: count * portion.grams, portion, isGuess };
  }

  const portion = countedPortion(amount, part);
  const isByTheServing = says(portion, 'serving') && !food.own;
  // "Rice 150" leaves out the grams, where "150 almonds" counts.
  if (count >= MIN_BARE_WEIGHT && !amount.trails && !unit && (isByTheServing || !part.isPlural))
    return { grams: count, isGuess: true };
  // "A few chips" are more than three.
  if (amount.isAFew && count * portion.grams < A_FEW * food.servingGrams)
    return { grams: A_FEW * food.servingGrams, isGuess: true };
  const isGuess = amount.isGuess || portion.isGuess || (isByTheServing && !amount.size);
  return { grams: count * portion.grams, portion, isGuess };
}
