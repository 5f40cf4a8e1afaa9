import { callable } from '../platform/callable.js';

export const labelFunctions = (ports) => ({
  analyzeLabel: callable(ports, ports.labelReader.runtime, () => import('./analyzeLabel.js')),
});
