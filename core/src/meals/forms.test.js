import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  amountForm,
  barcodeForm,
  formatShare,
  quickKcalForm,
  readBarcode,
  servingsOrGramsForm,
  shareForm,
} from './index.js';
import { issuesOf } from './testing/items.js';

test('a bad amount is refused by name', () => {
  const refusals = { 0: 'outOfRange', 3001: 'outOfRange', '1e2': 'notANumber', '': 'required' };
  for (const [grams, issue] of Object.entries(refusals))
    assert.deepEqual(issuesOf(amountForm, { grams }), [`grams: ${issue}`]);
});

test('quick calories need no name, but not an endless one', () => {
  assert.deepEqual(quickKcalForm.parse({ kcal: '1,200', name: '' }), { kcal: 1200, name: '' });
  assert.deepEqual(issuesOf(quickKcalForm, { kcal: '9', name: 'a'.repeat(121) }), [
    'name: tooLong',
  ]);
});

test('a share is read however she writes it', () => {
  for (const share of [
    '2/5',
    ' 2 / 5',
    '⅖',
    '40%',
    '40 %',
    '0,4',
    '.4',
    'two fifths',
    '2 of 5',
    '２／５',
  ])
    assert.equal(formatShare(shareForm.parse({ share }).share), '2/5', share);
  assert.equal(formatShare(shareForm.parse({ share: 'A third' }).share), '1/3');
  assert.equal(formatShare(0.37), '37%');
  for (const share of ['', '0', '1/0', '0/0', '5/4', '40', '-1/2', 'some'])
    assert.deepEqual(issuesOf(shareForm, { share }), ['share: notAShare'], share);
});

test('servings become grams, unless there are none or too many', () => {
  const form = servingsOrGramsForm(400);
  for (const amount of ['1.5', '1½', '1 1/2'])
    assert.equal(form.parse({ unit: 'servings', amount }), 600);
  assert.equal(form.parse({ unit: 'grams', amount: '250 g' }), 250);
  assert.deepEqual(issuesOf(form, { unit: 'servings', amount: '0' }), ['amount: notServings']);
  assert.deepEqual(issuesOf(form, { unit: 'servings', amount: '8' }), ['amount: tooManyServings']);
});

test('one barcode is the same in every form that a phone reports or she types', () => {
  for (const code of ['042100005264', '0042100005264', '04252614', '0 42100 00526 4'])
    assert.equal(readBarcode(code), '0042100005264', code);
  assert.deepEqual(['01234531', '01234543', '01234565', '96385074'].map(readBarcode), [
    '0012300000451',
    '0012340000053',
    '0012345000065',
    '0000096385074',
  ]);
});

test('a barcode with any one digit wrong or missing is refused', () => {
  const code = '4006381333931';
  for (let at = 0; at < code.length; at++)
    assert.equal(
      readBarcode(code.slice(0, at) + ((Number(code[at]) + 3) % 10) + code.slice(at + 1)),
      undefined,
    );
  for (const barcode of ['', code.slice(2), 'https://example.com'])
    assert.deepEqual(issuesOf(barcodeForm, { barcode }), ['barcode: notABarcode']);
});
