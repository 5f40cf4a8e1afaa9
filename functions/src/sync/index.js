import { callable } from '../platform/callable.js';

export const syncFunctions = (ports) => ({
  syncLogs: callable(ports, {}, () => import('./syncLogs.js')),
});
