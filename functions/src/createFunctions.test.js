import assert from 'node:assert/strict';
import { it } from 'node:test';
import * as deployed from '../index.js';
import { createFunctions } from './createFunctions.js';

// The other tests call the dev entry, so none would notice a name left out of this one.
it('the production entry loads with no settings, and exports every function', () => {
  const port = { secrets: [] };
  const all = createFunctions({
    signIn: port,
    model: port,
    receipts: port,
    labelReader: { runtime: {} },
  });
  assert.deepEqual(Object.keys(deployed), Object.keys(all).sort());
});

it('no deployed function can scale past a new project’s 10 CPUs', () => {
  for (const [name, { __endpoint }] of Object.entries(deployed)) {
    const { maxInstances, cpu = 1 } = __endpoint;
    assert.ok(Number.isInteger(maxInstances) && maxInstances * cpu <= 10, name);
  }
});
