import assert from 'node:assert/strict';
import { test } from 'node:test';
import { InferenceSession } from 'onnxruntime-node';
import { models } from './models.js';

test('loads again after a failed load, and keeps a good one', async (t) => {
  const create = t.mock.method(InferenceSession, 'create', () =>
    Promise.reject(new Error('No memory')),
  );
  await assert.rejects(models(), /No memory/);

  create.mock.mockImplementation(async () => ({}));
  assert.equal(await models(), await models());
});
