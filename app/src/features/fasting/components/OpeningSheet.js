import { clockOf } from '@demilune/core/dates';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { ProblemNotice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { formatLongDate } from '@/shared/copy';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { moveWindow } from '../dayActions';
import { OpeningField } from './OpeningField';

const schema = z.object({ opens: z.iso.time() });

/** Moves the window of one `day` to any time. */
export function OpeningSheet({ day, close }) {
  const { t } = useTranslation('fasting');
  const values = { opens: clockOf(day.window.opensAt) };
  const { form, save, problem, edited } = useSchemaForm({
    schema,
    values,
    async onSave({ opens }) {
      if (opens !== values.opens) await moveWindow(day.date, opens);
      close();
    },
  });
  return (
    <Sheet title={formatLongDate(day.date)} edited={edited}>
      <FormField form={form} name="opens" as={OpeningField} type={day.plan} />
      <ProblemNotice problem={problem} />
      <Button label={t('day.moveWindow')} onPress={save} />
    </Sheet>
  );
}
