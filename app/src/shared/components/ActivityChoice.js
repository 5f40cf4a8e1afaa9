import { ACTIVITY_LEVELS } from '@demilune/core/records';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { OptionCards } from './OptionCards';

export function ActivityChoice({ label, error, ...choice }) {
  const { t } = useTranslation();
  const options = ACTIVITY_LEVELS.map((value) => ({
    value,
    ...t(`activityLevels.${value}`, { returnObjects: true }),
  }));
  return (
    <Field label={label} error={error}>
      <OptionCards label={t('profileFields.activity')} options={options} {...choice} />
    </Field>
  );
}
