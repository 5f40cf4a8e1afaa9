import { useTranslation } from 'react-i18next';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/storage';
import { formatWindow } from '../wording';
import { EarlierStarts } from './EarlierStarts';
import { FactsCard } from './FactsCard';
import { FastButton } from './FastButton';
import { FastingRing, glowOf } from './FastingRing';
import { Halo } from './Halo';

const RING_SIZE = 248;

export function Tracker() {
  const { t } = useTranslation('fasting');
  const { state, openFast, canStart, window } = useToday((today) => today.fasting);
  return (
    <>
      <Stack align="center">
        <Halo size={RING_SIZE} color={glowOf(state)} />
        <FastingRing large size={RING_SIZE} />
      </Stack>
      <FactsCard />
      <FastButton />
      {canStart && <EarlierStarts />}
      {openFast && window && (
        <Text variant="small" color="secondary" align="center">
          {t('facts.thenEat', { window: formatWindow(window) })}
        </Text>
      )}
    </>
  );
}
