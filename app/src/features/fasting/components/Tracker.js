import { Prompt } from '@/shared/components/Prompt';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/storage';
import { glowOf, ringStateOf } from '../ringState';
import { eatingTimes } from '../wording';
import { EarlierStarts } from './EarlierStarts';
import { FactsCard } from './FactsCard';
import { FastButton } from './FastButton';
import { FastingRing } from './FastingRing';
import { Halo } from './Halo';
import { LowDayButton } from './LowDayButton';
import { LateWindowPrompt } from './RingPrompts';

const RING_SIZE = 248;

export function Tracker() {
  const fasting = useToday((today) => today.fasting);
  const state = useToday(ringStateOf);
  const { openFast, canStart } = fasting;
  const times = openFast && eatingTimes(fasting);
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
      <LateWindowPrompt as={Prompt} />
    </>
  );
}
