import { mean } from 'd3-array';
import { addDays, daysBetween } from '../dates/index.js';
import { RANGES } from '../input/index.js';

const CYCLES_AVERAGED = 3;
const CYCLES_FOR_VARIATION = 8;
// Until she has cycles of her own, a typical woman's variation stands in, weighted as two of hers.
const TYPICAL = { deviationDays: 2, cycles: 2 };
// Four cycles in five fall within 1.28 deviations, and a mean of three adds a third to the variance.
const RANGE_DEVIATIONS = 1.28 * Math.sqrt(1 + 1 / CYCLES_AVERAGED);
const MAX_DAYS_EITHER_WAY = 14;
const SKIPPED_CYCLE_RATIO = { from: 1.75, to: 2.25 };

/** The lengths of her last `count` cycles, oldest first. */
export function latestCycleLengths(spans, count) {
  const lengths = [];
  for (let place = spans.length - 1; place > 0 && lengths.length < count; place -= 1) {
    const days = daysBetween(spans[place - 1].startDate, spans[place].startDate);
    // A shorter gap is likely spotting, and a longer one a period that was not logged.
    if (days >= RANGES.cycleDays.min && days <= RANGES.cycleDays.max) lengths.unshift(days);
  }
  return lengths;
}

function expectedCycleDays(spans, profile) {
  const lengths = latestCycleLengths(spans, CYCLES_AVERAGED);
  return lengths.length < CYCLES_AVERAGED ? profile.avgCycleDays : Math.round(mean(lengths));
}

export const predictedStart = (spans, profile) =>
  addDays(spans.at(-1).startDate, expectedCycleDays(spans, profile));

/** The `{ from, to }` around the predicted start that holds about four periods in five. */
export function likelyStartRange(spans, profile) {
  const lengths = latestCycleLengths(spans, CYCLES_FOR_VARIATION);
  const squares = lengths.reduce((sum, days) => sum + (days - mean(lengths)) ** 2, 0);
  const variance =
    (TYPICAL.cycles * TYPICAL.deviationDays ** 2 + squares) /
    (TYPICAL.cycles + Math.max(0, lengths.length - 1));
  const reach = Math.min(MAX_DAYS_EITHER_WAY, Math.round(RANGE_DEVIATIONS * Math.sqrt(variance)));
  const predicted = predictedStart(spans, profile);
  return { from: addDays(predicted, -reach), to: addDays(predicted, reach) };
}

function skippedBefore(date, spans, profile) {
  if (spans.length === 0) return null;
  const gap = daysBetween(spans.at(-1).startDate, date) / expectedCycleDays(spans, profile);
  return gap >= SKIPPED_CYCLE_RATIO.from && gap <= SKIPPED_CYCLE_RATIO.to
    ? predictedStart(spans, profile)
    : null;
}

/** When a period may have gone unlogged: the gap up to `date`, or her last, is near twice her usual. */
export const maybeMissedStart = (spans, profile, date) =>
  skippedBefore(date, spans, profile) ??
  skippedBefore(spans.at(-1).startDate, spans.slice(0, -1), profile);
