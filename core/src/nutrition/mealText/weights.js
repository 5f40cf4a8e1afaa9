// Turns "2 large slices" of a food into grams.
import { ML, SIZES, UNITS } from '../lexicon/units.js';
import { stemOf, termSet, termsOf } from '../words.js';
import { isCut, isNumbered } from './amounts.js';

const DRINKS = new Set(['drink', 'brew', 'milk', 'alcohol']);
// Counted by the slice or piece, yet "a pizza" and "half a baguette" speak of the whole.
const WHOLES = termSet('pizza roll baguette');
const SMALLEST_BARE_WEIGHT = 25;
// Beans and vegetables are drained.
const TIN_GRAMS = { dish: 420, ingredient: 240 };
const HEAVIEST_CUT_GRAMS = 450;
const HANDFUL = { richAboveKcal: 250, rich: 28, least: 20 };
const FULLEST_BOWL_SERVINGS = 2;
const MOST_PACKS = 2;
const MOST_LIKELY_SERVINGS = 6;

const labelTerms = new Map();
const termsOfLabel = (label) =>
  labelTerms.get(label) ?? labelTerms.set(label, termsOf(label)).get(label);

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

const isOddSize = (portion) =>
  termsOfLabel(portion.label).some((term) => SIZES.has(term) && SIZES.get(term).factor !== 1);

function gramsPerMl({ portions }, ml) {
  const nearestFirst = ml < 60 ? ['tablespoon', 'teaspoon', 'floz', 'cup'] : Object.keys(ML);
  for (const unit of nearestFirst) {
    const portion = portions.find(({ label }) => termsOfLabel(label)[1] === unit);
    if (portion?.label.startsWith('1 ')) return portion.grams / ML[unit];
  }
  return 1;
}

function sized(portions, size) {
  const [match] = labelled(portions, size?.labels ?? []);
  const usual = portions.find((portion) => !isOddSize(portion)) ?? portions[0];
  return match?.grams ?? usual.grams * (size?.factor ?? 1);
}

function gramsOfOne(amount, { food, terms, lastWord, isPlural, countsEggs }) {
  const { count = 1, size } = amount;
  const [counted] = food.portions;
  const { labels = [], factor = 1 } = SIZES.get(size) ?? {};

  // "A three egg omelette" counts eggs.
  const byEgg =
    countsEggs || (isNumbered(amount) && terms.slice(0, 2).includes('egg')) ? ['egg'] : [];
  const noun = terms[0] === 'pizza' ? 'pizza' : terms.at(-1);
  const isWhole = WHOLES.has(noun) || (noun === 'chicken' && count < 1);
  const asWhole = isWhole && count <= (isPlural ? 2 : 1) ? [noun] : [];
  const uncut = food.portions.filter(
    (portion) => !says(portion, 'piece') && !says(portion, 'fish'),
  );
  const named = labelled(uncut, [...byEgg, ...asWhole, ...(count < 1 ? ['whole'] : [])]);
  // A cinnamon roll's only portion called a roll is the mini one.
  if (named.some((portion) => !says(portion, 'mini'))) return sized(named, SIZES.get(size));

  const sameCut = food.portions.filter(
    (portion) => says(portion, 'slice') === says(counted, 'slice'),
  );
  const [ofThatSize] = labelled(sameCut, labels);
  if (ofThatSize) return ofThatSize.grams;

  // "Half the fries" and "a small popcorn" speak of a serving, not of one fry or kernel.
  const isMorsel = counted.grams < food.servingGrams / (isPlural ? 3 : 100);
  if (count <= 1 && isMorsel) return food.servingGrams * factor;
  // "5 Starburst" are not five packs.
  const [sweet] =
    count > MOST_PACKS && says(counted, 'pack') ? labelled(food.portions, ['piece', 'mini']) : [];
  if (sweet) return sweet.grams;
  const endings = [`1 ${stemOf(lastWord)}`, `1 ${terms.at(-2)} ${terms.at(-1)}`];
  const namesake = food.portions.find(
    ({ label, grams }) => endings.includes(label) && grams <= 2 * counted.grams,
  );
  return (namesake || counted).grams * factor;
}

