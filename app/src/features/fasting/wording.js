import { clockOf, clockOfStamp, dateOf, instantOf } from '@demilune/core/dates';
import { lengthBetween } from '@demilune/core/fasting';
import { t } from 'i18next';
import { formatDay, formatDuration } from '@/shared/copy';

/** Each plan's key in the copy, where a colon would be read as a namespace. */
export const PLAN_KEYS = { '14:10': 'beginner', '16:8': 'classic', '5:2': 'weekly' };

export const planName = (type) => t(`fasting:plans.${PLAN_KEYS[type]}.label`);

/** What today is called if it is not on her usual plan, and otherwise null. */
export function changedPlanName({ plan, settingsPlan, dayOff }) {
  if (dayOff) return t('fasting:day.dayOff.label');
  return plan === settingsPlan.type ? null : t('fasting:plan.eased', { plan });
}

export const formatWindow = ({ opensAt, closesAt }) =>
  t('fasting:range', { from: clockOf(opensAt), to: clockOf(closesAt) });

/** When she can eat, as a `label` and its `value`, or null with neither a fast nor a window. */
export function eatingTimes({ state, window, eatsAt, runsLate }) {
  if (runsLate && window?.opensAt < eatsAt)
    return {
      label: t('fasting:facts.canEat'),
      value: formatWindow({ ...window, opensAt: eatsAt }),
    };
  if (state === 'fasting' && (runsLate || !window))
    return { label: t('fasting:facts.canEatFrom'), value: clockOf(eatsAt) };
  const isAhead = ['fasting', 'window_closed'].includes(state);
  const label = t(isAhead ? 'fasting:facts.nextWindow' : 'fasting:facts.window');
  return window && { label, value: formatWindow(window) };
}

/** One of core's `comingDays` in a line. */
export function describePlannedDay({ plan, window, dayOff, lowDay }) {
  if (window) return t('fasting:day.timed', { plan, window: formatWindow(window) });
  if (dayOff) return t('fasting:day.noWindow');
  return t(lowDay ? 'fasting:states.low_day' : 'fasting:states.normal_day');
}

export const formatMoment = (instant, today) =>
  t('fasting:moment', { day: formatDay(dateOf(instant), today), clock: clockOf(instant) });

export const formatLength = ({ start, end }) =>
  formatDuration(lengthBetween(instantOf(start), instantOf(end)));

/** 20:00 – 12:00, by the clock where she was at the time. */
export const formatClocks = ({ start, end }) =>
  t('fasting:range', { from: clockOfStamp(start), to: end ? clockOfStamp(end) : t('fasting:now') });

/** What a screen reader says of one day's fasts. */
export const spokenFasts = (fasts) =>
  fasts
    .map((fast) =>
      t('fasting:history.outcome', {
        duration: formatLength(fast),
        state: t(`fasting:history.${fast.state}`),
      }),
    )
    .join(', ') || t('fasting:week.noFast');
