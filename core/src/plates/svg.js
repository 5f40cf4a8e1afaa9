// SVG as strings. Only elements and attributes that react-native-svg draws on a phone are used.

const roundNumber = (value) => (typeof value === 'number' ? Math.round(value * 100) / 100 : value);

export const join = (...parts) => parts.flat(Infinity).filter(Boolean).join('');

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A template tag for path data, which rounds its numbers. */
export const d = (texts, ...values) => String.raw(texts, ...values.map(roundNumber));

export function element(tag, attributes, ...children) {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${roundNumber(value)}"`);
  const inside = join(children);
  return `<${tag}${written.join('')}${inside ? `>${inside}</${tag}>` : '/>'}`;
}

export const path = (outline, fill) => element('path', { d: outline, fill });
export const circle = (cx, cy, r, fill) => element('circle', { cx, cy, r, fill });
export const oval = (cx, cy, rx, ry, fill) => element('ellipse', { cx, cy, rx, ry, fill });

/** A rounded rectangle about the origin. */
export const slab = (width, height, rx, fill) =>
  element('rect', { x: -width / 2, y: -height / 2, width, height, rx, fill });

export const line = (course, stroke, width) =>
  element('path', {
    d: join(course),
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

export const transformOf = ({ x = 0, y = 0, angle = 0, scale = 1 }) =>
  d`translate(${x} ${y}) rotate(${angle}) scale(${scale})`;

export const at = (spot, ...children) => element('g', { transform: transformOf(spot) }, children);

/** The point `distance` from the origin, `degrees` clockwise from three o'clock. */
export function polar(distance, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { x: distance * Math.cos(radians), y: distance * Math.sin(radians) };
}

export const around = (count, distance, from = 0) =>
  times(count, (index) => polar(distance, from + (index * 360) / count));

export function arc(radius, from, to) {
  const [start, end] = [polar(radius, from), polar(radius, to)];
  return d`M${start.x} ${start.y}A${radius} ${radius} 0 ${Number(to - from > 180)} 1 ${end.x} ${end.y}`;
}

/** Many dots or short dashes as one element. */
export const specks = (spots, colour, width, length = 0.1) =>
  line(
    spots.map(({ x, y, angle = 0 }) => {
      const step = polar(length, angle);
      return d`M${x - step.x / 2} ${y - step.y / 2}l${step.x} ${step.y}`;
    }),
    colour,
    width,
  );

/** The outline of an uneven oval. */
export function blob(random, rx, { ry = rx, corners = 9, wobble = 0.14 } = {}) {
  const points = around(corners, 1 / Math.cos(Math.PI / corners)).map(({ x, y }) => {
    const reach = 1 + (random() * 2 - 1) * wobble;
    return { x: x * rx * reach, y: y * ry * reach };
  });
  const halfway = (one, other) => d`${(one.x + other.x) / 2} ${(one.y + other.y) / 2}`;
  const curves = points.map(
    (point, index) => d`Q${point.x} ${point.y} ${halfway(point, points[(index + 1) % corners])}`,
  );
  return `M${halfway(points.at(-1), points[0])}${curves.join('')}Z`;
}

/** A fill that runs from light in the middle to dark at the edge. `gradientsIn` defines it. */
export const shaded = ([light, dark]) => `url(#shade${light.slice(1)}${dark.slice(1)})`;

export const gradientsIn = (drawing) =>
  [...new Set(drawing.match(/shade[0-9A-F]{12}/g))].map((id) =>
    element(
      'radialGradient',
      { id, cx: '46%', cy: '44%', r: '62%' },
      element('stop', { offset: 0.25, 'stop-color': `#${id.slice(-12, -6)}` }),
      element('stop', { offset: 1, 'stop-color': `#${id.slice(-6)}` }),
    ),
  );
