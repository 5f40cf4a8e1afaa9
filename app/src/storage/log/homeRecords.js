import { addDays } from '@demilune/core/dates';
import { mergeFasts } from '@demilune/core/fasting';
import { HOME_NEEDS } from '@demilune/core/sync';

const { whole, latest, latestCount, daily } = HOME_NEEDS;

export const affectsHome = (collection) => [...whole, ...latest, ...daily].includes(collection);

const queriesOn = (date) => [
  ...whole.map((name) => [name]),
  // After a flight west, her latest record may carry tomorrow's date.
  ...latest.map((name) => [name, { to: addDays(date, 1), latest: latestCount }]),
  ...daily.map((name) => [name, { from: date, to: date }]),
  ['fasts', { mark: 'unfinished' }],
];

function byCollection(queries, answers) {
  const lists = Object.fromEntries(queries.slice(0, -1).map(([name], at) => [name, answers[at]]));
  return { ...lists, fasts: mergeFasts([...lists.fasts, ...answers.at(-1)]) };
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
