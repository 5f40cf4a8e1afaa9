import { isAllergen, isSeparator } from './items.js';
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
const TASTES = new Set([
  'honey',
  'maple',
  'golden',
  'brown',
  'treacle',
  'caramel',
  'toffee',
  'butterscotch',
]);
const NUTRIENT_CODES = /^e(?:30\d|160a)$/;
const NOT_A_SUGAR_AFTER = new Set(['reduced', 'low', 'les', 'total']);
const NOT_SWEETENED = new Set(['unsweetened', 'free', 'stevia', 'artificially']);
const MAX_TOKENS_IN_A_NAME = 14;

/** The name of a substance, a job or a look-alike food that starts at token `at`. */
export const nameAt = (tokens, at) => phraseAt(names(), tokens, at);

export const substanceNamed = (stems) =>
  nameAt(
    stems.map((stem) => ({ stem })),
    0,
  )?.substance;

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

/** "Vitamin C" names a substance, but it also says why the name beside it is there. */
export const jobAt = (tokens, at) =>
  tokens[at]?.stem === 'vitamin' ? 'nutrient' : nameAt(tokens, at)?.job;

/** The job that a US label gives after the name: "turmeric (for color)". */
function jobAfter(tokens, end) {
  let at = end;
  while (at < end + 4 && BEFORE_A_PURPOSE.has(tokens[at]?.stem)) at++;
  return jobAt(tokens, at);
}

/** Whether parts follow the name that ends before token `end`. A percentage or an allergen is none. */
function listsItsParts(tokens, end) {
  let [isInside, isBehind] = [false, false];
  for (const token of tokens.slice(end, end + MAX_TOKENS_IN_A_NAME)) {
    if (['open', 'colon'].includes(token.mark) || /^contain/.test(token.stem)) isInside = true;
    else if (token.mark === 'close' && isInside) isInside = false;
    else if (isInside && token.kind === 'food' && !isAllergen(token)) return !isBehind;
    else if (!isInside)
      isBehind ||=
        isSeparator(token) || ['close', 'stop'].includes(token.mark) || token.stem === 'and';
  }
  return false;
}

/** The ketchup of "tomatoes (148 g per 100 g of ketchup)" is the product, and no part of it. */
const isTheProduct = (tokens, at) =>
  /\b(?:per|make) 100 ?(?:g|ml)(?: (?!and|with)\w+){0,2}$/.test(
    tokens
      .slice(Math.max(0, at - 5), at)
      .map(({ stem }) => stem)
      .join(' '),
  );

function meansSweetened(tokens, at, end) {
  const isOnlyATaste = tokens
    .slice(end, end + 2)
    .some(({ stem }, step) => /^flavor/.test(stem) && !tokens[end + step - 1].mark);
  return (
    tokens[at].zone === 'list' &&
    !isOnlyATaste &&
    !isTheProduct(tokens, at) &&
    !['with', 'only'].includes(tokens[end]?.stem) &&
    !(NOT_SWEETENED.has(tokens[at - 1]?.stem) && !isAllergen(tokens[at - 2] ?? {})) &&
    !listsItsParts(tokens, end)
  );
}

function meansSugar({ canColour, mayBeAFood, isSweetened }, tokens, at, end, job) {
  if (isSweetened) return meansSweetened(tokens, at, end);
  const after = tokens[end];
  const isAClaim = NOT_A_SUGAR_AFTER.has(tokens[at - 1]?.stem) && tokens[at - 2]?.stem !== 'or';
  const isATaste = TASTES.has(tokens[at].stem) && /^flavor/.test(after?.stem);
  const isAColour = canColour && job === 'colour';
  // "Caramel (sugar, cream)" lists its own sugars, and "caramel wafer" is not one.
  const isAFood = mayBeAFood && (after?.kind === 'food' || listsItsParts(tokens, end));
  return !isAClaim && !isATaste && !isAColour && !isAFood;
}

/** The substance that the name at `at` means here, if any, given the job the label has stated. */
export function substanceMeant({ substance, needs, words, otherwise }, tokens, at, jobBefore) {
  const end = at + words.length;
  if (tokens[end]?.stem === 'free' && !['range', 'from'].includes(tokens[end + 1]?.stem))
    return undefined;

  const jobs = [jobAfter(tokens, end), jobBefore].filter(Boolean);
  const job = jobs.find((stated) => stated !== 'nutrient') ?? jobs[0];
  let isMeant = !(job === 'nutrient' && NUTRIENT_CODES.test(substance.code));
  if (substance.category === 'hidden_sugar') isMeant = meansSugar(substance, tokens, at, end, job);
  else if (needs === 'ownJob') isMeant = job === substance.job;
  else if (needs === 'anyJob') isMeant = Boolean(job) && job !== 'nutrient';

  if (isMeant) return substance;
  return otherwise?.substance && substanceMeant(otherwise, tokens, at, jobBefore);
}
