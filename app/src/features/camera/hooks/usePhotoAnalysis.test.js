import { act, renderHook } from '@testing-library/react-native';
import { callAi } from '@/features/membership';
import { discardPhoto, uploadPhoto } from '@/storage';
import { usePhotoAnalysis } from './usePhotoAnalysis';

jest.mock('@/storage', () => ({ uploadPhoto: jest.fn(), discardPhoto: jest.fn() }));
jest.mock('@/features/membership', () => ({ callAi: jest.fn() }));
jest.useFakeTimers();

const after = (seconds, value) => () =>
  new Promise((resolve) => setTimeout(resolve, seconds * 1000, value));
const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

function analyse({ uploadSeconds, callSeconds }) {
  jest.resetAllMocks();
  uploadPhoto.mockImplementation(after(uploadSeconds, 'key'));
  callAi.mockImplementation(after(callSeconds, { items: [] }));
  const { result, unmount } = renderHook(() => usePhotoAnalysis('analyzeMeal'));
  let outcome;
  act(() => {
    outcome = result.current.analyse({ photoId: 'photo' });
  });
  return { outcome, leave: unmount };
}

it('allows 20 s for the upload and the call together, and leaves the photo with her', async () => {
  const { outcome, leave } = analyse({ uploadSeconds: 12, callSeconds: 12 });
  await wait(20);
  expect(await outcome).toMatchObject({ photoKey: 'key', problem: { kind: 'tooSlow' } });
  leave();
  await wait(10);
  expect(discardPhoto).not.toHaveBeenCalled();
});

it('spends no use on a photo that she left mid-upload, and removes it once it lands', async () => {
  const { outcome, leave } = analyse({ uploadSeconds: 5, callSeconds: 1 });
  await wait(1);
  leave();
  expect(await outcome).toEqual({ cancelled: true });
  await wait(10);
  expect(callAi).not.toHaveBeenCalled();
  expect(discardPhoto).toHaveBeenCalledWith({ photoId: 'photo', photoKey: 'key' });
});
