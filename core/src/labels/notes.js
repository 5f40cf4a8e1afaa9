// A note is print that is no ingredient: a claim, a trace warning, advice, a panel or an address.
import {
  depthChange,
  isAllergen,
  isPlainIngredient,
  isStaple,
  isWeight,
  itemsOf,
  opensALine,
} from './items.js';
import {
  ASIDES,
  CLAIMS,
  HARD_PARTS,
  MAKERS,
  NEGATIONS,
  NOT_DENIALS,
  TRACES,
} from './lexicon/cues.js';
import { once } from './once.js';
import { indexPhrases, phraseAt, phrasesMeaning } from './phrases.js';
import { stemsOf } from './vocabulary.js';

const cues = once(() =>
  indexPhrases([
    ...phrasesMeaning(CLAIMS, { zone: 'denied', isClaim: true }),
    ...phrasesMeaning(TRACES, { zone: 'denied' }),
    ...phrasesMeaning(NEGATIONS, { zone: 'denied', isClaim: true, isBrief: true }),
    ...phrasesMeaning(NOT_DENIALS, {}),
    ...phrasesMeaning(MAKERS, { zone: 'address' }),
    ...phrasesMeaning(ASIDES, { zone: 'aside' }),
  ]),
);

const NUTRIENTS = new Set(
  'energy fat protein sugar sodium salt fiber cholesterol carbohydrate'.split(' '),
);
const IN_AN_ALLERGEN = new Set(['seed', 'bean', 'dioxide', 'brazil', 'pine', 'solid']);
const HARD_PART_STEMS = stemsOf(HARD_PARTS);
const ENDS_A_NAME = new Set(['and', 'in', 'with']);
const ENDS_A_CLAIM = new Set('but just only instead with contain use using sweetened'.split(' '));
const MIN_ROWS_IN_A_PANEL = 3;
const MIN_ITEMS_IN_A_LIST = 3;

/** Whether token `at` is a nutrient with its amount, as in "Sugars 12 g". */
export function isPanelRow(tokens, at) {
  if (!NUTRIENTS.has(tokens[at].stem)) return false;
  const next = tokens.slice(at + 1, at + 5).filter(({ mark }) => !mark);
  return isWeight(next[0]) || (next[0]?.kind === 'number' && isWeight(next[1]));
}

/** "Contains: milk, soy", as against "Contains 2% or less of salt" or "Contains: milk, sugar". */
function isAllergenLine(tokens, at) {
  const opening = tokens.slice(0, at);
  if (!tokens[at].startsLine && opening.some(({ kind }) => kind === 'food')) return false;
  const rest = tokens.slice(at + 1);
  const end = rest.findIndex((_, step) => phraseAt(cues(), rest, step));
  const foods = rest.slice(0, end < 0 ? undefined : end).filter(({ kind }) => kind === 'food');
  return (
    foods.length > 0 && foods.every((food) => isAllergen(food) || IN_AN_ALLERGEN.has(food.stem))
  );
}

/** A sentence that opens with no more than "0 g added sugar per serving". */
function isAZeroClaim(tokens) {
  const stems = tokens.map(({ stem }) => stem);
  const end = stems.findIndex((stem) => ENDS_A_CLAIM.has(stem));
  const claim = stems.slice(0, end < 0 ? undefined : end).join(' ');
  return /^0 ?(?:g|%) (?:added )?sugar(?: per(?: \w+){1,3})?\W*$/.test(claim);
}

function cuesIn(tokens) {
  const rows = tokens.map((_, at) => isPanelRow(tokens, at));
  const isPanel = rows.filter(Boolean).length >= MIN_ROWS_IN_A_PANEL;
  return tokens.map(({ stem, spelling }, at) => {
    if (rows[at] && (isPanel || spelling === 'sugars')) return { zone: 'aside' };
    if (at === 0 && isAZeroClaim(tokens)) return { zone: 'denied', isClaim: true };
    const isNumbering = stem === 'no' && tokens[at + 1]?.kind === 'number';
    const cue = isNumbering ? undefined : phraseAt(cues(), tokens, at);
    if (!cue && stem === 'contain' && isAllergenLine(tokens, at)) return { zone: 'aside' };
    return cue?.zone && cue;
  });
}

function untilBracketCloses(tokens) {
  let depth = 0;
  const end = tokens.findIndex((token) => (depth += depthChange(token)) < 0);
  return end < 0 ? tokens : tokens.slice(0, end);
}

