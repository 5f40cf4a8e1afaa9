import { datesOfMonth, monthOf } from '@demilune/core/dates';
import { monthSummary } from '@demilune/core/fasting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ListCard } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { MonthCalendar } from '@/shared/components/MonthCalendar';
import { Row } from '@/shared/components/Stack';
import { Stat } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { space } from '@/shared/theme';
import { useRecords, useToday } from '@/storage';
import { useCountsHours } from '../hooks/useCountsHours';
import { openFastEditor, openPastFast } from '../timeSheets';
import { spokenFasts } from '../wording';
import { FastRow } from './FastRow';
import { Legend } from './Legend';

const COMPLETED = { look: 'filled', color: 'accent' };
const ENDED_EARLY = { look: 'washed', color: 'accent' };

export function MonthOfFasts() {
  const { t } = useTranslation('fasting');
  const today = useToday(({ date }) => date);
  const countsHours = useCountsHours();
  const [month, setMonth] = useState(monthOf(today));
  const dates = datesOfMonth(month);
  const read = useRecords('fasts', { from: dates[0], to: dates.at(-1) });
  const summary = monthSummary(read.records, month);
  const dayOn = (date) => summary.days[dates.indexOf(date)];

  function markOf(date) {
    const { fasts, completed } = dayOn(date);
    if (fasts.length === 0) return undefined;
    return { ...(completed ? COMPLETED : ENDED_EARLY), spoken: spokenFasts(fasts) };
  }

  function openDay(date) {
    const fast = read.records.findLast((record) => record.date === date);
    return fast ? openFastEditor(fast) : openPastFast(date);
  }

  return (
    <>
      <Card gap="sm" style={{ paddingHorizontal: space.sm, paddingTop: space.sm }}>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          today={today}
          markOf={markOf}
          onPressDay={countsHours ? openDay : undefined}
        />
        <Legend
          marks={[
            { ...COMPLETED, spoken: t('history.completed') },
            { ...ENDED_EARLY, spoken: t('history.broken_early') },
          ]}
        />
      </Card>
      <Loaded from={read}>
        {summary.count > 0 ? (
          <MonthDetails {...summary} />
        ) : (
          <Text color="secondary" align="center">
            {t('history.emptyMonth')} {countsHours && t('history.tapToAdd')}
          </Text>
        )}
      </Loaded>
    </>
  );
}

function MonthDetails({ days, count, completedCount, averageHours }) {
  const { t } = useTranslation('fasting');
  const newestFirst = days.flatMap(({ fasts }) => fasts).reverse();
  return (
    <>
      <Card>
        <Row gap="none" align="flex-start">
          <Stat label={t('history.count')} value={count} />
          <Stat label={t('history.completed')} value={completedCount} />
          <Stat
            label={t('history.average')}
            value={formatNumber(averageHours, 1)}
            unit={t('history.hours')}
          />
        </Row>
      </Card>
      <ListCard>
        {newestFirst.map((fast) => (
          <FastRow key={fast.id} fast={fast} />
        ))}
      </ListCard>
    </>
  );
}
