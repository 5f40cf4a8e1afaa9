import { addDays, dateOf } from '@demilune/core/dates';
import { mealsDuring } from '@demilune/core/fasting';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeButton } from '@/shared/components/Notice';
import { useRecords, useToday } from '@/storage';
import { formatMoment } from '../wording';

/** Points out the last meal that she logged between the times that she is picking. */
export function MealDuringFast({ start, end, onStartFrom }) {
  const { t } = useTranslation('fasting');
  const today = useToday(({ date }) => date);
  // A fast of over three days is refused, so a slip of the year reads no more than this.
  const dates = { from: addDays(dateOf(start), -1), to: addDays(dateOf(start), 3) };
  const mealAt = mealsDuring(useRecords('meals', dates).records, { start, end }).at(-1);
  if (!mealAt) return null;
  const text = t('times.mealDuring', { moment: formatMoment(mealAt, today) });
  return (
    <Notice icon={Utensils} color="calories" text={text} aria-live="polite">
      {onStartFrom && (
        <NoticeButton label={t('times.startFromMeal')} onPress={() => onStartFrom(mealAt)} />
      )}
    </Notice>
  );
}
