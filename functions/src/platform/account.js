import { Problem } from '@demilune/core/problems';

/** The server's own document for an account: its sync counters, or the mark that it is deleted. */
export const accountRef = (db, uid) => db.collection('accounts').doc(uid);

/** A deleted account's token works for another hour, so every write checks the mark first. */
export function refuseIfDeleted(accountSnapshot) {
  if (accountSnapshot.get('deletedAt')) throw new Problem('accountDeleted');
}
