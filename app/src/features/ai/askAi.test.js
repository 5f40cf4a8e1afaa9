import { Problem } from '@demilune/core/problems';
import { callFunction } from '@/services/functions';
import { discardPhoto, uploadPhoto } from '@/storage';
import { openMembersLog } from '@/testing/renderApp';
import { askAi, discardAiRequest, releasePhoto, startFetchingAiAnswers, stopWaiting } from '.';
import { receivedIds, requests } from './requests';

jest.mock('@/services/functions');
jest.mock('@/storage/photos');

const QUESTION = {
  functionName: 'analyzeMeal',
  purpose: 'meal',
  subject: 'lunch',
  photo: { photoId: 'photo' },
};
const ANSWER = { items: ['soup'] };
const spent = (used) => ({ subscriber: false, used, resetsAt: Number.MAX_SAFE_INTEGER });

const server = { analyzeMeal: jest.fn(), aiAnswers: jest.fn() };
const after = (seconds, value) => () =>
  new Promise((resolve) => setTimeout(resolve, seconds * 1000, value));
const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

let stopFetching;
beforeEach(async () => {
  await openMembersLog({ profile: { aiConsent: true } });
  jest.useFakeTimers();
  [...Object.values(server), discardPhoto].forEach((mock) => mock.mockReset());
  callFunction.mockImplementation((name, data) => server[name](data));
  server.aiAnswers.mockResolvedValue({ answers: {}, pending: [] });
  uploadPhoto.mockResolvedValue('key');
  discardPhoto.mockResolvedValue();
  stopFetching = startFetchingAiAnswers();
});
afterEach(() => {
  stopFetching();
  jest.useRealTimers();
});

it('ends her wait after 20 s, keeps the answer that follows, and gives it with no use left', async () => {
  uploadPhoto.mockImplementation(after(12, 'key'));
  server.analyzeMeal.mockImplementation(after(9, { ...ANSWER, allowance: spent(3) }));
  const first = askAi(QUESTION);
  await wait(20);
  expect(await first).toMatchObject({ outcome: 'failed', problem: { kind: 'tooSlow' } });

  await wait(10);
  expect(await askAi(QUESTION)).toMatchObject({ outcome: 'answered', answer: ANSWER });
  expect(server.analyzeMeal).toHaveBeenCalledTimes(1);
  expect(server.aiAnswers).toHaveBeenLastCalledWith(
    expect.objectContaining({ received: [(await first).id] }),
  );
  expect(receivedIds.get()).toEqual([]);
});

it('keeps looking for a lost answer through an outage, without asking again', async () => {
  server.analyzeMeal.mockRejectedValue(new Problem('serverTrouble'));
  server.aiAnswers.mockRejectedValue(new Problem('offline'));
  const { id, outcome } = await askAi(QUESTION);
  expect(outcome).toBe('failed');
  releasePhoto(QUESTION.photo);

  await wait(3600);
  server.aiAnswers.mockResolvedValue({ answers: { [id]: ANSWER }, pending: [] });
  await wait(300);
  expect(requests.get()).toMatchObject([{ answer: ANSWER, ownsPhoto: true }]);
  expect([server.analyzeMeal.mock.calls.length, discardPhoto.mock.calls]).toEqual([1, []]);
});

it('stops looking for a call that died, and stops calling the server', async () => {
  server.analyzeMeal.mockRejectedValue(new Problem('serverTrouble'));
  await askAi(QUESTION);
  await wait(130);
  expect(requests.get()[0].sentAt).toBeUndefined();
  server.aiAnswers.mockClear();
  await wait(600);
  expect(server.aiAnswers).not.toHaveBeenCalled();
});

it('spends no use on a photo that she cancels during its upload', async () => {
  uploadPhoto.mockImplementation(after(5, 'key'));
  const asked = askAi(QUESTION);
  await wait(1);
  stopWaiting(requests.get()[0].id, 'cancelled');
  releasePhoto((await asked).photo);
  await wait(10);
  expect([server.analyzeMeal.mock.calls, requests.get()]).toEqual([[], []]);
  expect(discardPhoto).toHaveBeenCalledWith({ photoId: 'photo' });
});

it('has the server drop an answer that she discarded before it was written', async () => {
  server.analyzeMeal.mockRejectedValue(new Problem('serverTrouble'));
  const request = await askAi(QUESTION);
  server.aiAnswers.mockResolvedValue({ answers: {}, pending: [request.id] });
  discardAiRequest(request);
  await wait(10);
  expect(receivedIds.get()).toEqual([request.id]);

  server.aiAnswers.mockClear().mockResolvedValue({ answers: {}, pending: [] });
  await wait(10);
  expect(server.aiAnswers.mock.calls).toMatchObject([[{ received: [request.id] }]]);
});
