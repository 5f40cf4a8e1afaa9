/** A point is [x, y], with y upwards from the mat. Angles are in degrees. */

const RADIANS = Math.PI / 180;

export const add = ([x, y], [dx, dy]) => [x + dx, y + dy];
export const subtract = ([x, y], [dx, dy]) => [x - dx, y - dy];
export const distance = (from, to) => Math.hypot(...subtract(to, from));
export const between = (from, to, share) =>
  from.map((start, axis) => start + (to[axis] - start) * share);

/** Turns a vector clockwise. */
export function turn([x, y], angle) {
  const [cos, sin] = [Math.cos(angle * RADIANS), Math.sin(angle * RADIANS)];
  return [x * cos + y * sin, y * cos - x * sin];
}

/** A bearing of 0 points down, 90 to the right and 180 up. */
export const travel = (from, bearing, length) => add(from, turn([0, -length], -bearing));

export function bearingOf(from, to) {
  const [x, y] = subtract(to, from);
  return Math.atan2(x, -y) / RADIANS;
}

/** Where two bones meet when they span `from` to `to`; `side` (1 or −1) is the way they fold. */
export function jointBetween(from, to, [upper, lower], side) {
  const span = distance(from, to);
  const cosine = (upper ** 2 + span ** 2 - lower ** 2) / (2 * upper * span);
  const fold = Math.acos(Math.min(1, cosine)) / RADIANS;
  return travel(from, bearingOf(from, to) + side * fold, upper);
}
