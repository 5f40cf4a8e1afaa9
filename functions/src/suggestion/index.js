import { callable } from '../platform/callable.js';

export const suggestionFunctions = (ports) => ({
  suggestion: callable(ports, { secrets: ports.model.secrets }, () => import('./suggestion.js')),
});
