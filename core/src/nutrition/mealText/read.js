import { TEXT_LIMITS } from '../../input/index.js';
import { Problem } from '../../problems/index.js';
import { MAX_MEAL_ITEMS } from '../../records/index.js';
import { asWords, cataloguesWith, foodOf } from '../catalogue.js';
import { saysWhatItIs } from '../fit.js';
import { GUESS, itemOf } from '../items.js';
import { capitalised, termSet } from '../words.js';
import { isExact, isLoose, isNumbered, isStated } from './amounts.js';
import { DOUBTFUL_MISFIT, settled } from './context.js';
import { portionAtEnergy, withEnergies } from './energy.js';
import { paired } from './paired.js';
import { partsOf } from './parts.js';
import { countedOnce } from './repeats.js';
import { weightOf } from './servings.js';
import { mealTokens } from './tokens.js';

const CONFIDENCE = { weighed: 0.95, counted: 0.8 };
const LONGEST_DOUBTFUL_TYPO = 4;
const SHAKY_MISFIT = 0.6;
const FAR_FETCHED_MISFIT = 1.15;
const BEFORE_A_FOOD = termSet(
  'had have having ate drank got some of just also breakfast lunch dinner snack',
);

/** A dish that the table knows only in general keeps her words: "Carrot and coriander soup". */
function nameOf({ food, hasFilling, isMended }, typed) {
  const words = typed.replace(/\s+/g, ' ');
  const keepsHerWords = hasFilling && !isMended && words.length <= TEXT_LIMITS.name;
  return keepsHerWords ? capitalised(words) : food.name;
}

function itemFor(mention, { grams, isGuess, atHerEnergy }, text) {
  const typed = text.slice(mention.start, mention.end);
  const isLongShot = mention.isMended && typed.length <= LONGEST_DOUBTFUL_TYPO;
  const isSure =
    (!isGuess || atHerEnergy) &&
    !isLongShot &&
    !mention.isDoubtful &&
    mention.misfit <= DOUBTFUL_MISFIT;
  const confidence = isExact(mention.amount) ? CONFIDENCE.weighed : CONFIDENCE.counted;
  return {
    ...itemOf(mention.food, grams),
    ...atHerEnergy,
    name: nameOf(mention, typed),
    confidence: isSure ? confidence : GUESS,
  };
}

/** A poor match with no amount, above all in running talk, is likelier an ordinary word. */
function unlessFarFetched(part, at, parts) {
  if (part.type !== 'food' || isStated(part.amount) || part.energy) return part;
  const before = parts[at - (part.amount ? 2 : 1)];
  const isInTalk = before?.type === 'chatter' && !BEFORE_A_FOOD.has(before.terms[0]);
  const isShaky = part.misfit > SHAKY_MISFIT || (part.isMended && part.terms.length === 1);
  const isFarFetched =
    (isInTalk && isShaky) ||
    (!part.amount && part.misfit > FAR_FETCHED_MISFIT && !saysWhatItIs(part));
  return isFarFetched ? { ...part, type: 'unknown' } : part;
}

function unreadPhrases(parts, text) {
  const spans = [];
  parts.forEach(({ type, amount, terms, isUsed, start, end }, at) => {
    const isStrayAmount =
      type === 'amount' &&
      !isUsed &&
      (isNumbered(amount) || (isStated(amount) && !isLoose(amount) && terms.length > 1));
    if (type !== 'unknown' && type !== 'energy' && !isStrayAmount) return;
    const last = spans.at(-1);
    const gap = last && parts.slice(last.at + 1, at);
    if (gap?.every((part) => part.terms[0] === 'of')) Object.assign(last, { at, end });
    else spans.push({ at, start, end });
  });
  return spans.map(({ start, end }) => text.slice(start, end));
}

/** The foods and other parts of a text, before any amount is given to a food. */
export function mealParts(text, ownFoods = []) {
  const catalogues = cataloguesWith(ownFoods);
  const parts = partsOf(mealTokens(text, catalogues), catalogues);
  return settled(parts, catalogues).map((part) =>
    part.type === 'food' ? { ...part, food: foodOf(part.entry, asWords(part.terms)) } : part,
  );
}

/**
 * Reads a typed or dictated meal into `{ items, unread }`. An item whose food or amount is a guess
 * has a confidence below 0.6, and `unread` holds the phrases that were not understood.
 */
export function readMealText(text, { ownFoods = [], usualGrams = {} } = {}) {
  if (text.length > TEXT_LIMITS.mealText)
    throw new Problem('textTooLong', { max: TEXT_LIMITS.mealText });

  const parts = withEnergies(paired(mealParts(text, ownFoods), text)).map(unlessFarFetched);
  const foods = countedOnce(parts);
  if (foods.length > MAX_MEAL_ITEMS) throw new Problem('tooManyItems', { max: MAX_MEAL_ITEMS });
  const portions = foods.map((food, at) => {
    const weight = weightOf(food, foods.slice(0, at), usualGrams);
    return { ...weight, atHerEnergy: food.energy && portionAtEnergy(food, weight.grams) };
  });
  const heeded = foods.filter((_, at) => portions[at].atHerEnergy).map(({ energy }) => energy);
  const unread = unreadPhrases(
    parts.filter((part) => !heeded.includes(part)),
    text,
  );
  const isAllPassedOver = unread.length === 0 && !parts.some(({ entry }) => entry) && text.trim();
  return {
    items: foods.map((food, at) => itemFor(food, portions[at], text)),
    unread: isAllPassedOver ? [text.trim()] : unread,
  };
}
