// Stage 5: joins foods that are one name. "Strawberry jam" is jam, and "Doritos chips" are Doritos.
import { AISLES, BASES, FLAVOURS, GROUPS, SEASONINGS } from '../lexicon/dishes.js';
import { termsOf } from '../words.js';
import { isExact } from './amounts.js';
import {
  countIn,
  fillingsBefore,
  includes,
  isFilledDish,
  isFood,
  leadsWithAmount,
  takeAmount,
} from './fillings.js';

/** Whether a food that stands before another only says what kind that one is. */
function modifies(part, dish) {
  const { group } = dish.food;
  if (part.isPlural) return false;
  if (group === 'sandwich') return includes(dish, part);
  if (isFilledDish(dish)) {
    const isItsStaple = group === 'soup' && /grain|potato/.test(part.food.group);
    return (
      includes(dish, part) ||
      isItsStaple ||
      (!GROUPS.staple.has(part.food.group) && !/ and | with /.test(dish.title))
    );
  }
  if (part.terms.length > 1 || /fruit|vegetable|spice/.test(group)) return false;
  if (GROUPS.sweet.has(group) && /fruit|nut|spice/.test(part.food.group)) return true;
  if (group === 'sauce' && /vegetable|spice/.test(part.food.group) && dish.terms.length === 1)
    return /^(?:sauce|dip|chutney|salsa|gravy|relish)$/.test(dish.head);
  return (GROUPS.flavoured.has(group) ? FLAVOURS : SEASONINGS).has(part.head);
}

function modifiersOf(parts, at) {
  const [last, dish] = [parts[at - 1], parts[at]];
  const before = fillingsBefore(parts, at);
  const fillings = before.slice(before.findLastIndex((part) => !modifies(part, dish)) + 1);
  if (fillings.length > 0 || !isFood(last) || dish.link || last.isPlural) return fillings;
  const isFlavour =
    last.terms.length === 1 && FLAVOURS.has(last.head) && GROUPS.flavoured.has(dish.food.group);
  // So is a word that names no food of its own, or this one's portion: "1 roll kimbap".
  const isPartOfName =
    isFlavour ||
    last.isFarFetched ||
    (last.terms.length === 1 && dish.food.portions[0].label === `1 ${last.head}`);
  return isPartOfName && !leadsWithAmount(dish) && (!last.amount || leadsWithAmount(last))
    ? [last]
    : [];
}

function joinModifiers(parts, at) {
  const dish = parts[at];
  const modifiers = modifiersOf(parts, at);
  if (!takeAmount(dish, modifiers[0])) return;
  // "A three egg cheese omelette" counts eggs.
  if (modifiers[0].head === 'egg') dish.terms.unshift('egg');
  for (const part of modifiers) {
    dish.keepsHerWords = true;
    dish.isGuess ||= ![...dish.nameTerms, ...dish.food.parts].includes(part.head);
    dish.nameTerms.push(...part.terms);
    countIn(dish, part);
  }
}

/** Whether a food goes by a more general one's name: cheddar is cheese, and a gummy is a sweet. */
function isAKindOf({ food }, general) {
  const words = [food.group, ...food.parts, ...termsOf(food.names.slice(0, 12).join(' '))];
  const names = general.food.group === food.group ? general.food.names.slice(0, 2) : [];
  return (
    general.terms.every((term) => words.includes(term)) ||
    names.some((name) => words.includes(termsOf(name).join(' ')))
  );
}

function joinRepeats(parts, at) {
  const part = parts[at];
  const before = parts.findLast((each, place) => place < at && isFood(each));
  if (!before) return;
  // "We went for sushi and I had a California roll", "I had fish for dinner, two tilapia fillets".
  const isAnnounced =
    (part.lead.includes('i') || before.lead.includes('i')) && /stop|comma|colon/.test(part.link);
  if (isAnnounced && !before.amount && isAKindOf(part, before)) return countIn(part, before);

  const isBeside = before === parts[at - 1] && !part.link && !leadsWithAmount(part);
  if (!isBeside || (before.amount && part.amount)) return;
  const isItsAisle = part.terms.length === 1 && AISLES.has(part.head) && isAKindOf(before, part);
  if (isItsAisle || (part.food === before.food && part.head !== before.head)) {
    before.amount ??= part.amount;
    countIn(before, part);
  }
}

export function withCompounds(parts) {
  parts.forEach((part, at) => {
    if (isFood(part) && !part.food.own) joinRepeats(parts, at);
    if (!isFood(part) || part.food.own) return;
    // Her weight is that of a whole wrap or salad, which only a whole food's figures fit.
    const isWeighed = [part, fillingsBefore(parts, at)[0]].some((each) => isExact(each?.amount));
    if (isWeighed || !BASES.has(part.terms.join(' '))) joinModifiers(parts, at);
  });
  return parts.filter(({ isCounted }) => !isCounted);
}
