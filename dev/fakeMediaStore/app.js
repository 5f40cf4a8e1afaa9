import { loadFirebase } from '@/services/firebase';
import { createMediaStore } from '@/services/media/createMediaStore';
import { readBase64 } from '@/services/media/readBase64';
import { callFolder } from './callFolder.js';

async function call(name, data) {
  const { auth } = await loadFirebase();
  return callFolder(name, data, () => auth.currentUser?.getIdToken());
}

export const fakeMediaStore = createMediaStore({ call, readBase64 });
