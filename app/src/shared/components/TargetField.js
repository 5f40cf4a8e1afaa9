import { lowestHealthyKg, typedTargetKg } from '@demilune/core/profile';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { WeightField } from './profileFields';
import { Row, Stack } from './Stack';

/** Her target weight. Children are chips, which the lowest healthy one joins if hers is declined. */
export function TargetField({ heightCm, onChange, children, ...field }) {
  const { t } = useTranslation();
  const issue = typedTargetKg(heightCm).safeParse(field.value).error?.issues[0];
  const declined = Boolean(field.error) && issue?.message === 'targetTooLow';
  const kg = lowestHealthyKg(heightCm);
  return (
    <Stack gap="sm">
      <WeightField label={t('profileFields.target')} onChange={onChange} {...field} />
      {(children || declined) && (
        <Row wrap>
          {children}
          {declined && (
            <Chip
              label={t('profileFields.useLowest', { kg })}
              onPress={() => onChange(String(kg))}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}
