// Checks the figures that a model gave for a photo. The model saw the plate and the table did not,
// so the table only settles figures that contradict each other or the laws of food.
import { RANGES } from '../input/index.js';
import { energyOf } from '../meals/index.js';
import { KJ_PER_KCAL, roundToTenth } from '../units/index.js';
import { GUESS, isLoggable, rounded, scaled } from './items.js';
import { isOddlyLight, weightOfCount } from './replyCounts.js';
import {
  agrees,
  FIGURES,
  figuresOf,
  fitIn,
  gap,
  isNear,
  kcalFit,
  macrosFit,
  MAX_KCAL_PER_GRAM,
} from './replyFigures.js';
import { lookUpName } from './replyLookUp.js';
import { cleanName } from './replyNames.js';
import { arePer100g, seemPer100g } from './replyPer100g.js';

const MIXED_DISH_PER_100G = { kcal: 150, proteinG: 7.5, carbsG: 16.5, fatG: 6 };
const UNNAMED = 'Food';
const MAY_HAVE_NO_ENERGY = /sweetener|stevia|itol\b|allulose|monk fruit|\b(?:tea|soda)\b/i;
const RICH_IN_FIBRE = /bran\b|fib(?:re|er)|sugar.free|low.carb|keto|konjac|psyllium/i;
// Drying makes a tomato 13 times as rich, and cooking makes oats 6 times as light.
const WIDEST_RANGE = { above: 15, below: 8 };
// Recipes differ, but seldom by more than this.
const USUAL_RANGE = 2;
// More than one person is usually served of one thing.
const HUGE = { grams: 1500, kcal: 2500 };

function lookUp(name) {
  const known = lookUpName(name);
  return {
    ...known,
    per100g: known.food?.per100g,
    roughly: known.nearest?.per100g ?? MIXED_DISH_PER_100G,
    isRichInFibre: RICH_IN_FIBRE.test(name),
    mayHaveNoEnergy: MAY_HAVE_NO_ENERGY.test(name),
  };
}

/** No energy in a banana, or a cake's worth in a cucumber. */
function cannotBeThatFood({ kcal }, expected, { isBasic, mayHaveNoEnergy }) {
  if (mayHaveNoEnergy) return false;
  if (kcal === 0) return expected.kcal > 25;
  const times = kcal > expected.kcal ? WIDEST_RANGE.above : WIDEST_RANGE.below;
  return isBasic && gap(kcal, expected.kcal) > Math.log(times);
}

/** Figures that agree with each other may still not be those of this weight. */
function forTheWeight(figures, grams, known) {
  const { per100g, roughly } = known;
  const fromTable = per100g && scaled(per100g, grams / 100);
  if (fitIn(figures, grams))
    return fromTable && cannotBeThatFood(figures, fromTable, known) ? fromTable : figures;
  return fromTable ?? scaled(fitIn(figures, 100) ? figures : roughly, grams / 100);
}

/** Alcohol has energy that no macro shows; fibre and polyols have less than other carbohydrate. */
function isExplained(figures, grams, { per100g, hasAlcohol, isRichInFibre, mayHaveNoEnergy }) {
  const { kcal, proteinG, carbsG, fatG } = figures;
  const energy = energyOf(figures);
  const expected = per100g && scaled(per100g, grams / 100);
  if (kcal < energy) {
    if (mayHaveNoEnergy && carbsG > grams / 2) return true;
    const withoutCarbs = 0.85 * (energy - 4 * carbsG);
    if (!expected || isRichInFibre) return kcal > 0 && kcal >= withoutCarbs + carbsG;
    return gap(kcal, expected.kcal) < 0.3 && gap(energy, energyOf(expected)) < 0.4;
  }
  const fromKj = kcal / KJ_PER_KCAL;
  const couldBeADrink =
    hasAlcohol || (!per100g && proteinG + fatG < 1 && !isNear(fromKj, energy, 0.12, 1));
  // A strong cocktail can be four times the table's. Read as kJ, it would have no alcohol left.
  const isInKj =
    expected &&
    gap(fromKj, expected.kcal) < 0.3 &&
    fromKj - energy > (expected.kcal - energyOf(expected)) / 2;
  return couldBeADrink && !isInKj && kcal - energy <= MAX_KCAL_PER_GRAM.spirit * grams;
}

