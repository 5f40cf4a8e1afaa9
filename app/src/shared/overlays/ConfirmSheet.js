import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { SheetFrame } from '../components/SheetFrame';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';

export function ConfirmSheet({ title, body, confirmLabel, cancelLabel, close }) {
  const { t } = useTranslation();
  const decline = () => close(false);
  return (
    <SheetFrame title={title} onDismiss={decline}>
      <Text color="secondary">{body}</Text>
      <Stack gap="sm">
        <Button label={confirmLabel} onPress={() => close(true)} />
        <Button kind="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={decline} />
      </Stack>
    </SheetFrame>
  );
}
