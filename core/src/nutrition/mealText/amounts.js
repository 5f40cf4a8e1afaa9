// Reads an amount or an energy. An amount is `{ count, unit, size }`, each of them optional.
import { ENERGY_UNITS, MACROS, OTHER_UNITS, SIZES, UNITS } from '../lexicon/units.js';
import { isWord } from '../words.js';
import { addedFraction, isArticle, readNumber } from './numbers.js';

// Units that are added together: "1 lb 4 oz".
const UNIT_PAIRS =
  /^(?:kg g|lb oz|l ml|pint (?:ml|oz|floz)|quart cup|cup (?:floz|tablespoon)|tablespoon teaspoon)$/;
const ENERGY_BASIS = /^(?:(?:per|\/) (100) (?:g|ml)|each|per (?:piece|slice|bar|serving|pot))\b/;

const sizeOf = (unit) => UNITS.get(unit).grams ?? UNITS.get(unit).ml;

/** A weight or a volume. */
export const isExact = (amount) => Boolean(UNITS.get(amount?.unit)?.exact);

export const isNumbered = (amount) => amount?.count !== undefined && !amount.isArticle;

/** More than "a" or "large". */
export const isStated = (amount) => Boolean(amount?.unit) || isNumbered(amount);

/** The amount of a quantity token, or of a lone "handful" or "large". */
export function amountOf({ amount, term, isPlural, start, end, nextTerm }) {
  const said =
    amount ??
    (UNITS.has(term) && !UNITS.get(term).exact ? { unit: term, isPlural } : { size: term });
  return { ...said, start, end, nextTerm };
}

/** Two amounts of one food as one: "a handful of almonds, maybe fifteen", "2 bars, 45 g each". */
export function combined(first, later) {
  if (!first || !later || first.isShared) return later ?? first;
  if (isExact(first) && !isExact(later) && !later.trails)
    return { ...first, container: later.unit };
  if (!isNumbered(later)) return { ...later, ...first, nextTerm: later.nextTerm };
  const { size, start, unit, count, nextTerm } = first;
  // "2 of the 10 biscuits" are two, and "half of 1 melon" is a half.
  if (nextTerm === 'of' && count >= 1 && !unit && !later.unit) return first;
  const isOfEach = later.trails || later.nextTerm === 'each' || (nextTerm === 'of' && !unit);
  const amount = {
    size,
    container: unit,
    unit: later.trails || !count ? unit : undefined,
    ...later,
    start,
  };
  if (isOfEach) return { ...amount, count: later.count * (count ?? 1) };
  return count > 1 && !isExact(first) ? { ...amount, pieces: first } : amount;
}

/** A number or "a", with any size and unit: "half of a large bowl". */
function plainAmount(terms, from) {
  const start = isArticle(terms[from]) ? from + 1 : from;
  const number = readNumber(terms, start);
  if (!number && start === from) return undefined;
  const { value: count = 1, ...amount } = number ?? { next: start, isArticle: true };
  let at = terms[amount.next] === 'of' ? amount.next + 1 : amount.next;
  if (count < 1 && /^(?:an?|the|my)$/.test(terms[at])) amount.next = at += 1;
  if (terms[at] === 'dozen') return { count: 12 * count, next: at + 1 };
  for (; SIZES.has(terms[at]); amount.next = at += 1) amount.size ??= terms[at];
  // A "6 pack" is one pack.
  const unit = terms[at]?.replace(/^c$/, 'cup').replace(/^pack$/, count < 4 ? 'pack' : 'piece');
  if (!UNITS.has(unit) || (amount.isArticle && `${unit} ${terms[at + 1]}` === 'bowl with'))
    return { ...amount, count };

  const rest = readNumber(terms, /^(?:and|plus|\+|,)$/.test(terms[at + 1]) ? at + 2 : at + 1);
  const lesser = terms[rest?.next];
  const ratio = UNIT_PAIRS.test(`${unit} ${lesser}`) && sizeOf(unit) / sizeOf(lesser);
  const { value, next } =
    rest?.value < ratio && (terms[at + 1] !== ',' || !isWord(terms[from - 1] ?? ''))
      ? { value: rest.value / ratio, next: rest.next + 1 }
      : addedFraction(terms, at + 1);
  return { ...amount, unit, count: count + value, next };
}

function readAmount(terms, at) {
  const trails = terms[at] === 'x' || terms[at] === '*';
  const amount = plainAmount(terms, trails ? at + 1 : at);
  if (!amount || amount.unit || trails) return amount && { ...amount, trails };
  // "2 x 125 g", "half a 400 g tin".
  const next = terms[amount.next] === 'x' ? amount.next + 1 : amount.next;
  const each = plainAmount(terms, next);
  if (!isExact(each) && !(each?.unit && next > amount.next)) return { ...amount, next };
  const isGuess = each.isGuess || /^\d \d{3}$/.test(`${terms[at]} ${terms[at + 1]}`);
  return { ...each, count: amount.count * each.count, isGuess };
}

/** "32 g protein" as `{ proteinG: 32, next }`, or undefined. */
function readMacro(terms, at, isAfterEnergy) {
  const number = readNumber(terms, at);
  if (!number || terms[number.next] !== 'g') return undefined;
  const word = terms[number.next + 1] === 'of' ? number.next + 2 : number.next + 1;
  const macro = MACROS.get(terms[word]);
  if (macro) return { [macro]: number.value, next: word + 1 };
  return isAfterEnergy && /^(?:sugar|fib(?:re|er)|salt)$/.test(terms[word])
    ? { next: word + 1 }
    : undefined;
}

/** "450 kcal each, 32 g protein" or "calories: 450", as `{ kcal, per, macros, next }`. */
function readEnergy(terms, at) {
  const leads = ENERGY_UNITS.has(terms[at]);
  const skips = (leads || isArticle(terms[at])) + (leads && terms[at + 1] === ':');
  const number = readNumber(terms, at + skips);
  const kcalPerUnit = number && ENERGY_UNITS.get(terms[leads ? at : number.next]);
  if (!kcalPerUnit) return undefined;
  const end = leads ? number.next : number.next + 1;
  const [basis, hundred] = ENERGY_BASIS.exec(terms.slice(end, end + 3).join(' ')) ?? [];
  const energy = { kcal: number.value * kcalPerUnit, per: basis && (hundred ? '100g' : 'each') };
  for (let next = end + (basis?.split(' ').length ?? 0); ;) {
    const from = /^(?:,|and|with)$/.test(terms[next]) ? next + 1 : next;
    const { next: after, ...macro } = readMacro(terms, from, true) ?? {};
    if (!after) return { ...energy, next };
    [energy.macros, next] = [{ ...energy.macros, ...macro }, after];
  }
}

/** The `energy` or `amount` that starts here, with its `kind` and the place of the `next` term. */
export function readQuantity(terms, at) {
  const energy = readEnergy(terms, at);
  if (energy) return { kind: 'energy', energy, next: energy.next };
  const macro = readMacro(terms, at);
  if (macro && !isWord(terms[macro.next] ?? '')) return { kind: 'figure', next: macro.next };
  const amount = readAmount(terms, at);
  const isOfOtherThings = amount?.count >= 1 && !amount.unit && OTHER_UNITS.has(terms[amount.next]);
  const isAPriceOrTime = /^[$£€₹¥#]$/.test(terms[at - 1]) || /^0\d{3}/.test(terms[at]);
  if (isOfOtherThings || (amount && isAPriceOrTime)) return { kind: 'figure' };
  return amount && { kind: 'amount', amount, next: amount.next };
}
