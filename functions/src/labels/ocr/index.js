import { legibilityOf } from '@demilune/core/labels';
import { isInFrame, isWellRead } from './completeness.js';
import { legibilityOfLines, listIn, median, mergeLines } from './lines.js';
import { closeUp, decode, turn } from './pictures.js';
import { recognise } from './recognise.js';

const USUAL_TIME_MS = 16_000;

const OVERVIEW = { megapixels: 0.8, stretch: 1.6 };
const SMALL_PRINT = { megapixels: 2.2, stretch: 1.6 };
// Each loses different letters, so their best lines together beat any one of them.
const CLOSE_VIEWS = [
  { lineHeight: 32, stretch: 2 },
  { lineHeight: 44, stretch: 1.3 },
  { lineHeight: 26, stretch: 2.8 },
];
const MOST_CLOSE_MEGAPIXELS = 1.4;
// Upside-down print still yields a few short words by chance.
const PLAINLY_UPRIGHT = 60;

/** Gives a `recognise` that answers with no lines once there is no time for another reading. */
function readerUntil(deadline) {
  let lastTookMs = 0;
  return async (picture, view) => {
    const started = Date.now();
    if (started + lastTookMs >= deadline) return [];
    let timer;
    const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, deadline - started, [])));
    const lines = await Promise.race([recognise(picture, view), timeUp]).finally(() =>
      clearTimeout(timer),
    );
    lastTookMs = Date.now() - started;
    return lines;
  };
}

async function findUpright(photo, read) {
  let best = { picture: photo, lines: await read(photo, OVERVIEW) };
  const wide = best.lines.filter(({ left, right, height }) => right - left > 2 * height);
  const looksSideways = wide.length <= best.lines.length / 2;
  let legibility = looksSideways ? 0 : legibilityOfLines(best.lines);

  for (const degrees of looksSideways ? [90, 270, 180] : [180, 90, 270]) {
    if (legibility > 0 && (legibility >= PLAINLY_UPRIGHT || listIn(best.lines))) break;
    const picture = await turn(photo, degrees);
    const lines = await read(picture, OVERVIEW);
    if (legibilityOfLines(lines) > legibility)
      [best, legibility] = [{ picture, lines }, legibilityOfLines(lines)];
  }
  return best;
}

async function readClosely(picture, glimpsed, read) {
  const part = await closeUp(picture, glimpsed.lines);
  const printHeight = median(glimpsed.lines.map(({ height }) => height));
  let best = glimpsed;
  let lines = [];
  for (const { lineHeight, stretch } of CLOSE_VIEWS) {
    const pixels = part.info.width * part.info.height * stretch * (lineHeight / printHeight) ** 2;
    lines = mergeLines(
      lines,
      await read(part, { megapixels: Math.min(pixels / 1e6, MOST_CLOSE_MEGAPIXELS), stretch }),
    );
    const list = listIn(lines);
    if (list && legibilityOf(list.text) >= legibilityOf(best.text)) best = list;
    if (isWellRead(best)) break;
  }
  return best;
}

/**
 * Reads the ingredient list on a photo, with no model and no network. Gives `{ text, complete }`;
 * `text` is '' when there is no list. By `deadline` (epoch ms) it answers with its best so far.
 */
export async function readLabelPhoto(jpeg, { deadline = Date.now() + USUAL_TIME_MS } = {}) {
  const read = readerUntil(deadline);
  const { picture, lines } = await findUpright(await decode(jpeg), read);
  const glimpsed = listIn(lines) ?? listIn(mergeLines(lines, await read(picture, SMALL_PRINT)));
  if (!glimpsed) return { text: '', complete: false };

  const list = await readClosely(picture, glimpsed, read);
  return { text: list.text, complete: isInFrame(glimpsed, picture.info) && isWellRead(list) };
}
