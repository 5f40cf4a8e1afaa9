import { asPicked, CLUE, CRONOMETER, keenYears, ZERO } from '@demilune/core/imports/testing';
import { aPhone, aServer, syncOneByOne } from '@/storage/testing/phones';
import { importerOn } from './testing/importerOn';

const FILES = asPicked({ ...CRONOMETER, ...ZERO, ...CLUE });
const WHOLE = { meals: 3, weights: 4, fasts: 3, periods: 2, workoutLogs: 2 };
const NOTHING = { meals: 0, weights: 0, fasts: 0, periods: 0, workoutLogs: 0 };

async function countsOn({ log }) {
  const counts = {};
  for (const name of Object.keys(WHOLE))
    counts[name] = (await log.read(name, { raw: true })).filter(({ deleted }) => !deleted).length;
  return counts;
}

/** Lets `work` write `count` keys and then hang, and gives the phone as it starts again. */
async function killAfter(phone, count, work) {
  phone.storage.writesLeft = count;
  const killed = new Promise((resolve) => {
    phone.storage.onWrite = () => phone.storage.writesLeft === 0 && resolve(true);
  });
  const wasKilled = await Promise.race([killed, work().then(() => false)]);
  const restarted = await phone.restart();
  await importerOn(restarted).recover();
  return { wasKilled, restarted };
}

it('doubles nothing on two phones, and keeps an edit made before the second import', async () => {
  const send = aServer();
  const [a, b] = [await aPhone({ send }), await aPhone({ send })];
  await importerOn(a).run(FILES);
  await a.log.update('meals', (await a.log.read('meals'))[0], { type: 'lunch' });
  await importerOn(b).run(FILES);
  await syncOneByOne(a, b, a);

  for (const phone of [a, b]) {
    expect(await countsOn(phone)).toEqual(WHOLE);
    expect((await phone.log.read('meals'))[0].type).toBe('lunch');
    expect(await phone.log.read('imports')).toHaveLength(1);
  }
});

it('undoes an import from any phone, spares her own records, and takes it again', async () => {
  const send = aServer();
  const [a, b] = [await aPhone({ send }), await aPhone({ send })];
  await a.log.add('weights', { date: '2024-04-05', createdAt: '2024-04-05T07:00:00Z', kg: 63 });
  for (let round = 0; round < 2; round += 1) {
    const summary = await importerOn(a).run(FILES);
    await syncOneByOne(a, b);
    expect(await countsOn(b)).toEqual({ ...WHOLE, weights: 5 });
    await importerOn(b).undo(summary);
    await syncOneByOne(b, a);
    expect(await countsOn(a)).toEqual({ ...NOTHING, weights: 1 });
  }
});

it('leaves all or nothing after a kill at any write, and can then import in full', async () => {
  let writes = 1;
  for (; ; writes += 1) {
    const phone = await aPhone();
    const { wasKilled, restarted } = await killAfter(phone, writes, () =>
      importerOn(phone).run(FILES),
    );
    if (!wasKilled) break;
    expect([NOTHING, WHOLE]).toContainEqual(await countsOn(restarted));
    await importerOn(restarted).run(FILES);
    expect(await countsOn(restarted)).toEqual(WHOLE);
  }
  expect(writes).toBeGreaterThan(10);
});

it.each(['stopped', 'killed'])(
  'spares the same import on another phone when it is %s, whenever it syncs',
  async (how) => {
    const send = aServer();
    const a = await aPhone({ send });
    let b = await aPhone({ send });
    await importerOn(a).run(FILES);
    await a.sync.run();

    if (how === 'killed') {
      b.storage.writesLeft = 12;
      await new Promise((resolve) => {
        b.storage.onWrite = () => b.storage.writesLeft === 0 && resolve();
        importerOn(b).run(FILES);
      });
      b = await b.restart();
      expect(await b.log.countUnsent()).toBeGreaterThan(1);
    } else {
      const stopped = importerOn(b).run(FILES, async () => {
        if ((await b.log.countUnsent()) < 2) return;
        b.sync.run();
        await new Promise(setImmediate);
        throw new Error('stopped');
      });
      await expect(stopped).rejects.toThrow('stopped');
    }
    await b.sync.run();
    await importerOn(b).recover();
    await syncOneByOne(b, a);

    for (const phone of [a, b]) {
      expect(await countsOn(phone)).toEqual(WHOLE);
      expect((await phone.log.read('imports')).map(({ undone }) => undone)).toEqual([undefined]);
    }
  },
);

it('finishes an undo that was killed', async () => {
  const phone = await aPhone();
  const summary = await importerOn(phone).run(FILES);
  const { wasKilled, restarted } = await killAfter(phone, 3, () => importerOn(phone).undo(summary));
  expect(wasKilled).toBe(true);
  expect(await countsOn(restarted)).toEqual(NOTHING);
});

it('takes an import out again when storage has reached a size that it cannot pass', async () => {
  const phone = await aPhone();
  const { storage } = phone;
  const [multiSet, maxKeys] = [storage.multiSet.bind(storage), storage.texts.size + 5];
  storage.multiSet = async (entries) => {
    for (const entry of entries) {
      if (storage.texts.size >= maxKeys && !storage.texts.has(entry[0])) throw new Error('quota');
      await multiSet([entry]);
    }
  };
  const files = asPicked(keenYears(0.05, '2026-12-31'));
  await expect(importerOn(phone).run(files)).rejects.toMatchObject({ kind: 'storageFull' });
  expect(await phone.log.read('imports')).toEqual([]);
  expect(await countsOn(await phone.restart())).toEqual(NOTHING);
});

it('says that the phone is full, and clears up once there is room', async () => {
  const phone = await aPhone();
  phone.storage.fillAfter(7);
  await expect(importerOn(phone).run(FILES)).rejects.toMatchObject({ kind: 'storageFull' });
  const restarted = await phone.restart();
  await importerOn(restarted).run(FILES);
  expect(await countsOn(restarted)).toEqual(WHOLE);
});
