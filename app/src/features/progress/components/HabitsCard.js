import { firstDateOfRange, habitHistory } from '@demilune/core/progress';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/shared/components/Card';
import { ChipChoice } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/storage';
import { useLogBetween } from '../hooks/useLogBetween';
import { metricsFor } from '../metrics';
import { HabitChart } from './HabitChart';
import { RangeSwitch } from './RangeSwitch';

const RANGES = ['month', 'quarter', 'year'];

/** Intake, protein, fasting or movement, over a month, three months or a year. */
export function HabitsCard() {
  const { t } = useTranslation('progress');
  const today = useToday();
  const metrics = metricsFor(today);
  const [chosen, setChosen] = useState(null);
  const [range, setRange] = useState('month');
  const metric = metrics.includes(chosen) ? chosen : metrics[0];
  const { input, ...read } = useLogBetween({
    from: firstDateOfRange(range, today.date),
    to: today.date,
  });
  const history = useMemo(() => input && habitHistory(input, range), [input, range]);
  return (
    <Card>
      <SectionTitle title={t('habits.title')} />
      <ChipChoice
        as={ChipStrip}
        label={t('metrics.label')}
        options={metrics.map((value) => ({ value, label: t(`metrics.${value}.name`) }))}
        value={metric}
        onChange={setChosen}
      />
      <Stack justify="center" style={styles.chart}>
        <Loaded from={read}>
          {history?.overall[metric] > 0 ? (
            <HabitChart key={range + metric} history={history} metric={metric} today={today.date} />
          ) : (
            <Text color="secondary" align="center">
              {t(`habits.empty.${metric}`)}
            </Text>
          )}
        </Loaded>
      </Stack>
      <RangeSwitch ranges={RANGES} value={range} onChange={setRange} />
    </Card>
  );
}

// As tall as a chart, so that the switch under it stays put while another range loads.
const styles = StyleSheet.create({ chart: { minHeight: 170 } });
