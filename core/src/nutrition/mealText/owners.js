// Stage 4: gives each amount to its food.
import { hasAny, termSet } from '../words.js';
import { isExact, isStated } from './amounts.js';
import { isFood } from './contents.js';
import { hasPortion, weigh } from './weights.js';

const CORRECTIONS = termSet('wait actually sorry mean make');
const EATEN_AMOUNT_CUES = termSet('ate had finished managed only drank left saved gave');
const OF_WHAT_SHE_LEFT = termSet('left saved gave');
// A weight more often follows its food ("steak 6oz mash"), and a cup or a slice leads up to it.
const TRAILING_BIAS = 0.4;

// A larger number before a strange word is part of a name.
const MAX_COUNT = 12;

const canOwn = (part) => part?.type === 'food' || part?.type === 'unread';
const comesInPieces = ({ food }) => food?.portions[0].grams < food?.servingGrams;
const isNumbered = ({ count, isArticle }) => count !== undefined && !isArticle;
const suits = ({ unit }, part) => Boolean(unit && part?.food) && hasPortion(part.food, unit);

/** How far from a serving this amount of the part's food would be. */
function oddness(amount, part) {
  if (!part.food) return 1;
  return Math.abs(Math.log(weigh(amount, part).grams / part.food.servingGrams)) || 0;
}

/**
 * Whether an amount between two foods is that of the first. Foods and amounts take turns up to the
 * next link: if an amount comes last they all trail, and if a food does, the likelier weights decide.
 */
function trails(parts, at) {
  const { amount, lead, link } = parts[at];
  const before = parts[at - 1];
  if (link || !canOwn(before)) return false;
  // In Chinese the spaces divide the foods: 红烧肉三块 米饭.
  if (
    amount.trails ||
    (amount.start === before.end && amount.end < parts[at + 1].start && !before.amount)
  )
    return true;
  if (amount.isArticle || amount.isBeforeOf || lead.includes('had')) return false;
  // "4 celery sticks hummus".
  if (amount.count === undefined)
    return !amount.size && !before.amount?.unit && suits(amount, before);
  if (isExact(amount) ? isStated(before.amount) : before.amount) return false;

  // "Biryani half plate raita".
  if (before.food?.portions[0].label === `1 ${amount.unit}` && !suits(amount, parts[at + 1]))
    return true;

  // A bare number trails only what comes in pieces: "idli 3 sambar".
  const mayTrail = amount.unit || (!parts[at + 1].isPlural && comesInPieces(before));
  let lean = mayTrail ? (isExact(amount) ? 1 : -1) * TRAILING_BIAS : -Infinity;
  for (let next = at; parts[next]?.type === 'amount' && !parts[next].link; next += 2) {
    const after = parts[next + 1];
    if (!canOwn(after) || after.link) return true;
    lean += oddness(parts[next].amount, after) - oddness(parts[next].amount, parts[next - 1]);
  }
  return lean > 0;
}

/** A part's amount with a later one added, or undefined if the two cannot both be meant. */
function combined({ amount: first, after }, { amount: later, lead, link, isEach }) {
  const isShare = !later.unit && later.count < 1;
  // "A banana and a half".
  if (link === 'and' && !hasAny(EATEN_AMOUNT_CUES, lead))
    return isShare && first?.count ? { ...first, count: first.count + later.count } : undefined;
  if (!first) return later;
  if (hasAny(CORRECTIONS, [...after, ...lead])) return { ...first, isArticle: false, ...later };
  if (isShare && !isStated(first)) return { ...first, share: later.count };
  if (isExact(first))
    return isNumbered(later) && isExact(later) ? undefined : { container: later.unit, ...first };
  if (isExact(later)) return isEach ? { ...later, count: later.count * (first.count ?? 1) } : later;
  if (!isNumbered(later)) return { ...later, ...first };
  // "A handful of almonds, maybe fifteen", "1 pack (2 bars)".
  return first.count > 1 ? undefined : { size: first.size, ...later };
}

