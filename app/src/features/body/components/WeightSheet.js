import { dateOf, stampOf } from '@demilune/core/dates';
import { RANGES, typedNumber } from '@demilune/core/input';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '@/shared/components/DateField';
import { entryDate, EntrySheet } from '@/shared/components/EntrySheet';
import { FormField } from '@/shared/components/FormField';
import { useEntryTime } from '@/shared/hooks/useEntryTime';
import { useToday } from '@/storage';
import { confirmWeighIn } from '../confirmLowWeight';
import { WeighInField } from './WeighInField';

const schemaFor = (record) =>
  z.object({ kg: typedNumber(RANGES.weightKg), date: entryDate(record) });

export function WeightSheet({ record, close }) {
  const { t } = useTranslation('body');
  const likely = { kg: useToday.getState().kg, date: dateOf(useEntryTime()) };
  const { kg, date } = record ?? likely;

  async function fieldsOf(parsed) {
    if (!(await confirmWeighIn(parsed.kg))) return null;
    return { ...parsed, createdAt: record?.createdAt ?? stampOf(Date.now()) };
  }

  return (
    <EntrySheet
      copy="body:weight"
      collection="weights"
      record={record}
      schema={schemaFor(record)}
      values={{ kg: String(kg), date }}
      fieldsOf={fieldsOf}
      close={close}
    >
      {(form, save) => (
        <>
          <FormField form={form} name="kg" as={WeighInField} onSubmitEditing={save} />
          <FormField form={form} name="date" as={DateField} label={t('date')} />
        </>
      )}
    </EntrySheet>
  );
}
