// Decides which food, if any, a run of words names.
import { asWords, entriesWithAll, entryNamed, isContent } from '../catalogue.js';
import { misfit } from '../fit.js';
import { AISLE_WORDS, FILLED_DISHES, FLAVOURED_FOODS, JOINERS } from '../lexicon/foodWords.js';
import { folded } from '../words.js';
import { isGrammar, isModifier, isQualifier } from './tokens.js';

const OWN_FOOD = -0.2;
const REORDERED = 0.15;
const NEARLY_THE_NAME = 0.22;
const ANOTHER_WORD = 0.54;
const ANOTHER_DISH = 0.65;
const AISLE_UNSAID = 0.85;
const WORST_FIT = 1.6;
// A word on so few foods is a brand or a regional name, which says much though it fits no name.
const TELLING_WORD_FOODS = 4;

const isSmallWord = (term) => isGrammar(term) && !isQualifier(term);
const isJoined = (terms) => terms.some((term) => JOINERS.has(term));

export const isDishWord = (term) => FILLED_DISHES.has(term) || FLAVOURED_FOODS.has(term);

/** "Eggs toast" and "chicken rice" are lists, where "chicken soup" is one dish. */
function readsAsList(terms, table) {
  const foods = terms.filter((term) => !isQualifier(term) && table.byPhrase.has(term));
  return foods.length > 1 && !isDishWord(terms.findLast((term) => !isModifier(term)));
}

/** A plural ends a food ("oats milk"), unless the name itself has it ("Brussels sprouts"). */
const splitsAtPlural = (tokens, entry) =>
  tokens.some(({ isPlural, isMended, typed }, at) => {
    const next = tokens[at + 1]?.term;
    const isBeforeNoun = next && !isGrammar(next) && !isModifier(next);
    const goesOn = (name) =>
      folded(name)
        .split(typed)
        .slice(1)
        .some((rest) => /^\p{L}/u.test(rest));
    return isPlural && !isMended && isBeforeNoun && !entry.written.some(goesOn);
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

/** "Tomato pasta sauce" is a sauce, which "Pasta with tomato sauce" is not. */
const isAKindOf = (noun, entry) =>
  entry.names.some(
    (name) => name.includes(noun) && !name.slice(0, name.indexOf(noun)).includes('with'),
  );

function closestMatch(catalogue, terms, isList) {
  const content = terms.filter(isContent);
  const nouns = content.filter((term) => !isGrammar(term) && !isModifier(term) && term.length > 2);
  if (terms.includes(',') || nouns.length === 0) return undefined;

  const words = asWords(content);
  const isTelling = (term) =>
    catalogue.rowsWith(term).size <= TELLING_WORD_FOODS && !catalogue.byPhrase.has(term);
  const hasTellingWord = nouns.some(isTelling);
  const mustBeTheName = isList || isJoined(terms) || (terms.some(isSmallWord) && !hasTellingWord);
  const dish = terms.length > 1 && !isJoined(terms) && isDishWord(terms.at(-1)) && terms.at(-1);

  let best;
  for (const entry of entriesWithAll(catalogue, words)) {
    // "Fontina" needs no "cheese", nor "pozole" a "soup".
    const aisle = entry.names[0].at(-1);
    const goesWithoutSaying = hasTellingWord && AISLE_WORDS.has(aisle) && !content.includes(aisle);
    const unsaid = Math.max(
      0,
      misfit(entry, words) - entry.rarity - (goesWithoutSaying ? AISLE_UNSAID : 0),
    );
    const isTheName =
      unsaid <= NEARLY_THE_NAME && entry.names.some((name) => runsLike(name, terms));
    if (!isTheName && (mustBeTheName || entry.own)) continue;
    // "Mayo sandwich" is no tuna mayo sandwich: better read as a sandwich with a filling.
    const isAnotherDish = dish && (unsaid > ANOTHER_WORD || !isAKindOf(dish, entry));
    // However rare the food, its whole name of several words is no accident.
    const rarity =
      isTheName && unsaid < 0.01 && content.length > 1 ? entry.rarity / 10 : entry.rarity;
    const cost = unsaid + rarity + (isAnotherDish ? ANOTHER_DISH : 0);
    if (!(best?.misfit <= cost)) best = { entry, misfit: cost };
  }
  if (!best || best.misfit <= WORST_FIT) return best;
  return hasTellingWord ? { ...best, misfit: WORST_FIT } : undefined;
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
