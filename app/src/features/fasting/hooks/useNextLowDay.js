import { useTranslation } from 'react-i18next';
import { formatDay } from '@/shared/copy';
import { useComingDays } from './useComingDays';

// Far enough to see past the longest run of eased days.
const DAYS_AHEAD = 21;

/** Her next low day after today, in words. */
export function useNextLowDay() {
  const { t } = useTranslation('fasting');
  const [today, ...later] = useComingDays(DAYS_AHEAD);
  const next = later.find(({ lowDay }) => lowDay);
  return next ? formatDay(next.date, today.date) : t('facts.noLowDay');
}
