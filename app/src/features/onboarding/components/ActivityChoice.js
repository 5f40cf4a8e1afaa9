import { ACTIVITY_LEVELS } from '@demilune/core/records';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../shared/components/Field';
import { OptionCards } from '../../../shared/components/OptionCards';

export function ActivityChoice({ label, error, ...choice }) {
  const { t } = useTranslation('onboarding');
  const options = ACTIVITY_LEVELS.map((value) => ({
    value,
    ...t(`levels.${value}`, { returnObjects: true }),
  }));
  return (
    <Field label={label} error={error}>
      <OptionCards label={t('fields.activity')} options={options} {...choice} />
    </Field>
  );
}
