// The weight to log for a food: the one she gave, her usual one, or a guess.
import { RANGES } from '../../input/index.js';
import { Problem } from '../../problems/index.js';
import { amountOutOfRange, isLoggable, isPureFat } from '../items.js';
import { isExact, isLoose, isNumbered, isStated } from './amounts.js';
import { weigh } from './weights.js';

const MILK_IN_A_HOT_DRINK_GRAMS = 30;
const COOKING_FAT_GRAMS = 5;
const HEAVIEST_PAIR_GRAMS = 260;

const isCookingFat = ({ amount, lead, food }) =>
  !amount && /\bin(?: some)?$/.test(lead) && isPureFat(food);

const isShared = ({ amount, lead }) =>
  amount && !isNumbered(amount) && /\b(?:split|shared)$/.test(lead);

function isSplashOfMilk({ entry, amount }, before) {
  const drink = before.findLast((other) => other.entry.kind !== 'topping');
  const isMeasured = isStated(amount) && !isLoose(amount);
  return entry.kind === 'milk' && drink?.entry.kind === 'brew' && !isMeasured;
}

/** With no amount said: a serving, or two of something small and plural, or of a sandwich's bread. */
function guessedGrams({ food, entry, isPlural, lead }) {
  const [{ label, grams }] = food.portions;
  const isTwo =
    (isPlural && entry.group !== 'vegetable') || (lead === 'on' && /\bbread$/i.test(food.name));
  const isPair =
    isTwo &&
    !/serving|order|pack|bag|box|pouch|\bbar\b/.test(label) &&
    2 * grams <= HEAVIEST_PAIR_GRAMS;
  return Math.max(food.servingGrams, isPair ? 2 * grams : 0);
}

function statedWeight(mention) {
  const { amount, food } = mention;
  const { grams, isGuess } = weigh(amount, mention);
  if (Number.isNaN(grams))
    throw new Problem('amountNotANumber', { food: food.name, amount: amount.typed });
  // A quarter teaspoon of cinnamon is a fair thing to say, and our weight for it only an estimate.
  const isTrace = !isExact(amount) && grams > 0 && grams < RANGES.grams.min;
  if (isTrace) return { grams: RANGES.grams.min, isGuess: true };
  if (!isLoggable(grams)) throw amountOutOfRange(food, amount.typed);
  return { grams, isGuess };
}

export function weightOf(mention, before, usualGrams) {
  const { amount, food } = mention;
  const usual = usualGrams[food.id];
  if (isCookingFat(mention)) return { grams: COOKING_FAT_GRAMS, isGuess: true };
  if (isSplashOfMilk(mention, before)) return { grams: MILK_IN_A_HOT_DRINK_GRAMS, isGuess: true };
  if (isShared(mention))
    return { ...statedWeight({ ...mention, amount: { ...amount, count: 1 / 2 } }), isGuess: true };
  if (!isStated(amount) && !amount?.size && isLoggable(usual)) return { grams: usual };
  return amount ? statedWeight(mention) : { grams: guessedGrams(mention), isGuess: true };
}
