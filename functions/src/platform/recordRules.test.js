import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { withRecordRules } from './recordRules.js';

test('firestore.rules agrees with the record schemas', async () => {
  const rules = await readFile(new URL('../../../firestore.rules', import.meta.url), 'utf8');
  assert(rules === withRecordRules(rules), 'Run `npm run rules`.');
});
