import { callable } from '../platform/callable.js';

export const syncFunctions = (ports) => ({
  // An instance takes 80 calls at once, and each may hold several copies of a 1 MB page.
  syncLogs: callable(ports, { memory: '1GiB' }, () => import('./syncLogs.js')),
});
