import { dateOf, minuteOf } from '../dates/index.js';
import { closingSoonAt, statusAt } from '../fasting/index.js';

const SWITCHES = {
  targetReached: 'remindTargetReached',
  windowOpens: 'remindWindowOpens',
  closingSoon: 'remindClosingSoon',
  windowCloses: 'remindWindowCloses',
};

function windowEvents(schedule, windows) {
  const isLast = ({ closesAt }) => statusAt(schedule, null, closesAt).fasting.window === null;
  return (
    windows
      .flatMap((window) => [
        { kind: 'windowOpens', at: window.opensAt, window },
        { kind: 'closingSoon', at: closingSoonAt(window), window },
        { kind: 'windowCloses', at: window.closesAt, window, noFastFollows: isLast(window) },
      ])
      // A window can run into a day off, which has nothing to announce.
      .filter(({ at }) => schedule.on(dateOf(at)).window)
  );
}

/** An open fast silences the window's events until its goal, and marks those after it. */
function withOpenFast({ reachedAt, targetHours }, events) {
  const fromGoal = events
    .filter(({ at }) => minuteOf(at) >= minuteOf(reachedAt))
    .map((event) => ({ ...event, at: Math.max(event.at, reachedAt), fastIsOpen: true }));
  return [{ kind: 'targetReached', at: reachedAt, targetHours }, ...fromGoal];
}

function onePerMinute(events) {
  const reminders = new Map();
  for (const { kind, ...facts } of events) {
    const id = `fasting-${minuteOf(facts.at)}`;
    const held = reminders.get(id) ?? { id, kinds: [] };
    reminders.set(id, { ...held, ...facts, kinds: [...held.kinds, kind] });
  }
  return [...reminders.values()];
}

export function fastingReminders({ schedule, running, windows }) {
  const scheduled = windowEvents(schedule, windows);
  return onePerMinute(
    (running ? withOpenFast(running, scheduled) : scheduled).filter(
      ({ kind, at }) => schedule.plan[SWITCHES[kind]] && !schedule.on(dateOf(at)).gentle,
    ),
  );
}
