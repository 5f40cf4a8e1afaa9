// An answer is kept until her phone says that it has it, so that no use is ever spent for nothing.
import { Problem } from '@demilune/core/problems';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { accountRef } from '../platform/account.js';
import { usageRef } from './allowance.js';

export const answerRef = (db, uid, requestId) =>
  accountRef(db, uid).collection('aiAnswers').doc(requestId);

export const answerIn = (snapshot) => JSON.parse(snapshot.get('json'));

/** Stores the answer and marks its use as settled, both or neither. */
export const storeAnswer = (uid, { requestId, key }, answer, { db }) =>
  db
    .batch()
    .update(usageRef(db, uid), `pending.${key}`, FieldValue.delete())
    .set(answerRef(db, uid, requestId), { key, json: JSON.stringify(answer) })
    .commit()
    .catch((error) => {
      // Only the deletion of her account removes the tally.
      throw error.code === GrpcStatus.NOT_FOUND ? new Problem('accountDeleted') : error;
    });
