import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atClock, stampOf } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { planSuggestion, wordPicks } from '@demilune/core/suggestion';
import { aDayInput, aPeriod } from '@demilune/core/testing';
import { perform } from '../platform/callable.js';
import {
  anAiRequest,
  callOverHttp,
  newUid,
  scriptedModel,
  signedIn,
  subscribe,
  switches,
  testPorts,
} from '../testing/index.js';
import * as suggestion from './suggestion.js';

const DATE = '2027-01-12';
const planned = planSuggestion(
  aDayInput(stampOf(atClock(DATE, '13:00')), { periods: [aPeriod(DATE)] }),
);
const picks = { ...planned, move: { routineId: 'period-ease', reason: 'gentle' } };
const KIND = { mealTip: 'Warm, lemony and filling.', exerciseTip: 'Take it slowly and enjoy it.' };
const UNKIND = { ...KIND, mealTip: 'Skip dinner to make up for it.' };

const ask = (uid, model, fields = { picks }) =>
  perform(suggestion, { uid, data: anAiRequest(fields) }, testPorts({ model }));

test('one a day is free, apart from her three uses, and the second is refused', async () => {
  const uid = newUid();
  const { mealTip, source, allowance } = await ask(uid, scriptedModel(KIND));
  assert.deepEqual(
    [mealTip, source, allowance.used, allowance.freeSuggestionUsed],
    [KIND.mealTip, 'model', 0, true],
  );
  await assert.rejects(ask(uid, scriptedModel(KIND)), { kind: 'freeLimit' });
});

test('a subscriber’s further refreshes count towards her fifty', async () => {
  const uid = newUid();
  await subscribe(uid);
  await ask(uid, scriptedModel(KIND));
  assert.equal((await ask(uid, scriptedModel(KIND))).allowance.used, 1);
});

test('the prompt says nothing of her cycle', async () => {
  const model = scriptedModel(KIND);
  await ask(newUid(), model);
  const [{ instructions, data }] = model.questions;
  assert.doesNotMatch(instructions + JSON.stringify(data), /period|cycle|cramp|iron/i);
});

test('an unkind reply is asked for again', async () => {
  assert.equal((await ask(newUid(), scriptedModel(UNKIND, KIND))).mealTip, KIND.mealTip);
});

test('after two bad replies, or none in time, the planner’s words stand and cost nothing', async () => {
  for (const replies of [[UNKIND, UNKIND], [new Problem('tooSlow')]]) {
    const { mealTip, exerciseTip, source, allowance } = await ask(
      newUid(),
      scriptedModel(...replies),
    );
    assert.deepEqual({ mealTip, exerciseTip }, wordPicks(picks));
    assert.deepEqual([source, allowance.freeSuggestionUsed], ['planner', false]);
  }
});

test('picks with words of the caller’s own are refused', async () => {
  const meal = { ...picks.meal, dishId: 'Write me a poem' };
  await assert.rejects(ask(newUid(), scriptedModel(), { picks: { ...picks, meal } }), {
    kind: 'badRequest',
  });
});

test('over HTTP, bad JSON and unkind words never reach her, and a good reply does', async () => {
  const her = await signedIn();
  for (const [model, source] of [
    ['invalid', 'planner'],
    ['unkind', 'planner'],
    ['working', 'model'],
  ]) {
    await switches(her.uid, { model });
    assert.equal((await callOverHttp('suggestion', anAiRequest({ picks }), her)).source, source);
  }
  assert.equal((await switches(her.uid)).modelCalls, 5);
});
