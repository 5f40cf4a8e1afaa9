import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Spinner } from '@/shared/components/Loaded';
import { ProblemNotice } from '@/shared/components/Notice';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Screen } from '@/shared/components/Screen';
import { Stack } from '@/shared/components/Stack';
import { size, space } from '@/shared/theme';
import { syncNow, useSyncStatus } from '@/storage';
import { askToSignOut } from '../askToSignOut';
import { Heading } from '../components/Heading';
import { MoonScene } from '../components/MoonScene';
import { signOut } from '../session';

export function RestoringScreen() {
  const { t } = useTranslation('account');
  const { problem, restoring, unsent } = useSyncStatus();
  // She also comes here when damage has taken her profile, and may then have records to lose.
  const leave = unsent > 0 ? askToSignOut : signOut;
  const title = t(problem ? 'restoring.waiting' : 'restoring.title');
  return (
    <Screen
      bare
      contentStyle={{ paddingTop: space.md }}
      footer={<Button small kind="quiet" label={t('signOut.action')} onPress={leave} />}
    >
      <MoonScene />
      <Heading
        variant="title"
        align="center"
        title={title}
        body={t(problem ? 'restoring.waitingBody' : 'restoring.body')}
      />
      <Stack gap="sm" style={{ minHeight: 3 * size.button }}>
        {problem && (
          <>
            <ProblemNotice problem={problem} />
            <Button label={t('actions.retry')} onPress={syncNow} />
          </>
        )}
        {!problem &&
          (restoring === null ? <Spinner /> : <ProgressBar progress={restoring} label={title} />)}
      </Stack>
    </Screen>
  );
}
