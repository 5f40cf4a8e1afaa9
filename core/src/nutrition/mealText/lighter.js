// Finds the light, fat-free or sugar-free version of a food, whatever the table calls it.
import { isContent } from '../catalogue.js';
import { saysWhatItIs } from '../fit.js';
import { LIGHTER_ALIKE } from '../lexicon/foodWords.js';
import { foodById } from '../table.js';
import { isGrammar, isModifier } from './tokens.js';

const PER_STEP_FROM_HER_WORD = 0.3;
const WORD_OF_ANOTHER_FOOD = 1.2;
const UNLIKE_ITS_MAIN_NAME = 0.5;
const NEEDLESS_DETAIL = 0.1;
const WORST_STAND_IN = 2.2;

const kcalOf = ({ id }) => foodById(id).per100g.kcal;
const nounsOf = (name) =>
  name.filter((term) => isContent(term) && !isModifier(term) && !isGrammar(term));

/** How many words of either food's nearest name are not true of the other. */
function difference(entry, other, table) {
  const foreignTo = ({ row }, name) =>
    nounsOf(name).filter((term) => !table.rowsWith(term).has(row));
  const fewest = (from, to) =>
    Math.min(
      ...from.names.map((name) => {
        const { length } = foreignTo(to, name);
        return length === nounsOf(name).length ? Infinity : length;
      }),
    );
  return (
    fewest(entry, other) +
    UNLIKE_ITS_MAIN_NAME * foreignTo(other, entry.names[0]).length +
    WORD_OF_ANOTHER_FOOD * fewest(other, entry) +
    NEEDLESS_DETAIL * other.names[0].filter(isModifier).length
  );
}

/** The table's entry for this food made lighter as `word` says, or undefined. */
export function lighterThan(entry, word, table) {
  if (entry.own) return undefined;
  // The table's cooked vegetables have fat on them, unless their names say "no added fat".
  const isCookedInWater = entry.group === 'vegetable' && /^(?:steamed|boiled)$/.test(word);
  const words = isCookedInWater ? ['no'] : (LIGHTER_ALIKE.get(word) ?? []);
  let best = { cost: WORST_STAND_IN };
  words.forEach((alike, steps) => {
    for (const row of table.rowsWith(alike)) {
      const other = table.entryAt(row);
      if (other.group !== entry.group || !other.names.flat().includes(alike)) continue;
      if (isCookedInWater && !other.names[0].includes('fresh')) continue;
      const terms = other.names.flat().filter((term) => table.rowsWith(term).has(entry.row));
      // Light olive oil is no "reduced fat mayonnaise with olive oil".
      if (!saysWhatItIs({ entry: other, terms })) continue;
      if (other !== entry && kcalOf(other) >= kcalOf(entry)) continue;
      const cost = difference(entry, other, table) + PER_STEP_FROM_HER_WORD * steps + other.rarity;
      if (cost < best.cost) best = { other, cost };
    }
  });
  return best.other;
}
