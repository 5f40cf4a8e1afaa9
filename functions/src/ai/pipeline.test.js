import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, instantOf, MINUTE } from '@demilune/core/dates';
import { ZONES } from '@demilune/core/testing';
import { z } from 'zod';
import { perform } from '../platform/callable.js';
import {
  agreeToAi,
  anAiRequest,
  db,
  markDeleted,
  newUid,
  scriptedModel,
  subscribe,
  testPorts,
} from '../testing/index.js';
import * as aiAnswers from './aiAnswers.js';
import { modelFailure } from './modelFailure.js';
import { answerWithModel } from './pipeline.js';
import { aiInput } from './request.js';

const KIND = { word: 'kind' };
const MIDNIGHT = instantOf('2027-01-08T00:00:00+01:00');

const operation = {
  input: aiInput({
    name: z.string().default('word'),
    topic: z.string().optional(),
    scanId: z.string().optional(),
  }),
  handle: (request, ports) =>
    answerWithModel(request, ports, {
      name: request.input.name,
      schema: z.object({ word: z.string() }),
      check: (reply) => reply.word !== 'unkind' && reply,
    }),
};

function aMember(...replies) {
  const her = { uid: newUid(), now: MIDNIGHT - 2 * HOUR, model: scriptedModel(...replies) };
  const ports = testPorts({ model: her.model, now: () => her.now });
  const agreed = agreeToAi(her.uid);
  her.ask = async (fields) =>
    perform(operation, { uid: await agreed, data: anAiRequest(fields) }, ports);
  her.outcome = (fields) =>
    her.ask(fields).then(
      () => 'answered',
      (error) => error.kind ?? error,
    );
  her.collect = (ids) => perform(aiAnswers, { uid: her.uid, data: { zone: 'UTC', ...ids } }, ports);
  her.used = async () => (await her.collect()).allowance.used;
  her.askTimes = async (times) => {
    for (let done = 0; done < times; done += 1) await her.ask();
  };
  return her;
}

describe('the allowance', { concurrency: true }, () => {
  test('20 calls at once from a free member reach the model exactly 3 times', async () => {
    const her = aMember(KIND);
    const outcomes = await Promise.all(Array.from({ length: 20 }, () => her.outcome()));
    assert.deepEqual(outcomes.sort(), [
      ...Array(3).fill('answered'),
      ...Array(17).fill('freeLimit'),
    ]);
    assert.equal(her.model.questions.length, 3);
  });

  test('a subscriber’s 51st call is refused as fair use, with the time of the reset', async () => {
    const her = aMember(KIND);
    await subscribe(her.uid, MIDNIGHT);
    await her.askTimes(50);
    const allowance = {
      subscriber: true,
      used: 50,
      limit: 50,
      resetsAt: MIDNIGHT,
      freeSuggestionUsed: false,
      coveredScans: [],
    };
    await assert.rejects(her.ask(), { kind: 'fairUse', details: { allowance } });
    assert.equal(her.model.questions.length, 50);
  });

  test('hopping zones earns nothing, and her own midnight does', async () => {
    const her = aMember(KIND);
    await her.askTimes(3);
    her.now = MIDNIGHT - 1;
    for (const zone of ZONES) assert.equal(await her.outcome({ zone }), 'freeLimit');

    // In London this is an hour before another midnight.
    her.now = MIDNIGHT;
    await her.ask({ zone: 'Europe/London' });
    await her.askTimes(2);
    her.now += 2 * HOUR;
    assert.equal(await her.outcome({ zone: 'Europe/London' }), 'freeLimit');
  });

  test('an expired membership, or one claimed in her own data, grants nothing', async () => {
    const her = aMember(KIND);
    await subscribe(her.uid, her.now);
    await db.doc(`users/${her.uid}`).set({ role: 'subscriber', expiresAt: MIDNIGHT });
    await her.askTimes(3);
    assert.equal(await her.outcome({ subscriber: true, now: MIDNIGHT }), 'freeLimit');
  });

  test('five failures are given back, and later ones are not', async () => {
    const her = aMember('not JSON');
    const used = [];
    for (let call = 0; call < 8; call += 1)
      used.push(await her.ask().catch(({ details }) => details.allowance.used));
    assert.deepEqual(used, [0, 0, 0, 0, 0, 1, 2, 3]);
    assert.equal(await her.outcome(), 'freeLimit');
  });

  test('the daily suggestion is apart from her 3, and a subscriber’s refresh is a use', async () => {
    const her = aMember(KIND);
    await her.askTimes(3);
    assert.equal((await her.ask({ name: 'suggestion' })).allowance.freeSuggestionUsed, true);
    assert.equal(await her.outcome({ name: 'suggestion' }), 'freeLimit');
    await subscribe(her.uid, MIDNIGHT);
    assert.equal((await her.ask({ name: 'suggestion' })).allowance.used, 4);
  });

  test('a zone that the server does not know counts as UTC', async () => {
    const her = aMember(KIND);
    const { allowance } = await her.ask({ zone: 'GMT+08:00' });
    assert.equal(allowance.resetsAt, new Date(her.now).setUTCHours(24, 0, 0, 0));
  });

  test('with no model, nothing is counted', async () => {
    const her = aMember(KIND);
    her.model.isSet = false;
    const { kind, details } = await her.ask().catch((error) => error);
    assert.deepEqual([kind, details.allowance.limit], ['aiUnavailable', 3]);
    assert.equal((await db.doc(`aiUsage/${her.uid}`).get()).exists, false);
  });
});

