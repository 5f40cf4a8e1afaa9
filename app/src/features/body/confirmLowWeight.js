import { isBelowHealthyWeight } from '@demilune/core/profile';
import { t } from 'i18next';
import { confirm } from '@/shared/overlays';
import { useToday } from '@/storage';

/** Whether to go on with a weight. One that turns gentle mode on may be mistyped, so she is asked. */
export const confirmLowWeight = async (kg, heightCm) =>
  !isBelowHealthyWeight(kg, heightCm) ||
  confirm({
    title: t('body:lowWeight.title', { kg, heightCm }),
    body: t('body:lowWeight.body'),
    confirmLabel: t('body:lowWeight.yes'),
    cancelLabel: t('body:lowWeight.no'),
  });

/** The same for a weigh-in, which is never queried once gentle mode is on. */
export async function confirmWeighIn(kg) {
  const { gentle, profile } = useToday.getState();
  return gentle || confirmLowWeight(kg, profile.heightCm);
}
