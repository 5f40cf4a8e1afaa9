import { kcalByDay, weekAround } from '@demilune/core/meals';
import { MEAL_TYPES } from '@demilune/core/records';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { combineReads } from '@/shared/combineReads';
import { IconButton } from '@/shared/components/IconButton';
import { Loaded } from '@/shared/components/Loaded';
import { Screen } from '@/shared/components/Screen';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { openSheet } from '@/shared/overlays';
import { useRecords, useToday } from '@/storage';
import { CalendarSheet } from '../components/CalendarSheet';
import { DayPager } from '../components/DayPager';
import { DaySummary } from '../components/DaySummary';
import { DayTotals } from '../components/DayTotals';
import { MealSection } from '../components/MealSection';
import { WeekChart } from '../components/WeekChart';
import { useDay } from '../hooks/useDay';

export function FoodLogScreen() {
  const { t } = useTranslation('meals');
  const today = useToday((day) => day.date);
  // With no past day picked the log follows today, over midnight too.
  const [pastDay, setPastDay] = useState(null);
  const shown = pastDay ?? today;
  const week = weekAround(shown, today);
  const meals = useRecords('meals', week);
  const { day, ...dayReading } = useDay(shown);

  const show = (date) => setPastDay(date < today ? date : null);

  async function pickFromCalendar() {
    const date = await openSheet(CalendarSheet, { shown });
    if (date) show(date);
  }

  return (
    <Screen
      title={t('log.title')}
      action={
        <IconButton icon={CalendarDays} label={t('log.calendar')} onPress={pickFromCalendar} />
      }
    >
      <DayPager shown={shown} today={today} week={week} meals={meals.records} onShow={show} />
      <Loaded from={combineReads(meals, dayReading)}>
        {day?.beforeJoining ? <DayTotals day={day} /> : <DaySummary day={day} />}
        {MEAL_TYPES.map((type) => (
          <MealSection
            key={type}
            date={shown}
            type={type}
            meals={meals.records.filter((meal) => meal.date === shown && meal.type === type)}
          />
        ))}
        <WeekChart
          {...kcalByDay(meals.records, week)}
          shown={shown}
          budget={day?.beforeJoining ? 0 : day?.budget}
          today={today}
        />
        <SourcesLink topic="budget" />
      </Loaded>
    </Screen>
  );
}
