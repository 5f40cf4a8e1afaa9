// Stage 7: settles each food's weight, and says what about it is a guess.
import { RANGES, TEXT_LIMITS } from '../../input/index.js';
import { Problem } from '../../problems/index.js';
import { amountOutOfRange, GUESS, isLoggable, isPureFat, itemOf, portionOf } from '../items.js';
import { FILLING_GRAMS, GROUPS } from '../lexicon/dishes.js';
import { VARIANTS } from '../lexicon/foodWords.js';
import { capitalised, hasAny, stemOf, termSet } from '../words.js';
import { isExact, isStated } from './amounts.js';
import { totalOf } from './contents.js';
import { portionAtEnergy } from './energy.js';
import { servingOf, weigh } from './weights.js';

const CONFIDENCE = { weighed: 0.95, counted: 0.8 };
const UNCOOKED = termSet('dry raw');
const SPLASH = { label: '1 splash', grams: 30 };
const COOKING_FAT = { label: '1 teaspoon', grams: 5 };
const MAX_PAIRED_GRAMS = 130;
// What comes with another food is less than a serving: cheese on crackers, or granola on yogurt.
const SIDE_SHARE = 0.6;
const MAX_TOPPING_KCAL = 130;
// A survey's main dish is this much larger at a chain, up to a full meal.
const RESTAURANT = { factor: 1.25, mostKcal: { dish: 520, sandwich: 400 } };
const PLAUSIBLE = { kcal: 1500, grams: 1000, drinkGrams: 2000, spiceGrams: 40, leastOfADish: 0.06 };

export const itemName = (words) => capitalised(words).slice(0, TEXT_LIMITS.name).trim();

/** Her own words, from the first of some tokens to the last. */
export const typed = (tokens, text) => text.slice(tokens[0]?.start, tokens.at(-1)?.end ?? 0);

const some = (portion) => ({ grams: portion.grams, portion, isGuess: true });

/** With no amount said: a serving, one "cookie" or two "eggs", or less in or on a `host`. */
function guessedWeight({ food, head, isPlural, isFilling, joiners, named }, host) {
  const { group, per100g, portions, servingGrams } = food;
  if (isPureFat(food) && [...(joiners ?? []), ...named[0].joiners].includes('in'))
    return some(COOKING_FAT);
  const piece = stemOf(portions[0].label.slice(2)) === head && portions[0].grams;
  const isOne = !isPlural && piece >= servingGrams / 5 && /sweet|meat|sandwich|bread/.test(group);
  const pair = isPlural && piece <= MAX_PAIRED_GRAMS ? 2 * piece : 0;
  const serving = isOne ? Math.min(piece, servingGrams) : Math.max(pair, servingGrams);
  const isASide = GROUPS.host.has(host) && GROUPS.side.has(group);
  const asATopping = host && GROUPS.topping.has(group) && (100 * MAX_TOPPING_KCAL) / per100g.kcal;
  const most = isFilling ? FILLING_GRAMS[group] : asATopping || (isASide && SIDE_SHARE * serving);
  return { grams: Math.round(Math.min(serving, most || Infinity)), isGuess: true };
}

function weightOf(part, earlier, { usualGrams, isAtAChain }) {
  const { amount, food, link, share = 1 } = part;
  const drink = earlier.findLast((other) => other.food.group !== 'sugar')?.food.group === 'cafe';
  if (drink && food.group === 'milk' && !isStated(amount)) return some(SPLASH);
  if (!amount && !part.share && isLoggable(usualGrams[food.id]))
    return { grams: usualGrams[food.id], isUsual: true };

  const isSecond = link !== 'line' && earlier.at(-1)?.link === 'with';
  const host = link === 'with' ? earlier.at(-1) : isSecond && earlier.at(-2);
  const weight = amount ? weigh(amount, part) : guessedWeight(part, host?.food?.group);
  const isHomely = /^[fc]\d/.test(food.id) && !part.isBrand && !isStated(amount) && !amount?.size;
  if (isAtAChain && isHomely && totalOf([part]) < RESTAURANT.mostKcal[food.group])
    return some({ label: '1 restaurant portion', grams: weight.grams * share * RESTAURANT.factor });
  return { ...weight, grams: weight.grams * share };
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

/** A loose match, a mended word, or a word such as "fried" that the match does not have. */
export const isFoodInDoubt = ({ food, isGuess, notes }) =>
  isGuess || hasAny(VARIANTS, notes) || (GROUPS.cooked.has(food.group) && hasAny(UNCOOKED, notes));

/** The meal item for a food part. `earlier` are the food parts before it. */
export function itemFor(part, earlier, context) {
  const { food, amount, title, order = [], energy, words } = part;
  const weight = weightOf(part, earlier, context);
  const grams = loggable(weight, part, context.text);
  const stated = energy && portionAtEnergy(part, grams);
  const { portion: nearest, ...item } = { ...itemOf(food, grams), ...stated };
  // Her own words stand where they say more than the table's name: "Carrot and parsnip soup".
  const isAsTyped = !title || (energy && part.isGuess);
  item.name = itemName([isAsTyped ? typed(words, context.text) : title, ...order].join(', '));

  const counted = weight.portion ?? (!nearest && grams === food.servingGrams && servingOf(food));
  const portion = counted ? portionOf(counted) : nearest;
  if (portion && !isExact(amount) && !stated) item.portion = portion;
  const doubts = [
    ...(stated
      ? []
      : [isFoodInDoubt(part) && 'food', weight.isGuess && 'amount', weight.isUsual && 'usual']),
    !isPlausible(item, food) && 'weight',
  ].filter(Boolean);
  const confidence = isExact(amount) ? CONFIDENCE.weighed : CONFIDENCE.counted;
  item.confidence = doubts.some((doubt) => doubt !== 'usual') ? GUESS : confidence;
  return {
    item: doubts.length > 0 ? { ...item, doubts } : item,
    isEnergyRefused: energy && !stated,
  };
}
