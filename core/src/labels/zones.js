import { ASIDES, DENIALS, NEGATIONS, NOT_DENIALS } from './lexicon/cues.js';
import { once } from './once.js';
import { indexPhrases, phraseAt, phrasesMeaning } from './phrases.js';
import { commasIn, isForeign, isLegible, readsLikeFood } from './wording.js';

const cues = once(() =>
  indexPhrases([
    ...phrasesMeaning(DENIALS, { zone: 'denied' }),
    ...phrasesMeaning(NEGATIONS, { zone: 'denied', isBrief: true }),
    ...phrasesMeaning(NOT_DENIALS, {}),
    ...phrasesMeaning(ASIDES, { zone: 'aside' }),
  ]),
);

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
const UNITS = /^(?:\d*(?:g|mg|mcg|kj|kcal))$/;
const NUTRIENTS = new Set([
  'energy',
  'fat',
  'protein',
  'sugar',
  'sodium',
  'salt',
  'fiber',
  'cholesterol',
  'carbohydrate',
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

function sentencesOf(tokens) {
  const sentences = [{ tokens: [] }];
  tokens.forEach((token, at) => {
    if (isHeading(tokens, at))
      return sentences.push({
        heading: token,
        hasColon: tokens[at + 1]?.mark === 'colon',
        tokens: [],
      });
    const sentence = sentences.at(-1);
    if (sentence.tokens.length === 0 && token.mark && token.mark !== 'open') return;
    sentence.tokens.push(token);
    if (token.mark === 'stop') sentences.push({ tokens: [] });
  });
  return sentences.filter((sentence) => sentence.tokens.length > 0);
}

function isPanelRow(tokens, at) {
  if (!NUTRIENTS.has(tokens[at].stem)) return false;
  const [amount, unit] = tokens.slice(at + 1, at + 4).filter(({ mark }) => mark !== 'colon');
  return amount?.kind === 'number' && (UNITS.test(amount.stem) || UNITS.test(unit?.stem));
}

function cueAt(tokens, at, isPanel) {
  if (isPanel && isPanelRow(tokens, at)) return { zone: 'aside' };
  const isNumbering = tokens[at].stem === 'no' && tokens[at + 1]?.kind === 'number';
  return isNumbering ? undefined : phraseAt(cues(), tokens, at);
}

const isPlainlyAList = (tokens) => commasIn(tokens) > 2 && readsLikeFood(tokens);

/** The cue at each token. Stray words from a neighbouring panel do not stop a list that goes on. */
function cuesIn(tokens) {
  const isPanel = tokens.filter((_, at) => isPanelRow(tokens, at)).length > 2;
  const found = [];
  for (let at = tokens.length - 1, next = tokens.length; at >= 0; at--) {
    const cue = cueAt(tokens, at, isPanel);
    if (!cue?.zone) continue;
    const isStray =
      cue.zone === 'aside' &&
      !tokens[at].stem.startsWith('allerg') &&
      isPlainlyAList(tokens.slice(at, next));
    found[at] = isStray ? { zone: 'list' } : cue;
    next = at;
  }
  return found;
}

/** A note runs to the end of its sentence or bracket; one that interrupts a list, to the comma. */
function markNotes({ tokens }, opensList) {
  const found = cuesIn(tokens);
  let depth = 0;
  let note = null;
  return tokens.map((token, at) => {
    if (token.mark === 'open') depth++;
    if (token.mark === 'close') depth--;
    const endsItem = ['comma', 'semicolon', 'open', 'colon'].includes(token.mark);
    if (note && (depth < note.depth || (note.isBrief && endsItem) || at > note.last)) note = null;

    const cue = note?.zone === 'denied' ? undefined : found[at];
    if (cue?.zone === 'list') note = null;
    else if (cue) {
      const isBrief = cue.isBrief && !note && (at > 0 || opensList);
      // "Non-GMO cane sugar" denies only the word after it.
      const last = token.stem === 'non' && !note ? at + 1 : Infinity;
      note = { zone: cue.zone, depth: note?.depth ?? depth, isBrief, last };
    }
    return { ...token, zone: note?.zone ?? 'list' };
  });
}

export const listed = (tokens) => tokens.filter(({ zone }) => zone === 'list');

const isAllergenLine = (tokens) => tokens[0].stem === 'contain';

function firstOfTheList(sentences) {
  const owns = sentences.map((sentence) => listed(markNotes(sentence, false)));
  const isHeaded = ({ heading, hasColon }, at) => heading && (hasColon || readsLikeFood(owns[at]));
  const isListLike = ({ tokens }, at) =>
    readsLikeFood(owns[at]) || commasIn(owns[at]) > 1 || tokens.some(({ mark }) => mark === 'open');
  // Of a pack's lists in several languages, the English one is judged.
  const isEnglish = (at) => !isForeign(owns[at]);
  const opens = sentences.some((sentence, at) => isHeaded(sentence, at) && isEnglish(at))
    ? (sentence, at) => isEnglish(at) && (isHeaded(sentence, at) || isPlainlyAList(owns[at]))
    : (sentence, at) => isHeaded(sentence, at) || isListLike(sentence, at);
  return Math.max(0, sentences.findIndex(opens));
}

/**
 * Finds the ingredient list among a pack's print. Gives its `heading`, if it has one, and the
 * tokens from its start on, each with a `zone`: 'list'; 'denied' for claims and traces, which are
 * not in the food; or 'aside' for other print, where only an additive's name still means something.
 */
export function markZones(allTokens) {
  const sentences = sentencesOf(allTokens);
  const first = firstOfTheList(sentences);

  let hasEnded = false;
  const tokens = sentences.slice(first).flatMap((sentence, index) => {
    const opensList = index === 0 || Boolean(sentence.heading);
    const marked = markNotes(sentence, opensList);
    const own = listed(marked);
    const goesOn = hasEnded
      ? isPlainlyAList(own) || (commasIn(own) > 0 && isLegible(own) && !isAllergenLine(own))
      : readsLikeFood(own) || commasIn(own) > 2;
    const belongs = index === 0 || (!isForeign(own) && (sentence.hasColon || goesOn));
    hasEnded = belongs ? marked.at(-1).zone !== 'list' : hasEnded || marked.length > 3;
    return belongs
      ? marked
      : marked.map((token) => (token.zone === 'list' ? { ...token, zone: 'aside' } : token));
  });
  return { heading: sentences[first]?.heading, tokens };
}
