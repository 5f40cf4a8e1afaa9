import { DESCRIPTORS } from '../nutrition/lexicon/foodWords.js';
import { foodTerms } from './terms.js';

/** A last word that makes another food of what is before it: having fish is not having fish sauce. */
const PRODUCTS = foodTerms(
  'sauce; paste; oil; stock; powder; vinegar; noodles; paper; milk; butter; tortillas; flour; syrup; sprouts',
);
/** A first word that does the same: peanut butter is not butter. */
const OTHER_FOODS = [
  'peanut butter',
  'coconut milk',
  'soy milk',
  'sweet potato',
  'spring onion',
  'green beans',
  'cream cheese',
  'black pepper',
].map(foodTerms);
const KINDS = {
  cheese: foodTerms('cheddar; feta; parmesan; mozzarella; halloumi; ricotta; paneer'),
  fish: foodTerms('salmon; cod; tuna; sardines; haddock; mackerel; trout'),
  noodle: foodTerms('soba; udon; ramen'),
  paste: foodTerms('miso; harissa; gochujang; tahini'),
  sauce: foodTerms('pesto; sriracha; hoisin; teriyaki'),
  pasta: foodTerms('spaghetti; linguine; penne; fusilli; macaroni'),
};

const COLOURS = foodTerms('black; white; green');

const isKindOf = (term, kind) => Object.hasOwn(KINDS, kind) && KINDS[kind].includes(term);
const areAlike = (one, other) => one === other || isKindOf(one, other) || isKindOf(other, one);

/** Whether an ingredient of this name is the food on her chip. */
export function isChipFor(chip, ingredientName) {
  const said = foodTerms(chip);
  const name = foodTerms(ingredientName.split(/[,(]| in /)[0]);
  const isSaid = (term) => said.includes(term);
  const isNamed = (term) => name.includes(term);
  const last = name.at(-1);
  if (PRODUCTS.includes(last) && !said.some((term) => areAlike(term, last))) return false;
  if (OTHER_FOODS.some((food) => food.every(isNamed) !== food.every(isSaid))) return false;
  const essential = said.filter(
    (term) => !DESCRIPTORS.has(term) || (isSaid('bean') && COLOURS.includes(term)),
  );
  return (
    essential.length > 0 && essential.every((term) => name.some((word) => areAlike(term, word)))
  );
}

/** The recipes that use any of her chips, as `{ recipe, used }`: most chips first, then least shopping. */
export function rankByChips(recipes, chips) {
  const names = new Set(recipes.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)));
  const namesOf = new Map(
    chips.map((chip) => [chip, [...names].filter((name) => isChipFor(chip, name))]),
  );
  return recipes
    .map((recipe) => ({
      recipe,
      used: chips.filter((chip) =>
        recipe.ingredients.some(({ name }) => namesOf.get(chip).includes(name)),
      ),
    }))
    .filter(({ used }) => used.length > 0)
    .sort(
      (a, b) =>
        b.used.length - a.used.length || a.recipe.ingredients.length - b.recipe.ingredients.length,
    );
}
