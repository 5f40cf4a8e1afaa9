import { greatest } from 'd3-array';
import { BREAK_KEY, GAP_KEY, sharedUnits, unitsOf } from './align.js';
import { isSugar } from './findings.js';
import { judgeLabel } from './judge.js';
import { fitted, legibilityOf } from './print.js';
import { GAP, UNSURE } from './tokens.js';

// A list can name salt twice, so a word or two in common do not show that two photos meet.
const MIN_SHARED_WORDS = 3;
const STUMP_LENGTH = 7;
const DOUBT_PENALTY = 8;

const textOf = (units) => units.map(({ text }) => text).join('');
const hasAGap = (units) => units.some(({ key }) => key === GAP_KEY);
const doubtsIn = (text) => text.split(GAP).length + text.split(UNSURE).length - 2;
const clarityOf = (text) => legibilityOf(text) - DOUBT_PENALTY * doubtsIn(text);

/** What lies between two shared words, from whichever reading saw all of it. */
function stretchFrom(ours, theirs) {
  const whole = [ours, theirs].filter((units) => !hasAGap(units)).map(textOf);
  if (whole.length > 0) return greatest(whole, clarityOf);
  const partly = [ours, theirs].filter((units) => units.some(({ key }) => key !== GAP_KEY));
  if (partly.length === 1) return textOf(partly[0]);
  return textOf(ours[0].key === GAP_KEY ? [...theirs, ...ours] : [...ours, ...theirs]);
}

const tidied = (text) =>
  text
    .replace(new RegExp(`${GAP}(?: *${GAP})+`, 'g'), GAP)
    .replace(/ *\n */g, '\n')
    .replace(new RegExp(`([^${GAP}])\\n(?!${GAP})`, 'g'), '$1 ')
    .trim();

/** Where every row lacks only its start, a last gap stands for later rows that are out of sight. */
const withLastRowEnded = (text) =>
  text.includes(`\n${GAP}`) && !text.includes(`${GAP}\n`) && text.endsWith(` ${GAP}`)
    ? `${text.slice(0, -2)}\n${GAP}`
    : text;

/** A sugar beside a gap may be the stump of another name: "fructose …" of "fructose syrup". */
const mayBeAStump = (finding, text) =>
  isSugar(finding) &&
  finding.spans.every(([start, end]) =>
    text.slice(Math.max(0, start - STUMP_LENGTH), end + STUMP_LENGTH).includes(GAP),
  );

function joinTexts(...texts) {
  const [ours, theirs] = texts.map(withLastRowEnded).map(unitsOf);
  const shared = sharedUnits(ours, theirs);
  const words = shared.filter(([at]) => ours[at].key !== BREAK_KEY);
  const doMeet = words.length >= MIN_SHARED_WORDS;
  let [text, i, j] = ['', 0, 0];
  for (const [nextI, nextJ] of doMeet ? shared : words) {
    text += stretchFrom(ours.slice(i, nextI), theirs.slice(j, nextJ));
    text += stretchFrom([ours[nextI]], [theirs[nextJ]]);
    [i, j] = [nextI + 1, nextJ + 1];
  }
  const seam = doMeet || words.length === 0 ? '' : `${GAP} `;
  return tidied(text + seam + stretchFrom(ours.slice(i), theirs.slice(j)));
}

/**
 * One reading of a list from two, each `{ text, complete }`. The second photo may show the rest of
 * the list, the other side of a can, or all of it again. `from` says what was used: 'first',
 * 'second' or 'both'. Nothing that either reading warned of is lost.
 */
export function combineReadings(first, second) {
  const complete = first.complete && second.complete;
  const [ours, theirs, joined, appended] = [
    { text: first.text, complete: first.complete, from: 'first' },
    { text: second.text, complete: second.complete, from: 'second' },
    { text: fitted(joinTexts(first.text, second.text)), complete, from: 'both' },
    { text: fitted(tidied(`${first.text} ${GAP} ${second.text}`)), complete, from: 'both' },
  ].map((reading) => ({ reading, judged: judgeLabel(reading.text, reading) }));

  const warnings = [ours, theirs].flatMap(({ reading, judged }) =>
    judged.findings
      .filter(({ risk }) => risk !== 'low')
      .map((finding) => ({
        name: finding.ingredient,
        isFirm: !mayBeAStump(finding, reading.text),
      })),
  );
  const keepsWarnings = (candidate) =>
    warnings.every(({ name, isFirm }) =>
      candidate.judged.findings.some((one) => one.ingredient === name || (!isFirm && isSugar(one))),
    );
  const safe = [ours, theirs, joined].filter(keepsWarnings);
  const whole = safe.find(({ judged }) => judged.reading === 'complete');
  return (whole ?? greatest(safe, ({ reading }) => clarityOf(reading.text)) ?? appended).reading;
}
