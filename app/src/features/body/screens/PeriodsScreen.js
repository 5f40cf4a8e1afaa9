import { periodSpans } from '@demilune/core/cycle';
import { addMonths, datesOfMonth, daysBetween, monthOf } from '@demilune/core/dates';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { MonthCalendar } from '@/shared/components/MonthCalendar';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/copy';
import { useRecords, useToday } from '@/storage';
import { useCycleMarks } from '../hooks/useCycleMarks';
import { openPeriodSheet } from '../sheets';

const LISTED = 6;

export function PeriodsScreen({ navigation }) {
  const { t } = useTranslation('body');
  const { date: today, cycle, profile } = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const periods = useRecords('periods').records;

  function openDay(date) {
    const span = periodSpans(periods).find(
      ({ startDate, endDate }) => startDate <= date && date <= endDate,
    );
    openPeriodSheet(span ? { record: span.record } : { startDate: date });
  }

  return (
    <Screen
      title={t('period.title')}
      action={
        <IconButton
          icon={SlidersHorizontal}
          label={t('period.settings')}
          onPress={() => navigation.navigate('CycleSettings')}
        />
      }
      footer={<Button label={t(`period.${cycle.nextStep}`)} onPress={openPeriodSheet} />}
    >
      {profile.cycleTracking && cycle.cycleDay && (
        <Card glow="cycle" gap="xs">
          <Text variant="title">{t('period.cycleDay', { day: cycle.cycleDay })}</Text>
          <Text color="secondary">
            {t('period.nextExpected', { date: formatShortDate(cycle.nextPeriod) })}
          </Text>
          {cycle.recentLengths.length > 0 && (
            <Text color="secondary">
              {t('period.lengths', { lengths: cycle.recentLengths.join(', ') })}
            </Text>
          )}
        </Card>
      )}
      <Card gap="sm">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          today={today}
          lastMonth={addMonths(monthOf(today), 3)}
          markOf={useCycleMarks(datesOfMonth(month))}
          onPressDay={openDay}
        />
        <Text variant="small" color="secondary">
          {t('period.tapHint')}
        </Text>
      </Card>
      {periods.length > 0 && (
        <>
          <SectionTitle title={t('period.recent')} />
          <ListCard>
            {periods
              .slice(-LISTED)
              .reverse()
              .map((record) => (
                <PeriodRow key={record.id} record={record} />
              ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

function PeriodRow({ record }) {
  const { t } = useTranslation('body');
  const { startDate, endDate } = record;
  const start = formatShortDate(startDate);
  return (
    <ListRow
      title={
        endDate ? `${start} – ${formatShortDate(endDate)}` : t('period.since', { date: start })
      }
      value={endDate && t('period.days', { count: daysBetween(startDate, endDate) + 1 })}
      onPress={() => openPeriodSheet({ record })}
    />
  );
}
