import sharp from 'sharp';

const CONTRAST = 70;
// In levels of grey. Anything fainter is the grain of the photo, and is left faint.
const GRAIN = 3;
// In heights of the print.
const SPECK = 1 / 30;
const NEIGHBOURHOOD = 1 / 3;
const MIN_BLUR = 0.3;

/** The picture in grey, with all its print at one contrast, in shadow and on coloured bands too. */
export async function evenOut(picture, printHeight) {
  const { data, info } = picture;
  const blurred = (pixels, channels, radius) =>
    sharp(pixels, { raw: { width: info.width, height: info.height, channels } })
      .greyscale()
      .blur(Math.max(MIN_BLUR, radius * printHeight))
      .raw()
      .toBuffer();
  const grey = await blurred(data, info.channels, SPECK);
  const ground = await blurred(grey, 1, NEIGHBOURHOOD);
  const ink = grey.map((level, at) => Math.abs(level - ground[at]));
  const usualInk = await blurred(ink, 1, NEIGHBOURHOOD);

  const evened = new Uint8ClampedArray(data.length);
  for (let at = 0; at < grey.length; at++) {
    const level = 128 + (CONTRAST * (grey[at] - ground[at])) / (usualInk[at] + GRAIN);
    evened[3 * at] = evened[3 * at + 1] = evened[3 * at + 2] = level;
  }
  return { ...picture, data: evened };
}
