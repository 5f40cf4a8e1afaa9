// Stage 4: gives each amount to its food.
import { hasAny, termSet } from '../words.js';
import { isExact, isNumbered, isStated } from './amounts.js';
import { hasPortion, weigh } from './weights.js';

// After these, an amount is what she ate of the food before it, whatever she said there was.
const OF_WHAT_SHE_ATE = termSet(
  'ate eaten took had finished managed only drank wait actually sorry mean make left saved gave',
);
const OF_WHAT_SHE_LEFT = termSet('left saved gave');
// A weight more often follows its food ("steak 6oz mash"), and a cup or a slice leads up to it.
const TRAILING_BIAS = 0.4;
const FAR_FROM_A_SERVING = Math.log(4);

const canOwn = (part) => part?.type === 'food' || part?.type === 'unread';
const isMore = ({ amount, lead }) =>
  amount.count && amount.unit !== 'shot' && lead.includes('extra');
const suits = ({ unit }, part) => Boolean(unit && part?.food) && hasPortion(part.food, unit);

/** How far from a serving this amount of the part's food would be. */
const oddness = (amount, part) =>
  part.food ? Math.abs(Math.log(weigh(amount, part).grams / part.food.servingGrams)) || 0 : 1;

/**
 * Whether an amount between two foods is that of the first. Foods and amounts take turns up to the
 * next link: if an amount comes last they all trail, and if a food does, the likelier weights decide.
 */
function trails(parts, at) {
  const [before, { amount, link, lead }, after] = [parts[at - 1], parts[at], parts[at + 1]];
  if (link || !canOwn(before) || lead.includes('had')) return false;
  if (amount.isArticle || amount.nextTerm === 'of') return false;
  // "4 celery sticks hummus".
  if (!isNumbered(amount)) return !before.amount?.unit && suits(amount, before);
  if (amount.trails || (amount.count < 1 && !after.food && !before.amount)) return true;
  if (isExact(amount) ? isStated(before.amount) : before.amount) return false;
  // In Chinese the spaces divide the foods: 红烧肉三块 米饭.
  if (amount.start === before.end && amount.end < after.start) return true;

  // A bare number trails only what comes in pieces: "idli 3 sambar".
  const isInPieces = before.food?.portions[0].grams < before.food?.servingGrams && !after.isPlural;
  let lean = amount.unit || isInPieces ? (isExact(amount) ? 1 : -1) * TRAILING_BIAS : -Infinity;
  if (before.food?.portions[0].label === `1 ${amount.unit}` && !suits(amount, after)) return true;
  for (let next = at; parts[next]?.type === 'amount' && !parts[next].link; next += 2) {
    if (!canOwn(parts[next + 1]) || parts[next + 1].link) return true;
    const each = parts[next].amount;
    lean += oddness(each, parts[next + 1]) - oddness(each, parts[next - 1]);
  }
  return lean > 0;
}

/** The part after an amount that it leads up to: a food, or the rest of the amount ("a big bowl"). */
function ownerAfter(parts, at) {
  const [{ amount, link }, after, next] = parts.slice(at, at + 3);
  if (!after || after.link) return undefined;
  if (after.type === 'amount') {
    const isComplete = !link && canOwn(parts[at - 1]) && amount.unit && !amount.isArticle;
    const areTwo = isNumbered(amount) && after.amount.count && amount.nextTerm !== 'of';
    return !isComplete && !areTwo && after;
  }
  if (!canOwn(after) || trails(parts, at)) return undefined;
  // "2 slices peanut butter toast", and "half a Meghana biryani", whose maker is unknown.
  const isPassed = !after.food || (amount.unit === 'slice' && suits(amount, next));
  return isPassed && !suits(amount, after) && next?.food && !next.link ? next : after;
}

/** The last of these parts, with the dish that it came "with" and all between them. */
function lastDish(parts) {
  const added = parts.findLastIndex(({ link, amount }) => amount || !/^(?:and)?$/.test(link));
  return parts.slice(added > 0 && parts[added].link === 'with' ? added - 1 : -1);
}

