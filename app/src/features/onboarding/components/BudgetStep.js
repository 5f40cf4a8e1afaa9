import { dateOf } from '@demilune/core/dates';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Ring } from '@/shared/components/Ring';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { space } from '@/shared/theme';
import { accountValue, log, saveSettings } from '@/storage';
import { removeDraft } from '../draft';
import { PlanSummary } from './PlanSummary';
import { StepFrame } from './StepFrame';

export function BudgetStep({
  outcome: { budget, balance, gentle, profile, plan, period },
  ...frame
}) {
  const { t } = useTranslation('onboarding');
  const kcal = formatNumber(budget);

  // Her profile goes last, since it is what opens Home. The fixed id makes a second try harmless.
  async function finish() {
    if (period) await log.add('periods', { id: `first-${period.startDate}`, ...period });
    await accountValue('importOfferDate').set(dateOf(Date.now()));
    await saveSettings({ profile, plan });
    removeDraft();
  }

  return (
    <StepFrame footer={<Button label={t('budget.start')} onPress={finish} />} {...frame}>
      <Text variant="display" role="heading">
        {profile.displayName ? t('budget.titleByName', profile) : t('budget.title')}
      </Text>
      <Card glow="accent" gap="md" style={{ alignItems: 'center', padding: space.lg }}>
        <Text variant="eyebrow">{t('budget.eyebrow')}</Text>
        <Ring size={208} thickness={14} progress={1} label={`${kcal} ${t('budget.unit')}`}>
          <Text variant="hero">{kcal}</Text>
          <Text color="secondary" maxFontSizeMultiplier={1.3}>
            {t('budget.unit')}
          </Text>
        </Ring>
        <Text color="secondary" align="center">
          {t(`budget.${balance}`)}
        </Text>
      </Card>
      {gentle ? (
        <Notice
          icon={HeartHandshake}
          color="friendly"
          text={t(profile.gentleMode ? 'clinician' : 'body:lowWeight.reason')}
        />
      ) : (
        <PlanSummary profile={profile} plan={plan} />
      )}
      <SourcesLink topic="budget" />
    </StepFrame>
  );
}
