import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays, dateOf, DAY, stampOf } from '@demilune/core/dates';
import { deletionOf, FORMAT_VERSION, nextRevision } from '@demilune/core/records';
import { bytesOf, PUSH_LIMITS, QUOTA } from '@demilune/core/sync';
import { aChange, aFast, aMeal, anOnboarding, aPeriod, aWeight } from '@demilune/core/testing';
import { perform } from '../platform/callable.js';
import { callOverHttp, db, markDeleted, newUid, signedIn, testPorts } from '../testing/index.js';
import { readProfileField } from './readProfileField.js';
import { recordsRef } from './stored.js';
import * as syncLogs from './syncLogs.js';

const TODAY = '2027-03-24';
const ports = testPorts();

const itemsOf = (lists) =>
  Object.entries(lists).flatMap(([collection, records]) =>
    records.map((record) => ({ collection, record })),
  );
const requestOf = (account, fields) => ({ format: FORMAT_VERSION, account, ...fields });
const sync = (uid, fields) => perform(syncLogs, { uid, data: requestOf(uid, fields) }, ports);
const push = (uid, lists, cursor) => sync(uid, { push: itemsOf(lists), cursor });
const pageOf = (uid, limits, fields) =>
  syncLogs.handle({ uid, input: syncLogs.input.parse(requestOf(uid, fields)) }, ports, limits);
const recordsIn = (page) => page.records.map(({ record }) => record);
const later = (record, fields) => ({
  ...record,
  ...fields,
  rev: nextRevision({ previous: record.rev, now: 0, nonce: 'laterone' }),
});
const daysAgo = (count) =>
  Array.from({ length: count }, (_, days) => addDays(TODAY, -days)).reverse();

describe('who may sync', () => {
  const weights = [aWeight(TODAY, 60)];

  test('the owner stores her records and reads them back', async () => {
    const her = await signedIn();
    await callOverHttp('syncLogs', requestOf(her.uid, { push: itemsOf({ weights }) }), her);
    assert.deepEqual(recordsIn(await callOverHttp('syncLogs', requestOf(her.uid), her)), weights);
  });

  test('a stranger neither reads her records, writes to them nor receives her queue', async () => {
    const [uid, stranger] = [newUid(), await signedIn()];
    await push(uid, { weights });
    const asHer = requestOf(uid, { push: itemsOf({ weights: [later(weights[0], { kg: 99 })] }) });
    await assert.rejects(callOverHttp('syncLogs', asHer, stranger), { kind: 'signedOut' });
    assert.deepEqual(recordsIn(await sync(stranger.uid)), []);
    assert.deepEqual(recordsIn(await sync(uid)), weights);
  });

  test('the signed-out are refused', async () => {
    await assert.rejects(callOverHttp('syncLogs', requestOf(newUid())), { kind: 'signedOut' });
  });

  test('a deleted account can neither read nor bring anything back', async () => {
    const uid = newUid();
    await markDeleted(uid);
    await assert.rejects(push(uid, { weights }), { kind: 'accountDeleted' });
    await assert.rejects(sync(uid), { kind: 'accountDeleted' });
    assert((await recordsRef(db, uid, 'weights').get()).empty);
  });
});

