// An answer is kept for a while, so that a repeated request gets it without asking the model again.
import { DAY } from '@demilune/core/dates';
import { accountRef, refuseIfDeleted } from '../platform/account.js';

const answerRef = (db, uid, key) => accountRef(db, uid).collection('aiAnswers').doc(key);

export const keepAnswer = (uid, key, answer, { db, now }) =>
  db.runTransaction(async (transaction) => {
    refuseIfDeleted(await transaction.get(accountRef(db, uid)));
    // A time-to-live policy in firestore.indexes.json removes it after `expireAt`.
    const kept = { json: JSON.stringify(answer), expireAt: new Date(now() + 2 * DAY) };
    transaction.set(answerRef(db, uid, key), kept);
  });

export async function findAnswer(uid, key, { db }) {
  const json = (await answerRef(db, uid, key).get()).get('json');
  return json && JSON.parse(json);
}
