import { models, run } from './models.js';
import { resized } from './pictures.js';
import { ribbonThrough } from './ribbons.js';

// The detector takes only multiples of this.
const TILE = 32;
const LIKELY_PRINT = 0.3;
const MIN_POINTS = 20;

const tiled = (length) => Math.max(1, Math.round(length / TILE)) * TILE;

/** Each patch of touching cells that are likely print, as its cells' indexes. */
function patchesIn(likelihoods, width) {
  const isLeft = likelihoods.map((likelihood) => likelihood > LIKELY_PRINT);
  const patches = [];
  for (let seed = isLeft.indexOf(1); seed >= 0; seed = isLeft.indexOf(1, seed)) {
    const patch = [seed];
    isLeft[seed] = 0;
    for (const at of patch) {
      const beside = [at % width > 0 ? at - 1 : at, (at + 1) % width > 0 ? at + 1 : at];
      for (const next of [...beside, at - width, at + width]) {
        if (!isLeft[next]) continue;
        isLeft[next] = 0;
        patch.push(next);
      }
    }
    patches.push(patch);
  }
  return patches;
}

/** The ribbons of print in an `area` of the picture, looked at in a size of `megapixels`. */
export async function detect(picture, area, megapixels) {
  const scale = Math.sqrt((megapixels * 1e6) / (area.width * area.height));
  const [width, height] = [tiled(area.width * scale), tiled(area.height * scale)];
  const { detector } = await models();
  const { data } = await run(detector, await resized(picture, area, { width, height }));

  const [cellWidth, cellHeight] = [area.width / width, area.height / height];
  const inPicture = (at) => ({
    x: area.left + ((at % width) + 0.5) * cellWidth,
    y: area.top + (Math.floor(at / width) + 0.5) * cellHeight,
  });
  return patchesIn(data, width)
    .filter((patch) => patch.length >= MIN_POINTS)
    .map((patch) => ribbonThrough(patch.map(inPicture), cellWidth * cellHeight));
}
