import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { MINUTE } from '@demilune/core/dates';
import { modelFailure } from '../ai/modelFailure.js';
import * as analyzeLabel from '../labels/analyzeLabel.js';
import { labelReaderFor } from '../labels/labelReader.js';
import { perform } from '../platform/callable.js';
import { agreeToAi, anAiRequest, scriptedModel, testPorts } from '../testing/index.js';
import { aStoredPhoto } from '../testing/photos.js';
import * as analyzePanel from './analyzePanel.js';

const NO_MODEL = { isSet: false };
const GRANOLA = { kcal: 452, proteinG: 10, carbsG: 62, fatG: 17 };
const granolaPhoto = await readFile(
  new URL('../../../dev/samples/label-granola.jpg', import.meta.url),
);

const transcript = (fat) => ({
  serving: '45 g',
  headings: ['Per serving', 'Per 100 g'],
  rows: [
    { name: 'Energy', cells: ['203 kcal', '452 kcal'] },
    { name: 'Fat', cells: ['7.7 g', fat] },
    { name: 'Carbohydrate', cells: ['28 g', '62 g'] },
    { name: 'Protein', cells: ['4.5 g', '10 g'] },
  ],
});

/** Gives `call(fn, fields)`, which sends one member's one photo to a function. */
async function aMemberWith(model, jpeg) {
  const [uid, ports] = [await agreeToAi(), testPorts({ labelReader: labelReaderFor(model) })];
  const photoKey = await aStoredPhoto(ports.media, uid, jpeg);
  // With time to spare, so that a busy machine cannot fail the OCR.
  const receivedAt = Date.now() + 5 * MINUTE;
  return (fn, fields) =>
    perform(fn, { uid, data: anAiRequest({ photoKey, ...fields }), receivedAt }, ports);
}

const read = async (model, jpeg) => (await aMemberWith(model, jpeg))(analyzePanel);

test('the model transcribes, and core picks the column, for one use', async () => {
  const { per100g, servingGrams, outlines, allowance } = await read(
    scriptedModel(transcript('17 g')),
  );
  assert.deepEqual([per100g, servingGrams, outlines, allowance.used], [GRANOLA, 45, undefined, 1]);
});

test('figures from the model that do not add up are left for her to confirm', async () => {
  const { per100g, figures, addsUp } = await read(
    scriptedModel({ ...transcript('1.7 g'), per100g: GRANOLA }),
  );
  assert.deepEqual([per100g, figures.fatG, addsUp], [undefined, 1.7, false]);
});

test('when the model fails, the embedded reader answers and marks the column', async () => {
  const { per100g, outlines, allowance } = await read(
    scriptedModel(modelFailure('noVision')),
    granolaPhoto,
  );
  assert.deepEqual([per100g, outlines.length, allowance.used], [GRANOLA, 1, 1]);
  assert.ok(outlines[0].points.every(({ x, y }) => x > 0.7 && x < 0.9 && y > 0.5 && y < 0.8));
});

test('the panel on a scan’s photo is read within that scan’s use', async () => {
  const call = await aMemberWith(NO_MODEL, granolaPhoto);
  await call(analyzeLabel, { scanId: 'scan1' });
  const { per100g, allowance } = await call(analyzePanel, { scanId: 'scan1' });
  assert.deepEqual([per100g, allowance.used], [GRANOLA, 1]);
});

test('a photo with no panel costs her nothing, whichever reader looked', async () => {
  for (const model of [scriptedModel({ serving: '', headings: [], rows: [] }), NO_MODEL]) {
    const refusal = await read(model).catch(({ kind, details }) => [kind, details.allowance.used]);
    assert.deepEqual(refusal, ['noPanel', 0]);
  }
});
