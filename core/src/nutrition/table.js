import { PORTION_SETS, ROWS } from './foods.generated.js';

/** One row of the table, with the fields that only matching needs. */
export function rowById(id) {
  const [name, kcal, proteinG, carbsG, fatG, serving, portionSet, kind, popularity, ...rest] =
    ROWS[id].split('|');
  const [isEveryday, aliases, keywords] = rest;
  return {
    id,
    name,
    per100g: { kcal: +kcal, proteinG: +proteinG, carbsG: +carbsG, fatG: +fatG },
    servingGrams: +serving,
    portionSet,
    kind,
    popularity: +popularity,
    isEveryday: Boolean(isEveryday),
    aliases: aliases ? aliases.split(';') : [],
    keywords: keywords ? keywords.split(' ') : [],
  };
}

export const foodIds = () => Object.keys(ROWS);

/** The table's food with this id. Its first portion is the one that a bare number counts. */
export function foodById(id) {
  if (!Object.hasOwn(ROWS, id)) return undefined;
  const { name, per100g, servingGrams, portionSet } = rowById(id);
  const portions = PORTION_SETS[portionSet].split(';').map((portion) => {
    const [label, grams] = portion.split('=');
    return { label, grams: +grams };
  });
  return { id, name, per100g, portions, servingGrams };
}
