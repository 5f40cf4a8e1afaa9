import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evenOut } from './evenOut.js';

const info = { width: 200, height: 200, channels: 3 };

test('gives faint strokes in a shadow the contrast of plain ones, at any size of print', async () => {
  for (const printHeight of [12, 24, 48]) {
    const stroke = printHeight / 6;
    const data = new Uint8Array(3 * info.width * info.height).map((_, at) => {
      const [x, y] = [Math.floor(at / 3) % info.width, at / 3 / info.width];
      const [ink, paper] = y < 100 ? [20, 230] : [30, 45];
      return Math.floor(x / stroke) % 2 === 0 ? ink : paper;
    });
    const evened = (await evenOut({ data, info }, printHeight)).data;
    const inShadow = evened.subarray(3 * 180 * info.width, 3 * 181 * info.width);
    assert.ok(Math.max(...inShadow) - Math.min(...inShadow) > 80, `print of ${printHeight}`);
  }
});
