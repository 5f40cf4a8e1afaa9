import { addDays, HOUR, MINUTE } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { anOnboarding } from '@demilune/core/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { callFunction } from '../services/functions';
import { useOnline } from '../services/network';
import { mealOfThree } from './testing/history';
import { aDrink, aServer, NOON, TODAY } from './testing/phones';
import {
  accountValue,
  closeLog,
  deviceValue,
  loadDeviceValues,
  log,
  openLog,
  saveSettings,
  startSync,
  syncNow,
  todayInput,
  useRecords,
  useSyncStatus,
  useToday,
  wipeAccount,
} from '.';

jest.mock('../services/functions', () => ({ callFunction: jest.fn() }));

const LAST_WEEK = addDays(TODAY, -7);
const { profile, plan } = anOnboarding();
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const reopen = () => act(() => closeLog().then(() => openLog('ana')));

const appStateListeners = new Set();
const comeToForeground = () => appStateListeners.forEach((listener) => listener('active'));

function renderCounted(useHook) {
  const drawn = jest.fn(useHook);
  return { ...renderHook(drawn), draws: () => drawn.mock.calls.length };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOON });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const server = aServer();
  callFunction.mockReset().mockImplementation((_, request) => server(request));
  await openLog('ana');
});

afterEach(async () => {
  await act(closeLog);
  await AsyncStorage.clear();
  jest.useRealTimers();
});

describe('useRecords', () => {
  test('a save redraws only the hooks that it concerns, and sending it redraws none', async () => {
    const today = renderCounted(() => useRecords('water', { from: TODAY, to: TODAY }));
    const lastWeek = renderCounted(() => useRecords('water', { to: LAST_WEEK, latest: 3 }));
    const meals = renderCounted(() => useRecords('meals'));

    await act(() => log.add('water', aDrink()));
    startSync({});
    await act(syncNow);
    expect(today.result.current).toMatchObject({ status: 'ready', records: [aDrink()] });
    expect([today.draws(), lastWeek.draws(), meals.draws()]).toEqual([2, 1, 1]);
  });

  test('a failed read says so, and can be retried', async () => {
    await log.add('water', aDrink(LAST_WEEK));
    await reopen();
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('busy'));
    const { result } = renderHook(() => useRecords('water'));
    expect(result.current.status).toBe('loading');
    await pass(0);
    expect(result.current.status).toBe('failed');

    act(result.current.retry);
    await pass(0);
    expect(result.current).toMatchObject({ status: 'ready', records: [aDrink(LAST_WEEK)] });
  });

  test('the latest reaches back into storage when a newer one is removed', async () => {
    await log.add('water', aDrink(LAST_WEEK));
    const newest = await log.add('water', aDrink());
    await reopen();
    const { result } = renderHook(() => useRecords('water', { latest: 1 }));
    await act(() => log.remove('water', newest));
    await pass(0);
    expect(result.current.records).toMatchObject([aDrink(LAST_WEEK)]);
  });
});

describe('useToday', () => {
  test('is null until she has a profile, and again once the log is closed', async () => {
    expect(useToday.getState()).toBeNull();
    await saveSettings({ profile, plan });
    expect(useToday.getState()).toMatchObject({ date: TODAY, budget: 1422 });
    await closeLog();
    expect(useToday.getState()).toBeNull();
  });

  test('a meal changes what remains without redrawing the ring', async () => {
    await saveSettings({ profile, plan });
    const ring = renderCounted(() => useToday((today) => today?.fasting));
    await act(() => log.add('meals', mealOfThree(`${TODAY}T12:00:00Z`)));
    expect(useToday.getState().remaining).toBe(1422 - 585);
    expect(ring.draws()).toBe(1);
  });

  test('moves on when the window closes, at midnight and on foreground', async () => {
    await saveSettings({ profile, plan });
    await log.add('meals', mealOfThree(`${TODAY}T12:00:00Z`));
    await pass(8 * HOUR);
    expect(useToday.getState().fasting.state).toBe('window_closed');
    await pass(4 * HOUR);
    expect(useToday.getState()).toMatchObject({ date: addDays(TODAY, 1), remaining: 1422 });

    jest.setSystemTime(NOON + 48 * HOUR);
    expect(todayInput().now).toBe(NOON + 48 * HOUR);
    comeToForeground();
    expect(useToday.getState().date).toBe(addDays(TODAY, 2));
  });
});

describe('startSync', () => {
  test('asks at once on a new phone, and otherwise lets Home be drawn first', async () => {
    startSync({});
    await pass(0);
    expect(useSyncStatus.getState().firstPageLoaded).toBe(true);

    await reopen();
    startSync({});
    await pass(1000);
    expect(callFunction).toHaveBeenCalledTimes(1);
    await pass(1000);
    expect(callFunction).toHaveBeenCalledTimes(2);
  });

  test('counts quick saves at once, and sends them together', async () => {
    startSync({});
    await pass(0);
    await log.add('water', aDrink());
    await log.add('water', aDrink());
    await pass(100);
    expect(useSyncStatus.getState().unsent).toBe(2);
    await pass(MINUTE);
    expect(useSyncStatus.getState().unsent).toBe(0);
    expect(callFunction).toHaveBeenCalledTimes(2);
  });

  test('syncs on reconnecting and on foreground, until it is stopped', async () => {
    const stop = startSync({});
    await pass(0);
    useOnline.setState(false, true);
    useOnline.setState(true, true);
    await pass(0);
    comeToForeground();
    await pass(0);
    stop();
    comeToForeground();
    await log.add('water', aDrink());
    await pass(MINUTE);
    expect(callFunction).toHaveBeenCalledTimes(3);
  });

  test('tells of a deleted account, and does not try again', async () => {
    const onAccountDeleted = jest.fn();
    callFunction.mockRejectedValue(new Problem('accountDeleted'));
    startSync({ onAccountDeleted });
    await pass(HOUR);
    expect(onAccountDeleted).toHaveBeenCalledTimes(1);
  });
});

test('values and records follow the account, and wiping one spares the rest', async () => {
  const chips = accountValue('fridgeChips');
  const { result } = renderHook(() => [chips.use(), useRecords('water').records.length]);
  await deviceValue('appearance').set('dark');
  await act(() => Promise.all([chips.set(['tofu']), log.add('water', aDrink())]));

  await act(() => openLog('an'));
  expect(result.current).toEqual([[], 0]);
  await act(() => Promise.all([chips.set(['egg']), log.add('water', aDrink()), wipeAccount('an')]));
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/an/'))).toEqual([]);

  await loadDeviceValues();
  await act(() => openLog('ana'));
  expect(result.current).toEqual([['tofu'], 1]);
  expect(deviceValue('appearance').get()).toBe('dark');
});
