// Makes a food as she ordered it: a drink's milk and sweetness, a dish's rice, a meal's fries.
import { foodCalled } from '../catalogue.js';
import { GROUPS, MILKS, STAPLES_OF_DISHES, SWEETNESS } from '../lexicon/dishes.js';
import { isExact } from './amounts.js';
import { includes, isDish } from './contents.js';

// Per 100 g. A drink's protein tells how much of it is milk, and its other carbohydrate is sugar, up
// to the most that a full-sugar tea has: any more is pearls, fruit or chocolate.
const MIN_MILK_PROTEIN = 0.6;
const SUGAR_GRAMS = { min: 1, max: 7 };
// The share of a dish's carbohydrate that is its rice, noodles or bun.
const STAPLE_SHARE = 0.8;

/** Adds to 100 g of a dish so many `grams` of another food, or takes them out. */
function mix(dish, { per100g }, grams, words) {
  const mixed = Object.entries(dish.food.per100g).map(([key, value]) => [
    key,
    Math.max(0, value + (grams * per100g[key]) / 100),
  ]);
  dish.food = { ...dish.food, per100g: Object.fromEntries(mixed) };
  if (words) dish.order = [...(dish.order ?? []), words];
}

function orderDrink(drink, next) {
  const [{ per100g, name }, usualMilk] = [drink.food, foodCalled('semi-skimmed milk')];
  const milkGrams = Math.min(100, (100 * per100g.proteinG) / usualMilk.per100g.proteinG);
  // "Oat latte", "latte, oat", "mocha with soy milk".
  const asked =
    next?.food && !next.amount && (next.role === 'part' || next.link === 'with') && next;
  const added =
    asked && (asked.food.group === 'milk' ? asked.food : foodCalled(MILKS.get(asked.head) ?? ''));
  const milk = added || foodCalled(MILKS.get(drink.notes.find(MILKS.has, MILKS)) ?? '');
  if (milk && per100g.proteinG >= MIN_MILK_PROTEIN) {
    mix(drink, milk, milkGrams, milk.name.toLowerCase().replace(/sweetened |barista | drink/, ''));
    mix(drink, usualMilk, -milkGrams);
    if (added) drink.notes.push(...Object.assign(next, { isCounted: true }).notes);
  }
  const milkSugar = /soy/i.test(name) ? 0 : (milkGrams * usualMilk.per100g.carbsG) / 100;
  const sugar = Math.min(SUGAR_GRAMS.max, per100g.carbsG - milkSugar);
  const { share, words } = SWEETNESS.get(drink.notes.find(SWEETNESS.has, SWEETNESS)) ?? {};
  if (words && sugar >= SUGAR_GRAMS.min)
    mix(drink, foodCalled('sugar'), (share - 1) * sugar, words);
  drink.notes = drink.notes.filter((term) => !SWEETNESS.has(term) && !MILKS.has(term));
}

/** "Burrito bowl, no rice", "bento, only ate half the rice". */
function orderDish(dish, later) {
  for (const head of STAPLES_OF_DISHES) {
    const less = later.find(
      ({ amount, ...each }) =>
        each.head === head && amount?.count < 1 && !isExact(amount) && !(amount.unit && each.link),
    );
    const food = (less || dish.notes.includes(`-${head}`)) && foodCalled(head);
    if (!food || !includes(dish, { food, head, terms: [] })) continue;
    const grams = (100 * STAPLE_SHARE * dish.food.per100g.carbsG) / food.per100g.carbsG;
    const words = `${less ? 'less' : 'no'} ${food.name.toLowerCase()}`;
    mix(dish, food, ((less?.amount.count ?? 0) - 1) * grams, words);
    if (less) less.isCounted = true;
  }
}

/** A burger "meal" comes with fries and a drink, unless she goes on to list them. */
function sidesOf(dish, later) {
  if (!/sandwich|meat/.test(dish.food.group) || !/^(?:meal|combo)$/.test(dish.notes.at(-1)))
    return [];
  const isListed = (side) =>
    later.some(({ food }) => GROUPS.drink.has(food?.group) === GROUPS.drink.has(side.group));
  const side = { ...dish, amount: undefined, strange: [], link: 'line', terms: [], isGuess: true };
  return ['fries', 'soft drink']
    .map(foodCalled)
    .filter((food) => !isListed(food))
    .map((food) => ({ ...side, food, title: food.name }));
}

export const withOrders = (foods) =>
  foods.flatMap((each, at) => {
    if (!each.food || each.isCounted) return each.isCounted ? [] : each;
    const later = foods.slice(at + 1);
    if (
      each.food.group === 'cafe' ||
      (each.food.group === 'drink' && each.food.parts.includes('sugar'))
    )
      orderDrink(each, later[0]);
    if (isDish(each)) orderDish(each, later);
    return [each, ...sidesOf(each, later)];
  });
