import { TEST_AI_PROVIDER } from '@demilune/core/testing';
import { configuredModel } from '@demilune/functions/src/ai/configuredModel.js';
import { STAND_INS_URL } from '../addresses.js';

const modelFor = (uid) =>
  configuredModel({ AI_BASE_URL: `${STAND_INS_URL}/model/${uid}`, AI_MODEL: 'stand-in' });

/** The real client, at an address that names the account so that her switches apply. */
export const standInModel = {
  secrets: [],
  isSet: true,
  provider: TEST_AI_PROVIDER,
  ask: (question, { uid, signal }) => modelFor(uid).ask(question, { signal }),
};
