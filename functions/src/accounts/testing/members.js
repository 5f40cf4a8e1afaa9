import { randomUUID } from 'node:crypto';
import { createMember } from '../../../../dev/logins/createMember.js';
import { sampleHistory } from '../../../../dev/logins/history.js';
import * as putPhoto from '../../media/putPhoto.js';
import { perform } from '../../platform/callable.js';
import { db } from '../../testing/index.js';
import { aJpeg } from '../../testing/photos.js';
import { addPasskey, anAuthenticator } from './authenticator.js';
import { anAddress } from './index.js';

export async function upload(uid, ports) {
  const data = { photoId: randomUUID(), jpeg: (await aJpeg()).toString('base64') };
  return (await perform(putPhoto, { uid, data }, ports)).photoKey;
}

export async function aMemberWithEverything(visitor) {
  const email = anAddress();
  const records = sampleHistory({ days: 1, now: Date.now() });
  const uid = await createMember({ email, records, subscriber: true }, visitor.ports);
  await Promise.all([
    upload(uid, visitor.ports),
    addPasskey(visitor, uid, anAuthenticator()),
    db.collection('aiUsage').doc(uid).set({ count: 2 }),
  ]);
  return { uid, email };
}
