import { RANGES, typedNumber } from '@demilune/core/input';
import { macroGuide } from '@demilune/core/meals';
import { aimOf, AIMS, normalBudget, typedTargetKg } from '@demilune/core/profile';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/shared/components/FormField';
import { Notice } from '@/shared/components/Notice';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { useToday } from '@/storage';
import { ProfileForm } from '../components/ProfileForm';
import { WeightGoals } from '../components/WeightGoals';
import { previewGoals } from '../previewGoals';

const orNone = (schema) => z.preprocess((typed) => typed.trim() || null, schema.nullable());

const dailyGoals = z.object({
  proteinGoalG: orNone(typedNumber(RANGES.proteinGoalG)),
  waterGoalMl: typedNumber(RANGES.waterGoalMl),
});

const weightGoalsFor = ({ heightCm }) =>
  z.object({
    aim: z.enum(AIMS),
    usesLog: z.boolean(),
    startWeightKg: typedNumber(RANGES.weightKg),
    targetWeightKg: orNone(typedTargetKg(heightCm)),
  });

export function GoalsScreen() {
  const { t } = useTranslation('settings');
  const today = useToday();
  const { profile, gentle } = today;
  const weightGoals = weightGoalsFor(profile);
  const schema = gentle
    ? dailyGoals
    : dailyGoals.extend(weightGoals.shape).transform((goals) => previewGoals(goals).fields);
  return (
    <ProfileForm
      title={t('goals.title')}
      schema={schema}
      moreValues={{ aim: aimOf(profile), usesLog: profile.logNeedKcal !== null }}
    >
      {(form) => (
        <>
          {gentle ? (
            <Notice icon={HeartHandshake} color="friendly" text={t('onboarding:clinician')} />
          ) : (
            <WeightGoals form={form} schema={weightGoals} />
          )}
          <FormField
            form={form}
            name="proteinGoalG"
            numeric
            label={t('goals.protein')}
            unit="g"
            hint={t('goals.proteinHint', {
              grams: macroGuide('proteinG', normalBudget(profile, today)),
            })}
          />
          <FormField form={form} name="waterGoalMl" numeric label={t('goals.water')} unit="ml" />
          <SourcesLink topic="budget" />
        </>
      )}
    </ProfileForm>
  );
}
