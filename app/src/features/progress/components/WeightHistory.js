import { addDays } from '@demilune/core/dates';
import { RANGE_DAYS, weightChart } from '@demilune/core/progress';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/shared/components/Loaded';
import { Text } from '@/shared/components/Text';
import { useRecords } from '@/storage';
import { WeightChart } from './WeightChart';

/** Her weight over a `range`, and with an `arrival`, where it is heading. */
export function WeightHistory({ input, progress, range, arrival }) {
  const { t } = useTranslation('progress');
  const weights = useRecords('weights', { from: addDays(input.date, -RANGE_DAYS[range]) });
  const chart = useMemo(
    () => weightChart({ ...input, weights: weights.records }, progress, { range, arrival }),
    [input, weights.records, progress, range, arrival],
  );
  return (
    <Loaded from={weights}>
      {chart ? (
        <WeightChart key={range} chart={chart} today={input.date} />
      ) : (
        <Text variant="small" color="secondary">
          {t('chart.empty')}
        </Text>
      )}
    </Loaded>
  );
}
