import { RANGES } from '../input/index.js';
import { areDifferent, pickColumn } from './columns.js';
import { settleFigures, settleServing } from './figures.js';

const FIELDS = { energy: 'kcal', protein: 'proteinG', carbs: 'carbsG', fat: 'fatG' };
// Two looks cannot outvote each other, so they need more.
const barFor = (looks) => (looks === 2 ? 2.5 : 1);

/** The commonest of some values, leaving out the undefined. It `isClear` at over `lead` times the next. */
function vote(values, lead = 1) {
  const cast = values.filter((value) => value !== undefined);
  const countOf = (value) => cast.filter((other) => other === value).length;
  const [value, next] = [...new Set(cast)].sort((a, b) => countOf(b) - countOf(a));
  return { value, isClear: countOf(value) > lead * countOf(next) };
}

/**
 * Each look's pick, unless most looks found other figures. Those of a wrong column add up too, so
 * only a large majority `isClear`.
 */
function agreedAmong(picks) {
  const read = picks.filter(Boolean);
  const voters =
    [({ basis }) => basis === '100g', ({ basis }) => basis]
      .map((isBestHeaded) => read.filter(isBestHeaded))
      .find((some) => some.length > 0) ?? read;
  const firstLike = (column) => read.find((other) => !areDifferent(column, other));
  const { value, isClear } = vote(voters.map(firstLike), 2);
  const picked = picks.map((pick) => (pick && !areDifferent(pick, value) ? pick : undefined));
  return { picked, isClear };
}

const isLoggable = (grams) => grams >= RANGES.grams.min && grams <= RANGES.grams.max;

/**
 * Reads a nutrition panel from one or more transcripts of it, each
 * `{ serving, headings, rows: [{ name, cells }] }` in the pack's own words, or null for a look that
 * found none. `fromOcr` allows for the slips of OCR, whose cells and serving may be spellings. It
 * gives null if they show no panel, or else:
 *
 * - `figures`: kcal, proteinG, carbsG and fatG as printed, without those that could not be read
 * - `basis`: '100g' or 'serving', with `servingGrams` if printed, and the `unit`, 'g' or 'ml'
 * - `doubts`: which of those she has to fill in or confirm, and `addsUp`
 * - `per100g`, only when there is no doubt
 * - `source`: the `transcript` and `column` that were read, by index
 */
export function readPanel(transcripts, { fromOcr = false } = {}) {
  const { picked, isClear } = agreedAmong(
    transcripts.map((each) => each && pickColumn(each, fromOcr)),
  );
  const basis = vote(picked.map((column) => column?.basis));
  const alike = picked.filter((column) => column && column.basis === basis.value);
  if (alike.length === 0) return null;
  const asSold = alike.filter(({ prepared }) => !prepared);
  const lead = asSold.at(-1) ?? alike.at(-1);
  // A look that missed the heading still counts, for the column in the same place.
  const columns = picked.filter(
    (column) =>
      column &&
      (column.basis
        ? column.basis === lead.basis &&
          (column.prepared === lead.prepared || column.at === lead.at)
        : column.at === lead.at),
  );

  const serving = settleServing(
    picked.map((column) => column?.servings.filter(({ value }) => isLoggable(value)) ?? []),
  );
  const isSure = (read) => read?.confidence >= barFor(transcripts.length);
  const grams = { '100g': 100, serving: serving.value }[basis.value];
  const { rows, addsUp } = settleFigures(columns, { grams, looks: transcripts.length });
  const isWhole = Object.keys(FIELDS).every((row) => rows[row]);
  const doubts = [
    ...Object.keys(FIELDS)
      .filter((row) => !isSure(rows[row]) || (isWhole && !addsUp))
      .map((row) => FIELDS[row]),
    ...(isClear && basis.isClear ? [] : ['basis']),
    ...(basis.value === 'serving' && !isSure(serving) ? ['servingGrams'] : []),
  ];
  const scaledBy = (factor) =>
    Object.fromEntries(
      Object.keys(rows).map((row) => [FIELDS[row], Number((rows[row].value * factor).toFixed(2))]),
    );

  return {
    figures: scaledBy(1),
    basis: basis.value ?? '100g',
    unit: lead.weight?.unit ?? serving.unit ?? 'g',
    ...(isSure(serving) && { servingGrams: serving.value }),
    prepared: lead.prepared,
    addsUp,
    doubts,
    ...(doubts.length === 0 && { per100g: scaledBy(100 / grams) }),
    source: { transcript: picked.indexOf(lead), column: lead.at },
  };
}
