import { createRetrier } from './createRetrier';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const aRetrier = (work, onFailure = () => true) =>
  createRetrier({ work, onFailure, random: () => 1 });

test('the wait doubles up to five minutes, and a success ends it', async () => {
  const seconds = [];
  aRetrier(async () => {
    if (seconds.push(Date.now() / 1000) <= 10) throw new Error('offline');
  }).runNow();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(seconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('requests during a run share one more run', async () => {
  const work = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const retrier = aRetrier(work);
  retrier.runNow();
  await jest.advanceTimersByTimeAsync(50);
  retrier.runNow();
  retrier.runNow();
  await jest.advanceTimersByTimeAsync(1000);
  expect(work).toHaveBeenCalledTimes(2);
});

test('nothing runs after a hopeless failure, or after stopping', async () => {
  const work = jest.fn().mockRejectedValue(new Error('deleted'));
  const retrier = aRetrier(work, () => false);
  await retrier.runNow();
  expect(jest.getTimerCount()).toBe(0);
  retrier.stop();
  await retrier.runNow();
  expect(work).toHaveBeenCalledTimes(1);
});
