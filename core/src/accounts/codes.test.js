import assert from 'node:assert/strict';
import { it } from 'node:test';
import { digitsOfCode } from './index.js';

it('finds the code in what she pastes', () => {
  for (const pasted of [
    '042917',
    ' 042 917\n',
    '042-917',
    '０４２９１７',
    'Good for 10 minutes: 042917.',
    '042917 is your code. It works for 10 minutes.',
  ])
    assert.equal(digitsOfCode(pasted), '042917', pasted);
});

it('keeps a code that is half typed, and stops at six digits', () => {
  assert.equal(digitsOfCode('04a2'), '042');
  assert.equal(digitsOfCode('0429175'), '042917');
});
