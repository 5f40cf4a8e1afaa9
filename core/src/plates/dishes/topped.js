// Dishes with a base that the other foods sit on.
import { heap, inset } from '../arrange.js';
import { breadSlice, dollop, pool, speckle, toastMarks } from '../bases.js';
import { inRole, piecesOf, without } from '../foods/index.js';
import { garnish } from '../garnish.js';
import { around, at, blob, d, line, path, shaded } from '../svg.js';

export const shareOf = (foods, parts) =>
  foods.map((food) => ({ ...food, grams: food.grams / parts }));

export const withoutEgg = (foods) => foods.filter(({ id }) => id !== 'egg');

const cutsAcross = (radius, colour) =>
  line(
    around(6, radius, 12).map(({ x, y }) => d`M0 0L${x} ${y}`),
    colour,
    1.3,
  );

const round = (canvas, radius, edge, colours) => [
  path(blob(canvas.random, radius, { corners: 16, wobble: 0.025 }), edge),
  path(blob(canvas.random, radius * 0.89, { corners: 16, wobble: 0.04 }), shaded(colours)),
];

export function toast(canvas, foods) {
  const [bread] = inRole(foods, 'bread');
  const [spread] = inRole(foods, 'cream');
  const toppings = shareOf(without(foods, spread), 2);
  const top = bread.look.form === 'slice' ? { rx: 30, ry: 34 } : { rx: 26, ry: 42 };
  const salad = inRole(foods, 'leaves');
  return [
    [
      { x: 26, y: -52 },
      { x: -26, y: 54 },
    ].map((spot) => heap(canvas, salad, { ...spot, rx: 26, ry: 17 }, { cover: 1.1 })),
    [
      { x: -36, y: -10, angle: -6 },
      { x: 37, y: 11, angle: 9 },
    ].map((spot) =>
      at(
        spot,
        breadSlice(canvas, bread.look, {}),
        spread && dollop(canvas, spread.look, top),
        heap(canvas, inRole(toppings, 'side'), top, { cover: 0.62 }),
        heap(canvas, inRole(toppings, 'main'), { ...top, angle: -72 }, { cover: 0.7, scale: 1.05 }),
        garnish(canvas, toppings, inset(top, 7)),
      ),
    ),
  ];
}

export function pizza(canvas, foods) {
  const [sauce] = inRole(foods, 'sauce');
  return [
    canvas.raise(
      'mound',
      round(canvas, 79, '#DFA95C', ['#F5DDAC', '#EFCB8A']),
      toastMarks(canvas, { rx: 76 }),
    ),
    sauce && pool(canvas, sauce.look.colours, { rx: 67 }, 0.03),
    heap(canvas, inRole(foods, 'side', 'main'), { rx: 65 }, { cover: 0.58 }),
    cutsAcross(78, '#6B2A1277'),
    heap(canvas, inRole(foods, 'leaves'), { rx: 36 }, { cover: 0.2 }),
    garnish(canvas, foods, { rx: 60 }),
  ];
}

export function pancakeStack(canvas, foods) {
  const fruit = inRole(foods, 'side');
  return [
    [
      { x: 9, y: 13 },
      { x: 1, y: 3 },
      { x: -7, y: -8 },
    ].map((spot) =>
      canvas.raise('mound', at(spot, round(canvas, 56, '#F7D891', ['#CE8232', '#E8AE58']))),
    ),
    garnish(canvas, withoutEgg(foods), { x: -9, y: -10, rx: 48 }),
    heap(canvas, fruit, { x: 8, y: 8, rx: 32 }, { cover: 0.5 }),
    heap(canvas, fruit, { x: -28, y: 54, rx: 30, ry: 18 }, { cover: 0.8 }),
  ];
}

/** A frittata or a savoury pancake, with its vegetables set in it. */
export const frittata = (canvas, foods) => [
  canvas.raise(
    'mound',
    round(canvas, 72, '#CE8B38', ['#FBDC7E', '#EBB24E']),
    toastMarks(canvas, { rx: 66 }),
  ),
  heap(canvas, piecesOf(withoutEgg(foods)), { rx: 60 }, { cover: 0.5, scale: 0.85 }),
  cutsAcross(71, '#7A4416BB'),
  garnish(canvas, foods, { rx: 58 }),
];

export function jacketPotato(canvas, foods) {
  const potato = foods.find(({ id }) => id?.endsWith('potato'));
  const skin = potato.id === 'potato' ? ['#C99552', '#96622B'] : ['#B85F3C', '#7E3524'];
  const [sauce] = inRole(foods, 'sauce');
  const half = (rx, ry, colours) =>
    path(blob(canvas.random, rx, { ry, corners: 12, wobble: 0.04 }), shaded(colours));
  const filling = { rx: 42, ry: 18 };
  return [
    { x: -10, y: -29 },
    { x: 10, y: 29 },
  ].map((spot) =>
    at(
      { ...spot, angle: -18 },
      canvas.raise('mound', half(64, 30, skin), half(58, 25, potato.look.colours)),
      speckle(canvas, { rx: 53, ry: 21 }, 40, '#FFFFFF33', 1.4, 4),
      sauce && dollop(canvas, { ...sauce.look, lumpy: true }, inset(filling, 6)),
      heap(canvas, piecesOf(without(foods, potato)), filling, { cover: 0.75 }),
      garnish(canvas, foods, filling),
    ),
  );
}
