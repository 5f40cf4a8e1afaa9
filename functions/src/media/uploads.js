/**
 * Each stored photo has a note in `uploads`: its `bytes`, and until housekeeping has seen that a
 * record shows it, when it came (`at`). `usage/photos` holds her total and her last day's uploads,
 * which no removal gives back. A note in `releases` has housekeeping look at a photo again.
 */
import { DAY } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { QUOTA } from '@demilune/core/sync';

export const MAX_UPLOADS_PER_DAY = 200;

function withUsage(account, photoKey, work) {
  const usageRef = account.collection('usage').doc('photos');
  const noteRef = account.collection('uploads').doc(photoKey);
  return account.firestore.runTransaction(async (transaction) => {
    const [usage, note] = await transaction.getAll(usageRef, noteRef);
    const after = work({ bytes: 0, times: [], ...usage.data() }, note.get('bytes') ?? 0);
    if (after.usage) transaction.set(usageRef, after.usage);
    if (after.note) transaction.set(noteRef, after.note);
    else transaction.delete(noteRef);
  });
}

/** Counts a photo against her limits, once however often it is sent, or throws the one it passes. */
export const countUpload = (account, photoKey, { at, bytes, isImported }) =>
  withUsage(account, photoKey, (usage, bytesCounted) => {
    const times = usage.times.filter((time) => time > at - DAY);
    if (!bytesCounted && !isImported && times.push(at) > MAX_UPLOADS_PER_DAY)
      throw new Problem('tooManyPhotos', { max: MAX_UPLOADS_PER_DAY });
    const growth = Math.max(bytes - bytesCounted, 0);
    if (usage.bytes + growth > QUOTA.photoBytes) throw new Problem('photosFull');
    return {
      usage: { bytes: usage.bytes + growth, times },
      note: { at, bytes: bytesCounted + growth },
    };
  });

export const countRemoval = (account, photoKey) =>
  withUsage(account, photoKey, (usage, bytesCounted) => ({
    usage: bytesCounted > 0 && { ...usage, bytes: usage.bytes - bytesCounted },
  }));

export const noteRelease = (transaction, account, photoKey, at) =>
  transaction.set(account.collection('releases').doc(photoKey), { at });
