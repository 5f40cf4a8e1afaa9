import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foodValues } from '../meals/index.js';
import { issuesOf } from '../meals/testing/items.js';
import { panelForm, valuesOfPanel } from './index.js';

const OATS = { kcal: 375, proteinG: 11, carbsG: 60, fatG: 8 };
const ALL = Object.keys(OATS);

const aPanel = (figures, doubts = []) => ({ figures, doubts, basis: '100g', unit: 'g' });
const valuesOf = (panel, typed, options) => ({
  ...foodValues({ name: 'Oats' }),
  ...valuesOfPanel(panel, options),
  ...typed,
});
const issues = (panel, typed) => issuesOf(panelForm(panel), valuesOf(panel, typed));

test('a panel that was read in full needs only a name, even if it adds up only with its polyols', () => {
  assert.equal(issues(aPanel({ kcal: 236, proteinG: 0, carbsG: 98, fatG: 0 })), undefined);
});

test('a figure that was not read is never saved as 0, and what she fills in is checked', () => {
  const panel = aPanel({ ...OATS, fatG: undefined }, ['fatG']);
  assert.deepEqual(issues(panel), ['fatG: macroNeeded']);
  assert.deepEqual(issues(panel, { fatG: '0.8' }), ['confirmed: doesNotAddUp']);
  assert.equal(issues(panel, { fatG: '8' }), undefined);
});

test('doubtful figures are saved once she confirms them, and impossible ones never', () => {
  const panel = aPanel({ ...OATS, kcal: 275 }, ALL);
  assert.deepEqual(issues(panel), ['confirmed: unconfirmed']);
  assert.equal(issues(panel, { confirmed: true }), undefined);
  assert.deepEqual(issues(panel, { confirmed: true, kcal: '975' }), ['kcal: tooRich']);
});

test('with numbers hidden, doubtful kcal give way to the macros that she can check', () => {
  const options = { hidesKcal: true };
  const kcalOf = (panel) =>
    panelForm(panel, options).parse(valuesOf(panel, { confirmed: true }, options)).kcal;
  assert.deepEqual([aPanel(OATS), aPanel({ ...OATS, kcal: 275 }, ALL)].map(kcalOf), [375, 356]);
});
