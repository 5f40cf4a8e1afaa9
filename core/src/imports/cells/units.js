import { KJ_PER_KCAL } from '../../units/index.js';
import { normaliseHeading } from './text.js';

const SPELLINGS = {
  kg: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms', '公斤', 'кг'],
  lb: ['lb', 'lbs', 'pound', 'pounds'],
  st: ['st', 'stlb', 'stone', 'stones'],
  g: ['g', 'gram', 'grams'],
  kcal: ['kcal', 'cal', 'calories'],
  kJ: ['kj', 'kilojoules'],
  min: ['min', 'mins', 'minutes'],
};

const UNITS = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, words]) => words.map((word) => [word, unit])),
);

/** Every spelling of a unit, as the alternatives of a pattern. */
export const UNIT_WORDS = [...UNITS.keys()].join('|');

export const unitNamed = (word) => UNITS.get(normaliseHeading(word));

export const KG_PER = { kg: 1, g: 0.001, lb: 0.45359237, st: 6.35029318 };

export const kcalOf = ({ value, unit }) => (unit === 'kJ' ? value / KJ_PER_KCAL : value);
