import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { TIME_LIMIT_MS } from '../ai/askWithRetry.js';
import { modelFailure } from '../ai/modelFailure.js';
import { labelReaderFor } from './labelReader.js';

const reader = labelReaderFor({ isSet: true });
const isUsable = Boolean;

test('a silent model has 10 s of the call, and the OCR the rest', async () => {
  const deadlines = [];
  async function withModel(model, { deadline }) {
    deadlines.push(deadline);
    throw modelFailure('timeout');
  }
  const withOcr = ({ deadline }) => deadlines.push(deadline);
  await reader.read({ withModel, withOcr, isUsable }, { deadline: TIME_LIMIT_MS });
  assert.deepEqual(deadlines, [10_000, TIME_LIMIT_MS]);
});

test('an instance asks the model for several labels at once, and runs one OCR at a time', async () => {
  function counted(result) {
    const task = { running: 0, most: 0 };
    task.run = async () => {
      task.running += 1;
      task.most = Math.max(task.most, task.running);
      await sleep(5);
      task.running -= 1;
      return result;
    };
    return task;
  }
  const [model, ocr] = [counted(''), counted('Oats')];
  const read = () =>
    reader.read({ withModel: model.run, withOcr: ocr.run, isUsable }, { deadline: Infinity });

  assert.deepEqual(await Promise.all([read(), read(), read()]), ['Oats', 'Oats', 'Oats']);
  assert.deepEqual([model.most, ocr.most], [3, 1]);
  assert(reader.runtime.concurrency > 1);
  assert.equal(labelReaderFor({ isSet: false }).runtime.concurrency, 1);
});
