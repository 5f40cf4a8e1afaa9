import { createFunctions } from '@demilune/functions/src/createFunctions.js';
import { devPorts } from './ports.js';

export const {
  accountStatus,
  aiAnswers,
  analyzeLabel,
  analyzeMeal,
  analyzeMealText,
  analyzePanel,
  confirmPurchase,
  deleteAccount,
  fridgeRecipe,
  getPhoto,
  housekeeping,
  lookupNutrition,
  membership,
  passkeys,
  passkeySignIn,
  putPhoto,
  removePhoto,
  requestCode,
  signInMethods,
  storeEvents,
  suggestion,
  syncLogs,
  verifyCode,
} = createFunctions(devPorts());
