import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountForm, ownFoodForm, ownFoodFormWithoutKcal, quickKcalForm } from './index.js';

const issuesOf = (form, typed) =>
  form.safeParse(typed).error?.issues.map(({ path, message }) => `${path}: ${message}`);

const granola = {
  name: ' Granola ',
  grams: '45,5',
  kcal: '210',
  proteinG: '',
  carbsG: '28',
  fatG: '8 g',
};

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

test('her own food is read as she types it', () => {
  assert.deepEqual(ownFoodForm.parse(granola), {
    name: 'Granola',
    grams: 45.5,
    kcal: 210,
    proteinG: 0,
    carbsG: 28,
    fatG: 8,
  });
});

test('a food that cannot exist is refused at the field to check', () => {
  assert.deepEqual(issuesOf(ownFoodForm, { ...granola, kcal: '880' }), ['kcal: tooRich']);
  assert.deepEqual(issuesOf(ownFoodForm, { ...granola, carbsG: '62' }), ['grams: outweighed']);
});

test('with numbers hidden, kcal come from all three macros', () => {
  const form = ownFoodFormWithoutKcal();
  assert.equal(form.parse({ ...granola, proteinG: '4' }).kcal, 200);
  assert.deepEqual(issuesOf(form, granola), ['proteinG: macroNeeded']);
  assert.deepEqual(issuesOf(form, { ...granola, proteinG: 'some' }), ['proteinG: notANumber']);
  assert.deepEqual(issuesOf(form, { ...granola, proteinG: '40' }), ['grams: outweighed']);
  assert.deepEqual(issuesOf(form, { ...granola, grams: '3000', proteinG: '0', fatG: '600' }), [
    'grams: servingTooLarge',
  ]);
});

test('with numbers hidden, a stored food keeps its kcal until its figures change', () => {
  const stored = ownFoodForm.parse(granola);
  const form = ownFoodFormWithoutKcal(stored);
  assert.deepEqual(form.parse({ ...granola, name: 'Muesli' }), { ...stored, name: 'Muesli' });
  assert.deepEqual(issuesOf(form, { ...granola, grams: '91' }), ['proteinG: macroNeeded']);
  const doubled = { ...granola, grams: '91', proteinG: '8', carbsG: '56', fatG: '16' };
  assert.equal(form.parse(doubled).kcal, 400);
});
