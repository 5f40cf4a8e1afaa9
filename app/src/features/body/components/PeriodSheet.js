import { addPeriod, editPeriod } from '@demilune/core/cycle';
import { addDays } from '@demilune/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '@/shared/components/DateField';
import { FormField } from '@/shared/components/FormField';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { showProblem } from '@/shared/overlays';
import { accountValue, saveSettings, todayInput, useToday } from '@/storage';
import { EntrySheet } from './EntrySheet';

const schema = z
  .object({ startDate: z.string(), ended: z.boolean(), endDate: z.string() })
  .transform(({ startDate, ended, endDate }) => ({ startDate, endDate: ended ? endDate : null }));

/** A period whose usual length is already over starts out as ended, on its likely last day. */
function valuesOf({ date, profile }, { startDate = date, endDate }) {
  const likelyEnd = addDays(startDate, profile.avgPeriodDays - 1);
  const isOver = likelyEnd < date;
  return {
    startDate,
    ended: endDate === undefined ? isOver : endDate !== null,
    endDate: endDate ?? (isOver ? likelyEnd : date),
  };
}

/** It lasted at least until she last told Home "Not yet". */
function valuesToEnd({ date, cycle }) {
  const { period: stillOn = '' } = accountValue('dismissedPrompts').get();
  const likelyEnd = stillOn > cycle.likelyEndDate ? stillOn : cycle.likelyEndDate;
  const { startDate } = cycle.currentPeriod;
  return { startDate, ended: true, endDate: likelyEnd < date ? likelyEnd : date };
}

/** Edits `record` or adds a period from `startDate`. With neither, it takes her cycle's next step. */
export function PeriodSheet({ record: given, startDate, close }) {
  const { t } = useTranslation('body');
  const [today] = useState(useToday.getState);
  const step = given || startDate ? null : today.cycle.nextStep;
  const record = step ? today.cycle.currentPeriod : given;

  function closeAndTrack(saved) {
    close();
    if (saved && !record && !today.profile.cycleTracking)
      saveSettings({ profile: { cycleTracking: true } }).catch(showProblem);
  }

  return (
    <EntrySheet
      kind="period"
      collection="periods"
      record={record}
      schema={schema}
      values={step === 'end' ? valuesToEnd(today) : valuesOf(today, record ?? { startDate })}
      fieldsOf={(dates) =>
        record ? editPeriod(todayInput(), record, dates) : addPeriod(todayInput(), dates)
      }
      saveLabel={['start', 'end'].includes(step) && t(`period.${step}`)}
      close={closeAndTrack}
    >
      {(form) => (
        <>
          <FormField form={form} name="startDate" as={DateField} label={t('period.firstDay')} />
          <FormField form={form} name="ended" as={SwitchRow} title={t('period.hasEnded')} />
          <form.Subscribe selector={({ values }) => values.ended}>
            {(ended) =>
              ended && (
                <FormField form={form} name="endDate" as={DateField} label={t('period.lastDay')} />
              )
            }
          </form.Subscribe>
        </>
      )}
    </EntrySheet>
  );
}
