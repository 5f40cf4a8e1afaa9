import { clockOf, clockOfStamp, dateOf, instantOf } from '@demilune/core/dates';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { formatDay, formatDuration } from '@/shared/copy';

/** Each plan's key in the copy, where a colon would be read as a namespace. */
export const PLAN_KEYS = { '14:10': 'beginner', '16:8': 'classic', '5:2': 'weekly' };

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const planName = (type) => t(`fasting:plans.${PLAN_KEYS[type]}.label`);

export const weekdayName = (weekday) => dayjs().day(weekday).format('ddd');

export const formatWindow = ({ opensAt, closesAt }) =>
  t('fasting:range', { from: clockOf(opensAt), to: clockOf(closesAt) });

export const formatMoment = (instant, today) =>
  t('fasting:moment', { day: formatDay(dateOf(instant), today), clock: clockOf(instant) });

export const formatLength = ({ start, end }) => formatDuration(instantOf(end) - instantOf(start));

/** 20:00 – 12:00, by the clock where she was at the time. */
export const formatClocks = ({ start, end }) =>
  t('fasting:range', { from: clockOfStamp(start), to: clockOfStamp(end) });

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
