import { cycleCalendar } from '@demilune/core/cycle';
import { useTranslation } from 'react-i18next';
import { todayInput, useRecords } from '@/storage';

/** Gives `markOf(date)` for a calendar of `dates`: filled where logged, dashed where predicted. */
export function useCycleMarks(dates) {
  const { t } = useTranslation('body');
  const periods = useRecords('periods').records;
  const days = cycleCalendar({ ...todayInput(), periods }, dates);
  return function markOf(date) {
    const { logged, predicted } = days[dates.indexOf(date)];
    if (logged) return { look: 'filled', color: 'cycle', spoken: t('period.logged') };
    return predicted
      ? { look: 'dashed', color: 'cycle', spoken: t('period.predicted') }
      : undefined;
  };
}
