import { inPhoto } from '../../ocr/pictures.js';
import { rotated, yAt } from '../../ocr/ribbons.js';

// Enough to follow a row round a can.
const SHARES_ALONG = [0, 1 / 3, 2 / 3, 1];
const OVERHANG = 0.4;

const rounded = (share) => Math.round(1000 * share) / 1000;

/** The shape of each row of the list, as `{ points }` from 0 to 1 across and down the photo. */
export const outlinesOf = ({ rows, start, end, angle }, picture) =>
  rows.map(({ glyphs, lines, height }, at) => {
    const own = glyphs.slice(at === 0 ? start : 0, at === rows.length - 1 ? end : undefined);
    const [left, right] = [own[0].x - OVERHANG * height, own.at(-1).x + OVERHANG * height];
    const middle = SHARES_ALONG.map((share) => {
      const x = left + share * (right - left);
      return { x, y: yAt((lines.findLast((line) => line.left < x) ?? lines[0]).level, x) };
    });
    const edge = (side) => middle.map(({ x, y }) => ({ x, y: y + (side * height) / 2 }));
    const points = rotated([...edge(-1), ...edge(1).reverse()], angle)
      .map((point) => inPhoto(picture, point))
      .map(({ x, y }) => ({ x: rounded(x), y: rounded(y) }));
    return { points };
  });
