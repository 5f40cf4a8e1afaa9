import { models, run } from './models.js';
import { lengthOf, straighten } from './ribbons.js';

const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 3200;
const MIN_LIKELIHOOD = 0.001;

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

/**
 * Reads the print under a ribbon. The view takes in `room` times the ribbon's height, and widens it
 * `stretch` times, since narrow type loses letters otherwise. `spell` turns the guesses at each step
 * along the line into `{ text, confidence }`. Specks are often seen as Chinese characters, so those
 * are dropped unless `withChinese` is set.
 */
export async function recognise(picture, ribbon, { room, stretch }, { spell, withChinese }) {
  const height = room * ribbon.height;
  const shape = Math.max(1, (stretch * lengthOf(ribbon)) / height);
  const size = {
    width: Math.min(Math.round(shape * STRIP_HEIGHT), MAX_STRIP_WIDTH),
    height: STRIP_HEIGHT,
  };
  const strip = straighten(picture, { ...ribbon, height }, size);
  // The recogniser loses fewer letters at half the contrast.
  const pale = { ...strip, data: strip.data.map((level) => 128 + level / 2) };

  const { recogniser, alphabet, westernAlphabet } = await models();
  const characters = withChinese ? alphabet : westernAlphabet;
  const { data, dims } = await run(recogniser, pale);
  const [, length, choices] = dims;
  const steps = Array.from({ length }, (_, step) =>
    guessesFrom(data.subarray(step * choices, (step + 1) * choices), characters),
  );
  return { ...ribbon, ...spell(steps) };
}
