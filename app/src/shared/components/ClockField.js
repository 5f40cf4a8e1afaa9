import { likelyDateOf } from '@demilune/core/dates';
import { useState } from 'react';
import { TimeField } from './DateField';
import { FormField } from './FormField';

/** The time of something past. The form's field `dateName` follows it until she sets that herself. */
export function ClockField({ form, dateName, hoursBack = 12, ...field }) {
  const [date] = useState(() => form.getFieldValue(dateName));
  function moveDate({ value: clock }) {
    if (form.getFieldMeta(dateName).isDirty) return;
    const likely = likelyDateOf({ date, clock }, Date.now(), hoursBack);
    form.setFieldValue(dateName, likely, { dontUpdateMeta: true });
  }
  return <FormField form={form} as={TimeField} listeners={{ onChange: moveDate }} {...field} />;
}