/** Inside a list, "no" denies one name, and the "non" of "non-GMO cane sugar" one word. */
function briefLength(tokens) {
  if (tokens[0].stem === 'non') return Math.min(2, tokens.length);
  const end = tokens.findIndex(({ mark, stem }) => mark || ENDS_A_NAME.has(stem));
  return end < 0 ? tokens.length : end;
}

/** No claim goes on like "No added hormone beef, water" or "No sugar added ice cream (milk, …". */
const goesOnAsAList = (tokens) =>
  tokens.some(({ stem }) => stem === 'water') ||
  (tokens.some(({ mark }) => mark === 'open') && tokens.some(({ stem }) => isStaple(stem)));

/**
 * How far a note reaches, as indexes of `tokens`: the list goes on at `end`, and from `doubtFrom`
 * the words could as well be ingredients, so they are unclear and no longer denied. So are
 * those of a new line.
 */
function reachOf(tokens, cue, isInList) {
  const nextLine = tokens.findIndex((_, at) => opensALine(tokens, at));
  const opensAList = tokens[0].stem === 'non' || (nextLine < 0 && goesOnAsAList(tokens));
  if (cue.isBrief && (isInList || opensAList)) return { end: briefLength(tokens) };
  // "No added sugar, sweetened with aspartame" denies only the sugar.
  const turn = tokens.findIndex(
    ({ stem }, at) => at > (cue.words?.length ?? 0) && ENDS_A_CLAIM.has(stem),
  );
  if (cue.isClaim && turn > 0) return reachOf(tokens.slice(0, turn), cue, isInList);
  if (!isInList && cue.zone === 'denied' && tokens[nextLine - 1]?.isLineEnd)
    return { end: nextLine - 1 };

  const later = itemsOf(tokens).filter(({ from }) => from > (cue.words?.length ?? 0) + 1);
  const isNoAllergen = ({ words }) => !words.some(isAllergen);
  const mayBeAPanelRow = ({ words }) =>
    !isInList && cue.zone === 'aside' && words.some(({ stem }) => NUTRIENTS.has(stem));
  const ingredients = (cue.zone === 'denied' ? later : itemsOf(tokens)).filter(
    (item) => isPlainIngredient(item) && !mayBeAPanelRow(item),
  );
  const isAboutHardParts = tokens
    .slice(0, later[0]?.from)
    .some(({ stem }) => HARD_PART_STEMS.has(stem));
  const enough = isInList && (cue.zone !== 'denied' || isAboutHardParts) ? 1 : MIN_ITEMS_IN_A_LIST;
  if (!cue.isClaim && ingredients.filter(isNoAllergen).length >= enough)
    return { end: Math.max(1, ingredients[0].from) };

  // "May contain pits in syrup" warns only of the pits.
  const packedIn = tokens.findIndex(
    ({ stem }, at) => at > cue.words?.length && ['in', 'with'].includes(stem),
  );
  const doubts = [later.find(isNoAllergen)?.from, packedIn].filter((at) => at > 0);
  return { end: tokens.length, doubtFrom: isInList ? Math.min(...doubts) : Infinity };
}

/** Gives each token of a sentence its `zone`, taking all that is not in a note to be list. */
export function markNotes(tokens, isHeaded) {
  const found = cuesIn(tokens);
  const zones = [];
  while (zones.length < tokens.length) {
    const start = zones.length;
    if (!found[start]) {
      zones.push('list');
      continue;
    }
    // "This product does not contain" opens its sentence, though the cue is "not contain".
    const opensTheSentence = tokens
      .slice(0, start)
      .every(({ kind }) => kind === 'plain' && tokens[start].stem === 'not');
    const isInList = opensTheSentence ? isHeaded : !opensALine(tokens, start);
    const note = untilBracketCloses(tokens.slice(start));
    const { end, doubtFrom } = reachOf(note, found[start], isInList);
    for (let at = 0, zone; at < end; at++) {
      const isInDoubt =
        opensALine(note, at) || at === doubtFrom || (at > doubtFrom && note[at - 1].mark);
      if (isInDoubt && zone === 'denied') zone = 'unclear';
      if (zone !== 'denied') zone = found[start + at]?.zone ?? zone;
      // Inside a list, "made by" is no proof that an address follows.
      zones.push(zone === 'address' && isInList ? 'aside' : zone);
    }
  }
  return tokens.map((token, at) => ({ ...token, zone: zones[at], opensNote: Boolean(found[at]) }));
}
