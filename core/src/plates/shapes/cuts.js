// A shape is one piece of food, drawn about the origin where a plate's radius is 90. Its `radius`
// is that of a circle of the same area, and its `colours` are a light and a dark.
import {
  arc,
  around,
  at,
  blob,
  circle,
  d,
  line,
  oval,
  path,
  polar,
  shaded,
  slab,
  specks,
  times,
} from '../svg.js';

export const GLINT = '#FFFFFF88';

export const shape = (radius, colours, draw, extras) => ({ radius, colours, draw, ...extras });

export const ball = (radius, colours, stretch = 1) =>
  shape(radius * Math.sqrt(stretch), colours, () => [
    oval(0, 0, radius * stretch, radius, shaded(colours)),
    oval(-radius * 0.25, -radius * 0.4, radius * 0.3 * stretch, radius * 0.16, '#FFFFFF66'),
  ]);

export const cube = (side, colours, sear) =>
  shape(side * 0.57, colours, (random) => [
    slab(side * (0.95 + random() * 0.2), side * 0.95, side * 0.18, shaded(colours)),
    sear
      ? path(blob(random, side * 0.3, { wobble: 0.3 }), sear)
      : slab(side * 0.66, side * 0.6, side * 0.12, '#FFFFFF22'),
  ]);

export const dotsWithin = (random, count, radius) =>
  times(count, () => ({
    ...polar(Math.sqrt(random()) * radius, random() * 360),
    angle: random() * 360,
  }));

export const chunk = (radius, colours, sear) =>
  shape(radius, colours, (random) => [
    path(
      blob(random, radius * 1.12, { ry: radius * 0.9, corners: 11, wobble: 0.2 }),
      shaded(colours),
    ),
    sear && [
      path(blob(random, radius * 0.62, { ry: radius * 0.4, corners: 12, wobble: 0.45 }), sear),
      specks(dotsWithin(random, 7, radius * 0.75), sear, radius * 0.13, radius * 0.16),
    ],
    line(arc(radius * 0.6, 215, 265), '#FFFFFF66', radius * 0.11),
  ]);

/** Something soft and broken, such as scrambled egg or mince. */
export const crumble = (radius, colours) =>
  shape(radius, colours, (random) =>
    [...dotsWithin(random, 4, radius * 0.8), { x: 0, y: 0 }].map((spot) =>
      at(
        spot,
        path(
          blob(random, radius * 0.72, { ry: radius * 0.48, corners: 13, wobble: 0.26 }),
          shaded(colours),
        ),
      ),
    ),
  );

/** A berry or a floret, made of little balls. */
export const cluster = (radius, colours, lumps = 5) =>
  shape(radius, colours, (random) =>
    [...around(lumps, radius * 0.58), { x: 0, y: 0 }].map(({ x, y }) =>
      circle(x, y, radius * (0.2 + 1.3 / lumps + random() * 0.14), shaded(colours)),
    ),
  );

/** A round slice. `core` is the colour of its middle, and `seeds` of the seeds in that. */
export const disc = (radius, skin, colours, { core, seeds } = {}) =>
  shape(radius, colours, () => [
    circle(0, 0, radius, skin),
    circle(0, 0, radius * 0.87, shaded(colours)),
    core && circle(0, 0, radius * 0.52, core),
    seeds &&
      specks(
        around(6, radius * 0.34).map((spot, index) => ({ ...spot, angle: index * 60 })),
        seeds,
        radius * 0.11,
        radius * 0.14,
      ),
  ]);

export const ring = (radius, colours) =>
  shape(radius, colours, () => [
    line(arc(radius * 0.72, 0, 359), colours[1], radius * 0.6),
    line(arc(radius * 0.55, 0, 359), colours[0], radius * 0.28),
  ]);

/** A stick, a shred or, with enough `bend`, a crescent. */
export function strip(length, width, colours, bend = 0) {
  const course = (rise) =>
    d`M${-length / 2} ${bend / 2 - rise}q${length / 2} ${-bend * 2} ${length} 0`;
  const draw = () => [
    line(course(0), colours[1], width),
    line(course(width * 0.12), colours[0], width * 0.6),
  ];
  return shape(Math.sqrt(((length + width) * width) / 3), colours, draw, { thin: width < 4 });
}

export const wedge = (length, skin, colours, plump = 0.5) =>
  shape(length * 0.3, colours, () => {
    const half = length / 2;
    const outline = (end, depth) =>
      d`M${-end} -4C${-end * 0.7} ${depth} ${end * 0.7} ${depth} ${end} -4Q0 -2 ${-end} -4Z`;
    const depth = length * plump - 4;
    return [
      path(outline(half, depth), skin),
      path(outline(half - 1.2, depth - 2.6), shaded(colours)),
      line(d`M${-half * 0.5} 0Q0 2.5 ${half * 0.5} 0`, '#FFFFFF44', 1.1),
    ];
  });

/** A slice with bars from the griddle. */
export const griddled = (length, width, colours, sear) =>
  shape(Math.sqrt((length * width) / 3.2), colours, () => [
    slab(length, width, width * 0.32, shaded(colours)),
    specks(
      [-0.3, -0.1, 0.1, 0.3].map((along) => ({ x: along * length, y: 0, angle: 115 })),
      sear,
      length * 0.065,
      width * 0.75,
    ),
  ]);
