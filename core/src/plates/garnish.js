import { inset, scatter } from './arrange.js';
import { dollop, speckle } from './bases.js';
import { inRole } from './foods/index.js';
import { at, d, line, times } from './svg.js';

const MAX_KINDS = 4;

function zigzag(canvas, { colours: [colour] }, { x, y, rx, ry = rx }) {
  const reach = Math.min(rx, ry) * 0.8;
  const turns = times(5, (index) => {
    const swing =
      (index % 2 ? 1 : -1) * reach * canvas.between(0.7, 1.15) * (1 - Math.abs(index - 2) * 0.16);
    return d`c0 ${swing} ${reach * 0.3} ${swing} ${reach * 0.32} 0`;
  });
  const course = [d`M${-reach * 0.8} 0`, turns];
  return canvas.raise(
    'grain',
    at({ x, y, angle: 35 }, line(course, colour, 2.7), line(course, '#FFFFFF33', 0.6)),
  );
}

/** What goes on last: a spoonful of cream, a drizzle, nuts and cheese, herbs, and spices. */
export function garnish(canvas, foods, area) {
  const { rx, ry = rx } = area;
  const room = Math.min(Math.sqrt(rx * ry) / 55, 1);
  const countOf = ({ grams, look }) =>
    Math.ceil(
      Math.min(
        (12 + Math.sqrt(grams) * 11) / look.radius,
        canvas.maxInHeap / 3,
        look.maxCount ?? 16,
      ) * room,
    );
  const looks = inRole(foods, 'topping', 'herb')
    .slice(0, MAX_KINDS)
    .flatMap((food) => times(countOf(food), () => food.look));
  // In a savoury dish, honey has gone into the sauce.
  const isSavoury =
    inRole(foods, 'main', 'noodles').length > 0 || foods.some(({ id }) => id === 'miso');
  return [
    inRole(foods, 'cream')
      .slice(0, 1)
      .map(({ look }) => dollop(canvas, look, { x: area.x, y: area.y, rx: 8 + room * 9 })),
    inRole(foods, 'drizzle')
      .filter(({ look }) => !(look.sweet && isSavoury))
      .map(({ look }) => zigzag(canvas, look, area)),
    scatter(canvas, looks, inset(area, 3)),
    inRole(foods, 'dust').map(({ look: { colours, width, length, density = 1 } }) =>
      speckle(
        canvas,
        inset(area, 5),
        Math.ceil((room * density * 80) / width ** 2),
        colours[0],
        width,
        length,
      ),
    ),
  ];
}
