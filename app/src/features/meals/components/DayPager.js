import { addDays, datesBetween } from '@demilune/core/dates';
import { useTranslation } from 'react-i18next';
import { DayDot } from '@/shared/components/DayDot';
import { PagerHeader } from '@/shared/components/PagerHeader';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { WeekdayInitials } from '@/shared/components/WeekDots';
import { formatDay } from '@/shared/copy';
import { dayMark } from './dayMark';

export function DayPager({ shown, today, week, meals, onShow }) {
  const { t } = useTranslation('meals');
  const dates = datesBetween(week.from, week.to);
  return (
    <Stack>
      <PagerHeader
        previousLabel={t('log.previous')}
        nextLabel={t('log.next')}
        isLast={shown >= today}
        onTurn={(days) => onShow(addDays(shown, days))}
      >
        <Text variant="title" role="heading" aria-level={2} aria-live="polite">
          {formatDay(shown, today)}
        </Text>
      </PagerHeader>
      <WeekdayInitials dates={dates} />
      <Row gap="none">
        {dates.map((date) => (
          <DayDot
            key={date}
            date={date}
            mark={dayMark(date, shown, meals)}
            isToday={date === today}
            onPress={onShow}
          />
        ))}
      </Row>
    </Stack>
  );
}
