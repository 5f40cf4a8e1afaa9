import { oldestFirst } from '@demilune/core/records';
import { MARKS } from './catalogue.js';
import { isDaily, slotsIn } from './slots.js';

// A low guess, so that one read nearly always finds the latest few.
const RECORDS_A_MONTH = 5;

/**
 * Answers `{ from, to, latest, mark }` from a shelf's loaded partitions with `{ records }`, oldest
 * first, or else names the `{ missing }` slots to load. Only `unsent` gives deletion markers.
 */
export function select(
  shelf,
  { from = '0000', to = '9999', latest = Infinity, mark = 'filed' } = {},
) {
  const isWanted = (entry) => {
    const { date, deleted } = entry.record;
    return from <= date && date <= to && MARKS[mark](entry) && (mark === 'unsent' || !deleted);
  };
  const expectedInSlot = isDaily(shelf.collection) ? 1 : RECORDS_A_MONTH;
  const found = [];
  const missing = [];
  for (const slot of slotsIn(shelf.catalogue()[mark], { from, to })) {
    if (found.length + missing.length * expectedInSlot >= latest) break;
    const entries = shelf.loaded(slot);
    if (entries) found.push(...[...entries.values()].filter(isWanted));
    else missing.push(slot);
  }
  if (missing.length > 0) return { missing };
  const records = found.map(({ record }) => record).sort(oldestFirst(shelf.collection));
  return { records: records.slice(Math.max(0, records.length - latest)) };
}
