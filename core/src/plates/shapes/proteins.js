import {
  arc,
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
import { dotsWithin, GLINT, shape } from './cuts.js';

const EGG_WHITE = ['#FFFFFF', '#F6EEDF'];

const yolk = (radius) => [
  circle(0.6, 0.9, radius + 0.7, '#D9922B44'),
  circle(0, 0, radius, shaded(['#FFC531', '#F58F0A'])),
  line(arc(radius * 0.62, 205, 260), '#FFFFFFBB', radius * 0.17),
];

export const friedEgg = shape(25, EGG_WHITE, (random) => {
  const outline = blob(random, 25, { corners: 12, wobble: 0.13 });
  return [line(outline, '#E0A552', 1.8), path(outline, shaded(EGG_WHITE)), yolk(10.5)];
});

export const poachedEgg = shape(22, EGG_WHITE, (random) => [
  path(blob(random, 24, { ry: 20, wobble: 0.08 }), shaded(EGG_WHITE)),
  path('M-2 7Q6 10 7 18Q12 26 20 21Q25 15 16 10Q10 6 8-2Z', shaded(['#FFBE2B', '#F79A10'])),
  yolk(9),
]);

export const eggHalf = shape(16, EGG_WHITE, () => [
  path('M-17 0C-17-18 20-17 20 0S-17 18-17 0Z', shaded(EGG_WHITE)),
  circle(0, 0, 9.4, '#FFD75E'),
  yolk(7.2),
]);

/** A piece of fish, with the lines between its flakes. */
export const fillet = (colours, flakes, glaze) =>
  shape(31, colours, () => [
    path('M-38-14Q-4-24 34-17Q42-1 37 15Q0 22-36 18Q-44 2-38-14Z', shaded(colours)),
    line(
      times(7, (index) => d`M${index * 9.5 - 32} -14q9 8 7 15q-1 7-6 14`),
      flakes,
      1.3,
    ),
    line('M-27-9l-3 17M-9-12l-3 23M9-12l-3 23M26-10l-3 19', glaze, 4.4),
    line('M-30-11Q-8-17 14-15', GLINT, 1.5),
  ]);

export const chickenBreast = shape(31, ['#F2C67E', '#C9822F'], () => [
  path('M-42 2C-42-26 4-26 28-12Q46-1 44 7C24 22-42 32-42 2Z', shaded(chickenBreast.colours)),
  line('M-24-12l-9 22M-9-15l-12 31M5-14l-12 30M18-10l-10 24M30-4l-6 14', '#7C3F16AA', 3.2),
  line('M-34-6Q-26-17-10-17', GLINT, 1.4),
]);

/** A slice of meat, browned at the edge. */
export const carved = (length, width, crust, colours) =>
  shape(Math.sqrt((length * width) / 3.6), colours, (random) => {
    const [x, y, curl] = [length / 2, width / 2, 2 + random() * 4];
    const outline = d`M${3 - x} ${-y}Q0 ${-y - curl} ${x} ${1 - y}L${x - 3} ${y}Q0 ${y - curl} ${-x} ${y - 1}Z`;
    const fibres = times(6, (index) => ({ x: (index - 2.5) * x * 0.28, y: -curl / 3, angle: 115 }));
    return [
      line(outline, crust, 3),
      path(outline, shaded(colours)),
      specks(fibres, '#FFE9D544', 0.7, y),
    ];
  });

export const meatball = shape(13, ['#D99A5B', '#8F4C22'], (random) => [
  path(blob(random, 13, { corners: 14, wobble: 0.06 }), shaded(meatball.colours)),
  specks(dotsWithin(random, 14, 11), '#5E2B1277', 1.8),
  line(arc(8.5, 205, 255), '#FFFFFF55', 1.6),
]);

export const prawn = shape(13, ['#FFC2A0', '#F2683C'], () => [
  path('M6 7L-3 9L0 12.5L-1 18L8 11Z', '#E4482A'),
  times(7, (index) => {
    const angle = 42 - index * 37;
    const width = 3.2 + index * 0.55;
    return at({ ...polar(9.5, angle), angle }, oval(0, 0, width, 5.4, shaded(prawn.colours)));
  }),
  line(arc(7, 180, 380), '#FFEFE2AA', 2.2),
  line(arc(12, 200, 270), GLINT, 1),
]);

export const sardine = shape(13, ['#EEF0EC', '#A5B0B6'], () => [
  path('M26 0L38-7L35 0L38 7Z', '#566B7E'),
  path('M-32-6Q0-12 29-1V1Q0 12-32 6Q-35 0-32-6Z', shaded(sardine.colours)),
  path('M-32-6Q0-12 29-1Q0-3-33-1Z', '#4F6A85'),
  line('M-26 3Q-4 5 16 2', '#E7C27A99', 1.8),
  specks(
    times(5, (index) => ({ x: index * 8 - 22, y: -0.4 })),
    '#2F4356',
    1.3,
  ),
]);

/** A thin slice that falls in folds, such as smoked salmon or ham. */
export const draped = (colours, fat) =>
  shape(14, colours, (random) => [
    path(blob(random, 20, { ry: 11, corners: 11, wobble: 0.18 }), shaded(colours)),
    line(
      times(5, (index) => d`M${index * 6 - 14} -7q5 6 3 14`),
      fat,
      0.9,
    ),
    line('M-16 2Q-6-4 2 1T16-1', `${colours[1]}AA`, 2),
  ]);
