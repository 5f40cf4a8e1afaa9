// The table knows an omelette by the sorts of thing in it, and weighs those by the egg.
import { entryNamed } from '../catalogue.js';
import { termSet } from '../words.js';
import { isNumbered } from './amounts.js';

const SORT_BY_GROUP = new Map(
  Object.entries({ cheese: 'cheese', meat: 'meat', cured: 'meat', vegetable: 'vegetable' }),
);

const SALADS = termSet('salad greens leaves lettuce coleslaw');

const sortOf = (entry) => SORT_BY_GROUP.get(entry?.group);

/** The unmeasured foods of "an omelette with ham, feta and peppers", as places in `parts`. */
function foldedInto(dishAt, parts) {
  const places = [];
  const opening = parts.findIndex(({ terms }, at) => at > dishAt && terms[0] !== 'made');
  const isOpen = parts[dishAt].terms.includes('with');
  if (!isOpen && parts[opening]?.terms[0] !== 'with') return places;
  for (let at = (isOpen ? dishAt : opening) + 1; at < parts.length; at += 1) {
    const { type, entry, terms } = parts[at];
    const isBeside = SALADS.has(terms.at(-1)) || isNumbered(parts[at + 1]?.amount);
    if (type === 'food' && sortOf(entry) && !isBeside) places.push(at);
    else if (!/^(?:,|and)$/.test(terms.join())) break;
  }
  // "Omelette with feta, salad" is a list of two dishes, since no "and" closes it.
  const closing = places.findIndex((at) => parts[at - 1].terms[0] === 'and');
  return closing >= 0 ? places.slice(0, closing + 1) : places.slice(0, isOpen ? 0 : 1);
}

export function withOmelettesFilled(parts, table) {
  const result = [...parts];
  parts.forEach((dish, dishAt) => {
    const { type, terms } = dish;
    if (type !== 'food' || dish.entry.own) return;
    if (!terms.includes('omelette') || terms.includes('white')) return;
    const places = foldedInto(dishAt, parts);
    if (places.length === 0 && !dish.hasFilling) return;
    const fillings = [
      ...terms.map((term) => table.byPhrase.get(term)),
      ...places.map((at) => parts[at].entry),
    ];
    const entry = entryNamed(table, [...new Set(fillings.map(sortOf).filter(Boolean)), 'omelette']);
    result[dishAt] = { ...dish, entry, hasFilling: true, end: parts[places.at(-1) ?? dishAt].end };
    for (const at of places) result[at] = { ...parts[at], type: 'chatter' };
  });
  return result;
}
