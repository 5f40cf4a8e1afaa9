import { weighInsOf } from '@demilune/core/profile';
import Gauge from 'lucide-react-native/icons/gauge';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/storage';
import { EntryList } from '../components/EntryList';
import { openWeightSheet } from '../sheets';

export function WeighInsScreen() {
  const { t } = useTranslation('body');
  const weights = useRecords('weights');
  const changes = useRecords('changes').records;
  const records = useMemo(
    () => weighInsOf({ changes, weights: weights.records }),
    [changes, weights.records],
  );
  const describe = ({ kg, isStart, isFormer }) => ({
    value: `${kg.toFixed(1)} kg`,
    detail: isStart && t('weight.start'),
    ...(isFormer && { onPress: undefined }),
  });
  return (
    <EntryList
      kind="weight"
      entries={{ ...weights, records }}
      icon={Gauge}
      describe={describe}
      openSheet={openWeightSheet}
    />
  );
}
