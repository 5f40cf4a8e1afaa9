import { accountFunctions } from './accounts/index.js';
import { aiFunctions } from './ai/index.js';
import { labelFunctions } from './labels/index.js';
import { mealFunctions } from './meals/index.js';
import { mediaFunctions } from './media/index.js';
import { membershipFunctions } from './membership/index.js';
import { panelFunctions } from './panels/index.js';
import { recipeFunctions } from './recipes/index.js';
import { suggestionFunctions } from './suggestion/index.js';
import { syncFunctions } from './sync/index.js';

/** Every Cloud Function, working through the ports that an entry hands in. */
export const createFunctions = (ports) => ({
  ...accountFunctions(ports),
  ...aiFunctions(ports),
  ...labelFunctions(ports),
  ...mealFunctions(ports),
  ...mediaFunctions(ports),
  ...membershipFunctions(ports),
  ...panelFunctions(ports),
  ...recipeFunctions(ports),
  ...suggestionFunctions(ports),
  ...syncFunctions(ports),
});
