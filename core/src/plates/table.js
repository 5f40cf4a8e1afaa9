// Everything in the picture that is not food.
import { FRAME } from './canvas.js';
import { arc, at, circle, line, oval, path, shaded, slab } from './svg.js';

// An odd number, since the library deals its four meals in turn and each should get every colour.
export const SETTINGS = [
  { table: '#CBE5DA', cloth: '#F7F4EA', glaze: ['#3C5F86', '#243D5E'] },
  { table: '#F1D3DF', cloth: '#FFF6F2', glaze: ['#6FA79B', '#437C73'] },
  { table: '#F7DCC0', cloth: '#FFF8EC', glaze: ['#35857C', '#1E5C58'] },
  { table: '#D9D3F6', cloth: '#F8F5FF', glaze: ['#F5B5C4', '#DE8AA2'] },
  { table: '#CBE0F2', cloth: '#FAFAF5', glaze: ['#E39572', '#C06A48'] },
  { table: '#F6E7B4', cloth: '#FFFCF0', glaze: ['#7C9BD1', '#5272AE'] },
  { table: '#F5CDBF', cloth: '#FFF5EE', glaze: ['#56557F', '#38375C'] },
  { table: '#DCE7C3', cloth: '#FCFBF0', glaze: ['#A391D9', '#7865B5'] },
  { table: '#EBD5EE', cloth: '#FDF8FB', glaze: ['#5FA3BF', '#3B7B99'] },
];

const CHINA = ['#FFFFFF', '#F3EEE6'];
const BRASS = ['#F0D9A0', '#C79F55'];
const SHADOW = '#3A1E1420';

const rim = (canvas, radius, fill, ...attached) => [
  circle(2.5, 4, radius, SHADOW),
  canvas.raise('vessel', attached, circle(0, 0, radius, fill)),
];

const hollow = (radius, colours) => [
  circle(0, 0, radius - 4, colours[1]),
  circle(1, 1.4, radius - 6, shaded([colours[1], colours[0]])),
  line(arc(radius - 2, 195, 255), '#FFFFFF88', 1.5),
];

export const VESSELS = {
  plate: (canvas, { glaze }) => [
    rim(canvas, 91, CHINA[0]),
    line(arc(89.6, 0, 359.9), glaze[0], 2.8),
    circle(0, 0, 77, '#E9E2D8'),
    circle(0.8, 1.1, 75.8, shaded(CHINA)),
  ],
  bowl: (canvas, { glaze }) => [rim(canvas, 88, glaze[0]), hollow(88, glaze)],
  mug: (canvas, { glaze }) => [
    rim(canvas, 72, glaze[0], line('M60 22L90 35', glaze[0], 19)),
    hollow(72, glaze),
  ],
  glass: (canvas) => [rim(canvas, 72, '#F4F8FA'), hollow(72, ['#FFFFFF', '#D3DEE5'])],
  covered: (canvas, { glaze }) => [
    rim(canvas, 78, glaze[1], slab(190, 48, 16, glaze[1])),
    canvas.raise('mound', circle(0, 0, 74, shaded(glaze))),
    line([arc(58, 0, 359.9), arc(40, 0, 359.9)], '#FFFFFF33', 1.6),
    line(arc(67, 195, 255), '#FFFFFF88', 2.4),
    circle(1.5, 2.5, 15, SHADOW),
    circle(0, 0, 14, shaded(BRASS)),
  ],
  pan: (canvas) => [
    rim(canvas, 88, '#45434B', line('M78 28L138 56', '#3A383F', 19)),
    line('M104 40L150 61.5', '#B9814B', 21),
    hollow(88, ['#3A383F', '#232227']),
  ],
};

const HANDLE = 'M-2-28L-4.5 62Q0 70 4.5 62L2-28Z';

export const UTENSILS = {
  fork: () => [
    path(HANDLE, BRASS[1]),
    path('M-9.5-46H9.5Q10-30 0-24Q-10-30-9.5-46Z', BRASS[1]),
    line('M-8.2-45V-67M-2.7-45V-68M2.7-45V-68M8.2-45V-67', BRASS[1], 2.6),
    line('M-.8-24L-2 58', BRASS[0], 1.2),
  ],
  spoon: () => [
    path(HANDLE, BRASS[1]),
    oval(0, -46, 14, 21, BRASS[1]),
    oval(0, -46, 12, 19, shaded(BRASS)),
    line('M-.8-22L-2 58', BRASS[0], 1.2),
  ],
  chopsticks: () => [
    path('M-5-76H-3L-4 74H-9ZM2-76H4L9 74H4Z', '#B27A47'),
    path('M-8.2 44H-3.8L-4 74H-9ZM3.6 44H8L9 74H4Z', '#3B2A2A'),
  ],
};

/** The table top, with a striped napkin tucked under the dish. */
export const tableTop = (canvas, { table, cloth, glaze }) => [
  slab(FRAME.width, FRAME.height, 0, table),
  at(
    { x: -96, y: 62, angle: canvas.between(12, 40) },
    at({ x: 1, y: 0.5 }, slab(128, 128, 3, SHADOW)),
    slab(128, 128, 3, cloth),
    line('M-63-52H63M-63-47H63M-63 52H63M-63 47H63', `${glaze[0]}77`, 1.6),
  ),
];
