// What is known of a token before the sentence is read. clues.js makes its clues of these.
import { COMES_WITH } from '../lexicon/dishes.js';
import { isCommonWord, isEnglishWord } from '../spelling.js';
import { isCjk } from '../words.js';
import { isExact } from './amounts.js';
import { weigh } from './weights.js';

const NEAR = 4;
const FAR = 12;

const band = (value, ...limits) => limits.filter((limit) => value >= limit).length;
const hasAFood = ({ phrase, amount }) => phrase && !amount;

/** "7.30" looks like a time, and "2" like a count. */
function shapeOfAmount({ term, amount }) {
  if (amount.unit) return `${amount.isArticle ? 'a' : '#'}${isExact(amount) ? 'exact' : 'unit'}`;
  const digits = amount.trails ? 'x' : term.replace(/^\d+|\d/g, '0').replace(/^\D+/, 'w');
  const number = amount.isArticle ? 'a' : `#${digits}${band(amount.count, 1, 1.1, 5, 13, 50)}`;
  return `${number}${amount.size ? 'size' : ''}`;
}

/** Its kind, and whether it opens or closes one of the table's names, or else how strange it is. */
function shapeOfWord({ term, kind, phrase }, before, after) {
  if (phrase)
    return [
      kind,
      `${before?.phrase === phrase ? '-' : '('}${after?.phrase === phrase ? '-' : ')'}`,
    ];
  if (kind !== 'food' && kind !== 'unknown') return [kind, ''];
  return [`${kind}${isCommonWord(term) ? 1 : isEnglishWord(term) ? 2 : 3}`, ''];
}

/** Roughly how many servings of a token's food an amount would be: "8" after a latte is the time. */
export function servingsOf(amount, { phrase } = {}) {
  if (!amount || !phrase) return '';
  const [food, terms] = [phrase.food(), phrase.words];
  const { grams } = weigh(amount, { food, terms, isPlural: true });
  return band(grams / food.servingGrams, 0.15, 0.4, 2.2, 4.5);
}

/** From the most exact to the least, a token is a `word`, a `name`, a `sort` of food and a `shape`. */
export function traitsOf(tokens) {
  let [opener, lastTalk] = [];
  return tokens.map((token, at) => {
    const { term, kind, amount, phrase, joiners, link = '', isPlural, start } = token;
    const [earlier, later] = [
      tokens.slice(Math.max(0, at - NEAR), at),
      tokens.slice(at + 1, at + FAR),
    ];
    const food = hasAFood(token) ? phrase.food() : undefined;
    const [form, place] = amount
      ? [shapeOfAmount(token), '']
      : shapeOfWord(token, tokens[at - 1], later[0]);
    const unit = amount?.unit ?? (amount?.count < 1 || amount?.isAFew ? term : '');
    const word = amount || /energy|figure/.test(kind) ? form + unit : term;
    const isRunOn = isCjk(term) && start === tokens[at - 1]?.end;
    if (at === 0 || (link && link !== 'with')) opener = kind === 'chatter' ? word : form;
    const traits = {
      ...{ word, kind, place, amount, phrase, link, food, isPlural, opener, lastTalk },
      name: food ? phrase.words.join('') : word,
      sort: (food?.group ?? form) + place,
      shape: form + place,
      joiner: joiners.slice(-2).join(' ').replaceAll('\n', '¶') || (isRunOn ? '_' : ''),
      contents:
        food &&
        [...phrase.words, food.group]
          .flatMap((each) => COMES_WITH.get(each) ?? [])
          .concat(food.parts, phrase.words),
      runsTo: (
        later.find(
          (each, n) =>
            /amount|energy|chatter/.test(later[n + 1]?.kind ?? 'amount') || later[n + 1].link,
        ) ?? token
      ).term,
      endsInAnAmount: Boolean(
        tokens.find((_, n) => n >= at && (tokens[n + 1]?.link ?? !tokens[n + 1])).amount,
      ),
      isOfTheOnlyName: food && phrase === tokens[0].phrase && phrase === tokens.at(-1).phrase,
      nextTalk: later.find((each) => each.kind === 'chatter')?.term,
      toCome: `${band(later.filter(hasAFood).length, 1, 3, 5)} ${later.some((each) => each.amount)}`,
      asNext: servingsOf(amount, later.slice(0, NEAR).find(hasAFood)),
      asLast: servingsOf(amount, earlier.findLast(hasAFood)),
    };
    if (kind === 'chatter' || (form.endsWith('1') && !amount)) lastTalk = word;
    return traits;
  });
}
