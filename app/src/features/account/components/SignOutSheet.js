import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useSyncStatus } from '@/storage';
import { signOut } from '../session';

export function SignOutSheet({ close }) {
  const { t } = useTranslation('account');
  const count = useSyncStatus(({ unsent }) => unsent);
  const safe = count === 0;
  return (
    <Sheet title={t('signOut.title')}>
      {safe ? (
        <Text color="secondary">{t('signOut.safe')}</Text>
      ) : (
        <Notice icon={CloudOff} color="caution" text={t('signOut.unsent', { count })} />
      )}
      <Stack gap="sm">
        <Button
          kind={safe ? 'primary' : 'secondary'}
          label={t(safe ? 'signOut.action' : 'signOut.anyway')}
          onPress={signOut}
        />
        <Button kind={safe ? 'secondary' : 'primary'} label={t('signOut.stay')} onPress={close} />
      </Stack>
    </Sheet>
  );
}
