import { mergePeriods } from '@demilune/core/cycle';
import { addDays } from '@demilune/core/dates';
import { mergeFasts } from '@demilune/core/fasting';
import { lastOf, select } from './select.js';

/** What two phones can both log, and how far apart the dates of the two records can be. */
const MERGED_ON_READ = {
  fasts: { merge: mergeFasts, marginDays: 2 },
  periods: { merge: mergePeriods, marginDays: 31 },
};

/** Stored records as she sees them. */
export const asShown = (collection, records) =>
  MERGED_ON_READ[collection]?.merge(records) ?? records;

function selectRange(store, { from, to, latest = Infinity }, count = latest + 2) {
  const { merge, marginDays } = MERGED_ON_READ[store.collection];
  const { records, missing } = select(store, {
    from: from && addDays(from, -marginDays),
    to: to && addDays(to, marginDays),
    latest: count,
  });
  if (missing) return { missing };
  const merged = merge(records).filter(({ date }) => !(date < from) && !(date > to));
  // With one to spare, none of those asked for can have a part among the records not read.
  const isEnough = merged.length > latest || records.length < count;
  return isEnough
    ? { records: lastOf(merged, latest) }
    : selectRange(store, { from, to, latest }, count * 2);
}

/** A record with no end may be part of a fast that has ended, so each is read with its neighbours. */
function selectOpen(store, range) {
  const open = select(store, range);
  if (open.missing) return open;
  const dates = new Set(open.records.map(({ date }) => date));
  const days = [...dates].map((date) => selectRange(store, { from: date, to: date }));
  const missing = days.flatMap((day) => day.missing ?? []);
  if (missing.length > 0) return { missing };
  return { records: days.flatMap(({ records }) => records.filter(({ end }) => end === null)) };
}

/** `select`, with the records that are one fast or one period given as one, unless `raw`. */
export function selectMerged(store, range = {}) {
  if (range.raw || !MERGED_ON_READ[store.collection]) return select(store, range);
  return (range.mark === 'unfinished' ? selectOpen : selectRange)(store, range);
}
