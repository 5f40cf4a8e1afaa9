import { daysBetween, MINUTE, yearOf } from '@demilune/core/dates';
import dayjs from 'dayjs';
import { t } from 'i18next';

const NEARBY_DAYS = { '-1': 'days.yesterday', 0: 'days.today', 1: 'days.tomorrow' };

export { formatNumber } from '@demilune/core/input';

/** Thursday 7 January */
export const formatLongDate = (date) => dayjs(date).format('dddd D MMMM');
/** 7 Jan */
export const formatShortDate = (date) => dayjs(date).format('D MMM');
/** January 2027 */
export const formatMonth = (month) => dayjs(`${month}-01`).format('MMMM YYYY');
/** Thu, for 4 */
export const weekdayName = (weekday) => dayjs().day(weekday).format('ddd');
/** T */
export const weekdayInitial = (date) => dayjs(date).format('dd')[0];

/** Today, Yesterday, Mon 4 Jan, or in another year 4 Jan 2026. */
export function formatDay(date, today) {
  const nearby = NEARBY_DAYS[daysBetween(today, date)];
  if (nearby) return t(nearby);
  return dayjs(date).format(yearOf(date) === yearOf(today) ? 'ddd D MMM' : 'D MMM YYYY');
}

/** 9 h 55 min */
export function formatDuration(milliseconds) {
  const all = Math.floor(milliseconds / MINUTE);
  const [hours, minutes] = [Math.floor(all / 60), all % 60];
  if (hours === 0) return t('duration.minutes', { minutes });
  return t(minutes === 0 ? 'duration.hours' : 'duration.both', { hours, minutes });
}

/** 02:14:09. It rounds up, so that it reads zero only when the time is up. */
export function formatCountdown(milliseconds) {
  const seconds = Math.max(0, Math.ceil(milliseconds / 1000));
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}
