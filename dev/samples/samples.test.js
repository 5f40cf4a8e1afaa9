import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { judgeLabel } from '@demilune/core/labels';
import { readLabelPhoto } from '@demilune/functions/src/labels/ocr/index.js';
import sharp from 'sharp';

const UNHURRIED_MS = 120_000;

const sample = (name) => sharp(path.join(import.meta.dirname, `${name}.jpg`));

async function judgePhoto(photo) {
  const jpeg = await photo.jpeg().toBuffer();
  const { text, complete } = await readLabelPhoto(jpeg, { deadline: Date.now() + UNHURRIED_MS });
  return judgeLabel(text, { complete });
}

test('finds the maltodextrin on a sideways label', async () => {
  const { verdict, findings } = await judgePhoto(sample('label-granola').rotate(270));
  assert.equal(verdict, 'caution');
  assert.ok(findings.some(({ ingredient }) => ingredient === 'Maltodextrin'));
});

test('clears a plain list that is read in full', async () => {
  assert.equal((await judgePhoto(sample('label-plain-yoghurt'))).verdict, 'friendly');
});

test('gives no verdict on a list that runs off the photo', async () => {
  const { verdict, reading } = await judgePhoto(sample('label-cut-off'));
  assert.deepEqual([verdict, reading], [null, 'partial']);
});

test('answers with nothing once its deadline has passed', async () => {
  const jpeg = await sample('label-sweets').toBuffer();
  assert.deepEqual(await readLabelPhoto(jpeg, { deadline: 0 }), { text: '', complete: false });
});
