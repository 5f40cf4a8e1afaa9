import { addDays, datesBetween, daysBetween } from '../../dates/index.js';
import { RANGES } from '../../input/index.js';
import { isBlank } from '../cells/text.js';
import { Skip } from '../Skip.js';

const MAX_UNLOGGED_DAYS = 2;
// A longer one has a forgotten or mistyped end, and would swallow the periods after it.
const MAX_DAYS = 21;

/** A row is a whole period, or one day of bleeding. */
function read(row, cells) {
  const startDate = cells.date(row.date);
  if (startDate > cells.today) throw new Skip('predictedPeriod', startDate);
  const endDate = isBlank(row.end) ? startDate : cells.date(row.end);
  if (endDate < startDate) throw new Skip('endsBeforeStart');
  if (daysBetween(startDate, endDate) >= MAX_DAYS) throw new Skip('periodTooLong', startDate);
  return { row: row.row, startDate, endDate };
}

/** The last date on which bleeding still belongs to a period. Some log only its first and last day. */
function reachOf({ startDate, endDate }) {
  const longest = addDays(startDate, RANGES.periodDays.max - 1);
  const afterGap = addDays(endDate ?? startDate, MAX_UNLOGGED_DAYS + 1);
  return afterGap > longest ? afterGap : longest;
}

function combine(spans, skip, { today }) {
  const joined = [];
  for (const span of spans.sort((a, b) => daysBetween(b.startDate, a.startDate))) {
    const last = joined.at(-1);
    if (!last || span.startDate > reachOf(last)) joined.push(span);
    else if (span.endDate > last.endDate) last.endDate = span.endDate;
  }
  return joined.map(({ row, startDate, endDate }) => ({
    row,
    day: startDate,
    key: 'period',
    fields: { startDate, endDate: endDate < today ? endDate : null },
  }));
}

export const periods = {
  read,
  combine,
  daysOf: (period) => datesBetween(period.startDate, reachOf(period)),
  clashes: () => true,
};
