import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';

/** Asks which meal her unsaved edits are for, and closes with 'both' or 'newOnly'. */
export function LogAgainSheet({ close }) {
  const { t } = useTranslation('meals');
  return (
    <Sheet title={t('again.title')}>
      <Text color="secondary">{t('again.body')}</Text>
      <Stack gap="sm">
        <Button label={t('again.both')} onPress={() => close('both')} />
        <Button kind="secondary" label={t('again.newOnly')} onPress={() => close('newOnly')} />
      </Stack>
    </Sheet>
  );
}
