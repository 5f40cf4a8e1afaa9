// A page is a photo that is being read: its `picture`, and the options given to `openPage`.
import { detect } from './detect.js';
import { evidenceIn } from './lines.js';
import { decode, turn, wholeOf } from './pictures.js';
import { recognise } from './recognise.js';
import { angleOf, lengthOf } from './ribbons.js';
import { sum } from './statistics.js';

export const MAX_MEGAPIXELS = 1.8;
const OVERVIEW_MEGAPIXELS = 0.8;
const ORIENTATION_SAMPLE_LINES = 3;
const SURE = 0.95;

const FIRST_VIEW = { room: 1.3, stretch: 1.5 };

const aspectRatioOf = (ribbon) => lengthOf(ribbon) / ribbon.height;
const runsAcross = (ribbon) => Math.abs(angleOf(ribbon)) < Math.PI / 4;
const reversed = (ribbon) => ({ ...ribbon, path: [...ribbon.path].reverse() });
export const isSure = ({ confidence }) => confidence >= SURE;

/**
 * Nothing more is read after `deadline` (epoch ms), nor more than `maxLines` at one look.
 * `spell`, `withChinese` and the `firstView` are passed to `recognise`.
 */
export const openPage = async (
  jpeg,
  { deadline, maxLines, spell, withChinese = false, firstView = FIRST_VIEW },
) => ({
  picture: await decode(jpeg),
  deadline,
  maxLines,
  firstView,
  spelling: { spell, withChinese },
});

/** The ribbons that run across the page. The longest come first, in case time runs out. */
export const worthReading = ({ maxLines }, ribbons) =>
  ribbons
    .filter(runsAcross)
    .sort((a, b) => aspectRatioOf(b) - aspectRatioOf(a))
    .slice(0, maxLines);

export const find = (
  { picture, deadline },
  area = wholeOf(picture),
  megapixels = OVERVIEW_MEGAPIXELS,
) => (Date.now() < deadline ? detect(picture, area, Math.min(megapixels, MAX_MEGAPIXELS)) : []);

export async function read({ picture, deadline, spelling, firstView }, ribbons, view = firstView) {
  const lines = [];
  for (const ribbon of ribbons) {
    const unread = { ...ribbon, text: '', confidence: 0 };
    lines.push(Date.now() < deadline ? await recognise(picture, ribbon, view, spelling) : unread);
  }
  return lines;
}

const turned = async (page, degrees) => ({ ...page, picture: await turn(page.picture, degrees) });

/** Reads the print that runs across a page, turning the page over if that is upside down. */
async function readRightWayUp(page, found) {
  const ribbons = worthReading(page, found);
  const trial = await read(page, ribbons.slice(0, ORIENTATION_SAMPLE_LINES));
  if (trial.every(isSure) || evidenceIn(trial) >= evidenceIn(await read(page, trial.map(reversed))))
    return { page, lines: [...trial, ...(await read(page, ribbons.slice(trial.length)))] };

  const over = await turned(page, 180);
  return { page: over, lines: await read(over, worthReading(over, await find(over))) };
}

/**
 * Gives the `page` turned upright, and its `lines`. It reads the way that most of the print runs,
 * and the other way too unless `isFound(lines)`. If neither is, the higher `scoreOf(lines)` wins.
 */
export async function overview(page, { isFound, scoreOf = evidenceIn }) {
  const ribbons = await find(page);
  const across = () => readRightWayUp(page, ribbons);
  async function sideways() {
    const onItsSide = await turned(page, 90);
    return readRightWayUp(onItsSide, await find(onItsSide));
  }

  const share = sum(ribbons.filter(runsAcross), aspectRatioOf) / sum(ribbons, aspectRatioOf);
  const [likelier, other] = share > 0.5 ? [across, sideways] : [sideways, across];
  const first = await likelier();
  if (isFound(first.lines)) return first;
  const second = await other();
  return isFound(second.lines) || scoreOf(second.lines) > scoreOf(first.lines) ? second : first;
}
