import { addDays, atClock, clockOf, dateOf } from '@demilune/core/dates';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { formatShortDate } from '@/shared/copy';

/** "at midnight", unless she has travelled since the server began her day. */
export const formatResetTime = (resetsAt, now) =>
  resetsAt === atClock(addDays(dateOf(now), 1))
    ? t('membership:reset.midnight')
    : t('membership:reset.other', {
        clock: clockOf(resetsAt),
        date: formatShortDate(dateOf(resetsAt)),
      });

/** 7 February 2027 */
export const formatExpiry = (instant) => dayjs(instant).format('D MMMM YYYY');

/** Formats an amount that the app calculated, in the phone's locale. */
export const formatMoney = (amount, currency) =>
  amount.toLocaleString(undefined, { style: 'currency', currency });

export const priceAndPeriod = ({ plan, displayPrice }) => ({
  price: displayPrice,
  period: t(`membership:periods.${plan}`),
});
