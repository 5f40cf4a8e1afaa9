import { isOnboarded } from './settings.js';

// An import of her own export brings the onboarding of her former account, so there can be several.
function startWeighIns(changes) {
  const starts = [];
  const withStart = changes.filter(({ profile }) => profile?.startWeightKg);
  for (const { id, date, profile } of withStart.sort((a, b) => a.order - b.order)) {
    if (isOnboarded(profile)) starts.push({ id, date, isStart: true });
    if (starts.length > 0) starts.at(-1).kg = profile.startWeightKg;
  }
  return starts.map((start) => ({ ...start, isFormer: start !== starts.at(-1) }));
}

/**
 * Her `weights` (oldest first) with the one she gave at onboarding among them, as the first of its
 * day. That one is no record but her start weight, as last corrected, and is marked `isStart`.
 */
export function weighInsOf({ changes, weights }) {
  const all = [...weights];
  for (const start of startWeighIns(changes).reverse())
    all.splice(all.findLastIndex(({ date }) => date < start.date) + 1, 0, start);
  return all;
}

/** Her weight on `date`. The start weight is read from `profile`, so a past day keeps the one it had. */
export function weightOn({ weighIns, profile }, date) {
  const latest = weighIns.findLast((weighIn) => weighIn.date <= date);
  return !latest || latest.isStart ? profile.startWeightKg : latest.kg;
}
