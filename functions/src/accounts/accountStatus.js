import { z } from 'zod';
import { isDeleted } from './users.js';

export { SIGNED_OUT_RATE as rate } from './guards.js';

// Open, because a deleted account has no token. Uids are random, and an existing account gets the
// same answer as an unknown one.
export const open = true;
export const maxBytes = 256;
export const input = z.object({ uid: z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/) });

export const handle = async ({ input: { uid } }, ports) => ({
  deleted: await isDeleted(uid, ports),
});
