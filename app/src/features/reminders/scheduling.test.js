import { clockOf } from '@demilune/core/dates';
import { startFast } from '@demilune/core/fasting';
import { useSession } from '@/features/account';
import { january } from '@/features/widgets/testing/examples';
import { publishFasting, publishFastingOnChange } from '@/startup/publishFasting';
import { closeLog, deviceValue, log, saveSettings, todayInput } from '@/storage';
import { openMembersLog } from '@/testing/renderApp';
import { askForReminders } from '.';
import { centre, resetCentre } from './testing/notificationCentre';

const settle = () => jest.advanceTimersByTimeAsync(1000);
const inOrder = () =>
  [...centre.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date);
const next = (count) =>
  inOrder()
    .slice(0, count)
    .map(({ trigger, content }) => `${clockOf(trigger.date)} ${content.title}`);

async function start(clock) {
  const fast = await log.add('fasts', startFast(todayInput(), january(7, clock)));
  await settle();
  return fast;
}

beforeAll(() => {
  jest.useFakeTimers();
  publishFastingOnChange();
});

beforeEach(async () => {
  jest.setSystemTime(january(7, '21:00'));
  resetCentre({ permission: { granted: true } });
  await deviceValue('askedForNotifications').set(false);
  await openMembersLog({ plan: { cycleAdjust: true } });
  await settle();
});

it('schedules her windows, within what iOS keeps', () => {
  expect(next(3)).toEqual([
    '12:00 Your eating window is open',
    '19:30 Your window closes at 20:00',
    '20:00 Your window closed at 20:00',
  ]);
  expect(centre.scheduled.size).toBe(60);
});

it('makes one reminder of a goal and an opening, touches no other, and takes it back', async () => {
  const fast = await start('20:00');
  expect(inOrder()[0].content).toMatchObject({
    title: 'You’ve reached your 16-hour goal',
    body: 'Time to eat. Your window is open until 20:00.',
  });
  expect(centre.timesScheduled).toBe(61);

  await log.remove('fasts', fast);
  await settle();
  expect(next(1)).toEqual(['12:00 Your eating window is open']);
  expect(centre.scheduled.size).toBe(60);
});

it('moves them for a period without a word of it', async () => {
  await start('21:00');
  expect(next(1)).toEqual(['13:00 You’ve reached your 16-hour goal']);
  await log.add('periods', { startDate: '2027-01-07', endDate: null });
  await settle();
  expect(next(3)).toEqual([
    '11:00 You’ve reached your 14-hour goal',
    '12:00 Your eating window is open',
    '21:30 Your window closes at 22:00',
  ]);
  expect(JSON.stringify(inOrder())).not.toMatch(/period|cycle|eased/i);
});

it('follows her switches and her plan', async () => {
  await saveSettings({ plan: { remindWindowOpens: false, remindClosingSoon: false } });
  await settle();
  expect(new Set(next())).toEqual(new Set(['20:00 Your window closed at 20:00']));
  await saveSettings({ plan: { type: '5:2' } });
  await settle();
  expect(next()).toEqual([]);
});

it('leaves a reminder that Android is late with to arrive', async () => {
  jest.setSystemTime(january(8, '12:04'));
  await publishFasting();
  expect(inOrder()[0].trigger.date).toBe(january(8, '12:00'));
});

it('keeps them while the app starts, and removes all when she signs out', async () => {
  centre.presented.push('Your eating window is open');
  useSession.setState({ status: 'starting' });
  await closeLog();
  await settle();
  expect(centre.scheduled.size).toBe(60);

  useSession.setState({ status: 'signedOut' });
  await settle();
  expect(centre.scheduled.size).toBe(0);
  expect(centre.presented).toEqual([]);
});

it('asks once, and after a refusal schedules nothing and asks no more', async () => {
  resetCentre({ sheAllows: false });
  await start('20:00');
  expect(centre.timesAsked).toBe(0);
  await askForReminders();
  await askForReminders();
  expect(centre.timesAsked).toBe(1);
  expect(centre.timesScheduled).toBe(0);
});

it('drops them when she withdraws permission, so that none comes back out of date', async () => {
  centre.permission = { granted: false, canAskAgain: false };
  await publishFasting();
  expect(centre.scheduled.size).toBe(0);
});
