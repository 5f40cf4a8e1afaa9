import { normaliseHeading } from './cells/text.js';
import { UNIT_WORDS, unitNamed } from './cells/units.js';

const ONLY_A_UNIT = new RegExp(`^(?:(?:in)?(?:${UNIT_WORDS}))?$`);
const JOINED_UNIT = /(kg|lb)s?$/;

const isNamed = (heading, name) =>
  heading.startsWith(name) && ONLY_A_UNIT.test(heading.slice(name.length));

function placesNamed(headings, name) {
  if (name instanceof RegExp) return headings.findIndex((heading) => name.test(heading));
  const wanted = normaliseHeading(name);
  return [headings.indexOf(wanted), headings.findIndex((heading) => isNamed(heading, wanted))];
}

/** The place of the first of `names`, texts or patterns, that is a heading with or without a unit. */
const placeOf = (headings, names) =>
  [names]
    .flat()
    .flatMap((name) => placesNamed(headings, name))
    .find((place) => place >= 0);

const unitIn = (heading) =>
  heading
    .split(/[^\p{L}]+/u)
    .map(unitNamed)
    .findLast(Boolean) ?? unitNamed(JOINED_UNIT.exec(normaliseHeading(heading))?.[0]);

/**
 * Where a format's columns are, if `cells` is its header, as `{ places, units, signs, width }` by
 * the format's names for them. A unit is in the heading, or in the row `below` it.
 */
export function findColumns({ columns, optional, signs = {}, unless = [] }, cells, below = []) {
  const headings = cells.map(normaliseHeading);
  const has = (names) => placeOf(headings, names) !== undefined;
  if (!Object.values(columns).every(has) || has(unless)) return undefined;

  const places = Object.entries({ ...columns, ...optional })
    .map(([name, names]) => [name, placeOf(headings, names)])
    .filter(([, place]) => place !== undefined);
  const unitAt = (place) => unitNamed(below[place]) ?? unitIn(cells[place]);
  return {
    places: Object.fromEntries(places),
    units: Object.fromEntries(places.map(([name, place]) => [name, unitAt(place)])),
    signs: Object.fromEntries(Object.entries(signs).map(([name, names]) => [name, has(names)])),
    width: cells.length,
  };
}
