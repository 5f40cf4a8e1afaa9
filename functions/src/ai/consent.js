import { agreesToAi } from '@demilune/core/membership';
import { Problem } from '@demilune/core/problems';
import { readProfileField } from '../sync/readProfileField.js';

/** Read from her synced profile, so that withdrawing on one phone stops every other. */
export async function requireConsent(uid, { db, model }) {
  const [aiConsent, aiProvider] = await Promise.all(
    ['aiConsent', 'aiProvider'].map((field) => readProfileField(db, uid, field)),
  );
  if (!agreesToAi({ aiConsent, aiProvider }, model.provider)) throw new Problem('noConsent');
}
