import { currentSettings } from '@demilune/core/profile';
import { recordIn, recordsRef } from './stored.js';

/** One field of her profile as it now stands. Only the changes that set it are read. */
export async function readProfileField(db, uid, field) {
  const { docs } = await recordsRef(db, uid, 'changes').orderBy(`profile.${field}`).get();
  return currentSettings(docs.flatMap((doc) => recordIn('changes', doc) ?? [])).profile[field];
}
