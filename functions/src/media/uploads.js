// Each upload leaves a note, `{ at }`. The notes are both the count for her daily cap and the list
// that housekeeping goes through.
import { DAY } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { refuseIfDeleted } from '../platform/account.js';

export const MAX_UPLOADS_A_DAY = 200;

const notesOf = (account) => account.collection('uploads');

export async function noteUpload(account, photoKey, at) {
  // Counted outside the transaction, where it would make uploads that overlap wait on each other.
  const recent = await notesOf(account)
    .where('at', '>', at - DAY)
    .count()
    .get();
  if (recent.data().count >= MAX_UPLOADS_A_DAY) throw new Problem('tooManyRequests');
  await account.firestore.runTransaction(async (transaction) => {
    refuseIfDeleted(await transaction.get(account));
    transaction.set(notesOf(account).doc(photoKey), { at });
  });
}

/**
 * Has housekeeping look again at a photo that its record has let go, in case her phone never
 * removes it. The note is dated a day back, which keeps it out of the cap.
 */
export const noteRelease = (transaction, account, photoKey, at) =>
  transaction.set(notesOf(account).doc(photoKey), { at: at - DAY });