describe('what is refused', () => {
  test('an entitlement, a count, a role and a bad value, each by name, while the rest is stored', async () => {
    const uid = newUid();
    const sound = aWeight(TODAY, 60);
    const { refused } = await push(uid, {
      entitlements: [{ id: uid, plan: 'year' }],
      aiUsage: [{ id: uid, count: 0 }],
      changes: [aChange(TODAY, { profile: { role: 'admin' } })],
      weights: [aWeight(TODAY, 60, { seq: 9 }), aWeight(TODAY, 900), null, sound],
    });
    assert.deepEqual(refused, [
      { index: 0, reason: 'notHerCollection', name: 'entitlements' },
      { index: 1, reason: 'notHerCollection', name: 'aiUsage' },
      { index: 2, reason: 'notHerField', name: 'profile.role' },
      { index: 3, reason: 'notHerField', name: 'seq' },
      { index: 4, reason: 'invalidField', name: 'kg' },
      { index: 5, reason: 'invalidField', name: '' },
    ]);
    assert.deepEqual(recordsIn(await sync(uid)), [sound]);
    assert(!(await db.collection('entitlements').doc(uid).get()).exists);
  });

  test('another format, and too many records', async () => {
    const uid = newUid();
    await assert.rejects(sync(uid, { format: FORMAT_VERSION - 1 }), { kind: 'appOutdated' });
    await assert.rejects(sync(uid, { format: FORMAT_VERSION + 1 }), { kind: 'badRequest' });
    const weights = daysAgo(PUSH_LIMITS.records + 1).map((date) => aWeight(date, 60));
    await assert.rejects(push(uid, { weights }), { kind: 'tooLarge' });
  });

  test('what passes her quota, by name, until a deletion has made room', async () => {
    const uid = newUid();
    const meal = aMeal(`${TODAY}T12:00:00Z`, 400, { note: 'x'.repeat(500) });
    const weights = [aWeight(TODAY, 60)];
    await push(uid, { meals: [meal] });
    await db.doc(`accounts/${uid}`).update({ recordBytes: QUOTA.recordBytes });

    const { refused } = await push(uid, { meals: [meal], weights });
    assert.deepEqual(refused, [{ index: 1, reason: 'accountFull', name: 'weights' }]);
    assert.deepEqual((await push(uid, { meals: [deletionOf(meal)], weights })).refused, []);
  });

  test('not a text that was cut in the middle of an emoji', async () => {
    const uid = newUid();
    await push(uid, {
      meals: [aMeal(`${TODAY}T12:00:00Z`, 400, { note: 'Rice 🍚'.slice(0, -1) })],
    });
    assert.equal(recordsIn(await sync(uid))[0].note, 'Rice \ufffd');
  });
});

describe('merging', () => {
  test('a repeat changes nothing, and a phone is not sent its own records back', async () => {
    const uid = newUid();
    const weights = [aWeight(TODAY, 60)];
    const first = await push(uid, { weights });
    assert.deepEqual(first.records, []);
    const repeat = await push(uid, { weights: [...weights, ...weights] }, first.cursor);
    assert.deepEqual([repeat.records, repeat.cursor], [[], first.cursor]);
  });

  test('the later edit wins in either order, and a deletion is final', async () => {
    const uid = newUid();
    const weight = aWeight(TODAY, 60);
    const edited = later(weight, { kg: 61 });
    await push(uid, { weights: [edited] });
    assert.deepEqual(recordsIn(await push(uid, { weights: [weight] })), [edited]);

    const marker = { id: weight.id, date: TODAY, rev: weight.rev, deleted: true };
    await push(uid, { weights: [marker] });
    assert.deepEqual(recordsIn(await push(uid, { weights: [later(edited)] })), [marker]);
  });

  test('two phones that push at once both reach a third', async () => {
    const uid = newUid();
    const weights = [aWeight(TODAY, 60), aWeight(TODAY, 61)];
    await Promise.all(weights.map((weight) => push(uid, { weights: [weight] })));
    const page = await sync(uid);
    assert.deepEqual(
      recordsIn(page).sort((a, b) => a.kg - b.kg),
      weights,
    );
    assert.equal(page.cursor.weights, 2);
  });

  test('a stored document is parsed: a bad one is passed over, and a sound one is merged', async () => {
    const uid = newUid();
    const [spoilt, other] = [aWeight(TODAY, 60), aWeight(TODAY, 61)];
    const direct = later(other, { kg: 62 });
    await push(uid, { weights: [spoilt] });
    await recordsRef(db, uid, 'weights').doc(spoilt.id).update({ kg: 'heavy' });
    await recordsRef(db, uid, 'weights').doc(other.id).set(direct);

    const { records, more, cursor } = await sync(uid);
    assert.deepEqual({ records, more }, { records: [], more: false });
    assert.deepEqual(recordsIn(await push(uid, { weights: [other] }, cursor)), [direct]);
  });
});

