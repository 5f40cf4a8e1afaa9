import { RANGES, typedNumber } from '@demilune/core/input';
import { adulthoodOn, typedBirthYear, typedName } from '@demilune/core/profile';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActivityChoice } from '@/shared/components/ActivityChoice';
import { FormField } from '@/shared/components/FormField';
import { HeightField, NameField } from '@/shared/components/profileFields';
import { useToday } from '@/storage';
import { ProfileForm } from '../components/ProfileForm';

const schemaOn = (today) =>
  z.object({
    displayName: typedName,
    birthYear: typedBirthYear(today).refine(
      (year) => adulthoodOn(today, year) !== 'minor',
      'notAdult',
    ),
    heightCm: typedNumber(RANGES.heightCm),
    activity: z.string(),
  });

export function ProfileScreen() {
  const { t } = useTranslation('settings');
  const date = useToday((today) => today.date);
  return (
    <ProfileForm title={t('profile.title')} schema={schemaOn(date)}>
      {(form) => (
        <>
          <FormField form={form} name="displayName" as={NameField} />
          <FormField
            form={form}
            name="birthYear"
            label={t('onboarding:fields.birthYear')}
            inputMode="numeric"
          />
          <FormField form={form} name="heightCm" as={HeightField} />
          <FormField
            form={form}
            name="activity"
            as={ActivityChoice}
            label={t('profileFields.activity')}
          />
        </>
      )}
    </ProfileForm>
  );
}
