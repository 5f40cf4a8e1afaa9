import { addDays, datesBetween } from '@demilune/core/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { DayDot } from '../../../shared/components/DayDot';
import { IconButton } from '../../../shared/components/IconButton';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { WeekdayInitials } from '../../../shared/components/WeekStrip';
import { formatDay } from '../../../shared/copy';
import { dayMark } from './dayMark';

export function DateStrip({ shown, today, week, meals, onShow }) {
  const { t } = useTranslation('meals');
  const dates = datesBetween(week.from, week.to);
  return (
    <Stack>
      <Row spread>
        <IconButton
          plain
          icon={ChevronLeft}
          label={t('log.previous')}
          onPress={() => onShow(addDays(shown, -1))}
        />
        <Text variant="title" role="heading" aria-level={2} aria-live="polite">
          {formatDay(shown, today)}
        </Text>
        <IconButton
          plain
          icon={ChevronRight}
          label={t('log.next')}
          disabled={shown >= today}
          onPress={() => onShow(addDays(shown, 1))}
        />
      </Row>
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
