import assert from 'node:assert/strict';
import { setImmediate as quiet } from 'node:timers/promises';
import { isProblem } from '@demilune/core/problems';
import { PAGE_LIMITS } from '@demilune/core/sync';
import { createSync } from '../../sync/createSync.js';
import { memoryStorage } from '../memoryStorage.js';
import { aPhone, aServer, KEYS, NOON } from '../phones.js';
import { createLedger } from './ledger.js';
import { createNetwork } from './network.js';
import { FIELDS } from './scripts.js';

const IN_PLAY = Object.keys(FIELDS);
const listsOn = ({ log }) => log.readAll(IN_PLAY.map((name) => [name]));

/** Plays a script on three phones and one server, and throws if a promise is broken. */
export async function play({ pageSize, steps }, tally) {
  const server = aServer({ pageLimits: { ...PAGE_LIMITS, records: pageSize } });
  const network = createNetwork(server, tally);
  const ledger = createLedger();
  const phones = [0, 1, 2].map(() => ({ texts: new Map(), clockError: 0, lists: [] }));
  const faults = [];
  let time = NOON;
  let idsMade = 0;
  const newId = () => String((idsMade += 1)).padStart(8, '0');

  async function boot(phone, send = network.send) {
    if (phone.app) phone.app.storage.writesLeft = 0;
    const now = () => time + phone.clockError;
    const app = await aPhone({ storage: memoryStorage(phone.texts), now, newId });
    app.log.subscribe(({ changes }) =>
      changes.forEach(({ after }) => ledger.announced(phone, after)),
    );
    const sendIfAlive = (request) =>
      app.storage.writesLeft === 0 ? new Promise(() => {}) : send(request);
    phone.app = { ...app, sync: createSync({ account: app, send: sendIfAlive, now }) };
  }

  // On a copy, so that looking loads and repairs nothing for the phone itself.
  async function checkAsIfKilledNow(phone) {
    if (phone.checkedAfter === phone.app.storage.writes.at(-1)) return;
    phone.checkedAfter = phone.app.storage.writes.at(-1);
    phone.lists = await listsOn(await aPhone({ storage: memoryStorage(new Map(phone.texts)) }));
    ledger.checkShown(phone, phone.lists.flat());
  }

  function begin(work, onDone, onRefused) {
    work.then(onDone, (error) => {
      if (!isProblem(error, 'offline', 'storageFull', 'invalidRecord')) faults.push(error);
      if (isProblem(error, 'storageFull')) tally('writes refused by a full disk');
      onRefused?.();
    });
  }

  function confirmSave(record) {
    tally(record.formerDates ? 'saves of a moved record' : 'other saves');
    ledger.saved(record);
  }

  function onScreen(phone, { collection, pick }) {
    const records = phone.lists[IN_PLAY.indexOf(collection)] ?? [];
    return records[pick % records.length];
  }

  const actions = {
    add(phone, { collection, date, amount }) {
      const id = newId();
      const saving = phone.app.log.add(collection, { id, ...FIELDS[collection](date, amount) });
      begin(saving, confirmSave, () => ledger.refused(id));
    },
    update(phone, { collection, date, amount, pick }) {
      const record = onScreen(phone, { collection, pick });
      if (record)
        begin(
          phone.app.log.update(collection, record, FIELDS[collection](date, amount)),
          confirmSave,
        );
    },
    remove(phone, step) {
      const record = onScreen(phone, step);
      if (!record) return;
      tally('deletions');
      ledger.deleting(record.id);
      begin(phone.app.log.remove(step.collection, record), () => ledger.deleted(record.id));
    },
    sync: ({ app }) => app.sync.status.getState().syncing || begin(app.sync.run()),
    carry: (_, step) => network.carry(step),
    killSoon: ({ app }, { writes }) => Object.assign(app.storage, { writesLeft: writes }),
    fillDiskSoon: ({ app }, { writes }) => app.storage.fillAfter(writes),
    freeDisk: ({ app }) => Object.assign(app.storage, { isFull: false }),
    setClock: (phone, { error }) => Object.assign(phone, { clockError: error }),
    restart(phone, { collection, losesCatalogue }) {
      if (losesCatalogue) phone.texts.set(KEYS.catalogue(collection), '{"cur');
      return boot(phone);
    },
    async look(phone) {
      await quiet();
      if (phone.app.storage.writesLeft > 0)
        ledger.checkShown(phone, (await listsOn(phone.app)).flat());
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

  async function settle() {
    const everyPhone = [...phones, { texts: new Map(), clockError: 0 }];
    for (const phone of everyPhone) await boot(phone, server);
    await quiet();
    while (!network.isQuiet()) network.carry({ pick: 0 });
    await quiet();
    for (const phone of [...everyPhone, ...everyPhone]) await phone.app.sync.run();

    const logs = await Promise.all(everyPhone.map(async ({ app }) => (await listsOn(app)).flat()));
    everyPhone.forEach((phone, at) => {
      ledger.checkShown(phone, logs[at]);
      assert.equal(phone.app.sync.status.getState().unsent, 0);
    });
    ledger.checkSettled(logs);
  }

  for (const phone of phones) await boot(phone);
  for (const step of steps) await take(step);
  await settle();
  if (faults.length > 0) throw faults[0];
}
