import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** The ports that are the same in every entry: the database, the accounts and the clock. */
export function firebasePorts() {
  const app = initializeApp();
  return { db: getFirestore(app), auth: getAuth(app), now: Date.now };
}
