import { periodSpans } from '@demilune/core/cycle';
import { stampOf } from '@demilune/core/dates';
import { saveEdit } from '@/shared/overlays';
import { log } from '@/storage';

export const CUP_ML = 250;

export const totalMl = (drinks) => drinks.reduce((sum, { ml }) => sum + ml, 0);

export const addWater = (ml, at = stampOf(Date.now())) => log.add('water', { at, ml });

export const periodOn = (periods, date) =>
  periodSpans(periods).find(({ startDate, endDate }) => startDate <= date && date <= endDate)
    ?.record;

/** Stores a day's flow and symptoms in one record, in place of those behind its `note`. */
export async function saveCycleNote(note, fields) {
  const [kept, ...others] = note?.records ?? [];
  const isEmpty = !fields.flow && fields.symptoms.length === 0;
  if (!isEmpty) await (kept ? saveEdit('cycleNotes', kept, fields) : log.add('cycleNotes', fields));
  for (const record of isEmpty && kept ? [kept, ...others] : others)
    await log.remove('cycleNotes', record);
}
