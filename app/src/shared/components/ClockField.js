import { likelyDateOf } from '@demilune/core/dates';
import { useState } from 'react';
import { TimeField } from './DateField';
import { FormField } from './FormField';

/** The time of something past. The form's field `dateName` follows it until she sets that herself. */
export function ClockField({ form, dateName, ...field }) {
  const [date] = useState(() => form.getFieldValue(dateName));
  function moveDate({ value: clock }) {
    if (form.getFieldMeta(dateName).isDirty) return;
    form.setFieldValue(dateName, likelyDateOf({ date, clock }, Date.now()), {
      dontUpdateMeta: true,
    });
  }
  return <FormField form={form} as={TimeField} listeners={{ onChange: moveDate }} {...field} />;
}
