// What was set aside as no part of the list must hold no sugar or additive that the list lacks.
import { isSugar } from './findings.js';
import { isPlainIngredient, isWeight, itemsOf } from './items.js';
import { ABOUT_SUGAR } from './lexicon/cues.js';
import { FOREIGN_SUGARS } from './lexicon/foodWords.js';
import { isPanelRow } from './notes.js';
import { stemOf, stemsOf } from './vocabulary.js';

const ABOUT_SUGAR_STEMS = stemsOf(ABOUT_SUGAR);
const FOREIGN_SUGAR_STEMS = new Set(FOREIGN_SUGARS.map(stemOf));

// As in "of which sugars (sucrose)".
const glossesSugar = (tokens, at) =>
  tokens
    .slice(Math.max(0, at - 3), at)
    .some(({ stem }, step, near) => stem === 'sugar' && near[step + 1]?.mark === 'open');

// "Sugars" and "natural fruit sugars" are what a panel counts.
const isTheNutrient = (first, last) =>
  last.spelling === 'sugars' && ['sugar', 'fruit', 'milk'].includes(first.stem);

const isPanelOrClaim = (tokens, at, { words }) =>
  tokens[at].stem === 'sugar' &&
  (isPanelRow(tokens, at) ||
    words.some(
      (word) => word.kind === 'number' || isWeight(word) || ABOUT_SUGAR_STEMS.has(word.stem),
    ));

/** The `{ from, to }` of each name outside the list and outside any claim, trace, panel or address. */
export function namesSetAside(tokens, mentions) {
  const onList = mentions.filter(({ from }) => tokens[from].zone === 'list');
  const isOnList = ({ name }) => onList.some(({ substance }) => substance.name === name);
  const items = itemsOf(tokens);

  const named = mentions.filter(({ substance, from, to }) => {
    const { zone } = tokens[from];
    if (zone === 'list' || isTheNutrient(tokens[from], tokens[to])) return false;
    const item = items.findLast((one) => one.from <= from);
    if (
      isPanelOrClaim(tokens, from, item) ||
      (substance.name === 'Sucrose' && glossesSugar(tokens, from))
    )
      return false;
    if (!isPlainIngredient(item)) return zone !== 'address' && !isOnList(substance);
    // A sugar that stands alone may belong nearer the start than it does on the list.
    return !isOnList(substance) || (isSugar(substance) && zone !== 'foreign');
  });

  if (onList.some(({ substance }) => isSugar(substance))) return named;
  const translated = tokens.flatMap(({ stem, zone }, at) =>
    ['foreign', 'aside'].includes(zone) &&
    FOREIGN_SUGAR_STEMS.has(stem) &&
    tokens[at + 1]?.kind !== 'number'
      ? { from: at, to: at }
      : [],
  );
  return [...named, ...translated];
}
