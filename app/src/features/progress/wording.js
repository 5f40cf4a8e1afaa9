import { addMonths, daysBetween, yearOf } from '@demilune/core/dates';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { formatMonth, formatShortDate } from '@/shared/copy';

export const paragraph = (...sentences) => sentences.filter(Boolean).join(' ');

const kgAWeekOf = ({ kgAWeek }) => Math.abs(kgAWeek).toFixed(1);

function paceSentence(pace) {
  const way = (pace.isLevel && 'level') || (pace.kgAWeek > 0 ? 'up' : 'down');
  return t(`progress:pace.${way}`, { kg: kgAWeekOf(pace), weeks: Math.round(pace.days / 7) });
}

export function statusSentence({ status, pace, likelyWater }, forecast) {
  const facts = pace && { pace: paceSentence(pace), kg: kgAWeekOf(pace), weeks: pace.levelWeeks };
  const sentence = t(`progress:status.${status}.body`, { ...facts });
  return paragraph(sentence, forecast, likelyWater && t('progress:water.now'));
}

export function arrivalSentence(arrival, today) {
  if (!arrival) return t('progress:arrival.unsure');
  const { fromMonth, toMonth } = arrival;
  const nameOf = (month, yearImplied) =>
    yearOf(month) === yearImplied ? dayjs(`${month}-01`).format('MMMM') : formatMonth(month);
  const spread =
    (fromMonth === toMonth && 'oneMonth') ||
    (addMonths(fromMonth, 1) === toMonth ? 'twoMonths' : 'months');
  return t(`progress:arrival.${spread}`, {
    from: nameOf(fromMonth, yearOf(toMonth)),
    to: nameOf(toMonth, yearOf(today)),
  });
}

export const wentWellSentence = ({ kind, count, date }) =>
  t(`progress:wentWell.${kind}`, { count, weekday: date && dayjs(date).format('dddd') });

/** 4 Jan – 10 Jan */
export const formatDates = ({ from, to }) => `${formatShortDate(from)} – ${formatShortDate(to)}`;

/** A date under a chart that starts at `from`: Today, 4 Jan, or over many months Jan 2026. */
export function axisDate(date, { from, today }) {
  if (date === today) return t('days.today');
  return daysBetween(from, today) > 200 ? dayjs(date).format('MMM YYYY') : formatShortDate(date);
}
