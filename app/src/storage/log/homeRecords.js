import { addDays } from '@demilune/core/dates';
import { oldestFirst } from '@demilune/core/records';
import { HOME_NEEDS } from '@demilune/core/sync';

const { whole, latest, latestCount, daily } = HOME_NEEDS;

export const concernsHome = (collection) => [...whole, ...latest, ...daily].includes(collection);

const queriesOn = (date) => [
  ...whole.map((name) => [name]),
  // After a flight west, her latest record may carry tomorrow's date.
  ...latest.map((name) => [name, { to: addDays(date, 1), latest: latestCount }]),
  ...daily.map((name) => [name, { from: date, to: date }]),
  ['fasts', { mark: 'unfinished' }],
];

function byCollection(queries, answers) {
  const lists = {};
  queries.forEach(([name], at) => {
    lists[name] = lists[name]
      ? [...new Set([...lists[name], ...answers[at]])].sort(oldestFirst(name))
      : answers[at];
  });
  return lists;
}

/** The lists that Home shows on `date`, by collection. This is all that start-up reads. */
export async function readHome(log, date) {
  const queries = queriesOn(date);
  return byCollection(queries, await log.readAll(queries));
}

/** The same if they are all in memory, and otherwise undefined. */
export function peekHome(log, date) {
  const queries = queriesOn(date);
  const answers = queries.map((query) => log.peek(...query));
  return answers.every(Boolean) ? byCollection(queries, answers) : undefined;
}
