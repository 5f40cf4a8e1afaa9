import { datesOfMonth, monthOf } from '@demilune/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { MonthCalendar } from '@/shared/components/MonthCalendar';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { useRecords, useToday } from '@/storage';
import { dayMark } from './dayMark';

/** Closes with the date that she picks. */
export function CalendarSheet({ shown, close }) {
  const { t } = useTranslation('meals');
  const today = useToday((day) => day.date);
  const [month, setMonth] = useState(monthOf(shown));
  const dates = datesOfMonth(month);
  const meals = useRecords('meals', { from: dates[0], to: dates.at(-1) });
  return (
    <Sheet title={t('log.pickDay')}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        today={today}
        markOf={(date) => dayMark(date, shown, meals.records)}
        onPressDay={close}
      />
      {meals.status === 'failed' && <Notice color="caution" text={t('problems.readFailed')} />}
      {shown !== today && (
        <Button kind="secondary" label={t('log.backToToday')} onPress={() => close(today)} />
      )}
    </Sheet>
  );
}
