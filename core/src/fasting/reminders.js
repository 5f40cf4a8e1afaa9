import { addDays, dateOf, minuteOf } from '../dates/index.js';
import { runningFast } from './goal.js';
import { scheduleOf } from './schedule.js';
import { closingSoonAt, windowsBetween } from './windows.js';

// iOS keeps only the 64 soonest notifications. At three a day, 60 last for 20 days.
const MAX_REMINDERS = 60;
const DAYS_AHEAD = 20;

const SWITCHES = {
  targetReached: 'remindTargetReached',
  windowOpens: 'remindWindowOpens',
  closingSoon: 'remindClosingSoon',
  windowCloses: 'remindWindowCloses',
};

function windowEvents(schedule, today) {
  return (
    windowsBetween(schedule, addDays(today, -1), addDays(today, DAYS_AHEAD))
      .flatMap((window) => [
        { kind: 'windowOpens', at: window.opensAt, window },
        { kind: 'closingSoon', at: closingSoonAt(window), window },
        { kind: 'windowCloses', at: window.closesAt, window },
      ])
      // A window can run into a day off, which has nothing to announce.
      .filter(({ at }) => schedule.on(dateOf(at)).window)
  );
}

function behindFast({ reachedAt: targetAt, targetHours }, events) {
  const fromTarget = events
    .filter(({ at }) => minuteOf(at) >= minuteOf(targetAt))
    .map((event) => ({ ...event, at: Math.max(event.at, targetAt) }));
  return [{ kind: 'targetReached', at: targetAt, targetHours }, ...fromTarget];
}

function onePerMinute(events) {
  const reminders = new Map();
  for (const { kind, ...facts } of events) {
    const id = `fasting-${minuteOf(facts.at)}`;
    const held = reminders.get(id) ?? { id, kinds: [], window: null, targetHours: null };
    reminders.set(id, { ...held, ...facts, kinds: [...held.kinds, kind] });
  }
  return [...reminders.values()];
}

/**
 * The next reminders, 60 at most and soonest first, from the input of `describeDay`. Each is
 * `{ id, at, kinds, window, targetHours }`, and its `id` is fixed by its minute.
 * - `kinds`: 'targetReached', 'windowOpens', 'closingSoon' or 'windowCloses'. Where the target and
 *   another share a minute, both are listed, the target first.
 * - `window` is the `{ opensAt, closesAt }` it is about, `targetHours` the fast's; otherwise null.
 *
 * An open fast silences the window's reminders until its target.
 */
export function plannedReminders(input) {
  const schedule = scheduleOf(input);
  const running = runningFast(schedule, input.fasts);
  const scheduled = windowEvents(schedule, dateOf(input.now));
  const wanted = (running ? behindFast(running, scheduled) : scheduled).filter(
    ({ kind, at }) =>
      at > input.now && schedule.plan[SWITCHES[kind]] && !schedule.on(dateOf(at)).gentle,
  );
  return onePerMinute(wanted).slice(0, MAX_REMINDERS);
}
