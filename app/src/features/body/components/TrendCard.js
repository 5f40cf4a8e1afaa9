import { weightTrend } from '@demilune/core/body';
import { isAroundPeriod, periodSpans } from '@demilune/core/cycle';
import { addDays } from '@demilune/core/dates';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Segmented } from '@/shared/components/Segmented';
import { Text } from '@/shared/components/Text';
import { useRecords, useToday } from '@/storage';
import { openWeightSheet } from '../sheets';
import { TrendChart } from './TrendChart';

const DAYS_SHOWN = { month: 31, quarter: 92, year: 365, all: undefined };

function remarkOn(points, spans) {
  if (points.length < 2) return points.length === 0 ? 'empty' : 'single';
  const [before, latest] = points.slice(-2);
  const { profile } = useToday.getState();
  return latest.kg > before.kg && isAroundPeriod({ spans, profile }, latest.date)
    ? 'water'
    : 'usual';
}

export function TrendCard() {
  const { t } = useTranslation('body');
  const navigation = useNavigation();
  const today = useToday(({ date }) => date);
  const [range, setRange] = useState('month');
  const weights = useRecords('weights', {
    from: DAYS_SHOWN[range] && addDays(today, -DAYS_SHOWN[range]),
  });
  const periods = useRecords('periods').records;
  const points = useMemo(() => weightTrend(weights.records), [weights.records]);
  const spans = useMemo(() => periodSpans(periods), [periods]);
  const ranges = Object.keys(DAYS_SHOWN).map((value) => ({
    value,
    label: t(`trend.ranges.${value}`),
  }));
  return (
    <Card>
      <SectionTitle
        title={t('trend.title')}
        action={{ label: t('weight.list'), onPress: () => navigation.navigate('WeighIns') }}
      />
      <Loaded from={weights}>
        {points.length > 0 && (
          <TrendChart key={range} points={points} periods={spans} today={today} />
        )}
        <Text variant="small" color="secondary">
          {t(`trend.${remarkOn(points, spans)}`)}
        </Text>
        {points.length === 0 && (
          <Button small label={t('weight.first')} onPress={openWeightSheet} />
        )}
      </Loaded>
      <Segmented label={t('trend.range')} options={ranges} value={range} onChange={setRange} />
    </Card>
  );
}
