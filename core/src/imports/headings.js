import { squash } from './cells/text.js';
import { UNIT_WORDS, unitNamed } from './cells/units.js';

const ONLY_A_UNIT = new RegExp(`^(?:(?:in)?(?:${UNIT_WORDS}))?$`);
const LAST_UNIT = new RegExp(`(?:${UNIT_WORDS})$`);

const isNamed = (heading, name) =>
  heading.startsWith(name) && ONLY_A_UNIT.test(heading.slice(name.length));

/** The place of the first of `names` that is a heading, with or without a unit after it. */
const placeOf = (headings, names) =>
  [names]
    .flat()
    .map(squash)
    .flatMap((name) => [headings.indexOf(name), headings.findIndex((it) => isNamed(it, name))])
    .find((place) => place >= 0);

/**
 * Where a format's columns are, if `cells` is its header, as `{ places, units, width }` by the
 * format's names for them. A unit is in the heading, or in the row `below` it.
 */
export function findColumns({ columns, optional, unless = [] }, cells, below = []) {
  const headings = cells.map(squash);
  const has = (names) => placeOf(headings, names) !== undefined;
  if (!Object.values(columns).every(has) || has(unless)) return undefined;

  const places = Object.entries({ ...columns, ...optional })
    .map(([name, names]) => [name, placeOf(headings, names)])
    .filter(([, place]) => place !== undefined);
  const unitAt = (place) =>
    unitNamed(squash(below[place])) ?? unitNamed(headings[place].match(LAST_UNIT)?.[0]);
  return {
    places: Object.fromEntries(places),
    units: Object.fromEntries(places.map(([name, place]) => [name, unitAt(place)])),
    width: cells.length,
  };
}
