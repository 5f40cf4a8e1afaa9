import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { STAND_INS_URL } from '../addresses.js';
import { callStandIns } from '../callStandIns.js';
import { tryModel } from './tryModel.js';

async function lineFor(model, path = 'model') {
  const account = randomUUID();
  await callStandIns('PUT', `/switches/${account}`, { model });
  return tryModel({ AI_BASE_URL: `${STAND_INS_URL}/${path}/${account}`, AI_MODEL: 'seer' });
}

test('one line says whether the model works, or why not', async () => {
  assert.match(await lineFor('working'), /^The model works\..*seer saw: Grilled salmon/);
  assert.match(await lineFor('noFood'), /does not work\..*may not see images/);
  assert.match(await lineFor('invalid'), /does not work\..*not JSON/);
  assert.match(await lineFor('working', 'elsewhere'), /does not work\. AI_BASE_URL/);
  assert.match(await tryModel({ AI_MODEL: 'seer' }), /AI_BASE_URL is missing/);
  assert.match(await tryModel({}), /^No model is set/);
});
