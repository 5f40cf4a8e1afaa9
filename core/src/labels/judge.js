import { TEXT_LIMITS } from '../input/index.js';
import { Problem } from '../problems/index.js';
import { findingsFrom } from './findings.js';
import { findMentions } from './mentions.js';
import { placeMentions } from './places.js';
import { summarise } from './summary.js';
import { tokenise } from './tokens.js';
import { commasIn, isLegible, isListShaped } from './wording.js';
import { listed, markZones } from './zones.js';

/** With no commas to part them, she has typed one ingredient a line. */
function partLines(tokens) {
  if (commasIn(listed(tokens)) > 0) return tokens;
  return tokens.flatMap((token, at) =>
    at > 0 && token.startsLine ? [{ stem: ',', mark: 'comma', zone: token.zone }, token] : [token],
  );
}

function breaksOff(list, text) {
  const last = list.at(-1);
  const lastBracket = list.filter(({ mark }) => mark === 'open' || mark === 'close').at(-1);
  const endsTheText = !/\w/.test(text.slice(last.end));
  const isLeftOpen =
    last.mark !== 'stop' &&
    (lastBracket?.mark === 'open' || last.mark === 'colon' || ['and', 'of'].includes(last.stem));
  return endsTheText && (isLeftOpen || /(?:\.\.\.|…)$/.test(text.trimEnd()));
}

function readingOf({ heading, tokens }, mentions, text, complete) {
  const list = listed(tokens);
  const isAllNumbers =
    mentions.length > 0 &&
    list.length > 0 &&
    list.every(({ mark, kind, stem }) => mark || kind === 'number' || stem === 'e');
  if (isAllNumbers || isLegible(list))
    return complete && !breaksOff(list, text) ? 'complete' : 'partial';
  const namesAnAdditive = mentions.some(({ substance }) => substance.category === 'additive');
  return (heading && list.length > 0) || namesAnAdditive || isListShaped(list) ? 'foreign' : 'none';
}

function verdictOf(findings, reading) {
  if (findings.some(({ risk }) => risk === 'high')) return 'avoid';
  if (findings.some(({ risk }) => risk === 'medium')) return 'caution';
  return reading === 'complete' ? 'friendly' : null;
}

/**
 * Judges the ingredient list in `text`, giving `{ verdict, reading, summary, findings }`.
 *
 * It is not told whether the text was typed or read from a photo, so the same list always gets the
 * same answer. Pass `complete: false` when the reader saw only part of the list. `reading` is
 * 'complete', 'partial', 'foreign' (another language, or too garbled) or 'none', and only a
 * complete reading can be 'friendly'. A finding's `spans` index `text`.
 */
export function judgeLabel(text, { complete = true } = {}) {
  const max = TEXT_LIMITS.labelText;
  if (text.length > max) throw new Problem('textTooLong', { max });

  const print = markZones(tokenise(text));
  const tokens = partLines(print.tokens);
  const mentions = findMentions(tokens);
  const reading = readingOf(print, mentions, text, complete);
  const findings = reading === 'none' ? [] : findingsFrom(placeMentions(tokens, mentions));
  const verdict = verdictOf(findings, reading);
  return { verdict, reading, summary: summarise({ verdict, reading, findings }), findings };
}
