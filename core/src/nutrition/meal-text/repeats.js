// Finds foods that are named but already counted in another, once amounts are known.
import { termSet } from '../words.js';
import { isStated } from './amounts.js';

const dishRule = ([dishes, parts]) => ({ dishes: termSet(dishes), parts: termSet(parts) });

const BREADS = 'bread toast bun roll sourdough rye wheat wholemeal multigrain ciabatta tortilla';
const COMES_WITH = [
  ['cake cupcake doughnut brownie roll bun', 'icing buttercream'],
  ['sandwich toasty sub blt melt burger hamburger cheeseburger hotdog wrap taco burrito', BREADS],
  ['latte cappuccino mocha flat cortado cocoa chai chocolate milkshake frappuccino', 'milk'],
  ['burrito poke bibimbap', 'rice bean chicken beef steak pork salmon tuna cheese vegetable'],
  ['smoothie', 'fruit banana berry strawberry blueberry mango spinach kale milk yogurt'],
  ['stirfry curry', 'sauce vegetable'],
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
const ASIDE = /(?:the (?:kind|one) with|\( the)$/;
const OPENS_A_LIST = new Set([':', '-', '–', '—', '(', '=', 'made', 'using', 'of']);

const links = (rules, dish, part) =>
  rules.some(
    ({ dishes, parts }) =>
      [...dish.terms, ...dish.entry.names[0]].some((term) => dishes.has(term)) &&
      parts.has(part.terms.at(-1)),
  );

/** "Fish and chips: 1 cod, 250 g chips", "a smoothie with 1 banana and 200 ml milk". */
function isHeading(food, [first, ...rest]) {
  if (!first) return false;
  if (!isStated(first.amount))
    return (
      first.lead.join() === 'and' && /^[:–—-]$/.test(rest[0]?.lead[0]) && isHeading(first, rest)
    );
  if (first.lead.includes('and')) return false;
  if (links(BUILT_FROM, food, first)) return true;
  const opensAList = OPENS_A_LIST.has(first.lead[0]);
  const isBlended = food.terms.at(-1) === 'smoothy' && first.lead[0] === 'with';
  return (opensAList || isBlended) && isStated(rest[0]?.amount);
}

/** "A cupcake with icing", "potato salad, the kind with egg and mayo". */
function isPartOf(host, food, before) {
  const lead = food.lead.join(' ');
  const continues = before.isPart && /^(?:,|and|, and)$/.test(lead);
  const isAdded = /^(?:made )?(?:with|on|in)\b/.test(lead);
  return continues
    ? before.isAside || links(COMES_WITH, host, food)
    : ASIDE.test(lead) || (isAdded && links(COMES_WITH, host, food));
}

/** "We made pancakes and I had three pancakes." */
const isSaidAgain = (food, others) =>
  others.some(
    (other) =>
      other !== food &&
      (isStated(other.amount) || other.start < food.start) &&
      other.entry === food.entry,
  );

/** Each food with `lead`, the terms between it and the food before, and whether it `isPart` of one. */
function foodsWithLeads(parts) {
  const foods = [];
  let lead = [];
  for (const part of parts) {
    if (part.type === 'food') {
      const before = foods.at(-1);
      const host = foods.findLast(({ isPart }) => !isPart);
      const isPart = Boolean(before) && isPartOf(host, { ...part, lead }, before);
      const isAside = isPart && (before.isAside || ASIDE.test(lead.join(' ')));
      foods.push({ ...part, lead, isPart, isAside });
    }
    lead = part.type === 'food' ? [] : [...lead, ...part.terms];
  }
  return foods;
}

/** The foods to log. One with a stated amount always is. */
export const countedOnce = (parts) =>
  foodsWithLeads(parts).filter(
    (food, at, foods) =>
      isStated(food.amount) ||
      !(food.isPart || isHeading(food, foods.slice(at + 1)) || isSaidAgain(food, foods)),
  );
