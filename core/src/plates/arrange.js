// Ways to lay pieces out in an area, which is an oval `{ x, y, rx, ry }` or a circle with no `ry`.
import { around, polar, times } from './svg.js';

export const GOLDEN_ANGLE = 137.508;
const TRIES = 9;
const MAX_COUNTED = 7;
// How much room a gram takes, and how high in a heap it lies.
const BULK = { leaves: 2.2, main: 1.3 };
const LAYER = { leaves: 0.1, side: 0.55, main: 0.95 };

export const inset = ({ rx, ry = rx, ...centre }, by) => ({
  ...centre,
  rx: Math.max(rx - by, 1),
  ry: Math.max(ry - by, 1),
});

/** Spots in a sunflower's spiral, each nudged a little, which leaves no clumps and no gaps. */
export function evenSpots({ random }, { x = 0, y = 0, rx, ry = rx }, count) {
  const turn = random() * 360;
  return times(count, (index) => {
    const unit = polar(Math.sqrt((index + 0.5) / count), turn + index * GOLDEN_ANGLE);
    const nudge = polar((random() * 0.9) / Math.sqrt(count + 20), random() * 360);
    return {
      x: x + (unit.x + nudge.x) * rx,
      y: y + (unit.y + nudge.y) * ry,
      angle: random() * 360,
    };
  });
}

export function spotIn({ random }, { x = 0, y = 0, rx, ry = rx }) {
  const unit = polar(Math.sqrt(random()), random() * 360);
  return { x: x + unit.x * rx, y: y + unit.y * ry, angle: random() * 360 };
}

/** Of a few random spots, the one farthest from those `taken`, so that pieces spread with no grid. */
function freeSpot(canvas, area, taken) {
  let best = { room: -1 };
  for (let tried = 0; tried < TRIES; tried += 1) {
    const spot = spotIn(canvas, area);
    const room = taken.reduce(
      (least, { x, y }) => Math.min(least, (x - spot.x) ** 2 + (y - spot.y) ** 2),
      Infinity,
    );
    if (room > best.room) best = { spot, room };
  }
  return best.spot;
}

/** One piece for each of `looks`, the last on top. */
export function scatter(canvas, looks, area, scale = 1) {
  const taken = [];
  // The top pieces choose first, since it is their spacing that shows.
  return [...looks]
    .reverse()
    .map((look) => {
      const spot = freeSpot(canvas, inset(area, look.radius * scale * 0.85), taken);
      taken.push(spot);
      return canvas.place(look, { ...spot, scale: scale * canvas.between(0.9, 1.1) });
    })
    .reverse();
}

/** Pieces side by side, as slices are fanned out or spears laid in a bundle. */
export function fan(canvas, look, count, { x = 0, y = 0, rx, angle = -25 }, scale = 1) {
  const gap = Math.min((rx * 1.8) / count, look.radius * 1.9 * scale);
  return times(count, (index) => {
    const along = index - (count - 1) / 2;
    const offset = polar(-along * gap, angle + 90);
    const turn = angle + along * 4 + canvas.between(-3, 3);
    return canvas.place(look, { x: x + offset.x, y: y + offset.y, angle: turn, scale });
  });
}

/** As many whole pieces as the weight makes: a few in a row, or more in a ring. */
function countOut(canvas, { look, grams }, area, scale) {
  const { x = 0, y = 0, rx, ry = rx } = area;
  const count = Math.min(Math.max(Math.round(grams / look.each), 1), MAX_COUNTED);
  const room = Math.sqrt((rx * ry) / count) / look.radius;
  const fitted = Math.min(scale, room);
  if (count <= 3)
    return fan(canvas, look, count, { angle: count > 1 ? -65 : -25, ...area }, fitted);
  const reach = Math.min(rx * 0.6, look.radius * fitted * 2.2);
  return around(count, reach, 15).map((spot, index) => {
    const angle = 15 + (index * 360) / count + canvas.between(-14, 14);
    return canvas.place(look, { x: x + spot.x, y: y + (spot.y * ry) / rx, angle, scale: fitted });
  });
}

/** Foods tossed together, each with a share that follows its weight, covering the area `cover` times. */
export function heap(canvas, foods, area, { cover = 1.5, scale = 1 } = {}) {
  const { rx, ry = rx } = area;
  const loose = foods.filter(({ look }) => !look.each);
  const shares = loose.map(
    ({ role, grams, look }) => (grams * (look.bulk ?? BULK[role] ?? 1)) ** 0.9,
  );
  const total = shares.reduce((sum, share) => sum + share, 0);
  const counts = loose.map(
    ({ look }, index) =>
      (cover * rx * ry * shares[index]) /
      total /
      (Math.max(look.radius, look.thin ? 7 : 0) * scale) ** 2,
  );
  // Past the limit there are fewer, larger pieces.
  const excess = Math.max(counts.reduce((sum, count) => sum + count, 0) / canvas.maxInHeap, 1);
  const looks = loose
    .flatMap(({ role, look }, index) =>
      times(Math.ceil(counts[index] / excess), () => ({
        look,
        height: LAYER[role] + canvas.random() + look.radius / 30,
      })),
    )
    .sort((a, b) => a.height - b.height)
    .map(({ look }) => look);
  const counted = foods.filter(({ look }) => look.each);
  const places = sectionsOf(area, counted.length);
  return [
    scatter(canvas, looks, area, scale * Math.min(excess ** 0.4, 1.45)),
    counted.map((food, index) => countOut(canvas, food, places[index], scale)),
  ];
}

/** Splits an area into `count` round ones that overlap a little. Each one's `angle` runs along the rim. */
export function sectionsOf(area, count, from = 215) {
  if (count === 1) return [area];
  const { x = 0, y = 0, rx } = area;
  const sine = Math.sin(Math.PI / count);
  const radius = ((rx * sine) / (1 + sine)) * 1.24;
  return times(count, (index) => {
    const bearing = from + (index * 360) / count;
    const centre = polar(rx - radius * 0.92, bearing);
    return { x: x + centre.x, y: y + centre.y, rx: radius, angle: bearing - 90 };
  });
}
