import { cycleOn } from '../cycle/index.js';
import { runningFast, scheduleOf, statusAt, unendedFastsOf } from '../fasting/index.js';
import { aimOf, settingsOn } from '../profile/index.js';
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

/**
 * The one answer to "what is today?", for a member who has finished onboarding.
 *
 * The input is `{ now, changes, weights, periods, fasts, meals, workoutLogs }`, lists oldest first.
 * It needs all changes and periods, but only the latest weights and fasts and today's meals and
 * workouts. It gives:
 * - `date`, `profile`, `settingsPlan` (the plan settings she chose), `kg` and `gentle`.
 * - `budget`, `proteinGoalG`, `eaten: { kcal, proteinG, carbsG, fatG }`, `burnedKcal` and `remaining`.
 * - `offerMaintenance`: she has reached her target and still has a deficit.
 * - `plan`: the type in force today, null in gentle mode.
 * - `eased`: her cycle changed today's plan; then `easedBy` is 'period' or 'beforePeriod'.
 * - `lowDay`, and `madeNormal` on a low day that she made a normal one.
 * - `cycle`: see `cycleOn`.
 * - `fasting.state`: 'fasting', 'goal_reached', 'eating', 'closing_soon', 'window_closed',
 *   'low_day', 'normal_day' or 'off'.
 * - `fasting.startedAt` and `.endsAt`: the ends of the ring. 'closing_soon' keeps those of the whole
 *   window, 'goal_reached' starts at the target and has no end, and 'off' has neither.
 * - `fasting.window`: `{ opensAt, closesAt }` of the current window, else the next; while fasting,
 *   of the one she will next eat in. Null on 5:2 and in gentle mode.
 * - `fasting.openFast` (the record) and `.targetHours` (which a period may have lowered), or nulls.
 *   A fast left open in gentle mode is still given, so that she can end it.
 * - `fasting.canStart`, and `.askWhenSheAte` once a fast has been open for 24 hours.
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
    cycle: cycleOn(schedule, day.date),
    fasting,
    unendedFast: unendedFastsOf(input.fasts).at(-1) ?? null,
    changesAt,
  };
}

export const isBeforeJoining = (changes, date) => changes.every((change) => date < change.date);

/**
 * Any date under the settings it had, from `{ date, changes, weights, periods, meals, workoutLogs }`;
 * `weights` must hold her last weigh-in up to that date. It gives the fields of `describeDay` except
 * `offerMaintenance`, `cycle`, `fasting`, `unendedFast` and `changesAt`.
 */
export function describePastDay(input) {
  const { date, changes } = input;
  const settings = settingsOn(changes, date);
  // A plan that she chose later never makes a low day of one that she ate as normal.
  const exceptions = isBeforeJoining(changes, date)
    ? { [date]: { normalDay: true } }
    : settings.exceptions;
  const schedule = scheduleOf(input, { ...settings, exceptions });
  return factsOf(schedule, schedule.on(date), input);
}
