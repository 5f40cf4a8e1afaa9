import { dateOf } from '@demilune/core/dates';
import { describeProgress } from '@demilune/core/progress';
import { readDayInput } from './dayInput.js';

/** Her weight without water swings and, once her log supports it, the intake that would hold it. */
export function analyze(given) {
  const input = readDayInput(given);
  const { trendKg, steady } = describeProgress({ ...input, date: dateOf(input.now) });
  return {
    trendKg: Number(trendKg.toFixed(2)),
    ...(steady.kcal && { steadyKcal: steady.kcal, steadyRange: [steady.low, steady.high] }),
  };
}
