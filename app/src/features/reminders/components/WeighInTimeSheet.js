import { isQuietClock } from '@demilune/core/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { TimeField } from '@/shared/components/DateField';
import { Field } from '@/shared/components/Field';
import { Sheet } from '@/shared/components/Sheet';
import { WeekdayChips } from '@/shared/components/WeekdayChips';
import { saveSettings } from '@/storage';

/** Edits the time and the days of the weigh-in reminder in her `plan`. */
export function WeighInTimeSheet({ plan, close }) {
  const { t } = useTranslation('reminders');
  const [clock, setClock] = useState(plan.weighInClock);
  const [days, setDays] = useState(plan.weighInDays);
  const isEdited = clock !== plan.weighInClock || days.join() !== plan.weighInDays.join();

  const toggle = (day) =>
    setDays(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());

  async function save() {
    await saveSettings({ plan: { weighInClock: clock, weighInDays: days } }, { plan });
    close();
  }

  return (
    <Sheet title={t('weighIn.title')} edited={isEdited}>
      <TimeField
        label={t('weighIn.clock')}
        hint={isQuietClock(clock) ? t('weighIn.silent') : undefined}
        value={clock}
        onChange={setClock}
      />
      <Field label={t('weighIn.days')} error={days.length === 0 ? t('weighIn.noDay') : undefined}>
        <WeekdayChips label={t('weighIn.days')} selected={days} onPress={toggle} />
      </Field>
      <Button label={t('actions.save')} disabled={days.length === 0} onPress={save} />
    </Sheet>
  );
}
