import { RANGES, typedNumber } from '@demilune/core/input';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/shared/components/FormField';
import { ListCard } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { ProfileForm } from '../components/ProfileForm';

const schema = z.object({
  cycleTracking: z.boolean(),
  avgCycleDays: typedNumber(RANGES.cycleDays),
  avgPeriodDays: typedNumber(RANGES.periodDays),
});

export function CycleSettingsScreen() {
  const { t } = useTranslation('settings');
  const unit = t('onboarding:fields.days');
  return (
    <ProfileForm title={t('cycle.title')} schema={schema}>
      {(form) => (
        <>
          <ListCard>
            <FormField
              form={form}
              name="cycleTracking"
              as={SwitchRow}
              title={t('onboarding:fields.tracking')}
              detail={t('cycle.detail')}
            />
          </ListCard>
          <FormField
            form={form}
            name="avgCycleDays"
            numeric
            label={t('onboarding:fields.cycleDays')}
            unit={unit}
            hint={t('cycle.lengthHint')}
          />
          <FormField
            form={form}
            name="avgPeriodDays"
            numeric
            label={t('cycle.periodDays')}
            unit={unit}
          />
        </>
      )}
    </ProfileForm>
  );
}
