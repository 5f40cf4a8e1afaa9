import { RANGES, readNumber } from '@demilune/core/input';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Stack';
import { TextField } from '@/shared/components/TextField';

export function WeighInField({ onChange, ...field }) {
  const { t } = useTranslation('body');
  const kg = readNumber(field.value, RANGES.weightKg).value;
  const nudge = (icon, label, by) => (
    <IconButton
      repeatable
      plain
      icon={icon}
      color="accent"
      label={label}
      disabled={!kg}
      onPress={() => onChange((kg + by).toFixed(1))}
    />
  );
  const nudges = (
    <Row gap="none">
      {nudge(Minus, t('weight.less'), -0.1)}
      {nudge(Plus, t('weight.more'), 0.1)}
    </Row>
  );
  return (
    <TextField
      numeric
      label={t('weight.field')}
      unit="kg"
      trailing={nudges}
      onChangeText={onChange}
      {...field}
    />
  );
}
