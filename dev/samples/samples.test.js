import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { combineReadings, judgeLabel } from '@demilune/core/labels';
import { readLabelPhoto } from '@demilune/functions/src/labels/ocr/index.js';
import fc from 'fast-check';
import sharp from 'sharp';
import { photoOf, spoiledLabels } from './spoiledLabels.js';

const sample = (name) => sharp(path.join(import.meta.dirname, `${name}.jpg`));

const readPhoto = async (photo, options) =>
  readLabelPhoto(await photo.jpeg().toBuffer(), { deadline: Infinity, ...options });

async function judgePhoto(photo) {
  const { text, complete } = await readPhoto(photo);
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
  assert.deepEqual([verdict, reading], [null, 'unsure']);
});

test('reads a label that is upside down', async () => {
  const { verdict, findings } = await judgePhoto(sample('label-sweets').rotate(180));
  assert.equal(verdict, 'avoid');
  assert.deepEqual(findings.flatMap(({ code }) => code ?? []).sort(), [
    'e102',
    'e129',
    'e171',
    'e330',
    'e903',
  ]);
});

test('reads light print on a dark pack', async () => {
  const { verdict, reading } = await judgePhoto(sample('label-granola').negate());
  assert.deepEqual([verdict, reading], ['caution', 'complete']);
});

test('gives no verdict on a blurred photo, even of a plain list', async () => {
  assert.equal((await judgePhoto(sample('label-plain-yoghurt').blur(7))).verdict, null);
});

test('gives no verdict when glare hides the sugars', async () => {
  const glare = { create: { width: 560, height: 54, channels: 3, background: 'white' } };
  const photo = sample('label-granola').composite([{ input: glare, left: 388, top: 450 }]);
  const { verdict, reading } = await judgePhoto(photo);
  assert.deepEqual([verdict, reading], [null, 'unsure']);
});

test('gives no verdict when glare down one side leaves a whole word on every row', async () => {
  const photo = await photoOf({
    fillers:
      'onion powder, garlic, sunflower oil, salt, yeast extract, potato starch, white pepper'.split(
        ', ',
      ),
    worry: 'aspartame',
    place: 0,
    lettersInALine: 40,
    font: 'Liberation Serif',
    scheme: { paper: '#22406B', ink: '#F4F4F4' },
    section: 'Keep refrigerated.',
    reach: 'side',
    spoil: 'glare',
    strength: 7,
  });
  assert.equal((await judgePhoto(photo)).verdict, null);
});

test('gives no verdict when the photo stops above the end of the list', async () => {
  const photo = sample('label-plain-yoghurt').extract({
    left: 0,
    top: 0,
    width: 1200,
    height: 510,
  });
  assert.equal((await judgePhoto(photo)).verdict, null);
});

test('asks only about the end when the last line is blurred, and a photo of the rest settles it', async () => {
  const first = await readPhoto(sample('label-ham-blurred').rotate(90));
  const { text, outlines } = first;
  assert.deepEqual(
    judgeLabel(text).questions.map(({ kind, read }) => [kind, read]),
    [['end', 'garlic']],
  );
  // Turned clockwise, the list stands to the right of the middle.
  assert.equal(outlines.length, 3);
  assert.ok(outlines.every(({ points }) => points.every(({ x }) => x > 0.6 && x < 0.75)));

  const rest = await readPhoto(sample('label-ham-rest'), { mayBePart: true });
  const joined = combineReadings(first, rest);
  const { reading, findings } = judgeLabel(joined.text, joined);
  assert.deepEqual([reading, findings.map(({ code }) => code)], ['complete', ['e250']]);
});

test('no blur, thumb, glare, crop or curve turns a warning into an all-clear', async () => {
  await fc.assert(
    fc.asyncProperty(spoiledLabels, async (label) => {
      assert.notEqual((await judgePhoto(await photoOf(label))).verdict, 'friendly');
    }),
    { seed: 7, numRuns: 16, endOnFailure: true },
  );
});

test('finds no list on a photo with no print', async () => {
  assert.equal((await judgePhoto(sample('no-food'))).reading, 'none');
});

test('refuses a file that is empty, cut short or no image', async () => {
  const jpeg = await sample('label-sweets').toBuffer();
  for (const file of [Buffer.alloc(0), jpeg.subarray(0, 5000), Buffer.from('Sugar, salt')])
    await assert.rejects(readLabelPhoto(file), { name: 'Problem', kind: 'notAnImage' });
});

test('answers with nothing once its deadline has passed', async () => {
  const jpeg = await sample('label-sweets').toBuffer();
  assert.deepEqual(await readLabelPhoto(jpeg, { deadline: 0 }), {
    text: '',
    outlines: [],
    complete: false,
  });
});