describe('the retry', { concurrency: true }, () => {
  for (const [fault, first] of Object.entries({
    'breaks the schema': { word: 7 },
    'fails the function’s own check': { word: 'unkind' },
    'was turned away by a busy server': modelFailure('rateLimited', { retryAfterMs: 1 }),
  }))
    test(`a reply that ${fault} is asked for once more, as the same use`, async () => {
      const her = aMember(first, KIND);
      const { word, allowance } = await her.ask();
      assert.deepEqual([word, allowance.used, her.model.questions.length], ['kind', 1, 2]);
    });

  test('there is no third try', async () => {
    const her = aMember({}, {}, KIND);
    assert.equal(await her.outcome(), 'unreadable');
    assert.equal(her.model.questions.length, 2);
  });
});

describe('request ids', { concurrency: true }, () => {
  const requestId = 'the-same-id';

  test('a repeat gets the first answer, at the limit, months later and with no model', async () => {
    const her = aMember({ word: 'first' }, KIND);
    await her.ask({ requestId });
    await her.askTimes(2);
    assert.equal((await her.ask({ requestId })).word, 'first');
    her.now += 100 * DAY;
    her.model.isSet = false;
    assert.equal((await her.ask({ requestId })).word, 'first');
    assert.deepEqual([her.model.questions.length, await her.used()], [3, 0]);
  });

  test('a repeat that overtakes the first call waits for it', async () => {
    let repeat;
    const her = aMember(() => {
      repeat = her.ask({ requestId });
      return sleep(300, KIND);
    });
    assert.deepEqual(await her.ask({ requestId }), await repeat);
    assert.deepEqual([her.model.questions.length, await her.used()], [1, 1]);
  });

  test('an id reused for other input is counted', async () => {
    const her = aMember(KIND);
    for (const topic of ['a', 'b', 'c']) await her.ask({ requestId, topic });
    assert.equal(await her.outcome({ requestId, topic: 'd' }), 'freeLimit');
  });

  test('a call that dies with its server is given back, and its repeat is one use', async () => {
    let her;
    await new Promise((died) => {
      her = aMember(() => new Promise(died), KIND);
      her.ask({ requestId });
    });
    const meanwhile = await her.collect({ waiting: [requestId] });
    assert.deepEqual([meanwhile.pending, meanwhile.allowance.used], [[requestId], 1]);

    her.now += MINUTE;
    const after = await her.collect({ waiting: [requestId] });
    assert.deepEqual([after.pending, after.answers, after.allowance.used], [[], {}, 0]);
    const { word, allowance } = await her.ask({ requestId });
    assert.deepEqual([word, allowance.used], ['kind', 1]);
  });

  test('an answer waits for her phone alone, until that has received it', async () => {
    const her = aMember(KIND);
    await her.ask({ requestId });
    her.now += 400 * DAY;
    const waiting = [requestId];
    assert.deepEqual((await aMember().collect({ waiting, received: waiting })).answers, {});
    assert.deepEqual((await her.collect({ waiting })).answers, { [requestId]: KIND });
    await her.collect({ received: waiting });
    assert.deepEqual(await db.doc(`accounts/${her.uid}`).listCollections(), []);
  });
});

describe('consent', { concurrency: true }, () => {
  test('withdrawn on any phone stops new calls for free, but not an answer that she paid for', async () => {
    const her = aMember(KIND);
    await her.ask({ requestId: 'paid' });
    await agreeToAi(her.uid, { aiConsent: false });
    assert.equal(await her.outcome(), 'noConsent');
    assert.equal(await her.outcome({ requestId: 'paid' }), 'answered');
    assert.deepEqual([her.model.questions.length, await her.used()], [1, 1]);
    await agreeToAi(her.uid);
    assert.equal(await her.outcome(), 'answered');
  });

  test('is needed in the first place, and for each new provider', async () => {
    const her = aMember(KIND);
    const stranger = { uid: newUid(), data: anAiRequest() };
    await assert.rejects(perform(operation, stranger, testPorts({ model: her.model })), {
      kind: 'noConsent',
    });
    her.model.provider = 'Another company';
    assert.deepEqual([await her.outcome(), her.model.questions], ['noConsent', []]);
  });
});

describe('a scan', { concurrency: true }, () => {
  const scanId = 'granola';

  test('on her last use takes three photos across functions, and no more', async () => {
    const her = aMember(KIND);
    await her.askTimes(2);
    const { allowance } = await her.ask({ name: 'label', scanId });
    assert.deepEqual(allowance.coveredScans, [
      { id: scanId, photosLeft: 2, until: her.now + 10 * MINUTE },
    ]);
    assert.equal(await her.outcome({ name: 'label', scanId: 'another' }), 'freeLimit');

    const names = ['label', 'panel', 'label', 'panel'];
    const outcomes = await Promise.all(names.map((name) => her.outcome({ name, scanId })));
    assert.deepEqual(outcomes.sort(), ['answered', 'answered', 'freeLimit', 'freeLimit']);
  });

  test('costs another use after ten minutes by the server’s clock', async () => {
    const her = aMember(KIND);
    await her.ask({ scanId });
    her.now += 10 * MINUTE + 1;
    assert.equal((await her.ask({ scanId })).allowance.used, 2);
  });
});

describe('a deleted account', { concurrency: true }, () => {
  test('never reaches the model', async () => {
    const her = aMember(KIND);
    await markDeleted(her.uid);
    assert.deepEqual([await her.outcome(), her.model.questions], ['accountDeleted', []]);
  });

  test('gets nothing written back by a call that was under way', async () => {
    const her = aMember(async () => {
      await markDeleted(her.uid);
      await db.doc(`aiUsage/${her.uid}`).delete();
      return KIND;
    });
    assert.equal(await her.outcome(), 'accountDeleted');
    assert.equal((await db.doc(`aiUsage/${her.uid}`).get()).exists, false);
    assert.deepEqual(await db.doc(`accounts/${her.uid}`).listCollections(), []);
  });
});
