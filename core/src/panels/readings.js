// A reading is one thing that a cell could say: `{ value, cost, slack }`. Its `cost` is how unlikely
// the misprint behind it is, as a negative log. Its `slack` is how far the pack may have rounded.
import { KJ_PER_KCAL } from '../units/index.js';
import { amountsIn, folded } from './terms.js';

const GRAMS_PER_OUNCE = 28.35;
const ML_PER_FLUID_OUNCE = 29.57;
export const MAX_TRACE_GRAMS = 1;
const JOINED_ENERGY = [/^(\d{3})[17]?(\d{2})$/, /^(\d{3})[17]?(\d{3})$/, /^(\d{4})[17]?(\d{3})$/];

const COST = { lostPoint: 2, lostUnit: 1.6, gAsOtherDigit: 1.6, fromKj: 0.2, againstKcal: 1.6 };

const slackOf = (digits) => 0.5 / 10 ** (digits.split('.')[1]?.length ?? 0);
const reading = (digits, cost = 0) => ({ value: Number(digits), cost, slack: slackOf(digits) });

/** The digits as they stand, and with the decimal point that OCR most often loses. */
function withLostPoint(digits, cost) {
  if (/^0\d+$/.test(digits)) return [reading(`0.${digits.slice(1)}`, cost)];
  if (!/^\d{2,4}$/.test(digits)) return [reading(digits, cost)];
  const pointed = (places, times) => ({
    ...reading(
      `${digits.slice(0, -places)}.${digits.slice(-places)}`,
      cost + times * COST.lostPoint,
    ),
    isRepair: true,
  });
  return [reading(digits, cost), pointed(1, 1), ...(digits.length > 2 ? [pointed(2, 1.5)] : [])];
}

/**
 * What a cell of grams could say. With `fromOcr`, that includes what OCR may have made of it: where
 * the panel prints its units in the cells (`expectsUnit`), a last digit may be the "g".
 */
export function gramReadings(cell, { fromOcr, expectsUnit }) {
  const amount = amountsIn(cell).find(({ unit = 'g' }) => unit === 'g');
  if (!amount) return [];
  const { digits, unit, isLimit } = amount;
  const lacksUnit = expectsUnit && !unit;
  const readings = fromOcr
    ? withLostPoint(digits, lacksUnit ? COST.lostUnit : 0)
    : [reading(digits)];
  if (fromOcr && lacksUnit && /\d\.?[0689]$/.test(digits)) {
    const cost = digits.endsWith('9') ? 0 : COST.gAsOtherDigit;
    readings.push(
      ...withLostPoint(
        digits.replace(/\.?\d$/, ''),
        /\.\d$/.test(digits) ? cost + COST.lostPoint : cost,
      ),
    );
  }
  if (!isLimit) return readings;
  return readings
    .filter(({ value }) => value <= MAX_TRACE_GRAMS)
    .map(({ value }) => ({ value: 0, cost: 0, slack: value }));
}

const isSameEnergy = (kJ, kcal) => Math.abs(kJ / KJ_PER_KCAL - kcal) <= 1 + 0.03 * kcal;
const ungrouped = (digits) => digits.replace(/^([1-9])\.(\d{3})$/, '$1$2');

/** "669159" and "6691159" are 669 kJ and 159 kcal, whose stroke was lost or read as a digit. */
function splitEnergy(amount) {
  const [, kJ, kcal] =
    JOINED_ENERGY.map((pattern) => amount.digits.match(pattern)).find(
      (match) => match && isSameEnergy(Number(match[1]), Number(match[2])),
    ) ?? [];
  return kJ
    ? [
        { digits: kJ, unit: 'kJ' },
        { digits: kcal, unit: 'kcal' },
      ]
    : [amount];
}

function unitsNamed(name) {
  const named = [/kj|千焦/.test(name) && 'kJ', /cal|kalor|卡/.test(name) && 'kcal'].filter(Boolean);
  return named.length > 0 ? named : ['kJ', 'kcal'];
}

