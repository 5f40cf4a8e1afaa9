import { addDays } from '@demilune/core/dates';
import { aMealItem } from '@demilune/core/testing';
import { aDrink, anOpenFast } from '../phones.js';

const FOODS = ['Rice', 'Tofu', 'Greens'];

const anItem = (name, amount) => aMealItem(name, 100 + amount, 130, 3, 28, 0);

/** `items` with one food corrected, or else added. */
function withOneFood(items, amount) {
  const name = FOODS[amount % FOODS.length];
  return [...items.filter((item) => item.name !== name), anItem(name, 100 + amount)];
}

/** A record with a field for each of its items, since she edits those one by one. */
export const byItem = ({ items = [], ...fields }) => ({
  ...fields,
  ...Object.fromEntries(items.map((item) => [item.name, item])),
});

const minuteOf = (amount) => String(amount % 60).padStart(2, '0');

/**
 * What she logs, from a date and a number below 100: the fields of a record that is `added`, and
 * the `edits` that she can make to one.
 */
export const RECORDS = {
  water: {
    added: (date, amount) => aDrink(date, 100 + amount),
    edits: (date, amount) => [{ ml: 200 + amount }, { at: aDrink(date).at }],
  },
  weights: {
    added: (date, amount) => ({ date, createdAt: `${date}T07:00:00Z`, kg: 50 + amount }),
    edits: (date, amount) => [{ kg: 50.5 + amount }, { date }],
  },
  meals: {
    added: (date, amount) => ({
      eatenAt: `${date}T12:00:00Z`,
      type: 'lunch',
      source: 'text',
      items: FOODS.slice(0, 2).map((name) => anItem(name, amount)),
    }),
    edits: (date, amount, { items }) => [
      { items: withOneFood(items, amount) },
      { note: `Note ${amount}` },
      { note: undefined },
      { eatenAt: `${date}T13:${minuteOf(amount)}:00Z` },
    ],
  },
  fasts: {
    added: (date, amount) => anOpenFast(date, `08:${minuteOf(amount)}`),
    edits: (_, amount, { date }) => [
      { start: `${date}T07:${minuteOf(amount)}:00Z` },
      { end: `${date}T20:${minuteOf(amount)}:00Z`, state: 'broken_early' },
    ],
  },
  periods: {
    added: (date) => ({ startDate: date, endDate: null }),
    edits: (_, amount, { date }) => [{ endDate: addDays(date, amount % 7) }, { endDate: null }],
  },
};

export const IN_PLAY = Object.keys(RECORDS);
