// What every MediaStore must do, tried on production's and on the stand-in.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createMediaStore } from '@demilune/app/src/services/media/createMediaStore.js';
import { MAX_PHOTO_BYTES } from '@demilune/core/input';
import { perform } from '@demilune/functions/src/platform/callable.js';
import {
  markDeleted,
  signedIn,
  switches,
  testPorts,
} from '@demilune/functions/src/testing/index.js';
import { aJpeg, aPicture } from '@demilune/functions/src/testing/photos.js';
import { callFolder } from './callFolder.js';
import { folderMedia } from './server.js';

const production = {
  server: testPorts().media,
  async call(name, data, { uid }) {
    const operation = await import(`@demilune/functions/src/media/${name}.js`);
    return perform(operation, { uid, data }, testPorts());
  },
};

const standIn = {
  server: folderMedia(process.env.DEMILUNE_DATA),
  call: (name, data, { idToken }) => callFolder(name, data, () => idToken),
};

const uriOf = (bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`;

function phoneOf(store, account) {
  const media = createMediaStore({
    call: (name, data) => store.call(name, data, account),
    readBase64: (uri) => uri.split(',')[1],
  });
  return {
    ...media,
    uid: account.uid,
    upload: (bytes, photoId = 'lunch') => media.put(uriOf(bytes), { photoId }),
  };
}

const jpeg = await aJpeg();
const paddedTo = (length) => Buffer.concat([jpeg], length);

for (const [name, store] of Object.entries({ production, standIn })) {
  const aPhone = async () => phoneOf(store, await signedIn());

  describe(`MediaStore: ${name}`, { concurrency: true }, () => {
    test('both halves see the largest photo allowed, until it is removed', async () => {
      const [her, photo] = [await aPhone(), paddedTo(MAX_PHOTO_BYTES)];
      const key = await her.upload(photo);
      assert.equal(await her.upload(photo), key);
      assert.equal(await her.url(key), uriOf(photo));
      assert.deepEqual(await store.server.read(her.uid, key), photo);

      await her.remove(key);
      await her.remove(key);
      await assert.rejects(her.url(key), { kind: 'photoMissing' });
      assert.equal(await store.server.read(her.uid, key), undefined);
    });

    test('another account can neither see, replace nor remove it', async () => {
      const [her, other] = [await aPhone(), await aPhone()];
      const key = await her.upload(jpeg);
      await assert.rejects(other.url(key), { kind: 'photoMissing' });
      await assert.rejects(other.url(`../${her.uid}/${key}`), { kind: 'badRequest' });
      await other.remove(await other.upload(await aJpeg(8, 8), key));
      await store.server.removeAll(other.uid);
      assert.equal(await her.url(key), uriOf(jpeg));
    });

    test('removing all leaves none of hers', async () => {
      const her = await aPhone();
      const keys = [await her.upload(jpeg, 'lunch'), await her.upload(jpeg, 'dinner')];
      await store.server.removeAll(her.uid);
      for (const key of keys) await assert.rejects(her.url(key), { kind: 'photoMissing' });
    });

    test('what is no JPEG, or too large, is refused by name', async () => {
      const her = await aPhone();
      for (const bytes of [
        Buffer.from('Dear diary'),
        Buffer.alloc(0),
        (await aJpeg(800, 600)).subarray(0, 1000),
        await aPicture().png().toBuffer(),
      ])
        await assert.rejects(her.upload(bytes), { kind: 'notAnImage' });
      for (const bytes of [paddedTo(MAX_PHOTO_BYTES + 1), paddedTo(3e6), await aJpeg(8000, 60)])
        await assert.rejects(her.upload(bytes), { kind: 'tooLarge' });
    });

    test('the signed-out and a deleted account are refused', async () => {
      await assert.rejects(phoneOf(store, {}).upload(jpeg), { kind: 'signedOut' });
      const her = await aPhone();
      const key = await her.upload(jpeg);
      await assert.rejects(phoneOf(store, {}).url(key), { kind: 'signedOut' });
      await markDeleted(her.uid);
      await assert.rejects(her.url(key), { kind: 'accountDeleted' });
      await assert.rejects(her.upload(jpeg, 'dinner'), { kind: 'accountDeleted' });
    });
  });
}

test('the stand-in fails on demand, for one account alone', async () => {
  const [her, other] = [phoneOf(standIn, await signedIn()), phoneOf(standIn, await signedIn())];
  await switches(her.uid, { media: 'failing' });
  await assert.rejects(her.upload(jpeg), { kind: 'serverTrouble' });
  assert.equal(await other.upload(jpeg), 'lunch');
  assert.equal((await switches(her.uid)).uploads, 1);
});
