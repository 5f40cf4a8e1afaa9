import { callable } from '../platform/callable.js';

export const aiFunctions = (ports) => ({
  aiAnswers: callable(ports, {}, () => import('./aiAnswers.js')),
});
