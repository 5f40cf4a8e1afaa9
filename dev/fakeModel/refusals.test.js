import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askModel } from '@demilune/functions/src/ai/modelClient.js';
import { z } from 'zod';
import { refusalOf } from './refusals.js';

const schema = z.object({
  text: z.string().trim().max(6000),
  rows: z.array(z.object({ figure: z.int().min(0).nullable(), unit: z.literal('g') })).max(40),
  sure: z.boolean().optional(),
});

async function requestOfClient(t) {
  const { mock } = t.mock.method(
    globalThis,
    'fetch',
    async () => new Response('', { status: 401 }),
  );
  const question = {
    name: 'panel',
    instructions: 'Read.',
    schema,
    photo: Buffer.from('/9j/', 'base64'),
  };
  const settings = { baseUrl: 'http://127.0.0.1/v1', modelName: 'seer' };
  await assert.rejects(askModel(settings, question, new AbortController().signal));
  return JSON.parse(mock.calls[0].arguments[1].body);
}

test('the client makes a request that every server takes, even of a schema full of bounds', async (t) => {
  assert.equal(refusalOf(await requestOfClient(t)), undefined);
});

test('the stand-in refuses what a real server would', async (t) => {
  const sound = await requestOfClient(t);
  const schemaIn = (body) => body.response_format.json_schema.schema;
  for (const [spoil, reason] of [
    [(body) => (body.max_tokens = 4096), /max_tokens/],
    [(body) => (body.temperature = 0), /temperature/],
    [(body) => (body.messages[0].content = 'Fit the schema.'), /the prompt must/],
    [(body) => (schemaIn(body).properties.rows.maxItems = 40), /maxItems/],
    [(body) => (schemaIn(body).properties.text.maxLength = 6000), /maxLength/],
    [(body) => schemaIn(body).required.pop(), /every field required/],
  ]) {
    const body = structuredClone(sound);
    spoil(body);
    assert.match(refusalOf(body), reason);
  }
});