/** Two amounts of one food as one: "a handful of almonds, maybe fifteen", "2 bars, 45 g each". */
function combined(first, later) {
  if (!first) return later;
  if (isExact(first) && !isExact(later)) return { container: later.unit, ...first };
  if (!isNumbered(later)) return { ...later, ...first, nextTerm: later.nextTerm };
  const count = later.count * ((later.nextTerm === 'each' && first.count) || 1);
  return { size: first.size, ...later, count };
}

/** Gives an amount with no food after it to one of the `earlier` parts, if any can take it. */
function giveBack({ amount, link, lead, end }, earlier) {
  const isEaten = hasAny(OF_WHAT_SHE_ATE, [...(earlier.at(-1)?.after ?? []), ...lead]);
  const dish = lastDish(earlier.filter((part) => (isEaten ? part.food : canOwn(part))));
  const [first, last] = [dish[0], dish.at(-1)];
  if (!last || link === 'line') return false;
  // "A banana and a half", "toast with jam, then another slice".
  const isShare = amount.count < 1 && !amount.unit && (last.amount || isEaten || first !== last);
  const count = (first.amount?.count ?? 1) + amount.count;
  if (isMore({ amount, lead }) || (isShare && link === 'and' && !isEaten))
    return !isExact(first.amount) && (first.amount = { ...amount, ...first.amount, count });
  const share = hasAny(OF_WHAT_SHE_LEFT, lead.slice(-1)) ? 1 - amount.count : amount.count;
  if (isShare) return dish.map((part) => part.amount?.count < 1 || Object.assign(part, { share }));

  // "Pasta with pesto, 300 g" is the pasta.
  const isForDish = isNumbered(amount) && !last.amount && !isExact(first.amount);
  const rivals =
    oddness(amount, last) > FAR_FROM_A_SERVING
      ? earlier.filter((part) => part.food && !part.amount)
      : [first];
  const owner = [last, ...(isForDish ? rivals : [])].sort(
    (a, b) => oddness(amount, a) - oddness(amount, b),
  )[0];
  const { count: counted, isArticle, unit } = owner.amount ?? {};
  const clashes =
    isNumbered(amount) &&
    (isArticle
      ? !unit && !amount.unit && !amount.trails
      : counted > 1 && isExact(owner.amount) === isExact(amount));
  if (!isEaten && (clashes || link === 'and' || (link === 'with' && !amount.unit))) return false;
  owner.after.push(...lead);
  owner.amount = isEaten ? amount : combined(owner.amount, amount);
  return Object.assign(owner, owner === last && { end });
}

/** The parts with each amount moved onto its food. A number that no food can take is unread. */
export const withAmounts = (parts) =>
  parts.filter((part, at) => {
    if (part.type !== 'amount') return true;
    const [{ amount, start, link, joiner, lead }, next] = [part, parts[at + 1]];
    // The slices of "a jam sandwich with 2 slices of white" are not of the sandwich.
    if (start < parts[at - 1]?.nameEnd && parts[at - 1].innerLink === 'with') return false;
    const owner = ownerAfter(parts, at);
    if (owner) {
      // "A light lunch of sushi" is not one piece.
      if (amount.unit || !amount.isArticle || !next.lead.includes('of'))
        owner.amount = { ...(owner.amount ? combined(amount, owner.amount) : amount), start };
      const isNear = next.type !== 'unread' || (next === owner && next.lead.length < 2);
      Object.assign(next, { link, joiner, lead: [...lead, ...next.lead] }, isNear && { start });
      return false;
    }
    // "With a friend" and "at the bar" are talk, but "and a slice" was something to eat.
    const isVague = amount.isArticle
      ? !amount.unit || link === 'with'
      : !amount.count && lead.length > 1;
    const isTalk = isVague && !isMore(part);
    const isUnread = !isTalk && !giveBack(part, parts.slice(0, at)) && amount.count >= 0;
    return isUnread && Object.assign(part, { type: 'unread' });
  });
