import { RANGES, typedNumber } from '@demilune/core/input';
import { normalBudget, typedTargetKg } from '@demilune/core/profile';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/shared/components/FormField';
import { Notice } from '@/shared/components/Notice';
import { OptionCards } from '@/shared/components/OptionCards';
import { TargetField } from '@/shared/components/TargetField';
import { useToday } from '@/storage';
import { ProfileForm } from '../components/ProfileForm';

const waterSchema = z.object({ waterGoalMl: typedNumber(RANGES.waterGoalMl) });

const schemaFor = ({ gentle, profile }) =>
  gentle
    ? waterSchema
    : waterSchema.extend({
        maintaining: z.boolean(),
        startWeightKg: typedNumber(RANGES.weightKg),
        targetWeightKg: z.preprocess(
          (typed) => typed.trim() || null,
          typedTargetKg(profile.heightCm).nullable(),
        ),
      });

export function GoalsScreen() {
  const { t } = useTranslation('settings');
  const today = useToday();
  return (
    <ProfileForm title={t('goals.title')} schema={schemaFor(today)}>
      {(form) => (
        <>
          {today.gentle ? (
            <Notice icon={HeartHandshake} color="friendly" text={t('onboarding:clinician')} />
          ) : (
            <WeightGoals form={form} today={today} />
          )}
          <FormField form={form} name="waterGoalMl" numeric label={t('goals.water')} unit="ml" />
        </>
      )}
    </ProfileForm>
  );
}

function WeightGoals({ form, today }) {
  const { t } = useTranslation('settings');
  const { profile } = today;
  const aims = [false, true].map((maintaining) => ({
    value: maintaining,
    label: t(maintaining ? 'goals.maintain' : 'goals.lose'),
    detail:
      !profile.hideNumbers &&
      t('goals.budget', { kcal: normalBudget({ ...profile, maintaining }, today) }),
  }));
  return (
    <>
      <FormField
        form={form}
        name="maintaining"
        as={OptionCards}
        label={t('goals.aim')}
        options={aims}
      />
      <FormField form={form} name="startWeightKg" numeric label={t('goals.start')} unit="kg" />
      <FormField
        form={form}
        name="targetWeightKg"
        as={TargetField}
        heightCm={profile.heightCm}
        hint={t('goals.targetHint')}
      />
    </>
  );
}
