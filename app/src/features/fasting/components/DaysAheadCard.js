import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/shared/components/Card';
import { DayDot } from '@/shared/components/DayDot';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { weekdayInitial } from '@/shared/copy';
import { space, themedStyles } from '@/shared/theme';
import { useToday } from '@/storage';
import { useComingDays } from '../hooks/useComingDays';
import { DayChoices } from './DayChoices';
import { Legend } from './Legend';

/** The marks that a day can have. The first that `fits` is the one drawn. */
function useMarks() {
  const { t } = useTranslation('fasting');
  const { type, cycleAdjust } = useToday(({ settingsPlan }) => settingsPlan);
  const nextPeriod = useToday(({ cycle }) => cycle.nextPeriod);
  return [
    ['filled', 'friendly', t('day.dayOff.label'), (day) => day.dayOff],
    [
      'filled',
      'cycle',
      t(type === '5:2' ? 'ahead.easedLowDay' : 'ahead.eased'),
      (day) => day.eased,
    ],
    ['filled', 'water', t('states.low_day'), (day) => day.lowDay],
    ['washed', 'friendly', t('ahead.madeNormal'), (day) => day.madeNormal],
    ['washed', 'accent', t('ahead.moved'), (day) => day.windowMoved],
    ['washed', 'cycle', t('ahead.expected'), (day) => cycleAdjust && day.date === nextPeriod],
  ].map(([look, color, spoken, fits]) => ({ look, color, spoken, fits }));
}

/** The next two weeks, and the ways to change whichever day she picks, at first today. */
export function DaysAheadCard() {
  const { t } = useTranslation('fasting');
  const styles = useStyles();
  const days = useComingDays(14);
  const [pickedDate, setPickedDate] = useState(null);
  const picked = days.find(({ date }) => date === pickedDate) ?? days[0];
  const weeks = [days.slice(0, 7), days.slice(7)];
  const marks = useMarks();
  const markOf = (day) => marks.find(({ fits }) => fits(day));
  const shown = marks.filter((mark) => days.some((day) => markOf(day) === mark));
  return (
    <Card style={styles.card}>
      <SectionTitle title={t('ahead.title')} />
      <Stack gap="xs">
        <Row gap="none" aria-hidden>
          {weeks[0].map(({ date }) => (
            <Stack key={date} fill align="center">
              <Text variant="eyebrow">{weekdayInitial(date)}</Text>
            </Stack>
          ))}
        </Row>
        <Stack gap="xs" role="radiogroup" aria-label={t('ahead.pick')}>
          {weeks.map((week) => (
            <Row key={week[0].date} gap="none">
              {week.map((day) => (
                <DayDot
                  key={day.date}
                  date={day.date}
                  mark={markOf(day)}
                  selected={day === picked}
                  onPress={setPickedDate}
                />
              ))}
            </Row>
          ))}
        </Stack>
        {shown.length > 0 ? (
          <Legend marks={shown} />
        ) : (
          <Text variant="small" color="secondary" align="center">
            {t('ahead.hint')}
          </Text>
        )}
      </Stack>
      <View style={styles.choices}>
        <DayChoices day={picked} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingBottom: space.xs },
  choices: { borderTopWidth: 1, borderTopColor: colors.border },
}));
