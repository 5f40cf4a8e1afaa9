import { DAY } from '../../dates/index.js';

/** Where the year, month and day are among three numbers. */
const DATE_ORDERS = { dayFirst: [2, 1, 0], monthFirst: [2, 0, 1], yearFirst: [0, 1, 2] };

// How their names start in English and the larger languages of Europe.
const MONTHS = [
  /^(jan|ene|gen)/,
  /^f[eé][bv]/,
  /^(m[aä]r|mr[tz])/,
  /^a[bpv]r/,
  /^(ma[giy]|mei)/,
  /^(jui?n|giu)/,
  /^(jui?l|lug)/,
  /^(aug|ago|ao[uû])/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[eéi][cz]/,
];

const TIME =
  /(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*(?:(?:utc|gmt)?([+-]\d{2}):?(\d{2})?$|(z|utc|gmt)$)?/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SPREADSHEET_SERIAL = /^[3-5]\d{4}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;
const UNIX_TIME = /^1\d{9}(\d{3})?$/;
const EARLIEST_YEAR = 1980;

const twoDigits = (number) => String(number).padStart(2, '0');

/** A cell as lower-case text, with a date that is one number spelled out. */
function spelledOut(cell) {
  const text = String(cell ?? '')
    .normalize('NFKC')
    .trim()
    .toLowerCase();
  const iso = (instant) => new Date(instant).toISOString().slice(0, 19);
  if (SPREADSHEET_SERIAL.test(text)) {
    const instant = (Number(text.replace(',', '.')) - SERIAL_OF_1970) * DAY;
    return iso(Math.round(instant / 1000) * 1000).replace('T00:00:00', '');
  }
  if (UNIX_TIME.test(text)) return `${iso(Number(text.padEnd(13, '0')))}z`;
  return text.replace(COMPACT_DATE, '$1-$2-$3');
}

/** The `{ clock, offset }` in a text. The clock is 'HH:mm:ss', and the offset '+01:00', 'Z' or none. */
function timeIn(text) {
  const [, hours, minutes, seconds = '00', half, offsetHours, offsetMinutes = '00', utc] =
    TIME.exec(text) ?? [];
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (!(hour < 24 && minutes < 60 && seconds < 60)) return {};
  const clock = `${twoDigits(hour)}:${minutes}:${seconds}`;
  if (utc) return { clock, offset: 'Z' };
  const isOffset = Math.abs(offsetHours) <= 14 && offsetMinutes < 60;
  return isOffset ? { clock, offset: `${offsetHours}:${offsetMinutes}` } : { clock };
}

function calendarDate([year, month, day], thisYear) {
  const isShort = year.length === 2;
  const fullYear = Number(year) + (isShort ? 2000 : 0);
  if (fullYear < EARLIEST_YEAR || fullYear > (isShort ? thisYear + 1 : 9999)) return undefined;
  const date = `${fullYear}-${twoDigits(month)}-${twoDigits(day)}`;
  const isReal = month >= 1 && month <= 12 && new Date(date).getUTCDate() === Number(day);
  return isReal && date.length === 10 ? date : undefined;
}

/** The date that a text means under each order. A spelling that leaves no doubt has only `any`. */
function datesIn(text, thisYear) {
  const written = text.replace(TIME, ' ');
  const numbers = written.match(/\d+/g) ?? [];
  const startsWithYear = numbers[0]?.length === 4;
  if (numbers.length === 2) {
    const named = (written.match(/\p{L}+/gu) ?? [])
      .map((word) => MONTHS.findIndex((name) => name.test(word)) + 1)
      .filter(Boolean);
    const [day, year] = startsWithYear ? numbers.reverse() : numbers;
    // The last, since a weekday before it can look like a month: "martes", "mardi".
    return { any: calendarDate([year, named.at(-1), day], thisYear) };
  }
  if (numbers.length !== 3) return {};
  if (startsWithYear) return { any: calendarDate(numbers, thisYear) };
  return Object.fromEntries(
    Object.entries(DATE_ORDERS).map(([order, places]) => [
      order,
      calendarDate(
        places.map((place) => numbers[place]),
        thisYear,
      ),
    ]),
  );
}

export const readTime = (cell) => timeIn(spelledOut(cell));

/** A cell as `{ date, clock, offset }`, as it is written. Whatever it does not hold is undefined. */
export function readMoment(cell, { dateOrder, thisYear }) {
  const text = spelledOut(cell);
  const dates = datesIn(text, thisYear);
  return { date: dates.any ?? dates[dateOrder], ...timeIn(text) };
}

export const looksLikeDate = (cell) =>
  Object.values(datesIn(spelledOut(cell), Infinity)).some(Boolean);

/**
 * The orders of day, month and year that a column of dates could be in, as `options` of
 * `{ value, date }`. With more than one, `example` is a cell that they read as those dates.
 */
export function possibleDateOrders(cells, thisYear) {
  const all = Object.keys(DATE_ORDERS);
  const doubtful = [...new Set(cells)]
    .filter((cell) => !/^\d{4}/.test(cell))
    .map((cell) => ({ cell, ...datesIn(spelledOut(cell), thisYear) }))
    .filter((dates) => all.some((order) => dates[order]));
  const fitting = all.filter((order) => doubtful.every((dates) => dates[order]));
  const orders =
    fitting.length > 0 ? fitting : all.filter((order) => doubtful.some((dates) => dates[order]));

  const countReadings = (dates) =>
    new Set(orders.map((order) => dates[order]).filter(Boolean)).size;
  const example = doubtful.reduce((a, b) => (countReadings(b) > countReadings(a) ? b : a), {});
  if (countReadings(example) < 2) return { options: [{ value: orders[0] }] };
  const options = orders.map((order) => ({ value: order, date: example[order] }));
  return { example: example.cell, options: options.filter(({ date }) => date) };
}