function gramsOfMeasure(name, { food, entry }) {
  const { grams, ml, servings } = UNITS.get(name);
  const isServedInSlices = entry.kind === 'dish' || /\b(?:cake|tart|gateau)\b/i.test(food.name);
  if (name === 'slice' && isServedInSlices) return food.portions[0].grams;
  if (!ml) return grams ?? (servings ? servings * food.servingGrams : food.portions[0].grams);

  const byVolume = ml * gramsPerMl(food, ml);
  if ((name === 'can' || name === 'tin') && !DRINKS.has(entry.kind))
    return TIN_GRAMS[entry.kind] ?? TIN_GRAMS.dish;
  if (name === 'handful')
    return food.per100g.kcal > HANDFUL.richAboveKcal
      ? HANDFUL.rich
      : Math.max(HANDFUL.least, byVolume);
  if (name !== 'bowl' && name !== 'plate') return byVolume;
  return Math.max(food.servingGrams, Math.min(byVolume, FULLEST_BOWL_SERVINGS * food.servingGrams));
}

function gramsOfUnit(amount, mention) {
  const name = amount.unit === 'oz' && DRINKS.has(mention.entry.kind) ? 'floz' : amount.unit;
  const { exact, ml, servings, labels = [] } = UNITS.get(name);
  const size = amount.sizesItsPieces && (servings || ml) ? undefined : SIZES.get(amount.size);
  // A "square" among cornbread's portions is the whole tin.
  const portions = mention.food.portions.filter(
    ({ grams }) => !isCut(amount) || servings || grams < HEAVIEST_CUT_GRAMS,
  );
  const own = exact ? [] : labelled(portions, [name, ...labels]);
  const [miniPack] =
    /mini|funsize/.test(amount.size) && servings && !amount.sizesItsPieces
      ? labelled(mention.food.portions, ['funsize', 'mini'])
      : [];
  if (miniPack) return miniPack.grams;
  // Snacks come in bags of three sizes, and the one without a word for it is the small one.
  if (!size && own.length > 1 && says(own[0], 'bag')) return sized(own, SIZES.get('small'));
  if (own.length > 0) return sized(own, size);
  // "A king size bar" of something whose portions go only by their sizes.
  const [ofThatSize] = name === 'bar' ? labelled(portions, size?.labels ?? []) : [];
  return ofThatSize?.grams ?? gramsOfMeasure(name, mention) * (size?.factor ?? 1);
}

/** Whether the food is ever had in this unit: bread comes in slices, and soup does not. */
export function suits({ unit }, { food }) {
  const { exact, labels = [] } = UNITS.get(unit) ?? {};
  return !unit || exact || unit in ML || labelled(food.portions, [unit, ...labels]).length > 0;
}

/** The weight of an amount of a mentioned food, and whether it is more guessed than said. */
export function weigh(amount, mention) {
  const { count = 1, unit } = amount;
  // Neither "latte, 2 shots" nor "apple slices" says how much; "two bits of toast" are pieces.
  const isItsStrength = unit === 'shot' && mention.entry.kind === 'brew' && !suits(amount, mention);
  if (isItsStrength || (unit && amount.isPlural && amount.count === undefined))
    return { grams: mention.food.servingGrams, isGuess: true };
  if (unit && !(unit === 'bit' && count > 1)) {
    const { loose, grams, ml } = UNITS.get(unit);
    // A "bar" of something that has no bars was probably another food.
    const hasNoWeight = unit !== 'piece' && !grams && !ml && !suits(amount, mention);
    return { grams: count * gramsOfUnit(amount, mention), isGuess: loose || hasNoWeight };
  }

  const one = gramsOfOne(amount, mention);
  const isByTheServing = says(mention.food.portions[0], 'serving') && !mention.food.own;
  // "Rice 150" leaves out the grams, where "150 almonds" and "60 eggs" count.
  const isBareWeight =
    count >= SMALLEST_BARE_WEIGHT && !amount.trails && (isByTheServing || !mention.isPlural);
  if (isBareWeight) return { grams: count, isGuess: true };
  const isUnlikely = count * one > MOST_LIKELY_SERVINGS * mention.food.servingGrams;
  return { grams: count * one, isGuess: isUnlikely || (isByTheServing && !amount.size) };
}
