import { addDays, atClock, clockOf, clockOfStamp, HOUR, instantOf } from '@demilune/core/dates';
import { closingClock, FAST_HOURS, likelyEndOf } from '@demilune/core/fasting';
import { DEFAULT_PLAN } from '@demilune/core/profile';
import { t } from 'i18next';
import { openSheet } from '@/shared/overlays';
import { log, todayInput, useToday } from '@/storage';
import { beginFast, deleteFast, finishFast, moveFast, recordPastFast } from './actions';
import { TimesSheet } from './components/TimesSheet';

function askForTimes(props) {
  openSheet(TimesSheet, props);
}

export const openEarlierStart = () =>
  askForTimes({
    title: t('fasting:times.earlier'),
    held: { start: Date.now() - HOUR },
    saveLabel: t('fasting:start'),
    onSave: ({ start }) => beginFast(start),
  });

export function openFastEditor(fast) {
  const start = instantOf(fast.start);
  askForTimes({
    title: t(fast.end ? 'fasting:times.edit' : 'fasting:times.running'),
    note: clockOf(start) === clockOfStamp(fast.start) ? null : t('fasting:times.otherZone'),
    held: fast.end ? { start, end: instantOf(fast.end) } : { start },
    onSave: (times) => moveFast(fast, times),
    onDelete: () => deleteFast(fast),
  });
}

/** Offers the fast that her plan would have begun on `date`, by default yesterday. */
export function openPastFast(date = addDays(useToday.getState().date, -1)) {
  const { settingsPlan } = useToday.getState();
  const plan = settingsPlan.type in FAST_HOURS ? settingsPlan : DEFAULT_PLAN;
  const planned = atClock(date, closingClock(plan));
  const start = planned < Date.now() ? planned : atClock(date);
  askForTimes({
    title: t('fasting:times.add'),
    held: { start, end: Math.min(start + FAST_HOURS[plan.type] * HOUR, Date.now()) },
    onSave: recordPastFast,
  });
}

async function askWhenSheAte({ openFast, targetHours }, onEnd) {
  const start = instantOf(openFast.start);
  const meals = await log.read('meals', { from: openFast.date, to: addDays(openFast.date, 1) });
  askForTimes({
    title: t('fasting:times.forgotten'),
    held: { start, end: likelyEndOf({ ...openFast, targetHours }, { ...todayInput(), meals }) },
    asked: ['end'],
    saveLabel: t('fasting:end'),
    onSave: ({ end }) => onEnd(end),
    onDelete: () => deleteFast(openFast),
  });
}

export const openWhenSheAte = () => askWhenSheAte(useToday.getState().fasting, finishFast);

/** The same question about a fast that was never ended and is no longer the running one. */
export const openUnendedFast = (fast) =>
  askWhenSheAte({ openFast: fast, targetHours: fast.targetHours }, (end) =>
    moveFast(fast, { end }),
  );
