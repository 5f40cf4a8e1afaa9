// The meals that the reader learns from, one a line and model-labelled. What has no mark is talk.
//
//   [>a] [cheese sandwich] on [:rye], no [-mayo], and [grapes] [<80 g], ate [=half]
//
// [name] is a food that counts by itself, [:part] what the food before it is made of or like, and
// [-absent] what that lacks. An amount is of the next food [>], the last [<], or a whole dish [=].
import { readdirSync, readFileSync } from 'node:fs';
import { cataloguesWith } from '../../src/nutrition/catalogue.js';
import { isAQuantity, mealTokens } from '../../src/nutrition/mealText/tokens.js';
import { normalised } from '../../src/nutrition/words.js';
import { madeUpExamples } from './madeUp.js';

const FOLDER = new URL('examples/', import.meta.url);
const MARK = /\[([-:<>=]?)([^\]]+)\]|[^[]+/g;
const ROLE_BY_SIGN = {
  '': 'name',
  ':': 'part',
  '-': 'absent',
  '>': 'before',
  '<': 'after',
  '=': 'whole',
};

const isOfWords = (mark) => /name|part|absent/.test(mark?.role);

/** The mark that each token falls in. The "large" of the table's "large fries" is in that of its name. */
function marksOf(tokens, marks) {
  const markOf = ({ start, end, amount }) =>
    marks.filter((mark) => mark.start < end && start < mark.end).at(amount ? 0 : -1);
  return tokens.map((token) => {
    const ofItsName = tokens.filter(({ phrase }) => phrase === token.phrase).map(markOf);
    const mark = markOf(token);
    return (token.isInAName && mark && !isOfWords(mark) && ofItsName.find(isOfWords)) || mark;
  });
}

/** A marked-up meal as its `tokens` and the right role of each. */
function readExample(marked) {
  let text = '';
  const marks = [];
  for (const [all, sign, inside] of normalised(marked.replaceAll('\\n', '\n')).matchAll(MARK)) {
    const start = text.length;
    text += inside ?? all;
    if (inside) marks.push({ role: ROLE_BY_SIGN[sign], start, end: text.length });
  }
  const tokens = mealTokens(text, cataloguesWith());
  const roles = marksOf(tokens, marks).map((mark, at, all) => {
    // "No skin" has become "skinless", which the food does not lack.
    if (mark?.role === 'absent' && tokens[at].start < mark.start) return 'part';
    if (isOfWords(mark)) return mark === all[at - 1] ? 'more' : mark.role;
    if (tokens[at].amount?.isShared) return all.slice(0, at).some(isOfWords) ? 'whole' : 'before';
    return mark && isAQuantity(tokens[at]) ? mark.role : 'talk';
  });
  return { tokens, roles };
}

export function allExamples() {
  const written = readdirSync(FOLDER).flatMap((file) =>
    readFileSync(new URL(file, FOLDER), 'utf8').trim().split('\n'),
  );
  return [...written, ...madeUpExamples()].map(readExample);
}
