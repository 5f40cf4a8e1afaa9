import { isProblem, Problem } from '@demilune/core/problems';
import { HttpsError, onCall } from 'firebase-functions/v2/https';

/**
 * Runs one operation: `{ input, handle, open? }`. `input` is the zod schema of what it takes,
 * `handle({ input, uid, caller }, ports)` does the work, and `open` lets the signed-out in.
 */
export async function perform(operation, { data, uid, caller }, ports) {
  if (!uid && !operation.open) throw new Problem('signedOut');
  const input = operation.input.safeParse(data);
  if (!input.success)
    throw new Problem('badRequest', { field: input.error.issues[0].path.join('.') });
  return operation.handle({ input: input.data, uid, caller }, ports);
}

/** A callable function. Its module loads at the first call, so no function pays for another's. */
export const callable = (ports, options, loadOperation) =>
  onCall(options, async ({ data, auth, rawRequest }) => {
    try {
      const request = { data, uid: auth?.uid, caller: rawRequest.ip };
      return await perform(await loadOperation(), request, ports);
    } catch (error) {
      if (!isProblem(error)) throw error;
      throw new HttpsError('failed-precondition', error.kind, {
        kind: error.kind,
        details: error.details,
      });
    }
  });
