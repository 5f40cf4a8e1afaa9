import { add, bearingOf, distance, subtract } from './geometry.js';

/** A rounded, tapering form from one joint to the next, with a muscle's swell near its start. */
export function bone(from, to, [start, swell, end]) {
  const length = distance(from, to);
  const [near, far] = [length * 0.3, length * 0.6];
  const taper = (swell + 2 * end) / 3;
  return `<path transform="translate(${from}) rotate(${bearingOf(from, to) - 90})"
    d="M0 ${start}C${near} ${swell} ${far} ${taper} ${length} ${end}
    A${end} ${end} 0 0 0 ${length} ${-end}C${far} ${-taper} ${near} ${-swell} 0 ${-start}
    A${start} ${start} 0 0 0 0 ${start}Z"/>`;
}

/** A smooth closed outline through every point. */
export function blob(points) {
  const point = (index) => points.at(index % points.length);
  const handle = (index) => subtract(point(index + 1), point(index - 1)).map((span) => span / 6);
  const curves = points.map(
    (from, index) =>
      `C${add(from, handle(index))} ${subtract(point(index + 1), handle(index + 1))} ${point(index + 1)}`,
  );
  return `<path d="M${points[0]}${curves.join('')}Z"/>`;
}

export const filled = (colour, ...shapes) => `<g fill="${colour}">${shapes.join('')}</g>`;

export const line = (path, colour, width) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
