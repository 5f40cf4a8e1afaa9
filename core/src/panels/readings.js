// A reading is one thing that a cell could say: `{ value, cost, slack }`. Its `cost` is how unlikely
// the misprint behind it is, as a negative log. Its `slack` is how far the pack may have rounded.
import { KJ_PER_KCAL } from '../units/index.js';
import { amountsIn, folded } from './terms.js';

const GRAMS_PER_OUNCE = 28.35;
const ML_PER_FLUID_OUNCE = 29.57;
const MAX_TRACE_GRAMS = 1;

const COST = { lostUnit: 2, fromKj: 0.2, againstKcal: 2.2, pair: -2 };
// OCR's slips, as `[pattern, mended, cost]`. A lost unit is less odd where the "g" became a digit.
const UNIT_SLIPS = [
  [/(?<=\d)9$/, '', -1.9],
  [/(?<=\d)[068]$/, '', -0.4],
];
const RULED_LINE_SLIPS = [[/^1(?=\d)/, '', 3.5]];
const POINT_SLIPS = [
  [/^(\d{1,3})(\d)$/, '$1.$2', 2],
  [/^(\d{1,2})(\d\d)$/, '$1.$2', 3],
];

const slackOf = (digits) => 0.5 / 10 ** (digits.split('.')[1]?.length ?? 0);
const reading = (digits, cost = 0) => ({ value: Number(digits), cost, slack: slackOf(digits) });

/** Each of some `[digits, cost]` as it stands, and with each of the `slips` that fits it undone. */
const undoing = (slips, options) =>
  options.flatMap(([digits, cost]) => [
    [digits, cost],
    ...slips
      .filter(([pattern]) => pattern.test(digits))
      .map(([pattern, mended, more]) => [digits.replace(pattern, mended), cost + more]),
  ]);

/** What OCR may have made these digits from. If they lack their unit, the last may be the "g". */
function sourcesOf(digits, lacksUnit) {
  const bare = lacksUnit ? undoing(UNIT_SLIPS, [[digits, COST.lostUnit]]) : [[digits, 0]];
  const pointed = ([each, cost]) => [each.replace(/^0(\d+)$/, '0.$1'), cost];
  return undoing(POINT_SLIPS, undoing(RULED_LINE_SLIPS, bare).map(pointed));
}

/**
 * What a cell of grams could say. With `fromOcr`, that allows for its slips, and for a lost unit
 * where the panel prints them in its cells (`expectsUnit`).
 */
export function gramReadings(cell, { fromOcr, expectsUnit }) {
  const amount = amountsIn(cell).find(({ unit = 'g' }) => unit === 'g');
  if (!amount) return [];
  const { digits, unit, isLimit } = amount;
  const sources = fromOcr ? sourcesOf(digits, expectsUnit && !unit) : [[digits]];
  const readings = sources.map((source) => reading(...source));
  if (!isLimit) return readings;
  const trace = readings.find(({ value }) => value <= MAX_TRACE_GRAMS);
  return trace ? [{ value: 0, cost: 0, slack: trace.value }] : [];
}

const isSameEnergy = (kJ, kcal) => Math.abs(kJ / KJ_PER_KCAL - kcal) <= 1 + 0.03 * kcal;
const ungrouped = (digits) => digits.replace(/^([1-9])\.(\d{3})$/, '$1$2');

function unitsNamed(name) {
  const named = [/kj|千焦/.test(name) && 'kJ', /cal|kalor|卡/.test(name) && 'kcal'].filter(Boolean);
  return named.length > 0 ? named : ['kJ', 'kcal'];
}

/** The first amount in each unit. A pair's ratio outranks its units, which may be printed before it. */
function energyAmounts(cell, name) {
  const amounts = amountsIn(cell)
    .filter(({ unit = 'kJ' }) => unit === 'kJ' || unit === 'kcal')
    .map(({ digits, unit }) => ({ ...reading(ungrouped(digits)), unit }));
  const inUnit = (unit) => amounts.filter((amount) => amount.unit === unit);
  const mayBe = (unit) => inUnit(inUnit(unit).length > 0 ? unit : undefined);
  const [less, more] = [...amounts].sort((a, b) => a.value - b.value);
  if (amounts.length === 2 && isSameEnergy(more.value, less.value))
    return { kcal: less, isPaired: true };
  for (const kJ of mayBe('kJ')) {
    const kcal = mayBe('kcal').find((other) => other !== kJ && isSameEnergy(kJ.value, other.value));
    if (kcal) return { kcal, isPaired: true };
  }
  const firstIn = (unit) =>
    inUnit(unit)[0] ?? (unitsNamed(folded(name)).includes(unit) ? mayBe(unit)[0] : undefined);
  return { kJ: firstIn('kJ'), kcal: firstIn('kcal') };
}

/** What a cell in the energy row called `name` could say, in kcal. */
export function energyReadings(cell, name) {
  const { kJ, kcal, isPaired } = energyAmounts(cell, name);
  const isDisputed = kJ && kcal && kJ !== kcal;
  // American and Canadian packs round to the nearest 5 or 10 calories.
  const slack = kcal?.value % 5 === 0 && /calories/i.test(name) ? (kcal.value > 50 ? 5 : 2.5) : 0.5;
  return [
    kcal && { value: kcal.value, cost: isPaired ? COST.pair : 0, slack },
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
    .replace(/(?<=\d) ?[0o]z/i, ' oz')
    .replace(FRACTION_OF_OUNCE, (_, whole = 0, over, under) => Number(whole) + over / under)
    .replace(/(\d+(?:[.,]\d)?) ?cl\b/i, (_, count) => `${10 * count.replace(',', '.')} ml`);

/** The weight in a serving's description, as `{ value, unit }`: grams, else millilitres, else ounces. */
export function weightIn(text) {
  // "(289)" is 28 g, "(A2g)" and "06g" have lost a digit, and "2 x 25 g" may be one serving or two.
  const mended = inPlainMeasures(text)
    .replace(/(\([\d.]+) ?[9aeop]\)/, '$1g)')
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
