import { addDays, atClock, clockOf, clockOfStamp, HOUR, instantOf } from '@demilune/core/dates';
import { FREE_TIMES_DAYS, freeTimesForFast, likelyEndOf } from '@demilune/core/fasting';
import { t } from 'i18next';
import { openSheet } from '@/shared/overlays';
import { log, todayInput, useToday } from '@/storage';
import {
  beginFast,
  deleteFast,
  fastsAround,
  finishFast,
  moveFast,
  recordPastFast,
} from './actions';
import { TimesSheet } from './components/TimesSheet';

function askForTimes(props) {
  openSheet(TimesSheet, props);
}

export function openEarlierStart() {
  const { now, fasts } = todayInput();
  const ends = fasts.filter(({ end }) => end !== null).map(({ end }) => instantOf(end));
  askForTimes({
    title: t('fasting:times.earlier'),
    initial: { start: Math.max(now - HOUR, ...ends) },
    saveLabel: t('fasting:start'),
    onSave: ({ start }) => beginFast(start),
  });
}

export function openFastEditor(fast) {
  const start = instantOf(fast.start);
  askForTimes({
    title: t(fast.end ? 'fasting:times.edit' : 'fasting:times.running'),
    note: clockOf(start) === clockOfStamp(fast.start) ? null : t('fasting:times.otherZone'),
    initial: fast.end ? { start, end: instantOf(fast.end) } : { start },
    onSave: (times) => moveFast(fast, times),
    onDelete: () => deleteFast(fast),
  });
}

/** Offers the fast that her plan would have begun on `date`, or the latest before it that is free. */
export async function openPastFast(date = useToday.getState().date) {
  const [start, end] = [-FREE_TIMES_DAYS, 2].map((days) => atClock(addDays(date, days)));
  const fasts = await fastsAround({ start, end });
  askForTimes({
    title: t('fasting:times.add'),
    initial: freeTimesForFast({ ...todayInput(), fasts }, date),
    onSave: recordPastFast,
  });
}

async function askForEnd(fast, targetHours, onSave) {
  const dates = { from: fast.date, to: addDays(fast.date, 2) };
  const [meals, fasts] = await Promise.all([log.read('meals', dates), log.read('fasts', dates)]);
  const end = likelyEndOf({ ...fast, targetHours }, { now: Date.now(), meals, fasts });
  askForTimes({
    title: t('fasting:times.forgotten'),
    initial: { start: instantOf(fast.start), end },
    editable: ['end'],
    saveLabel: t('fasting:end'),
    onSave,
    onDelete: () => deleteFast(fast),
  });
}

/** Asks when she ate, and ends the open fast then. */
export function openForgottenFast() {
  const { openFast, targetHours } = useToday.getState().fasting;
  return askForEnd(openFast, targetHours, ({ end }) => finishFast(end));
}

/** The same question about a fast that was never ended and is no longer the running one. */
export const openUnendedFast = (fast) =>
  askForEnd(fast, fast.targetHours, (times) => moveFast(fast, times));
