import assert from 'node:assert/strict';
import { setImmediate as quiet } from 'node:timers/promises';
import { isProblem, Problem } from '@demilune/core/problems';
import { isSameCopy, mergeCopies } from '@demilune/core/records';
import { PAGE_LIMITS } from '@demilune/core/sync';
import { openAccount } from '../../account.js';
import { memoryStorage } from '../memoryStorage.js';
import { aPhone, aServer, KEYS, memoryMedia, NOON, syncOneByOne } from '../phones.js';
import { createLedger } from './ledger.js';
import { memberActions, settingsAsRecord } from './member.js';
import { createNetwork } from './network.js';
import { byItem, IN_PLAY } from './records.js';

const EXPECTED_FAILURES = ['offline', 'serverTrouble', 'storageFull', 'recordDeleted'];

/** All that a phone holds by collection, deletion markers included. */
async function storedOn({ log }) {
  const names = [...IN_PLAY, 'changes'];
  const lists = await log.readAll(names.map((name) => [name, { raw: true }]));
  return Object.fromEntries(names.map((name, at) => [name, lists[at]]));
}

/** Holds at every moment: whatever a phone has told its screens of, it holds once, and no older. */
function checkInvariants(phone, stored) {
  const records = Object.values(stored).flat();
  const byId = new Map(records.map((record) => [record.id, record]));
  assert.equal(byId.size, records.length, 'a record is doubled');
  for (const [id, announced] of phone.announced) {
    const held = byId.get(id);
    assert(
      held && isSameCopy(mergeCopies(held, announced), held),
      `${id} was shown and is not stored`,
    );
  }
}

const aNewPhone = () => ({
  texts: new Map(),
  keptPhotos: new Map(),
  announced: new Map(),
  stored: {},
  clockError: 0,
});

/** Plays a script on three phones and one server, and throws if an invariant is broken. */
export async function play({ pageSize, areClocksRight, steps }, tally) {
  let time = NOON;
  let idsMade = 0;
  const newId = () => String((idsMade += 1)).padStart(8, '0');
  const server = aServer({ pageLimits: { ...PAGE_LIMITS, records: pageSize }, now: () => time });
  const network = createNetwork(server, tally);
  const media = memoryMedia();
  const ledger = createLedger({ now: () => time, areClocksRight });
  const phones = [0, 1, 2].map(aNewPhone);
  const faults = [];

  async function boot(phone, send = network.send) {
    if (phone.app) phone.app.storage.writesLeft = 0;
    const storage = memoryStorage(phone.texts);
    const ifAlive =
      (call) =>
      (...given) =>
        storage.writesLeft === 0 ? new Promise(() => {}) : call(...given);
    const put = (...photo) =>
      phone.isUploadFailing ? Promise.reject(new Problem('serverTrouble')) : media.put(...photo);
    phone.isUploadFailing = false;
    phone.app = await aPhone({
      storage,
      newId,
      keptPhotos: phone.keptPhotos,
      now: () => time + phone.clockError,
      send: ifAlive(send),
      media: { ...media, put: ifAlive(put) },
    });
    phone.app.log.subscribe(({ changes }) =>
      changes.forEach(({ after }) => phone.announced.set(after.id, after)),
    );
  }

  // On a copy, so that looking loads and repairs nothing for the phone itself.
  async function checkAsIfKilledNow(phone) {
    if (phone.checkedAfter === phone.app.storage.writes.at(-1)) return;
    phone.checkedAfter = phone.app.storage.writes.at(-1);
    const storage = memoryStorage(new Map(phone.texts));
    const copy = await openAccount({ storage, uid: phone.app.uid, now: () => time, newId });
    phone.stored = await storedOn(copy);
    checkInvariants(phone, phone.stored);
    assert.equal(copy.log.damage.getState().foundAt, -Infinity, 'a kill is taken for damage');
  }

  function begin(work, onDone, onRefused) {
    work.then(onDone, (error) => {
      if (!isProblem(error, ...EXPECTED_FAILURES)) faults.push(error);
      if (isProblem(error, 'storageFull')) tally('writes refused by a full disk');
      onRefused?.();
    });
  }

  const actions = {
    ...memberActions({ ledger, begin, newId, tally }),
    sync: ({ app }) => app.sync.status.getState().syncing || begin(app.sync.run()),
    uploadPhotos(phone, { isFailing }) {
      phone.isUploadFailing = isFailing;
      begin(phone.app.photos.catchUp());
    },
    carry: (_, step) => network.carry(step),
    killSoon: ({ app }, { writes }) => Object.assign(app.storage, { writesLeft: writes }),
    fillDiskSoon: ({ app }, { writes }) => app.storage.fillAfter(writes),
    freeDisk: ({ app }) => Object.assign(app.storage, { isFull: false }),
    setClock: (phone, { error }) => areClocksRight || Object.assign(phone, { clockError: error }),
    wait: (_, { ms }) => (time += ms),
    restart(phone, { collection, losesCatalogue }) {
      if (losesCatalogue) phone.texts.set(KEYS.catalogue(collection), '{"cur');
      return boot(phone);
    },
    async look(phone) {
      await quiet();
      if (phone.app.storage.writesLeft > 0) checkInvariants(phone, await storedOn(phone.app));
    },
  };

  async function take(step) {
    const phone = phones[step.phone];
    time += 1000;
    if (phone.app.storage.writesLeft === 0) {
      tally('kills between two writes');
      await boot(phone);
    }
    await actions[step.action](phone, step);
    for (let turn = 0; turn < step.turns; turn += 1) await Promise.resolve();
    if (step.turns !== null) return;
    await quiet();
    for (const each of phones) await checkAsIfKilledNow(each);
  }

  /** Everything works again, a fourth phone joins, and all sync until nothing is left. */
  async function settle() {
    const everyPhone = [...phones, aNewPhone()];
    for (const phone of everyPhone) await boot(Object.assign(phone, { clockError: 0 }), server);
    await quiet();
    while (!network.isQuiet()) network.carry({ pick: 0 });
    await quiet();
    const apps = everyPhone.map(({ app }) => app);
    await syncOneByOne(...apps, ...apps);
    for (const { photos } of apps) await photos.catchUp();
    await syncOneByOne(...apps, ...apps);

    const { changes, ...logs } = await storedOn(apps[0]);
    for (const phone of everyPhone) {
      const stored = await storedOn(phone.app);
      checkInvariants(phone, stored);
      assert(isSameCopy(stored, { changes, ...logs }), 'the phones differ');
      assert.equal(phone.app.sync.status.getState().unsent, 0);
    }
    const records = Object.values(logs)
      .flat()
      .filter(({ deleted }) => !deleted);
    const offered = apps.flatMap(({ values }) => values.get('orphanedEdits'));
    const offeredIds = offered.map(({ record }) => record.id);
    ledger.check([...records.map(byItem), settingsAsRecord(changes)], {
      offeredIds,
      uploaded: media.uploaded,
    });
    media.uploaded.forEach(() => tally('photos uploaded'));
    new Set(offeredIds).forEach(() => tally('edits of a deleted record offered back'));
  }

  for (const phone of phones) await boot(phone);
  for (const step of steps) await take(step);
  await settle();
  if (faults.length > 0) throw faults[0];
}
