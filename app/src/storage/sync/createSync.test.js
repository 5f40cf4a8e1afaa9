import { DAY } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { currentSettings } from '@demilune/core/profile';
import { QUOTA } from '@demilune/core/sync';
import { memoryFirestore } from '../../../../functions/src/sync/testing/memoryFirestore';
import { readHome } from '../log/homeRecords';
import { historyOf, mealOfThree } from '../testing/history';
import { memoryStorage } from '../testing/memoryStorage';
import { aDrink, aPhone, aServer, NOON, slowLink, syncOneByOne, TODAY } from '../testing/phones';

const twoPhones = (send = aServer()) => Promise.all([aPhone({ send }), aPhone({ send })]);

describe('two phones that were offline', () => {
  test('add up their water, and both keep the setting they changed', async () => {
    const [one, other] = await twoPhones();
    await one.log.add('water', aDrink(TODAY, 250));
    await one.log.saveSettings({ profile: { waterGoalMl: 2500 } });
    await other.log.add('water', aDrink(TODAY, 250));
    await other.log.saveSettings({ profile: { heightCm: 170 } });
    await syncOneByOne(one, other, one);

    for (const { log } of [one, other]) {
      expect((await log.read('water')).map(({ ml }) => ml)).toEqual([250, 250]);
      expect(currentSettings(await log.read('changes')).profile).toMatchObject({
        waterGoalMl: 2500,
        heightCm: 170,
      });
    }
  });
});

test('a clock a year fast cannot freeze a record', async () => {
  const send = aServer();
  const [fast, right] = [
    await aPhone({ send, now: () => NOON + 365 * DAY }),
    await aPhone({ send }),
  ];
  const drink = await fast.log.add('water', aDrink());
  await syncOneByOne(fast, right);
  await right.log.update('water', drink, { ml: 500 });
  await syncOneByOne(right, fast);
  expect(await fast.log.read('water')).toMatchObject([{ ml: 500 }]);
});

test('an edit made while its record is in flight is sent too', async () => {
  const server = aServer();
  const send = jest.fn(server);
  const [one, other] = await twoPhones(send);
  const drink = await one.log.add('water', aDrink());
  send.mockImplementationOnce(async (request) => {
    await one.log.update('water', drink, { ml: 500 });
    return server(request);
  });
  await syncOneByOne(one, other);
  expect(await other.log.read('water')).toMatchObject([{ ml: 500 }]);
});

test('a refused record stays on her phone, blocks nothing, and goes once it is edited', async () => {
  const server = aServer();
  const spoil = (item) => (item.record.ml === 666 ? { ...item, record: {} } : item);
  const [one, other] = await twoPhones((request) =>
    server({ ...request, push: request.push.map(spoil) }),
  );
  const refused = await one.log.add('water', aDrink(TODAY, 666));
  const sound = await one.log.add('water', aDrink());
  await syncOneByOne(one, other);

  expect(await one.log.read('water')).toEqual([refused, sound]);
  expect(await other.log.read('water')).toEqual([sound]);
  expect(one.sync.status.getState()).toMatchObject({
    unsent: 1,
    problem: { kind: 'recordsRefused' },
  });

  await one.log.update('water', refused, { ml: 600 });
  await one.sync.run();
  expect(one.sync.status.getState()).toMatchObject({ unsent: 0, problem: null });
});

test('a full account says so, keeps her records, and takes them once there is room', async () => {
  const db = memoryFirestore(() => NOON);
  const setUsed = (recordBytes) =>
    db.runTransaction((transaction) =>
      transaction.set(db.collection('accounts').doc('ana'), { recordBytes }),
    );
  const { log, sync } = await aPhone({ send: aServer({ db }) });
  await setUsed(QUOTA.recordBytes);
  await log.add('water', aDrink());
  await sync.run();
  expect(sync.status.getState()).toMatchObject({ unsent: 1, problem: { kind: 'accountFull' } });

  await setUsed(0);
  await sync.run();
  expect(sync.status.getState()).toMatchObject({ unsent: 0, problem: null });
});

test('a record too large for any request blocks nothing', async () => {
  const [one, other] = await twoPhones();
  const finding = {
    ingredient: 'Sugar',
    category: 'additive',
    risk: 'low',
    reason: '\u0001'.repeat(400),
  };
  const scan = {
    createdAt: `${TODAY}T09:00:00Z`,
    text: '',
    complete: true,
    verdict: null,
    summary: '',
  };
  await one.log.add('scans', { ...scan, findings: Array(500).fill(finding) });
  const drink = await one.log.add('water', aDrink());
  await syncOneByOne(one, other);
  expect(await other.log.read('water')).toEqual([drink]);
  expect(one.sync.status.getState().unsent).toBe(1);
});

