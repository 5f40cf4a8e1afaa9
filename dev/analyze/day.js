import { stampOf } from '@demilune/core/dates';
import { describeDay } from '@demilune/core/day';
import { readDayInput } from './dayInput.js';

/** Her budget, plan and fasting state at `now`, in the zone that `TZ` names. */
export function analyze(input) {
  const { date, budget, remaining, plan, eased, cycle, fasting } = describeDay(readDayInput(input));
  return {
    date,
    budget,
    remaining,
    plan,
    eased,
    nextPeriod: cycle.nextPeriod,
    state: fasting.state,
    endsAt: fasting.endsAt && stampOf(fasting.endsAt),
  };
}
