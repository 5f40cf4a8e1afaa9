import { Problem } from '@demilune/core/problems';
import { RateLimiterMemory } from 'rate-limiter-flexible';

const USUAL_RATE = { calls: 60, seconds: 60 };
const USUAL_MAX_BYTES = 1024 * 1024;

const limiters = new WeakMap();

/**
 * Counts in this instance's memory, so a flood is turned away without touching the database.
 * Whatever costs money (the model, stored photos, e-mail) also has a count in Firestore.
 */
export async function refuseIfTooOften(operation, who) {
  if (!limiters.has(operation)) {
    const { calls, seconds } = operation.rate ?? USUAL_RATE;
    limiters.set(operation, new RateLimiterMemory({ points: calls, duration: seconds }));
  }
  await limiters
    .get(operation)
    .consume(who)
    .catch(({ msBeforeNext }) => {
      throw new Problem('tooManyRequests', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    });
}

export function refuseIfTooLarge({ maxBytes = USUAL_MAX_BYTES }, data) {
  if (Buffer.byteLength(JSON.stringify(data ?? null)) > maxBytes) throw new Problem('tooLarge');
}
