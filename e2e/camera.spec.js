import { MAX_PHOTO_BYTES } from '@demilune/core/input';
import sharp from 'sharp';
import { expect, test } from './support/app.js';

const profile = { aiConsent: true };
const asFile = (buffer, name = 'photo.jpg', mimeType = 'image/jpeg') => ({
  name,
  mimeType,
  buffer,
});
const canvas = (width, height, fill) => sharp({ create: { width, height, channels: 3, ...fill } });

const photosOnPhone = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('keyval-store'));
    const keys = await done(database.transaction('keyval').objectStore('keyval').getAllKeys());
    return keys.filter((key) => key.startsWith('photos/'));
  });

/** Has the app upload a photo, cancels before that is through, and gives the JPEG that the server was sent. */
async function uploadThenCancel({ app, page }, takePhoto) {
  const answerTo = (name) =>
    page.waitForResponse((answer) => answer.url().endsWith(name) && answer.ok(), {
      timeout: 45_000,
    });
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route('**/putPhoto', hold, { times: 1 });
  const [route] = await Promise.all([held, takePhoto()]);
  await app.button('Cancel').click();
  const [upload] = await Promise.all([answerTo('putPhoto'), route.continue()]);
  await upload.finished();
  // The server's copy goes at the next sync.
  const [removal] = await Promise.all([
    answerTo('removePhoto'),
    app.goOffline().then(app.goOnline),
  ]);
  expect(removal.request().postDataJSON()).toEqual(await upload.json());
  expect(await photosOnPhone(page)).toEqual([]);
  return Buffer.from(upload.request().postDataJSON().jpeg, 'base64');
}

test('check 10: with the camera denied, Meal camera explains and offers the library', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { promise, reject } = Promise.withResolvers();
    // The refusal may come before the app has asked.
    promise.catch(() => {});
    navigator.mediaDevices.getUserMedia = () => promise;
    globalThis.refuseCamera = () => reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await app.signIn({ profile });
  await app.quickAdd('Meal camera');
  await expect(app.button('Photo library')).toBeDisabled();
  await page.evaluate(() => globalThis.refuseCamera());
  await expect(app.text('It uses the camera to photograph your meal')).toBeVisible();
  await expect(app.button('Take photo')).toBeHidden();

  for (const file of [
    asFile(Buffer.from('A shopping list'), 'list.txt', 'text/plain'),
    asFile(Buffer.from('A JPEG in name only')),
  ]) {
    await app.choosePhoto(file);
    await expect(app.text('That file isn’t a photo')).toBeVisible();
  }
  expect(await app.switches()).toMatchObject({ uploads: 0 });
});

test('the camera runs only while its screen is in front, and a cancelled photo is gone', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    globalThis.tracks = [];
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      globalThis.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  const tracks = () => page.evaluate(() => globalThis.tracks.map(({ readyState }) => readyState));

  await app.signIn({ profile });
  expect(await tracks()).toEqual([]);
  await app.quickAdd('Ingredient scan');
  const torch = page.getByRole('switch', { name: 'Torch' });
  await torch.click();
  await expect(torch).toBeChecked();
  expect(await tracks()).toContain('live');

  await app.button('History').click();
  await expect.poll(tracks).not.toContain('live');
  await app.button('Back').click();
  await expect(torch).not.toBeChecked();

  await uploadThenCancel({ app, page }, () => app.button('Take photo').click());
});

test('any photo is uploaded upright, without EXIF and within the limits', async ({ app, page }) => {
  const [sideways48Megapixels, grain] = await Promise.all([
    canvas(8000, 6000, { background: 'white' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer(),
    canvas(2000, 1500, { noise: { type: 'gaussian', mean: 128, sigma: 60 } })
      .jpeg()
      .toBuffer(),
    app.signIn({ profile }),
  ]);
  await app.quickAdd('Ingredient scan');
  const upload = (photo) => uploadThenCancel({ app, page }, () => app.choosePhoto(asFile(photo)));

  const { width, height, exif } = await sharp(await upload(sideways48Megapixels)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1500, height: 2000, exif: undefined });

  expect(grain.length).toBeGreaterThan(MAX_PHOTO_BYTES);
  expect((await upload(grain)).length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
});
