import { closingClock, FAST_HOURS } from '@demilune/core/fasting';
import Moon from 'lucide-react-native/icons/moon';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { planName } from '@/features/fasting';
import { ListCard, ListRow } from '@/shared/components/ListRow';

export function PlanSummary({ profile, plan }) {
  const { t } = useTranslation('onboarding');
  const rhythm =
    plan.type in FAST_HOURS
      ? t('fasting:plan.window', { opens: plan.eatWindowStart, closes: closingClock(plan) })
      : t('budget.lowDays', { kcal: plan.lowDayKcal });
  return (
    <ListCard>
      <ListRow icon={Moon} title={planName(plan.type)} detail={rhythm} />
      <ListRow
        icon={Target}
        color="friendly"
        title={t('budget.target', { kg: profile.targetWeightKg })}
        detail={t('budget.targetDetail')}
      />
    </ListCard>
  );
}
