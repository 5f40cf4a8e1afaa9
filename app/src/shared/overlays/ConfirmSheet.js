import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';

export function ConfirmSheet({ title, body, confirmLabel, cancelLabel, close }) {
  const { t } = useTranslation();
  const decline = () => close(false);
  return (
    <Sheet title={title}>
      <Text color="secondary">{body}</Text>
      <Stack gap="sm">
        <Button label={confirmLabel} onPress={() => close(true)} />
        <Button kind="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={decline} />
      </Stack>
    </Sheet>
  );
}
