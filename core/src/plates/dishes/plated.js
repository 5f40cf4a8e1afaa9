// Dishes whose foods are simply put on a plate, together or apart.
import { fan, heap, inset, sectionsOf } from '../arrange.js';
import { breadSlice, dollop, grains, nest, pool } from '../bases.js';
import { heaviest, inRole, piecesOf, without } from '../foods/index.js';
import { garnish } from '../garnish.js';
import { at, circle, polar, times } from '../svg.js';

const MAX_SECTIONS = 5;

/** One food by itself. */
export function portion(canvas, food, area) {
  const { role, look } = food;
  if (role === 'grain') return grains(canvas, look, area);
  if (role === 'noodles') return nest(canvas, look, area);
  if (role === 'cream') return dollop(canvas, look, inset(area, area.rx * 0.3));
  if (role === 'bread')
    return breadSlice(canvas, look, { ...area, angle: -20, scale: area.rx / 44 });
  if (look.aligned)
    return fan(
      canvas,
      look,
      Math.round(Math.min(area.rx * 2.1, 80) / look.radius),
      area,
      Math.min(area.rx / 40, 1.05),
    );
  return heap(canvas, [food], area, { cover: 1.7, scale: look.each ? 1.25 : 1.1 });
}

/** Each food in a place of its own. With too many, the lightest share the last. */
function sections(canvas, served, area) {
  // Onion is cooked into the rest, and is never a side by itself.
  const foods = served.filter(({ id }) => id !== 'onion');
  const byWeight = [...foods].sort((a, b) => b.grams - a.grams);
  const shared = foods.length > MAX_SECTIONS ? piecesOf(byWeight.slice(MAX_SECTIONS - 1)) : [];
  const apart = without(foods, shared).slice(0, MAX_SECTIONS);
  const places = sectionsOf(area, apart.length + Math.sign(shared.length));
  return [
    shared.length > 0 && heap(canvas, shared, places.at(-1)),
    apart.map((food, index) => portion(canvas, food, places[index])),
  ];
}

export function tossed(canvas, foods) {
  const area = { rx: 74 };
  const bed = heaviest(inRole(foods, 'noodles', 'grain'));
  const sauce = foods.find(({ id }) => id === 'tinned tomato');
  const pieces = piecesOf(foods);
  return [
    bed && portion(canvas, bed, area),
    sauce && pool(canvas, sauce.look.colours, inset(area, bed ? 30 : 0), bed ? 0.14 : 0.02),
    bed
      ? heap(canvas, pieces, inset(area, 4), {
          cover: Math.min(0.2 + pieces.length * 0.17, 0.72),
          scale: 1.08,
        })
      : heap(canvas, pieces, area, { cover: sauce ? 0.2 * pieces.length : 1.65, scale: 1.18 }),
    garnish(canvas, foods, inset(area, 12)),
  ];
}

/** The main food with its sides around it. */
export function composed(canvas, foods) {
  const served = inRole(foods, 'bread', 'grain', 'noodles', 'leaves', 'side', 'cream', 'main');
  return [
    sections(canvas, served, { rx: 77 }),
    garnish(canvas, without(foods, served), { rx: 54 }),
  ];
}

/** Toppings side by side on a bed of grains or noodles. */
export function grainBowl(canvas, foods) {
  const bed = heaviest(inRole(foods, 'grain', 'noodles'));
  const toppings = piecesOf(foods);
  return [
    bed && portion(canvas, bed, { rx: 74 }),
    sections(canvas, bed && toppings.length < 4 ? [bed, ...toppings] : toppings, {
      rx: bed ? 67 : 74,
    }),
    garnish(canvas, foods, { rx: 50 }),
  ];
}

/** Everything from the wok, with its rice beside it. */
export function stirFry(canvas, foods) {
  const [rice] = inRole(foods, 'grain');
  const area = { x: 17, y: 12, rx: 53, ry: 56 };
  return [
    grains(canvas, rice.look, { x: -18, y: -13, rx: 53, ry: 56 }),
    pool(canvas, ['#B06A2C', '#7E4218'], inset(area, 9), 0.1),
    heap(canvas, piecesOf(foods), area, { cover: 1.45, scale: 1.08 }),
    garnish(canvas, foods, inset(area, 4)),
  ];
}

export const ramekin = (canvas, { x, y, rx }) =>
  canvas.raise(
    'mound',
    at({ x, y }, circle(0, 0, rx + 5, '#56789F'), circle(0, 0, rx + 2, '#36527A')),
  );

/** Sticks or wedges fanned round a pot of something to dip them in. */
export function dip(canvas, foods) {
  const [cream] = inRole(foods, 'cream');
  const nutButter = foods.find(({ id }) => id === 'peanut butter');
  const pot = { x: 20, y: 17, rx: 30 };
  const dippers = piecesOf(foods).slice(0, MAX_SECTIONS);
  const looks = dippers.flatMap(({ look }) =>
    times(Math.round(175 / look.radius / dippers.length), () => look),
  );
  return [
    looks.map((look, index) => {
      const angle = 108 + (index * 226) / (looks.length - 1);
      const { x, y } = polar(54, angle);
      return canvas.place(look, {
        x: x + 7,
        y: y + 6,
        angle: angle + canvas.between(4, 14),
        scale: 1.05,
      });
    }),
    ramekin(canvas, pot),
    dollop(canvas, nutButter ? { colours: ['#F0CB94', '#DBA562'] } : cream.look, pot),
    garnish(canvas, without(foods, cream), inset(pot, 2)),
  ];
}
