import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { QueuedPrompt } from '@/shared/components/PromptQueue';
import { signInAgain, useSession } from '../session';

export function SessionNotice() {
  const { t } = useTranslation('account');
  const expired = useSession((session) => session.expired);
  if (!expired) return null;
  return (
    <QueuedPrompt name="sessionExpired">
      <Notice icon={CloudOff} text={t('expired.text')}>
        <Button small kind="quiet" label={t('expired.action')} onPress={signInAgain} />
      </Notice>
    </QueuedPrompt>
  );
}
