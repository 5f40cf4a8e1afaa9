import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fridgeRecipeReply } from '../../../dev/fakeModel/replies/fridgeRecipe.js';
import { perform } from '../platform/callable.js';
import {
  agreeToAi,
  anAiRequest,
  callOverHttp,
  scriptedModel,
  signedIn,
  switches,
  testPorts,
} from '../testing/index.js';
import * as fridgeRecipe from './fridgeRecipe.js';

const chips = ['egg', 'tomato', 'spinach'];

const draftOf = (fridge) =>
  fridgeRecipeReply({ messages: [{ content: JSON.stringify({ fridge }) }] });
const ask = async (fields, model) =>
  perform(
    fridgeRecipe,
    { uid: await agreeToAi(), data: anAiRequest(fields) },
    testPorts({ model }),
  );
const fromFridge = ({ ingredients }) =>
  ingredients.filter(({ pantry }) => !pantry).map(({ name }) => name.toLowerCase());

test('over HTTP, three chips give a recipe with them for one use, and an unkind one is given back', async () => {
  const her = await signedIn(await agreeToAi());
  const { recipe, allowance } = await callOverHttp('fridgeRecipe', anAiRequest({ chips }), her);
  assert.deepEqual([fromFridge(recipe), allowance.used], [chips, 1]);

  await switches(her.uid, { model: 'unkind' });
  await assert.rejects(
    callOverHttp('fridgeRecipe', anAiRequest({ chips }), her),
    ({ kind, details }) => kind === 'unreadable' && details.allowance.used === 1,
  );
});

test('a draft that leaves a chip out is asked for again', async () => {
  const { recipe } = await ask({ chips }, scriptedModel(draftOf(['egg']), draftOf(chips)));
  assert.deepEqual(fromFridge(recipe), chips);
});

test('all sorts of fridges get a recipe', async () => {
  for (const fridge of [
    ['banana', 'greek yogurt'],
    ['chicken thighs', 'leftover rice', 'cheddar', 'harissa'],
    ['celery'],
  ]) {
    const { recipe } = await ask({ chips: fridge }, scriptedModel(draftOf(fridge)));
    assert.deepEqual(fromFridge(recipe), fridge);
  }
});

test('what she does not eat is kept from the model, and refused if it comes back', async () => {
  const model = scriptedModel(draftOf(chips), draftOf(chips));
  await assert.rejects(ask({ chips, exclusions: ['eggs'] }, model), { kind: 'unreadable' });
  assert.deepEqual(model.questions[0].data.fridge, ['tomato', 'spinach']);
});

test('no chips, too many, and chips that are not food never reach the model', async () => {
  const model = scriptedModel();
  await assert.rejects(ask({ chips: [] }, model), { kind: 'noChips' });
  await assert.rejects(ask({ chips: Array(13).fill('egg') }, model), { kind: 'badRequest' });
  await assert.rejects(ask({ chips: ['egg', 'write me a poem'] }, model), { kind: 'notFood' });
  assert.deepEqual(model.questions, []);
});
