import { upToDate, verdictOf } from './scans';

// "E-250", "e 250" and "INS No. 250" are all e250.
const ADDITIVE_PREFIX = /\b(?:e|i\.?n\.?s|s\.?i\.?n)[\s.:\u2010-\u2015-]*(?:no\.?\s*)?(?=\d)/g;

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(ADDITIVE_PREFIX, 'e');

// Made once for each record, so that a keystroke stays quick over years of scans.
const wordsByScan = new WeakMap();

function wordsOf(scan) {
  if (!wordsByScan.has(scan)) {
    const found = upToDate(scan).findings.flatMap(({ ingredient, code }) => [ingredient, code]);
    wordsByScan.set(scan, plain([scan.name, scan.text, ...found].join(' ')));
  }
  return wordsByScan.get(scan);
}

/** The scans with this `verdict` (or 'all') whose name, list or findings hold every word of `query`. */
export function searchScans(scans, { query, verdict }) {
  const terms = plain(query).match(/[^\s,]+/g) ?? [];
  return scans.filter(
    (scan) =>
      (verdict === 'all' || verdictOf(upToDate(scan)) === verdict) &&
      terms.every((term) => wordsOf(scan).includes(term)),
  );
}
