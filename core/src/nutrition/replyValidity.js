// Whether a model's reply is a meal at all. Repairs would make any gibberish look like one, so each
// item needs evidence first: the table knows its name, or its own figures make sense.
import { RANGES, TEXT_LIMITS } from '../input/index.js';
import { energyOf } from '../meals/index.js';
import { isLoggable } from './items.js';
import {
  agrees,
  FIGURES,
  figuresOf,
  isFigure,
  kcalFit,
  KJ_PER_KCAL,
  macrosFit,
  MOST_KCAL_PER_GRAM,
} from './replyFigures.js';
import { lookUpName } from './replyLookUp.js';

const NAME_CHARACTERS = /^[\p{L}\p{N}"“'‘][\p{L}\p{M}\p{N}\p{Pd} ,.:;'‘’"“”&%+/()~×®™·、，（）]*$/u;
const SYLLABLE = /[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]/u;
// Three letters or more, with no capital after a small letter and, if Latin, a vowel.
const WORD = /^(?![b-df-hj-np-tv-xzB-DF-HJ-NP-TV-XZ]{4,}$)(?=.{3})\p{Lu}*[\p{Ll}\p{Lo}\p{M}]*$/u;
const INITIALS = /^\P{L}*(?:\p{Lu}{1,4}(?:\P{L}+|$))+$/u;
const PLACEHOLDERS = new Set(
  `a an the of no not none nothing null undefined n food foods item items meal dish drink snack
  name string text value object example sample test placeholder lorem ipsum unknown unidentified
  unclear visible detected found empty plate bowl photo image picture total grams kcal calories
  confidence`.split(/\s+/),
);
const SMALLEST_DISH = { grams: 10, kcal: 20, unweighedKcal: 100 };
// Well past any slip of unit or decimal point.
const LARGEST_FIGURE = 30_000;

function isAName(name) {
  const words = name.split(/[^\p{L}\p{M}\p{N}]+/u).filter(Boolean);
  const telling = words.filter((word) => !PLACEHOLDERS.has(word.toLowerCase()));
  return (
    NAME_CHARACTERS.test(name) && telling.some((word) => WORD.test(word) || SYLLABLE.test(word))
  );
}

/** The figures as given, and as they would be but for each slip that models make. */
const withoutOneSlip = (figures) => [
  figures,
  { ...figures, kcal: figures.kcal / KJ_PER_KCAL },
  { ...figures, kcal: figures.kcal || energyOf(figures) },
  ...FIGURES.flatMap((key) => [0.1, 10].map((by) => ({ ...figures, [key]: figures[key] * by }))),
];

function addUp(figures, grams) {
  // They may be for 100 g. Alcohol has energy that no macro shows, and the macros may be left out.
  const most = grams >= SMALLEST_DISH.grams ? Math.max(grams, 100) : RANGES.grams.max;
  const mayBeADrink =
    figures.proteinG + figures.fatG < 1 &&
    figures.kcal >= energyOf(figures) &&
    figures.kcal <= MOST_KCAL_PER_GRAM.spirit * grams;
  const mayBeFibre = agrees(figures.kcal, { ...figures, carbsG: figures.carbsG / 2 });
  return (
    macrosFit(figures, most) &&
    kcalFit(figures.kcal, most) &&
    (agrees(figures.kcal, figures) || mayBeADrink || mayBeFibre)
  );
}

function isAbout(kcal, { per100g }, grams) {
  const times = (kcal + 5) / ((per100g.kcal * grams) / 100 + 5);
  return Math.max(times, 1 / times) <= 2;
}

/** 'food', 'trace' for an unknown thing with next to no energy, such as a herb, or 'nonsense'. */
function kindOf(item) {
  const { grams } = item;
  const name = item.name.replace(/\s+/g, ' ').trim().slice(0, TEXT_LIMITS.name);
  const wild = FIGURES.filter((key) => !isFigure(item[key]) || item[key] > LARGEST_FIGURE);
  if (!isAName(name) || !(grams >= 0 && grams <= LARGEST_FIGURE) || wild.length > 1)
    return 'nonsense';

  const { food, nearest } = lookUpName(name);
  const given = figuresOf(item);
  const sensible = withoutOneSlip(given).find((figures) => addUp(figures, grams));
  const fitsTable =
    nearest && [given.kcal, energyOf(given)].some((kcal) => isAbout(kcal, nearest, grams));
  if (food) {
    const isRepairable = isLoggable(grams)
      ? sensible || fitsTable
      : sensible?.kcal >= SMALLEST_DISH.kcal;
    return isRepairable ? 'food' : 'nonsense';
  }
  if (wild.length > 0 || grams > RANGES.grams.max || INITIALS.test(name)) return 'nonsense';

  const isWeighed = grams >= SMALLEST_DISH.grams;
  const isSound = given.kcal >= SMALLEST_DISH.kcal / 2 && sensible === given;
  if (isWeighed && (fitsTable || (nearest && isSound))) return 'food';
  if (!sensible) return 'nonsense';
  // With a count for its weight, or none, the rest has to be right as given.
  const isADish = isWeighed
    ? sensible.kcal >= SMALLEST_DISH.kcal
    : given.kcal >= SMALLEST_DISH.unweighedKcal && agrees(given.kcal, given);
  return isADish ? 'food' : 'trace';
}

/** One item of nonsense spoils the reply, since dropping it might drop something that she ate. */
export function isAMeal(items) {
  const kinds = items.map(kindOf);
  return kinds.includes('food') && !kinds.includes('nonsense');
}
