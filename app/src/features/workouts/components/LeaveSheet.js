import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';

/** Answers 'keep' or 'discard', or nothing if she carries on. */
export function LeaveSheet({ minutes, finished, close }) {
  const { t } = useTranslation('workouts');
  return (
    <Sheet title={t(finished ? 'leave.finishedTitle' : 'leave.title')}>
      <Text color="secondary">{t('leave.body', { minutes })}</Text>
      <Stack gap="sm">
        <Button label={t('leave.keep')} onPress={() => close('keep')} />
        {!finished && (
          <Button kind="secondary" label={t('leave.carryOn')} onPress={() => close()} />
        )}
        <Button kind="quiet" label={t('leave.discard')} onPress={() => close('discard')} />
      </Stack>
    </Sheet>
  );
}
