import { addDays } from '@demilune/core/dates';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@/shared/copy';
import { useToday } from '@/storage';
import { usePlannedDays } from './usePlannedDays';

// Far enough to see past the longest run of eased days.
const DAYS_AHEAD = 21;

/** Her next low day after today, in words. */
export function useNextLowDay() {
  const { t } = useTranslation('fasting');
  const today = useToday(({ date }) => date);
  const next = usePlannedDays(addDays(today, 1), DAYS_AHEAD).find(({ lowDay }) => lowDay);
  return next ? formatDay(next.date, today) : t('facts.noLowDay');
}
