import { callable } from '../platform/callable.js';

export const panelFunctions = (ports) => ({
  analyzePanel: callable(ports, ports.labelReader.runtime, () => import('./analyzePanel.js')),
});
