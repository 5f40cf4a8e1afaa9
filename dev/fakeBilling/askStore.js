import { Problem } from '@demilune/core/problems';
import { STAND_INS_URL } from '../addresses.js';

/** One request to the test store, failing with the Problems that an adapter would. */
export async function askStore(method, path, body) {
  const response = await fetch(`${STAND_INS_URL}/store${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  }).catch((cause) => {
    throw new Problem('storeUnavailable', {}, { cause });
  });
  if (response.ok) return response.json();
  throw new Problem(response.status === 400 ? (await response.json()).kind : 'storeUnavailable');
}

/** Sets the store's switches for one account, if any are given, and gives them with what she owns. */
export const setStore = (uid, positions = {}) => askStore('PUT', `/phones/${uid}`, positions);

/** Resolves once the app's server has heard of it. */
export const fireStoreEvent = (uid, event) => askStore('POST', `/phones/${uid}/events`, { event });
