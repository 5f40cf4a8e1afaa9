import { isProblem } from '@demilune/core/problems';
import { z } from 'zod';
import { callerOf, perform } from '../platform/callable.js';
import { recordSubscription } from './subscriptions.js';

// A store sends an event again until it is answered with success.
const STATUS_BY_KIND = { tooLarge: 413, tooManyRequests: 429, storeUnavailable: 503 };

const processEvent = {
  // A store has no ID token. The receipt port checks its signature instead.
  open: true,
  rate: { calls: 1200, seconds: 60 },
  maxBytes: 128 * 1024,
  input: z.object({ body: z.string().min(1), authorization: z.string().optional() }),
  async handle({ input }, ports) {
    const subscription = await ports.receipts.readEvent(input);
    if (subscription) await recordSubscription(subscription, {}, ports);
  },
};

/** The address to which a store posts renewals, cancellations, refunds and the like. */
export async function handleStoreEvent(request, response, ports) {
  if (request.method !== 'POST') return response.set('Allow', 'POST').sendStatus(405);
  const data = { body: request.rawBody?.toString(), authorization: request.get('Authorization') };
  try {
    await perform(processEvent, { data, caller: callerOf(request) }, ports);
    return response.sendStatus(204);
  } catch (error) {
    if (!isProblem(error)) throw error;
    return response.status(STATUS_BY_KIND[error.kind] ?? 400).json({ kind: error.kind });
  }
}
