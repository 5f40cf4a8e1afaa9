import { datesOfMonth, monthOf } from '@demilune/core/dates';
import { monthSummary } from '@demilune/core/fasting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ListCard } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { MonthCalendar } from '@/shared/components/MonthCalendar';
import { Sheet } from '@/shared/components/Sheet';
import { Row } from '@/shared/components/Stack';
import { Stat } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatLongDate, formatNumber } from '@/shared/copy';
import { openSheet } from '@/shared/overlays';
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

  async function openDay(date) {
    const fasts = read.records.filter((record) => record.date === date);
    if (fasts.length === 0) return openPastFast(date);
    const fast = fasts.length === 1 ? fasts[0] : await openSheet(WhichFastSheet, { fasts });
    return fast && openFastEditor(fast);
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

const WhichFastSheet = ({ fasts, close }) => (
  <Sheet title={formatLongDate(fasts[0].date)}>
    <ListCard>
      {fasts.map((fast) => (
        <FastRow key={fast.id} fast={fast} onPress={close} />
      ))}
    </ListCard>
  </Sheet>
);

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
            value={averageHours ? formatNumber(averageHours, 1) : '–'}
            unit={averageHours && t('history.hours')}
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
