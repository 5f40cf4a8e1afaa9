import { stampOf } from '@demilune/core/dates';
import { RANGES, readNumber, typedNumber } from '@demilune/core/input';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '@/shared/components/DateField';
import { FormField } from '@/shared/components/FormField';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Stack';
import { TextField } from '@/shared/components/TextField';
import { useToday } from '@/storage';
import { dateFor } from '../entries';
import { EntrySheet } from './EntrySheet';

const schemaFor = (record) => z.object({ kg: typedNumber(RANGES.weightKg), date: dateFor(record) });

export function WeightSheet({ record, close }) {
  const { t } = useTranslation('body');
  const { kg, date } = record ?? useToday.getState();
  return (
    <EntrySheet
      kind="weight"
      collection="weights"
      record={record}
      schema={schemaFor(record)}
      values={{ kg: String(kg), date }}
      fieldsOf={(parsed) => ({ ...parsed, createdAt: record?.createdAt ?? stampOf(Date.now()) })}
      close={close}
    >
      {(form, save) => (
        <>
          <FormField form={form} name="kg" as={WeightField} onSubmitEditing={save} />
          <FormField form={form} name="date" as={DateField} label={t('date')} />
        </>
      )}
    </EntrySheet>
  );
}

function WeightField({ onChange, ...field }) {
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