/** The energy and the macros disagree, so one of them is kept and the other made to fit it. */
function reconciled(figures, grams, { per100g, roughly, hasAlcohol }) {
  const { kcal } = figures;
  const energy = energyOf(figures);
  const expected = (roughly.kcal * grams) / 100;
  const isCloser = (one, other) => gap(one, expected) < gap(other, expected);
  const macrosAreUsable = macrosFit(figures, grams) && energy > 0;
  const kcalIsUsable = kcalFit(kcal, grams) && kcal > 0;

  const fromKj = kcal / KJ_PER_KCAL;
  const isInKj =
    macrosAreUsable && !hasAlcohol
      ? agrees(fromKj, figures) && !(per100g && gap(kcal, expected) < 0.3)
      : Boolean(per100g) && gap(fromKj, expected) < 0.3;
  if (isInKj && (macrosAreUsable || hasAlcohol)) return { ...figures, kcal: fromKj };
  if (macrosAreUsable && !(kcalIsUsable && isCloser(kcal, energy)))
    return { ...figures, kcal: energy };

  const ownShape = energy > 0 ? { ...figures, kcal: energy } : MIXED_DISH_PER_100G;
  const shape = per100g?.kcal > 0 ? per100g : ownShape;
  if (isInKj || kcalIsUsable) return scaled(shape, (isInKj ? fromKj : kcal) / shape.kcal);
  return scaled(roughly, grams / 100);
}

/** A weight that cannot be logged is worked out again from the energy. */
function weightFrom(figures, { per100g }) {
  const energy = figures.kcal || energyOf(figures);
  const grams = (100 * energy) / (per100g?.kcal || MIXED_DISH_PER_100G.kcal) || 100;
  return roundToTenth(Math.min(RANGES.grams.max, Math.max(RANGES.grams.min, grams)));
}

/** The weight of an item, and the figures given for that weight. */
function weighed(item, given, known) {
  const counted = macrosFit(given, item.grams) && weightOfCount(item, known);
  if (counted) return [counted, scaled(known.per100g, counted / 100)];

  const fromEnergy = weightFrom(given, known);
  // A banana of "1" gram and 105 kcal is one banana.
  const pieceGrams = known.food?.portions[0].grams;
  const isLight = isOddlyLight(item.grams, known.food);
  const fitsPieces = isNear(item.grams * pieceGrams, fromEnergy, 0.4, 0);
  const mayBePer100g = isNear(given.kcal, known.per100g?.kcal, 0.25, 0);
  const isACount =
    !macrosFit(given, item.grams) &&
    (fitsPieces ? isLight || pieceGrams > 40 : isLight && !mayBePer100g);
  return [isLoggable(item.grams) && !isACount ? item.grams : fromEnergy, given];
}

/** Possible as it stands, but worth her look. */
function isOdd(figures, grams, { per100g, nearest }) {
  const isUnlikeTable =
    per100g && gap(figures.kcal, (per100g.kcal * grams) / 100) > Math.log(USUAL_RANGE);
  return (
    isUnlikeTable ||
    seemPer100g(figures, grams, nearest?.per100g) ||
    isOddlyLight(grams, nearest) ||
    grams > HUGE.grams ||
    figures.kcal > HUGE.kcal
  );
}

/** An item with a weight that can be logged, and `coherent` figures that agree with each other. */
function madeCoherent(item) {
  const name = cleanName(item.name) || UNNAMED;
  const known = lookUp(name);
  const [grams, given] = weighed(item, figuresOf(item), known);
  const isCoherent = agrees(given.kcal, given) || isExplained(given, grams, known);
  const coherent = isCoherent ? given : reconciled(given, grams, known);
  // By the model's own macros: any that were taken from the table would be sure to match it.
  const isPer100g = arePer100g({ ...given, kcal: coherent.kcal }, grams, known.per100g);
  return { item, name, known, grams, coherent, isPer100g };
}

function checked({ item, name, known, grams, coherent, isPer100g }, replyHasPer100g) {
  const figures =
    isPer100g || (replyHasPer100g && seemPer100g(coherent, grams, known.per100g))
      ? scaled(coherent, grams / 100)
      : forTheWeight(coherent, grams, known);
  const isSound = grams === item.grams && FIGURES.every((key) => figures[key] === item[key]);
  const isSure = isSound && known.nearest && !replyHasPer100g && !isOdd(figures, grams, known);
  const said = item.confidence >= 0 && item.confidence <= 1 ? item.confidence : undefined;
  const confidence = isSure ? said : Math.min(said ?? GUESS, GUESS);
  return {
    name,
    grams,
    ...(isSound ? figures : rounded(figures)),
    ...(Number.isFinite(confidence) && { confidence }),
    // Nothing here can tell a rare dish from a made-up word, but she can.
    ...(!known.nearest && { doubts: ['food'] }),
  };
}

/** A model's items with sound figures kept and impossible ones repaired, and marked as guesses. */
export function checkMealReply(items) {
  const all = items.map(madeCoherent);
  // A model that gave one item's figures for 100 g has probably done so for the others.
  const replyHasPer100g = all.some(({ isPer100g }) => isPer100g);
  return all.map((one) => checked(one, replyHasPer100g));
}
