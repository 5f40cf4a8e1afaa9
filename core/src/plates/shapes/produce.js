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
  specks,
  times,
} from '../svg.js';
import { ball, cluster, cube, dotsWithin, GLINT, shape, wedge } from './cuts.js';

const TOMATO = ['#FF6A48', '#D92B1C'];
const STRAWBERRY = ['#FA5252', '#CF1B32'];
const BERRY = 'M0 14C-7 11-13 1-11-6C-9-13-3-11 0-11C3-11 9-13 11-6C13 1 7 11 0 14Z';

const veins = (half, spread) => [
  d`M${-half * 1.1} 0H${half * 0.75}`,
  [-0.55, -0.15, 0.25].map(
    (along) =>
      d`M${half * (along + 0.3)} ${-spread}L${half * along} 0L${half * (along + 0.3)} ${spread}`,
  ),
];

export function leaf(length, width, colours) {
  const half = length / 2;
  const draw = (random) => {
    const [up, down] = times(2, () => width * (0.62 + random() * 0.16));
    const top = d`M${-half} 0C${-half * 0.8} ${-up} ${half * 0.45} ${-up} ${half} 0`;
    return [
      path(d`${top}C${half * 0.45} ${down} ${-half * 0.8} ${down} ${-half} 0Z`, shaded(colours)),
      path(`${top}Z`, '#FFFFFF1A'),
      line(veins(half, width * 0.26), '#E4F7C277', length * 0.028),
    ];
  };
  return shape(Math.sqrt(length * width) / 2, colours, draw, { thin: length < 22 });
}

export const frillyLeaf = (radius, colours) =>
  shape(radius, colours, (random) => [
    path(
      blob(random, radius * 1.2, { ry: radius * 0.85, corners: 30, wobble: 0.17 }),
      shaded(colours),
    ),
    line(veins(radius * 0.95, radius * 0.45), '#F1FBD688', radius * 0.06),
  ]);

export const rocket = shape(
  8,
  ['#6DB744', '#2F7D2E'],
  () => [
    path(
      'M-14 0Q-12-8-8-2Q-5-11-1-3Q3-11 6-4Q14-7 18 0Q14 7 6 4Q3 11-1 3Q-5 11-8 2Q-12 8-14 0Z',
      shaded(rocket.colours),
    ),
    line('M-20 1Q-6-1 14 0', '#B9E08C', 0.9),
  ],
  { thin: true },
);

export const sprig = (colours) =>
  shape(4.5, colours, () =>
    [-70, 0, 70].map((angle) =>
      at(
        { angle },
        path('M0 1L-3.4-3L-2-3.6L-2.2-6L-.8-5.4L0-7.6L.8-5.4L2.2-6L2-3.6L3.4-3Z', shaded(colours)),
      ),
    ),
  );

export const frond = shape(4.5, ['#5FA548', '#35793A'], () =>
  line('M-8 0H8M-5 0l5-4.5M-4 0l5 4.5M0 0l5-3.6M1 0l5 3.4M4 0l3-2', '#3F8A3C', 0.8),
);

export const floret = (colours, stalk, flecks) =>
  shape(13, colours, (random) => [
    path('M-3.5 14Q-2 7-10 0H10Q2 7 3.5 14Q0 16.5-3.5 14Z', stalk),
    [
      [-7.5, -1],
      [7.5, -1],
      [0, -6],
    ].map(([x, y]) =>
      at(
        { x, y },
        cluster(7.2, colours, 5).draw(random),
        specks(dotsWithin(random, 9, 6), flecks, 1.2, 0.4),
      ),
    ),
  ]);

export const tomatoHalf = (radius) =>
  shape(radius, TOMATO, () =>
    at(
      { scale: radius / 10 },
      circle(0, 0, 10, '#D5281B'),
      circle(0, 0, 8.9, shaded(['#FF8A66', '#F04A30'])),
      path(
        'M-1.4-6.6A6.8 6.8 0 0 0-1.4 6.6Q-3 0-1.4-6.6M1.4-6.6A6.8 6.8 0 0 1 1.4 6.6Q3 0 1.4-6.6',
        '#D9381E',
      ),
      specks(
        [140, 180, 220, -40, 0, 40].map((angle) => ({ ...polar(4.7, angle), angle })),
        '#FFD36B',
        1.1,
        0.9,
      ),
      line(arc(7.9, 205, 255), GLINT, 0.9),
    ),
  );

const segments = (count, radius, sweep, colours) =>
  times(count, (index) => {
    const [from, to] = [index * sweep + 3, (index + 1) * sweep - 3];
    const tip = polar(radius * 0.1, (from + to) / 2);
    return path(d`${arc(radius, from, to)}L${tip.x} ${tip.y}Z`, shaded(colours));
  });

export const citrusSlice = (radius, colours) =>
  shape(radius, colours, () => [
    circle(0, 0, radius, colours[1]),
    circle(0, 0, radius * 0.94, '#FFEBC2'),
    segments(9, radius * 0.88, 40, colours),
  ]);

export const citrusWedge = (rind, colours) =>
  shape(11, colours, () => [
    path(`${arc(16, 0, 180)}Z`, rind),
    path(`${arc(14.4, 0, 180)}Z`, '#FFFBE3'),
    segments(4, 13, 45, colours),
  ]);

export const mushroom = shape(9.5, ['#E9CDA2', '#BE9060'], () => [
  path('M-12 2C-13-13 13-13 12 2Q8 5 4 2L4.5 10Q0 12-4.5 10L-4 2Q-8 5-12 2Z', '#84522E'),
  path(
    'M-10 0C-10-10 10-10 10 0Q6-2 3 0L3.6 9.5Q0 11-3.6 9.5L-3 0Q-6-2-10 0Z',
    shaded(mushroom.colours),
  ),
]);

