import { useTranslation } from 'react-i18next';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/storage';
import { EarlierStarts } from './EarlierStarts';
import { FactsCard } from './FactsCard';
import { FastButton } from './FastButton';
import { FastingRing, glowOf } from './FastingRing';
import { Halo } from './Halo';
import { LowDayButton } from './LowDayButton';
import { eatingTimes } from './NextEating';
import { LateWindowPrompt } from './RingPrompts';

const RING_SIZE = 248;

export function Tracker() {
  const { t } = useTranslation('fasting');
  const fasting = useToday((today) => today.fasting);
  const { state, openFast, canStart } = fasting;
  const times = openFast && eatingTimes(fasting, t);
  return (
    <>
      <Stack align="center">
        <Halo size={RING_SIZE} color={glowOf(state)} />
        <FastingRing large size={RING_SIZE} />
      </Stack>
      <FactsCard />
      <FastButton />
      {canStart && <EarlierStarts />}
      {times && (
        <Text variant="small" color="secondary" align="center">
          {times.label} {times.value}
        </Text>
      )}
      <LowDayButton />
      <LateWindowPrompt />
    </>
  );
}
