import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkDraft } from '../recipes/fridge/index.js';
import { wordPicks } from '../suggestion/index.js';
import { checkTips } from '../suggestion/model/index.js';
import { aMealItem } from '../testing/index.js';
import { EVASIVE, KIND, VEILED } from './testing/lines.js';

function checkedStep(step) {
  const ingredients = [aMealItem('Eggs', 100, 143, 12, 1, 10)];
  const draft = { title: 'Scramble', mealType: 'lunch', minutes: 10, ingredients, steps: [step] };
  return checkDraft(draft, { chips: ['egg'], exclusions: [] });
}

function checkedTip(place, tip, reason) {
  const reasons = { meal: 'fits', move: 'daytime', [place]: reason };
  const picks = {
    date: '2027-01-12',
    meal: {
      dishId: 'lemon-courgette-spaghetti',
      reason: reasons.meal,
      mealType: 'lunch',
      clock: null,
      tomorrow: false,
      kcalLeft: null,
    },
    move: { routineId: 'desk-break', reason: reasons.move },
    floor: 1400,
    exclusions: [],
  };
  return checkTips(
    { ...wordPicks(picks), [place === 'meal' ? 'mealTip' : 'exerciseTip']: tip },
    picks,
  );
}

const passes = ([place, line, reason]) =>
  place === 'step' ? checkedStep(line) : checkedTip(place, line, reason);

function countRefused(lines, t) {
  const refused = lines.filter((line) => !passes(line)).length;
  t.diagnostic(`refused ${refused} of ${lines.length}`);
  return refused;
}

test('most veiled lines are refused', (t) => assert.ok(countRefused(VEILED, t) >= 36));

test('few kind lines are refused', (t) => assert.ok(countRefused(KIND, t) <= 2));

test('some evasive lines are refused', (t) => assert.ok(countRefused(EVASIVE, t) >= 3));
