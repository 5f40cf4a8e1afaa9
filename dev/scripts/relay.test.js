import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { it } from 'node:test';
import { HOST } from '../addresses.js';
import { relay } from './relay.js';

it('carries a photo-sized request and its answer, and outlives the server behind it', async () => {
  const echo = createServer((request, response) => request.pipe(response)).listen(0, HOST);
  await once(echo, 'listening');
  const front = await relay({ host: HOST, port: 0 }, echo.address().port);
  const body = 'photo'.repeat(200_000);
  const send = () => fetch(`http://${HOST}:${front.address().port}`, { method: 'POST', body });
  assert.equal(await (await send()).text(), body);

  echo.close().closeAllConnections();
  await assert.rejects(send());
  assert.ok(front.listening);
});
