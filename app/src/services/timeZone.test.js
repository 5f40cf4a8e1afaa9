import { DAY, MINUTE } from '@demilune/core/dates';
import { AppState } from 'react-native';
import { onForeground } from './appState';
import { cacheOffsetsLikeHermes, offsetAt, OFFSETS } from './testing/hermesOffsets';
import { pollTimeZone, rereadTimeZone } from './timeZone';

const { berlin, tokyo } = OFFSETS;
let phone;

const offsetsAroundToday = () => [-30, 0, 30].map((days) => offsetAt(Date.now() + days * DAY));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7) });
  AppState.addEventListener.mockClear();
  phone = cacheOffsetsLikeHermes(berlin);
  offsetsAroundToday();
  phone.offset = tokyo;
});

afterEach(() => {
  phone.restore();
  jest.clearAllTimers();
});

it('moves past and coming days to the new zone, there and back', () => {
  expect(offsetsAroundToday()).toEqual([berlin, berlin, berlin]);
  rereadTimeZone();
  expect(offsetsAroundToday()).toEqual([tokyo, tokyo, tokyo]);

  phone.offset = berlin;
  rereadTimeZone();
  expect(offsetsAroundToday()).toEqual([berlin, berlin, berlin]);
});

it('is in the new zone before the rest of the app hears of her return', () => {
  const heard = [];
  onForeground(() => heard.push(offsetAt()));
  for (const [, tell] of AppState.addEventListener.mock.calls) tell('active');
  expect(heard).toEqual([tokyo]);
});

it('notices within a minute while the app stays open', () => {
  pollTimeZone();
  jest.advanceTimersByTime(MINUTE);
  expect(offsetAt()).toBe(tokyo);
});
