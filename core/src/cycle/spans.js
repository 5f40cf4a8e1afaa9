import { addDays } from '../dates/index.js';
import { RANGES } from '../input/index.js';

/** The last date that a period counts for. One never ended counts for 10 days. */
export const lastCountedDate = ({ startDate, endDate }) =>
  endDate ?? addDays(startDate, RANGES.periodDays.max - 1);

/** The last date of a period of her usual length. */
export const usualEndDate = (startDate, { avgPeriodDays }) => addDays(startDate, avgPeriodDays - 1);

const sortKey = ({ startDate, endDate }) => startDate + (endDate ?? '');
const byDates = (a, b) => Number(sortKey(a) > sortKey(b)) - Number(sortKey(a) < sortKey(b));

/**
 * Her periods with overlapping ones merged, oldest first, as `{ startDate, endDate, record }`.
 * `endDate` is the last date that counts, and is never null. `record` is the one that starts last,
 * and says whether the span has ended: a period logged on two phones needs ending only once.
 */
export function periodSpans(periods) {
  const spans = [];
  let latestEnd = '';
  for (const record of [...periods].sort(byDates)) {
    const overlaps = spans.length > 0 && record.startDate <= spans.at(-1).endDate;
    const { startDate } = overlaps ? spans.pop() : record;
    const ownEnd = lastCountedDate(record);
    const endDate = ownEnd > latestEnd ? ownEnd : latestEnd;
    if (record.endDate) latestEnd = endDate;
    spans.push({ startDate, endDate, record });
  }
  return spans;
}