describe('pages', () => {
  for (const limits of [
    { records: 4, bytes: 1e6 },
    { records: 1000, bytes: 700 },
  ])
    test(`of ${limits.records} records and ${limits.bytes} bytes give everything once`, async () => {
      const uid = newUid();
      const weights = daysAgo(8).map((date) => aWeight(date, 60));
      const meals = daysAgo(5).map((date) => aMeal(`${date}T12:00:00Z`, 480));
      await push(uid, { weights, meals });

      const pages = [await pageOf(uid, limits)];
      while (pages.at(-1).more)
        pages.push(await pageOf(uid, limits, { cursor: pages.at(-1).cursor }));
      assert.deepEqual(pages.flatMap(recordsIn), [...weights, ...meals]);
      for (const { records } of pages)
        assert(records.length <= limits.records && bytesOf(records) <= limits.bytes);
    });

  test('the first on a new phone holds what Home needs', async () => {
    const uid = newUid();
    const dates = daysAgo(60);
    const lists = {
      changes: [anOnboarding()],
      periods: [aPeriod(dates[0], dates[4])],
      fasts: dates.map((date) => aFast(`${date}T01:00:00Z`, `${date}T17:00:00Z`)),
      weights: dates.map((date) => aWeight(date, 60)),
      meals: dates.map((date) => aMeal(`${date}T18:00:00Z`, 400)),
    };
    await push(uid, lists);

    const page = await pageOf(uid, { records: 60, bytes: 1e6 }, { homeDate: TODAY });
    const ids = recordsIn(page).map(({ id }) => id);
    for (const { id } of Object.values(lists).map((list) => list.at(-1))) assert(ids.includes(id));
    assert(page.hasHome && page.more);
  });

  test('hold a record that is larger than the phone asked for', async () => {
    const uid = newUid();
    const weights = [aWeight(TODAY, 60), aWeight(TODAY, 61)];
    await push(uid, { weights });
    assert.deepEqual(recordsIn(await sync(uid, { pageBytes: 10 })), weights.slice(0, 1));
  });

  test('start again from a cursor that this database never issued', async () => {
    const uid = newUid();
    const weights = [aWeight(TODAY, 60)];
    await push(uid, { weights });
    assert.deepEqual(recordsIn(await sync(uid, { cursor: { weights: 50 } })), weights);
  });
});

test('an account of format 1 opens whole, and a change from a wrong clock is put right', async () => {
  const uid = newUid();
  const now = Date.now();
  const changeAt = (time, profile) =>
    aChange(dateOf(time), {
      order: time,
      rev: nextRevision({ now: time, nonce: 'released' }),
      profile,
    });
  const stored = {
    changes: [changeAt(now, { heightCm: 165 }), changeAt(now + 365 * DAY, { aiConsent: true })],
    meals: [aMeal(`${TODAY}T12:00:00Z`, 400, { photoId: 'lunch', photoKey: 'lunch' })],
  };
  await db.doc(`accounts/${uid}`).set({ seq: { changes: 2, meals: 1 } });
  for (const [name, records] of Object.entries(stored))
    for (const [at, record] of records.entries())
      await recordsRef(db, uid, name)
        .doc(record.id)
        .set({ ...record, seq: at + 1 });

  const clock = { sentAt: stampOf(Date.now()), syncedAt: 0 };
  const [first, corrected, meal] = recordsIn(await sync(uid, { clock }));
  assert.deepEqual([first, meal], [stored.changes[0], stored.meals[0]]);
  assert(corrected.order <= Date.now() && corrected.date <= dateOf(Date.now()));

  assert.equal(await readProfileField(db, uid, 'aiConsent'), true);
  await push(uid, { changes: [changeAt(Date.now(), { aiConsent: false })] });
  assert.equal(await readProfileField(db, uid, 'aiConsent'), false);
});
