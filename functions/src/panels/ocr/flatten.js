// Packs are photographed at a tilt, and bend. This follows their lines of print to undo that.
import { angleOf, lengthOf, rotated } from '../../ocr/ribbons.js';
import { mean, median, sum } from '../../ocr/statistics.js';

// A shorter line's angle says more about the shape of its letters than about its row.
const MIN_ASPECT_RATIO = 3.5;
// How far a line's slope tells of its neighbours', in heights of the print.
const REACH = { across: 3, down: 6 };

const isLong = (ribbon) => lengthOf(ribbon) >= MIN_ASPECT_RATIO * ribbon.height;

/** The print's usual `angle` and `height`, and `slopeAt` a point once that angle is undone. */
function orientationOf(ribbons) {
  const long = ribbons.filter(isLong);
  const angle = median(long.map(angleOf)) ?? 0;
  const height = median(ribbons.map((ribbon) => ribbon.height));
  const pieces = long
    .flatMap(({ path }) =>
      rotated(path, -angle).map((to, at, level) => {
        const from = level[at - 1] ?? to;
        const length = to.x - from.x;
        return {
          x: (from.x + to.x) / 2,
          y: (from.y + to.y) / 2,
          length,
          slope: (to.y - from.y) / length,
        };
      }),
    )
    .filter(({ slope }) => Math.abs(slope) < 0.5);

  function slopeAt({ x, y }) {
    const weightOf = (piece) =>
      piece.length /
      (1 +
        ((piece.x - x) / (REACH.across * height)) ** 2 +
        ((piece.y - y) / (REACH.down * height)) ** 2) **
        2;
    return sum(pieces, (piece) => weightOf(piece) * piece.slope) / (sum(pieces, weightOf) || 1);
  }
  return { angle, height, slopeAt };
}

/** The ribbons, with each short one turned to run the way that the print around it does. */
export function alignedWithRows(ribbons) {
  const { angle, slopeAt } = orientationOf(ribbons);
  return ribbons.map((ribbon) => {
    if (isLong(ribbon)) return ribbon;
    const level = rotated(ribbon.path, -angle);
    const centre = { x: mean(level, ({ x }) => x), y: mean(level, ({ y }) => y) };
    const slope = slopeAt(centre);
    const ends = [-0.5, 0.5].map((side) => side * lengthOf(ribbon));
    return {
      ...ribbon,
      path: rotated(
        ends.map((dx) => ({ x: centre.x + dx, y: centre.y + slope * dx })),
        angle,
      ),
    };
  });
}

function pointAlong(path, share) {
  const along = Math.min(Math.max(share, 0), 0.999) * (path.length - 1);
  const [from, to] = path.slice(Math.floor(along));
  return { x: from.x + (to.x - from.x) * (along % 1), y: from.y + (to.y - from.y) * (along % 1) };
}

/**
 * Gives `locate(line, { start, end })`, which places a stretch of a line's text on the levelled
 * page: its `left`, `right`, `x` and `y`, and its `level`, which is the same all along a row however
 * that bends. Rows are followed to the start of the line `anchor`. `toPicture` undoes the levelling.
 */
export function flatten(lines, anchor) {
  const { angle, height, slopeAt } = orientationOf(lines);
  const [{ x: margin }] = rotated(anchor.path, -angle);

  function levelOf({ x, y }) {
    const steps = Math.ceil(Math.abs(margin - x) / (2 * height));
    const dx = (margin - x) / steps;
    let level = y;
    for (let step = 0; step < steps; step++)
      level += dx * slopeAt({ x: x + (step + 0.5) * dx, y: level });
    return level;
  }

  function locate(line, { start, end }) {
    const path = rotated(line.path, -angle);
    const [from, to] = [line.places[start], line.places[end - 1]];
    const centre = pointAlong(path, (from + to) / 2);
    return {
      ...centre,
      left: pointAlong(path, from).x - line.height / 4,
      right: pointAlong(path, to).x + line.height / 4,
      level: levelOf(centre),
      height: line.height,
      text: line.text.slice(start, end),
    };
  }
  return { locate, toPicture: (points) => rotated(points, angle) };
}
