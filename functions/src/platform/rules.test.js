import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, describe, test } from 'node:test';
import {
  checkRecord,
  COLLECTION_NAMES,
  COLLECTIONS,
  contentOf,
  deletionOf,
  withEdit,
} from '@demilune/core/records';
import { aSampleOf } from '@demilune/core/testing';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import fc from 'fast-check';
import { deleteField, setLogLevel } from 'firebase/firestore';

setLogLevel('silent');
const rules = await readFile(new URL('../../../firestore.rules', import.meta.url), 'utf8');
// A project of its own, so that the odd documents written here meet no other test.
const environment = await initializeTestEnvironment({
  projectId: 'demo-rules',
  firestore: { rules },
});
after(() => environment.cleanup());

const signedInAs = (uid, claims) => environment.authenticatedContext(uid, claims).firestore();
const uid = randomUUID();
const owner = signedInAs(uid);
const stranger = signedInAs(randomUUID(), { admin: true, role: 'admin' });
const signedOut = environment.unauthenticatedContext().firestore();

const seed = (path, data) =>
  environment.withSecurityRulesDisabled((server) => server.firestore().doc(path).set(data));

const aRecord = (fields, collection) =>
  aSampleOf(collection in COLLECTIONS ? collection : 'water', { id: randomUUID(), ...fields });

const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => {
      assert.equal(error.code, 'permission-denied');
      return false;
    },
  );

const mayCreate = (who, collection, record, account = uid) =>
  isAllowed(who.doc(`users/${account}/${collection}/${record.id}`).set(record));

/** Which of the five operations `who` may do around a stored document. */
async function rightsOf(who, path) {
  const stored = who.doc(path);
  const sibling = aRecord({}, stored.parent.id);
  const attempts = {
    get: () => stored.get(),
    list: () => stored.parent.get(),
    create: () => stored.parent.doc(sibling.id).set(sibling),
    update: () => stored.update({ date: '2027-01-08' }),
    delete: () => stored.delete(),
  };
  const rights = [];
  for (const [name, attempt] of Object.entries(attempts))
    if (await isAllowed(attempt())) rights.push(name);
  return rights;
}

describe('the owner, a stranger and the signed-out', () => {
  const OWNER_RIGHTS = [
    ...COLLECTION_NAMES.map((name) => [
      `users/UID/${name}/one`,
      ['get', 'list', 'create', 'update'],
    ]),
    ['entitlements/UID', ['get']],
    ['aiUsage/UID', ['get']],
    ...[
      'users/UID',
      'users/UID/entitlements/one',
      'users/UID/meals/one/items/one',
      'accounts/UID',
      'accounts/UID/photos/one',
      'accounts/UID/uploads/one',
      'accounts/UID/usage/photos',
      'accounts/UID/aiAnswers/one',
      'receipts/UID',
      'passkeys/UID',
      'codes/UID',
      'roles/UID',
    ].map((path) => [path, []]),
  ];
  for (const [pattern, rights] of OWNER_RIGHTS)
    test(pattern, async () => {
      const path = pattern.replace('UID', uid);
      await seed(path, aRecord({ id: path.split('/').at(-1) }, path.split('/').at(-2)));
      const found = await Promise.all(
        [owner, stranger, signedOut].map((who) => rightsOf(who, path)),
      );
      assert.deepEqual(found, [rights, [], []]);
    });
});

test('nobody reads across accounts', async () => {
  assert.equal(await isAllowed(owner.collectionGroup('meals').get()), false);
});

test('she cannot create her own entitlement, count or account document', async () => {
  const newcomer = randomUUID();
  const her = signedInAs(newcomer);
  for (const collection of ['entitlements', 'aiUsage', 'accounts'])
    assert.equal(await isAllowed(her.doc(`${collection}/${newcomer}`).set({ count: 0 })), false);
});

test('a deleted account’s token is refused, though it is still valid', async () => {
  const leaver = randomUUID();
  const her = signedInAs(leaver);
  const paths = [`users/${leaver}/water/${leaver}`, `entitlements/${leaver}`, `aiUsage/${leaver}`];
  for (const path of paths) await seed(path, aRecord({ id: leaver }));
  await seed(`accounts/${leaver}`, { water: 1 });
  assert.equal(await mayCreate(her, 'water', aRecord(), leaver), true);

  await seed(`accounts/${leaver}`, { deletedAt: 1 });
  for (const path of paths) assert.deepEqual(await rightsOf(her, path), []);
});

