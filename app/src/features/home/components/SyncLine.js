import { isProblem } from '@demilune/core/problems';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/services/network';
import { ProblemNotice } from '@/shared/components/Notice';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useSyncStatus } from '@/storage';

// Sync retries these by itself, and an expired session has a notice of its own.
const PASSING = ['offline', 'tooSlow', 'serverTrouble', 'tooManyRequests', 'signedOut'];

/** A quiet word on what has not reached the server, or not come back from it yet. */
export function SyncLine() {
  const { t } = useTranslation('home');
  const online = useOnline();
  const problem = useSyncStatus((status) => status.problem);
  const restoring = useSyncStatus((status) => status.restoring);
  // A record that is about to be sent needs no mention.
  const waiting = useSyncStatus(({ unsent }) => (problem || !online ? unsent : 0));

  if (problem && !isProblem(problem, ...PASSING)) return <ProblemNotice problem={problem} />;
  if (waiting > 0) return <QuietLine text={t('sync.unsent', { count: waiting })} />;
  if (!online) return <QuietLine text={t('sync.offline')} />;
  if (restoring === null) return null;
  return (
    <Stack gap="xs">
      <QuietLine text={t('sync.restoring')} />
      <ProgressBar progress={restoring} label={t('sync.restoring')} />
    </Stack>
  );
}

const QuietLine = ({ text }) => (
  <Text variant="small" color="secondary" aria-live="polite">
    {text}
  </Text>
);
