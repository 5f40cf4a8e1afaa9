import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inPhoto, turn } from './pictures.js';

test('finds a point of a turned picture in the photo as it was taken', async () => {
  const info = { width: 4, height: 2, channels: 3 };
  let picture = { data: Buffer.alloc(24).fill(255, 3, 6), info };
  for (const degrees of [90, 180, 90, 180]) {
    picture = await turn(picture, degrees);
    const [at, { width }] = [picture.data.indexOf(255) / 3, picture.info];
    const whitePixel = { x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5 };
    assert.deepEqual(inPhoto(picture, whitePixel), { x: 0.375, y: 0.25 });
  }
});
