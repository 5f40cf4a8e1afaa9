import { isProblem } from '@demilune/core/problems';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/services/network';
import { ProblemNotice } from '@/shared/components/Notice';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { accountValue, useSyncStatus } from '@/storage';
import { LossNotice, OrphanedEditNotice } from './SyncNotices';

// Sync retries these by itself, and an expired session has a notice of its own.
const RETRIED = ['offline', 'tooSlow', 'serverTrouble', 'tooManyRequests', 'signedOut'];

/** The one thing that she most needs to know about her records' way to and from the server. */
export function SyncLine() {
  const { t } = useTranslation('home');
  const online = useOnline();
  const problem = useSyncStatus((status) => status.problem);
  const restoring = useSyncStatus((status) => status.restoring);
  // A record that is about to be sent needs no mention.
  const waiting = useSyncStatus(({ unsent }) => (problem || !online ? unsent : 0));
  const loss = useSyncStatus(({ losses }) => losses[0]);
  const [orphaned] = accountValue('orphanedEdits').use();

  if (loss) return <LossNotice loss={loss} />;
  if (orphaned) return <OrphanedEditNotice orphaned={orphaned} />;
  if (problem && !isProblem(problem, ...RETRIED)) return <ProblemNotice problem={problem} />;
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
