import { RANGE_DAYS } from '@demilune/core/progress';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { saveSettings, useToday } from '@/storage';
import { arrivalSentence, statusSentence } from '../wording';
import { RangeSwitch } from './RangeSwitch';
import { WeightHistory } from './WeightHistory';

export function StatusCard({ input, progress }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const [range, setRange] = useState('quarter');
  const { showArrival, targetWeightKg } = useToday(({ profile }) => profile);
  const canArrive = progress.status === 'onTheWay' && targetWeightKg !== null;
  const forecast = canArrive && showArrival && arrivalSentence(progress.arrival, input.date);
  return (
    <Card glow="friendly">
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {t(`status.${progress.status}.title`)}
        </Text>
        <Text color="secondary">{statusSentence(progress, forecast)}</Text>
      </Stack>
      <WeightHistory
        input={input}
        progress={progress}
        range={range}
        arrival={showArrival ? progress.arrival : null}
      />
      <RangeSwitch ranges={Object.keys(RANGE_DAYS)} value={range} onChange={setRange} />
      {canArrive && (
        <Button
          small
          kind="quiet"
          label={t(showArrival ? 'arrival.hide' : 'arrival.ask')}
          onPress={() => saveSettings({ profile: { showArrival: !showArrival } })}
        />
      )}
      {!progress.pace && (
        <Button
          small
          kind="secondary"
          label={t('weighIns')}
          onPress={() => navigation.navigate('WeighIns')}
        />
      )}
    </Card>
  );
}
