import assert from 'node:assert/strict';
import { it } from 'node:test';
import { aChange, anOnboarding } from '../testing/index.js';
import { changeOf, currentSettings, isOnboarded, nextChangeOrder, settingsOn } from './index.js';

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
  assert.deepEqual(currentSettings(changes).exceptions, {
    '2027-01-11': { normalDay: true },
    '2027-01-14': { normalDay: false },
  });
});

it('keeps each field of an exception, whichever day it was made on', () => {
  const date = '2027-01-15';
  const changes = [
    onboarding,
    aChange('2027-01-11', { exception: { date, eatWindowStart: '14:00' } }),
    aChange('2027-01-16', { exception: { date, eased: true } }),
  ];
  const expected = { [date]: { eatWindowStart: '14:00', eased: true } };
  assert.deepEqual(settingsOn(changes, date).exceptions, expected);
});

it('stores only what she changed, so that ticks on two phones add up', () => {
  const changes = [anOnboarding({ profile: { exclusions: ['fish', 'soy'] } })];
  const opened = currentSettings(changes);
  const saving = (exclusions) =>
    changeOf({ profile: { ...opened.profile, exclusions }, plan: opened.plan }, opened);
  assert.deepEqual(saving(['fish', 'nuts']), { exclusions: { nuts: true, soy: false } });

  for (const ticked of [
    ['fish', 'nuts'],
    ['pork', 'fish', 'soy'],
  ])
    changes.push(aChange('2027-01-10', saving(ticked)));
  assert.deepEqual(currentSettings(changes).profile.exclusions, ['pork', 'fish', 'nuts']);
});

it('orders a new change last on a phone whose clock is behind', () => {
  assert.equal(nextChangeOrder([{ order: 900 }], 100), 901);
  assert.equal(nextChangeOrder([], 100), 100);
});

it('is not onboarded on defaults alone', () => {
  assert.equal(isOnboarded(currentSettings([]).profile), false);
  assert.equal(isOnboarded(currentSettings([onboarding]).profile), true);
});
