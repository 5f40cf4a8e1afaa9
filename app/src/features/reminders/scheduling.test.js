import { clockOf, stampOf } from '@demilune/core/dates';
import { startFast } from '@demilune/core/fasting';
import { useSession } from '@/features/account';
import { january } from '@/features/widgets/testing/examples';
import { publishFasting, publishFastingOnChange, publishOnLogging } from '@/startup/publishFasting';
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

it('schedules her windows, within what iOS keeps, and touches none that is unchanged', async () => {
  await publishFasting();
  expect(centre.timesScheduled).toBe(60);
  expect(next(3)).toEqual([
    '12:00 Your window opened at 12:00',
    '19:30 Your window closes at 20:00',
    '20:00 Your window closed at 20:00',
  ]);
  expect(centre.scheduled.size).toBe(60);
});

it('makes one reminder of a goal and an opening, and takes it back', async () => {
  const fast = await start('20:00');
  expect(inOrder()[0].content).toMatchObject({
    title: 'You reached your 16-hour goal at 12:00',
    body: 'Eat when you’re ready. Your window closes at 20:00.',
  });

  await log.remove('fasts', fast);
  await settle();
  expect(next(1)).toEqual(['12:00 Your window opened at 12:00']);
  expect(centre.scheduled.size).toBe(60);
});

it('moves them for a period without a word of it', async () => {
  await start('21:00');
  expect(next(1)).toEqual(['13:00 You reached your 16-hour goal at 13:00']);
  await log.add('periods', { startDate: '2027-01-07', endDate: null });
  await settle();
  expect(next(3)).toEqual([
    '11:00 You reached your 14-hour goal at 11:00',
    '12:00 Your window opened at 12:00',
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

it('cancels a late one that no longer applies', async () => {
  jest.setSystemTime(january(8, '20:10'));
  await log.add('fasts', startFast(todayInput(), january(8, '20:10')));
  await settle();
  expect(next(1)).toEqual(['12:10 You reached your 16-hour goal at 12:10']);
});

it('never says to start a fast while one is open past its goal, or before a day off', async () => {
  const bodyAt = (at) => inOrder().find(({ trigger }) => trigger.date === at).content.body;
  expect(bodyAt(january(8, '20:00'))).toMatch(/^Start your fast/);
  await saveSettings({ exception: { date: '2027-01-09', dayOff: true } });
  await publishFasting();
  expect(bodyAt(january(8, '20:00'))).toBe('There’s no fast to start this time.');

  await start('20:00');
  expect(bodyAt(january(8, '20:00'))).toMatch(/past its goal and still open/);
  expect(JSON.stringify(inOrder())).not.toMatch(/Start your fast/);
});

it('delivers a goal reached in the night without a sound', async () => {
  await start('12:15');
  const [goal, opening] = inOrder();
  expect(goal).toMatchObject({
    content: { sound: false, interruptionLevel: 'passive' },
    trigger: { date: january(8, '04:15'), channelId: 'silent' },
  });
  expect(opening).toMatchObject({ content: { sound: true }, trigger: { channelId: 'fasting' } });
});

it('takes back a reminder to drink once she has, across midnight too', async () => {
  const stop = publishOnLogging();
  const nextDrink = () => next().find((line) => line.includes('water'));
  jest.setSystemTime(january(7, '23:50'));
  await saveSettings({ plan: { remindWater: true, eatWindowStart: '21:00' } });
  await settle();
  expect(nextDrink()).toMatch(/^01:00/);

  await log.add('water', { at: stampOf(Date.now()), ml: 250 });
  await settle();
  expect(nextDrink()).toMatch(/^04:30/);
  await jest.advanceTimersByTimeAsync(20 * 60_000);
  expect(nextDrink()).toMatch(/^04:30/);
  stop();
});

it('keeps them while the app starts, and removes all when she signs out', async () => {
  centre.presented.push('Your window opened at 12:00');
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
  resetCentre({ grantsPermission: false });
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
