// What is known of a token before the sentence is read. clues.js makes its clues of these.
import { isCommonWord, isEnglishWord } from '../spelling.js';
import { isCjk } from '../words.js';
import { isExact } from './amounts.js';
import { couldBeFood } from './tokens.js';
import { weigh } from './weights.js';

const NEAR = 4;
const FAR = 12;

const band = (value, ...limits) => limits.filter((limit) => value >= limit).length;
const isHer = (tokens) => tokens.some(({ term }) => term === 'i');
const hasAFood = ({ phrase, amount }) => phrase && !amount;

/** "7.30" looks like a time, and "2" like a count. */
function shapeOfAmount({ term, amount }) {
  if (amount.unit) return `${amount.isArticle ? 'a' : '#'}${isExact(amount) ? 'exact' : 'unit'}`;
  const digits = amount.trails ? 'x' : term.replace(/^\d+|\d/g, '0').replace(/^\D+/, 'w');
  const number = amount.isArticle ? 'a' : `#${digits}${band(amount.count, 1, 1.1, 5, 13, 50)}`;
  return `${number}${amount.size ? 'size' : ''}`;
}

/** A word's kind, and how strange it is if it is no whole name. */
function shapeOfWord({ term, kind, phrase }) {
  if (phrase || !couldBeFood({ kind })) return kind;
  return `${kind}${isCommonWord(term) ? 'Common' : isEnglishWord(term) ? 'English' : ''}`;
}

/** Brackets show that a token opens or closes one of the table's names, and a dash that this goes on. */
function placeInName({ phrase }, before, after) {
  return `${before?.phrase === phrase ? '-' : '('}${after?.phrase === phrase ? '-' : ')'}`;
}

/** An amount of a token's food from 0, a crumb, by 2, a serving, to 4: "8" after a latte is the time. */
export function servingsOf(amount, { phrase } = {}) {
  if (!amount || !phrase) return '';
  const [food, terms] = [phrase.food(), phrase.words];
  const { grams } = weigh(amount, { food, terms, isPlural: true });
  return band(grams / food.servingGrams, 0.15, 0.4, 2.2, 4.5);
}

/** From the most exact to the least, a token is a `word`, a `name`, a `sort` of food and a `shape`. */
function ownTraits(token, at, tokens) {
  const { term, kind, amount, phrase, joiners, link = '', start } = token;
  const food = hasAFood(token) ? phrase.food() : undefined;
  const place = food ? placeInName(token, tokens[at - 1], tokens[at + 1]) : '';
  const form = amount ? shapeOfAmount(token) : shapeOfWord(token);
  const unit = amount?.unit ?? (amount?.count < 1 || amount?.isAFew ? term : '');
  const word = /amount|energy|figure/.test(kind) ? form + unit : term;
  const isRunOn = isCjk(term) && start === tokens[at - 1]?.end;
  return {
    ...{ ...token, word, place, link, food },
    name: food ? phrase.words.join('') : word,
    sort: (food?.group ?? form) + place,
    shape: form + place,
    joiner: joiners.slice(-2).join(' ').replaceAll('\n', 'line') || (isRunOn ? '_' : ''),
  };
}

/** The tokens with their own traits, and with those of the words round them. */
export function traitsOf(tokens) {
  let lastTalk;
  return tokens.map(ownTraits).map((self, at) => {
    const [earlier, later] = [
      tokens.slice(Math.max(0, at - NEAR), at),
      tokens.slice(at + 1, at + FAR),
    ];
    const hasLaterAmount = later.some(({ amount }) => amount);
    Object.assign(self, {
      lastTalk,
      // "Ben had fries, and I had soup."
      isBeforeHer: !isHer(earlier) && isHer(later),
      toCome: `${band(later.filter(hasAFood).length, 1, 3, 5)} ${hasLaterAmount}`,
    });
    if (/chatter|Common/.test(self.shape)) lastTalk = self.word;
    if (!self.amount) return self;
    const end = tokens.findIndex(
      ({ link, amount }, n) => n > at && (link || (amount && tokens[n - 1].amount)),
    );
    return Object.assign(self, {
      endsInAnAmount: Boolean(tokens.at(end < 0 ? -1 : end - 1).amount),
      asNext: servingsOf(self.amount, later.slice(0, NEAR).find(hasAFood)),
      asLast: servingsOf(self.amount, earlier.findLast(hasAFood)),
    });
  });
}
