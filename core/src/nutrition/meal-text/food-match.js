// Decides which food, if any, a run of words names.
import { entriesWithAll, entryNamed, isContent, misfit } from '../catalogue.js';
import { FILLED_DISHES, FLAVOURED_FOODS, JOINERS } from '../lexicon/food-words.js';
import { folded } from '../words.js';
import { isGrammar, isModifier } from './tokens.js';

const OWN_FOOD = -0.2;
const REORDERED = 0.15;
const NEARLY_THE_NAME = 0.22;
const ANOTHER_WORD = 0.54;
const WORSE_THAN_TWO_FOODS = 1.05;
const WORST_FIT = 1.6;
// A word on so few foods is a brand or a regional name, which says much though it fits no name.
const TELLING_WORD_FOODS = 4;

const isSmallWord = (term) => isGrammar(term) && !isModifier(term);
const isJoined = (terms) => terms.some((term) => JOINERS.has(term));

export const isDishWord = (term) => FILLED_DISHES.has(term) || FLAVOURED_FOODS.has(term);

/** "Eggs toast" and "chicken rice" are lists, where "chicken soup" is one dish. */
function readsAsList(terms, table) {
  const foods = terms.filter((term) => !isModifier(term) && table.byPhrase.has(term));
  return foods.length > 1 && !isDishWord(terms.findLast((term) => !isModifier(term)));
}

/** A plural ends a food ("oats milk"), unless the name itself has it ("Brussels sprouts"). */
const splitsAtPlural = (tokens, entry) =>
  tokens.some(({ isPlural, typed }, at) => {
    const next = tokens[at + 1]?.term;
    const isBeforeNoun = next && !isGrammar(next) && !isModifier(next);
    return isPlural && isBeforeNoun && !folded(entry.written.join()).includes(typed);
  });

function namedMatch(catalogue, terms, isList) {
  const entry = entryNamed(catalogue, terms);
  if (!entry) return undefined;
  const words = terms.filter((term) => isContent(term) || JOINERS.has(term));
  if (catalogue.byPhrase.has(words.join(' '))) return { entry, misfit: 0 };
  return isList || terms.some(isSmallWord) ? undefined : { entry, misfit: REORDERED };
}

function runsLike(name, terms) {
  const places = terms
    .filter((term) => isContent(term) && !isModifier(term))
    .map((term) => name.indexOf(term));
  const isInOrder = places.every((place, at) => place > (places[at - 1] ?? -1));
  return isInOrder && isJoined(name) === isJoined(terms);
}

function closestMatch(catalogue, terms, isList) {
  const content = terms.filter(isContent);
  if (
    terms.includes(',') ||
    content.every((term) => isGrammar(term) || isModifier(term) || term.length < 3)
  )
    return undefined;
  const words = content.map((term) => [term]);
  const mustBeTheName = isList || terms.some(isSmallWord);
  const entries = entriesWithAll(catalogue, words);
  const said = new Set(content);

  let best;
  for (const entry of entries) {
    const cost = misfit(entry, words, said);
    const isTheName =
      cost - entry.rarity <= NEARLY_THE_NAME && entry.names.some((name) => runsLike(name, terms));
    if ((isTheName || !(mustBeTheName || entry.own)) && !(best?.misfit <= cost))
      best = { entry, misfit: cost };
  }
  if (!best) return undefined;
  // "Mayo sandwich" is not a tuna mayo sandwich: leave it to be read as a sandwich with a filling.
  const addsAFood =
    isDishWord(terms.at(-1)) && terms.length > 1 && best.misfit - best.entry.rarity > ANOTHER_WORD;
  if (best.misfit <= WORST_FIT)
    return addsAFood ? { ...best, misfit: Math.max(best.misfit, WORSE_THAN_TWO_FOODS) } : best;
  const isTelling = content.length === 1 && entries.length <= TELLING_WORD_FOODS;
  return isTelling ? { ...best, misfit: WORST_FIT } : undefined;
}

/** The food that these tokens name, as `{ entry, misfit }`, or undefined. */
export function matchFood(tokens, [own, table]) {
  const terms = tokens.map(({ term }) => term);
  if (!isContent(terms[0]) || !isContent(terms.at(-1))) return undefined;

  const hers = namedMatch(own, terms, false) ?? closestMatch(own, terms, false);
  if (hers) return { entry: hers.entry, misfit: OWN_FOOD };

  const isList = readsAsList(terms, table);
  const match = namedMatch(table, terms, isList) ?? closestMatch(table, terms, isList);
  return match && !splitsAtPlural(tokens, match.entry) ? match : undefined;
}
