// A ribbon is where a line of print runs: a `path` of points along its middle, and its `height`.
// It bends with the print, as on a can or a crumpled bag.
import { mean } from './statistics.js';

// The detector marks only the core of a line, about this many times thinner than the line.
const HEIGHT_IN_CORES = 2.6;
const OVERHANG_IN_CORES = 1.5;
const STEP_IN_CORES = 6;

const centreOf = (points) => ({ x: mean(points, ({ x }) => x), y: mean(points, ({ y }) => y) });

export const lengthOf = ({ path }) =>
  Math.hypot(path.at(-1).x - path[0].x, path.at(-1).y - path[0].y);

export const angleOf = ({ path }) =>
  Math.atan2(path.at(-1).y - path[0].y, path.at(-1).x - path[0].x);

export function rotated(points, angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return points.map(({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
}

/** The height of a left-to-right path at `x`, going straight on past its ends. */
export function yAt(path, x) {
  const next = path.findIndex((point, at) => at > 0 && (point.x >= x || at === path.length - 1));
  const [from, to] = [path[next - 1], path[next]];
  return from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x || 1);
}

function directionOf(points) {
  const centre = centreOf(points);
  const wide = mean(points, ({ x }) => (x - centre.x) ** 2);
  const tall = mean(points, ({ y }) => (y - centre.y) ** 2);
  const skew = 2 * mean(points, ({ x, y }) => (x - centre.x) * (y - centre.y));
  const isOblong = Math.hypot(skew, wide - tall) > 0.7 * (wide + tall);
  return isOblong ? Math.atan2(skew, wide - tall) / 2 : 0;
}

/** The ribbon through the `points` of a line's core, each of which covers `pointArea`. */
export function ribbonThrough(points, pointArea) {
  const direction = directionOf(points);
  const level = rotated(points, -direction).sort((a, b) => a.x - b.x);
  const [left, right] = [level[0].x, level.at(-1).x];
  const core = (points.length * pointArea) / (right - left + Math.sqrt(pointArea));

  const steps = Math.max(1, Math.round((right - left) / (STEP_IN_CORES * core)));
  const share = level.length / steps;
  const middles = Array.from({ length: steps }, (_, step) =>
    centreOf(level.slice(step * share, (step + 1) * share)),
  );
  const overhang = OVERHANG_IN_CORES * core;
  const path = Array.from({ length: steps + 1 }, (_, step) => {
    const x = left - overhang + ((right - left + 2 * overhang) * step) / steps;
    return { x, y: steps > 1 ? yAt(middles, x) : middles[0].y };
  });
  return { path: rotated(path, direction), height: HEIGHT_IN_CORES * core };
}

/** The pixels under a ribbon, laid out straight at this size. */
export function straighten({ data, info }, ribbon, { width, height }) {
  const { path } = ribbon;
  const [down] = rotated([{ x: 0, y: ribbon.height }], angleOf(ribbon));
  const within = (value, size) => Math.min(Math.max(value - 0.5, 0), size - 1.001);
  const strip = new Uint8ClampedArray(3 * width * height);
  const below = 3 * info.width;

  for (let column = 0; column < width; column++) {
    const along = ((column + 0.5) / width) * (path.length - 1);
    const [from, to] = path.slice(Math.floor(along));
    for (let row = 0; row < height; row++) {
      const across = (row + 0.5) / height - 0.5;
      const x = within(from.x + (to.x - from.x) * (along % 1) + down.x * across, info.width);
      const y = within(from.y + (to.y - from.y) * (along % 1) + down.y * across, info.height);
      const [dx, dy] = [x - Math.floor(x), y - Math.floor(y)];
      for (let colour = 0; colour < 3; colour++) {
        const at = Math.floor(y) * below + 3 * Math.floor(x) + colour;
        strip[3 * (row * width + column) + colour] =
          (1 - dy) * ((1 - dx) * data[at] + dx * data[at + 3]) +
          dy * ((1 - dx) * data[at + below] + dx * data[at + below + 3]);
      }
    }
  }
  return { data: strip, info: { width, height, channels: 3 } };
}
