import { breadSlice } from './bases.js';
import { createCanvas } from './canvas.js';
import { dishFor } from './dishes/index.js';
import { foodsOf, inRole, textOf } from './foods/index.js';
import { at } from './svg.js';
import { SETTINGS, tableTop, UTENSILS, VESSELS } from './table.js';

const EATEN_WITH_CHOPSTICKS = /soy sauce|fish sauce|miso|kimchi|noodle|edamame/;

/** A little of what went in, left on the table. */
const trimmings = (canvas, foods) => [
  inRole(foods, 'citrus')
    .slice(0, 1)
    .map(({ look }) => [
      canvas.place(look, { x: -116, y: -68, angle: -30, scale: 1.25 }),
      canvas.place(look, { x: -119, y: -32, angle: 40, scale: 1.1 }),
    ]),
  inRole(foods, 'herb')
    .slice(0, 1)
    .map(({ look }) => [
      canvas.place(look, { x: -84, y: -80, angle: 30, scale: 1.3 }),
      canvas.place(look, { x: 88, y: 80, angle: -50, scale: 1.3 }),
    ]),
];

/**
 * A recipe's plate from above, as SVG that is the same every time. Only the 'light' `quality` is for
 * a phone. Given its `position` in a list, it is laid on another colour than its neighbours. Plates
 * on one web page each need their own `idPrefix`.
 */
export function drawPlate(recipe, { quality = 'light', position, idPrefix = '' } = {}) {
  const text = textOf(recipe);
  const foods = foodsOf(recipe);
  const dish = dishFor(recipe.title, foods);
  const canvas = createCanvas(recipe.title.toLowerCase(), quality, idPrefix);
  const setting =
    position === undefined ? canvas.pick(SETTINGS) : SETTINGS[position % SETTINGS.length];
  const utensil =
    dish.utensil === 'fork' && EATEN_WITH_CHOPSTICKS.test(text) ? 'chopsticks' : dish.utensil;
  const [bread] = dish.holdsBread ? [] : inRole(foods, 'bread');
  return canvas.toSvg(
    tableTop(canvas, setting),
    trimmings(canvas, foods),
    utensil && canvas.raise('piece', at({ x: 116, angle: 4 }, UTENSILS[utensil]())),
    VESSELS[dish.vessel ?? 'plate'](canvas, setting),
    dish.draw(canvas, foods, text),
    bread && breadSlice(canvas, bread.look, { x: -92, y: 52, angle: -28, scale: 0.85 }),
  );
}
