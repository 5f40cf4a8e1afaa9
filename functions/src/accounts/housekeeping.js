import { removeUnusedPhotos } from '../media/removeUnusedPhotos.js';
import { finishAll, sweepDeletedAccounts } from './deletion.js';

const SHORT_LIVED = ['signInCodes', 'signInCallers', 'passkeyChallenges'];
const PAGE_SIZE = 400;

async function discardOld(name, { db, now }) {
  const old = db.collection(name).where('discardAt', '<=', now()).select().limit(PAGE_SIZE);
  // In a transaction, so that a code which has just been sent anew is not thrown out with the old.
  const discardPage = () =>
    db.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(old);
      for (const { ref } of docs) transaction.delete(ref);
      return docs.length;
    });
  while ((await discardPage()) === PAGE_SIZE);
}

export const runHousekeeping = (ports) =>
  finishAll([
    sweepDeletedAccounts(ports),
    removeUnusedPhotos(ports),
    ...SHORT_LIVED.map((name) => discardOld(name, ports)),
  ]);
