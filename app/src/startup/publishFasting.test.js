import { DAY, stampOf } from '@demilune/core/dates';
import { endFast, startFast } from '@demilune/core/fasting';
import { AppState } from 'react-native';
import { useSession } from '@/features/account';
import { updateReminders } from '@/features/reminders';
import { january } from '@/features/widgets/testing/examples';
import { widgetKit } from '@/features/widgets/testing/widgetKit';
import { cacheOffsetsLikeHermes, offsetAt, OFFSETS } from '@/services/testing/hermesOffsets';
import { closeLog, deviceValue, log, openLog, saveSettings, todayInput } from '@/storage';
import { openMembersLog } from '@/testing/renderApp';
import { publishFasting, publishFastingOnChange } from './publishFasting';

jest.mock('@/features/reminders', () => ({ updateReminders: jest.fn(async () => {}) }));

const stored = deviceValue('widgetSnapshot');
const report = jest.fn();

const settle = () => jest.advanceTimersByTimeAsync(1000);
const shown = () => widgetKit.timeline[0].props.face.summary;

async function start() {
  const fast = await log.add('fasts', startFast(todayInput(), january(7, '20:00')));
  await settle();
  return fast;
}

async function leave(session) {
  useSession.setState(session);
  await closeLog();
  await settle();
}

beforeAll(() => {
  jest.useFakeTimers();
  publishFastingOnChange();
});

beforeEach(async () => {
  jest.setSystemTime(january(7, '20:05'));
  AppState.currentState = 'active';
  widgetKit.refusal = null;
  useSession.setState({ expired: false });
  await openMembersLog({ plan: { cycleAdjust: true }, ports: { crashReports: { report } } });
  await settle();
  report.mockClear();
  updateReminders.mockClear();
});

it('publishes a fast as it starts and ends, with one Live Activity between', async () => {
  const fast = await start();
  expect(stored.get()).toMatchObject({
    state: 'fasting',
    endsAt: january(8, '12:00'),
    plan: '16:8',
  });
  expect(shown()).toBe('Fasting until 12:00');
  expect(widgetKit.activities).toMatchObject([{ url: 'demilune://fasting' }]);

  await log.update('fasts', fast, endFast(todayInput()));
  await settle();
  expect(shown()).toBe('Window opens at 12:00');
  expect(widgetKit.activities).toEqual([]);
});

it('shortens the fast for a period, and does not say why', async () => {
  await start();
  await log.add('periods', { startDate: '2027-01-07', endDate: null });
  await settle();
  expect(shown()).toBe('Fasting until 10:00');
  expect(widgetKit.activities).toMatchObject([{ staleDate: new Date(january(8, '10:00')) }]);
  expect(JSON.stringify([stored.get(), widgetKit.timeline, widgetKit.activities])).not.toMatch(
    /period|cycle|eased/i,
  );
});

it('does no work for a meal, and spends no reload on a return to the app', async () => {
  const { reloads } = widgetKit;
  const items = [{ name: 'Apple', grams: 150, kcal: 80, proteinG: 0, carbsG: 20, fatG: 0 }];
  await log.add('meals', { eatenAt: stampOf(Date.now()), type: 'snack', source: 'text', items });
  await settle();
  expect(updateReminders).not.toHaveBeenCalled();

  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  await settle();
  expect(updateReminders).toHaveBeenCalledTimes(1);
  expect(widgetKit.reloads).toBe(reloads);
});

it('publishes at once when she leaves the app straight after a tap', async () => {
  await log.add('fasts', startFast(todayInput(), january(7, '20:00')));
  await Promise.all(AppState.addEventListener.mock.calls.map(([, tell]) => tell('background')));
  expect(shown()).toBe('Fasting until 12:00');
});

it('clears everything when she signs out', async () => {
  await start();
  await leave({ status: 'signedOut' });
  expect(stored.get()).toBeNull();
  expect(widgetKit.timeline).toHaveLength(1);
  expect(shown()).toBe('Sign in to Demilune');
  expect(widgetKit.activities).toEqual([]);
});

it.each([{ status: 'starting' }, { status: 'failed' }, { status: 'signedOut', expired: true }])(
  'keeps her fast on show while the session is %j',
  async (session) => {
    await start();
    await leave(session);
    expect(shown()).toBe('Fasting until 12:00');
    expect(widgetKit.activities).toHaveLength(1);
  },
);

it('waits for her log in the background task, then extends the timeline', async () => {
  await leave({ status: 'starting' });
  jest.setSystemTime(january(7, '13:00') + 6 * DAY);
  const task = publishFasting();
  await openLog('member');
  useSession.setState({ status: 'open' });
  await task;
  expect(shown()).toBe('Eating until 20:00');
  expect(widgetKit.timeline.at(-1).date.getTime()).toBeGreaterThan(Date.now() + 7 * DAY);
});

it('works in the new zone when the background task is the first to run after a flight', async () => {
  const phone = cacheOffsetsLikeHermes(OFFSETS.berlin);
  const offsets = [offsetAt()];
  phone.offset = OFFSETS.tokyo;
  updateReminders.mockImplementationOnce(async () => offsets.push(offsetAt()));
  await publishFasting();
  phone.restore();
  expect(offsets).toEqual([OFFSETS.berlin, OFFSETS.tokyo]);
});

it('dismisses a Live Activity that iOS has ended but still shows', async () => {
  await start();
  widgetKit.activities[0].endedBySystem = true;
  await publishFasting();
  expect(widgetKit.activities.map(({ endedBySystem }) => endedBySystem)).toEqual([undefined]);

  widgetKit.activities[0].endedBySystem = true;
  await leave({ status: 'signedOut' });
  expect(widgetKit.activities).toEqual([]);
});

it('counts the Live Activity down to the goal that an eased tomorrow will give', async () => {
  await start();
  await saveSettings({ exception: { date: '2027-01-08', eased: true } });
  await settle();
  expect(widgetKit.activities).toMatchObject([{ staleDate: new Date(january(8, '10:00')) }]);
});

it('starts a new Live Activity once the last is gone, but only in front', async () => {
  await start();
  widgetKit.activities.pop();
  AppState.currentState = 'background';
  await publishFasting();
  expect(widgetKit.activities).toHaveLength(0);
  AppState.currentState = 'active';
  await publishFasting();
  expect(widgetKit.activities).toHaveLength(1);
});

it.each([
  ['ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 0],
  ['ERR_START_LIVE_ACTIVITY', 1],
])('goes on after %s, with %i reports', async (code, reports) => {
  widgetKit.refusal = Object.assign(new Error('Refused'), { code });
  await start();
  expect(shown()).toBe('Fasting until 12:00');
  expect(updateReminders).toHaveBeenCalledTimes(1);
  expect(report).toHaveBeenCalledTimes(reports);
});
