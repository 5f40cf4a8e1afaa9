import { ADDITIVES } from './lexicon/additives/index.js';
import { JOB_NAMES, LOOKALIKES } from './lexicon/cues.js';
import { SUGARS } from './lexicon/sugars.js';
import { once } from './once.js';
import { indexPhrases, phraseAt, phrasesMeaning } from './phrases.js';

const names = once(() =>
  indexPhrases([
    ...[...ADDITIVES, ...SUGARS].flatMap((substance) =>
      substance.phrases.map((phrase) => ({ ...phrase, substance })),
    ),
    ...Object.entries(JOB_NAMES).flatMap(([job, wording]) => phrasesMeaning(wording, { job })),
    ...phrasesMeaning(LOOKALIKES, {}),
  ]),
);

const BEFORE_A_PURPOSE = new Set([
  '(',
  '[',
  'for',
  'as',
  'a',
  'an',
  'added',
  'to',
  'natural',
  'vegetable',
  'food',
  'extract',
  'anti',
]);
const NOT_A_SUGAR_AFTER = new Set(['reduced', 'low', 'les', 'total']);

/** The name of a substance, a job or a look-alike food that starts at token `at`. */
export const nameAt = (tokens, at) => phraseAt(names(), tokens, at);

/** A word that borrows the rest of its name: the "malic" of "malic and lactic acids". */
export function sharedNameAt(tokens, at) {
  if (tokens[at + 1]?.stem !== 'and') return undefined;
  const other = nameAt(tokens, at + 2);
  if (!other?.substance) return undefined;
  const name = nameAt([tokens[at], ...tokens.slice(at + 3, at + 2 + other.words.length)], 0);
  return name?.substance && name.words.length > 1
    ? { ...name, words: name.words.slice(0, 1) }
    : undefined;
}

/** The job that a US label gives after the name: "turmeric (for color)". */
function jobAfter(tokens, end) {
  let at = end;
  while (at < end + 4 && BEFORE_A_PURPOSE.has(tokens[at]?.stem)) at++;
  return nameAt(tokens, at)?.job;
}

/** Whether the name at `at` means its substance here, given the job that the label has stated. */
export function meansSubstance({ substance, needs, words }, tokens, at, jobBefore) {
  const end = at + words.length;
  const after = tokens[end]?.stem;
  if (after === 'free' && tokens[end + 1]?.stem !== 'range') return false;

  const job = jobAfter(tokens, end) ?? jobBefore;
  if (substance.category === 'hidden_sugar') {
    const isOnlyATaste =
      /^flavor/.test(after) && !tokens[end].startsLine && substance.name !== 'Sugar';
    const isOnlyAColour = substance.canColour && job === 'colour';
    return (
      tokens[at].zone === 'list' &&
      !isOnlyATaste &&
      !isOnlyAColour &&
      !(NOT_A_SUGAR_AFTER.has(tokens[at - 1]?.stem) && tokens[at - 2]?.stem !== 'or')
    );
  }
  if (needs === 'ownJob') return job === substance.job;
  if (needs === 'anyJob') return Boolean(job) && job !== 'nutrient';
  return !(job === 'nutrient' && /^e(?:30\d|160a)$/.test(substance.code));
}
