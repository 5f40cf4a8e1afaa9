import { useTranslation } from 'react-i18next';
import { DayDot } from '@/shared/components/DayDot';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { weekdayInitial } from '@/shared/copy';
import { useToday } from '@/storage';
import { usePlannedDays } from '../hooks/usePlannedDays';
import { Legend } from './Legend';

/** The next two weeks, with the days that will be eased or low and the day her period is expected. */
export function DaysAhead() {
  const { t } = useTranslation('fasting');
  const today = useToday(({ date }) => date);
  const { type, cycleAdjust } = useToday(({ settingsPlan }) => settingsPlan);
  const nextPeriod = useToday(({ cycle }) => cycle.nextPeriod);
  const days = usePlannedDays(today, 14);
  const weeks = [days.slice(0, 7), days.slice(7)];
  const marks = [
    {
      look: 'filled',
      color: 'cycle',
      spoken: t(type === '5:2' ? 'ahead.easedLowDay' : 'ahead.eased'),
      fits: (day) => day.eased,
    },
    { look: 'filled', color: 'water', spoken: t('states.low_day'), fits: (day) => day.lowDay },
    {
      look: 'washed',
      color: 'cycle',
      spoken: t('ahead.expected'),
      fits: (day) => cycleAdjust && day.date === nextPeriod,
    },
  ];
  const markOf = (day) => marks.find(({ fits }) => fits(day));
  const shown = marks.filter((mark) => days.some((day) => markOf(day) === mark));
  return (
    <Stack gap="xs">
      <Row gap="none" aria-hidden>
        {weeks[0].map(({ date }) => (
          <Stack key={date} fill align="center">
            <Text variant="eyebrow">{weekdayInitial(date)}</Text>
          </Stack>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0].date} gap="none">
          {week.map((day) => (
            <DayDot
              key={day.date}
              date={day.date}
              mark={markOf(day)}
              isToday={day.date === today}
            />
          ))}
        </Row>
      ))}
      {shown.length > 0 ? (
        <Legend marks={shown} />
      ) : (
        <Text variant="small" color="secondary" align="center">
          {t('ahead.nothingEased')}
        </Text>
      )}
    </Stack>
  );
}
