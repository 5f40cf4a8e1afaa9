// Sets aside the words that must not come between her foods, or be counted among them.
import { CHATTER, OF_ADDING, OF_EATING } from '../lexicon/chatter.js';
import { hasAny } from '../words.js';
import { isAKindOf } from './contents.js';

const MIN_TALK = 3;

/** A food with no amount, amid talk that is not of eating: "Grandma cut fruit, so I ate a pear". */
function isOnlySpokenOf({ joiner, lead, after, isTalk }, isFirst, [next]) {
  const isEaten = hasAny(OF_EATING, [...lead.slice(-5), ...after.slice(0, 2)]);
  if (isEaten || joiner === 'with' || /^(?:for|was)$/.test(lead.at(-1))) return false;
  const talk = next ? [...after, ...next.lead] : lead;
  const isSetOff = isFirst
    ? (after.length > 0 && hasAny(OF_EATING, talk)) || lead.length > 1
    : hasAny(CHATTER, lead);
  const isAdded = hasAny(OF_ADDING, [joiner, next?.joiner, ...talk]) && lead.length <= MIN_TALK;
  return isSetOff && (isTalk || (talk.length >= MIN_TALK && !isAdded));
}

/** The `eaten` parts, and the `leftovers` that she is shown as unread. */
export function withoutLeftovers(parts) {
  const [eaten, leftovers] = [[], []];
  const hasAmounts = parts.some(({ food, amount }) => food && amount);
  parts.forEach((part, at) => {
    const [{ type, food, amount, link, joiner, start, end }, next] = [part, parts[at + 1]];
    const later = parts.slice(at + 1).filter((other) => other.food);
    const isLoose =
      food &&
      !amount &&
      hasAmounts &&
      hasAny(CHATTER, [...part.lead, ...part.after, ...(next?.lead ?? [])]);
    // "I had fish for dinner, two tilapia fillets" has one fish.
    if (
      isLoose &&
      later[0]?.amount &&
      /stop|comma|colon/.test(later[0].link) &&
      isAKindOf(later[0], part)
    )
      return;
    // A strange word within a name makes its food a guess: "chicken kurozu set".
    const isInAName = type === 'unread' && !amount && next?.food && !next.link;
    if (isInAName) Object.assign(next, { link, joiner, isGuess: true });
    if (isInAName || (isLoose && isOnlySpokenOf(part, at === 0, later)))
      leftovers.push({ start, end });
    else eaten.push(part);
  });
  return { eaten, leftovers };
}
