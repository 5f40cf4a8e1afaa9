import { useTranslation } from 'react-i18next';
import { useOnline } from '@/services/network';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useSyncStatus } from '@/storage';

/** One line of sync status. */
export function SyncLine() {
  const { t } = useTranslation('home');
  const online = useOnline();
  const problem = useSyncStatus((status) => status.problem);
  const restoring = useSyncStatus((status) => status.restoring);
  // A record that is about to be sent needs no mention.
  const waiting = useSyncStatus(({ unsent }) => (problem || !online ? unsent : 0));

  if (restoring !== null)
    return (
      <Stack gap="xs">
        <QuietLine text={t(online && !problem ? 'sync.restoring' : 'sync.incomplete')} />
        <ProgressBar progress={restoring} label={t('sync.restoring')} />
      </Stack>
    );
  if (waiting > 0) return <QuietLine text={t('sync.unsent', { count: waiting })} />;
  return online ? null : <QuietLine text={t('sync.offline')} />;
}

const QuietLine = ({ text }) => (
  <Text variant="small" color="secondary" aria-live="polite">
    {text}
  </Text>
);
