import { TEXT_LIMITS } from '../input/index.js';
import { Problem } from '../problems/index.js';
import { findingsFrom, warningFrom } from './findings.js';
import { parseLabel } from './parse.js';
import { questionsAbout } from './questions.js';
import { isProse, isUnderstood, unrecognisedIn } from './recognition.js';
import { summarise } from './summary.js';
import { isListShaped, readsLikeFood } from './wording.js';
import { listed } from './zones.js';

/** Raise this when a change can give a saved list another verdict, so that History judges it again. */
export const JUDGE_VERSION = 3;

// Past this, another photo is quicker than answering.
const MAX_QUESTIONS = 3;

/** 'none' if the text is no list, 'foreign' if too much of it is unknown, and otherwise nothing. */
function failureOf(parsed, unrecognised) {
  const { heading, tokens, placed } = parsed;
  const list = listed(tokens);
  if (list.every(({ mark }) => mark)) return 'none';
  const isAllNumbers =
    placed.length > 0 &&
    unrecognised.length === 0 &&
    list.every(({ mark, kind, stem }) => mark || kind === 'number' || stem === 'e');
  if (isAllNumbers || isUnderstood(parsed, unrecognised)) return undefined;
  const isAList =
    heading ||
    placed.length > 0 ||
    (unrecognised.length > 0 && isListShaped(list) && !isProse(tokens));
  return isAList ? 'foreign' : 'none';
}

function readingOf(parsed, unrecognised, complete) {
  const failure = failureOf(parsed, unrecognised);
  if (failure === 'none') return { reading: failure, questions: [] };
  const questions = questionsAbout(parsed);
  if (!failure && complete && questions.length <= MAX_QUESTIONS)
    return {
      reading: questions.length + parsed.gaps.length > 0 ? 'unsure' : 'complete',
      questions,
    };
  // No answer can make this list whole, but a word may still turn out to be a finding.
  const words = questions.filter(({ kind }) => kind === 'word').slice(0, MAX_QUESTIONS);
  // Beside gaps, strange words among known foods are more likely misread than foreign.
  const isGarbled = parsed.gaps.length > 0 && readsLikeFood(listed(parsed.tokens));
  return { reading: failure && !isGarbled ? failure : 'partial', questions: words };
}

/**
 * Judges the ingredient list in `text`, giving
 * `{ verdict, reading, summary, findings, questions, unrecognised }`.
 *
 * It is not told whether the text was typed or read from a photo, so the same list always gets the
 * same answer. A reader marks its doubts in the text (GAP, UNSURE), or passes `complete: false` if
 * it cannot say where they are. `reading` is 'complete', 'unsure' (until her answers to the
 * `questions`), 'partial', 'foreign' (another language, or too much unknown) or 'none', and only a
 * complete reading can be 'friendly'. Every `span` indexes `text`.
 */
export function judgeLabel(text, { complete = true } = {}) {
  const max = TEXT_LIMITS.labelText;
  if (text.length > max) throw new Problem('textTooLong', { max });

  const parsed = parseLabel(text);
  const unknown = unrecognisedIn(parsed.tokens, parsed.mentions);
  const { reading, questions } = readingOf(parsed, unknown, complete);
  const findings = findingsFrom(parsed.placed);
  const verdict = warningFrom(findings) ?? (reading === 'complete' ? 'friendly' : null);
  const unrecognised = (reading === 'none' ? [] : unknown).map(({ from, to }) => {
    const span = [parsed.tokens[from].start, parsed.tokens[to].end];
    return { name: text.slice(...span).replace(/\s+/g, ' '), span };
  });
  const judged = { verdict, reading, findings, questions, unrecognised };
  return { ...judged, summary: summarise(judged) };
}
