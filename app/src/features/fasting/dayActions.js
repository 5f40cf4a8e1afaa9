import { changeDay } from '@demilune/core/fasting';
import { t } from 'i18next';
import { dismissPrompt } from '@/shared/components/Prompt';
import { confirm, showUndo } from '@/shared/overlays';
import { saveSettings, todayInput, useToday } from '@/storage';
import { storeEndOfFast } from './actions';

/** Stores `fields` for one date, and gives a function that undoes that. */
async function storeDayChange(date, fields) {
  const { exception, undo } = changeDay(todayInput(), date, fields);
  await saveSettings({ exception });
  return () => storeDayChange(date, undo);
}

/** Asks whether a day off that is today ends the open fast. If so, gives a function that resumes it. */
async function offerToEndFastOn(date) {
  const today = useToday.getState();
  if (date !== today.date || !today.fasting.openFast || today.fasting.isForgotten) return null;
  await dismissPrompt('fastOnDayOff', date);
  const agreed = await confirm({
    title: t('fasting:offer.title'),
    body: t('fasting:offer.dayOff'),
    confirmLabel: t('fasting:end'),
    cancelLabel: t('fasting:offer.keep'),
  });
  return agreed ? (await storeEndOfFast()).undo : null;
}

/** Switches over one of core's `dayChoices` for a date, and offers to undo it. */
export async function switchDayChoice(date, { name, isOn, fields }) {
  const undoChange = await storeDayChange(date, fields);
  const undoEnd = fields.dayOff ? await offerToEndFastOn(date) : null;
  const message = t(`fasting:day.${name}.${isOn ? 'off' : 'on'}`, { clock: fields.eatWindowStart });
  showUndo(message, async () => {
    await undoChange();
    await undoEnd?.();
  });
}

export const moveWindow = (date, eatWindowStart) =>
  switchDayChoice(date, { name: 'eatingLate', fields: { eatWindowStart } });

export const goEasier = (date) =>
  switchDayChoice(date, { name: 'goEasier', fields: { eased: true } });

export const takeDayOff = (date) =>
  switchDayChoice(date, { name: 'dayOff', fields: { dayOff: true } });
