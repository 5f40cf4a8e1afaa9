// Dishes in which something is wrapped or folded round a filling.
import { heap, inset } from '../arrange.js';
import { dollop, pool, toastMarks } from '../bases.js';
import { inRole, piecesOf, without } from '../foods/index.js';
import { garnish } from '../garnish.js';
import { around, at, line, oval, path, shaded, slab, times } from '../svg.js';
import { ramekin } from './plated.js';
import { shareOf, withoutEgg } from './topped.js';

const OMELETTE = ['#FFE47E', '#F3BC3A'];

/** What shows at an opening, where the foods are split between `parts` of them. */
function filling(canvas, foods, parts, area, scale) {
  const [spread] = inRole(foods, 'cream', 'sauce');
  const rest = shareOf(without(foods, inRole(foods, 'cream')), parts);
  const part = { ...canvas, maxInHeap: canvas.maxInHeap / parts };
  return [
    spread && dollop(canvas, spread.look, inset(area, 1)),
    heap(part, piecesOf(rest), area, { cover: 1.45, scale }),
    garnish(part, rest, inset(area, 2)),
  ];
}

export function wrap(canvas, foods) {
  const [{ look }] = inRole(foods, 'bread');
  return [
    { x: -31, y: -3, angle: -4 },
    { x: 33, y: 6, angle: 14 },
  ].map((spot) =>
    at(
      spot,
      canvas.raise(
        'mound',
        path('M-30-32L-27 42Q-25 58 0 58T27 42L30-32Z', shaded(look.colours)),
        toastMarks(canvas, { y: 22, rx: 22, ry: 30 }),
        line('M-29-10Q-4 26 26 38M28 0Q18 16 4 24', look.crust, 1.3),
        oval(0, -32, 31, 28, look.crust),
        oval(0, -32, 29.5, 26.5, look.colours[0]),
        oval(0, -32, 26, 23, look.crust),
      ),
      filling(canvas, foods, 2, { y: -33, rx: 28, ry: 25 }, 0.72),
    ),
  );
}

export function tacos(canvas, foods) {
  const [{ look }] = inRole(foods, 'bread');
  return [-46, 0, 46].map((x) =>
    at(
      { x, y: x * 0.16, angle: 10 },
      canvas.raise(
        'mound',
        oval(0, 0, 30, 56, shaded(look.colours)),
        toastMarks(canvas, { rx: 27, ry: 52 }),
      ),
      filling(canvas, foods, 3, { x: -2, rx: 18, ry: 48 }, 0.85),
      canvas.raise(
        'piece',
        path('M2-56C40-50 40 50 2 56Q22 0 2-56Z', shaded(look.colours)),
        toastMarks(canvas, { x: 21, rx: 5, ry: 30 }),
      ),
    ),
  );
}

export function lettuceCups(canvas, foods) {
  const [cup] = inRole(foods, 'leaves');
  return around(3, 42, -90).map((spot, index) => [
    canvas.place(cup.look, { ...spot, angle: index * 120, scale: 2.2 }),
    filling(canvas, without(foods, cup), 3, { ...spot, rx: 27 }, 0.72),
  ]);
}

export function pitta(canvas, foods) {
  const [{ look }] = inRole(foods, 'bread');
  return [
    { x: -20, y: -34, angle: -18 },
    { x: 17, y: 26, angle: -8 },
  ].map((spot) =>
    at(
      spot,
      canvas.raise('piece', oval(0, -2, 50, 22, look.crust)),
      filling(canvas, foods, 2, { y: -7, rx: 44, ry: 18 }, 0.9),
      canvas.raise(
        'mound',
        path('M-50-2Q0 14 50-2C50 60-50 60-50-2Z', shaded(look.colours)),
        toastMarks(canvas, { y: 24, rx: 32, ry: 14 }),
      ),
    ),
  );
}

export function sandwich(canvas, foods) {
  const [{ look }] = inRole(foods, 'bread');
  const triangle = 'M-54 0H54L0 50Z';
  const slice = (y) =>
    at({ y }, line(triangle, look.crust, 7), path(triangle, shaded(look.colours)));
  const cheese = foods.find(({ id }) => id === 'cheddar');
  return [
    { x: -14, y: -38, angle: -16 },
    { x: 12, y: 25, angle: -8 },
  ].map((spot) =>
    at(
      spot,
      canvas.raise('mound', slice(-17)),
      cheese && dollop(canvas, cheese.look, { y: -5, rx: 54, ry: 12 }),
      filling(canvas, foods, 2, { y: -4, rx: 50, ry: 9 }, 0.75),
      canvas.raise(
        'mound',
        slice(2),
        line('M-32 8l-3 5M-15 8l-10 15M2 8l-17 25M19 8l-24 35M36 8L18 32', '#6E3812AA', 3.4),
      ),
    ),
  );
}

export const omelette = (canvas, foods) =>
  at(
    { angle: -22, y: -4 },
    canvas.raise('piece', oval(0, 4, 72, 44, shaded(OMELETTE))),
    filling(canvas, withoutEgg(foods), 1, { y: -10, rx: 62, ry: 26 }, 1),
    canvas.raise(
      'mound',
      path('M-73 2Q-36-8 0-3T73 2C70 76-70 76-73 2Z', shaded(OMELETTE)),
      toastMarks(canvas, { y: 26, rx: 50, ry: 22 }),
    ),
    garnish(canvas, inRole(foods, 'topping', 'herb', 'dust'), { y: 24, rx: 48, ry: 22 }),
  );

/** Rolls of rice paper, which the filling shows through. */
export function summerRolls(canvas, foods) {
  const pot = { x: 50, y: 42, rx: 17 };
  const [main] = inRole(foods, 'main');
  const inside = inRole(foods, 'leaves', 'side').slice(0, 4);
  return [
    [-1, 0, 1].map((row) =>
      at(
        { x: row * 13 - 9, y: row * 34 - 8, angle: -24 },
        canvas.raise('mound', slab(104, 33, 15, '#F1EEDC')),
        inside.map(({ role, look }) =>
          times(5, (index) => {
            const y = role === 'leaves' ? 0 : canvas.between(-12, 12);
            return canvas.place(look, { x: index * 16 - 32, y, scale: 0.85 });
          }),
        ),
        main &&
          [-29, 0, 29].map((x) => canvas.place(main.look, { x, scale: 11 / main.look.radius })),
        slab(104, 33, 15, '#FFFFFF40'),
        line('M-40-11H38', '#FFFFFF99', 2.2),
      ),
    ),
    ramekin(canvas, pot),
    pool(canvas, ['#EBA94A', '#C4741F'], pot),
  ];
}
