import { Problem } from '@demilune/core/problems';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { callFunction } from '@/services/functions';
import { log } from '@/storage';
import { renderApp } from '@/testing/renderApp';
import { LISTS } from './testing/scans';

const mockPhone = { permission: null, photos: new Set() };

jest.mock('@/services/functions');
jest.mock('expo-camera', () => ({
  useCameraPermissions: require('expo').createPermissionHook({
    requestMethod: async () => mockPhone.permission,
  }),
  CameraView: class extends require('react').Component {
    componentDidMount = () => Promise.resolve().then(this.props.onCameraReady);
    takePictureAsync = async () => ({ uri: 'file:///cache/shot.jpg' });
    render = () => null;
  },
}));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('@/features/camera/images', () => ({
  openImage: async () => ({ width: 3000, height: 4000, release() {} }),
  writeJpeg: async () => ({ uri: 'file:///cache/small.jpg', bytes: 400_000 }),
  deleteTempFile() {},
}));
jest.mock('@/storage/photos/photoFiles', () => ({
  photoFiles: () => ({
    keep: async (name) => mockPhone.photos.add(name),
    uriOf: async (name) => (mockPhone.photos.has(name) ? `file:///${name}.jpg` : undefined),
    remove: async (name) => mockPhone.photos.delete(name),
  }),
}));

const analyzeLabel = jest.fn();
const press = async (name) =>
  userEvent.press(await screen.findByRole('button', { name, disabled: false }));
const heading = (name) => screen.findByRole('heading', { name });

async function openScanner(permission = { granted: true }) {
  Object.assign(mockPhone, { permission, photos: new Set() });
  analyzeLabel.mockReset();
  callFunction.mockImplementation(async (name, data) => {
    if (name === 'analyzeLabel') return analyzeLabel(data);
    throw new Problem('offline');
  });
  const media = { put: async (_, { photoId }) => photoId, remove: async () => {} };
  await renderApp({ profile: { aiConsent: true }, ports: { media } });
  await press('Quick add');
  await press('Ingredient scan');
}

it('replaces a partly read scan with its retake, and keeps its name', async () => {
  await openScanner();
  analyzeLabel
    .mockResolvedValueOnce({ text: LISTS.crackers, complete: false })
    .mockResolvedValueOnce({ text: LISTS.granola, complete: true });

  await press('Take photo');
  await heading('No verdict yet');
  await press('Name this product');
  await act(() => fireEvent.changeText(screen.getByLabelText('Product name'), 'Oat crunch'));
  await press('Save');
  await press('Add a photo');
  await press('Take photo');

  await heading('Choose with caution');
  expect(screen.getByText('Hidden sugar · 2nd on the list')).toBeOnTheScreen();
  expect(await log.read('scans')).toMatchObject([{ name: 'Oat crunch', verdict: 'caution' }]);
  await press('View photo');
  await press('Zoom in');
});

it('asks where a list ends, joins a photo of the rest to the same scan, and can undo that', async () => {
  await openScanner();
  const outlines = [{ points: [0.1, 0.9].map((x) => ({ x, y: x })) }];
  analyzeLabel
    .mockResolvedValueOnce({
      text: 'Ingredients: Pork, sea salt, garlic …',
      complete: true,
      outlines,
    })
    .mockResolvedValueOnce({ text: '… sea salt, garlic, sodium nitrite.', complete: true });

  await press('Take photo');
  await heading('Does the list end at “garlic”?');
  await press('There’s more: add a photo');
  await press('Take photo');

  await heading('Choose with caution');
  const [scan] = await log.read('scans');
  expect(analyzeLabel.mock.calls).toMatchObject([[{ scanId: scan.id }], [{ scanId: scan.id }]]);
  expect(scan.text).toBe('Ingredients: Pork, sea salt, garlic, sodium nitrite.');
  expect([scan.morePhotos.length, scan.outlines]).toEqual([1, undefined]);

  await press('Undo');
  await press('Yes, that’s the whole list');
  await heading('Ingredient-friendly');
});

it('keeps a verdict and its photo when a retake is worse', async () => {
  await openScanner();
  analyzeLabel
    .mockResolvedValueOnce({ text: LISTS.sweets, complete: false })
    .mockResolvedValueOnce({ text: '… gelatine, citric acid …', complete: true });

  await press('Take photo');
  await press('Add a photo');
  const before = await log.read('scans');
  await press('Take photo');

  await screen.findByText(/we kept the earlier reading/);
  await heading('Best kept occasional');
  expect(await log.read('scans')).toEqual(before);
  await waitFor(() => expect([...mockPhone.photos]).toEqual([before[0].photoId]));
});

it('tries a failed reading again as the same request, and drops a photo with no list', async () => {
  await openScanner();
  analyzeLabel
    .mockRejectedValueOnce(new Problem('tooSlow'))
    .mockRejectedValueOnce(new Problem('noList', { allowance: { subscriber: false } }));

  await press('Take photo');
  await press('Try again');
  await screen.findByText('No ingredient list found');
  const [[first], [second]] = analyzeLabel.mock.calls;
  expect(second).toEqual(first);
  expect(mockPhone.photos.size).toBe(1);

  await press('Back');
  await waitFor(() => expect(mockPhone.photos.size).toBe(0));
  expect(await log.read('scans')).toEqual([]);
});

it('offers Settings and typing once the phone will no longer ask for the camera', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner({ granted: false, canAskAgain: false });
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Type the list');
  await act(() => fireEvent.changeText(screen.getByLabelText('Ingredients'), LISTS.muesli));
  await press('Save');
  await heading('Ingredient-friendly');
  expect(analyzeLabel).not.toHaveBeenCalled();
});
