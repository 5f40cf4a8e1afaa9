// Stage 5: makes each mention a food of the table, or sets its words aside as unread.
import { greatest } from 'd3-array';
import { foodCalled, nameCalled, titleOf } from '../catalogue.js';
import { AISLES, FLAVOURS, GROUPS } from '../lexicon/dishes.js';
import { SENSES } from '../lexicon/foodWords.js';
import { SELLERS, SIGNATURE_DISHES } from '../lexicon/sellers.js';
import { SIZES, UNITS } from '../lexicon/units.js';
import { isEnglishWord } from '../spelling.js';
import { hasAny, isCjk } from '../words.js';
import { baseOf, isDish, isPlain } from './contents.js';
import { combined } from './mentions.js';

// Past the first a match is a guess, and past the second she has not said what the food is.
const MAX_SURE_COST = 0.6;
const MAX_LIKELY_COST = 1.15;
const CUE_DISTANCE = 4;

const couldBeFood = ({ kind }) => kind === 'food' || kind === 'unknown';

/** A word of some name is not that food, unless it is foreign and stands alone: "cotija", not "bliss". */
function isAFragment({ cost, tokens: [word, ...others] }, words) {
  if (others.length > 0 || word.phrase) return false;
  const isAlone = words.every((other) => other === word || !couldBeFood(other));
  const isTelling = word.term.length > 4 && !isEnglishWord(word.term) && isAlone;
  return cost > (isTelling ? MAX_LIKELY_COST : MAX_SURE_COST) || /^[a-z]$/.test(word.term);
}

/** With no more than a filling beside it, a seller stands for what it sells, as a pint does for beer. */
function impliedFood({ words, amount }, matches) {
  const name = words
    .map(
      ({ term, kind, amount }) =>
        SIGNATURE_DISHES.get(term) ??
        (kind === 'seller' ? term : UNITS.get(amount?.unit ?? term)?.of),
    )
    .map((said) => said && nameCalled(said))
    .find(Boolean);
  if (!name) return undefined;
  const fillings =
    GROUPS[
      /cafe|shake|sweet/.test(name.food().group)
        ? 'sweetFilling'
        : matches.length > 1
          ? 'filling'
          : 'main'
    ];
  const isAFilling = (match) =>
    amount?.unit === 'slice'
      ? !/pizza|bread|toast|cake/i.test(match.name.food().name)
      : fillings.has(match.name.food().group) &&
        !hasAny(SELLERS, match.name.terms) &&
        !match.tokens.at(-1).isPlural;
  return (
    matches.every(isAFilling) && {
      name,
      cost: 1,
      tokens: words.filter(({ kind }) => /seller|food|amount|measure/.test(kind)),
      isImplied: true,
    }
  );
}

/** The food that words mean beside certain others: chips with salsa are tortilla chips. */
function senseOf({ name, tokens: own }, said, tokens) {
  if (name.food().own || SELLERS.has(name.terms[0])) return undefined;
  const at = tokens.indexOf(own[0]);
  const near = tokens.slice(Math.max(0, at - CUE_DISTANCE), at + own.length + CUE_DISTANCE);
  const units = [tokens[at - 1], tokens[at + own.length]].map((token) => token?.amount?.unit);
  const cues = [...near.map(({ term, role }) => (role === 'absent' ? `-${term}` : term)), ...units];
  const sense = SENSES.find((each) => each.said === said && hasAny(each.cues, cues));
  return sense && foodCalled(sense.meant);
}

