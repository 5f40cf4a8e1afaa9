import { group, sort } from 'd3-array';
import { mondayOf, weekdayOf } from '../dates/index.js';
import { settingsOn } from '../profile/index.js';

// A low day that ran a little over its allowance is still one.
const MAX_OVER_ALLOWANCE = 1.6;

/** Gives `planOn(date)`, folding `changes` (oldest first) once for each that a date falls under. */
export function plansOf(changes) {
  const plans = new Map();
  return function planOn(date) {
    const latest = changes.findLast((change) => change.date <= date);
    if (!plans.has(latest)) plans.set(latest, settingsOn(changes, date).plan);
    return plans.get(latest);
  };
}

export const isPlannedLow = (plan, date) =>
  plan.type === '5:2' && plan.lowDays.includes(weekdayOf(date));

/** The logged days that were 5:2 low days: two a week, the planned ones unless she moved them. */
export function lowDaysAmong(days, planOn) {
  const lowEnough = days.filter(({ date, kcal }) => {
    const { type, lowDayKcal } = planOn(date);
    return type === '5:2' && kcal <= lowDayKcal * MAX_OVER_ALLOWANCE;
  });
  const weeks = [...group(lowEnough, ({ date }) => mondayOf(date)).values()];
  const plannedFirst = ({ date }) => !isPlannedLow(planOn(date), date);
  return new Set(
    weeks.flatMap((week) =>
      sort(week, plannedFirst)
        .slice(0, 2)
        .filter((day) => !plannedFirst(day) || 'dinner' in day.kcalByType),
    ),
  );
}
