import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { after, it } from 'node:test';
import express from 'express';
import { decodeJwt } from 'jose';
import { HOST } from '../addresses.js';
import { providerRoutes } from './provider.js';

const server = express().use(providerRoutes()).listen(0, HOST);
await once(server, 'listening');
after(() => server.close());

const VERIFIER = 'known-only-to-the-app';
const APP = { client_id: 'demilune-dev', redirect_uri: 'http://localhost:8081' };

const post = (path, fields) =>
  fetch(`http://${HOST}:${server.address().port}${path}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });

function authorize(overrides) {
  const code_challenge = createHash('sha256').update(VERIFIER).digest('base64url');
  const query = {
    ...APP,
    state: 'kept',
    code_challenge,
    code_challenge_method: 'S256',
    ...overrides,
  };
  return post(`/authorize?${new URLSearchParams(query)}`, { email: 'Ana@example.com' });
}

const aCode = async () =>
  new URL((await authorize()).headers.get('Location')).searchParams.get('code');
const exchange = async (code, code_verifier) =>
  (await post('/token', { ...APP, code, code_verifier })).json();

it('exchanges a code once, and only with its verifier', async () => {
  const code = await aCode();
  assert.equal(decodeJwt((await exchange(code, VERIFIER)).id_token).email, 'ana@example.com');
  assert.deepEqual(await exchange(code, VERIFIER), { error: 'invalid_grant' });
  assert.deepEqual(await exchange(await aCode(), 'a guess'), { error: 'invalid_grant' });
});

it('refuses a request without PKCE, or one that leads away from the app', async () => {
  assert.equal((await authorize({ code_challenge_method: 'plain' })).status, 400);
  assert.equal((await authorize({ redirect_uri: 'https://elsewhere.test' })).status, 400);
});
