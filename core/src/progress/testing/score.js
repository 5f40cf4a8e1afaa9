import { mean } from 'd3-array';
import { describeProgress } from '../index.js';

/** How far the estimate is from the truth, on average, for some simulated members. */
export function scoreMembers(members) {
  const results = members.map((truth) => ({ truth, ...describeProgress(truth.input) }));
  const answered = results.filter(({ steady }) => steady.kcal);
  return {
    answered: answered.length / results.length,
    steadyOff: mean(answered, ({ truth, steady }) => Math.abs(steady.kcal - truth.steadyKcal)),
    steadyBias: mean(answered, ({ truth, steady }) => steady.kcal - truth.steadyKcal),
    inRange: mean(
      answered,
      ({ truth, steady }) => steady.low <= truth.steadyKcal && truth.steadyKcal <= steady.high,
    ),
    rangeWidth: mean(answered, ({ steady }) => steady.high - steady.low),
    formulaOff: mean(members, ({ formulaKcal, steadyKcal }) => Math.abs(formulaKcal - steadyKcal)),
    trendOff: mean(results, ({ truth, trendKg }) => Math.abs(trendKg - truth.trendKg)),
  };
}
