import { lowestHealthyKg, typedTargetKg } from '@demilune/core/profile';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { Row, Stack } from '../../../shared/components/Stack';
import { TextField } from '../../../shared/components/TextField';

/** Her target weight. Children are chips, which the lowest healthy one joins if hers is declined. */
export function TargetField({ heightCm, onChange, children, ...field }) {
  const { t } = useTranslation('onboarding');
  const issue = typedTargetKg(heightCm).safeParse(field.value).error?.issues[0];
  const declined = Boolean(field.error) && issue?.message === 'targetTooLow';
  const kg = lowestHealthyKg(heightCm);
  return (
    <Stack gap="sm">
      <TextField numeric label={t('fields.target')} unit="kg" onChangeText={onChange} {...field} />
      {(children || declined) && (
        <Row wrap>
          {children}
          {declined && (
            <Chip label={t('fields.useLowest', { kg })} onPress={() => onChange(String(kg))} />
          )}
        </Row>
      )}
    </Stack>
  );
}
