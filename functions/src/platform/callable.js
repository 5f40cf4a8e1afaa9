import { isProblem, Problem } from '@demilune/core/problems';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { enforceRateLimit, enforceSizeLimit } from './limits.js';

/**
 * Runs one operation: `{ input, handle, open?, rate?, maxBytes? }`. `input` is the zod schema of
 * what it takes, `handle({ input, uid, caller, receivedAt }, ports)` does the work, and `open` lets
 * the signed-out in. `rate` is `{ calls, seconds }` for each account, or each signed-out caller.
 */
export async function perform(operation, { data, uid, caller, receivedAt = Date.now() }, ports) {
  if (!uid && !operation.open) throw new Problem('signedOut');
  await enforceRateLimit(operation, uid ?? caller);
  enforceSizeLimit(operation, data);
  const input = operation.input.safeParse(data);
  if (!input.success)
    throw new Problem('badRequest', { field: input.error.issues[0].path.join('.') });
  return operation.handle({ input: input.data, uid, caller, receivedAt }, ports);
}

// Google's front end adds the caller's address last; whatever precedes it, the caller wrote.
export const callerOf = (request) =>
  request.get('X-Forwarded-For')?.split(',').at(-1).trim() ?? 'local';

/** A callable function. Its module loads at the first call, so no function pays for another's. */
export const callable = (ports, options, loadOperation) =>
  onCall(options, async ({ data, auth, rawRequest }) => {
    try {
      const request = {
        data,
        uid: auth?.uid,
        caller: callerOf(rawRequest),
        receivedAt: Date.now(),
      };
      return await perform(await loadOperation(), request, ports);
    } catch (error) {
      if (!isProblem(error)) throw error;
      throw new HttpsError('failed-precondition', error.kind, {
        kind: error.kind,
        details: error.details,
      });
    }
  });
