// Picks out the row names and amounts on a page, and leaves the print that only looks like them.
import { termsIn } from '@demilune/core/panels';
import { overlap } from '../../ocr/lines.js';
import { median, minBy } from '../../ocr/statistics.js';
import { flatten } from './flatten.js';
import { withImpliedNames } from './impliedNames.js';

export const MACROS = ['carbs', 'protein', 'fat'];
export const MAIN_ROWS = [...MACROS, 'energy'];

const MIN_PROSE_LETTERS = 20;
const MAX_LETTERS_BEFORE_AMOUNT = 45;
const DAILY_ENERGY = /^(?:2\.?[05]00|8\.?[47]00)$/;
const DAILY_LIMIT = /^(?:65|80|20|25)$/;
const POSTCODE = /^\d{5}/;
// The dots that lead from a name to its figure.
const LEADER = /^000/;
// A digit inside a word, or the "(g)" after a name.
const MISREAD_LETTER = /^(?:[a-z]#[a-z]{2}|\(#\))/;
const LIST = /, ?[a-z ]{3,},/;
const WORD = /\p{L}{3}|\p{Script=Han}/u;
const ENERGY_UNIT = /^\W*(?:kj|kcal)(?![a-z])/i;
const LONE_UNIT = /^(?:m?[g9]|kcal)$/i;

export const isEnergy = ({ unit }) => unit === 'kJ' || unit === 'kcal';

export const suits = (label, amount) =>
  label.nutrient === 'energy'
    ? !amount.unit || isEnergy(amount)
    : !isEnergy(amount) &&
      !POSTCODE.test(amount.digits) &&
      !(amount.unit === 'mg' && MACROS.includes(label.nutrient));

export const namesAMainRow = ({ labels }) =>
  labels.some(({ nutrient }) => MAIN_ROWS.includes(nutrient));

export const termCountOf = ({ labels, amounts }) => labels.length + amounts.length;

/** An ingredient list names nutrients too, but amid other words, in one language and with no figure. */
const isProse = ({ otherWords, labels, amounts }) =>
  (otherWords.match(/[a-z]/g)?.length >= MIN_PROSE_LETTERS || LIST.test(otherWords)) &&
  !/\/|#[ :]*$/.test(otherWords) &&
  amounts.every(({ unit, start }) =>
    unit ? unit === 'percent' : labels.every(({ end }) => Math.abs(start - end) > 2),
  );

export function withTerms(line) {
  const terms = termsIn(line.text);
  const isInAWord = ({ start, end }) =>
    MISREAD_LETTER.test(terms.otherWords.slice(start - 1, end + 2));
  const amounts = terms.amounts.filter(
    (amount) => amount.unit || !(LEADER.test(amount.digits) || isInAWord(amount)),
  );
  return { ...line, amounts, labels: isProse(terms) ? [] : terms.labels };
}

/** A day's reference intake, which footnotes quote. */
const isDailyIntake = ({ digits, unit, isLimit }) =>
  isLimit
    ? DAILY_LIMIT.test(digits)
    : DAILY_ENERGY.test(digits) && !(unit === 'kJ' && digits[0] === '2');

/** A line's labels and amounts. An amount that follows a label in the line has it as its `owner`. */
function termsOf(whole, locate) {
  const { line } = whole;
  const placed = (term) => ({ ...term, ...locate(line, term), line, whole });
  const opening = line.text.slice(0, line.amounts[0]?.start);
  const labels = line.labels.map(placed);
  if (!(labels[0]?.start < opening.length) && (WORD.test(opening) || ENERGY_UNIT.test(opening)))
    labels.unshift(
      placed({
        nutrient: ENERGY_UNIT.test(opening) ? 'energy' : undefined,
        start: 0,
        end: opening.length,
      }),
    );
  for (const label of labels) {
    const next = line.amounts.find(({ start }) => start >= label.end);
    label.name = line.text.slice(label.start, next?.start);
    label.lineLevel = labels[0].level;
  }

  let owner;
  const amounts = line.amounts.flatMap((amount, at) => {
    const from = line.amounts[at - 1]?.end ?? 0;
    const label = labels.find(({ start }) => start >= from && start < amount.start);
    if (label) owner = amount.start - label.end <= MAX_LETTERS_BEFORE_AMOUNT ? label : null;
    else if (WORD.test(line.text.slice(from, amount.start)) && !isEnergy(amount)) owner = null;
    if (owner === null || isDailyIntake(amount)) return [];
    return [{ ...placed(amount), owner: isEnergy(amount) && !owner?.nutrient ? undefined : owner }];
  });
  return { labels, amounts };
}

/** Leaves out percentages, and a "9" in a column of units. */
function figuresAmong(amounts, lines) {
  const units = lines.filter(({ text }) => LONE_UNIT.test(text));
  const isAUnit = (amount) =>
    amount.line.text === '9' && units.filter((unit) => overlap(unit, amount) > 0).length > 2;
  return amounts.filter((amount) => amount.unit !== 'percent' && !isAUnit(amount));
}

/**
 * Lines `withTerms` as a levelled sheet, or null if they name no main row. It has the located
 * `lines`, `labels` and `amounts`, the usual `height` of the names, and what `flatten` gives. Words
 * that stand among the names are labels with no `nutrient`.
 */
export function sheetOf(read) {
  const legible = read.filter(({ text }) => text.trim());
  const anchor = MAIN_ROWS.map((main) =>
    legible.find(({ labels }) => labels.some(({ nutrient }) => nutrient === main)),
  ).find(Boolean);
  if (!anchor) return null;

  const { locate, toPicture } = flatten(legible, anchor);
  const lines = legible
    .map((line) => ({ ...locate(line, { start: 0, end: line.text.length }), line }))
    .sort((a, b) => a.level - b.level);
  const terms = lines.map((line) => termsOf(line, locate));
  const labels = terms.flatMap((found) => found.labels);
  const amounts = terms.flatMap((found) => found.amounts);
  const named = labels.filter(({ nutrient }) => nutrient);
  const height = median(named.map((label) => label.height));
  const nearestName = (label) =>
    minBy(named, ({ x, y }) => Math.hypot((x - label.x) / 4, y - label.y));
  const isAName = (label) =>
    label.nutrient || label.line.labels.length > 0 || overlap(label, nearestName(label)) > 0;
  return {
    lines,
    labels: withImpliedNames(labels.filter(isAName), height),
    amounts: figuresAmong(amounts, lines),
    height,
    locate,
    toPicture,
  };
}
