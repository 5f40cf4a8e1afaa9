// Which foods round a dish are in it. Shared by compounds.js and dishes.js.
import { COMES_WITH, FILLED_DISHES, GROUPS } from '../lexicon/dishes.js';
import { DESCRIPTORS, VARIANTS } from '../lexicon/foodWords.js';

export const isFood = (part) => part?.type === 'food' && !part.isCounted;

const isIngredient = (part) =>
  isFood(part) && (GROUPS.ingredient.has(part.food.group) || part.food.own);

export const isFilledDish = ({ food, head }) =>
  GROUPS.composite.has(food.group) || FILLED_DISHES.has(head);

export const leadsWithAmount = ({ amount, start }) => amount?.start <= start;

/** Whether a dish's figures already include this part. */
export function includes(dish, { food, terms, head }) {
  const named = [...dish.nameTerms, dish.food.group];
  const implied = COMES_WITH.filter(({ dishes }) => named.some((term) => dishes.has(term)));
  const words = [...dish.nameTerms, ...dish.food.parts, ...implied.flatMap(({ parts }) => parts)];
  // A curry has its sauce, but not a dollop of any other.
  if (food.group === 'sauce' || food.own) return words.includes(head);
  // A chicken breast is chicken, but peanut butter is not peanuts.
  const kinds = GROUPS.main.has(food.group)
    ? terms.filter((term) => !DESCRIPTORS.has(term) && !VARIANTS.has(term))
    : [head];
  return [...kinds, food.group, food.name.toLowerCase().split(' ').at(-1)].some((word) =>
    words.includes(word),
  );
}

/** Marks a part as counted in another, whose words then take in its own. */
export function countIn(whole, part) {
  part.isCounted = true;
  whole.start = Math.min(whole.start, part.start);
  whole.nameStart = Math.min(whole.nameStart, part.nameStart);
  whole.after.push(...part.after);
}

/** The foods that stand before a dish as its fillings: "tuna and cucumber baguette". */
export function fillingsBefore(parts, at) {
  let from = at;
  for (; !leadsWithAmount(parts[from]); from -= 1) {
    const [part, { link }] = [parts[from - 1], parts[from]];
    const isFilling = isIngredient(part) || (isFood(part) && /salad/i.test(part.food.name));
    if (!isFilling || (part.amount && !leadsWithAmount(part))) break;
    // "Ham, brie and pickle roll", but not "eggs, bacon and tomato soup".
    const isListed =
      from < at &&
      (link === 'and' ||
        (link === 'comma' &&
          parts[from + 1].link === 'and' &&
          /bread|sandwich/.test(parts[at].food.group)));
    if (link && (!isListed || part.isPlural || GROUPS.staple.has(part.food.group))) break;
  }
  return parts.slice(from, at);
}

/** The foods that follow a dish as what is in it or on it: "a wrap with tuna, corn and mayo". */
export function fillingsAfter(parts, at) {
  const { link } = parts[at + 1] ?? {};
  if (!/^(?:with|colon|)$/.test(link) && !(link === 'and' && parts[at].innerLink === 'with'))
    return [];
  const isPouredIn = (part) =>
    link && isFood(part) && [part, parts[at]].every(({ food }) => GROUPS.drink.has(food.group));
  // "And an apple" was eaten beside it.
  const isBeside = (part) =>
    part.link === 'stop' ||
    (link !== 'colon' &&
      (part.link === 'line' ||
        (part.amount?.isArticle && !part.amount.unit && part.food.group === 'fruit')));
  // "Rice and black beans" is a dish of its own, but here it is two of this one's parts.
  const isAPair = (part) => isFood(part) && part.innerLink === 'and' && includes(parts[at], part);
  let to = at + 1;
  while (
    (isIngredient(parts[to]) || isAPair(parts[to]) || isPouredIn(parts[to])) &&
    !(to > at + 1 && isBeside(parts[to]))
  )
    to += 1;
  return parts.slice(at + 1, to);
}

/** Moves a leading "2" or "half a" from the first filling to its dish. False if both have an amount. */
export function takeAmount(dish, first) {
  if (!first || (dish.amount && first.amount)) return false;
  const { link, joiner, lead } = first;
  Object.assign(dish, {
    amount: dish.amount ?? first.amount,
    link,
    joiner,
    lead: [...lead, ...dish.lead],
  });
  first.amount = undefined;
  return true;
}
