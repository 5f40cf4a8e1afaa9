// Stage 9: settles each food's weight, and says what about it is a guess.
import { RANGES, TEXT_LIMITS } from '../../input/index.js';
import { Problem } from '../../problems/index.js';
import { amountOutOfRange, GUESS, isLoggable, isPureFat, itemOf, portionOf } from '../items.js';
import { FILLING_GRAMS, GROUPS } from '../lexicon/dishes.js';
import { VARIANTS } from '../lexicon/foodWords.js';
import { capitalised, hasAny, termSet } from '../words.js';
import { isExact, isStated } from './amounts.js';
import { restaurantPortion } from './chains.js';
import { leadsWithAmount } from './contents.js';
import { portionAtEnergy } from './energy.js';
import { readNumber } from './numbers.js';
import { servingOf, weigh } from './weights.js';

const CONFIDENCE = { weighed: 0.95, counted: 0.8 };
const SPLASH = { label: '1 splash', grams: 30 };
const COOKING_FAT = { label: '1 teaspoon', grams: 5 };
const MAX_PAIR_GRAMS = 260;
const FEEDS_ONE = /serving|portion|order|pack|bag|box|pouch|bowl|plate|pot|\bbar\b/;
// What comes with another food is less than a serving: cheese on crackers, or granola on yogurt.
const MAX_KCAL_BY_KIND = { garnish: 70, topping: 130 };
const RICH_KCAL_PER_100G = 300;
const PLAUSIBLE = { kcal: 1500, grams: 1000, drinkGrams: 2000, spiceGrams: 40, leastOfADish: 0.06 };
const SHARING = termSet('shared split sharing between');
const EATERS =
  /^[^.\n]{0,30}?(?:(?:between |among |\b(?=\w+ ways))(\w+)|with (\w+) (?:friend|other|mate|colleague))/;
const SHARED_UNITS = termSet(
  'bottle jug pitcher carafe bag box tub bucket plate bowl basket order',
);

export const itemName = (words) => capitalised(words).slice(0, TEXT_LIMITS.name).trim();

const some = (portion, count = 1) => ({ grams: count * portion.grams, portion, isGuess: true });

/** The most of a food that she is likely to have had as a filling, a topping or a side. */
function mostGrams({ food: { group, per100g }, role, link }, earlier) {
  if (role === 'filling') return FILLING_GRAMS[group] ?? Infinity;
  const isSecond = link !== 'line' && earlier.at(-1)?.link === 'with';
  const host = (link === 'with' ? earlier.at(-1) : isSecond && earlier.at(-2))?.food?.group;
  const kind =
    (host === 'snack' && GROUPS.filling.has(group) && 'garnish') ||
    (host && GROUPS.topping.has(group) && per100g.kcal > RICH_KCAL_PER_100G && 'topping');
  return kind ? Math.round((100 * MAX_KCAL_BY_KIND[kind]) / per100g.kcal) : Infinity;
}

/** With no amount said: a serving, or two of something small and plural, or of a sandwich's bread. */
function guessedWeight(part, earlier) {
  const { food, isPlural, role, joiner } = part;
  const [{ label, grams }] = food.portions;
  const isBread = role === 'bread' || (joiner === 'on' && /\bbread$/i.test(food.name));
  const isTwo = isBread
    ? /slice/.test(label)
    : isPlural && food.group !== 'vegetable' && !food.id.startsWith('r_') && !FEEDS_ONE.test(label);
  const serving = Math.max(food.servingGrams, isTwo && 2 * grams <= MAX_PAIR_GRAMS ? 2 * grams : 0);
  const most = mostGrams(part, earlier);
  const isSliced = role === 'filling' && food.group === 'cheese';
  return { grams: isSliced ? most : Math.min(serving, most), isGuess: true };
}

/** "We split a pizza" is half of one, but "shared dumplings, had 4" is four. */
function sharedPart(part, text) {
  const { amount, lead, after, end } = part;
  const isOneToShare = !amount?.unit || SHARED_UNITS.has(amount.unit);
  const isWhole =
    !isStated(amount) || (leadsWithAmount(part) && !(amount.count < 1) && isOneToShare);
  if (!isWhole || !hasAny(SHARING, [...lead, ...after])) return undefined;
  const [, ways, others] = EATERS.exec(text.slice(end).toLowerCase()) ?? [];
  const number = readNumber([ways ?? others ?? ''], 0)?.value + (others ? 1 : 0);
  return 1 / (number > 2 ? number : 2);
}

function weightOf(part, earlier, { text, usualGrams, isAtAChain }) {
  const { amount, food, joiner, times } = part;
  const drink = food.group === 'milk' && earlier.findLast((other) => other.food.group !== 'sugar');
  if (drink?.food?.group === 'cafe' && !isStated(amount)) return some(SPLASH);
  if (!amount && /^(?:in|madewith)$/.test(joiner) && isPureFat(food)) return some(COOKING_FAT);
  if (!amount && !times && isLoggable(usualGrams[food.id]))
    return { grams: usualGrams[food.id], isUsual: true };

  const served = isAtAChain && restaurantPortion(part);
  const weight =
    (served && some(served, amount?.count)) ||
    (amount ? weigh(amount, part) : guessedWeight(part, earlier));
  const shared = sharedPart(part, text);
  const share = part.share ?? amount?.share ?? shared ?? ((!amount && times) || 1);
  return { ...weight, grams: weight.grams * share, isGuess: weight.isGuess || share === shared };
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
function nameOf(part, text) {
  const {
    title,
    order = [],
    keepsTypedWords,
    isGuess,
    isCorrected,
    energy,
    nameStart,
    nameEnd,
  } = part;
  const usesTypedName = (keepsTypedWords || (energy && isGuess)) && !isCorrected;
  return itemName([usesTypedName ? text.slice(nameStart, nameEnd) : title, ...order].join(', '));
}

/** A loose match, a mended word, or a word such as "fried" that the match does not have. */
export const isFoodInDoubt = ({ isGuess, isCorrected, lead }) =>
  isGuess || isCorrected || hasAny(VARIANTS, lead);

/** The meal item for a food part. `earlier` are the food parts before it. */
export function itemFor(part, earlier, context) {
  const weight = weightOf(part, earlier, context);
  const grams = loggable(weight, part, context.text);
  const atStatedEnergy = part.energy && portionAtEnergy(part, grams);
  const { portion: nearest, ...item } = { ...itemOf(part.food, grams), ...atStatedEnergy };
  const counted =
    weight.portion ?? (!nearest && grams === part.food.servingGrams && servingOf(part.food));
  const portion =
    !isExact(part.amount) && !atStatedEnergy && (counted ? portionOf(counted) : nearest);

  const doubts = Object.entries({
    food: isFoodInDoubt(part) && !atStatedEnergy,
    amount: weight.isGuess && !atStatedEnergy,
    usual: weight.isUsual && !atStatedEnergy,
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
    isEnergyRefused: Boolean(part.energy) && !atStatedEnergy,
  };
}
