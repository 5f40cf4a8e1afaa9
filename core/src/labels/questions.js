// A doubt about a reading is a question that she can settle with one tap. Each of its `answers` is
// a list of edits to the text, as `[start, end, replacement]`, so an answered list is only text.
import { loneBrackets } from './brackets.js';
import { sugarThatWarnsAt } from './findings.js';
import { gapQuestions } from './gapQuestions.js';
import { namesSetAside } from './setAside.js';
import { endOf, quote } from './tokens.js';
import { wordQuestions } from './wordQuestions.js';
import { listed } from './zones.js';

const outsideQuestions = ({ text, tokens, mentions }) =>
  namesSetAside(tokens, mentions).map(({ from, to }) => {
    const [read, span] = [
      quote(text, tokens.slice(from, to + 1)),
      [tokens[from].start, endOf(tokens[to])],
    ];
    const list = listed(tokens).filter(({ kind }) => kind);
    const before = list.findLast(({ start }) => start < span[0]);
    const addition = before
      ? [endOf(before), endOf(before), `, ${read}`]
      : [list[0].start, list[0].start, `${read}, `];
    const removal = [...span, ''];
    return { kind: 'outside', span, read, answers: { yes: [addition, removal], no: [removal] } };
  });

function bracketQuestions({ text, tokens, placed }) {
  const sugar = sugarThatWarnsAt(placed, 'placeIfBracketed');
  if (!sugar) return [];
  const { unclosed, unopened, lost } = loneBrackets(tokens);
  const list = listed(tokens).filter(({ mark }) => mark !== 'stop');
  const [afterFirst, afterLast] = [endOf(list[0]), endOf(list.at(-1))];
  const putBefore = (mark) => (at) => [endOf(tokens[at - 1]), tokens[at].start, mark];
  const unmatched = unopened.length - lost.length;
  const yes = [
    ...lost.map(putBefore(' (')),
    [afterFirst, afterFirst, ' ('.repeat(Math.max(0, unmatched))],
    [afterLast, afterLast, ')'.repeat(unclosed.length + Math.max(0, -unmatched))],
  ];
  const no = [
    ...lost.map(putBefore(', ')),
    ...[...unclosed, ...unopened].map((at) => [tokens[at].start, tokens[at].end, ' ']),
  ];
  return {
    kind: 'bracket',
    span: sugar.span,
    read: text.slice(...sugar.span),
    answers: { yes, no },
  };
}

/** What stands between a parsed text and a whole reading. Each has a `kind`, and quotes what was `read`. */
export const questionsAbout = (parsed) =>
  [wordQuestions, outsideQuestions, bracketQuestions, gapQuestions].flatMap((ask) => ask(parsed));

/** The text after these edits, such as one of a question's answers. */
export const applyEdits = (text, edits) =>
  [...edits]
    .sort((a, b) => b[0] - a[0] || b[1] - a[1])
    .reduce((edited, [start, end, put]) => edited.slice(0, start) + put + edited.slice(end), text)
    .replace(/ {2,}/g, ' ')
    .trim();
