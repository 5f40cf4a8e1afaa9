import { GROUPS, KINDS, LABELS, PORTION_SETS, ROWS } from './foods.generated.js';

const idOf = (line) => line.slice(0, line.indexOf('|'));

/** One row of the table. Everyday foods come first, then the rest by how often they are eaten. */
export function rowAt(index) {
  const [id, names, kcal, proteinG, carbsG, fatG, serving, portionSet, kind, group, popularity] =
    ROWS[index].split('|');
  return {
    id,
    names: names.split(';'),
    per100g: { kcal: +kcal, proteinG: +proteinG, carbsG: +carbsG, fatG: +fatG },
    servingGrams: +serving,
    portionSet,
    kind: KINDS[kind],
    group: GROUPS[group],
    popularity: +popularity,
  };
}

let indexById;

/** The table's food with this id. Its first portion is the one that a bare number counts. */
export function foodById(id) {
  indexById ??= new Map(ROWS.map((line, index) => [idOf(line), index]));
  if (!indexById.has(id)) return undefined;
  const { names, per100g, servingGrams, portionSet } = rowAt(indexById.get(id));
  const portions = PORTION_SETS[portionSet].split(';').map((portion) => {
    const [label, grams] = portion.split('=');
    return { label: LABELS[label], grams: +grams };
  });
  return { id, name: names[0], per100g, portions, servingGrams };
}
