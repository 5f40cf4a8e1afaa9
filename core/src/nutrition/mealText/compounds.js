// Stage 5: joins foods that are one name. "Strawberry jam" is jam, and "Doritos chips" are Doritos.
import { AISLES, BASES, FLAVOURS, GROUPS, MODIFIERS, SETS } from '../lexicon/dishes.js';
import { hasAny, isCjk, termSet, termsOf } from '../words.js';
import { isExact } from './amounts.js';
import { includes, isDish, isFood, leadsWithAmount, totalOf } from './contents.js';

const MIN_MAIN_DISH_KCAL = 300;
const CAFE_WORDS = termSet('iced tall grande venti trenta');

const kcalOf = ({ food }) => totalOf([{ food }], 'kcal');

const isAMainDish = (part) =>
  GROUPS.composite.has(part.food.group) && kcalOf(part) >= MIN_MAIN_DISH_KCAL;

/** Nobody lists two cakes or two main dishes with nothing between them: "brownie cheesecake". */
function areTwoOfAKind(one, other) {
  // Chinese is listed without spaces too, so there only rice or noodles make one dish of two.
  if (isCjk(other.terms[0]))
    return one.end === other.start && isDish(one) && /[饭面线粉丼]$/.test(other.head);
  const { group } = one.food;
  if (group === other.food.group && GROUPS.hadOneAtATime.has(group)) return !other.isBrand;
  const isOneName =
    one.isGuess || /.[A-Z]|'s/.test(one.title) || one.terms.length + other.terms.length <= 3;
  return isOneName && [one, other].every(isAMainDish);
}

/** All from "iced" or "grande" up to a drink is that drink: "iced caramel cream cold brew". */
function isInAnOrder(parts) {
  const { food, head } = parts.at(-1);
  const first = parts.findLast((part, at) => at === 0 || part.link || part.amount);
  if (first.food?.group === 'cafe' && first.head !== 'tea') return false;
  if (!GROUPS.flavour.has(food.group) && !/tea|cream/.test(head)) return false;
  return hasAny(CAFE_WORDS, [first.amount?.unit, ...first.lead, ...(first.terms ?? [])]);
}

/** Whether the food before another only says what kind that one is. */
function modifies(part, dish, earlier) {
  // "Leek and potato soup".
  const isLinked = !dish.link || (dish.link === 'and' && dish.isCompound && !isDish(part));
  const hasOwnAmount = part.amount && (dish.amount || !leadsWithAmount(part));
  if (!isLinked || part.isPlural || hasOwnAmount || leadsWithAmount(dish)) return false;
  // A wrap or a salad is built from its fillings later, unless her weight is that of the whole.
  if (BASES.has(dish.terms.join(' ')) && part.food.group !== 'sweet')
    return isExact(part.amount ?? dish.amount) && !isDish(part);
  const isFilled = isDish(dish) && !isDish(part) && dish.head !== 'bean';
  const kinds = MODIFIERS.get(
    isFilled && !/soup|sandwich/.test(dish.food.group) ? 'dish' : dish.food.group,
  );
  return (
    dish.lead.includes('flavored') ||
    (/cafe|drink/.test(dish.food.group) && dish.head !== 'water' && isInAnOrder(earlier)) ||
    (!dish.link && areTwoOfAKind(part, dish)) ||
    // "Chicken wrap meal deal", "1 roll kimbap".
    (isDish(part) && isDish(dish) && SETS.has(dish.head) && dish.terms.length <= 2) ||
    dish.food.portions[0].label === `1 ${part.terms}` ||
    // "Barbecue chicken" and "wings" are chicken wings.
    (!dish.terms.includes(part.head) && termsOf(dish.food.name).includes(part.head)) ||
    ((isFilled || (part.food.group === dish.food.group && !isDish(part))) &&
      includes(dish, part)) ||
    ((isFilled || part.terms.length === 1 || dish.head === 'bar') &&
      [part.food.group, part.head].some((kind) => kinds?.has(kind)))
  );
}

/** Whether a food goes by a more general one's name: cheddar is cheese, and a gummy is a sweet. */
function isAKindOf({ food }, general) {
  const words = [food.group, ...food.parts, ...termsOf(food.names.slice(0, 12).join(' '))];
  return general.terms.every((term) => words.includes(term));
}

/** A packet's flavour follows its name: "protein shake chocolate", "Belvita honey and nut". */
function isFlavourOf(packet, { link, food, terms, isPlural, isBrand, amount }) {
  const isLinked = !link || (link === 'and' && packet.hasFlavour && !amount);
  if (!isLinked || !GROUPS.flavoured.has(packet.food.group)) return false;
  const isAWord = FLAVOURS.has(String(terms)) && !(isPlural && /fruit|nut/.test(food.group));
  const isOfAKind = GROUPS.flavour.has(food.group) || food.group === packet.food.group;
  if (packet.isBrand || packet.hasFlavour) return isAWord || (isOfAKind && !isPlural && !isBrand);
  const kind = `${packet.food.group} ${packet.terms.at(-1)}`;
  return isAWord && food.group !== 'sugar' && /shake|powder| bar$|icecream$|gelato$/.test(kind);
}

/** Folds a food into the one before it if it only says more about that one. */
function foldedInto(last, part) {
  // "Cheung fun 2 rolls".
  if (!part.link && !last.amount && last.food.portions[0].label === `1 ${part.terms}`)
    return (last.amount = part.amount);
  if (leadsWithAmount(part) || (last.amount && part.amount)) return false;
  const isSaidAgain =
    !part.link &&
    (part.food === last.food
      ? part.head !== last.head && !(part.isBrand && last.isBrand)
      : AISLES.has(String(part.terms)) && isAKindOf(last, part));
  if (!isSaidAgain && !isFlavourOf(last, part)) return false;
  last.amount ??= part.amount;
  if (isSaidAgain) return true;
  last.isGuess ||= !FLAVOURS.has(part.head);
  return Object.assign(last, { hasFlavour: true, keepsTypedWords: true, nameEnd: part.nameEnd });
}

export function withCompounds(parts) {
  const joined = [];
  for (const part of parts) {
    if (!isFood(part) || part.food.own) {
      joined.push(part);
      continue;
    }
    const last = joined.at(-1);
    // "Salmon with rice, only ate half the rice".
    const earlier = part.amount?.count < 1 && joined.find(({ food }) => food === part.food);
    if (earlier && !earlier.amount && part.link !== 'with') {
      earlier.amount = part.amount;
      continue;
    }
    if (isFood(last) && foldedInto(last, part)) continue;
    // "We went for sushi and I had a California roll", "I had fish, two tilapia fillets".
    const isSpoken =
      isFood(last) &&
      [...last.lead, ...part.lead].includes('i') &&
      /stop|comma|colon/.test(part.link);
    if (isSpoken && !last.amount && isAKindOf(part, last)) joined.pop();

    while (isFood(joined.at(-1)) && modifies(joined.at(-1), part, joined)) {
      const kind = joined.pop();
      const { amount = part.amount, start, nameStart, link, joiner } = kind;
      part.isGuess ||= ![...part.nameTerms, ...part.food.parts].includes(kind.head);
      if (areTwoOfAKind(kind, part) && kcalOf(kind) > kcalOf(part) && !isDish(part))
        part.food = kind.food;
      part.nameTerms.push(...kind.terms);
      part.lead.unshift(...kind.lead);
      Object.assign(part, { amount, start, nameStart, link, joiner });
      part.isCompound = part.keepsTypedWords = true;
      part.countsEggs = kind.head === 'egg';
    }
    joined.push(part);
  }
  return joined;
}
