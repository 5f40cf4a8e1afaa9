// Where no print was read, the pixels say whether that is bare paper or something over the print.
import { rotated, straighten, yAt } from '../../ocr/ribbons.js';
import { mean } from '../../ocr/statistics.js';

const PIXELS_IN_A_HEIGHT = 16;
const CELL_WIDTH = PIXELS_IN_A_HEIGHT / 2;
// In heights of the print.
const MIDDLE_BAND = 0.5;
const SAMPLE_LENGTH = 5;
// As shares of the contrast between ink and paper.
const MAX_TEXTURE = 0.4;
const MAX_TINT = 0.24;
const MAX_TINT_WHEN_STRICT = 0.12;
const MAX_SHINE = 0.05;
const OVEREXPOSED = 248;

const brightnessOf = ([red, green, blue]) => 0.3 * red + 0.6 * green + 0.1 * blue;
const averageOf = (pixels) => [0, 1, 2].map((colour) => mean(pixels, (pixel) => pixel[colour]));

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

/** The paper's colour and the ink's contrast with it, from the part of a line nearest to `x`. */
function printNear(view, line, x) {
  const length = Math.min(SAMPLE_LENGTH * line.height, line.right - line.left);
  const left = Math.min(Math.max(x - length / 2, line.left), line.right - length);
  const pixels = columnsAlong(view, line, { left, right: left + length, band: 1.2 })
    .flat()
    .sort((a, b) => brightnessOf(a) - brightnessOf(b));
  const between = (from, to) => averageOf(pixels.slice(from * pixels.length, to * pixels.length));
  const [dark, middle, light] = [0, 0.48, 0.96].map((at) => brightnessOf(between(at, at + 0.04)));
  const isPaperLight = light - middle < middle - dark;
  return { paper: isPaperLight ? between(0.7, 0.95) : between(0.05, 0.3), contrast: light - dark };
}

function surfaceOf(pixels, prints, maxTint) {
  const levels = pixels.map(brightnessOf);
  const colour = averageOf(pixels);
  const texture = Math.max(...levels) - Math.min(...levels);
  const smooth = prints.filter(({ contrast }) => texture < MAX_TEXTURE * contrast);
  function isPaper({ paper, contrast }) {
    const tint = Math.max(...colour.map((level, at) => Math.abs(level - paper[at])));
    return tint < (Math.min(...colour) > OVEREXPOSED ? MAX_SHINE : maxTint) * contrast;
  }
  if (smooth.length === 0) return 'marks';
  return smooth.some(isPaper) ? 'paper' : 'cover';
}

/**
 * What mostly lies on a stretch beside or below a line: bare 'paper', sharp 'marks' (print that was
 * missed, a rule or a picture), or a smooth 'cover' (blur, glare, a thumb or a band of colour).
 * `view` is `{ picture, angle }`. If it `isStrict`, even a faint shadow counts as a cover.
 */
export function surfaceAlong(view, line, stretch) {
  // Shade and shine run across rows, so the paper may match that of the row above instead.
  const prints = [line, stretch.above ?? []]
    .flat()
    .map((one) => printNear(view, one, (stretch.left + stretch.right) / 2));
  const columns = columnsAlong(view, line, { ...stretch, band: MIDDLE_BAND });
  const cells = Array.from({ length: Math.ceil(columns.length / CELL_WIDTH) }, (_, at) =>
    surfaceOf(
      columns.slice(at * CELL_WIDTH, (at + 1) * CELL_WIDTH).flat(),
      prints,
      view.isStrict ? MAX_TINT_WHEN_STRICT : MAX_TINT,
    ),
  );
  const count = (surface) => cells.filter((cell) => cell === surface).length;
  if (2 * count('paper') >= cells.length) return 'paper';
  return count('cover') >= count('marks') ? 'cover' : 'marks';
}

/** Whether a point on a line's course, or `drop` below it, lies inside the photo. */
export function isInPhoto({ picture: { info }, angle }, line, x, drop = 0) {
  const [point] = rotated([{ x, y: yAt(line.level, x) + drop }], angle);
  return point.x >= 0 && point.y >= 0 && point.x <= info.width && point.y <= info.height;
}
