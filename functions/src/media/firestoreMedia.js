import { accountRef } from '../platform/account.js';

/** The server half of MediaStore: each photo is one document that no rule lets a phone read. */
export function firestoreMedia(db) {
  const photosOf = (uid) => accountRef(db, uid).collection('photos');
  return {
    write: (uid, key, jpeg) => photosOf(uid).doc(key).set({ jpeg }),
    read: async (uid, key) => (await photosOf(uid).doc(key).get()).get('jpeg'),
    remove: (uid, key) => photosOf(uid).doc(key).delete(),
    removeAll: (uid) => db.recursiveDelete(photosOf(uid)),
  };
}
