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
const FREE_OF = new RegExp(`\\b(${KIND}(?: (?:and|or) ${KIND})*) ?f(?:r|re|ree)?\\b`, 'g');
const WITHIN_MINUTES = /\b(?:under )?(\d+) ?min\w*/;
const LEAVING_OUT = /\b(?:no|non|without|free (?:of|from)) (\w+(?: (?:or|and) (?!no\b)\w+)*)/g;

const kindsOf = (word) => KINDS_BY_WORD.get(word.replace(/s$/, '')) ?? [];

/** What she typed: the starts of words that a recipe must have, foods that it must not, and a time. */
function parseQuery(query) {
  const unwanted = [];
  const leaveOut = (_, foods) => {
    unwanted.push(...foods.split(/ (?:and|or) /));
    return '';
  };
  const spaced = query
    .toLowerCase()
    .replace(/[,&/]( *and\b)?/g, ' and ')
    .replace(/[^\p{L}\d]+/gu, ' ');
  const rest = REWORDINGS.reduce((text, swap) => text.replace(...swap), spaced)
    .replace(WITHIN_MINUTES, '')
    .replace(FREE_OF, leaveOut)
    .replace(LEAVING_OUT, leaveOut);
  const maxMinutes = Number(spaced.match(WITHIN_MINUTES)?.[1] ?? Infinity);
  return { wanted: foodTerms(rest), unwanted, maxMinutes };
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
function lacking(food) {
  const kinds = kindsOf(food);
  if (kinds.length > 0) return (recipe) => suitsDiet(recipe, kinds);
  const isFoodByName = Object.create(null);
  return ({ ingredients }) =>
    !ingredients.some(({ name }) => (isFoodByName[name] ??= isChipFor(food, name)));
}

/**
 * A test of whether a recipe is what she typed: a dish, an ingredient, a meal, a diet, or a food to
 * leave out. What no recipe in `library` has cannot be vouched for, so "no carbs" finds nothing.
 */
export function matcherFor(query, library) {
  const { wanted, unwanted, maxMinutes } = parseQuery(query);
  const lackTests = unwanted.map(lacking);
  const isUnderstood = lackTests.every((lacks) => !library.every(lacks));
  return (recipe) =>
    isUnderstood &&
    (recipe.minutes ?? Infinity) <= maxMinutes &&
    lackTests.every((lacks) => lacks(recipe)) &&
    wanted.every((start) => termsOf(recipe).some((term) => term.startsWith(start)));
}
