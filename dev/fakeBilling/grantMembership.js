import { DAY } from '@demilune/core/dates';

export const grantMembership = (uid, { db, now }) =>
  db.doc(`entitlements/${uid}`).set({ plan: 'month', expiresAt: now() + 30 * DAY });
