import { addDays, daysBetween } from '@demilune/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDay, formatNumber } from '@/shared/copy';
import { useTheme, withAlpha } from '@/shared/theme';
import { axisDate } from '../wording';
import { ChartFrame } from './ChartFrame';
import { Readout } from './Readout';
import { WeightMarks } from './WeightMarks';

const HEIGHT = 140;
const MIN_DAYS = 7;
const SWATCH = { width: 8, height: 14, borderRadius: 3 };

/** Draws core's `weightChart`. A touch reads out the nearest weigh-in. */
export function WeightChart({ chart, today }) {
  const { t } = useTranslation('progress');
  const [touchedDate, setTouchedDate] = useState(null);
  const { dots, line, outlook, scale } = chart;
  const [first, last] = [line[0], line.at(-1)];
  const days = Math.max(MIN_DAYS, daysBetween(first.date, last.date));
  const from = addDays(last.date, -days);
  const shareOf = (date) => daysBetween(from, date) / daysBetween(from, (outlook ?? last).date);

  function touch(share) {
    const distanceOf = ({ date }) => Math.abs(shareOf(date) - share);
    const nearest = dots.reduce((best, dot) => (distanceOf(dot) < distanceOf(best) ? dot : best));
    setTouchedDate(nearest.date);
  }

  // One weigh-in has no trend yet, so it is read out as it is.
  const touched = dots.length === 1 ? dots[0] : dots.find(({ date }) => date === touchedDate);
  const day = touched && formatDay(touched.date, today);
  return (
    <Stack gap="xs">
      <Row spread wrap>
        <Readout
          value={`${(touched ?? last).kg.toFixed(1)} kg`}
          caption={
            (touched?.setAside && t('chart.setAside', { day })) || day || t('chart.withoutWater')
          }
        />
        {chart.periods.length > 0 && !touched && <PeriodKey />}
      </Row>
      <ChartFrame
        height={HEIGHT}
        scale={scale}
        unit="kg"
        dates={[from, addDays(from, Math.round(days / 2)), last.date].map((date) => ({
          share: shareOf(date),
          text: axisDate(date, { from, today }),
        }))}
        label={t('chart.spoken', {
          first: formatNumber(first.kg, 1),
          last: formatNumber(last.kg, 1),
          from: formatDay(first.date, today),
          to: formatDay(last.date, today),
        })}
        onTouch={touch}
        onScrollAway={() => setTouchedDate(null)}
      >
        {({ x, y }) => (
          <WeightMarks chart={chart} touched={touched} x={(date) => x(shareOf(date))} y={y} />
        )}
      </ChartFrame>
    </Stack>
  );
}

function PeriodKey() {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  return (
    <Row gap="xs" aria-hidden>
      <View style={[SWATCH, { backgroundColor: withAlpha(colors.cycle, 0.35) }]} />
      <Text variant="small" color="secondary">
        {t('chart.period')}
      </Text>
    </Row>
  );
}
