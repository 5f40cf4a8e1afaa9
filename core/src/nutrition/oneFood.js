// Reads a name that should be a single food, for recipes and the fridge.
import { cataloguesWith, titleOf } from './catalogue.js';
import { normalised, termSet } from './words.js';
import { foodMatches } from './mealText/matches.js';
import { mealTokens } from './mealText/tokens.js';

const MAX_COST = 0.6;
const DRAINED_SHARE = 0.6;
const SOLD_UNCOOKED = /^(?:grain|bean|meat|fish|egg|vegetable|potato)$/;
const COOKED = termSet('cooked boiled steamed roasted baked grilled fried smoked canned leftover');

/** The table's name that all these words are, or undefined. Unlike search, it does not guess. */
export function soleName(text) {
  const catalogues = cataloguesWith();
  const tokens = mealTokens(normalised(text), catalogues);
  const [match, ...others] = foodMatches(tokens, catalogues);
  const isExplained = (token) =>
    !token.isMended &&
    (match.tokens.includes(token) || /detail|measure|particle|link/.test(token.role));
  return match?.cost <= MAX_COST && others.length === 0 && tokens.every(isExplained)
    ? match.name
    : undefined;
}

/** A recipe's rice is dry, its chicken raw and a tin of beans tinned, unless she says otherwise. */
export function asBought(part) {
  const { food, terms, lead, amount } = part;
  if (!SOLD_UNCOOKED.test(food?.group) || [...terms, ...lead].some((term) => COOKED.has(term)))
    return part;
  const isTinned = /^(?:can|tin)$/.test(amount?.container ?? amount?.unit);
  const name = soleName(`${isTinned ? 'canned' : 'uncooked'} ${terms.join(' ')}`);
  if (!name) return part;
  // The weight on a tin includes its liquid.
  const share = amount?.container && /drained/.test(name.food().name) ? DRAINED_SHARE : undefined;
  return {
    ...part,
    food: name.food(),
    title: titleOf(name),
    amount: amount && { share, ...amount },
  };
}
