import { groups, pairs } from 'd3-array';
import { looksLikeDate } from '../cells/dates.js';
import { isBlank } from '../cells/text.js';
import { unitNamed } from '../cells/units.js';

const listOf = (words) => words.split(/,\s+/);

// Scales head their columns in the phone's language. The likeliest heading comes first.
const DATE = listOf(`Date, Date time, Date and time, Time of measurement, Measurement date,
  Measurement time, Measured at, Recorded at, Weigh-in date, Timestamp,
  Datum, Fecha, Data, Dato, Дата, 日付, 日期, 날짜`);
const TIME = listOf('Time, Zeit, Uhrzeit, Heure, Hora, Ora, Tijd, 時刻, 时间');
const POUNDS = listOf('lb, lbs, Pounds');
const WEIGHT = listOf(`Weight, Body weight, Body mass, Scale weight, Morning weight, Actual weight,
  Current weight, My weight, Weigh-in, Gewicht, Poids, Peso, Vikt, Vekt, Vægt, Waga, Вес, 体重, 體重,
  체중, Mass, kg, Kilograms, st, Stone, Stones`);
const PERSON = listOf('Family members, Member, Person, User, User name, User ID, Name');

// Failing those, any heading with the word in it, unless it is some other date or weight.
const ANY_DATE = /^(?!.*(birth|update|goal|target)).*date/;
const ANY_WEIGHT =
  /^(?!.*(goal|target|ideal|optimal|start|trend|average|avg|los[st]|gain|change|diff|fat|lean|muscle|bone|water|unit)).*weight/;

const looksLikeWeight = (cell) => /^\s*([3-9]\d|[1-4]\d\d)([.,]\d+)?\s*[a-z]*\s*$/i.test(cell);

/** A table with no headings is read if its rows start with a date and a column looks like weights. */
function columnsWithoutHeader(sample) {
  const rows = sample.filter(([, second]) => !isBlank(second));
  if (rows.length === 0 || !rows.every(([date]) => looksLikeDate(date))) return undefined;
  const isAll = (fits) => (place) => rows.every((cells) => fits(cells[place]));
  const weight = [1, 2].find(isAll(looksLikeWeight));
  if (!weight) return undefined;
  const unit = isAll(unitNamed)(weight + 1) && { unit: weight + 1 };
  return { places: { date: 0, weight, ...unit }, units: {}, signs: {}, width: rows[0].length };
}

const FOOD = /^(food|meal|item|ingredient|product|dish|recipe|serving|portion|brand)/;
const BODY = /body|scale|weighin$|bmi/;
const BODY_UNITS = ['kg', 'lb', 'st'];
const JUMP = 1.2;

/** Whether most weights are far from the same person's last, as portions are and a body is not. */
function jumpsAbout(rows) {
  const weighed = rows.filter(({ weight }) => parseFloat(weight) > 0);
  const ratios = groups(weighed, ({ person }) => person).flatMap(([, hers]) =>
    pairs(hers, (a, b) => parseFloat(a.weight) / parseFloat(b.weight)),
  );
  const jumps = ratios.filter((ratio) => Math.max(ratio, 1 / ratio) > JUMP).length;
  // One slip of the finger makes two jumps.
  return jumps > Math.max(2, ratios.length / 2);
}

/** A bare "Weight" may be that of a food in a diary. */
function weighsFood({ units, signs, rows }) {
  const unitIn = ({ weight = '', unit }) => unitNamed(unit ?? /\p{L}+/u.exec(weight)?.[0]);
  const named = [units.weight, ...rows.slice(0, 10).map(unitIn)];
  if (signs.body || named.some((unit) => BODY_UNITS.includes(unit))) return false;
  return signs.food || (signs.name && signs.calories) || jumpsAbout(rows);
}

export const WEIGHT_TABLES = [
  {
    app: 'openScale',
    collection: 'weights',
    columns: { date: 'dateTime', weight: 'weight', caliper: 'caliper1' },
    weightUnit: 'kg',
  },
  {
    collection: 'weights',
    columns: {
      date: [...DATE, ANY_DATE, 'Day', 'When', 'Time'],
      weight: [...WEIGHT, ...POUNDS, ANY_WEIGHT],
    },
    optional: {
      time: TIME,
      unit: ['Unit', 'Units', 'Weight unit'],
      pounds: [...POUNDS, /^weight(lbs?|pounds)$/],
      person: PERSON,
    },
    signs: {
      body: BODY,
      food: FOOD,
      name: ['Name', 'Description'],
      calories: /^(calories|kcal|energy)/,
    },
    refusalOf: (table) => weighsFood(table) && 'notBodyWeight',
    // A gym log's weights are those that she lifted.
    unless: ['Reps', 'Repetitions', 'Sets'],
    columnsWithoutHeader,
  },
];
