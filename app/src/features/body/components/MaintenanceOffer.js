import { t as translate } from 'i18next';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeButton } from '@/shared/components/Notice';
import { Prompt } from '@/shared/components/Prompt';
import { showToast } from '@/shared/overlays';
import { saveSettings, useToday } from '@/storage';

const useReachedKg = () =>
  useToday(({ offerMaintenance, profile }) => (offerMaintenance ? profile.targetWeightKg : null));

async function maintain() {
  await saveSettings({ profile: { maintaining: true } });
  showToast(translate('body:prompts.maintaining'));
}

/** Home's offer of a maintenance budget, which she can dismiss. */
export function MaintenancePrompt() {
  const { t } = useTranslation('body');
  const reachedKg = useReachedKg();
  if (reachedKg === null) return null;
  return (
    <Prompt
      name="maintenance"
      occasion={reachedKg}
      icon={Sparkles}
      color="friendly"
      text={t('prompts.reached')}
      actions={[{ label: t('prompts.maintain'), onPress: maintain }]}
    />
  );
}

/** The same on Body, where it stays for as long as the gauge shows her target reached. */
export function MaintenanceOffer() {
  const { t } = useTranslation('body');
  if (useReachedKg() === null) return null;
  return (
    <Notice icon={Sparkles} color="friendly" text={t('prompts.reached')}>
      <NoticeButton label={t('prompts.maintain')} onPress={maintain} />
    </Notice>
  );
}
