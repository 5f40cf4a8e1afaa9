import { depthChange, isPlainIngredient, isUnknownWord, itemsOf, partLines } from './items.js';
import { ADDRESS_WORDS } from './lexicon/cues.js';
import { markNotes } from './notes.js';
import { stemsOf } from './vocabulary.js';
import { commasIn, isForeign, readsLikeFood } from './wording.js';

const ADDRESS_STEMS = stemsOf(ADDRESS_WORDS);
const MAX_TOKENS_TO_A_BRACKET = 8;
const BEFORE_A_MENTION = new Set([
  'see',
  'milk',
  'organic',
  'natural',
  'the',
  'of',
  'imported',
  'australian',
  'artificial',
  'following',
  'soy',
  'wheat',
  'egg',
  'food',
  'dairy',
  'quality',
  'these',
  'and',
  'with',
  'from',
]);

/** "Ingredients:" heads a list; "see ingredients in bold" only mentions one. */
function isHeading(tokens, at) {
  if (tokens[at].stem !== 'ingredient') return false;
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  if (after?.mark === 'colon') return true;
  if (
    ['comma', 'close'].includes(after?.mark) ||
    ['in', 'are', 'from', 'not', 'may', 'of'].includes(after?.stem)
  )
    return false;
  return tokens[at].startsLine || !BEFORE_A_MENTION.has(before.stem);
}

function isInsideBrackets(tokens, at) {
  let depth = 0;
  return tokens
    .slice(at, at + MAX_TOKENS_TO_A_BRACKET)
    .some((token) => (depth += depthChange(token)) < 0);
}

function sentencesOf(tokens) {
  const sentences = [{ tokens: [] }];
  tokens.forEach((token, at) => {
    const next = tokens[at + 1]?.mark;
    if (isHeading(tokens, at))
      return sentences.push({ heading: token, hasColon: next === 'colon', tokens: [] });
    const sentence = sentences.at(-1);
    if (sentence.tokens.length === 0 && token.mark && token.mark !== 'open') return;
    sentence.tokens.push(token);
    if (token.mark === 'stop' && next !== 'comma' && !isInsideBrackets(tokens, at))
      sentences.push({ tokens: [] });
  });
  return sentences
    .filter((sentence) => sentence.tokens.length > 0)
    .map((sentence) => ({
      ...sentence,
      tokens: markNotes(partLines(sentence.tokens), Boolean(sentence.heading)),
    }));
}

export const listed = (tokens) => tokens.filter(({ zone }) => zone === 'list');

const isPlainlyAList = (tokens) => commasIn(tokens) > 2 && readsLikeFood(tokens);
const isAnAddress = (tokens) => tokens.some(({ stem }) => ADDRESS_STEMS.has(stem));

function setAside(tokens) {
  const own = listed(tokens);
  const zone = (isForeign(own) && 'foreign') || (isAnAddress(own) && 'address') || 'aside';
  return tokens.map((token) => (token.zone === 'list' ? { ...token, zone } : token));
}

function firstOfTheList(sentences) {
  const owns = sentences.map((sentence) => listed(sentence.tokens));
  const isHeaded = ({ heading, hasColon }, at) => heading && (hasColon || readsLikeFood(owns[at]));
  const isListLike = (own) =>
    readsLikeFood(own) ||
    (!isAnAddress(own) && (commasIn(own) > 1 || own.some(({ mark }) => mark === 'open')));
  // Of a pack's lists in several languages, the English one is judged.
  const isEnglish = (at) => !isForeign(owns[at]);
  const opens = sentences.some((sentence, at) => isHeaded(sentence, at) && isEnglish(at))
    ? (sentence, at) => isEnglish(at) && (isHeaded(sentence, at) || isPlainlyAList(owns[at]))
    : (sentence, at) => isHeaded(sentence, at) || isListLike(owns[at]);
  return Math.max(0, sentences.findIndex(opens));
}

/** Whether a sentence with no heading carries on a list, which other print may have ended. */
function goesOn(own, hasEnded) {
  if (isAnAddress(own)) return isPlainlyAList(own);
  if (hasEnded)
    return (
      isPlainlyAList(own) ||
      (readsLikeFood(own) &&
        (commasIn(own) > 0 ? !own.some(isUnknownWord) : itemsOf(own).every(isPlainIngredient)))
    );
  const isOnlyNames = own.some(isUnknownWord) && !own.some(({ kind }) => /plain|number/.test(kind));
  return readsLikeFood(own) || commasIn(own) > 2 || isOnlyNames;
}

/**
 * Finds the ingredient list among a pack's print. Gives its `heading`, if it has one, and the
 * tokens, each with a `zone`: 'list'; 'denied' for claims and traces, which are not in the food;
 * 'unclear' where those may have ended; 'address'; 'foreign' for the list in another language; or
 * 'aside' for all other print. The first token under any heading has it as its `heading`.
 */
export function markZones(allTokens) {
  const sentences = sentencesOf(allTokens);
  const first = firstOfTheList(sentences);

  let [hasEnded, mayBeTranslated] = [false, false];
  const tokens = sentences.flatMap((sentence, at) => {
    const marked = sentence.tokens;
    if (at < first) return setAside(marked);

    const own = listed(marked);
    mayBeTranslated ||= Boolean(sentence.heading) || isPlainlyAList(own);
    const belongs =
      at === first ||
      (isForeign(own) ? !mayBeTranslated : sentence.hasColon || goesOn(own, hasEnded));
    hasEnded = belongs ? marked.at(-1).zone !== 'list' : hasEnded || marked.length > 3;
    marked[0].heading = sentence.heading;
    return belongs ? marked : setAside(marked);
  });
  return { heading: sentences[first]?.heading, tokens };
}
