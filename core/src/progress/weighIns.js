import { extent, sort } from 'd3-array';
import { daysBetween } from '../dates/index.js';

const NEIGHBOURS = 4;
// Water moves the scales by up to about 3% of her weight, and real change adds to that with time.
const WATER_SHARE = 0.03;
const MAX_KG_PER_DAY = 0.1;

function isOutlier(weighIn, index, all) {
  const daysTo = (other) => Math.abs(daysBetween(weighIn.date, other.date));
  const around = all.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1);
  const isClose = (other) => Math.abs(other.kg - weighIn.kg) <= WATER_SHARE * other.kg;
  if (around.length < 3 || around.every(isClose)) return false;

  const nearest = sort(around, daysTo).slice(1, NEIGHBOURS + 1);
  const [low, high] = extent(nearest, ({ kg }) => kg);
  const beyond = Math.max(low - weighIn.kg, weighIn.kg - high);
  return beyond > Math.max(high - low, WATER_SHARE * low + MAX_KG_PER_DAY * daysTo(nearest[0]));
}

/**
 * One `{ date, kg, isStart, outlier }` a day from her weigh-ins, oldest first. The later of a day stands for
 * it. An `outlier` is far from those around it, as a slip of the finger would be.
 */
export function dailyWeighIns(weights) {
  const byDate = new Map(weights.map(({ date, kg, isStart }) => [date, { date, kg, isStart }]));
  return [...byDate.values()].map((weighIn, index, all) => ({
    ...weighIn,
    outlier: isOutlier(weighIn, index, all),
  }));
}
