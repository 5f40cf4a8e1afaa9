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

/** Cuts `text` into runs of `{ text, risk }`. The words of a finding have its risk, and unknown ones 'unknown'. */
export function highlight(text, { findings, unrecognised = [] }) {
  const unknown = unrecognised
    .map(({ span }) => span)
    .filter(
      ([from, to]) =>
        !findings.some(({ spans }) => spans.some(([start, end]) => start < to && from < end)),
    );
  const marks = [...findings, { risk: 'unknown', spans: unknown }]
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
  findingsIn(scan, 'additive').length,
];

/**
 * Which `scan` of two has less to watch for. The `outcome` is 'lighter', 'simpler' (it only has fewer
 * low-risk additives), 'alike' or 'unsure'.
 */
export function compareScans(first, second) {
  const theirs = concernsOf(second);
  const leads = concernsOf(first).map((count, at) => count - theirs[at]);
  const rank = leads.findIndex(Boolean);
  if (rank < 0) return { outcome: isWhole(first) && isWhole(second) ? 'alike' : 'unsure' };
  const scan = leads[rank] < 0 ? first : second;
  // The unread part of a list can only add to it, so such a list can lose but never win.
  if (!isWhole(scan)) return { outcome: 'unsure' };
  return { outcome: rank === leads.length - 1 ? 'simpler' : 'lighter', scan };
}
