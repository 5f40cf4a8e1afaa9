import { likelyDateOf } from '@demilune/core/dates';
import { useState } from 'react';
import { TimeField } from './DateField';
import { FormField } from './FormField';

/** The time of something past. The form's field `dateName` follows it until she sets that herself. */
export function ClockField({ form, dateName, hoursBack = 12, ...field }) {
  const [opened] = useState(() => ({
    date: form.getFieldValue(dateName),
    clock: form.getFieldValue(field.name),
  }));
  function moveDate({ value: clock }) {
    if (form.getFieldMeta(dateName).isDirty) return;
    const likely = likelyDateOf(
      { date: opened.date, clock, movedFrom: opened.clock },
      Date.now(),
      hoursBack,
    );
    form.setFieldValue(dateName, likely, { dontUpdateMeta: true });
  }
  return <FormField form={form} as={TimeField} listeners={{ onChange: moveDate }} {...field} />;
}
