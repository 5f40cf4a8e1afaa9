import { clockOfStamp } from '@demilune/core/dates';
import { RANGES, typedNumber } from '@demilune/core/input';
import { chosenEatenAt } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ClockField } from '@/shared/components/ClockField';
import { DateField } from '@/shared/components/DateField';
import { EntrySheet } from '@/shared/components/EntrySheet';
import { FormField } from '@/shared/components/FormField';

const schema = z.object({ ml: typedNumber(RANGES.waterMl), date: z.string(), clock: z.string() });

export function DrinkSheet({ record, close }) {
  const { t } = useTranslation('body');
  const values = { ml: String(record.ml), date: record.date, clock: clockOfStamp(record.at) };

  // A time that she leaves alone keeps its seconds and the zone that it was logged in.
  function fieldsOf({ ml, date, clock }) {
    const isMoved = date !== values.date || clock !== values.clock;
    return { ml, at: isMoved ? chosenEatenAt({ now: Date.now(), date, clock }) : record.at };
  }

  return (
    <EntrySheet
      copy="body:drink"
      collection="water"
      record={record}
      schema={schema}
      values={values}
      fieldsOf={fieldsOf}
      close={close}
    >
      {(form, save) => (
        <>
          <FormField
            form={form}
            name="ml"
            numeric
            label={t('drink.amount')}
            unit="ml"
            onSubmitEditing={save}
          />
          <FormField form={form} name="date" as={DateField} label={t('date')} />
          <ClockField form={form} name="clock" dateName="date" label={t('drink.time')} />
        </>
      )}
    </EntrySheet>
  );
}
