import { legibilityOf, wordsIn } from '@demilune/core/labels';
import { coincide, evidenceIn } from '../../ocr/lines.js';
import { sum } from '../../ocr/statistics.js';
import { confidenceOf } from './spell.js';

export const legibilityOfLines = (lines) => sum(lines, ({ text }) => legibilityOf(text));

const scoreOf = (lines) => legibilityOfLines(lines) + evidenceIn(lines) / 3;

function sliceOf(line, from, to) {
  const [text, glyphs] = [line.text, line.glyphs].map((part) => part.slice(from, to));
  return { text, glyphs, confidence: confidenceOf({ text, glyphs }) };
}

/** Where both readings of a line begin the same word at the same place, as an index into each. */
function sharedStarts(ours, theirs) {
  const letterAt = ({ text }, at) => text[at].toLowerCase();
  const tolerance = 0.6 / ours.text.length;
  const others = wordsIn(theirs.text).slice(1);
  return wordsIn(ours.text)
    .slice(1)
    .flatMap(({ start }) => {
      const twin = others.find(
        (word) =>
          letterAt(theirs, word.start) === letterAt(ours, start) &&
          Math.abs(theirs.glyphs[word.start].along - ours.glyphs[start].along) < tolerance,
      );
      return twin ? [[start, twin.start]] : [];
    });
}

/** Two readings of one line as one, word by word, since each loses different letters. */
function splice(ours, theirs) {
  const cuts = [[0, 0], ...sharedStarts(ours, theirs)];
  const slices = cuts.map((cut, at) => {
    const [a, b] = [ours, theirs].map((line, which) =>
      sliceOf(line, cut[which], cuts[at + 1]?.[which]),
    );
    return scoreOf([a]) >= scoreOf([b]) ? a : b;
  });
  const reading = {
    text: slices.map(({ text }) => text).join(''),
    glyphs: slices.flatMap(({ glyphs }) => glyphs),
  };
  return { ...ours, ...reading, confidence: confidenceOf(reading) };
}

/** Two readings of one picture as one, with each stretch of print from whichever read it better. */
export function mergeLines(lines, others) {
  let places = lines.map((line) => ({ ours: [line], theirs: [] }));
  for (const other of others.filter(({ text }) => text)) {
    const met = places.filter(({ ours }) => ours.some((line) => coincide(line, other)));
    places = [
      ...places.filter((place) => !met.includes(place)),
      {
        ours: met.flatMap(({ ours }) => ours),
        theirs: [...met.flatMap(({ theirs }) => theirs), other],
      },
    ];
  }
  return places.flatMap(({ ours, theirs }) => {
    if (ours.length === 1 && ours[0].path === theirs[0]?.path) return splice(ours[0], theirs[0]);
    return ours.length > 0 && scoreOf(ours) >= scoreOf(theirs) ? ours : theirs;
  });
}
