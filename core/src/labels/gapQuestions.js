import { groups } from 'd3-array';
import { sugarThatWarnsAt } from './findings.js';
import { itemsOf } from './items.js';
import { endOf, GAP, quote } from './tokens.js';
import { listed } from './zones.js';

const HEADING = 'Ingredients: ';
const SIGNS_OF_A_LIST = new Set(['water', 'salt', 'oil', 'flour', 'starch', 'acid', '(', '[', '%']);
// Far more than are ever asked about, so the rest need no words.
const MAX_GAPS = 12;
const MAX_QUOTED_WORDS = 3;

/** The runs of words that can tell her a place on the pack, which a bare percentage cannot. */
const namesAmong = (tokens) =>
  itemsOf(listed(tokens))
    .map(({ words }) => words)
    .filter((words) => words.some(({ stem }) => /[a-z]{3}|\d{3}/.test(stem) && stem !== 'iii'));
const firstName = (tokens) => namesAmong(tokens)[0]?.slice(0, MAX_QUOTED_WORDS);
const lastName = (tokens) => namesAmong(tokens).at(-1)?.slice(-MAX_QUOTED_WORDS);

function breaksOff(list, text) {
  const last = list.at(-1);
  const lastBracket = list.findLast(({ mark }) => mark === 'open' || mark === 'close');
  const isLeftOpen =
    lastBracket?.mark === 'open' || last.mark === 'colon' || ['and', 'of'].includes(last.stem);
  return last.mark !== 'stop' && isLeftOpen && !/\w/.test(text.slice(endOf(last)));
}

/** In "Oats, nuts and raisins. Sugar, …" the first sentence may only describe the product. */
function mayOpenWithADescription(list, placed) {
  const sugar = sugarThatWarnsAt(placed, 'placeInSentence');
  const before = sugar && list.filter(({ start }) => start < sugar.sentenceStart);
  return before && before.filter(({ stem }) => SIGNS_OF_A_LIST.has(stem)).length < 2;
}

/** Asks whether the list starts, runs on and ends where it seems to, wherever that was not seen. */
export function gapQuestions({ text, heading, tokens, gaps, placed }) {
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
  const nameBefore = (gap) => lastName(tokens.filter(({ start }) => start < gap.start)) ?? first;
  const inside = gaps.slice(atStart.length, gaps.length - atEnd.length).slice(0, MAX_GAPS);
  const questions = groups(inside, (gap) => nameBefore(gap).at(-1).start).map(([, own]) => ({
    kind: 'gap',
    read: quote(text, nameBefore(own[0])),
    next: quote(text, firstName(tokens.filter(({ start }) => start > own[0].start)) ?? last),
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
