import { JUDGE_VERSION, judgeLabel, storedFinding, withoutDoubts } from '@demilune/core/labels';

const TITLE_LENGTH = 32;
// All up to "Ingredients:" or "Contains:", or a first word with a colon, which is that heading misread.
const HEADING = /^(?:(?:[^]*?ingredients?|[^,]*contains|\S+)\s*:|ingredients\b\W*)\s*/i;

export const verdictOf = ({ verdict }) => verdict ?? 'none';
export const hasPhoto = ({ photoId, photoKey }) => Boolean(photoId ?? photoKey);
export const photoOf = ({ photoId, photoKey }) => ({ photoId, photoKey });
export const judgeScan = ({ text, complete }) => judgeLabel(text, { complete });
export const findingsIn = ({ findings }, category) =>
  findings.filter((finding) => finding.category === category);

export const isWhole = ({ reading }) => reading === 'complete';

/** What a scan stores for a list. A whole one has nothing left to point at on a photo. */
export function judgedFields({ text, complete, outlines }) {
  const judged = judgeScan({ text, complete });
  return {
    text,
    complete,
    outlines: isWhole(judged) ? undefined : outlines,
    judgeVersion: JUDGE_VERSION,
    reading: judged.reading,
    verdict: judged.verdict,
    summary: judged.summary,
    findings: judged.findings.map(storedFinding),
  };
}

const rejudged = new WeakMap();

/** A scan as today's judge sees it, for showing. Only those that an earlier judge saved cost anything. */
export function upToDate(scan) {
  if (scan.judgeVersion >= JUDGE_VERSION) return scan;
  if (!rejudged.has(scan)) rejudged.set(scan, { ...scan, ...judgedFields(scan) });
  return rejudged.get(scan);
}

/** The name that she gave a scan, or else how its list begins. */
export function titleOf({ name, text }) {
  if (name) return name;
  const list = withoutDoubts(text.replace(HEADING, '') || text)
    .replace(/\s+/g, ' ')
    .trim();
  if (list.length <= TITLE_LENGTH) return list.replace(/[.,]$/, '');
  return `${list.slice(0, TITLE_LENGTH).replace(/[,;:]? \S*$/, '')}…`;
}
