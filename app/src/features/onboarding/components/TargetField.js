import { lowestHealthyKg, typedTargetKg } from '@demilune/core/profile';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { Row, Stack } from '../../../shared/components/Stack';
import { TextField } from '../../../shared/components/TextField';

/** Her target weight, with `currentKg` to tap, and the lowest healthy one if hers is declined. */
export function TargetField({ heightCm, currentKg, onChange, ...field }) {
  const { t } = useTranslation('onboarding');
  const issue = typedTargetKg(heightCm).safeParse(field.value).error?.issues[0];
  const declined = Boolean(field.error) && issue?.message === 'targetTooLow';
  const offer = (key, kg) => <Chip label={t(key, { kg })} onPress={() => onChange(String(kg))} />;
  return (
    <Stack gap="sm">
      <TextField numeric label={t('fields.target')} unit="kg" onChangeText={onChange} {...field} />
      {(declined || currentKg) && (
        <Row wrap>
          {declined && offer('fields.useLowest', lowestHealthyKg(heightCm))}
          {currentKg && offer('goal.stay', currentKg)}
        </Row>
      )}
    </Stack>
  );
}
