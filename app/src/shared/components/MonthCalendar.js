import {
  addDays,
  addMonths,
  datesBetween,
  datesOfMonth,
  mondayOf,
  monthOf,
} from '@demilune/core/dates';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../copy';
import { DayDot } from './DayDot';
import { PagerHeader } from './PagerHeader';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { WeekdayInitials } from './WeekDots';

const weeksOf = (month) =>
  [...new Set(datesOfMonth(month).map(mondayOf))].map((monday) =>
    datesBetween(monday, addDays(monday, 6)),
  );

/**
 * A month of `DayDot`s, marked by `markOf(date)`. Days up to today can be pressed,
 * and she can page as far as `lastMonth`.
 */
export function MonthCalendar({
  month,
  onMonthChange,
  today,
  lastMonth = monthOf(today),
  markOf,
  onPressDay,
}) {
  const { t } = useTranslation();
  const weeks = weeksOf(month);
  return (
    <Stack>
      <PagerHeader
        previousLabel={t('calendar.previous')}
        nextLabel={t('calendar.next')}
        isLast={month >= lastMonth}
        onTurn={(months) => onMonthChange(addMonths(month, months))}
      >
        <Text variant="heading" align="center" maxFontSizeMultiplier={1.5} aria-live="polite">
          {formatMonth(month)}
        </Text>
      </PagerHeader>
      <WeekdayInitials dates={weeks[0]} />
      {weeks.map((week) => (
        <Row key={week[0]} gap="none">
          {week.map((date) =>
            monthOf(date) === month ? (
              <DayDot
                key={date}
                date={date}
                mark={markOf(date)}
                isToday={date === today}
                muted={date > today}
                onPress={date <= today ? onPressDay : undefined}
              />
            ) : (
              <Stack key={date} fill />
            ),
          )}
        </Row>
      ))}
    </Stack>
  );
}
