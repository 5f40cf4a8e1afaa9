import { z } from 'zod';

const GROUPED = /^\d{1,3}[., ]\d{3}$/;
const GROUPED_WITH_DECIMALS = /^(\d{1,3})(?:,(\d{3})\.|\.(\d{3}),| (\d{3})[.,])(\d+)$/;
const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Every number that the text could mean: "60,5" has one reading, "1,500" two, "1e2" none. */
function readings(text) {
  const asDecimal = Number(text.replace(',', '.'));
  if (GROUPED.test(text) && !text.startsWith('0')) {
    const asThousands = Number(text.replace(/[., ]/, ''));
    return text.includes(' ') ? [asThousands] : [asThousands, asDecimal];
  }
  if (GROUPED_WITH_DECIMALS.test(text))
    return [Number(text.replace(GROUPED_WITH_DECIMALS, '$1$2$3$4.$5'))];
  return PLAIN.test(text) ? [asDecimal] : [];
}

/** Reads a number as people type it. Gives `{ value }`, or `{ issue }` naming what is wrong. */
export function readNumber(typed, { min, max, unit = '', whole = false }) {
  const normalised = typed.normalize('NFKC').trim().toLowerCase();
  if (normalised === '') return { issue: 'required' };

  const candidates = readings(
    unit && normalised.endsWith(unit) ? normalised.slice(0, -unit.length).trim() : normalised,
  );
  if (candidates.length === 0) return { issue: 'notANumber' };

  const inRange = candidates.filter((value) => value >= min && value <= max);
  if (inRange.length === 0) return { issue: 'outOfRange' };

  const fitting = whole ? inRange.filter(Number.isInteger) : inRange;
  if (fitting.length === 0) return { issue: 'notWhole' };
  return fitting.length === 1 ? { value: fitting[0] } : { issue: 'ambiguousNumber' };
}

function readInto(context, typed, range) {
  const { value, issue } = readNumber(typed, range);
  if (issue) context.addIssue({ code: 'custom', message: issue, params: range });
  return value;
}

/** A form field's schema: typed text in, a number out. An issue's message is a key in the copy. */
export const typedNumber = (range) =>
  z.string().transform((typed, context) => readInto(context, typed, range));

export const optionalTypedNumber = (range) =>
  z
    .string()
    .transform((typed, context) => (typed.trim() ? readInto(context, typed, range) : undefined));

/** A stored number's schema. */
export const numberIn = ({ min, max, whole }) => (whole ? z.int() : z.number()).min(min).max(max);
