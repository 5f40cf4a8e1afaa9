import { MAX_PHOTO_BYTES } from '@demilune/core/input';
import { preparePhoto } from './preparePhoto';

const mockCache = new Map();

jest.mock('@/storage', () => ({ keepPhoto: async (uri) => mockCache.get(uri) }));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    const file = mockCache.get(uri);
    return { exists: Boolean(file), size: file?.bytes, delete: () => mockCache.delete(uri) };
  },
}));
jest.mock('expo-image-manipulator', () => {
  const contextOf = (picture) => ({
    release() {},
    resize: (size) => contextOf({ ...picture, ...size }),
    async renderAsync() {
      const { width, height, bytesAPixel } = picture;
      if (!width) throw new Error('Could not load the image');
      async function saveAsync({ compress }) {
        mockCache.set(`${width}.jpg`, {
          width,
          height,
          compress,
          bytes: width * height * bytesAPixel,
        });
        return { uri: `${width}.jpg` };
      }
      return { ...picture, saveAsync, release() {} };
    },
  });
  const manipulate = (source) => contextOf(mockCache.get(source) ?? source);
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

function keptCopyOf(picture, purpose) {
  mockCache.set('original.jpg', { bytesAPixel: 0.2, ...picture });
  return preparePhoto('original.jpg', purpose);
}

// The original may hold where it was taken, so no copy of it may stay behind.
afterEach(() => expect([...mockCache.keys()]).toEqual([]));

it.each([
  ['label', { width: 6000, height: 8000 }, { width: 1500, height: 2000 }],
  ['meal', { width: 4032, height: 3024 }, { width: 1280, height: 960 }],
  ['meal', { width: 640, height: 480 }, { width: 640, height: 480 }],
  ['label', { width: 16_000, height: 2 }, { width: 2000, height: 1 }],
])('keeps a %s of %j at %j', async (purpose, original, kept) => {
  expect(await keptCopyOf(original, purpose)).toMatchObject({ ...kept, compress: 0.8 });
});

it('shrinks a grainy photo only as far as the server needs', async () => {
  const { bytes } = await keptCopyOf({ width: 4000, height: 3000, bytesAPixel: 0.9 }, 'label');
  expect(bytes).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  expect(bytes).toBeGreaterThan(800 * 1024);
});

it('names a file that is no image', async () => {
  await expect(keptCopyOf({}, 'meal')).rejects.toMatchObject({ kind: 'notAnImage' });
});
