import { addDays, daysBetween } from '../dates/index.js';
import { RANGES } from '../input/index.js';
import { allPartsOf, asOneRecord, oldestFirst } from '../records/index.js';

/** The last date that a period counts for. One never ended counts for 10 days. */
export const lastCountedDate = ({ startDate, endDate }) =>
  endDate ?? addDays(startDate, RANGES.periodDays.max - 1);

/** The last date of a period of her usual length. */
export const usualEndDate = (startDate, { avgPeriodDays }) => addDays(startDate, avgPeriodDays - 1);

/** The same, but no later than today's `date`. */
export function likelyEndBy({ date, profile }, startDate) {
  const usualEnd = usualEndDate(startDate, profile);
  return usualEnd < date ? usualEnd : date;
}

/** The days that a period has lasted by `today`, if a slip of the date is likelier. Otherwise null. */
export function unlikelyLength({ startDate, endDate }, today) {
  const days = daysBetween(startDate, endDate ?? today) + 1;
  return days > RANGES.periodDays.max ? days : null;
}

/** The latest last day that she gave any of `parts`, or null if she has ended none. */
function endOf(parts) {
  // A first day edited on one phone can pass a last day set on another.
  const dates = parts.flatMap(({ startDate, endDate }) => (endDate ? [startDate, endDate] : []));
  return dates.sort().at(-1) ?? null;
}

/**
 * Her periods as they are shown and counted, oldest first. Those that overlap are one, and it has
 * ended once any of them has, so a period logged on two phones needs ending only once.
 */
export function mergePeriods(periods) {
  const merged = [];
  let parts = [];
  for (const period of allPartsOf(periods).sort(oldestFirst('periods'))) {
    const overlaps = merged.length > 0 && period.startDate <= lastCountedDate(merged.at(-1));
    if (overlaps) merged.pop();
    parts = overlaps ? [...parts, period] : [period];
    merged.push(asOneRecord(parts, { endDate: endOf(parts) }));
  }
  return merged;
}

/** The same as `{ startDate, endDate, record }`, where `endDate` is the last date that counts. */
export const periodSpans = (periods) =>
  mergePeriods(periods).map((record) => ({
    startDate: record.startDate,
    endDate: lastCountedDate(record),
    record,
  }));
