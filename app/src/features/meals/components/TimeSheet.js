import { clockOfStamp, dateOfStamp } from '@demilune/core/dates';
import { chosenEatenAt, mealTimeForm } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ClockField } from '@/shared/components/ClockField';
import { DateField } from '@/shared/components/DateField';
import { FormField } from '@/shared/components/FormField';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';

const eatenAtOf = (chosen) => ({ eatenAt: chosenEatenAt({ ...chosen, now: Date.now() }) });

export function TimeSheet({ eatenAt, onSave, close }) {
  const { t } = useTranslation('meals');
  const values = { date: dateOfStamp(eatenAt), clock: clockOfStamp(eatenAt) };
  const { form, save, problem, edited } = useSchemaForm({
    schema: mealTimeForm,
    values,
    onSave(chosen) {
      // Left as it was, a meal from abroad keeps the offset it was logged in.
      if (chosen.date !== values.date || chosen.clock !== values.clock) onSave(eatenAtOf(chosen));
      close();
    },
  });
  return (
    <Sheet title={t('time.title')} edited={edited}>
      <FormField form={form} name="date" as={DateField} label={t('time.date')} />
      <ClockField form={form} name="clock" dateName="date" label={t('time.clock')} />
      <ProblemNotice problem={problem} />
      <Button label={t('actions.done')} onPress={save} />
    </Sheet>
  );
}
