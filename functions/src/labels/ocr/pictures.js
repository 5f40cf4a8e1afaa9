import sharp from 'sharp';
import { median } from './lines.js';

const LONGEST_SIDE = 2000;
const MOST_PIXELS = 25e6;
const MARGIN_IN_LINES = 2.5;
const MID_GREY = 110;

const open = ({ data, info }) => sharp(data, { raw: info });
const pixelsOf = (image) => image.raw().toBuffer({ resolveWithObject: true });

export const decode = (jpeg) =>
  pixelsOf(
    sharp(jpeg, { limitInputPixels: MOST_PIXELS })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      .removeAlpha(),
  );

export const turn = (picture, degrees) => pixelsOf(open(picture).rotate(degrees));

/** The part of the picture around `lines`: level, at full contrast, and dark on light. */
export async function closeUp(picture, lines) {
  const margin = MARGIN_IN_LINES * median(lines.map(({ height }) => height));
  const from = (side) =>
    Math.max(0, Math.floor(Math.min(...lines.map((line) => line[side])) - margin));
  const to = (side, limit) =>
    Math.min(limit, Math.ceil(Math.max(...lines.map((line) => line[side])) + margin));
  const [left, top] = [from('left'), from('top')];
  const part = await pixelsOf(
    open(picture)
      .extract({
        left,
        top,
        width: to('right', picture.info.width) - left,
        height: to('bottom', picture.info.height) - top,
      })
      .normalise(),
  );

  const { dominant: background } = await open(part).stats();
  const isLightOnDark = (background.r + background.g + background.b) / 3 < MID_GREY;
  const degrees = (median(lines.map(({ slope }) => slope)) * 180) / Math.PI;
  return pixelsOf(open(part).rotate(-degrees, { background }).negate(isLightOnDark));
}
