// Reads a table that core/scripts/foods wrote. A row or a name is unpacked only when it is needed.
import { memoize } from '../memoize/index.js';
import * as PHONE_TABLE from './data/foods.generated.js';
import { isLink } from './names.js';
import { placeOf } from './sorted.js';

/** A generated module as the index and the foods that `catalogueOf` takes. */
export function unpacked(generated) {
  const lines = memoize((list) => generated[list].split('\n'));

  const portionOf = (text) => {
    const [label, grams] = text.split('=');
    return { label: lines('LABELS')[label], grams: +grams };
  };

  const portionsAt = memoize((set) => lines('PORTION_SETS')[set].split(';').map(portionOf));

  function termOf(packed) {
    if (packed[0] === '~') return `~${termOf(packed.slice(1))}`;
    return isLink(packed) ? packed : lines('TERMS')[parseInt(packed, 36)];
  }

  const foodAt = memoize((row) => {
    const [id, names, figures, serving, portionSet, group, rarity, parts] =
      lines('ROWS')[row].split('|');
    const [kcal, proteinG, carbsG, fatG] = figures.split(' ').map(Number);
    return {
      id,
      name: names.split(';', 1)[0],
      names: names.split(';'),
      per100g: { kcal, proteinG, carbsG, fatG },
      portions: portionsAt(portionSet),
      servingGrams: +serving,
      group: lines('GROUPS')[group],
      rarity: rarity / 100,
      parts: parts ? parts.split(' ') : [],
    };
  });

  return {
    size: () => lines('ROWS').length,
    nameCount: () => lines('NAMES').length,
    foodAt,
    terms: () => lines('TERMS'),
    phrases: () => lines('PHRASES'),
    nameAt(number) {
      const fields = lines('NAMES')[number].split(' ');
      const [row, written, rarity] = fields.splice(0, 3).map((field) => parseInt(field, 36));
      return { row, written, rarity: rarity / 100, terms: fields.map(termOf) };
    },
    postingsAt(place) {
      let number = 0;
      return JSON.parse(`[${lines('POSTINGS')[place]}]`).map((step) => (number += step));
    },
    usageAt(place) {
      const line = lines('POSTINGS')[place];
      return { first: parseInt(line, 10), size: line.length };
    },
    foodById(id) {
      const row = placeOf(lines('ROWS'), `${id}|`);
      return lines('ROWS')[row]?.startsWith(`${id}|`) ? foodAt(row) : undefined;
    },
  };
}

export const phoneTable = unpacked(PHONE_TABLE);

/** The table's food with this id. Its first portion is the one that a bare number counts. */
export const { foodById } = phoneTable;
