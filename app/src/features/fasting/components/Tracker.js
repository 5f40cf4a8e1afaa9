import { useTranslation } from 'react-i18next';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useToday } from '../../../storage';
import { formatWindow } from '../wording';
import { EarlierStarts } from './EarlierStarts';
import { FactsCard } from './FactsCard';
import { FastButton } from './FastButton';
import { FastingRing } from './FastingRing';

export function Tracker() {
  const { t } = useTranslation('fasting');
  const { openFast, canStart, window } = useToday((today) => today.fasting);
  return (
    <>
      <Stack align="center">
        <FastingRing large size={244} />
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
