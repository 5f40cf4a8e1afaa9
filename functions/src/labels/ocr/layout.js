// Lines side by side make a row, and rows a column.
import { listLikenessOf } from '@demilune/core/labels';
import { drop, isLevelWith, levelled, overlap, spanOf, widthOf } from '../../ocr/lines.js';
import { angleOf, lengthOf } from '../../ocr/ribbons.js';
import { median, sum } from '../../ocr/statistics.js';

// In heights of the print.
const NEXT_ROW = 2.2;
const WORD_GAP = 0.6;
// A line above a list and this much wider, such as the product's name, spans other columns too.
const BANNER_WIDTH = 1.3;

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

/** A row's `text`, and its `glyphs` with their `x`. Lines that overlap read some letters twice. */
function printOf(row) {
  const glyphs = row.flatMap((line, at) => {
    const [before, after] = [row[at - 1], row[at + 1]];
    const placed = line.glyphs
      .map(({ along, ...seen }, index) => ({
        character: line.text[index],
        ...seen,
        x: line.left + along * widthOf(line),
      }))
      .filter(
        ({ x }) => !(x < (before?.right + line.left) / 2 || x >= (line.right + after?.left) / 2),
      );
    return after && placed.length > 0 ? [...placed, { ...placed.at(-1), character: ' ' }] : placed;
  });
  return { text: glyphs.map(({ character }) => character).join(''), glyphs };
}

function rowsOf(lines) {
  const rows = [];
  for (const line of [...lines].sort((a, b) => a.left - b.left)) {
    const row = rows.find((begun) => isLevelWith(begun.at(-1), line));
    if (row) row.push(line);
    else rows.push([line]);
  }
  return rows
    .filter((row) => printOf(row).text)
    .sort((a, b) => dropBetween(b, a))
    .map((row, at, sorted) => ({
      lines: row,
      ...printOf(row),
      confidence: sum(row, (line) => line.confidence * widthOf(line)) / sum(row, widthOf),
      width: sum(row, widthOf),
      height: median(row.map(({ height }) => height)),
      step: at > 0 ? dropBetween(sorted[at - 1], row) : 0,
    }));
}

/** The column of print that reads most like an ingredient list: its `rows` from the top, and their `angle`. */
export function listColumn(allLines) {
  const ranked = allLines
    .map((line) => ({ ...line, likeness: listLikenessOf(line.text) }))
    .sort((a, b) => b.likeness - a.likeness);
  if (!(ranked[0]?.likeness > 0)) return { rows: [] };

  const angle = angleOf(ranked[0]);
  const lines = levelled(ranked, angle).filter(
    (line) => line.text && widthOf(line) > 0.8 * lengthOf(line),
  );
  const paragraphs = [];
  let loose = lines.filter(({ likeness }) => likeness > 0);
  while (loose.length > 0) {
    paragraphs.push(paragraphAround(loose[0], loose));
    loose = loose.filter((line) => !paragraphs.at(-1).includes(line));
  }
  const likenessOf = (paragraph) => sum(paragraph, ({ likeness }) => likeness);
  const span = spanOf(paragraphs.sort((a, b) => likenessOf(b) - likenessOf(a))[0]);
  const isInColumn = (line) => overlap(line, span) > Math.min(widthOf(line), widthOf(span)) / 2;
  return { rows: rowsOf(lines.filter(isInColumn)), angle };
}