test('an expired session keeps the queue, and another account never sees it', async () => {
  const server = aServer();
  let tokenUid = null;
  const send = (request) =>
    tokenUid ? server(request, tokenUid) : Promise.reject(new Problem('signedOut'));
  const ana = await aPhone({ send });
  const drink = await ana.log.add('water', aDrink());
  await expect(ana.sync.run()).rejects.toMatchObject({ kind: 'signedOut' });

  tokenUid = 'bea';
  const bea = await aPhone({ send, uid: 'bea', storage: ana.storage });
  await expect(ana.sync.run()).rejects.toMatchObject({ kind: 'signedOut' });
  await bea.sync.run();
  expect(await bea.log.read('water')).toEqual([]);

  tokenUid = ana.uid;
  const elsewhere = await aPhone({ send });
  await syncOneByOne(await ana.restart(), elsewhere);
  expect(await elsewhere.log.read('water')).toEqual([drink]);
});

test('an answer that arrives after the log has closed writes nothing', async () => {
  const server = aServer();
  const phone = await aPhone({ send: (request) => phone.close().then(() => server(request)) });
  await phone.log.add('water', aDrink());
  const before = new Map(phone.storage.texts);
  await expect(phone.sync.run()).rejects.toMatchObject({ kind: 'signedOut' });
  expect(phone.storage.texts).toEqual(before);
});

describe('from a newer version', () => {
  const envelope = { date: TODAY, rev: '00mxyz0000-testtest' };
  const sending = (lists) =>
    jest.fn(async () => {
      const cursor = Object.fromEntries(Object.keys(lists).map((name) => [name, 1]));
      const records = Object.entries(lists).map(([collection, record]) => ({ collection, record }));
      return { refused: [], records, cursor, serverCursor: cursor };
    });

  test('a collection and fields at any depth are kept, through an edit and a restart', async () => {
    const { items, ...fields } = mealOfThree(`${TODAY}T12:00:00Z`);
    const meals = {
      id: 'lunch',
      ...envelope,
      ...fields,
      mood: 'calm',
      items: [{ ...items[0], fibreG: 2 }],
    };
    const sleep = { id: 'night', ...envelope, hours: 8 };
    const send = sending({ meals, sleep });
    const phone = await aPhone({ send });
    await phone.sync.run();
    await phone.log.update('meals', meals, { note: 'Half' });

    const { log, sync } = await phone.restart();
    expect(await log.read('sleep')).toEqual([sleep]);
    await sync.run();
    expect(send.mock.lastCall[0]).toMatchObject({
      cursor: { sleep: 1 },
      push: [{ record: { ...meals, note: 'Half' } }],
    });
  });

  test('a kept collection is read and edited once an update knows it', async () => {
    const drink = { id: 'cup', ...envelope, ...aDrink() };
    const before = await aPhone({ send: sending({ sips: drink }) });
    await before.sync.run();
    const texts = [...before.storage.texts].map(([key, text]) => [
      key.replace('/sips', '/water'),
      text,
    ]);

    const phone = await aPhone({ storage: memoryStorage(new Map(texts)) });
    await phone.log.update('water', drink, { ml: 500 });
    const { log } = await phone.restart();
    expect(await log.read('water', { from: TODAY, to: TODAY })).toMatchObject([{ ml: 500 }]);
  });

  test('a value that this version cannot read is not skipped', async () => {
    const water = { id: 'cup', ...envelope, ...aDrink(TODAY, 9000) };
    const { log, sync } = await aPhone({ send: sending({ water }) });
    await expect(sync.run()).rejects.toMatchObject({ kind: 'appOutdated' });
    expect(log.catalogueOf('water').cursor).toBe(0);
  });
});

describe('a new phone', () => {
  const server = aServer();
  const history = historyOf(240, TODAY);
  let old;
  beforeAll(async () => {
    old = await aPhone({ send: server });
    for (const [name, records] of Object.entries(history)) await old.log.addAll(name, records);
    await old.sync.run();
  });

  async function expectWhole({ log, sync }) {
    expect(sync.status.getState()).toMatchObject({ restoring: null, incomplete: [] });
    for (const name of Object.keys(history))
      expect(await log.read(name)).toEqual(await old.log.read(name));
  }

  test('has Home after one page, and knows over a restart that the rest is missing', async () => {
    const send = jest
      .fn(server)
      .mockImplementationOnce(server)
      .mockRejectedValueOnce(new Problem('offline'));
    const fresh = await aPhone({ send });
    await expect(fresh.sync.run()).rejects.toMatchObject({ kind: 'offline' });
    expect(await readHome(fresh.log, TODAY)).toEqual(await readHome(old.log, TODAY));

    const restarted = await fresh.restart();
    const { firstPageLoaded, incomplete, restoring } = restarted.sync.status.getState();
    expect([firstPageLoaded, incomplete.includes('meals'), restoring > 0]).toEqual([
      true,
      true,
      true,
    ]);
    await restarted.sync.run();
    await expectWhole(restarted);
  });

  test.each([
    [250, 15],
    [25, 40],
  ])('at %i kbit/s has Home within %i s, and then the rest', async (kbits, seconds) => {
    const link = slowLink(server, kbits);
    const fresh = await aPhone(link);
    let homeAt;
    fresh.sync.status.subscribe(
      ({ firstPageLoaded }) => firstPageLoaded && (homeAt ??= link.now()),
    );
    await fresh.sync.run().catch(fresh.sync.run);
    expect(homeAt - NOON).toBeLessThan(seconds * 1000);
    await expectWhole(fresh);
  });
});
