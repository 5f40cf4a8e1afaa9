import { judgeLabel, storedFinding } from '@demilune/core/labels';

const TITLE_LENGTH = 32;
// All up to "Ingredients:", or a first word with a colon, which is that heading misread.
const HEADING = /^(?:[^]*?ingredients?|\S+)\s*:\s*/i;

export const verdictOf = ({ verdict }) => verdict ?? 'none';
export const hasPhoto = ({ photoId, photoKey }) => Boolean(photoId ?? photoKey);
export const photoOf = ({ photoId, photoKey }) => ({ photoId, photoKey });
export const judgeScan = ({ text, complete }) => judgeLabel(text, { complete });
export const findingsIn = ({ findings }, category) =>
  findings.filter((finding) => finding.category === category);

/** What a scan stores for a list. It is `complete` only if all of it was both seen and understood. */
export function judgedFields({ text, complete }) {
  const { verdict, reading, summary, findings } = judgeScan({ text, complete });
  return {
    text,
    complete: reading === 'complete',
    verdict,
    summary,
    findings: findings.map(storedFinding),
  };
}

/** The name that she gave a scan, or else how its list begins. */
export function titleOf({ name, text }) {
  if (name) return name;
  const list = (text.replace(HEADING, '') || text).replace(/\s+/g, ' ').trim();
  if (list.length <= TITLE_LENGTH) return list.replace(/\.$/, '');
  return `${list.slice(0, TITLE_LENGTH).replace(/[,;:]? \S*$/, '')}…`;
}

/** Cuts `text` into runs of `{ text, risk }`, where only the words of a finding have a risk. */
export function highlight(text, findings) {
  const marks = findings
    .flatMap(({ spans, risk }) => spans.map(([start, end]) => ({ start, end, risk })))
    .sort((a, b) => a.start - b.start);
  const runs = [];
  let reached = 0;
  function runTo(end, risk) {
    if (end <= reached) return;
    runs.push({ text: text.slice(reached, end), risk });
    reached = end;
  }
  for (const { start, end, risk } of marks) {
    runTo(start);
    runTo(end, risk);
  }
  runTo(text.length);
  return runs;
}

const concernsOf = (scan) => [
  ...['high', 'medium'].map((risk) => scan.findings.filter((one) => one.risk === risk).length),
  findingsIn(scan, 'hidden_sugar').length,
];

/** Which of two scans has less to watch for: `{ outcome: 'lighter', scan }`, 'alike' or 'unsure'. */
export function compareScans(first, second) {
  const theirs = concernsOf(second);
  const lead = concernsOf(first)
    .map((count, rank) => count - theirs[rank])
    .find(Boolean);
  if (!lead) return { outcome: first.complete && second.complete ? 'alike' : 'unsure' };
  const scan = lead < 0 ? first : second;
  // The unread part of a list can only add to it, so such a list can lose but never win.
  return scan.complete ? { outcome: 'lighter', scan } : { outcome: 'unsure' };
}
