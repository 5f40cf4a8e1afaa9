// Finds foods that are named but already counted in another, once amounts are known.
import { termSet } from '../words.js';
import { isStated } from './amounts.js';

const dishRule = ([dishes, parts]) => ({ dishes: termSet(dishes), parts: termSet(parts) });

const BREADS = 'bread toast bun roll sourdough rye wheat wholemeal multigrain ciabatta tortilla';
const COMES_WITH = [
  ['cake cupcake doughnut brownie roll bun', 'icing buttercream'],
  ['sandwich toasty sub blt melt burger hamburger cheeseburger hotdog wrap taco burrito', BREADS],
  ['latte cappuccino mocha flat cortado cocoa chai hot milkshake frappuccino', 'milk'],
  ['tuna sardine', 'water brine'],
  ['pizza quesadilla cheeseburger lasagna nacho', 'cheese mozzarella'],
  ['ramen pho laksa', 'noodle broth beef chicken pork tofu'],
].map(dishRule);

// A dish that she goes on to spell out, by the first ingredient that shows it.
const BUILT_FROM = [
  ['omelette frittata', 'egg'],
  ['oatmeal overnight', 'oat'],
  ['sandwich toasty wrap', BREADS],
  ['shake', 'whey protein powder'],
].map(dishRule);
const OPENS_A_LIST = new Set([':', '-', '–', '—', '(', '=', 'made', 'using', 'of']);

const links = (rules, dish, part) =>
  rules.some(
    ({ dishes, parts }) =>
      dish.terms.some((term) => dishes.has(term)) && parts.has(part.terms.at(-1)),
  );

/** "Fish and chips: 1 cod, 250 g chips", "a smoothie with 1 banana and 200 ml milk". */
function isHeading(food, [first, second]) {
  if (!isStated(first?.amount) || first.lead.includes('and')) return false;
  if (links(BUILT_FROM, food, first)) return true;
  const opensAList = OPENS_A_LIST.has(first.lead[0]);
  const isBlended = food.terms.at(-1) === 'smoothy' && first.lead[0] === 'with';
  return (opensAList || isBlended) && isStated(second?.amount);
}

/** "A cupcake with icing", "a ham sandwich on rye". */
function isPartOf(food, host) {
  if (!host) return false;
  const says = (word) => food.lead.includes(word);
  return ['with', 'on', 'in'].some(says) && !says('and') && links(COMES_WITH, host, food);
}

/** "Potato salad, the kind with egg and mayo." */
const opensAnAside = (lead) => /(?:the (?:kind|one) with|\( the)$/.test(lead.join(' '));

/** "We made pancakes and I had three pancakes." */
const isSaidAgain = (food, others) =>
  others.some(
    (other) =>
      other !== food &&
      (isStated(other.amount) || other.start < food.start) &&
      other.entry === food.entry,
  );

/** The foods to log. Each has `lead`, the terms between it and the food before. */
export function countedOnce(parts) {
  const foods = [];
  let lead = [];
  for (const part of parts) {
    if (part.type === 'food') {
      const continuesAside = foods.at(-1)?.isAside && lead.join() === 'and';
      const isAside = foods.length > 0 && (opensAnAside(lead) || continuesAside);
      foods.push({ ...part, lead, isAside });
    }
    lead = part.type === 'food' ? [] : [...lead, ...part.terms];
  }
  return foods.filter(
    (food, at) =>
      isStated(food.amount) ||
      !(
        food.isAside ||
        isHeading(food, foods.slice(at + 1)) ||
        isPartOf(food, foods[at - 1]) ||
        isSaidAgain(food, foods)
      ),
  );
}
