import { useTranslation } from 'react-i18next';
import { Sheet } from '@/shared/components/Sheet';
import { useComingDays } from '../hooks/useComingDays';
import { DayChoices } from './DayChoices';

export function TodaySheet({ close }) {
  const { t } = useTranslation('fasting');
  const [today] = useComingDays(1);
  return (
    <Sheet title={t('day.title')}>
      <DayChoices day={today} onChoose={close} />
    </Sheet>
  );
}
