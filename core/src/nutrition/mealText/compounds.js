// Joins neighbours that are one name. "Strawberry jam" is jam, and "Doritos chips" are Doritos.
import { AISLES, BASES, FLAVOURED_BY, FORMS, GROUPS, MODIFIERS, SETS } from '../lexicon/dishes.js';
import { isCjk } from '../words.js';
import { isExact } from './amounts.js';
import { includes, isAKindOf, isDish, isFood, leadsWithAmount, totalOf } from './contents.js';

// A serving with this much is a main dish, or has its rice, noodles or bread.
const MAIN = { kcal: 300, carbsG: 50 };

const inAServing = ({ food }, figure) => totalOf([{ food }], figure);

/** Whether a word is only what the other food is counted in: "1 roll kimbap". */
const isPieceOf = ({ food }, { terms }) => food.portions[0].label === `1 ${terms}`;

const isOneOf = (kinds, { food, head }) => kinds?.has(food.group) || kinds?.has(head);

/** Whether the second food is only the first one's sort or flavour: "tuna fish", "Larabar apple pie". */
function saysMoreOf(first, second) {
  const [{ food, terms, isPlural, isBrand }, { group }] = [second, first.food];
  if (food === first.food) return second.head !== first.head && !(isBrand && first.isBrand);
  if (AISLES.has(String(terms)) && isAKindOf(first, second)) return true;
  if (String(terms) === 'bowl') return !GROUPS.filling.has(group) && group !== 'egg';
  const kinds = FLAVOURED_BY.get(first.isBrand ? `branded ${group}` : group);
  return isOneOf(kinds, second) && !isBrand && (!isPlural || isDish(first));
}

/** Whether the amount before two foods can only be that of the second: "a bag of chicken crisps". */
function measuresBoth({ amount: { unit } = {}, food }, second) {
  if (/^(?:tall|grande|venti|trenta)$/.test(unit)) return second.food.group === 'cafe';
  const groups = /^(?:bag|pack|packet)$/.test(unit)
    ? GROUPS.bagged
    : /^(?:glass|mug|bottle)$/.test(unit) && GROUPS.drink;
  return groups && groups.has(second.food.group) && !groups.has(food.group);
}

/** Whether the first food only says what kind the second is: "lemon chicken", "leek and potato soup". */
function saysTheKind(first, second) {
  if (measuresBoth(first, second) || /^flavou?r/.test(second.lead[0])) return true;
  if (first.head === 'rice' && second.food.group === 'soup') return false;
  if (isDish(first) || isPieceOf(second, first)) return !isDish(first);
  // A wrap or a salad is built from its fillings later, unless her weight is that of the whole.
  if (BASES.has(second.terms.join(' ')) && first.food.group !== 'sweet')
    return isExact(first.amount ?? second.amount);
  const { group } = second.food;
  const isFilled = isDish(second) && second.head !== 'bean';
  if ((isFilled || first.food.group === group) && includes(second, first)) return true;
  if (second.isCompound && !second.link && first.food.group === 'fruit')
    return GROUPS.drink.has(group) || group === 'sweet';
  if (/^(?:oil|sauce|dressing|creamer|syrup)$/.test(second.terms) && !second.link) return true;
  const kinds = MODIFIERS.get(isFilled && group !== 'soup' ? 'dish' : group);
  return isOneOf(kinds, first) && (isFilled || first.terms.length === 1);
}

/** Nobody lists two cakes or two main dishes with nothing between them: "brownie cheesecake". */
function areTwoOfAKind(one, other) {
  // Chinese is listed without spaces too, so there only rice or noodles make one dish of two.
  if (isCjk(other.terms[0]))
    return one.end === other.start && isDish(one) && /[饭面线粉丼]$/.test(other.head);
  const { group } = one.food;
  if (group === other.food.group && GROUPS.hadOneAtATime.has(group)) return !other.isBrand;
  if (isDish(one) && FORMS.has(other.terms[0])) return true;
  const isOneName = one.isGuess || one.isBrand || one.terms.length + other.terms.length <= 3;
  const figure = isOneName ? 'kcal' : 'carbsG';
  return [one, other].every((part) => isDish(part) && inAServing(part, figure) >= MAIN[figure]);
}

/** Which of two neighbours stands for both, if either does. */
function keptOf(first, second) {
  if (![first, second].every((part) => isFood(part) && !part.food.own)) return false;
  if (leadsWithAmount(second) || (first.amount && second.amount))
    return !first.amount && !second.link && isPieceOf(first, second) && first;
  if (SETS.has(first.head) || (second.link && !(second.link === 'and' && second.isCompound)))
    return false;
  if (!second.link && saysMoreOf(first, second)) return first;
  if (first.isPlural || (first.amount && !leadsWithAmount(first))) return false;
  if (saysTheKind(first, second)) return second;
  const larger = inAServing(first) > inAServing(second) ? first : second;
  return !second.link && areTwoOfAKind(first, second) && larger;
}

/** Two neighbours as one food, that of `kept`, under her own words. */
function joined(first, second, kept) {
  const { start, nameStart, link, joiner } = first;
  const isSaidAgain = kept === first && (AISLES.has(second.head) || isPieceOf(first, second));
  return {
    ...kept,
    ...{ start, nameStart, link, joiner, end: second.end, nameEnd: second.nameEnd },
    title: isSaidAgain ? kept.title : undefined,
    amount: first.amount ?? second.amount,
    nameTerms: [...first.nameTerms, ...second.nameTerms],
    lead: [...first.lead, ...second.lead],
    after: second.after,
    isGuess: kept.isGuess || !isSaidAgain,
    isCompound: kept === second,
  };
}

export function withCompounds(parts) {
  const result = [];
  for (let part of parts) {
    for (let kept; (kept = keptOf(result.at(-1), part));) part = joined(result.pop(), part, kept);
    result.push(part);
  }
  return result;
}
