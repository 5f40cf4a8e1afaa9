import { EXCLUSIONS } from '../records/index.js';
import { DIETS, isHighProtein } from './diet.js';
import { isChipFor } from './matching.js';
import { suitsDiet } from './menu/index.js';
import { foodTerms } from './terms.js';

const QUICK_MINUTES = 15;

const REWORDINGS = [
  [/\b(gf|co?eliac)\b/g, 'gluten free'],
  [/\bdf\b/g, 'dairy free'],
  [/\bplant based\b/g, 'vegan'],
  [/\b(veggie|meatless)\b/g, 'vegetarian'],
  [/\bsupper\b/g, 'dinner'],
  [/\bbrunch\b/g, 'breakfast'],
  [/\b(easy|fast)\b/g, 'quick'],
  [/\b(recipes?|ideas?|meals?|dish(es)?|something|healthy|for|in|free range)\b/g, ''],
];

const KINDS_BY_WORD = new Map([
  ...EXCLUSIONS.map((kind) => [kind.replace(/s$/, ''), [kind]]),
  ['wheat', ['gluten']],
  ['lactose', ['dairy']],
  ['milk', ['dairy']],
  ['peanut', ['nuts']],
  ['soya', ['soy']],
  ['seafood', ['fish', 'shellfish']],
]);

const KIND = `(?:${[...KINDS_BY_WORD.keys()].join('|')})s?`;
// Half of "free" counts, or the list would fill with gluten while she types "gluten free".
const FREE_OF = new RegExp(`\\b${KIND}(?: (?:and|or) ${KIND})* ?f(?:r|re|ree)?\\b`, 'g');
const LEAVING_OUT = /\b(?:no|non|without|free (?:of|from)) (\w+(?: (?:or|and) (?!no\b)\w+)*)/g;

const kindsOf = (word) => KINDS_BY_WORD.get(word.replace(/s$/, '')) ?? [];

/** What she typed, as the starts of words that a recipe must have and the foods that it must not. */
function parseQuery(query) {
  const unwanted = [];
  const leaveOut = (words) => {
    unwanted.push(...words.split(' ').filter((word) => !/^(and|or|f|fr|free?)$/.test(word)));
    return '';
  };
  const spaced = query
    .toLowerCase()
    .replace(/[,&/]( *and\b)?/g, ' and ')
    .replace(/[^\p{L}\d]+/gu, ' ');
  const rest = REWORDINGS.reduce((text, swap) => text.replace(...swap), spaced)
    .replace(FREE_OF, leaveOut)
    .replace(LEAVING_OUT, (_, words) => leaveOut(words));
  return { wanted: foodTerms(rest), unwanted };
}

export const leavesFoodOut = (query) => parseQuery(query).unwanted.length > 0;

const termsByRecipe = new WeakMap();

function termsOf(recipe) {
  if (!termsByRecipe.has(recipe)) {
    const text = [
      recipe.title,
      recipe.mealType,
      ...recipe.ingredients.map(({ name }) => name),
      ...recipe.contains,
      ...Object.keys(DIETS).filter((diet) => suitsDiet(recipe, DIETS[diet])),
      suitsDiet(recipe, kindsOf('seafood')) ? '' : 'seafood',
      isHighProtein(recipe) ? 'high protein' : '',
      recipe.minutes <= QUICK_MINUTES && !recipe.overnight ? 'quick' : '',
    ].join('; ');
    // The words as written too, since half of "courgette" is not half of its term, "zucchini".
    termsByRecipe.set(recipe, [...foodTerms(text), ...text.toLowerCase().split(/\W+/)]);
  }
  return termsByRecipe.get(recipe);
}

/** A kind of food is judged as a diet is, so that coconut milk is still "dairy free". */
const lacks = (recipe, word) =>
  kindsOf(word).length > 0
    ? suitsDiet(recipe, kindsOf(word))
    : !recipe.ingredients.some(({ name }) => isChipFor(word, name));

/**
 * A test of whether a recipe is what she typed: a dish, an ingredient, a meal, a diet, or a food to
 * leave out. What no recipe in `library` has cannot be vouched for, so "no carbs" finds nothing.
 */
export function matcherFor(query, library) {
  const { wanted, unwanted } = parseQuery(query);
  const isUnderstood = unwanted.every((word) => library.some((recipe) => !lacks(recipe, word)));
  return (recipe) =>
    isUnderstood &&
    unwanted.every((word) => lacks(recipe, word)) &&
    wanted.every((start) => termsOf(recipe).some((term) => term.startsWith(start)));
}