export const spear = (length) =>
  shape(
    Math.sqrt(length * 1.9),
    ['#94C84F', '#4E9130'],
    () => [
      line(d`M${-length / 2} 0H${length / 2 - 6}`, '#579A32', 5.4),
      line(d`M${-length / 2} -.7H${length / 2 - 6}`, '#94C84F', 2.8),
      at(
        { x: length / 2 - 8 },
        path('M-2-2.8Q6-6 13 0Q6 6-2 2.8Z', shaded(['#5F9E3A', '#356B2C'])),
        line('M3-2.6L0 0L3 2.6M7.5-2L5 0L7.5 2M-12-2l3 1', '#2B5527', 0.8),
      ),
    ],
    { aligned: length > 40 },
  );

export const pakChoi = shape(14, ['#58A846', '#226B30'], (random) => [
  at({ x: 9 }, leaf(30, 24, pakChoi.colours).draw(random)),
  path('M-22-5Q-26 0-22 5Q-8 5 14 0Q-8-5-22-5Z', shaded(['#F7FBE6', '#C6E29C'])),
]);

export const blueberry = shape(6, ['#6672C4', '#2B2C6E'], () => [
  circle(0, 0, 6, shaded(blueberry.colours)),
  specks(around(5, 1.2), '#1E1D4D', 1.3),
  line(arc(4.2, 200, 260), '#C3CBFF88', 0.9),
]);

export const strawberryHalf = shape(11, STRAWBERRY, () => [
  path(BERRY, '#D81F35'),
  at({ scale: 0.84 }, path(BERRY, shaded(['#FFB3A8', '#F5404B']))),
  oval(0, -1, 2, 7, '#FFE6DE'),
  line('M-3-4l-4-2M-3 0h-5M-2 4l-3 2M3-4l4-2M3 0h5M2 4l3 2', '#FFD9D099', 0.7),
]);

export const dippedStrawberry = shape(19, STRAWBERRY, () =>
  at(
    { scale: 1.75, angle: 90 },
    path(BERRY, shaded(STRAWBERRY)),
    specks(
      times(9, (index) => ({ x: index * 2 - 8, y: index % 2 ? -6.5 : -3.5, angle: 90 })),
      '#FFDF8E',
      0.6,
      0.6,
    ),
    path(
      'M0 14.6C-7 12-12 4-11.8-1.5Q-6 1.5 0-.5T11.8-1.5C12 4 7 12 0 14.6Z',
      shaded(['#6B3B26', '#361A11']),
    ),
    line('M-8 3Q-6.5 8-3 10.5', '#FFFFFF55', 1),
    path(
      'M0-8L-8-9L-4-11.5L-7-15.5L-1.5-13L0-18L1.5-13L7-15.5L4-11.5L8-9Z',
      shaded(['#6DBB4A', '#2F8035']),
    ),
  ),
);

export const pearHalf = shape(30, ['#FFF0BC', '#E7B35A'], () => {
  const outline = 'M0-38C12-38 12-20 18-10C34 14 20 36 0 36S-34 14-18-10C-12-20-12-38 0-38Z';
  return at(
    { angle: 90 },
    line('M0-36q0-7 4-11', '#6B4423', 2.6),
    path(outline, '#A9A02F'),
    at({ scale: 0.93 }, path(outline, shaded(pearHalf.colours))),
    line('M0-32V2', '#DDB468', 1.2),
    oval(0, 12, 9, 10.5, shaded(['#C97F2C', '#E3AE58'])),
  );
});

export const stuffedDate = shape(22, ['#A5582C', '#562414'], (random) => [
  path(blob(random, 28, { ry: 19, corners: 22, wobble: 0.07 }), shaded(stuffedDate.colours)),
  line('M-20-10l8-4 9 1 10-2 10 4M-19 11l10 3 9-1 9 2 9-4', '#E09A6666', 1.2),
  [-11, 0, 11].map((x) => at({ x }, path(blob(random, 10.5), shaded(['#FBE9BF', '#DFBC80'])))),
  specks(dotsWithin(random, 26, 13), '#6B3B26', 0.9),
  specks(dotsWithin(random, 5, 14), '#FFFFFF', 1.6, 0.8),
]);

export const chickpea = (colours) =>
  shape(5.7, colours, () => [path('M3-4L7.2 0L3 4Z', colours[1]), ball(5.4, colours).draw()]);

export const tomatoWedge = shape(9, TOMATO, () => [
  wedge(29, '#CF2418', ['#FF8560', '#EC3F27'], 0.66).draw(),
  path('M-8-1.5Q0 11 8-1.5Q0 1-8-1.5Z', '#D5331B'),
  line('M-4 1l-.4.8M-1.4 2v1M1.4 2v1M4 1l.4.8', '#FFD36B', 1.1),
]);

export const watermelonCube = shape(13, ['#FF7378', '#EA3550'], (random) => [
  cube(23, watermelonCube.colours).draw(random),
  specks(dotsWithin(random, 14, 10), '#FFFFFF33', 0.9, 1),
  specks(
    around(3, 5.5).map((spot) => ({ ...spot, angle: random() * 90 })),
    '#3A1A1C',
    1.6,
    1.3,
  ),
]);

export const ribbon = shape(17, ['#F0FAD6', '#BFE293'], () => [
  path('M-25-3C-8-22 6 6 24-12L26 3C8 21-6-7-23 12Z', shaded(ribbon.colours)),
  line('M-25-3C-8-22 6 6 24-12M26 3C8 21-6-7-23 12', '#35823A', 1.6),
  line('M-21 2C-7-12 7 12 22-2', '#FFFFFF77', 3),
]);
