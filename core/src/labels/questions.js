// A doubt about a reading is a question that she can settle with one tap. Each of its `answers` is
// a list of edits to the text, as `[start, end, replacement]`, so an answered list is only text.
import { groups } from 'd3-array';
import { loneBrackets } from './brackets.js';
import { findingsFrom, isSugar, LEADING_PLACES, warningFrom } from './findings.js';
import { itemsOf } from './items.js';
import { namesSetAside } from './setAside.js';
import { endOf, GAP, quote } from './tokens.js';
import { wordQuestions } from './wordQuestions.js';
import { listed } from './zones.js';

const HEADING = 'Ingredients: ';
const SIGNS_OF_A_LIST = new Set(['water', 'salt', 'oil', 'flour', 'starch', 'acid', '(', '[', '%']);
// More than this are too many to ask about, however many there are.
const MAX_GAPS = 12;
const MAX_QUOTED_WORDS = 3;

/** The runs of words that can tell her a place on the pack, which a bare percentage cannot. */
const namesAmong = (tokens) =>
  itemsOf(listed(tokens))
    .map(({ words }) => words)
    .filter((words) => words.some(({ stem }) => /[a-z]{3}|\d{3}/.test(stem) && stem !== 'iii'));
const firstName = (tokens) => namesAmong(tokens)[0]?.slice(0, MAX_QUOTED_WORDS);
const lastName = (tokens) => namesAmong(tokens).at(-1)?.slice(-MAX_QUOTED_WORDS);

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

function breaksOff(list, text) {
  const last = list.at(-1);
  const lastBracket = list.findLast(({ mark }) => mark === 'open' || mark === 'close');
  const isLeftOpen =
    lastBracket?.mark === 'open' || last.mark === 'colon' || ['and', 'of'].includes(last.stem);
  return last.mark !== 'stop' && isLeftOpen && !/\w/.test(text.slice(endOf(last)));
}

/** Whether the findings would warn her if each mention stood at its `otherPlace`. */
const warnsAt = (placed, otherPlace) =>
  !warningFrom(findingsFrom(placed)) &&
  placed.find((mention) => isSugar(mention.substance) && mention[otherPlace] <= LEADING_PLACES);

function bracketQuestions({ text, tokens, placed }) {
  const sugar = warnsAt(placed, 'placeIfBracketed');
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

/** In "Oats, nuts and raisins. Sugar, …" the first sentence may only describe the product. */
function mayOpenWithADescription(list, placed) {
  const sugar = warnsAt(placed, 'placeInSentence');
  const before = sugar && list.filter(({ start }) => start < sugar.sentenceStart);
  return before && before.filter(({ stem }) => SIGNS_OF_A_LIST.has(stem)).length < 2;
}

function gapQuestions({ text, heading, tokens, gaps, placed }) {
  // A row's end is kept only for the gap beside it.
  const removal = ({ start, end }) => [
    start - Number(text[start - 1] === '\n' && text[start - 2] !== GAP),
    end + Number(text[end] === '\n'),
    ' ',
  ];
  const [first, last] = [firstName(tokens), lastName(tokens)];
  if (!first) return [];

  const atStart = gaps.filter(({ start }) => start < first[0].start);
  const atEnd = gaps.filter(({ start }) => start > last.at(-1).start);
  const nameBefore = (gap) => lastName(tokens.filter(({ start }) => start < gap.start));
  const inside = gaps.slice(atStart.length, gaps.length - atEnd.length).slice(0, MAX_GAPS);
  const questions = groups(inside, (gap) => nameBefore(gap).at(-1).start).map(([, own]) => ({
    kind: 'gap',
    read: quote(text, nameBefore(own[0])),
    next: quote(text, firstName(tokens.filter(({ start }) => start > own[0].start))),
    answers: { yes: own.map(removal) },
  }));

  const list = listed(tokens).filter(({ mark }) => mark !== 'gap');
  if (atStart.length > 0 || (!heading && mayOpenWithADescription(list, placed))) {
    const { start } = list[0];
    const yes = [...atStart.map(removal), [start, start, heading ? '' : HEADING]];
    questions.unshift({ kind: 'start', read: quote(text, first), answers: { yes } });
  }
  if (atEnd.length > 0 || breaksOff(list, text)) {
    const final = list.at(-1);
    const isLeftOver = ['comma', 'semicolon', 'stop'].includes(final.mark);
    const yes = [
      [isLeftOver ? final.start : endOf(final), endOf(final), '.'],
      ...atEnd.map(removal),
    ];
    questions.push({ kind: 'end', read: quote(text, last), answers: { yes } });
  }
  return questions;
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
