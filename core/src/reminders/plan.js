import { addDays, dateOf, datesBetween } from '../dates/index.js';
import { runningFast, scheduleOf, windowsBetween } from '../fasting/index.js';
import { fastingReminders } from './fasting.js';
import { loggingReminders } from './logging.js';
import { isQuietAt } from './quietHours.js';

// iOS keeps only the 64 soonest notifications. At three a day, 60 last for 20 days.
const MAX_REMINDERS = 60;
const DAYS_AHEAD = 20;

/**
 * The next 60 reminders, soonest first, after any that fell due `since` an earlier instant. The input
 * is that of `describeDay`, with `water`. Each is `{ id, at, kinds, silent }`, and keeps its `id`
 * when planned again.
 * - `kinds`: 'targetReached', 'windowOpens', 'closingSoon', 'windowCloses', 'weighIn', 'drink' or
 *   'logMeal'. Where the target shares its minute with a turn of the window, it lists both.
 * - The target has `targetHours`. A turn of the window has the `window`, and may have `fastIsOpen`
 *   (past its goal) or `noFastFollows` (before a day off).
 */
export function plannedReminders({ since, ...input }) {
  const schedule = scheduleOf(input);
  const [from, to] = [-1, DAYS_AHEAD].map((days) => addDays(dateOf(input.now), days));
  const windows = windowsBetween(schedule, from, to);
  const running = runningFast(schedule, input.fasts);
  const facts = { input, schedule, running, windows, dates: datesBetween(from, to) };

  const all = [...fastingReminders(facts), ...loggingReminders(facts)].sort((a, b) => a.at - b.at);
  const due = all.filter(({ at }) => at > since && at <= input.now);
  const coming = all.filter(({ at }) => at > input.now).slice(0, MAX_REMINDERS);
  return [...due, ...coming].map((each) => ({ ...each, silent: isQuietAt(each.at, windows) }));
}
