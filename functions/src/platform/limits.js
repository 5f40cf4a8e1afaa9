import { Problem } from '@demilune/core/problems';
import { RateLimiterMemory } from 'rate-limiter-flexible';

const DEFAULT_RATE = { calls: 60, seconds: 60 };
const DEFAULT_MAX_BYTES = 1024 * 1024;

const limiters = new WeakMap();

/**
 * Counts in this instance's memory, so a flood is turned away without touching the database.
 * Whatever costs money (the model, stored photos, e-mail) also has a count in Firestore.
 */
export async function enforceRateLimit(operation, who) {
  if (!limiters.has(operation)) {
    const { calls, seconds } = operation.rate ?? DEFAULT_RATE;
    limiters.set(operation, new RateLimiterMemory({ points: calls, duration: seconds }));
  }
  await limiters
    .get(operation)
    .consume(who)
    .catch(({ msBeforeNext }) => {
      throw new Problem('tooManyRequests', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    });
}

export function enforceSizeLimit({ maxBytes = DEFAULT_MAX_BYTES }, data) {
  if (Buffer.byteLength(JSON.stringify(data ?? null)) > maxBytes) throw new Problem('tooLarge');
}
