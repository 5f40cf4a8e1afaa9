import { readNumber } from '../../input/index.js';
import { Skip } from '../Skip.js';
import { isBlank } from './text.js';
import { UNIT_WORDS, unitNamed } from './units.js';

const ANY_SIZE = { min: -Infinity, max: Infinity };
const WITH_UNIT = new RegExp(`^(.*?)\\s*(${UNIT_WORDS})?\\.?$`, 'is');
const EXPONENT = /^-?\d([.,]\d+)?e[+-]?\d+$/i;
const OTHER_MINUS = /^(?:−(.+)|\((.+)\)|(.+)-)$/;
const POINT_DECIMAL = /^-?\d+(\.\d+)?$/;
// Three digits after a mark could as well be thousands.
const SURE_DECIMAL = /^-?\d[\d\s.,]*([.,])(\d{1,2}|\d{4,})$/;

/** The decimal mark that the first telling cell of these columns uses, if there is one. */
export function decimalMarkOf(rows, columns) {
  for (const row of rows) {
    const match = columns.map((name) => SURE_DECIMAL.exec(row[name])).find(Boolean);
    if (match) return match[1];
  }
  return undefined;
}

function parse(digits, decimalMark, likely) {
  if (EXPONENT.test(digits)) return { value: Number(digits.replace(',', '.')) };
  const read = readNumber(digits, ANY_SIZE);
  if (read.issue !== 'ambiguousNumber') return read;
  const inRange = likely && readNumber(digits, likely);
  if (inRange && !inRange.issue) return inRange;
  if (!decimalMark) return read;
  return { value: Number(digits.replace(/[.,]/, (mark) => (mark === decimalMark ? '.' : ''))) };
}

/**
 * A cell as `{ value, unit }`, or undefined if it is blank. 1,234 is settled by the `likely` range,
 * or else by the table's `decimalMark`.
 */
export function readQuantity(cell, { decimalMark, unit, likely }) {
  if (typeof cell === 'number' || (decimalMark === '.' && POINT_DECIMAL.test(cell)))
    return { value: Number(cell), unit };
  if (isBlank(cell)) return undefined;

  const [, digits, ownUnit] = WITH_UNIT.exec(String(cell).normalize('NFKC').trim());
  const { value, issue } = parse(digits.replace(OTHER_MINUS, '-$1$2$3'), decimalMark, likely);
  if (issue) throw new Skip(issue === 'ambiguousNumber' ? issue : 'notANumber', cell);
  return { value, unit: unitNamed(ownUnit) ?? unit };
}
