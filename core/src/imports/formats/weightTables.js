import { looksLikeDate } from '../cells/dates.js';
import { isBlank } from '../cells/text.js';

// Scales head their columns in the phone's language. The likeliest heading comes first.
const DATE = [
  ...['Date', 'Date time', 'Date and time', 'Time of measurement', 'Measurement date'],
  ...['Measurement time', 'Measured at', 'Recorded at', 'Weigh-in date', 'Timestamp'],
  ...['Datum', 'Fecha', 'Data', 'Dato', 'Дата', '日付', '日期', '날짜'],
];
const TIME = ['Time', 'Zeit', 'Uhrzeit', 'Heure', 'Hora', 'Ora', 'Tijd', '時刻', '时间'];
const WEIGHT = [
  ...['Weight', 'Body weight', 'Body mass', 'Scale weight', 'Morning weight', 'Actual weight'],
  ...['Current weight', 'My weight', 'Weigh-in', 'Gewicht', 'Poids', 'Peso', 'Vikt', 'Vekt'],
  ...[
    'Vægt',
    'Waga',
    'Вес',
    '体重',
    '體重',
    '체중',
    'Mass',
    'kg',
    'Kilograms',
    'lb',
    'lbs',
    'Pounds',
  ],
];

// Failing those, any heading with the word in it, unless it is some other weight than hers.
const ANY_DATE = /date/;
const ANY_WEIGHT =
  /^(?!.*(goal|target|ideal|optimal|start|trend|average|avg|los[st]|gain|change|diff|fat|lean|muscle|bone|water|unit)).*weight/;

const looksLikeWeight = (cell) => /^\s*([3-9]\d|[1-4]\d\d)([.,]\d+)?\s*[a-z]*\s*$/i.test(cell);

/** A table with no headings is taken for weights if every row starts with a date and one. */
function columnsWithoutHeader(sample) {
  const rows = sample.filter(([, weight]) => !isBlank(weight));
  const fits = rows.every(([date, weight]) => looksLikeDate(date) && looksLikeWeight(weight));
  if (rows.length === 0 || !fits) return undefined;
  return { places: { date: 0, weight: 1 }, units: {}, width: rows[0].length };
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
    columns: { date: [...DATE, ANY_DATE, 'Day', 'When', 'Time'], weight: [...WEIGHT, ANY_WEIGHT] },
    optional: {
      time: TIME,
      unit: ['Unit', 'Units', 'Weight unit'],
      person: ['Family members', 'Member', 'Person', 'User', 'User name'],
    },
    // A gym log's weights are those that she lifted.
    unless: ['Reps', 'Repetitions', 'Sets'],
    columnsWithoutHeader,
  },
];
