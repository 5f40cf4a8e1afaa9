// Makes a food as she ordered it: a drink's milk and sweetness, a dish's rice, a meal's fries.
import { foodCalled } from '../catalogue.js';
import { GROUPS, MILKS, STAPLES_OF_DISHES, SWEETNESS } from '../lexicon/dishes.js';
import { asBought } from '../oneFood.js';
import { isExact } from './amounts.js';
import { includes } from './contents.js';

// Per 100 g. A drink's protein tells how much of it is milk, and its other carbohydrate is sugar, up
// to the most that a full-sugar tea has: any more is pearls, fruit or chocolate.
const MIN_MILK_PROTEIN = 0.6;
const SUGAR_GRAMS = { min: 1, max: 7 };
const BUTTER_GRAMS = 15;
const MAX_DRY_GRAMS = 90;
// The share of a dish's carbohydrate that is its rice, noodles or bun.
const STAPLE_SHARE = 0.8;

/** Adds to a part's 100 g so many `grams` of another food, or takes them out. */
function mix(part, { per100g }, grams, words) {
  const mixed = Object.entries(part.food.per100g).map(([key, value]) => [
    key,
    Math.max(0, value + (grams * per100g[key]) / 100),
  ]);
  part.food = { ...part.food, per100g: Object.fromEntries(mixed) };
  if (words) part.order = [...(part.order ?? []), words];
}

const milkCalled = (term) => MILKS.has(term) && foodCalled(MILKS.get(term));

function orderDrink(drink, next) {
  const { per100g, name } = drink.food;
  const usualMilk = foodCalled('semi-skimmed milk');
  const milkGrams = Math.min(100, (100 * per100g.proteinG) / usualMilk.per100g.proteinG);
  const isMilky = per100g.proteinG >= MIN_MILK_PROTEIN;
  // "Mocha with soy milk", "latte, oat".
  const asked =
    isMilky &&
    next &&
    (next.food.group === 'milk' ? next.food : !next.isPlural && milkCalled(String(next.terms)));
  if (asked) next.isCounted = true;
  const notes = [...drink.notes, ...(asked ? next.notes : [])];
  const milk = asked || (isMilky && notes.map(milkCalled).find(Boolean));
  if (milk) {
    mix(drink, milk, milkGrams, milk.name.toLowerCase().replace(/sweetened |barista | drink/, ''));
    mix(drink, usualMilk, -milkGrams);
  }
  const milkSugar = /soy/i.test(name) ? 0 : (milkGrams * usualMilk.per100g.carbsG) / 100;
  const sugar = Math.min(SUGAR_GRAMS.max, per100g.carbsG - milkSugar);
  const { share, words } = notes.map((term) => SWEETNESS.get(term)).find(Boolean) ?? {};
  if (words && sugar >= SUGAR_GRAMS.min)
    mix(drink, foodCalled('sugar'), (share - 1) * sugar, words);
  drink.notes = drink.notes.filter((term) => !SWEETNESS.has(term) && !MILKS.has(term));
}

/** "Burrito bowl, no rice", "bento, only ate half the rice". */
function orderDish(dish, later) {
  for (const head of STAPLES_OF_DISHES) {
    const next = later.findLast((part) => part.head === head && !/and|line/.test(part.link));
    const share = next?.share ?? (!isExact(next?.amount) && next?.amount?.count);
    const isLess = share > 0 && share < 1;
    const food = (isLess || dish.notes.includes(`-${head}`)) && foodCalled(head);
    if (!food || !includes(dish, { food, head, nouns: [head] })) continue;
    const grams = (100 * STAPLE_SHARE * dish.food.per100g.carbsG) / food.per100g.carbsG;
    mix(
      dish,
      food,
      ((isLess ? share : 0) - 1) * grams,
      `${isLess ? 'less' : 'no'} ${food.name.toLowerCase()}`,
    );
    if (isLess) next.isCounted = true;
  }
}

/** A burger "meal" or a "meal deal" comes with a side and a drink, unless she goes on to list them. */
function sidesOf(part, later, [sideDish, drink]) {
  if (later.some(({ food, energy }) => energy || /potato|snack/.test(food?.group))) return [];
  const hasDrink = later.some(({ food }) => GROUPS.drink.has(food?.group));
  const side = { ...part, amount: undefined, strange: [], link: 'line', terms: [], isGuess: true };
  const foods = [sideDish, ...(hasDrink ? [] : [drink])].map(foodCalled);
  return foods.map((food) => ({ ...side, food, title: food.name }));
}

export const withOrders = (foods) =>
  foods.flatMap((part, at) => {
    if (!part.food || part.isCounted) return part.isCounted ? [] : part;
    const [{ food, amount, notes }, later] = [part, foods.slice(at + 1)];
    const next = later[0]?.food && !later[0].amount && !/and|line/.test(later[0].link) && later[0];
    // What she weighed and then made up with water was dry.
    if (next?.head === 'water' && next.link && isExact(amount) && amount.count <= MAX_DRY_GRAMS)
      return asBought({ ...part, terms: [part.head], notes: [] });
    if (food.group === 'cafe' || (food.group === 'drink' && food.parts.includes('sugar')))
      orderDrink(part, next);
    if (/dish|sandwich|soup|grain/.test(food.group)) orderDish(part, later);
    if (food.group === 'bread' && notes.includes('buttered'))
      mix(part, foodCalled('butter'), BUTTER_GRAMS, 'buttered');
    if (food.name === 'Meal deal' && next?.isInName)
      return [{ ...next, role: 'name' }, ...sidesOf(part, later, ['crisps', 'diet cola'])].filter(
        () => (next.isCounted = true),
      );
    const isAMeal = /sandwich|meat/.test(food.group) && /^(?:meal|combo)$/.test(notes.at(-1));
    return isAMeal ? [part, ...sidesOf(part, later, ['fries', 'soft drink'])] : part;
  });
