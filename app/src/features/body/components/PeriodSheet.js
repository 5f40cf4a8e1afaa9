import { addPeriod, editPeriod, likelyEndBy, unlikelyLength } from '@demilune/core/cycle';
import { dateOf } from '@demilune/core/dates';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '@/shared/components/DateField';
import { EntrySheet } from '@/shared/components/EntrySheet';
import { FormField } from '@/shared/components/FormField';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useEntryTime } from '@/shared/hooks/useEntryTime';
import { confirm, showProblem } from '@/shared/overlays';
import { accountValue, saveSettings, todayInput, useToday } from '@/storage';

const schema = z
  .object({ startDate: z.string(), ended: z.boolean(), endDate: z.string() })
  .transform(({ startDate, ended, endDate }) => ({ startDate, endDate: ended ? endDate : null }));

/** A new period whose usual length is already over starts out as ended, on its likely last day. */
function likelyValues(today, startDate) {
  const endDate = likelyEndBy(today, startDate);
  return { startDate, ended: endDate < today.date, endDate };
}

/** The period from onboarding can have an end that is still to come. Until then it is running. */
function storedValues(today, { startDate, endDate }) {
  const ended = endDate !== null && endDate <= today.date;
  return { startDate, ended, endDate: ended ? endDate : likelyEndBy(today, startDate) };
}

/** It lasted at least until she last told Home "Not yet". */
function valuesToEnd(today) {
  const { period: stillOn = '' } = accountValue('dismissedPrompts').get();
  const { startDate, endDate } = likelyValues(today, today.cycle.currentPeriod.startDate);
  return {
    startDate,
    ended: true,
    endDate: stillOn > endDate && stillOn <= today.date ? stillOn : endDate,
  };
}

/** Edits `record` or adds a period from `startDate`. With neither, it takes a `step` of her cycle. */
export function PeriodSheet({ record: given, startDate, step: asked, close }) {
  const { t } = useTranslation('body');
  // Saving moves her cycle on, which must not turn the closing sheet into the next step's.
  const [opened] = useState(useToday.getState);
  const today = { ...opened, date: dateOf(useEntryTime()) };
  const step = given || startDate ? null : (asked ?? today.cycle.nextStep);
  const record = step && step !== 'start' ? today.cycle.currentPeriod : given;
  const values =
    (step === 'end' && valuesToEnd(today)) ||
    (record ? storedValues(today, record) : likelyValues(today, startDate ?? today.date));

  async function fieldsOf(dates) {
    const fields = record
      ? editPeriod(todayInput(), record, dates)
      : addPeriod(todayInput(), dates);
    const days = unlikelyLength(dates, today.date);
    if (!days) return fields;
    const isConfirmed = await confirm({
      title: t(dates.endDate ? 'period.long.ended' : 'period.long.running', { days }),
      body: t('period.long.body'),
      confirmLabel: t('period.long.keep'),
      cancelLabel: t('period.long.change'),
    });
    return isConfirmed ? fields : null;
  }

  function closeAndTrack(saved) {
    close();
    if (saved && !record && !today.profile.cycleTracking)
      saveSettings({ profile: { cycleTracking: true } }).catch(showProblem);
  }

  return (
    <EntrySheet
      copy="body:period"
      collection="periods"
      record={record}
      schema={schema}
      values={values}
      fieldsOf={fieldsOf}
      saveLabel={['start', 'end'].includes(step) && t(`period.${step}`)}
      close={closeAndTrack}
    >
      {(form) => <PeriodFields form={form} today={today} record={record} />}
    </EntrySheet>
  );
}

function PeriodFields({ form, today, record }) {
  const { t } = useTranslation('body');
  const lastSuggested = useRef(null);

  // The last day follows the first, unless she has set it here or it is stored and still plausible.
  function followFirstDay({ value: startDate }) {
    const { ended, endDate } = form.state.values;
    const suggested = lastSuggested.current ?? form.options.defaultValues;
    const isPlausible = endDate >= startDate && !unlikelyLength({ startDate, endDate }, today.date);
    if (endDate !== suggested.endDate || (endDate === record?.endDate && isPlausible)) return;
    const likely = likelyValues(today, startDate);
    form.setFieldValue('endDate', likely.endDate);
    if (!record && ended === suggested.ended) form.setFieldValue('ended', likely.ended);
    lastSuggested.current = likely;
  }

  return (
    <>
      <form.Field name="startDate" listeners={{ onChange: followFirstDay }}>
        {({ state, handleChange }) => (
          <DateField label={t('period.firstDay')} value={state.value} onChange={handleChange} />
        )}
      </form.Field>
      <FormField form={form} name="ended" as={SwitchRow} title={t('period.hasEnded')} />
      <form.Subscribe selector={({ values }) => values.ended}>
        {(ended) =>
          ended && (
            <FormField form={form} name="endDate" as={DateField} label={t('period.lastDay')} />
          )
        }
      </form.Subscribe>
    </>
  );
}