/** The first amount in each unit. A pair's ratio outranks its units, which may be printed before it. */
function energyAmounts(cell, name) {
  const amounts = amountsIn(cell)
    .filter(({ unit = 'kJ' }) => unit === 'kJ' || unit === 'kcal')
    .flatMap(splitEnergy)
    .map(({ digits, unit }) => ({ ...reading(ungrouped(digits)), unit }));
  const inUnit = (unit) => amounts.filter((amount) => amount.unit === unit);
  const mayBe = (unit) => inUnit(inUnit(unit).length > 0 ? unit : undefined);
  const [less, more] = [...amounts].sort((a, b) => a.value - b.value);
  if (amounts.length === 2 && isSameEnergy(more.value, less.value)) return { kcal: less };
  for (const kJ of mayBe('kJ')) {
    const kcal = mayBe('kcal').find((other) => other !== kJ && isSameEnergy(kJ.value, other.value));
    if (kcal) return { kcal };
  }
  const firstIn = (unit) =>
    inUnit(unit)[0] ?? (unitsNamed(folded(name)).includes(unit) ? mayBe(unit)[0] : undefined);
  return { kJ: firstIn('kJ'), kcal: firstIn('kcal') };
}

/** What a cell in the energy row called `name` could say, in kcal. */
export function energyReadings(cell, name) {
  const { kJ, kcal } = energyAmounts(cell, name);
  const isDisputed = kJ && kcal && kJ !== kcal;
  // American and Canadian packs round to the nearest 5 or 10 calories.
  const slack = kcal?.value % 5 === 0 && /calories/i.test(name) ? (kcal.value > 50 ? 5 : 2.5) : 0.5;
  return [
    kcal && { value: kcal.value, cost: 0, slack },
    kJ && {
      value: Math.round((10 * kJ.value) / KJ_PER_KCAL) / 10,
      cost: isDisputed ? COST.againstKcal : COST.fromKj,
      slack,
    },
  ].filter(Boolean);
}

const FRACTION_OF_OUNCE = /(?:(\d+)[ -]*)?(\d)\/(\d)(?= ?(?:fl|oz))/i;

/** "1½" as "1 1/2". */
export const withPlainFractions = (text) =>
  text.replace(/[¼½¾⅓⅔]/g, (fraction) => ` ${fraction.normalize('NFKC')}`).replace(/⁄/g, '/');

/** "1½ oz" as "1.5 oz", and "33 cl" as "330 ml". */
const inPlainMeasures = (text) =>
  withPlainFractions(text)
    .replace(FRACTION_OF_OUNCE, (_, whole = 0, over, under) => Number(whole) + over / under)
    .replace(/(\d+(?:[.,]\d)?) ?cl\b/i, (_, count) => `${10 * count.replace(',', '.')} ml`);

/** The weight in a serving's description, as `{ value, unit }`: grams, else millilitres, else ounces. */
export function weightIn(text) {
  // "(289)" is 28 g, "(A2g)" and "06g" have lost a digit, and "2 x 25 g" may be one serving or two.
  const mended = inPlainMeasures(text)
    .replace(/(\([\d.]+) ?9\)/, '$1g)')
    .replace(/\([a-z]\d+ ?g|\d ?[x×] ?[\d.,]+ ?(?:g|ml)/i, '');
  const amounts = amountsIn(mended).filter(({ digits }) => digits > 0 && !/^0\d/.test(digits));
  const [metric] = ['g', 'ml'].flatMap((unit) => amounts.filter((amount) => amount.unit === unit));
  if (metric) return { value: Number(ungrouped(metric.digits)), unit: metric.unit };

  const ounces = amounts.find(({ unit }) => unit === 'oz');
  if (!ounces) return undefined;
  const isFluid = /fl/i.test(mended.slice(ounces.start, ounces.end));
  const value = Math.round(ounces.digits * (isFluid ? ML_PER_FLUID_OUNCE : GRAMS_PER_OUNCE));
  return { value, unit: isFluid ? 'ml' : 'g' };
}
