import alea from 'alea';
import { lightingFilters } from './lighting.js';
import { circle, element, gradientsIn, join, times, transformOf } from './svg.js';

export const FRAME = { width: 300, height: 200 };

// On a phone each element is a native view, and filters are slow where they work at all.
const QUALITIES = {
  light: { variants: 1, maxInHeap: 36, maxGrains: 480, lit: false },
  full: { variants: 3, maxInHeap: 170, maxGrains: 3600, lit: true },
};

// With no shadows, this is what tells one piece from the next.
const OUTLINE = { stroke: '#5A32142B', 'stroke-width': 0.5 };

/** What one drawing shares: its random numbers, and the shapes that it defines once and reuses. */
export function createCanvas(seed, quality, idPrefix) {
  const { variants, lit, ...limits } = QUALITIES[quality];
  const random = alea(seed);
  const definitions = [];
  const idsByShape = new Map();

  const pick = (choices) => choices[Math.floor(random() * choices.length)];

  function define(shape) {
    const id = `piece${definitions.length}`;
    // A filter's region ignores strokes, so it would crop a straight stick to nothing.
    const bounds = lit && circle(0, 0, shape.radius, 'none');
    definitions.push(element('g', { id, ...(!lit && OUTLINE) }, bounds, shape.draw(random)));
    return id;
  }

  /** Lifts a drawing off what is under it, by one of the heights in `lighting.js`. */
  const raise = (height, ...parts) =>
    lit ? element('g', { filter: `url(#${height})` }, parts) : join(parts);

  function place(shape, spot) {
    if (!idsByShape.has(shape)) {
      const ids = times(variants, () => define(shape));
      idsByShape.set(shape, ids);
    }
    const href = `#${pick(idsByShape.get(shape))}`;
    const height = shape.thin || shape.radius < 5 ? 'low' : 'piece';
    return raise(height, element('use', { href, transform: transformOf(spot) }));
  }

  function toSvg(...parts) {
    const { width, height } = FRAME;
    const gradients = gradientsIn(join(definitions, parts));
    return element(
      'svg',
      {
        xmlns: 'http://www.w3.org/2000/svg',
        viewBox: `${-width / 2} ${-height / 2} ${width} ${height}`,
      },
      element('defs', {}, lit && lightingFilters(), gradients, definitions),
      parts,
    ).replace(/piece\d|shade[0-9A-F]/g, (id) => idPrefix + id);
  }

  const between = (min, max) => min + random() * (max - min);

  return { ...limits, random, between, pick, raise, place, toSvg };
}