/** A food with no `title` goes by her own words. */
function foodOf(match, tokens) {
  const { name, cost, tokens: own, isImplied } = match;
  const terms = own.map(({ term }) => term);
  const nouns = own.filter(({ kind }, at) => kind === 'food' || own.length === 1);
  const sense = senseOf(match, terms.join(' '), tokens);
  const food = sense ?? name.food();
  const isAPacket =
    food.id[0] === 'r' && /sweet|snack|cured|alcohol/.test(food.group) && !isEnglishWord(terms[0]);
  return {
    food,
    title:
      isImplied || (isCjk(terms[0]) && own.length === 1)
        ? undefined
        : (sense?.name ?? titleOf(name)),
    named: own,
    ...(own[0].amount && { amount: own[0].amount }),
    isImplied,
    terms,
    nouns: nouns.map(({ term }) => term),
    head: nouns.at(-1)?.term,
    nameTerms: name.terms.filter((_, place) => name.costs[place] > 0),
    isBrand: (name.written > 0 || isAPacket ? /^[A-Z]/ : /.[A-Z]/).test(food.names[name.written]),
    isPlural: nouns.at(-1)?.isPlural,
    isGuess: (!sense && cost > MAX_SURE_COST) || own.some(({ isCorrected }) => isCorrected),
  };
}

/** How surely a food is what a name is of, and not its flavour or its sort. */
function rankOf(each) {
  const [{ group }, said] = [each.food, String(each.terms)];
  if (baseOf(each)) return said === 'bowl' ? 1 : 2;
  if (FLAVOURS.has(said) || AISLES.has(said) || isPlain(each)) return 0;
  return group === 'sandwich' || (each.isBrand && !isDish(each)) ? 3 : 2;
}

/** Which of the foods in one name says what it is: the last, but for "Doritos chips" or "curry rice". */
function headOf(foods) {
  const isAdded = (each, at) =>
    at > 0 &&
    (each.named[0].link === 'with' || (each.named[0].link && foods.slice(at).every(isPlain)));
  const end = foods.findIndex(isAdded);
  return greatest(foods.slice(0, end < 0 ? undefined : end).reverse(), rankOf);
}

/** A mention as the food at its head. Any other foods in its name follow that as its parts. */
function asFoods(mention, foods, unmatched) {
  const [head, notes] = [headOf(foods), unmatched.map(({ term }) => term)];
  const strange = unmatched.filter(couldBeFood);
  const size = notes.find((term) => SIZES.has(term) && SIZES.get(term).factor !== 1);
  const amount = combined(head.amount ?? mention.amount, size && { size });
  const asPart = (each) => ({
    ...{ ...mention, ...each, role: 'part', isInName: true, words: each.named },
    ...{
      amount: undefined,
      talk: [],
      notes: [],
      link: each.named[0].start > head.named[0].start && each.named[0].link,
    },
  });
  return [
    { ...mention, ...head, amount, notes, strange, isGuess: head.isGuess || strange.length > 0 },
    ...foods.filter((each) => each !== head).map(asPart),
  ];
}

/** The mentions, each with its `food` if it has one, and the `notes` that describe it beyond its name. */
export function withFoods({ mentions, tokens }, found) {
  const result = [];
  mentions.forEach((mention, at) => {
    const [{ words, role, amount }, next] = [mention, mentions[at + 1]];
    // "Nando's, half a chicken".
    const isAHeading = words.length === 1 && words[0].kind === 'seller' && next?.role === 'name';
    if (isAHeading && !/and|with/.test(next.link)) return;
    const own = found.filter(
      (match) => words.includes(match.tokens[0]) && !isAFragment(match, words),
    );
    const implied = role === 'name' && impliedFood(mention, own);
    const foods = (implied ? [implied] : own).map((match) => foodOf(match, tokens));
    const taken = [...result.slice(-3), ...foods].flatMap(({ named = [] }) => named);
    const unmatched = words.filter((word) => !taken.includes(word));
    if (foods.length > 0) return result.push(...asFoods(mention, foods, unmatched));

    // What only describes the last food, or is within its name, goes to that food.
    const last = result.findLast(({ food, isInName }) => food && !isInName);
    const isOfLast =
      last && !unmatched.some(couldBeFood) && (role === 'part' || unmatched.length < words.length);
    if (!isOfLast) return result.push(mention);
    last.notes.push(...unmatched.map(({ term }) => term));
    if (amount?.start > words[0]?.start) last.amount = combined(last.amount, amount);
    last.share ??= mention.share;
    last.energy ??= mention.energy;
  });
  return result;
}
