// Stage 6: makes a food as she ordered it: a drink's milk and sweetness, a dish's rice or bun.
import { foodCalled } from '../catalogue.js';
import { GROUPS, MILKS, STAPLES_OF_DISHES, SWEETNESS } from '../lexicon/dishes.js';
import { hasAny, termSet } from '../words.js';
import { isExact } from './amounts.js';
import { includes, isFood } from './contents.js';
import { weigh } from './weights.js';

// Per 100 g. A drink's protein tells how much of it is milk, and its other carbohydrate is sugar, up
// to the most that a full-sugar tea has: any more is pearls, fruit or chocolate.
const MIN_MILK_PROTEIN = 0.6;
const SUGAR_GRAMS = { min: 1, max: 7 };
// The share of a dish's carbohydrate that is its rice, noodles or bun.
const STAPLE_SHARE = 0.85;
const SPIRIT = { leastKcal: 200, mostGrams: 120 };
const SHARES = { spirit: 0.22, mixed: 0.55, coated: 0.75 };
const COATED = termSet('coated covered filled studded wrapped');
const TOPPED = termSet('topped dipped drizzled');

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
  const notes = [...drink.lead, ...drink.after];
  if (per100g.proteinG >= MIN_MILK_PROTEIN) {
    // "Mocha with soy milk", "latte, oat".
    const asked =
      next &&
      !next.amount &&
      (next.food.group === 'milk' ? next.food : !next.isPlural && milkCalled(String(next.terms)));
    if (asked) notes.push(...Object.assign(next, { isCounted: true }).after);
    const milk = asked || notes.map(milkCalled).find(Boolean);
    if (milk)
      mix(
        drink,
        milk,
        milkGrams,
        milk.name.toLowerCase().replace(/sweetened |barista | drink/, ''),
      );
    if (milk) mix(drink, usualMilk, -milkGrams);
  }
  const milkSugar = /soy/i.test(name) ? 0 : (milkGrams * usualMilk.per100g.carbsG) / 100;
  const sugar = Math.min(SUGAR_GRAMS.max, per100g.carbsG - milkSugar);
  const { share, words } = notes.map((term) => SWEETNESS.get(term)).find(Boolean) ?? {};
  if (words && sugar >= SUGAR_GRAMS.min)
    mix(drink, foodCalled('sugar'), (share - 1) * sugar, words);
  drink.lead = drink.lead.filter((term) => !SWEETNESS.has(term) && !MILKS.has(term));
}

/** "Burrito bowl, no rice", "bento, only ate half the rice". */
function orderDish(dish, later) {
  for (const head of STAPLES_OF_DISHES) {
    const next = later.find((part) => part.head === head && !/and|line/.test(part.link));
    const { amount, share = amount?.share ?? amount?.count } = next ?? {};
    const left = isExact(amount) ? undefined : share;
    if (!(left < 1 || dish.after.includes(`-${head}`)) || dish.terms.includes(`-${head}`)) continue;
    const food = foodCalled(head);
    if (!includes(dish, { food, head, nouns: [head] })) continue;
    const grams = (100 * STAPLE_SHARE * dish.food.per100g.carbsG) / food.per100g.carbsG;
    const [kept, words] = left < 1 ? [left, 'less'] : [0, 'no'];
    mix(dish, food, (kept - 1) * grams, `${words} ${food.name.toLowerCase()}`);
    if (left < 1) next.isCounted = true;
  }
}

/** The first food's share of a weight that is for two: "a 300 g glass of rum with cola". */
function shareOfWeight({ food, amount, terms, after }, next) {
  if (GROUPS.drink.has(food.group)) {
    if (next.food.group !== 'drink') return undefined;
    if (food.per100g.kcal < SPIRIT.leastKcal)
      return food.group === 'alcohol' && next.link === 'with' && SHARES.mixed;
    return weigh(amount, { food }).grams > SPIRIT.mostGrams && SHARES.spirit;
  }
  const isOneSweet = amount.isOfOne && /sweet|snack/.test(food.group);
  const isCoated = hasAny(COATED, [terms.at(-1), ...after]);
  return (isCoated || (isOneSweet && hasAny(TOPPED, after))) && SHARES.coated;
}

function splitWeight(part, next) {
  const share = isExact(part.amount) && isFood(next) && !next.amount && shareOfWeight(part, next);
  if (!share) return;
  part.amount = next.amount = { ...part.amount, isGuess: true };
  [part.share, next.share] = [share, 1 - share];
}

export function withOrders(parts) {
  parts.forEach((part, at) => {
    const next =
      isFood(parts[at + 1]) && !/and|line/.test(parts[at + 1].link) ? parts[at + 1] : undefined;
    if (isFood(part)) splitWeight(part, parts[at + 1]);
    if (part.food?.group === 'cafe') orderDrink(part, next);
    else if (GROUPS.composite.has(part.food?.group)) orderDish(part, parts.slice(at + 1));
  });
  return parts.filter(({ isCounted }) => !isCounted);
}
