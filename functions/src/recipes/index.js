import { callable } from '../platform/callable.js';

export const recipeFunctions = (ports) => ({
  fridgeRecipe: callable(
    ports,
    { secrets: ports.model.secrets, memory: '512MiB' },
    () => import('./fridgeRecipe.js'),
  ),
});
