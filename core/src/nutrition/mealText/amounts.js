// An amount is `{ count, unit, size }`, each of them optional: "2 large slices", "150 g", "a".
import { ENERGY_UNITS, MACROS, SIZES, UNITS } from '../lexicon/units.js';
import { isWord } from '../words.js';
import { addedFraction, isArticle, readNumber } from './numbers.js';

// Units that are added together: "1 lb 4 oz".
const UNIT_PAIRS = /^(?:kg g|lb oz|l ml|pint (?:ml|oz|floz)|cup tablespoon|tablespoon teaspoon)$/;
const ENERGY_BASES = [
  ['100g', /^(?:per|\/) 100 (?:g|ml)\b/],
  ['each', /^(?:each|apiece|per (?:piece|slice|bar|serving|pot|can|scoop))\b/],
];

const sizeOf = (unit) => UNITS.get(unit).grams ?? UNITS.get(unit).ml;

/** A weight or a volume. */
export const isExact = (amount) => Boolean(UNITS.get(amount?.unit)?.exact);

/** More than "a" or "large". */
export const isStated = (amount) =>
  Boolean(amount && (amount.unit || (amount.count !== undefined && !amount.isArticle)));

/** "1 200": either 1200, or so many things of 200 each. */
function spacedThousands(terms, at) {
  if (!/^[1-9]$/.test(terms[at]) || !/^\d{3}$/.test(terms[at + 1])) return undefined;
  return { value: Number(terms[at] + terms[at + 1]), next: at + 2 };
}

function withUnit(number, terms) {
  const { isGuess, isAFew } = number;
  const amount = { count: number.value, isGuess, isAFew, next: number.next };
  // "Half of a large bowl".
  let at = number.next;
  if (terms[at] === 'of') at += 1;
  if (number.value < 1 && /^(?:an?|the|my)$/.test(terms[at])) amount.next = at += 1;
  while (SIZES.has(terms[at])) {
    amount.size ??= terms[at];
    amount.next = at += 1;
  }
  const unit = terms[at] === 'c' ? 'cup' : terms[at];
  if (!UNITS.has(unit)) return amount;

  const { value, next } = addedFraction(terms, at + 1);
  Object.assign(amount, { unit, count: amount.count + value, next });
  // "1 lb 4 oz", but not "rice 1 cup 2 tbsp soy sauce".
  const rest = readNumber(terms, /^(?:and|plus)$/.test(terms[next]) ? next + 1 : next);
  const lesser = terms[rest?.next];
  const ratio = UNIT_PAIRS.test(`${unit} ${lesser}`) && sizeOf(unit) / sizeOf(lesser);
  const isPair =
    rest?.value < ratio && (UNITS.get(unit).exact || !isWord(terms[number.start - 1] ?? ''));
  return isPair
    ? { ...amount, count: amount.count + rest.value / ratio, next: rest.next + 1 }
    : amount;
}

function plainAmount(terms, at) {
  const hasArticle = isArticle(terms[at]);
  const number = readNumber(terms, hasArticle ? at + 1 : at);
  if (number?.value === 0.5 && terms.slice(number.next, number.next + 2).includes('dozen'))
    return { count: 6, next: terms.indexOf('dozen', at) + 1 };
  if (number) return { ...withUnit({ ...number, start: at }, terms), isOfOne: hasArticle };
  const one = hasArticle && withUnit({ value: 1, next: at + 1 }, terms);
  return one && { ...one, isArticle: one.count === 1 };
}

/** The amount that starts here, with the place of the `next` term after it, or nothing. */
export function readAmount(terms, at) {
  if (terms[at] === 'x' || terms[at] === '*') {
    const amount = plainAmount(terms, at + 1);
    return amount && { ...amount, trails: true };
  }
  const amount = plainAmount(terms, at);
  if (!amount) return amount;
  // "A cup (240 g) of rice".
  const aside = terms[amount.next] === '(' && plainAmount(terms, amount.next + 1);
  if (isExact(aside) && terms[aside.next] === ')') return { ...aside, next: aside.next + 1 };
  if (isExact(amount)) return amount;

  const hasTimes = terms[amount.next] === 'x';
  const weight = plainAmount(terms, hasTimes ? amount.next + 1 : amount.next);
  if (isExact(weight) && (hasTimes || !amount.unit)) {
    // "2 x 125 g", "half a 400 g tin". Which of the two "1 200 g" is depends on the food.
    const product = { ...weight, count: amount.count * weight.count };
    const thousands = spacedThousands(terms, at);
    if (!thousands) return product;
    if (weight.count < 100) return { ...weight, count: thousands.value };
    return { ...product, isGuess: true, orCount: amount.count === 1 ? thousands.value : undefined };
  }
  return hasTimes ? withUnit({ value: amount.count, next: amount.next + 1 }, terms) : amount;
}

/** "32 g protein" as `{ proteinG: 32, next }`, or undefined. */
export function readMacro(terms, at) {
  const number = readNumber(terms, at);
  if (!number || terms[number.next] !== 'g') return undefined;
  const word = terms[number.next + 1] === 'of' ? number.next + 2 : number.next + 1;
  const macro = MACROS.get(terms[word]);
  return macro && { [macro]: number.value, next: word + 1 };
}

/** The energy that starts here as `{ kcal, per, macros, next }`, or undefined. */
export function readEnergy(terms, at) {
  // "Calories: 450".
  const later =
    ENERGY_UNITS.has(terms[at]) && readNumber(terms, terms[at + 1] === ':' ? at + 2 : at + 1);
  if (later) return { kcal: later.value * ENERGY_UNITS.get(terms[at]), next: later.next };
  const number =
    ((terms[at] === '1' || terms[at + 2] === 'kj' || !isWord(terms[at + 3] ?? '')) &&
      spacedThousands(terms, at)) ||
    readNumber(terms, at);
  if (!number || !ENERGY_UNITS.has(terms[number.next])) return undefined;
  const after = terms.slice(number.next + 1, number.next + 4).join(' ');
  const [per, pattern] = ENERGY_BASES.find(([, basis]) => basis.test(after)) ?? [];
  const energy = {
    kcal: number.value * ENERGY_UNITS.get(terms[number.next]),
    per,
    macros: {},
    next: number.next + 1 + (pattern?.exec(after)[0].split(' ').length ?? 0),
  };
  for (;;) {
    const from = /^(?:,|and|with)$/.test(terms[energy.next]) ? energy.next + 1 : energy.next;
    const { next, ...macro } = readMacro(terms, from) ?? {};
    if (!next) return energy;
    Object.assign(energy, { next, macros: { ...energy.macros, ...macro } });
  }
}
