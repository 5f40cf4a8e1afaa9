import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';

/** Unlike `confirm`, this has three outcomes: yes, no, and closed with no answer. */
export function AgeSheet({ close }) {
  const { t } = useTranslation('onboarding');
  return (
    <Sheet title={t('eighteen.title')}>
      <Text color="secondary">{t('eighteen.body')}</Text>
      <Stack gap="sm">
        <Button label={t('eighteen.yes')} onPress={() => close(true)} />
        <Button kind="secondary" label={t('eighteen.no')} onPress={() => close(false)} />
      </Stack>
    </Sheet>
  );
}
