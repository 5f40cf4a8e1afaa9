import { HOUR } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { mealOfThree } from '../testing/history';
import { aPhone, aServer, memoryMedia, NOON, TODAY } from '../testing/phones';

let time;
let uploaded;
let media;

beforeEach(() => {
  time = NOON;
  uploaded = new Map();
  media = memoryMedia(uploaded);
  for (const method of ['put', 'url', 'remove']) jest.spyOn(media, method);
});

const aCameraPhone = (parts) => aPhone({ media, now: () => time, ...parts });

const photograph = async ({ log, photos }, uri = 'lunch.jpg') =>
  log.add('meals', { ...mealOfThree(`${TODAY}T12:00:00Z`), photoId: await photos.keep(uri) });

async function anUploadedMeal(parts) {
  const phone = await aCameraPhone(parts);
  await photograph(phone);
  await phone.photos.catchUp();
  return { phone, meal: (await phone.log.read('meals'))[0] };
}

test('a failed upload holds up no other, and goes through after a restart', async () => {
  const phone = await aCameraPhone();
  const meals = [await photograph(phone), await photograph(phone, 'dinner.jpg')];
  media.put.mockRejectedValueOnce(new Problem('serverTrouble'));
  await expect(phone.photos.catchUp()).rejects.toMatchObject({ kind: 'serverTrouble' });
  expect([...uploaded.values()]).toEqual(['dinner.jpg']);

  const { log, photos } = await phone.restart();
  await photos.catchUp();
  expect(await log.read('meals')).toEqual(
    expect.arrayContaining(
      meals.map(({ id, photoId }) => expect.objectContaining({ id, photoKey: photoId })),
    ),
  );
});

test('each photo of a record is uploaded, and none makes an edit', async () => {
  const { log, photos } = await aCameraPhone();
  const [photoId, another] = [await photos.keep('front.jpg'), await photos.keep('back.jpg')];
  const fields = {
    ...mealOfThree(`${TODAY}T12:00:00Z`),
    photoId,
    morePhotos: [{ photoId: another }],
  };
  const meal = await log.add('meals', fields);
  await photos.catchUp();
  expect(await log.read('meals')).toEqual([
    { ...meal, photoKey: photoId, morePhotos: [{ photoId: another, photoKey: another }] },
  ]);
});

test('a photo that the server will never take is not sent again and again', async () => {
  const phone = await aCameraPhone();
  await photograph(phone);
  media.put.mockRejectedValue(new Problem('notAnImage'));
  await expect(phone.photos.catchUp()).rejects.toMatchObject({ kind: 'notAnImage' });
  await phone.photos.catchUp();
  expect(media.put).toHaveBeenCalledTimes(1);
});

test('an edit made during the upload is kept', async () => {
  const phone = await aCameraPhone();
  const meal = await photograph(phone);
  media.put.mockImplementationOnce(() =>
    phone.log.update('meals', meal, { note: 'Half' }).then(() => 'key'),
  );
  await phone.photos.catchUp();
  expect(await phone.log.read('meals')).toMatchObject([{ note: 'Half', photoKey: 'key' }]);
});

test('the phone’s copy of a removed photo goes once it is too late to undo, over a restart', async () => {
  const { phone, meal } = await anUploadedMeal();
  await phone.log.remove('meals', meal);
  await phone.photos.catchUp();
  expect([phone.keptPhotos.size, uploaded.size]).toEqual([1, 1]);

  time += HOUR;
  await (await phone.restart()).photos.catchUp();
  expect([phone.keptPhotos.size, uploaded.size]).toEqual([0, 1]);
});

test('undo keeps the photo, even if the record then moves to another day', async () => {
  const { phone, meal } = await anUploadedMeal();
  await phone.log.remove('meals', meal);
  const restored = await phone.log.restore('meals', meal);
  await phone.log.update('meals', restored, { eatenAt: '2027-01-05T12:00:00Z' });
  time += HOUR;
  await phone.photos.catchUp();
  expect([phone.keptPhotos.size, uploaded.size]).toEqual([1, 1]);
});

test('a discarded photo leaves the phone at once, and the server when it can', async () => {
  const { photos, keptPhotos } = await aCameraPhone();
  const photoId = await photos.keep('blurred.jpg');
  await photos.discard({ photoId, photoKey: await photos.upload(photoId) });
  expect(keptPhotos.size).toBe(0);

  media.remove.mockRejectedValueOnce(new Problem('offline'));
  await expect(photos.catchUp()).rejects.toMatchObject({ kind: 'offline' });
  await photos.catchUp();
  expect(uploaded.size).toBe(0);
});

test('another phone fetches a photo once, and drops only its own copy with the record', async () => {
  const send = aServer();
  const { phone, meal } = await anUploadedMeal({ send });
  const other = await aCameraPhone({ send });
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
  expect([other.keptPhotos.size, uploaded.size]).toEqual([0, 1]);
});

test('nothing is uploaded once the account has closed', async () => {
  const { photos, close } = await aCameraPhone();
  const uploading = photos.upload(await photos.keep('lunch.jpg'));
  close();
  await expect(uploading).rejects.toMatchObject({ kind: 'signedOut' });
  expect(uploaded.size).toBe(0);
});

test('a synced meal still counts as unsent while its photo is', async () => {
  const phone = await aCameraPhone({ send: aServer() });
  await photograph(phone);
  await phone.sync.run();
  expect(phone.sync.status.getState().unsent).toBe(1);

  await phone.photos.catchUp();
  await phone.sync.run();
  expect(phone.sync.status.getState().unsent).toBe(0);
});

test('an upload that lands after she gave up on it leaves the server too', async () => {
  const { photos } = await aCameraPhone();
  const photoId = await photos.keep('lunch.jpg');
  await photos.upload(photoId);
  await photos.discard({ photoId });
  await photos.catchUp();
  expect(uploaded.size).toBe(0);
});
