// Sets on each food the one amount that all of those paired with it come to.
import { foodBefore } from './afterthoughts.js';
import { isExact, isLoose, isNumbered, isStated } from './amounts.js';
import { cheapestPairs } from './pairing.js';

function combined(first, second) {
  const [exact, other] = isExact(second) ? [second, first] : [first, second];
  if (second.adds) return { ...first, count: (first.count ?? 1) + second.count };
  const isShareOfIt = second.count < 1 && !second.unit;
  if (isShareOfIt) return { ...first, count: (first.count ?? 1) * second.count };
  if (isExact(exact))
    return exact.isEach ? { ...exact, count: exact.count * (other.count ?? 1) } : exact;
  // "A handful of almonds, maybe fifteen", "a bowl of soup, about a cup".
  if (isLoose(first) && first.leads && isStated(second)) return second;
  const [main, aside] = isNumbered(second) || !isStated(first) ? [second, first] : [first, second];
  return {
    ...main,
    size: main.size ?? aside.size,
    // "A pouch of mini waffles" is no mini pouch.
    sizesItsPieces: Boolean(first.unit && second.size && !first.size && !second.unit),
    unit: main.unit ?? (aside.count < 1 ? undefined : aside.unit),
  };
}

/** "Two waffles with a tablespoon of jam on each", "three coffees, each with a sugar". */
function forEachOne(part, at, parts) {
  if (part.type !== 'food' || !part.amount) return part;
  const hostAt = foodBefore(at, parts);
  const says = (pattern, some) => pattern.test(some.flatMap(({ terms }) => terms).join(' '));
  const isForEach =
    says(/each with/, parts.slice(hostAt + 1, at)) ||
    says(/^[oi]n each/, parts.slice(at + 1, at + 3));
  const times = isForEach && !isExact(parts[hostAt]?.amount) && parts[hostAt]?.amount?.count;
  return times
    ? { ...part, amount: { ...part.amount, count: (part.amount.count ?? 1) * times } }
    : part;
}

/** The same parts, with an `amount` on each food that has one, and those amounts marked `isUsed`. */
export function paired(parts, text) {
  const result = parts.map((part) => ({ ...part }));
  for (const { at, to } of cheapestPairs(parts)) {
    const { start, end, isPlural } = parts[at];
    const isEach = parts[at + 1]?.terms[0] === 'each';
    const amount = { ...parts[at].amount, isEach, isPlural, start, typed: text.slice(start, end) };
    // A "yogurt cup" is the pot it comes in, and no measure.
    if (to === at - 1 && parts[at].terms.join() === 'cup') amount.unit = 'pot';
    result[at].isUsed = true;
    result[to].amount = result[to].amount ? combined(result[to].amount, amount) : amount;
    // "Two ounces each of brie and baguette."
    const alsoTheNext = isEach && to > at && parts[to + 2]?.type === 'food';
    if (alsoTheNext) result[to + 2].amount = amount;
  }
  return result.map(forEachOne);
}
