// Keeps what shows her fast outside the app, the widgets and the reminders, up to date.
import { LOGGING_REMINDERS } from '@demilune/core/reminders';
import pLimit from 'p-limit';
import { useSession } from '@/features/account';
import { updateReminders } from '@/features/reminders';
import { updateWidgets } from '@/features/widgets';
import { onAppStateChange } from '@/services/appState';
import { ports } from '@/services/ports';
import { rereadTimeZone } from '@/services/timeZone';
import { onLogChange, todayInput, useToday } from '@/storage';

// Long enough for the screen to answer a tap first, and for a burst of changes to count as one.
const DEBOUNCE_MS = 250;
const WATCHED_FIELDS = [
  'date',
  'fasting',
  'plan',
  'settingsPlan',
  'exceptions',
  'cycle',
  'profile',
];

const queue = pLimit(1);
let timer;

const waitForSession = () =>
  new Promise((resolve) => {
    const stop = useSession.subscribe(check);
    function check() {
      if (useSession.getState().status === 'starting') return;
      stop();
      resolve();
    }
    check();
  });

async function publishTo(update) {
  const { status, expired } = useSession.getState();
  // A log that failed to open, or waits for her to sign in again, is still hers: nothing changes.
  if (status === 'open') await update(useToday.getState() && todayInput());
  else if (status === 'signedOut' && !expired) await update(null);
}

/** Updates both now. If one fails, that is reported and the other still runs. */
export const publishFasting = () =>
  queue(async () => {
    await waitForSession();
    clearTimeout(timer);
    // A background task or a widget's redraw may be the first thing to run after a flight.
    rereadTimeZone();
    for (const update of [updateReminders, updateWidgets])
      await publishTo(update).catch((error) => ports.crashReports.report(error));
  });

function publishSoon() {
  clearTimeout(timer);
  timer = setTimeout(publishFasting, DEBOUNCE_MS);
}

export function publishFastingOnChange() {
  useSession.subscribe(({ status }, previous) => status !== previous.status && publishSoon());
  useToday.subscribe((today, previous) => {
    if (WATCHED_FIELDS.some((field) => today?.[field] !== previous?.[field])) publishSoon();
  });
  // On her return the zone or a permission may have changed. As she leaves, timers stop.
  onAppStateChange((state) => (state === 'active' ? publishSoon() : publishFasting()));
}

/** Takes back a reminder to weigh in, drink or log a meal once she has. Gives an unsubscribe. */
export const publishOnLogging = () =>
  onLogChange(({ collection }) => {
    const reminder = LOGGING_REMINDERS.find((each) => each.collection === collection);
    if (reminder && useToday.getState()?.settingsPlan[reminder.setting]) publishSoon();
  });