test('no role or paid flag fits in a record, a profile, a plan or a deletion marker', async () => {
  for (const claim of [
    { role: 'admin' },
    { subscriber: true },
    { entitlement: { active: true } },
  ]) {
    for (const fields of [claim, { profile: claim }, { plan: claim }, { edits: claim }])
      assert.equal(await mayCreate(owner, 'changes', aRecord(fields, 'changes')), false);
    assert.equal(await mayCreate(owner, 'changes', { ...deletionOf(aRecord()), ...claim }), false);
  }
});

test('the server’s sync field cannot be set, changed or removed', async () => {
  assert.equal(await mayCreate(owner, 'water', aRecord({ seq: 1 })), false);
  const record = aRecord({ ml: 250, seq: 7 });
  const stored = owner.doc(`users/${uid}/water/${record.id}`);
  await seed(stored.path, record);
  for (const seq of [8, deleteField()])
    assert.equal(await isAllowed(stored.update({ seq })), false);
  assert.equal(await isAllowed(stored.update({ ml: 500 })), true);
});

test('a record keeps its id, and its deletion is final', async () => {
  const record = aRecord();
  assert.equal(await isAllowed(owner.doc(`users/${uid}/water/another`).set(record)), false);
  assert.equal(await mayCreate(owner, 'water', deletionOf(record)), true);
  assert.equal(await mayCreate(owner, 'water', record), false);
});

/** A record with every field, every list at its longest, and all of it edited. */
function theLargestRecord(collection) {
  const record = aSampleOf(collection, { id: randomUUID(), importId: 'import' }, 1000);
  const { id: _, ...edit } = contentOf(record);
  edit.items &&= record.items.map((item) => ({ ...item, name: 'Another' }));
  const edited = withEdit(collection, record, edit, { now: 0, nonce: 'testtest' });
  return { ...edited, formerDates: ['2027-01-01'] };
}

test('she can write and delete the largest sound record of every kind', async () => {
  for (const name of COLLECTION_NAMES) {
    const record = theLargestRecord(name);
    assert.ifError(checkRecord(name, record).error);
    for (const copy of [record, deletionOf(record)])
      assert(await mayCreate(owner, name, copy), name);
  }
});

test('a long list is checked for its length and at both ends', async () => {
  const meal = theLargestRecord('meals');
  const junk = { ...meal.items[0], name: 'x'.repeat(500_000) };
  for (const items of [
    [...meal.items, meal.items[0]],
    meal.items.with(0, junk),
    meal.items.with(-1, junk),
  ])
    assert.equal(await mayCreate(owner, 'meals', { ...meal, items }), false);
});

/** A copy of `value` for each place in it, with `junk` in that place. */
const spoiltCopies = (value, junk) =>
  Object.entries(Object(value) === value ? value : {}).flatMap(([key, inner]) =>
    [junk, ...spoiltCopies(inner, junk)].map((spoilt) =>
      Object.assign(structuredClone(value), { [key]: spoilt }),
    ),
  );

test('no field at any depth takes a long text, bare or wrapped', async () => {
  const text = 'x'.repeat(100_000);
  const writes = COLLECTION_NAMES.flatMap((name) =>
    [text, { text }, { [text.slice(0, 1000)]: 1 }].flatMap((junk) =>
      spoiltCopies(aSampleOf(name, { id: randomUUID() }, 1), junk).map((record) => ({
        name,
        record,
      })),
    ),
  ).filter(({ record }) => record.id.length === 36);
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(writes.length - 1)), async (at) => {
      assert.equal(
        await mayCreate(owner, writes[at].name, writes[at].record),
        false,
        writes[at].name,
      );
    }),
    { seed: 2, numRuns: 150 },
  );
  assert.equal(await mayCreate(owner, 'water', aRecord({ ml: 'x'.repeat(1_000_000) })), false);
  assert.equal(await mayCreate(owner, 'water', aRecord({ ml: '250' })), false);
});
