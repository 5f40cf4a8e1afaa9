// Stage 5: makes each mention a food of the table, or leaves it without one, to be shown as unread.
import { greatest } from 'd3-array';
import { foodCalled, nameCalled, titleOf } from '../catalogue.js';
import { AISLES, FLAVOURS, GROUPS } from '../lexicon/dishes.js';
import { SENSES } from '../lexicon/foodWords.js';
import { SELLERS, SIGNATURE_DISHES } from '../lexicon/sellers.js';
import { UNITS } from '../lexicon/units.js';
import { isEnglishWord } from '../spelling.js';
import { hasAny, isCjk } from '../words.js';
import { amountOf, combined } from './amounts.js';
import { isDish, isPlain } from './contents.js';
import { couldBeFood } from './tokens.js';
import { hasPortion } from './weights.js';

// Past the first a match is a guess, and past the second she has not said what the food is.
const MAX_COST = { sure: 0.6, likely: 1.15 };
const CUE_DISTANCE = 4;

/** A word of some name is not that food, unless it is foreign and stands alone: "cotija", not "bliss". */
function isAFragment({ cost, tokens: [word, ...others] }, words) {
  const isTelling = word.term.length > 4 && !isEnglishWord(word.term) && words.length === 1;
  return others.length === 0 && !word.phrase && cost > MAX_COST[isTelling ? 'likely' : 'sure'];
}

/** The food that words mean beside certain others: chips with salsa are tortilla chips. */
function senseOf(named, said, tokens) {
  const at = tokens.indexOf(named[0]);
  const near = tokens.slice(Math.max(0, at - CUE_DISTANCE), at + named.length + CUE_DISTANCE);
  const units = [tokens[at - 1], tokens[at + named.length]].map((token) => token?.amount?.unit);
  const cues = [...near.map(({ term, role }) => (role === 'absent' ? `-${term}` : term)), ...units];
  const sense = SENSES.find((each) => each.said === said && hasAny(each.cues, cues));
  return sense && foodCalled(sense.meant);
}

/** A food that some tokens have `named`. With no `title` it goes by her own words. */
function foodOf({ name, cost, tokens: named }, tokens) {
  const terms = named.map(({ term }) => term);
  const noun = named.findLast(({ kind }) => kind === 'food') ?? named[0];
  const isSold = SELLERS.has(name.terms[0]);
  const sense = !name.food().own && !isSold && senseOf(named, terms.join(' '), tokens);
  const food = sense || name.food();
  return {
    ...{ food, named, terms, isSold, head: noun.term, isPlural: noun.isPlural },
    title: isCjk(terms[0]) && terms.length === 1 ? undefined : sense?.name || titleOf(name),
    nameTerms: name.terms.filter((_, place) => name.costs[place] > 0),
    isBrand:
      /[A-Z]/.test(food.names[name.written]?.slice(name.written > 0 ? 0 : 1) ?? '') ||
      !isEnglishWord(terms[0]),
    isGuess: (!sense && cost > MAX_COST.sure) || named.some(({ isCorrected }) => isCorrected),
  };
}

/** With no more than a filling beside it, a seller stands for what it sells, as a pint does for beer. */
function impliedFood(words, foods, tokens) {
  const meaning = ({ term, kind, amount }) =>
    kind === 'seller' ? (SIGNATURE_DISHES.get(term) ?? term) : UNITS.get(amount?.unit ?? term)?.of;
  const name = nameCalled(words.map(meaning).find(Boolean) ?? '');
  const isOrdered = foods.some((each) => !isPlain(each) || each.isSold || each.isPlural);
  const isAFilling = ({ food, head }) => GROUPS.main.has(food.group) || FLAVOURS.has(head);
  if (!name || isOrdered || (foods.length > 0 && !foods.some(isAFilling))) return undefined;
  const match = { name, cost: 1, tokens: words.filter(({ kind }) => kind !== 'detail') };
  const [implied, { amount }] = [foodOf(match, tokens), words[0]];
  return [{ ...implied, amount, title: amount && implied.title }];
}

/** How surely a food is what a name is of, and not its flavour, its sort or the piece that it comes in. */
function rankOf(each, first) {
  const said = String(each.terms);
  const isAPiece = each !== first && isDish(first) && hasPortion(first.food, said);
  if (isPlain(each) || isAPiece || FLAVOURS.has(said) || AISLES.has(said)) return 0;
  return each.food.group === 'sandwich' || (each.isBrand && !isDish(each)) ? 2 : 1;
}

/** Which of the foods in one name says what it is: the last, but for "Doritos chips" or "curry rice". */
function headOf(foods) {
  const isBeside = (at) => isDish(foods[at - 1]) || foods.slice(at).every(isPlain);
  const end = foods.findIndex(
    ({ named: [{ link }] }, at) => at && link && (link === 'with' || isBeside(at)),
  );
  const named = foods.slice(0, end < 0 ? undefined : end);
  return greatest(named.reverse(), (each) => rankOf(each, foods[0]));
}

/** The size within "Starbucks tall latte" or "Wendy's 6 pc nuggets". */
const isASize = ({ kind, term, amount }) =>
  kind === 'measure' ? !UNITS.get(term)?.loose : amount?.unit === 'piece';

/** A mention as the food at its head. Any other foods in its name follow that as its parts. */
function asFoods(mention, foods, unmatched) {
  const [head, notes] = [headOf(foods), unmatched.map(({ term }) => term)];
  const [strange, size] = [unmatched.filter(couldBeFood), unmatched.find(isASize)];
  const amount = combined(head.amount ?? mention.amount, size && amountOf(size));
  const isGuess = head.isGuess || strange.length > 0;
  const part = { ...mention, role: 'part', isInName: true, amount: undefined, talk: [], notes: [] };
  const parts = foods.flatMap((each, at) => {
    const link = at > foods.indexOf(head) && each.named[0].link;
    return each === head ? [] : { ...part, ...each, words: each.named, link };
  });
  return [{ ...mention, ...head, amount, notes, strange, isGuess }, ...parts];
}

/** The mentions, each with its `food` if it has one, and the `notes` that describe it beyond its name. */
export function withFoods({ mentions, tokens }, found) {
  const result = [];
  mentions.forEach((mention, at) => {
    const [{ words, role, amount }, next] = [mention, mentions[at + 1]];
    // "Nando's, half a chicken".
    const isAHeading =
      words.length === 1 && words[0].kind === 'seller' && next && !/and|with/.test(next.link);
    if (isAHeading && (next.role === 'name' || next.amount || amount?.start > words[0].start))
      return Object.assign(next, { role: 'name', amount: next.amount ?? amount });
    const matched = found
      .filter((match) => words.includes(match.tokens[0]) && !isAFragment(match, words))
      .map((match) => foodOf(match, tokens));
    const foods = (role === 'name' && impliedFood(words, matched, tokens)) || matched;
    const taken = [...result.slice(-3), ...foods].flatMap(({ named = [] }) => named);
    const unmatched = words.filter((word) => !taken.includes(word));
    if (foods.length > 0) return result.push(...asFoods(mention, foods, unmatched));

    // What only describes the last food, or is within its name, goes to that food.
    const last = result.findLast(({ food, isInName }) => food && !isInName);
    const isOfLast = role === 'part' || unmatched.length < words.length;
    if (!last || !isOfLast || unmatched.some(couldBeFood)) return result.push(mention);
    last.notes.push(...unmatched.map(({ term }) => term));
    if (amount?.start > words[0]?.start) last.amount = combined(last.amount, amount);
    last.share ??= mention.share;
    last.energy ??= mention.energy;
  });
  return result;
}
