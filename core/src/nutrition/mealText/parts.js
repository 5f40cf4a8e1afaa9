// Stage 3: lines the foods up with the amounts, energies and unread words between them.
import { foodCalled, titleOf } from '../catalogue.js';
import { CHAINS } from '../lexicon/chains.js';
import { SENSES } from '../lexicon/foodWords.js';
import { UNITS } from '../lexicon/units.js';
import { isEnglishWord } from '../spelling.js';
import { isCjk } from '../words.js';

// Past the first a match is a guess, and past the second she has not said what the food is.
const MAX_SURE_COST = 0.6;
const MAX_LIKELY_COST = 1.15;
const CUE_DISTANCE = 4;
// Of two links side by side, as in ", with" and ":\n", the later in this list holds.
const LINK_ORDER = ['', 'and', 'comma', 'line', 'with', 'colon', 'stop'];

/**
 * A lone word that is only a part of some name ("bliss" of bliss ball) is not that food. Nor is a
 * loose or mended match beside a strange word, which is likelier part of a name that the table lacks.
 */
function isLikely({ cost, tokens: own }, tokens) {
  const beside = [tokens[tokens.indexOf(own[0]) - 1], tokens[tokens.indexOf(own.at(-1)) + 1]];
  const isLoose = cost > MAX_SURE_COST || own.some(({ isCorrected }) => isCorrected);
  const [{ term, phrase }] = own;
  const isAFragment =
    own.length === 1 &&
    !phrase &&
    cost > (term.length > 4 && !isEnglishWord(term) ? MAX_LIKELY_COST : MAX_SURE_COST);
  return !isAFragment && !(isLoose && beside.some((token) => token?.role === 'unknown'));
}

function foodPart({ name, cost, tokens: own, isSignature }, tokens) {
  const terms = own.map(({ term }) => term);
  const nouns = own.filter(({ role }) => role === 'food').map(({ term }) => term);
  const at = tokens.indexOf(own[0]);
  const near = tokens.slice(Math.max(0, at - CUE_DISTANCE), at + own.length + CUE_DISTANCE);
  const beside = [tokens[at - (tokens[at - 1]?.term === 'of' ? 2 : 1)], tokens[at + own.length]];
  const cues = [...near.map(({ term }) => term), ...beside.map((token) => token?.amount?.unit)];
  const said = terms.join(' ');
  const sense =
    !name.food().own &&
    !CHAINS.has(name.terms[0]) &&
    SENSES.find((each) => each.said === said && cues.some(each.cues.has, each.cues));
  const food = sense ? foodCalled(sense.meant) : name.food();
  return {
    type: 'food',
    food,
    title: sense ? food.name : titleOf(name),
    keepsTypedWords: isSignature || (isCjk(said) && own.length === 1),
    isBrand: (name.written > 0 ? /^[A-Z]/ : /.[A-Z]/).test(food.names[name.written] ?? ''),
    terms,
    nouns,
    head: nouns.at(-1),
    countsEggs: terms[0] === 'egg',
    nameStart: own[0].start,
    nameTerms: name.terms.filter((_, place) => name.costs[place] > 0),
    nameEnd: own.at(-1).end,
    end: own.at(-1).end,
    isPlural: own.findLast(({ role }) => role === 'food')?.isPlural,
    isGuess: !sense && cost > MAX_SURE_COST,
    isCorrected: own.some(({ isCorrected }) => isCorrected),
  };
}

function otherPart(token) {
  const { role, term, amount, energy, isPlural, isBeforeOf } = token;
  if (role === 'energy') return { type: 'energy', energy };
  if (role === 'unknown' || token.mayBeAName || (role === 'food' && !token.isTalk))
    return { type: 'unread' };
  if (role !== 'amount' && role !== 'measure') return undefined;
  const said = amount ?? (UNITS.has(term) ? { unit: term } : { size: term });
  const typed = { start: token.start, end: token.end };
  return {
    type: 'amount',
    amount: { ...said, ...typed, isPlural, isBeforeOf },
    isEach: token.isBeforeEach,
  };
}

/** "A lovely big bowl" is one amount, and two strange words are one phrase. */
function merged(last, part) {
  if (!last || part.link || part.type !== last.type) return false;
  if (part.type === 'unread' && part.lead.length > 1) return false;
  const addsToAmount =
    part.type === 'amount' && part.amount.count === undefined && !last.amount.unit;
  if (addsToAmount) last.amount = { ...last.amount, ...part.amount, start: last.start };
  else if (part.type !== 'unread') return false;
  last.end = part.end;
  return true;
}

/**
 * The parts of a meal in order, each of `type` food, amount, energy or unread. A part has the `link`
 * and the `joiner` before it, the unmatched terms that `lead` up to it, and those `after` it.
 */
export function partsOf(tokens, matches) {
  const likely = matches.filter((match) => match.isSignature || isLikely(match, tokens));
  const matchOf = new Map(likely.flatMap((match) => match.tokens.map((token) => [token, match])));
  const parts = [];
  let [link, joiner, loose] = ['', '', []];
  const leaveLoose = () =>
    parts.findLast(({ type }) => type === 'food')?.after.push(...loose.splice(0));

  tokens.forEach((token, at) => {
    const [match, last] = [matchOf.get(token), parts.at(-1)];
    const isInsideAName =
      token.start < last?.end && last.type === 'food' && token.role !== 'amount';
    if (match ? match.tokens[0] !== token : isInsideAName) {
      if (!match && !token.link) last.lead.push(token.term);
      last.innerLink ??= token.link;
    } else if (token.link) {
      const isWeaker = LINK_ORDER.indexOf(token.link) < LINK_ORDER.indexOf(link);
      if (!isWeaker || (link !== 'stop' && !tokens[at - 1].link))
        [link, joiner] = [token.term === ')' ? 'stop' : token.link, token.term];
      leaveLoose();
      loose = [];
    } else {
      const found = match ? foodPart(match, tokens) : otherPart(token);
      if (!found) {
        loose.push(token.term);
        if (token.term[0] === '-') leaveLoose();
        // "A light lunch of sushi" is neither one piece nor a light one.
        if (token.term === 'of' && tokens[at - 1]?.role === 'chatter' && !link) {
          if (last?.type === 'amount' && last.amount.isArticle && !last.amount.unit)
            ({ link, joiner } = parts.pop());
          loose = [];
        }
        // "And I had" starts afresh.
        if (token.term === 'i') link = 'stop';
        return;
      }
      const { start, end } = token;
      const part = { start, end, link, joiner, lead: loose, after: [], ...found };
      if (!merged(last, part)) parts.push(part);
      [link, joiner, loose] = ['', '', []];
    }
  });
  leaveLoose();
  return parts;
}
