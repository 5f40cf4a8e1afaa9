import { extent, max, min, range as integers, tickStep } from 'd3-array';
import { periodSpans } from '../cycle/index.js';
import { addDays } from '../dates/index.js';
import { DAYS_READ, estimateTrend } from './estimateTrend.js';
import { within } from './within.js';

/** The days that each range of a chart looks back. 'all' stops short of a mistyped year. */
export const RANGE_DAYS = { month: 30, quarter: 91, year: 365, all: 7305 };

// More dots than this merge into a smear on a phone.
const MAX_POINTS = 120;
// A narrower scale would draw a few hundred grams as a cliff.
const MIN_SPAN_KG = 2;
const TICK_COUNT = 2.5;
// Over years, periods would turn the whole chart pink.
const MAX_PERIODS = 16;
// A weigh-in that was set aside is drawn only if it is this near the rest.
const MAX_OUTLIER_SHOWN_KG = 1.5;

function evenlyPicked(list) {
  if (list.length <= MAX_POINTS) return list;
  const stride = (list.length - 1) / (MAX_POINTS - 1);
  return Array.from({ length: MAX_POINTS }, (_, index) => list[Math.round(index * stride)]);
}

/** A point a week, back from the last, so that one big or light day puts no kink in the line. */
const weekly = (line) =>
  line.filter(
    (_, day) =>
      day === 0 || day === line.length - 1 || (day > 3 && (line.length - 1 - day) % 7 === 0),
  );

/** A few round values that take in `low` and `high`, lowest first. */
export function scaleBetween(low, high) {
  const step = tickStep(low, high, TICK_COUNT);
  return integers(Math.floor(low / step), Math.ceil(high / step) + 1).map((count) => count * step);
}

function kgScale(kgs) {
  const [low, high] = extent(kgs);
  const padding = Math.max(0, MIN_SPAN_KG - (high - low)) / 2;
  return scaleBetween(low - padding, high + padding);
}

function periodsAlong(line, periods) {
  const [first, last] = [line[0].date, line.at(-1).date];
  const along = periodSpans(periods)
    .filter(({ startDate, endDate }) => endDate >= first && startDate <= last)
    .map(({ startDate, endDate }) => ({ from: max([first, startDate]), to: min([last, endDate]) }));
  return along.length > MAX_PERIODS ? [] : along;
}

/** Where her slowest and fastest likely pace would take the line, a quarter of its length on. */
function outlookOf(line, { slowest, fastest, kgToGo }) {
  const days = Math.round(line.length / 4);
  const { date, kg } = line.at(-1);
  const kgAt = (kgAWeek) =>
    kg + Math.sign(kgToGo) * Math.min(Math.abs(kgToGo), (kgAWeek * days) / 7);
  return { date: addDays(date, days), kgs: [slowest, fastest].map(kgAt) };
}

/**
 * What the weight chart draws for a range, or null with no weigh-in in it: `dots` and `line` as
 * `{ date, kg }`, the `periods` along it, its `scale` in kg, and with an `arrival`, the `outlook`.
 * `progress` is `describeProgress(input)`, and `input.weights` must cover the range.
 */
export function weightChart(input, progress, { range, arrival }) {
  const from = addDays(input.date, -RANGE_DAYS[range]);
  const { trend, weighIns } =
    RANGE_DAYS[range] > DAYS_READ.weights ? estimateTrend(input, from) : progress;
  const [line, inRange] = [trend, weighIns].map((points) => within(points, from, input.date));
  const counted = inRange.filter(({ setAside }) => !setAside);
  if (counted.length === 0) return null;

  const [low, high] = extent([...line, ...counted], ({ kg }) => kg);
  const dots = inRange.filter(
    ({ kg }) => kg > low - MAX_OUTLIER_SHOWN_KG && kg < high + MAX_OUTLIER_SHOWN_KG,
  );
  const outlook = arrival ? outlookOf(line, arrival) : null;
  return {
    dots: evenlyPicked(dots),
    line: evenlyPicked(weekly(line)),
    outlook,
    periods: periodsAlong(line, input.periods),
    scale: kgScale([low, high, ...dots.map(({ kg }) => kg), ...(outlook?.kgs ?? [])]),
  };
}
