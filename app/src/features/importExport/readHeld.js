import { Problem } from '@demilune/core/problems';
import { log, useSyncStatus } from '@/storage';
import { readCollection } from './readCollection';

/** All of a collection of the open log. Reading is what finds damage, so that is checked after it. */
export async function readHeld(collection, onProgress) {
  const held = await readCollection(log, collection, onProgress);
  if (useSyncStatus.getState().restoring !== null) throw new Problem('stillRestoring');
  return held;
}
