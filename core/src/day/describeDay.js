import { cycleOn } from '../cycle/index.js';
import {
  runningFast,
  scheduleAsOf,
  scheduleOf,
  statusAt,
  unendedFastsOf,
} from '../fasting/index.js';
import { aimOf } from '../profile/index.js';
import { eatingOf } from './eating.js';
import { energyOf } from './energy.js';

function factsOf(schedule, { window: _, ...day }, input) {
  return {
    ...day,
    profile: schedule.profile,
    settingsPlan: schedule.plan,
    ...energyOf(schedule, day, input),
  };
}

const offersMaintenance = (profile, { kg, gentle }) =>
  !gentle && aimOf(profile) !== 'maintain' && kg <= profile.targetWeightKg;

const exceptionsFrom = ({ exceptions }, today) =>
  Object.fromEntries(Object.entries(exceptions).filter(([date]) => date >= today));

/**
 * The one answer to "what is today?", for a member who has finished onboarding.
 *
 * The input is `{ now, changes, weights, periods, fasts, meals, workoutLogs }`, lists oldest first.
 * It needs all changes and periods, but only the latest weights and fasts and today's meals and
 * workouts. It gives:
 * - `date`, `profile`, `settingsPlan` (the plan settings she chose), `kg` and `gentle`.
 * - `budget`, `proteinGoalG`, `eaten: { kcal, proteinG, carbsG, fatG }`, `burnedKcal` and `remaining`.
 * - `kcalWithoutMacros`: the part of what she ate that is calories alone, of unknown macros.
 * - `offerMaintenance`: she has reached her target and still has a deficit.
 * - `plan`: the type in force today, null in gentle mode.
 * - `eased`: today's plan is a gentler one; then `easedBy` is 'period', 'beforePeriod' or 'choice'.
 * - `dayOff` and `windowMoved`: what she did to this one day of a timed plan.
 * - `lowDay`, and `madeNormal` on a low day that she made a normal one.
 * - `exceptions`: what she has changed of today and the days to come, by date.
 * - `cycle`: see `cycleOn`.
 * - `fasting.state`: 'fasting', 'goal_reached', 'eating', 'closing_soon', 'window_closed',
 *   'low_day', 'normal_day' or 'off'.
 * - `fasting.startedAt` and `.endsAt`: the ends of the ring. 'closing_soon' keeps those of the whole
 *   window, 'goal_reached' starts at the target and has no end, and 'off' has neither.
 * - `fasting.window`: `{ opensAt, closesAt }` of the current window, else the next; while fasting,
 *   of the one she will next eat in. Null where that is a day off, on 5:2 and in gentle mode.
 * - `fasting.eatsAt`: when she can really eat, or null if she can now. That includes the wait for a
 *   window once she has ended a fast in it. `.endedFast` is the fast that she ended today, or null.
 * - `fasting.runsLate`: her fast goes on after its window has opened. If that costs today's window
 *   an hour or more, `.lateWindow` is the `{ opensAt, closesAt }` to offer in its place.
 * - `fasting.openFast` (the record) and `.targetHours` (which an eased day may have lowered), or nulls.
 *   A fast left open in gentle mode is still given, so that she can end it.
 * - `fasting.canStart`, and `.isForgotten` once a fast has been open for 24 hours.
 * - `unendedFast`: the latest fast that was never ended and has another after it, or null.
 * - `changesAt`: the next instant at which this answer changes by itself.
 */
export function describeDay(input) {
  const schedule = scheduleOf(input);
  const running = runningFast(schedule, input.fasts);
  const { day, fasting, changesAt } = statusAt(schedule, running, input.now);
  return {
    ...factsOf(schedule, day, input),
    offerMaintenance: offersMaintenance(schedule.profile, day),
    exceptions: exceptionsFrom(schedule, day.date),
    cycle: cycleOn(schedule, day.date),
    fasting: { ...fasting, ...eatingOf(schedule, { day, fasting }, input.fasts) },
    unendedFast: unendedFastsOf(input.fasts).at(-1) ?? null,
    changesAt,
  };
}

/**
 * Any date under the settings it had, from `{ date, changes, weights, periods, meals, workoutLogs }`;
 * `weights` must hold her last weigh-in up to that date. It gives the fields of `describeDay` except
 * `offerMaintenance`, `exceptions`, `cycle`, `fasting`, `unendedFast` and `changesAt`.
 */
export function describePastDay(input) {
  const schedule = scheduleAsOf(input, input.date);
  return factsOf(schedule, schedule.on(input.date), input);
}
