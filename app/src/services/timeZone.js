import { MINUTE } from '@demilune/core/dates';

// Twice the 32 spans of time that Hermes keeps an offset for (kCacheSize in its DateCache.h).
const LOOKUPS = 64;

/**
 * Puts `Date` in the phone's present zone. Hermes caches offsets and is never told of a flight: it
 * asks the system again only about a time that it does not hold. So this crowds out all that it
 * holds with times from 1970 on, and ends at the present, where it sees the new zone.
 */
export function rereadTimeZone() {
  const now = Date.now();
  for (let step = 1; step <= LOOKUPS; step++) new Date((now * step) / LOOKUPS).getTimezoneOffset();
}

/** After landing, the phone may find its zone while the app is open. */
export const pollTimeZone = () => setInterval(rereadTimeZone, MINUTE);
