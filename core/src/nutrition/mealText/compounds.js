// Stage 5: joins foods that are one name. "Strawberry jam" is jam, and "Doritos chips" are Doritos.
import { AISLES, BASES, FLAVOURS, MODIFIERS, SETS } from '../lexicon/dishes.js';
import { termsOf } from '../words.js';
import { isExact } from './amounts.js';
import { includes, isDish, isFood, leadsWithAmount } from './contents.js';

/** Whether the food before another only says what kind that one is. */
function modifies(part, dish) {
  // "Leek and potato soup".
  const isLinked = !dish.link || (dish.link === 'and' && dish.keepsHerWords);
  const hasOwnAmount = part.amount && (dish.amount || !leadsWithAmount(part));
  if (!isLinked || part.isPlural || hasOwnAmount || leadsWithAmount(dish)) return false;
  // A wrap or a salad is built from its fillings later, unless her weight is that of the whole.
  if (BASES.has(dish.terms.join(' '))) return isExact(part.amount ?? dish.amount) && !isDish(part);
  // A word that names no food of its own, or that is this one's portion: "1 roll kimbap".
  // So is the main dish of a set: "chicken wrap meal deal".
  if (
    part.isFarFetched ||
    dish.lead.includes('flavored') ||
    (dish.head === 'bar' && /nut|sweet/.test(part.food.group) && part.head !== 'bar') ||
    (isDish(part) && isDish(dish) && SETS.has(dish.head) && dish.terms.length <= 2) ||
    dish.food.portions[0].label === `1 ${part.terms}`
  )
    return true;
  const isFilled = isDish(dish) && !isDish(part);
  const kinds = MODIFIERS.get(
    isFilled && !/soup|sandwich/.test(dish.food.group) ? 'dish' : dish.food.group,
  );
  return (
    (isFilled && includes(dish, part)) ||
    ((isFilled || part.terms.length === 1) &&
      [part.food.group, part.head].some((kind) => kinds?.has(kind)))
  );
}

/** Whether a food goes by a more general one's name: cheddar is cheese, and a gummy is a sweet. */
function isAKindOf({ food }, general) {
  const words = [food.group, ...food.parts, ...termsOf(food.names.slice(0, 12).join(' '))];
  const names =
    general.food.group === food.group ? general.food.names.slice(0, 2).map(termsOf) : [];
  return [general.terms, ...names].some((terms) => terms.every((term) => words.includes(term)));
}

export function withCompounds(parts) {
  const joined = [];
  for (const part of parts) {
    let last = joined.at(-1);
    if (isFood(part) && isFood(last) && !part.food.own) {
      const isBeside = !part.link && !leadsWithAmount(part) && !(last.amount && part.amount);
      const isItsAisle = AISLES.has(String(part.terms)) && isBeside && isAKindOf(last, part);
      // "Protein shake chocolate".
      const isItsFlavour =
        isBeside &&
        !part.isPlural &&
        FLAVOURS.has(String(part.terms)) &&
        part.food.group !== 'sugar' &&
        (/shake|powder/.test(last.food.group) || /^(?:bar|icecream)$/.test(last.terms.at(-1)));
      if (
        isItsAisle ||
        isItsFlavour ||
        (part.food === last.food &&
          (isBeside ? part.head !== last.head : !last.amount && part.amount?.count < 1))
      ) {
        last.amount ??= part.amount;
        continue;
      }
      // "We went for sushi and I had a California roll", "I had fish, two tilapia fillets".
      const isSpoken =
        [...last.lead, ...part.lead].includes('i') && /stop|comma|colon/.test(part.link);
      if (isSpoken && !last.amount && isAKindOf(part, last)) joined.pop();
    }
    while (
      isFood(part) &&
      !part.food.own &&
      isFood((last = joined.at(-1))) &&
      modifies(last, part)
    ) {
      const {
        amount = part.amount,
        start,
        nameStart,
        link,
        joiner,
        lead,
        terms,
        head,
      } = joined.pop();
      part.isGuess ||= ![...part.nameTerms, ...part.food.parts].includes(head);
      part.nameTerms.push(...terms);
      Object.assign(part, { amount, start, nameStart, link, joiner, keepsHerWords: true });
      Object.assign(part, { lead: [...lead, ...part.lead], countsEggs: head === 'egg' });
    }
    joined.push(part);
  }
  return joined;
}
