// Stage 7: settles each food's weight, and says what about it is a guess.
import { RANGES, TEXT_LIMITS } from '../../input/index.js';
import { Problem } from '../../problems/index.js';
import { amountOutOfRange, GUESS, isLoggable, isPureFat, itemOf, portionOf } from '../items.js';
import { CHAINS } from '../lexicon/chatter.js';
import { FILLING_GRAMS, GROUPS } from '../lexicon/dishes.js';
import { VARIANTS } from '../lexicon/foodWords.js';
import { capitalised, termSet } from '../words.js';
import { isExact, isStated } from './amounts.js';
import { isSplashOfMilk } from './drinks.js';
import { portionAtEnergy } from './energy.js';
import { servingOf, weigh } from './weights.js';

const CONFIDENCE = { weighed: 0.95, counted: 0.8 };
const SPLASH = { label: '1 splash', grams: 30 };
const COOKING_FAT = { label: '1 teaspoon', grams: 5 };
const MAX_PAIR_GRAMS = 260;
// A chain's main dish is half as large again as the survey's, up to the median one on their menus.
const RESTAURANT = { factor: 1.5, kcal: 650 };
const PLAUSIBLE = { kcal: 1500, grams: 1000, drinkGrams: 2000, spiceGrams: 40, leastOfADish: 0.06 };
const SHARING = termSet('shared split sharing');

export const itemName = (words) => capitalised(words).slice(0, TEXT_LIMITS.name).trim();

const one = (portion) => ({ grams: portion.grams, portion, isGuess: true });

/** With no amount said: a serving, or two of something small and plural, or of a sandwich's bread. */
function guessedWeight({ food, isPlural, isFilling, isSandwichBread, joiner }) {
  const [counted] = food.portions;
  const isTwo =
    (isPlural && food.group !== 'vegetable') ||
    ((isSandwichBread || (joiner === 'on' && /\bbread$/i.test(food.name))) &&
      /slice/.test(counted.label));
  const isPair =
    isTwo &&
    !/serving|order|pack|bag|box|pouch|bowl|plate|\bbar\b/.test(counted.label) &&
    2 * counted.grams <= MAX_PAIR_GRAMS;
  const serving = Math.max(food.servingGrams, isPair ? 2 * counted.grams : 0);
  const most = isFilling ? (FILLING_GRAMS[food.group] ?? FILLING_GRAMS.other) : Infinity;
  return { grams: Math.min(serving, most), isGuess: true };
}

/** A dish or a coffee from a chain that the table has no figures of. */
function atAChain(weight, part) {
  const { food, amount } = part;
  // Only the surveys' servings are those of home.
  if (!/^[fc]\d/.test(food.id) || food.own || amount?.unit || amount?.size || amount?.count > 2)
    return weight;
  if (food.group === 'cafe' && food.servingGrams > 300)
    return { ...weigh({ ...amount, size: 'medium' }, part), isGuess: true };
  const kcal = (food.servingGrams * food.per100g.kcal) / 100;
  const factor = Math.min(RESTAURANT.factor, RESTAURANT.kcal / kcal);
  const isAChainsOwn = /.[A-Z]/.test(food.name) || food.parts.some((term) => CHAINS.has(term));
  if (
    !/dish|sandwich/.test(food.group) ||
    factor <= 1 ||
    isAChainsOwn ||
    food.portions[0].grams < food.servingGrams / 2
  )
    return weight;
  const portion = { label: '1 restaurant portion', grams: food.servingGrams * factor };
  return { grams: portion.grams * (amount?.count ?? 1), portion, isGuess: true };
}

function weightOf(part, earlier, { usualGrams, isAtAChain }) {
  const { amount, food, joiner, times = 1 } = part;
  if (isSplashOfMilk(part, earlier)) return one(SPLASH);
  if (!amount && /^(?:in|madewith)$/.test(joiner) && isPureFat(food)) return one(COOKING_FAT);
  if (!amount && part.times === undefined && isLoggable(usualGrams[food.id]))
    return { grams: usualGrams[food.id], isUsual: true };

  const plain = amount ? weigh(amount, part) : guessedWeight(part);
  const weight = isAtAChain ? atAChain(plain, part) : plain;
  const isShared =
    !isStated(amount) && [...part.lead, ...part.after].some((term) => SHARING.has(term));
  const share = amount?.share ?? (isShared ? 1 / 2 : amount ? 1 : times);
  return { ...weight, grams: weight.grams * share, isGuess: weight.isGuess || isShared };
}

function loggable({ grams }, { amount, food }, text) {
  const typed = amount && text.slice(amount.start, amount.end);
  if (Number.isNaN(grams))
    throw new Problem('amountNotANumber', { food: food.name, amount: typed });
  // A quarter teaspoon of cinnamon is a fair thing to say, and our weight for it only an estimate.
  if (!isExact(amount) && grams > 0 && grams < RANGES.grams.min) return RANGES.grams.min;
  if (!isLoggable(grams)) throw amountOutOfRange(food, typed ?? `${Math.round(grams)} g`);
  return grams;
}

function isPlausible({ grams, kcal }, { group, servingGrams }) {
  if (group === 'spice') return grams <= PLAUSIBLE.spiceGrams;
  if (grams < PLAUSIBLE.leastOfADish * servingGrams && group !== 'milk') return false;
  const most = GROUPS.drink.has(group) ? PLAUSIBLE.drinkGrams : PLAUSIBLE.grams;
  return grams <= servingGrams || (grams <= most && kcal <= PLAUSIBLE.kcal);
}

/** Her own words stand where they say more than the table's name: "Carrot and parsnip soup". */
function nameOf(
  { title, order = [], keepsHerWords, isGuess, isMended, energy, nameStart, nameEnd },
  text,
) {
  const isHers = (keepsHerWords || (energy && isGuess)) && !isMended;
  return itemName([isHers ? text.slice(nameStart, nameEnd) : title, ...order].join(', '));
}

/** A loose match, a mended word, or a word such as "fried" that the match does not have. */
export const isFoodInDoubt = ({ isGuess, isMended, lead }) =>
  isGuess || isMended || lead.some((term) => VARIANTS.has(term));

/** The meal item for a food part. `earlier` are the food parts before it. */
export function itemFor(part, earlier, context) {
  const weight = weightOf(part, earlier, context);
  const grams = loggable(weight, part, context.text);
  const atHerEnergy = part.energy && portionAtEnergy(part, grams);
  const { portion: nearest, ...item } = { ...itemOf(part.food, grams), ...atHerEnergy };
  const portion =
    isExact(part.amount) || atHerEnergy
      ? undefined
      : weight.portion
        ? portionOf(weight.portion)
        : (nearest ?? (grams === part.food.servingGrams && portionOf(servingOf(part.food))));

  const doubts = Object.entries({
    food: isFoodInDoubt(part) && !atHerEnergy,
    amount: weight.isGuess && !atHerEnergy,
    usual: weight.isUsual && !atHerEnergy,
    weight: !isPlausible(item, part.food),
  }).flatMap(([doubt, holds]) => (holds ? [doubt] : []));
  const confidence = isExact(part.amount) ? CONFIDENCE.weighed : CONFIDENCE.counted;
  return {
    item: {
      ...item,
      name: nameOf(part, context.text),
      confidence: doubts.some((doubt) => doubt !== 'usual') ? GUESS : confidence,
      ...(portion && { portion }),
      ...(doubts.length > 0 && { doubts }),
    },
    isEnergyRefused: Boolean(part.energy) && !atHerEnergy,
  };
}
