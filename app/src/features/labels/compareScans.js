import { findingsIn, isWhole } from './scans';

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
  const secondCounts = concernsOf(second);
  const differences = concernsOf(first).map((count, at) => count - secondCounts[at]);
  const rank = differences.findIndex(Boolean);
  if (rank < 0) return { outcome: isWhole(first) && isWhole(second) ? 'alike' : 'unsure' };
  const scan = differences[rank] < 0 ? first : second;
  // The unread part of a list can only add to it, so such a list can lose but never win.
  if (!isWhole(scan)) return { outcome: 'unsure' };
  return { outcome: rank === differences.length - 1 ? 'simpler' : 'lighter', scan };
}
