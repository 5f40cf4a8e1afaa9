// What a chain's name says about her food, where no dish of its own menu has matched.
import { foodCalled, nameCalled } from '../catalogue.js';
import { CHAINS, SIGNATURE_DISHES } from '../lexicon/chains.js';
import { GROUPS } from '../lexicon/dishes.js';

// A chain's main dish is taken to be this much larger than one at home, up to a full meal.
const RESTAURANT = { factor: 1.25, kcal: { dish: 650, sandwich: 480 } };

const groupOf = ({ name }) => name.food().group;
const isAFilling = (match) => GROUPS.filling.has(groupOf(match)) && !match.tokens.at(-1).isPlural;

/** With no dish named, the chain stands for what it sells: "Nando's and a Coke", "Subway tuna". */
export function withSignatureDish(matches, tokens) {
  const at = tokens.findIndex(({ role }) => role === 'chain');
  const [before, chain] = [tokens[at - 1], tokens[at]];
  if (!chain) return matches;

  const isLink = (token) => token.link;
  const [from, to] = [tokens.slice(0, at).findLast(isLink), tokens.slice(at).find(isLink)];
  const isBeside = ({ start }) => !(start < from?.start || start > to?.start);
  const beside = matches.filter((match) => isBeside(match.tokens[0]));
  const name = nameCalled(SIGNATURE_DISHES.get(chain.term) ?? 'sandwich');
  // A slice from a pizza chain is pizza, whatever its menu calls it.

  const isASlice =
    name.terms.includes('pizza') &&
    tokens.some((token) => token.amount?.unit === 'slice' && isBeside(token)) &&
    !beside.some((match) => /pizza|bread/i.test(match.name.food().name));
  if (!isASlice && matches.some((match) => match.name.terms.includes(chain.term))) return matches;
  const fillings = name.food().group === 'meat' ? /vegetable|spice/ : /meat|cured|fish|bean|cheese/;
  const isFilled =
    !matches.some((match) => /sandwich|dish|bread/.test(groupOf(match))) &&
    beside.every((match) => isAFilling(match) && match.tokens[0].start > chain.start) &&
    beside.some((match) => fillings.test(groupOf(match)));
  const isAPlace = before?.role === 'chatter' || before?.term === 'from' || from?.link === 'colon';
  const isAlone =
    !tokens.some((token) => token.role === 'energy') &&
    beside.length === 0 &&
    (matches.length === 0 || (!isAPlace && /^(?:and|with|\+)$/.test((to ?? from)?.term)));

  if (isAlone && !SIGNATURE_DISHES.has(chain.term)) chain.role = 'unknown';
  if (!(isASlice || isFilled || isAlone) || chain.role === 'unknown') return matches;
  const own = [chain, ...beside.flatMap((match) => match.tokens)].sort((a, b) => a.start - b.start);
  const others = matches.filter((match) => !beside.includes(match));
  return [{ name, cost: 1, tokens: own, isSignature: true }, ...others];
}

/** A burger "meal" comes with fries and a drink, unless she goes on to list them. */
export const withMealSides = (parts) =>
  parts.flatMap((part, at) => {
    const isFastFood =
      part.food?.group === 'sandwich' || (part.food?.group === 'meat' && part.isPlural);
    const isAMeal = isFastFood && /^(?:meal|combo)$/.test(part.after.join());
    if (!isAMeal || part.energy || parts.slice(at).some(({ food }) => food?.group === 'potato'))
      return part;
    const hasDrink = parts.some(({ food }) => GROUPS.drink.has(food?.group));
    const sides = ['fries', ...(hasDrink ? [] : ['soft drink'])].map(foodCalled);
    const side = { ...part, amount: undefined, keepsTypedWords: false, isPlural: false };
    return [part, ...sides.map((food) => ({ ...side, food, title: food.name, isGuess: true }))];
  });

/** One of a survey's main dishes, whose servings are those of home, as a chain would serve it. */
export function restaurantPortion({ food, amount }) {
  const { id, name, group, parts, portions, servingGrams, per100g } = food;
  const most = (100 * RESTAURANT.kcal[group]) / per100g.kcal;
  const isAChainsOwn = /.[A-Z]/.test(name) || parts.some((term) => CHAINS.has(term));
  const isMain = /^[fc]\d/.test(id) && most > 0 && portions[0].grams > servingGrams / 3;
  const isOne = !amount?.unit && !amount?.size && !(amount?.count > 1);
  const grams = Math.max(servingGrams, Math.min(servingGrams * RESTAURANT.factor, most));
  return isMain && isOne && !isAChainsOwn && { label: '1 restaurant portion', grams };
}
