import { addDays, HOUR, instantOf } from '@demilune/core/dates';
import { livedSchedule, openFastOf, weekSummary } from '@demilune/core/fasting';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/shared/components/BarChart';
import { Card } from '@/shared/components/Card';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { formatDuration, formatLongDate, weekdayInitial } from '@/shared/copy';
import { useNow } from '@/shared/hooks/useNow';
import { useRecords, useToday } from '@/storage';
import { useScheduleInput } from '../hooks/useComingDays';
import { spokenFasts } from '../wording';

/** Her last week of fasts. A week without any draws nothing, rather than a row of gaps. */
export function WeekCard() {
  const { t } = useTranslation('fasting');
  const today = useToday(({ date }) => date);
  const now = useNow(HOUR);
  const read = useRecords('fasts', { from: addDays(today, -7), to: today });
  // A fast counts on the day it began, so today's bar would nearly always stand empty.
  const endsToday = read.records.some(({ date, end }) => date === today && end !== null);
  const { days, averageHours } = weekSummary(read.records, addDays(today, endsToday ? 0 : -1));
  const schedule = livedSchedule(useScheduleInput());

  if (averageHours === null) return null;
  const running = openFastOf(read.records);
  const bars = days.map(({ date, fasts, hours, completed }) => {
    const isRunning = fasts.length === 0 && running?.date === date;
    const outcome = isRunning ? t('week.running') : spokenFasts(fasts);
    return {
      key: date,
      label: weekdayInitial(date),
      value: isRunning
        ? Math.min(running.targetHours, (now - instantOf(running.start)) / HOUR)
        : hours,
      color: schedule.on(date).eased ? 'cycle' : 'accent',
      dimmed: !completed,
      spoken: t('week.day', { day: formatLongDate(date), outcome }),
    };
  });
  return (
    <Card>
      <SectionTitle title={t('week.title')}>
        <Text variant="small" color="secondary" align="right" maxFontSizeMultiplier={1.3}>
          {t('week.average')}{' '}
          <Text variant="smallStrong" maxFontSizeMultiplier={1.3}>
            {formatDuration(Math.round(averageHours * HOUR))}
          </Text>
        </Text>
      </SectionTitle>
      <BarChart bars={bars} />
    </Card>
  );
}
