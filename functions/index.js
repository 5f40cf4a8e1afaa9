import { setGlobalOptions } from 'firebase-functions/v2/options';
import { configuredSignIn } from './src/accounts/configuredSignIn.js';
import { configuredModel } from './src/ai/configuredModel.js';
import { createFunctions } from './src/createFunctions.js';
import { labelReaderFor } from './src/labels/labelReader.js';
import { firestoreMedia } from './src/media/firestoreMedia.js';
import { noReceipts } from './src/membership/noReceipts.js';
import { firebasePorts } from './src/platform/firebasePorts.js';

// A ceiling on the bill. A new project may allow a function only 10 CPUs, and the OCR takes 2 each.
setGlobalOptions({ maxInstances: 5 });

const firebase = firebasePorts();
const model = configuredModel(process.env);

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
} = createFunctions({
  ...firebase,
  model,
  labelReader: labelReaderFor(model),
  media: firestoreMedia(firebase.db),
  signIn: configuredSignIn(),
  receipts: noReceipts,
});
