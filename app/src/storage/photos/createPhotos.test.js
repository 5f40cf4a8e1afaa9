import { randomUUID } from 'node:crypto';
import { HOUR } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { mealOfThree } from '../testing/history';
import { aPhone, aServer, NOON, TODAY } from '../testing/phones';
import { createPhotos } from './createPhotos';

let time;
let uploaded;
let media;

beforeEach(() => {
  time = NOON;
  uploaded = new Map();
  media = {
    put: jest.fn(async (uri, { photoId }) => {
      uploaded.set(`key-${photoId}`, uri);
      return `key-${photoId}`;
    }),
    url: jest.fn(async (key) => uploaded.get(key)),
    remove: jest.fn(async (key) => uploaded.delete(key)),
  };
});

function withPhotos(account, kept = new Map()) {
  const files = {
    keep: async (name, uri) => kept.set(name, uri),
    uriOf: async (name) => kept.get(name),
    remove: async (name) => kept.delete(name),
  };
  const photos = createPhotos({ account, files, media, now: () => time, newId: randomUUID });
  return {
    ...account,
    photos,
    kept,
    restart: async () => withPhotos(await account.restart(), kept),
  };
}

const photograph = async ({ log, photos }, uri = 'lunch.jpg') =>
  log.add('meals', { ...mealOfThree(`${TODAY}T12:00:00Z`), photoId: await photos.keep(uri) });

async function anUploadedMeal(parts) {
  const phone = withPhotos(await aPhone(parts));
  await photograph(phone);
  await phone.photos.catchUp();
  return { phone, meal: (await phone.log.read('meals'))[0] };
}

test('a failed upload holds up no other, and goes through after a restart', async () => {
  const phone = withPhotos(await aPhone());
  const meals = [await photograph(phone), await photograph(phone, 'dinner.jpg')];
  media.put.mockRejectedValueOnce(new Problem('serverTrouble'));
  await expect(phone.photos.catchUp()).rejects.toMatchObject({ kind: 'serverTrouble' });
  expect([...uploaded.values()]).toEqual(['dinner.jpg']);

  const { log, photos } = await phone.restart();
  await photos.catchUp();
  expect(await log.read('meals')).toEqual(
    expect.arrayContaining(
      meals.map(({ id, photoId }) => expect.objectContaining({ id, photoKey: `key-${photoId}` })),
    ),
  );
});

test('a photo that the server will never take is not sent again and again', async () => {
  const phone = withPhotos(await aPhone());
  await photograph(phone);
  media.put.mockRejectedValue(new Problem('notAnImage'));
  await expect(phone.photos.catchUp()).rejects.toMatchObject({ kind: 'notAnImage' });
  await phone.photos.catchUp();
  expect(media.put).toHaveBeenCalledTimes(1);
});

test('an edit made during the upload is kept', async () => {
  const phone = withPhotos(await aPhone());
  const meal = await photograph(phone);
  media.put.mockImplementationOnce(() =>
    phone.log.update('meals', meal, { note: 'Half' }).then(() => 'key'),
  );
  await phone.photos.catchUp();
  expect(await phone.log.read('meals')).toMatchObject([{ note: 'Half', photoKey: 'key' }]);
});

test('the photo of a removed record goes once it is too late to undo, over a restart', async () => {
  const { phone, meal } = await anUploadedMeal();
  await phone.log.remove('meals', meal);
  await phone.photos.catchUp();
  expect([phone.kept.size, uploaded.size]).toEqual([1, 1]);

  time += HOUR;
  await (await phone.restart()).photos.catchUp();
  expect([phone.kept.size, uploaded.size]).toEqual([0, 0]);
});

test('undo keeps the photo, even if the record then moves to another day', async () => {
  const { phone, meal } = await anUploadedMeal();
  await phone.log.remove('meals', meal);
  const restored = await phone.log.restore('meals', meal);
  await phone.log.update('meals', restored, { eatenAt: '2027-01-05T12:00:00Z' });
  time += HOUR;
  await phone.photos.catchUp();
  expect([phone.kept.size, uploaded.size]).toEqual([1, 1]);
});

test('a discarded photo leaves the phone at once, and the server when it can', async () => {
  const { photos, kept } = withPhotos(await aPhone());
  const photoId = await photos.keep('blurred.jpg');
  await photos.discard({ photoId, photoKey: await photos.upload(photoId) });
  expect(kept.size).toBe(0);

  media.remove.mockRejectedValueOnce(new Problem('offline'));
  await expect(photos.catchUp()).rejects.toMatchObject({ kind: 'offline' });
  await photos.catchUp();
  expect(uploaded.size).toBe(0);
});

test('another phone fetches a photo once, and drops only its own copy with the record', async () => {
  const send = aServer();
  const { phone, meal } = await anUploadedMeal({ send });
  const other = withPhotos(await aPhone({ send }));
  await phone.sync.run();
  await other.sync.run();
  await other.photos.uriOf(meal);
  expect(await other.photos.uriOf(meal)).toBe('lunch.jpg');
  expect(media.url).toHaveBeenCalledTimes(1);

  await phone.log.remove('meals', meal);
  await phone.sync.run();
  await other.sync.run();
  time += HOUR;
  await other.photos.catchUp();
  expect([other.kept.size, uploaded.size]).toEqual([0, 1]);
});

test('nothing is uploaded once the account has closed', async () => {
  const { photos, close } = withPhotos(await aPhone());
  const uploading = photos.upload(await photos.keep('lunch.jpg'));
  close();
  await expect(uploading).rejects.toMatchObject({ kind: 'signedOut' });
  expect(uploaded.size).toBe(0);
});

test('a synced meal still counts as unsent while its photo is', async () => {
  const phone = withPhotos(
    await aPhone({ send: aServer(), listUnuploaded: () => phone.photos.listUnuploaded() }),
  );
  await photograph(phone);
  await phone.sync.run();
  expect(phone.sync.status.getState().unsent).toBe(1);

  await phone.photos.catchUp();
  await phone.sync.run();
  expect(phone.sync.status.getState().unsent).toBe(0);
});

test('an upload that lands after she gave up on it leaves the server too', async () => {
  const { photos } = withPhotos(await aPhone());
  const photoId = await photos.keep('lunch.jpg');
  await photos.upload(photoId);
  await photos.discard({ photoId });
  await photos.catchUp();
  expect(uploaded.size).toBe(0);
});
