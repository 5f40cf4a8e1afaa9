import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { FrameContext } from './sheets';

export function ConfirmSheet({ title, body, confirmLabel, cancelLabel, close }) {
  const { t } = useTranslation();
  const drawFrame = use(FrameContext);
  const decline = () => close(false);
  const children = (
    <>
      <Text color="secondary">{body}</Text>
      <Stack gap="sm">
        <Button label={confirmLabel} onPress={() => close(true)} />
        <Button kind="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={decline} />
      </Stack>
    </>
  );
  return drawFrame({ title, onDismiss: decline, children });
}
