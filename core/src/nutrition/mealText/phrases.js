// Which runs of her words could be one food's name. matches.js scores them.
import { foodCalled } from '../catalogue.js';
import { ALIKE, ASSUMED, VARIANTS } from '../lexicon/foodWords.js';
import { isExact } from './amounts.js';

// The rarer a kind of word is in talk, the more it costs to leave it out of every food.
const UNMATCHED = {
  food: 2.1,
  talk: 1.25,
  variant: 0.9,
  detail: 0.42,
  measure: 0.35,
  chatter: 0.33,
  assumed: 0.15,
};
const MAX_WORDS_IN_A_NAME = 24;

function unmatchedCost({ role, term, isTalk }) {
  if (role === 'food') return isTalk ? UNMATCHED.talk : UNMATCHED.food;
  if (ASSUMED.has(term)) return UNMATCHED.assumed;
  return VARIANTS.has(term) ? UNMATCHED.variant : UNMATCHED[role];
}

/** "Chicken rice broccoli" is three foods though chicken rice is a dish, and "oats milk" is two. */
function isMiddleOfAPlate(tokens, at) {
  const groupOf = (token) =>
    token?.role === 'food' && token.term !== 'salad' && foodCalled(token.term)?.group;
  const [before, { term }] = [tokens[at - 1], tokens[at]];
  if (term === 'milk') return before?.isPlural && before.term === 'oat';
  const isASide = (token) => /vegetable|bean/.test(groupOf(token));
  const isOnRice = /^(?:rice|noodle)$/.test(term) && groupOf(before) === 'meat';
  return isOnRice && tokens.slice(at + 1, at + 3).some(isASide);
}

/** The phrases between strange words and full stops, as the words that score.js takes. */
export function phrasesOf(tokens) {
  const phrases = [[]];
  let [link, isOneFood] = ['', false];
  for (const [at, token] of tokens.entries()) {
    if (isMiddleOfAPlate(tokens, at) && tokens[at + 1]?.link !== 'with' && !link) link = ',';
    // After "150 g of", a comma is likelier part of a name than of a list.
    if (token.role === 'amount')
      [link, isOneFood] = ['amount', isExact(token.amount) && token.isBeforeOf];
    else if (/energy|unknown/.test(token.role) || /line|stop/.test(token.link)) {
      phrases.push([]);
      [link, isOneFood] = ['', false];
    } else if (token.link)
      link = link === 'amount' ? link : /comma|colon/.test(token.link) ? ',' : token.link;
    else if (token.role in UNMATCHED) {
      const terms = [token.term, ...(ALIKE.get(token.term) ?? [])];
      const [isFood, unmatched] = [token.role === 'food', unmatchedCost(token)];
      phrases.at(-1).push({ token, terms, link, isFood, isOneFood, unmatched });
      link = '';
    }
  }
  return phrases;
}

/** Whether a food follows (`step` 1) or precedes (−1) this word with no link between them. */
function isBesideAFood(words, at, step) {
  for (let to = at + step; words[to] && !words[Math.max(to, to - step)].link; to += step)
    if (words[to].isFood) return true;
  return false;
}

/**
 * Walks the words from `from` for as long as they could be one name. Yields each one's place,
 * whether a name `canEnd` there, and whether it has by then run `acrossAList`.
 */
export function* spansFrom(words, from) {
  let [hasFood, hasComma, endsPastALink, isPastAnAmount, acrossAList] = Array(5).fill(false);
  // What a dish comes with is a list too: "a burrito with chicken and rice".
  const isAfterWith =
    words
      .slice(Math.max(0, from - MAX_WORDS_IN_A_NAME), from + 1)
      .findLast(({ link }) => link === 'with' || link === 'amount')?.link === 'with';
  for (let to = from; to < Math.min(words.length, from + MAX_WORDS_IN_A_NAME); to += 1) {
    const { isFood, isOneFood, token } = words[to];
    const link = to > from && words[to].link;
    // Only a describing word reaches across an amount: "pasta 80 g dry".
    isPastAnAmount ||= link === 'amount';
    if (isPastAnAmount && !(hasFood && token.role === 'detail')) return;
    // "Chicken and small chips" is not a small chicken and chips.
    if (link === 'and' && token.role === 'measure' && !token.isInAName) return;
    // In "eggs scrambled, toast" and "rice, fried halloumi", a describing word keeps to its side.
    if (link && !hasFood && (isBesideAFood(words, from, -1) || (link === ',' && !isOneFood)))
      return;
    endsPastALink = !isFood && (endsPastALink || Boolean(link));
    const isWholeName = token.phrase && token.phrase === words[from].token.phrase;
    hasComma ||= hasFood && (link === ',' || (link === 'and' && isAfterWith && !isWholeName));
    acrossAList ||= hasComma && isFood && !isOneFood;
    hasFood ||= isFood;
    yield { to, acrossAList, canEnd: hasFood && !(endsPastALink && isBesideAFood(words, to, 1)) };
  }
}
