// Dishes that are mostly a liquid or a cream.
import { heap, inset, sectionsOf } from '../arrange.js';
import { dollop, nest, pool, speckle, swirl } from '../bases.js';
import { heaviest, inRole, piecesOf, without } from '../foods/index.js';
import { garnish } from '../garnish.js';
import { line } from '../svg.js';
import { portion } from './plated.js';

const BROTH = ['#F0C873', '#D49A3C'];
const MILKY = ['#FFF9EA', '#EEDFC0'];
const BLENDED = /blend|blitz|pur[eé]e until|saag|palak/;

/** A liquid takes the colour of whatever stains it most. */
const colourFrom = (foods) =>
  heaviest(
    foods.filter(({ look }) => look.colours.length > 1),
    ({ grams, look }) => grams * (look.strength ?? 1),
  )?.look.colours ?? BROTH;

/** The colours of the liquid, and the pieces that are still whole in it. */
function simmered(foods, text) {
  const blended = BLENDED.test(text) ? inRole(foods, 'side', 'leaves') : [];
  const colours = colourFrom([...inRole(foods, 'sauce'), ...blended]);
  return { colours, blended, pieces: without(piecesOf(foods), blended) };
}

const isCreamy = (foods) => foods.some(({ id }) => id === 'coconut milk');

const lentilsIn = (canvas, foods, area) =>
  inRole(foods, 'sauce')
    .filter(({ look }) => look.lumpy)
    .map(({ look }) =>
      canvas.raise('grain', speckle(canvas, inset(area, 4), 240, look.colours[0], 3.6, 0.5)),
    );

export const soupOf = (radius) => (canvas, foods, text) => {
  const area = { rx: radius };
  const { colours, blended, pieces } = simmered(foods, text);
  const [noodles] = inRole(foods, 'noodles');
  const [grain] = inRole(foods, 'grain');
  return [
    pool(canvas, colours, area),
    lentilsIn(canvas, foods, area),
    noodles && nest(canvas, noodles.look, { x: -8, y: -6, rx: radius * 0.72 }),
    grain &&
      speckle(
        canvas,
        inset(area, 8),
        90,
        grain.look.colours[1],
        grain.look.width,
        grain.look.length,
      ),
    // A few pieces are kept back from the blender, to say what the soup is.
    blended.length > 0 && [
      swirl(canvas, isCreamy(foods) ? MILKY[0] : colours[0], area),
      heap(canvas, [heaviest(blended)], { x: 12, y: 8, rx: 30 }, { cover: 0.45, scale: 0.95 }),
    ],
    heap(canvas, pieces, inset(area, 4), { cover: noodles ? 0.5 : 0.68, scale: 1.05 }),
    garnish(canvas, foods, inset(area, 22)),
  ];
};

/** A thick sauce full of pieces, with any rice at its side. */
export function stew(canvas, foods, text) {
  const { colours, blended, pieces } = simmered(foods, text);
  const [starch] = inRole(foods, 'grain', 'noodles');
  const area = starch ? { x: 26, y: 15, rx: 46, ry: 52 } : { rx: 70 };
  const isCounted = pieces.some(({ look }) => look.each);
  const hasMain = inRole(pieces, 'main').length > 0;
  return [
    pool(canvas, colours, { rx: 75 }),
    lentilsIn(canvas, foods, { rx: 75 }),
    isCreamy(foods) && swirl(canvas, MILKY[0], { ...area, rx: 60, ry: 60 }),
    heap(canvas, inRole(blended, 'leaves'), { rx: 72 }, { cover: 0.3, scale: 0.5 }),
    heap(canvas, pieces, isCounted ? area : { rx: 71 }, {
      cover: Math.min(0.12 + pieces.length * 0.19, 1),
      scale: hasMain ? 1.15 : 1,
    }),
    starch && portion(canvas, starch, { x: -36, y: -21, rx: 35, ry: 42 }),
    garnish(canvas, foods, inset(area, 8)),
  ];
}

/** Porridge, yogurt or chia pudding, with its toppings side by side. */
export function creamyBowl(canvas, foods) {
  const area = { rx: 74 };
  const [grain] = inRole(foods, 'grain');
  const creams = inRole(foods, 'cream');
  const drizzles = inRole(foods, 'drizzle').slice(0, 1);
  const chia = !grain && foods.find(({ id }) => id === 'chia');
  const pieces = piecesOf(foods).slice(0, 4);
  const top = pieces.some(({ look }) => look.each)
    ? { rx: 58 }
    : { x: 12, y: -6, rx: pieces.length > 1 ? 54 : 46 };
  const places = sectionsOf(top, pieces.length);
  return [
    pool(canvas, MILKY, area),
    grain
      ? grain.look.colours.map((colour) =>
          canvas.raise(
            'grain',
            speckle(canvas, inset(area, 5), 150, colour, grain.look.width, grain.look.length),
          ),
        )
      : creams.slice(0, 1).map(({ look }) => dollop(canvas, look, inset(area, 3))),
    chia &&
      ['#B9B2A8', '#4B4547'].map((colour) =>
        speckle(canvas, inset(area, 3), 260, colour, 1.7, 0.6),
      ),
    drizzles.map(({ look }) => swirl(canvas, look.colours[0], { rx: 82 })),
    pieces.map((food, index) => portion(canvas, food, places[index])),
    garnish(canvas, without(foods, creams, drizzles, chia), { x: -4, y: 6, rx: 58 }),
  ];
}

export function smoothie(canvas, foods) {
  const area = { rx: 61 };
  const fruit = inRole(foods, 'side');
  const colours = colourFrom(inRole(foods, 'side', 'leaves', 'dust'));
  return [
    pool(canvas, colours, area),
    swirl(canvas, colours[0], area),
    heap(canvas, fruit, { x: -20, y: 14, rx: 30 }, { cover: 0.8, scale: 1.15 }),
    garnish(canvas, without(foods, inRole(foods, 'cream')), { x: -8, y: 6, rx: 40 }),
    canvas.raise(
      'mound',
      line('M22-18L84-72', '#FFFFFF', 10),
      line('M31-26l3-2.6M47-40l3-2.6M63-54l3-2.6M79-67.6l3-2.6', '#F08FAE', 9),
    ),
  ];
}
