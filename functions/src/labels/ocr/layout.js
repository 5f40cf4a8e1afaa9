// Lines side by side make a row, and rows a column.
import { legibilityOf, listLikenessOf } from '@demilune/core/labels';
import {
  coincide,
  drop,
  evidenceIn,
  isLevelWith,
  levelled,
  overlap,
  spanOf,
  widthOf,
} from '../../ocr/lines.js';
import { angleOf, lengthOf } from '../../ocr/ribbons.js';
import { median, sum } from '../../ocr/statistics.js';

// In heights of the print.
const NEXT_ROW = 2.2;
const WORD_GAP = 0.6;
// A line above a list and this much wider, such as the product's name, spans other columns too.
const BANNER_WIDTH = 1.3;

export const legibilityOfLines = (lines) => sum(lines, ({ text }) => legibilityOf(text));

const meritOf = (lines) => legibilityOfLines(lines) + evidenceIn(lines) / 3;

/** Two readings of one picture as one, with each stretch of print from whichever read it better. */
export function mergeLines(lines, others) {
  let places = lines.map((line) => ({ ours: [line], theirs: [] }));
  for (const other of others) {
    const met = places.filter(({ ours }) => ours.some((line) => coincide(line, other)));
    places = [
      ...places.filter((place) => !met.includes(place)),
      {
        ours: met.flatMap(({ ours }) => ours),
        theirs: [...met.flatMap(({ theirs }) => theirs), other],
      },
    ];
  }
  return places.flatMap(({ ours, theirs }) =>
    ours.length > 0 && meritOf(ours) >= meritOf(theirs) ? ours : theirs,
  );
}

/** The lines that can be reached from `anchor`, a row or a word at a time. */
function paragraphAround(anchor, lines) {
  const isABanner = (line) =>
    drop(anchor, line) < -anchor.height / 2 && widthOf(line) > BANNER_WIDTH * widthOf(anchor);
  const candidates = lines.filter((line) => !isABanner(line));
  const paragraph = new Set([anchor]);
  for (const member of paragraph) {
    for (const line of candidates) {
      const adjoins = isLevelWith(member, line)
        ? overlap(member, line) > -WORD_GAP * anchor.height
        : Math.abs(drop(member, line)) < NEXT_ROW * anchor.height &&
          overlap(member, line) > Math.min(widthOf(member), widthOf(line)) / 2;
      if (adjoins) paragraph.add(line);
    }
  }
  return [...paragraph];
}

function dropBetween(row, other) {
  const pairs = row.flatMap((a) => other.map((b) => [a, b]));
  return drop(...pairs.sort((a, b) => overlap(...b) - overlap(...a))[0]);
}

function rowsOf(lines) {
  const rows = [];
  for (const line of [...lines].sort((a, b) => a.left - b.left)) {
    const row = rows.find((begun) => isLevelWith(begun.at(-1), line));
    if (row) row.push(line);
    else rows.push([line]);
  }
  return rows
    .sort((a, b) => dropBetween(b, a))
    .map((row, at) => ({
      lines: row,
      text: row.map(({ text }) => text).join(' '),
      confidence: sum(row, (line) => line.confidence * widthOf(line)) / sum(row, widthOf),
      width: sum(row, widthOf),
      height: median(row.map(({ height }) => height)),
      step: at > 0 ? dropBetween(rows[at - 1], row) : 0,
    }));
}

/** The rows, from top to bottom, of the column of print that reads most like an ingredient list. */
export function listColumn(allLines) {
  const ranked = allLines
    .map((line) => ({ ...line, likeness: listLikenessOf(line.text) }))
    .sort((a, b) => b.likeness - a.likeness);
  if (!(ranked[0]?.likeness > 0)) return [];

  const lines = levelled(ranked, angleOf(ranked[0])).filter(
    (line) =>
      widthOf(line) > 0.8 * lengthOf(line) && (line.text || widthOf(line) > 3 * line.height),
  );
  const paragraphs = [];
  let loose = lines.filter(({ likeness }) => likeness > 0);
  while (loose.length > 0) {
    paragraphs.push(paragraphAround(loose[0], loose));
    loose = loose.filter((line) => !paragraphs.at(-1).includes(line));
  }
  const likenessOf = (paragraph) => sum(paragraph, ({ likeness }) => likeness);
  const span = spanOf(paragraphs.sort((a, b) => likenessOf(b) - likenessOf(a))[0]);
  return rowsOf(
    lines.filter((line) => overlap(line, span) > Math.min(widthOf(line), widthOf(span)) / 2),
  );
}
