import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { perform } from './callable.js';

const echo = (fields) => ({
  input: z.object({ word: z.string() }),
  handle: ({ input }) => input,
  ...fields,
});
const data = { word: 'hello' };

test('only an open operation lets the signed-out in', async () => {
  await assert.rejects(perform(echo(), { data }), { kind: 'signedOut' });
  assert.deepEqual(await perform(echo({ open: true }), { data }), data);
});

test('bad input is refused by field, and unknown fields never reach the operation', async () => {
  await assert.rejects(perform(echo(), { uid: 'ana', data: { word: 7 } }), {
    kind: 'badRequest',
    details: { field: 'word' },
  });
  await assert.rejects(perform(echo(), { uid: 'ana' }), { kind: 'badRequest' });
  assert.deepEqual(await perform(echo(), { uid: 'ana', data: { ...data, role: 'admin' } }), data);
});

test('size is counted in bytes', async () => {
  const call = (word) => perform(echo({ maxBytes: 20 }), { uid: 'ana', data: { word } });
  assert.deepEqual(await call('tofu'), { word: 'tofu' });
  await assert.rejects(call('麻婆豆腐'), { kind: 'tooLarge' });
});

test('the rate is kept for each account, and for each signed-out caller', async () => {
  const operation = echo({ open: true, rate: { calls: 2, seconds: 60 } });
  for (const who of [
    { uid: 'ana' },
    { uid: 'bea' },
    { caller: '192.0.2.1' },
    { caller: '192.0.2.2' },
  ]) {
    const call = () => perform(operation, { ...who, data });
    await call();
    await call();
    const { kind, details } = await call().catch((error) => error);
    assert.equal(kind, 'tooManyRequests');
    assert(details.retryAfterSeconds > 0 && details.retryAfterSeconds <= 60);
  }
});
