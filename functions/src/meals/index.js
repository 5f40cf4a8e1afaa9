import { callable } from '../platform/callable.js';

export const mealFunctions = (ports) => ({
  analyzeMeal: callable(
    ports,
    // Each waiting call holds a few copies of its photo.
    { secrets: ports.model.secrets, memory: '1GiB' },
    () => import('./analyzeMeal.js'),
  ),
  analyzeMealText: callable(
    ports,
    { secrets: ports.model.secrets, memory: '512MiB' },
    () => import('./analyzeMealText.js'),
  ),
  lookupNutrition: callable(ports, { memory: '512MiB' }, () => import('./lookupNutrition.js')),
});
