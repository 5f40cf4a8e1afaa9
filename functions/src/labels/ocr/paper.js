// Where no print was read, the pixels say whether that is bare paper or something over the print.
import { drop, widthOf } from '../../ocr/lines.js';
import { rotated, straighten, yAt } from '../../ocr/ribbons.js';
import { mean } from '../../ocr/statistics.js';
import { averageOf, brightnessOf, isPaperColoured, TINTS } from './colours.js';

const PIXELS_IN_A_HEIGHT = 16;
const CELL_WIDTH = PIXELS_IN_A_HEIGHT / 2;
// In heights of the print.
const [MIDDLE_BAND, WHOLE_BAND] = [0.5, 1.1];
const SAMPLE_LENGTH = 5;
// As a share of the contrast between ink and paper.
const MAX_TEXTURE = 0.4;

const PALE = 190;
const MIN_SHARE_OF_A_PATCH = 0.6;

/** The columns of pixels along a line's course from `left` to `right`, or `drop` below it. */
function columnsAlong({ picture, angle }, line, { left, right, drop = 0, band }) {
  const level = [left, (left + right) / 2, right].map((x) => {
    const nearest = Math.min(Math.max(x, line.left), line.right);
    return { x, y: yAt(line.level, nearest) + drop };
  });
  const width = Math.max(1, Math.round((PIXELS_IN_A_HEIGHT * (right - left)) / line.height));
  const height = Math.round(PIXELS_IN_A_HEIGHT * band);
  const ribbon = { path: rotated(level, angle), height: band * line.height };
  const { data } = straighten(picture, ribbon, { width, height });
  const pixelAt = (at) => data.subarray(3 * at, 3 * at + 3);
  return Array.from({ length: width }, (_, x) =>
    Array.from({ length: height }, (_, y) => pixelAt(y * width + x)),
  );
}

/** Whether these lines are dark on light. Bold ink covers half of a line, but little of its edges. */
export function isPaperLight(view, lines) {
  const edgesOver = (column) => {
    const levels = column.map(brightnessOf);
    return (levels[0] + levels.at(-1)) / 2 - mean(levels);
  };
  return (
    mean(
      lines.flatMap((line) => columnsAlong(view, line, { ...line, band: WHOLE_BAND })),
      edgesOver,
    ) > 0
  );
}

/** The print nearest to `x` on a line: its `paper`, its `contrast`, and the `smear` that blur would make of it. */
function printNear(view, line, x) {
  // A line may run on over a blur, where no letter was read.
  const [first, last] = [0, -1].map((at) => line.left + line.glyphs.at(at).along * widthOf(line));
  const length = Math.min(SAMPLE_LENGTH * line.height, last - first + line.height / 2);
  const left = Math.min(Math.max(x - length / 2, first), last - length + line.height / 4);
  const palenessOf = (pixel) => (view.isPaperLight ? 1 : -1) * brightnessOf(pixel);
  const pixels = columnsAlong(view, line, { left, right: left + length, band: WHOLE_BAND })
    .flat()
    .sort((a, b) => palenessOf(a) - palenessOf(b));
  const between = (some, from, to) => averageOf(some.slice(from * some.length, to * some.length));
  const ink = between(pixels, 0, 0.04);
  const contrast = palenessOf(between(pixels, 0.96, 1)) - palenessOf(ink);
  // A phone sharpens print with a halo, so the palest pixels are paler than the paper.
  const bare = pixels.filter((pixel) => palenessOf(pixel) >= palenessOf(ink) + contrast / 2);
  return {
    paper: between(bare, 0.45, 0.7),
    smear: averageOf(pixels),
    palest: between(pixels, 0.82, 0.96),
    contrast,
    isLight: view.isPaperLight,
  };
}

function cellsAlong(view, line, stretch) {
  const columns = columnsAlong(view, line, { ...stretch, band: MIDDLE_BAND });
  return Array.from({ length: Math.ceil(columns.length / CELL_WIDTH) }, (_, at) =>
    columns.slice(at * CELL_WIDTH, (at + 1) * CELL_WIDTH).flat(),
  );
}

function surfaceOf(pixels, prints, tints) {
  const levels = pixels.map(brightnessOf);
  const texture = Math.max(...levels) - Math.min(...levels);
  const smooth = prints.filter(({ contrast }) => texture < MAX_TEXTURE * contrast);
  if (smooth.length === 0) return 'marks';
  return smooth.some((print) => isPaperColoured(averageOf(pixels), print, tints))
    ? 'paper'
    : 'cover';
}

/**
 * What mostly lies on a stretch beside or below a line: bare 'paper', sharp 'marks' (print that was
 * missed, a rule or a picture), or a smooth 'cover' (blur, glare, a thumb or a band of colour).
 * Shade and shine run across rows, so the paper may match that of the stretch's `neighbours`.
 * `view` is `{ picture, angle, isPaperLight }`, and the `tints` that still count as paper.
 */
export function surfaceAlong(view, line, { neighbours = [], ...stretch }) {
  const prints = [line, ...neighbours].map((one) =>
    printNear(view, one, (stretch.left + stretch.right) / 2),
  );
  const { tints = TINTS.usual } = view;
  const cells = cellsAlong(view, line, stretch).map((cell) => surfaceOf(cell, prints, tints));
  const count = (surface) => cells.filter((cell) => cell === surface).length;
  if (2 * count('paper') >= cells.length) return 'paper';
  return count('cover') >= count('marks') ? 'cover' : 'marks';
}

/**
 * Whether something lies all along a stretch, with paper a `pitch` above and below it. A margin or
 * a shadow runs across rows, and only hidden or unread print keeps to one.
 */
export function isPatchAlong(view, line, { neighbours, ...stretch }) {
  const x = (stretch.left + stretch.right) / 2;
  const print = printNear(view, line, x);
  const cells = cellsAlong(view, line, stretch);
  function papersAt(down) {
    const printed = neighbours.find((other) => Math.sign(drop(line, other)) === down);
    const paper = printed && printNear(view, printed, x).paper;
    const isPrinted = (at) => stretch.left + ((at + 1.5) * line.height) / 2 < printed?.right;
    return cellsAlong(view, line, { ...stretch, drop: down * view.pitch }).map((cell, at) =>
      isPrinted(at) ? paper : averageOf(cell),
    );
  }
  const [above, below] = [-1, 1].map(papersAt);
  const standsOut = (cell, at) =>
    [print.paper, above[at], below[at]].every(
      (paper) =>
        isPaperColoured(paper, print, TINTS.usual) &&
        !isPaperColoured(averageOf(cell), { ...print, paper }, TINTS.ofOneRow),
    );
  return cells.filter(standsOut).length >= MIN_SHARE_OF_A_PATCH * cells.length;
}

/** Whether a line's paper is so pale at `x` that glare would look the same. */
export const isPaleNear = (view, line, x) => Math.min(...printNear(view, line, x).palest) > PALE;

/** Whether a point on a line's course, or `drop` below it, lies inside the photo. */
export function isInPhoto({ picture: { info }, angle }, line, x, drop = 0) {
  const [point] = rotated([{ x, y: yAt(line.level, x) + drop }], angle);
  return point.x >= 0 && point.y >= 0 && point.x <= info.width && point.y <= info.height;
}
