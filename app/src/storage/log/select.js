import { oldestFirst } from '@demilune/core/records';
import { MARKS } from './catalogue.js';
import { isDaily, slotsIn } from './slots.js';

// A low guess, so that one read nearly always finds the latest few.
const RECORDS_PER_MONTH = 6;

/**
 * Answers `{ from, to, latest, mark, raw }` from a collection's loaded partitions with `{ records }`,
 * oldest first, or else names the `{ missing }` slots to load. Only `raw` gives deletion markers.
 */
export function select(
  store,
  { from = '0000', to = '9999', latest = Infinity, mark = 'filed', raw = false } = {},
) {
  const isWanted = (entry) => {
    const { date, deleted } = entry.record;
    return from <= date && date <= to && MARKS[mark](entry) && (raw || !deleted);
  };
  const expectedInSlot = isDaily(store.collection) ? 1 : RECORDS_PER_MONTH;
  const found = [];
  const missing = [];
  for (const slot of slotsIn(store.catalogue()[mark], { from, to })) {
    if (found.length + missing.length * expectedInSlot >= latest) break;
    const entries = store.loaded(slot);
    if (entries) found.push(...[...entries.values()].filter(isWanted));
    else missing.push(slot);
  }
  if (missing.length > 0) return { missing };
  const records = found.map(({ record }) => record).sort(oldestFirst(store.collection));
  return { records: lastOf(records, latest) };
}

export const lastOf = (records, count) => records.slice(Math.max(0, records.length - count));
