import assert from 'node:assert/strict';
import { it } from 'node:test';
import { aChange, anOnboarding } from '../testing/index.js';
import { currentSettings, isOnboarded, nextChangeOrder, settingsOn } from './index.js';

const onboarding = anOnboarding({ date: '2027-01-05' });

it('keeps the edits of two phones to different fields, and settles a tie the same way', () => {
  const first = aChange('2027-01-10', {
    id: 'a',
    order: 5,
    profile: { heightCm: 166, activity: 'active' },
  });
  const second = aChange('2027-01-10', { id: 'b', order: 5, profile: { heightCm: 167 } });
  const settings = currentSettings([onboarding, first, second]);
  assert.deepEqual([settings.profile.activity, settings.profile.heightCm], ['active', 167]);
  assert.deepEqual(currentSettings([second, first, onboarding]), settings);
});

it('gives a past day what held then, and a day before onboarding what she first gave', () => {
  const changes = [onboarding, aChange('2027-01-10', { plan: { type: '5:2' } })];
  const types = ['01', '09', '10'].map((day) => settingsOn(changes, `2027-01-${day}`).plan.type);
  assert.deepEqual(types, ['16:8', '16:8', '5:2']);
});

it('makes one day normal, and takes that back', () => {
  const changes = [
    aChange('2027-01-11', { normalDay: true }),
    aChange('2027-01-14', { normalDay: true }),
    aChange('2027-01-14', { normalDay: false }),
  ];
  assert.deepEqual(currentSettings(changes).normalDays, ['2027-01-11']);
});

it('orders a new change last on a phone whose clock is behind', () => {
  assert.equal(nextChangeOrder([{ order: 900 }], 100), 901);
  assert.equal(nextChangeOrder([], 100), 100);
});

it('is not onboarded on defaults alone', () => {
  assert.equal(isOnboarded(currentSettings([]).profile), false);
  assert.equal(isOnboarded(currentSettings([onboarding]).profile), true);
});
