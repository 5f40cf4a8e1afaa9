// Whether a model's reply is a meal at all. Repairs would make any gibberish look like one, so each
// item needs evidence first: the table knows its name, or its own figures make sense.
import { RANGES } from '../input/index.js';
import { energyOf } from '../meals/index.js';
import { KJ_PER_KCAL } from '../units/index.js';
import { isLoggable } from './items.js';
import {
  agrees,
  FIGURES,
  figuresOf,
  fitIn,
  isFigure,
  isNear,
  MAX_KCAL_PER_GRAM,
} from './replyFigures.js';
import { lookUpName } from './replyLookUp.js';
import { cleanName, isAName, isEverydayEnglish, isOnlyInitials } from './replyNames.js';

const MIN_DISH = { grams: 10, kcal: 20, unweighedKcal: 100 };
// Well past any slip of unit or decimal point.
const MAX_FIGURE = 30_000;

// Alcohol has energy that no macro shows, and the macros may be left out.
const mayBeADrink = (figures, grams) =>
  figures.proteinG + figures.fatG < 1 &&
  figures.kcal >= energyOf(figures) &&
  figures.kcal <= MAX_KCAL_PER_GRAM.spirit * grams;

const mayBeFibre = (figures) => agrees(figures.kcal, { ...figures, carbsG: figures.carbsG / 2 });

/** The figures as they would be but for each slip that models make. */
const withoutOneSlip = (figures, grams) => [
  { ...figures, kcal: (figures.kcal * grams) / 100 },
  { ...figures, kcal: figures.kcal / KJ_PER_KCAL },
  { ...figures, kcal: figures.kcal || energyOf(figures) },
  ...FIGURES.flatMap((key) => [0.1, 10].map((by) => ({ ...figures, [key]: figures[key] * by }))),
];

/** Figures that make sense for the weight, or for 100 g: as given, or else after one slip. */
function sensibleFigures(given, grams, maySlip) {
  const most = grams >= MIN_DISH.grams ? Math.max(grams, 100) : RANGES.grams.max;
  const addsUp = agrees(given.kcal, given) || mayBeADrink(given, grams) || mayBeFibre(given);
  // So many slips are tried that one has to fit closely to be more than chance.
  const corrected = withoutOneSlip(given, grams).filter((each) =>
    isNear(each.kcal, energyOf(each), 0.1, 1),
  );
  return [...(addsUp ? [given] : []), ...(maySlip ? corrected : [])].find((figures) =>
    fitIn(figures, most),
  );
}

function isAbout(kcal, { per100g }, grams) {
  const times = (kcal + 5) / ((per100g.kcal * grams) / 100 + 5);
  return Math.max(times, 1 / times) <= 2;
}

/** 'food', 'nonsense', or 'extra' for what makes no meal alone: an unknown herb, or "side". */
function kindOf(item) {
  const { grams } = item;
  const name = cleanName(item.name);
  const wild = FIGURES.filter((key) => !isFigure(item[key]) || item[key] > MAX_FIGURE);
  if (!isAName(name) || !(grams >= 0 && grams <= MAX_FIGURE)) return 'nonsense';
  if (wild.length > 1 || item.confidence < 0 || item.confidence > 100) return 'nonsense';

  const { food, nearest } = lookUpName(name);
  const given = figuresOf(item);
  const sensible = sensibleFigures(given, grams, wild.length === 0);
  const fitsTable =
    nearest && [given.kcal, energyOf(given)].some((kcal) => isAbout(kcal, nearest, grams));
  if (food) {
    const isRepairable = isLoggable(grams)
      ? sensible || fitsTable
      : sensible?.kcal >= MIN_DISH.kcal;
    return isRepairable ? 'food' : 'nonsense';
  }
  if (wild.length > 0 || grams > RANGES.grams.max || isOnlyInitials(name)) return 'nonsense';

  const isWeighed = grams >= MIN_DISH.grams;
  const isSound = given.kcal >= MIN_DISH.kcal / 2 && sensible === given;
  if (isWeighed && (fitsTable || (nearest && isSound))) return 'food';
  if (!sensible) return 'nonsense';
  // With a count for its weight, or none, the rest has to be right as given.
  const isADish = isWeighed
    ? sensible.kcal >= MIN_DISH.kcal
    : given.kcal >= MIN_DISH.unweighedKcal && agrees(given.kcal, given);
  // The table knows the everyday English words for food, so the others name none.
  return isADish && (nearest || !isEverydayEnglish(name)) ? 'food' : 'extra';
}

/** One item of nonsense spoils the reply, since dropping it might drop something that she ate. */
export function isAMeal(items) {
  const kinds = items.map(kindOf);
  return kinds.includes('food') && !kinds.includes('nonsense');
}
