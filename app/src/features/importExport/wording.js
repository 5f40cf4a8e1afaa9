import { clockOfStamp, daysBetween, instantOf } from '@demilune/core/dates';
import { totalsOf } from '@demilune/core/meals';
import { roundToTenth } from '@demilune/core/units';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { formatDuration } from '@/shared/copy';

const say = (key, values) => t(`importExport:${key}`, values);

export const formatFullDate = (date) => dayjs(date).format('D MMM YYYY');

export const totalOf = (spans) => spans.reduce((sum, { count }) => sum + count, 0);

/** 1 Mar 2024 – 7 Jan 2027, over all of `spans`. */
export function formatSpans(spans) {
  const dates = spans.flatMap(({ from, to }) => [from, to]).sort();
  return [...new Set([dates[0], dates.at(-1)])].map(formatFullDate).join(' – ');
}

/** A record as `{ title, at, kcal }`, for the collections whose rows the preview shows. */
export const SAMPLE_OF = {
  meals: ({ items, type }) => ({
    title: items.map(({ name }) => name).join(' · '),
    at: t(`mealTypes.${type}`),
    kcal: totalsOf(items).kcal,
  }),
  weights: ({ kg }) => ({ title: say('sample.kg', { kg: roundToTenth(kg) }) }),
  fasts: ({ start, end }) => ({
    title: end ? formatDuration(instantOf(end) - instantOf(start)) : say('sample.running'),
    at: clockOfStamp(start),
  }),
  periods: ({ startDate, endDate }) => ({
    title: endDate
      ? say('sample.days', { count: daysBetween(startDate, endDate) + 1 })
      : say('sample.running'),
  }),
  workoutLogs: ({ name = say('sample.workout'), minutes, estKcal }) => ({
    title: name,
    at: t('duration.minutes', { minutes }),
    kcal: estKcal,
  }),
};
