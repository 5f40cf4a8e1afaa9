import { checkRecord } from '@demilune/core/records';

export const recordsRef = (db, uid, collection) =>
  db.collection('users').doc(uid).collection(collection);

/** The record in a document, or undefined: she can write there herself, so it may hold anything. */
export function recordIn(collection, snapshot) {
  const { seq: _, ...fields } = snapshot.data() ?? {};
  return fields.id === snapshot.id ? checkRecord(collection, fields).data : undefined;
}
