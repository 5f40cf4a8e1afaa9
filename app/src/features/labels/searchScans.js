import { verdictOf } from './scans';

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

// Made once for each record, so that a keystroke stays quick over years of scans.
const wordsByScan = new WeakMap();

function wordsOf(scan) {
  if (!wordsByScan.has(scan)) {
    const found = scan.findings.flatMap(({ ingredient, code }) => [ingredient, code]);
    wordsByScan.set(scan, plain([scan.name, scan.text, ...found].join(' ')));
  }
  return wordsByScan.get(scan);
}

/** The scans with this `verdict` (or 'all') whose name, list or findings hold every word of `query`. */
export function searchScans(scans, { query, verdict }) {
  const terms = plain(query).match(/[^\s,]+/g) ?? [];
  return scans.filter(
    (scan) =>
      (verdict === 'all' || verdictOf(scan) === verdict) &&
      terms.every((term) => wordsOf(scan).includes(term)),
  );
}
