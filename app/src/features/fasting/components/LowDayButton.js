import { dayChoices } from '@demilune/core/fasting';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/storage';
import { switchDayChoice } from '../dayActions';

/** On a 5:2 low day, makes today a normal one, and back again. On other days it draws nothing. */
export function LowDayButton() {
  const { t } = useTranslation('fasting');
  const today = useToday((day) => (day.plan === '5:2' ? day : null));
  const [choice] = today ? dayChoices(today) : [];
  if (!choice) return null;
  return (
    <Stack gap="sm">
      <Text variant="small" color="secondary" align="center">
        {t(choice.isOn ? 'notices.madeNormal' : 'notices.lowDay')}
      </Text>
      <Button
        small
        kind="secondary"
        label={t(choice.isOn ? 'notices.backToLow' : 'notices.makeNormal')}
        onPress={() => switchDayChoice(today.date, choice)}
      />
    </Stack>
  );
}
