import { normalBudget } from '@demilune/core/profile';
import { budgetOffer } from '@demilune/core/progress';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/copy';
import { confirm, showUndo } from '@/shared/overlays';
import { saveSettings, useToday } from '@/storage';
import { paragraph } from '../wording';

/** Offers to base her budget on her log, or says why it stays as it is. */
export function BudgetOffer({ progress }) {
  const { t } = useTranslation('progress');
  const today = useToday();
  const { hideNumbers, logNeedKcal, logNeedDate } = today.profile;
  const offer = budgetOffer(progress, today);
  if (!offer) return null;
  if (offer.kind !== 'offer') {
    const date = offer.until && formatShortDate(offer.until);
    return <Text variant="smallStrong">{t(`offer.${offer.kind}`, { date })}</Text>;
  }

  async function ask() {
    const [from, to] = [normalBudget(today.profile, today), offer.budget];
    const sentences = [
      hideNumbers ? t(to > from ? 'offer.higher' : 'offer.lower') : t('offer.change', { from, to }),
      offer.isPartWay && t('offer.partWay'),
      t('offer.control'),
    ];
    const agreed = await confirm({
      title: t('offer.title'),
      body: paragraph(...sentences),
      confirmLabel: t('offer.confirm'),
      cancelLabel: t('actions.notNow'),
    });
    if (!agreed) return;
    await saveSettings({ profile: offer.profile });
    showUndo(t('offer.done'), () => saveSettings({ profile: { logNeedKcal, logNeedDate } }));
  }

  return (
    <Button kind="secondary" label={t(logNeedKcal ? 'offer.update' : 'offer.use')} onPress={ask} />
  );
}
