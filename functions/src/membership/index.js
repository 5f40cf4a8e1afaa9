import { onRequest } from 'firebase-functions/v2/https';
import { callable } from '../platform/callable.js';

export function membershipFunctions(ports) {
  const { secrets } = ports.receipts;
  return {
    membership: callable(ports, { secrets }, () => import('./membership.js')),
    confirmPurchase: callable(ports, { secrets }, () => import('./confirmPurchase.js')),
    storeEvents: onRequest({ secrets }, async (request, response) => {
      const { handleStoreEvent } = await import('./storeEvents.js');
      await handleStoreEvent(request, response, ports);
    }),
  };
}
