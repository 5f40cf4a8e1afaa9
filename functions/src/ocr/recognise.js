import { models, run } from './models.js';
import { lengthOf, straighten } from './ribbons.js';

const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 3200;
// In pixels of a strip: what one guess stands for, and what each part shows of its neighbours.
const [STEP, OVERLAP] = [8, 48];
const MIN_LIKELIHOOD = 0.001;
const GREY = 128;

/** The likely characters at one step, with a letter's cases and look-alike forms taken as one. */
function guessesFrom(likelihoods, alphabet) {
  const likely = [];
  for (let at = 0; at < likelihoods.length; at++)
    if (likelihoods[at] > MIN_LIKELIHOOD) likely.push(at);
  likely.sort((a, b) => likelihoods[b] - likelihoods[a]);

  const guesses = new Map([['', { character: '', likelihood: MIN_LIKELIHOOD ** 2 }]]);
  for (const at of likely) {
    const key = alphabet[at].toLowerCase();
    if (!guesses.has(key)) guesses.set(key, { character: alphabet[at], likelihood: 0 });
    guesses.get(key).likelihood += likelihoods[at];
  }
  return [...guesses.values()];
}

/** Some columns of a strip, filled out with grey to at least `minWidth`. */
function columnsOf({ data, info }, from, to, minWidth) {
  const width = Math.max(to - from, minWidth);
  const part = new Uint8ClampedArray(3 * width * info.height).fill(GREY);
  for (let row = 0; row < info.height; row++)
    part.set(
      data.subarray(3 * (row * info.width + from), 3 * (row * info.width + to)),
      3 * row * width,
    );
  return { data: part, info: { ...info, width } };
}

/** The guesses at each step along a strip, which is shown in overlapping parts of `partWidth`. */
async function stepsAlong(strip, { partWidth = MAX_STRIP_WIDTH, minWidth = 0 }, withChinese) {
  const { recogniser, alphabet, westernAlphabet } = await models();
  const characters = withChinese ? alphabet : westernAlphabet;
  const { width } = strip.info;
  const stride = STEP * Math.ceil(width / Math.ceil(width / partWidth) / STEP);
  const steps = [];
  for (let left = 0; left < width; left += stride) {
    const from = Math.max(0, left - OVERLAP);
    const to = Math.min(width, left + stride + OVERLAP);
    const { data, dims } = await run(recogniser, columnsOf(strip, from, to, minWidth));
    const [, length, choices] = dims;
    const first = (left - from) / STEP;
    for (let step = first; step < Math.min(length, first + stride / STEP); step++)
      steps.push(guessesFrom(data.subarray(step * choices, (step + 1) * choices), characters));
  }
  return steps;
}

/**
 * Reads the print under a ribbon. The view takes in `room` times the ribbon's height. Narrow type
 * loses letters, so it is widened `stretch` times, or to a `letterWidth` if it was read before. The
 * recogniser learnt from strips of one size, so it reads a long line better in parts of
 * `partWidth`, and a short one when filled out to `minWidth`.
 *
 * `spell` turns the guesses at each step along the line into `{ text, confidence }`. Specks are
 * often seen as Chinese characters, so those are dropped unless `withChinese` is set.
 */
export async function recognise(picture, ribbon, view, { spell, withChinese }) {
  const { room, stretch, letterWidth } = view;
  const height = room * ribbon.height;
  const shape =
    letterWidth && ribbon.text !== undefined
      ? (letterWidth * (ribbon.text.length + 2)) / STRIP_HEIGHT
      : (stretch * lengthOf(ribbon)) / height;
  const size = {
    width: Math.min(Math.round(Math.max(1, shape) * STRIP_HEIGHT), MAX_STRIP_WIDTH),
    height: STRIP_HEIGHT,
  };
  const strip = straighten(picture, { ...ribbon, height }, size);
  // The recogniser loses fewer letters at half the contrast.
  const pale = { ...strip, data: strip.data.map((level) => GREY + level / 2) };
  return { ...ribbon, ...spell(await stepsAlong(pale, view, withChinese)) };
}
