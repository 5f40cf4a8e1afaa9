import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { readRecipient, recipientField } from './index.js';

for (const [channel, expected, spellings] of [
  [
    'email',
    { value: 'ana@example.com' },
    [
      ' Ana@Example.com ',
      'ANA@EXAMPLE.COM\n',
      'ａｎａ＠example.com',
      '\u202aana@example.com\u202c',
    ],
  ],
  [
    'email',
    { value: "o'neil+moon@xn--bcher-kva.xn--p1ai" },
    ["O'Neil", 'O’Neil', 'o‘neil'].map((name) => `${name}+moon@xn--bcher-kva.xn--p1ai`),
  ],
  [
    'email',
    { issue: 'notAnEmail' },
    [
      'ana',
      'ana@example',
      'ana@example,com',
      'ana @example.com',
      'Ana <ana@example.com>',
      'ana@example.com, bo@example.com',
      'ana@example.com\r\nBcc: bo@example.com',
    ],
  ],
  ['email', { issue: 'tooLong' }, [`${'a'.repeat(250)}@example.com`]],
  ['email', { issue: 'required' }, ['', ' ']],
  [
    'phone',
    { value: '+447700900123' },
    [
      '+44 7700 900123',
      '+44-7700-900-123',
      '0044 7700 900123',
      '+44 (0)7700 900123',
      '(+44) 07700.900123',
      '\u202a+44\u00a07700\u2011900123\u202c',
    ],
  ],
  ['phone', { value: '+390212345678' }, ['+39 02 1234 5678']],
  ['phone', { issue: 'noCountryCode' }, ['07700 900123', '(415) 555-0123']],
  ['phone', { issue: 'notAPhone' }, ['+44 77', '+999 1234567', 'ana', '+1 415 555 0123 ext. 4']],
]) {
  it(`reads ${channel} spellings as ${Object.values(expected)}`, () => {
    for (const typed of spellings) assert.deepEqual(readRecipient(channel, typed), expected, typed);
  });
}

it('reads a number the same however it is spaced', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '.'), { minLength: 11, maxLength: 11 });
  fc.assert(
    fc.property(gaps, (between) => {
      const typed = `+${[...'14155550123'].map((digit, place) => between[place] + digit).join('')}`;
      assert.deepEqual(readRecipient('phone', typed), { value: '+14155550123' });
    }),
    { seed: 9 },
  );
});

it('gives the server what the form read, unchanged', () => {
  fc.assert(
    fc.property(fc.emailAddress({ size: 'small' }), (address) => {
      const onTheForm = recipientField('email').parse(` ${address.toUpperCase()} `);
      assert.equal(onTheForm, address);
      assert.equal(recipientField('email').parse(onTheForm), address);
    }),
    { seed: 9 },
  );
});
