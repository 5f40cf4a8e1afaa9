import { RANGES } from '@demilune/core/input';
import { EXCLUSIONS } from '@demilune/core/records';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { Field } from './Field';
import { RulerField } from './RulerField';
import { Row } from './Stack';
import { TextField } from './TextField';

export function NameField({ onChange, ...field }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('profileFields.name')}
      hint={t('profileFields.nameHint')}
      autoComplete="given-name"
      autoCapitalize="words"
      onChangeText={onChange}
      {...field}
    />
  );
}

export function HeightField(field) {
  const { t } = useTranslation();
  const label = t('profileFields.height');
  return <RulerField label={label} range={RANGES.heightCm} step={1} restingAt={165} {...field} />;
}

export const WeightField = (field) => (
  <RulerField range={RANGES.weightKg} step={0.5} restingAt={65} {...field} />
);

export function ExclusionsField({ label, value, onChange }) {
  const { t } = useTranslation();
  const toggle = (food) =>
    onChange(EXCLUSIONS.filter((each) => value.includes(each) !== (each === food)));
  return (
    <Field label={label} hint={t('profileFields.exclusionsHint')}>
      <Row wrap role="group" aria-label={t('profileFields.exclusions')}>
        {EXCLUSIONS.map((food) => (
          <Chip
            key={food}
            label={t(`excludedFoods.${food}`)}
            selected={value.includes(food)}
            onPress={() => toggle(food)}
          />
        ))}
      </Row>
    </Field>
  );
}
