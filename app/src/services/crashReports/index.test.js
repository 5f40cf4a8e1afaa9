import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { Problem } from '@demilune/core/problems';
import { bugsnagReports } from '.';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
}));

const HERS = /61\.4|period|porridge|ana@/i;

const server = createServer();
const phonesFetch = global.fetch;
let reports;

// Jest has no phone's network, so Node's carries the request.
async function fetchWithNode(url, { method, headers, body } = {}) {
  const [response] = await once(
    sendRequest(url, { method, headers, agent: false }).end(body),
    'response',
  );
  return { ok: true, status: response.statusCode, text: () => text(response) };
}

async function receive() {
  const [request, response] = await once(server, 'request');
  const body = await text(request);
  response.end();
  return body;
}

function reportOf(error) {
  reports.report(error);
  return receive();
}

const address = () => `http://127.0.0.1:${server.address().port}`;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  global.fetch = fetchWithNode;
  const endpoints = { notify: address(), sessions: address() };
  reports = bugsnagReports({ apiKey: '0'.repeat(32), endpoints });
});

afterAll(() => {
  global.fetch = phonesFetch;
  server.close();
});

it('reports the kind and place of a fault, and nothing that led up to it', async () => {
  await Promise.all([fetch(`${address()}/weights?kg=61.4`), receive()]);
  const body = await reportOf(new TypeError('Cannot save 61.4 kg for ana@example.com'));

  const [{ exceptions, breadcrumbs }] = JSON.parse(body).events;
  expect(exceptions[0].errorClass).toBe('TypeError');
  expect(exceptions[0].stacktrace[0].file).toContain('index.test.js');
  expect(breadcrumbs).toEqual([]);
  expect(body).not.toMatch(HERS);
});

it('names a Problem by its kind alone', async () => {
  const body = await reportOf(new Problem('saveFailed', { name: 'Porridge' }));
  expect(JSON.parse(body).events[0].exceptions[0].message).toBe('saveFailed');
  expect(body).not.toMatch(HERS);
});

it.each([
  ['a cause', new Error('Not saved', { cause: new Error('Period on 7 January') })],
  ['a cause that is a record', new Error('Not saved', { cause: { kg: 61.4 } })],
  ['a thrown record', { kg: 61.4 }],
  ['a thrown string', 'Porridge'],
  ['a message that reads like a stack', new Error('Bad note:\n at porridge (61.4 kg:12:30)')],
])('keeps her data out when it comes in %s', async (what, error) => {
  expect(await reportOf(error)).not.toMatch(HERS);
});

it('starts no client without a key', () => {
  const createClient = jest.spyOn(require('@bugsnag/expo'), 'createClient').mockImplementation();
  bugsnagReports({}).report(new Error('Nowhere to go'));
  expect(createClient).not.toHaveBeenCalled();
});