/** The part after an amount that it belongs to: a food, or the rest of the amount ("a 200 g glass"). */
function ownerAfter(parts, at) {
  const [{ amount, link }, after, next] = parts.slice(at, at + 3);
  if (!after || after.link) return undefined;
  if (after.type === 'amount') {
    const followsAFood =
      !link && canOwn(parts[at - 1]) && !amount.isArticle && !after.amount.isBeforeOf;
    const isOne =
      amount.isArticle ||
      after.amount.count === undefined ||
      (amount.isBeforeOf && after.amount.isArticle);
    return isOne && !followsAFood ? after : undefined;
  }
  if (!canOwn(after) || trails(parts, at)) return undefined;
  // "2 slices peanut butter toast".
  const isForNext =
    amount.unit === 'slice' && !suits(amount, after) && !next?.link && suits(amount, next);
  // "Half a Meghana biryani", whose maker is unknown.
  const isAMaker =
    !after.food && isFood(next) && !next.link && !(amount.count > MAX_COUNT && !amount.unit);
  if (isAMaker) amount.isGuess ||= !isExact(amount);
  return isForNext || isAMaker ? next : after;
}

/** The last of these foods, with the dish that it came "with" and all between them. */
function lastDish(foods) {
  const added = foods.findLastIndex(({ link, amount }) => amount || !/^(?:and)?$/.test(link));
  return foods.slice(foods[added]?.link === 'with' ? added - 1 : -1);
}

/** The food that an amount with no food after it speaks of: "pasta with pesto, 300 g" is the pasta. */
function ownerBefore(parts, at) {
  const { amount, link, joiner, lead } = parts[at];
  // "With a friend" and "at the bar" are talk.
  const isTalk =
    !isNumbered(amount) && (amount.isArticle ? !amount.unit || link === 'with' : lead.length > 1);
  if (
    isTalk ||
    link === 'line' ||
    (link === 'with' && !/^(?:in|on)$/.test(joiner) && amount.unit !== 'shot')
  )
    return undefined;

  const owners = parts.slice(0, at).filter(canOwn);
  const last = owners.at(-1);
  const [dish] = lastDish(owners);
  const isForDish = dish && !last.amount && !isExact(dish.amount) && isNumbered(amount);
  return isForDish && oddness(amount, dish) < oddness(amount, last) ? dish : last;
}

const isHowMuchSheAte = ({ amount: { count, unit, isBeforeOf }, lead }) =>
  count < 1 && !unit && (isBeforeOf || hasAny(EATEN_AMOUNT_CUES, lead));

/** The parts with each amount moved onto its food. A number that no food can take is unread. */
export function withAmounts(parts) {
  return parts.filter((part, at) => {
    if (part.type !== 'amount') return true;
    const { start, link, joiner, lead } = part;
    if (part.amount.count < 1 && hasAny(OF_WHAT_SHE_LEFT, lead.slice(-1)))
      part.amount.count = 1 - part.amount.count;
    // The slices of "a jam sandwich with 2 slices of white" are not of the sandwich.
    if (start < parts[at - 1]?.nameEnd && parts[at - 1].innerLink === 'with') return false;
    const after = ownerAfter(parts, at);
    if (after) {
      const amount =
        after.type === 'amount' ? (combined(part, after) ?? after.amount) : part.amount;
      after.amount = { ...amount, start };
      const next = Object.assign(parts[at + 1], { link, joiner });
      if (next.type !== 'unread' || (next === after && next.lead.length < 2)) next.start = start;
      next.lead.unshift(...lead);
      return false;
    }

    const eaten = isHowMuchSheAte(part) ? lastDish(parts.slice(0, at).filter(isFood)) : [];
    for (const food of eaten) food.share = part.amount.count;
    if (eaten.length > 0) return false;

    const before = ownerBefore(parts, at);
    const amount = before && combined(before, part);
    if (amount)
      Object.assign(before, { amount, end: before === parts[at - 1] ? part.end : before.end });
    if (amount) before.after.push(...lead);
    // "And a slice" was something to eat.
    const isUnread =
      !amount &&
      (isNumbered(part.amount) || (link === 'and' && part.amount.isArticle && part.amount.unit));
    if (isUnread) part.type = 'unread';
    else if (parts[at + 1] && (!parts[at + 1].link || link === 'stop'))
      parts[at + 1].link = link || parts[at + 1].link;
    return isUnread;
  });
}
