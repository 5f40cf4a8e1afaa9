import { FORMAT_VERSION } from '@demilune/core/records';
import { PUSH_LIMITS, takeWithin } from '@demilune/core/sync';
import { handle as syncLogs } from '@demilune/functions/src/sync/syncLogs.js';
import { grantMembership } from '../fakeBilling/grantMembership.js';

/** Makes an account on the emulators. Her `records` go in as a phone would send them. */
export async function createMember({ email, records = {}, subscriber }, firebase) {
  const { uid } = await firebase.auth.createUser({ email, emailVerified: true });
  const waiting = Object.entries(records).flatMap(([collection, list]) =>
    list.map((record) => ({ collection, record })),
  );
  let cursor = {};
  while (waiting.length > 0) {
    const push = waiting.splice(0, takeWithin(waiting, PUSH_LIMITS).length);
    const page = await syncLogs(
      { uid, input: { format: FORMAT_VERSION, account: uid, cursor, push } },
      firebase,
    );
    if (page.refused.length > 0) throw new Error(`Refused: ${JSON.stringify(page.refused)}`);
    ({ cursor } = page);
  }
  if (subscriber) await grantMembership(uid, firebase);
  return uid;
}
