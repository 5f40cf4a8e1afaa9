// Reads a name that should be a single food, and finds the form of a food that she means.
import { cataloguesWith, foodCalled, titleOf } from './catalogue.js';
import { DRY_FORMS, LIGHTENED } from './lexicon/foodWords.js';
import { normalised, termSet } from './words.js';
import { foodMatches } from './mealText/matches.js';
import { mealTokens } from './mealText/tokens.js';

const MAX_COST = 0.6;
const DRAINED_SHARE = 0.6;
const FORMS = new Set([...LIGHTENED, ...termSet('zero dry uncooked raw wholemeal glutenfree')]);
const SOLD_UNCOOKED = /^(?:grain|bean|meat|fish|egg|vegetable|potato)$/;
const COOKED = termSet('cooked boiled steamed roasted baked grilled fried smoked canned leftover');

const isTinned = (amount) => /^(?:can|tin)$/.test(amount?.container ?? amount?.unit);

/** The table's name that all these words are, or undefined. Unlike search, it does not guess. */
export function soleName(text) {
  const catalogues = cataloguesWith();
  const words = mealTokens(normalised(text), catalogues);
  const sentence = { mentions: [{ role: 'name', words, talk: [] }], sellers: [] };
  const [match, ...others] = foodMatches(sentence, catalogues);
  const isExplained = (word) =>
    !word.isCorrected && (match.tokens.includes(word) || /detail|measure/.test(word.kind));
  return match?.cost <= MAX_COST && others.length === 0 && words.every(isExplained)
    ? match.name
    : undefined;
}

/**
 * The form of a food that her other words point to. Only a food's first name has its variants in the
 * table, so "Fage 0%" is looked up as fat-free Greek yogurt. And 50 g of porridge is the dry oats.
 */
export function inStatedForm(part) {
  const { food, amount, notes } = part;
  if (!food || food.own) return part;
  const dry =
    /^(?:g|scoop)$/.test(amount?.unit) &&
    DRY_FORMS.find(({ made, grams }) => made.test(food.name) && amount.count <= grams);
  if (dry)
    return { ...part, food: foodCalled(dry.name), title: foodCalled(dry.name).name, isGuess: true };
  const words = notes.filter((term) => FORMS.has(term));
  if (food.group === 'bean' && food.name !== 'Baked beans' && isTinned(amount))
    words.push('canned');
  const name =
    words.length > 0 && food.group !== 'cafe' && soleName(`${words.join(' ')} ${food.name}`);
  if (!name || name.food() === food) return part;
  return {
    ...part,
    food: name.food(),
    title: titleOf(name),
    notes: notes.filter((term) => !FORMS.has(term)),
  };
}

/** A recipe's rice is dry, its chicken raw and a tin of beans tinned, unless she says otherwise. */
export function asBought(part) {
  const { food, terms, notes, amount } = part;
  if (!SOLD_UNCOOKED.test(food?.group) || [...terms, ...notes].some((term) => COOKED.has(term)))
    return part;
  const name = soleName(`${isTinned(amount) ? 'canned' : 'uncooked'} ${terms.join(' ')}`);
  if (name?.food().group !== food.group) return part;
  // The weight on a tin includes its liquid.
  const isDrained = amount?.container && /drained/.test(name.food().name);
  const share = isDrained ? DRAINED_SHARE : part.share;
  return { ...part, food: name.food(), title: titleOf(name), share };
}
