import { Problem } from '@demilune/core/problems';
import sharp from 'sharp';
import { median } from './statistics.js';

const MAX_SIDE = 2000;
const MAX_PIXELS = 25e6;
const MARGIN_IN_LINES = 4;

const open = ({ data, info }) => sharp(data, { raw: info });
const pixelsOf = (image) => image.raw().toBuffer({ resolveWithObject: true });

export async function decode(jpeg) {
  try {
    return await pixelsOf(
      sharp(jpeg, { limitInputPixels: MAX_PIXELS })
        .autoOrient()
        .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
        .toColourspace('srgb')
        .removeAlpha(),
    );
  } catch (cause) {
    throw new Problem('notAnImage', {}, { cause });
  }
}

export const wholeOf = ({ info: { width, height } }) => ({ left: 0, top: 0, width, height });

/** The picture turned clockwise by a multiple of 90°. It remembers how far, for `inPhoto`. */
export const turn = async (picture, degrees) => ({
  ...(await pixelsOf(open(picture).rotate(degrees))),
  degrees: ((picture.degrees ?? 0) + degrees) % 360,
});

/** Where a point of the picture lies in the photo as it was taken, from 0 to 1 across and down. */
export function inPhoto({ info, degrees = 0 }, point) {
  let [x, y] = [point.x / info.width, point.y / info.height];
  for (let undone = 0; undone < degrees; undone += 90) [x, y] = [y, 1 - x];
  const within = (share) => Math.min(Math.max(share, 0), 1);
  return { x: within(x), y: within(y) };
}

export const resized = (picture, area, size) =>
  pixelsOf(
    open(picture)
      .extract(area)
      .resize({ ...size, fit: 'fill' }),
  );

/** The part of the picture that holds `ribbons`, with room for print that was missed beside them. */
export function areaAround({ info }, ribbons) {
  const margin = MARGIN_IN_LINES * median(ribbons.map(({ height }) => height));
  function extent(axis, limit) {
    const values = ribbons.flatMap(({ path }) => path.map((point) => point[axis]));
    const from = Math.max(0, Math.floor(Math.min(...values) - margin));
    return [from, Math.min(limit, Math.ceil(Math.max(...values) + margin)) - from];
  }
  const [[left, width], [top, height]] = [extent('x', info.width), extent('y', info.height)];
  return { left, top, width, height };
}
