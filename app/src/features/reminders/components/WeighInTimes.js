import { isQuietClock } from '@demilune/core/reminders';
import { useTranslation } from 'react-i18next';
import { TimeField } from '@/shared/components/DateField';
import { Field } from '@/shared/components/Field';
import { Stack } from '@/shared/components/Stack';
import { WeekdayChips } from '@/shared/components/WeekdayChips';
import { showProblem, showToast } from '@/shared/overlays';
import { space } from '@/shared/theme';
import { saveSettings, useToday } from '@/storage';

/** The time and the days of her weigh-in reminder. */
export function WeighInTimes() {
  const { t } = useTranslation('reminders');
  const { weighInClock, weighInDays } = useToday((today) => today.settingsPlan);
  const save = (plan) => saveSettings({ plan }).catch(showProblem);

  function toggle(weekday) {
    const others = weighInDays.filter((day) => day !== weekday);
    if (others.length === 0) return showToast(t('weighIn.lastDay'));
    return save({ weighInDays: weighInDays.includes(weekday) ? others : [...others, weekday] });
  }

  return (
    <Stack gap="md" style={{ paddingVertical: space.gap }}>
      <TimeField
        label={t('weighIn.clock')}
        hint={isQuietClock(weighInClock) ? t('weighIn.silent') : undefined}
        value={weighInClock}
        onChange={(clock) => save({ weighInClock: clock })}
      />
      <Field label={t('weighIn.days')}>
        <WeekdayChips label={t('weighIn.days')} selected={weighInDays} onPress={toggle} />
      </Field>
    </Stack>
  );
}
