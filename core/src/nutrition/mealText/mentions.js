// Stage 3: gathers the words of each food that she mentions, and gives it its amount and energy.
import { NEGATIONS } from '../lexicon/chatter.js';
import { hasAny, termSet } from '../words.js';
import { amountOf, combined, isExact, isStated } from './amounts.js';

const OF_WHAT_SHE_LEFT = termSet('left saved gave binned');
// "400 kcal (1,674 kJ)" is one energy.
const SAME_ENERGY = 0.05;

/** The last dish, with its parts and all that it came with. */
function lastDish(mentions) {
  const opens = ({ role, link, amount }) =>
    role === 'name' && link !== 'with' && (amount || link !== 'and');
  return mentions.slice(Math.max(0, mentions.findLastIndex(opens)));
}

/** Gives an amount that follows its food to the first of its `owners`, or a share to all, if it can. */
function giveAmount(amount, owners, { talk, link }) {
  const [[first], { count, unit, isShared }] = [owners, amount];
  const said = first.amount?.isShared ? undefined : first.amount;
  const eaten = count < 1 && hasAny(OF_WHAT_SHE_LEFT, talk.slice(-2)) ? 1 - count : count;
  // "A banana and a half", "toast, then another slice".
  const isMore = count && (talk.includes('extra') || (link === 'and' && talk.length === 0));
  if (isMore && (isExact(said) || isExact(amount)) && said?.unit !== unit) return false;
  const isForAll = owners.length > 1 && owners.at(-1).role === 'name';
  const isAShare = count < 1 && !unit && (said || isForAll);
  if (isMore) first.amount = { ...amount, ...said, count: (said?.count ?? 1) + count };
  else if (!isAShare) first.amount = combined(said, { ...amount, count: eaten });
  // "Shared" is only a guess at her share, so what she says of it outranks that.
  else if (!(isShared && said?.count < 1)) for (const owner of owners) owner.share = eaten;
  return true;
}

/** Gives a quantity to the foods before it, and says whether any could take it. */
function giveBack(token, mentions, ahead) {
  const owners = token.role === 'whole' ? lastDish(mentions) : mentions.slice(-1);
  const isAnother = Math.abs(owners[0]?.energy?.energy.kcal / token.energy?.kcal - 1) > SAME_ENERGY;
  if (owners.length === 0 || isAnother) return false;
  if (!token.energy) return giveAmount(amountOf(token), owners, ahead);
  for (const owner of owners) owner.energy ??= token;
  return true;
}

/** "Toast with jam, and another with honey" leaves its dish unsaid the second time. */
function oneMore(token, { link, talk }, mentions) {
  if (!token.amount || isExact(token.amount) || token.nextTerm !== 'with') return undefined;
  const [dish] = lastDish(mentions);
  const isNew = /and|comma|stop/.test(link) && talk.every((term) => /^(?:extra|other)$/.test(term));
  if (!dish || !isNew || dish.amount?.count > 1) return undefined;
  return {
    words: dish.words.map((word) => ({ ...word })),
    amount: { unit: dish.amount?.unit, ...amountOf(token) },
  };
}

/** What a food lacks is a detail of it, such as "-cheese". A "no" reaches as far as the next link. */
function withAbsences(words) {
  let isAbsent;
  return words.flatMap((word) => {
    const goesOn = word.role === 'more' && (!word.link || word.joiners.includes('or'));
    isAbsent = word.role === 'absent' || NEGATIONS.has(word.term) || (isAbsent && goesOn);
    if (NEGATIONS.has(word.term)) return [];
    return isAbsent ? { ...word, kind: 'detail', term: `-${word.term}` } : word;
  });
}

/**
 * Each mention is a `name` or a `part`, with its `words`, the `link` and the `talk` before it, and
 * any `amount`, `share` and `energy`. A quantity that no food takes is a mention with no words.
 */
export function mentionsOf(tokens) {
  const mentions = [];
  const nothingYet = () => ({ role: 'name', words: [], talk: [] });
  let ahead = nothingYet();
  for (const token of tokens) {
    const { term, link, joiners, energy, start, end } = token;
    // The comma of "two cups of sweet, juicy melon" divides nothing.
    if (link && !ahead.amount && ahead.link !== 'stop') Object.assign(ahead, { link, joiners });
    const again = oneMore(token, ahead, mentions);
    const role = again ? 'name' : token.role;
    if (again) mentions.push({ ...ahead, start, ...again });
    else if (role === 'talk') ahead.talk.push(term);
    else if (/name|part/.test(role)) mentions.push({ start, ...ahead, role, words: [token] });
    else if (/more|absent/.test(role)) mentions.at(-1).words.push(token);
    else if (role === 'before' || !giveBack(token, mentions, ahead)) {
      const said = energy ? { energy: token } : { amount: combined(ahead.amount, amountOf(token)) };
      ahead = { start, ...ahead, ...said, end };
      if (role !== 'before') mentions.push(ahead);
    }
    if (role !== 'talk' && role !== 'before') [mentions.at(-1).end, ahead] = [end, nothingYet()];
  }
  if (ahead.energy || isStated(ahead.amount)) mentions.push(ahead);
  return mentions.map((mention) => ({ ...mention, words: withAbsences(mention.words) }));
}
