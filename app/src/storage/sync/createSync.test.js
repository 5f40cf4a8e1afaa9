import { DAY } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { currentSettings } from '@demilune/core/profile';
import { PAGE_LIMITS } from '@demilune/core/sync';
import { readHome } from '../log/homeRecords';
import { historyOf } from '../testing/history';
import { aDrink, anOpenFast, aPhone, aServer, NOON, TODAY } from '../testing/phones';
import { simulate } from '../testing/simulation';

const twoPhones = (send = aServer()) => Promise.all([aPhone({ send }), aPhone({ send })]);

async function syncInTurn(...phones) {
  for (const { sync } of phones) await sync.run();
}

test('three phones end the same through a bad network, wrong clocks and kills', async () => {
  const counts = await simulate({ runs: 30 });
  for (const event of [
    'messages dropped',
    'messages reordered',
    'requests repeated',
    'kills between two writes',
    'saves of a moved record',
  ])
    expect(counts[event]).toBeGreaterThan(30);
});

describe('two phones that were offline', () => {
  test('add up their water, and both keep the setting they changed', async () => {
    const [one, other] = await twoPhones();
    await one.log.add('water', aDrink(TODAY, 250));
    await one.log.saveSettings({ profile: { waterGoalMl: 2500 } });
    await other.log.add('water', aDrink(TODAY, 250));
    await other.log.saveSettings({ profile: { heightCm: 170 } });
    await syncInTurn(one, other, one);

    for (const { log } of [one, other]) {
      expect((await log.read('water')).map(({ ml }) => ml)).toEqual([250, 250]);
      expect(currentSettings(await log.read('changes')).profile).toMatchObject({
        waterGoalMl: 2500,
        heightCm: 170,
      });
    }
  });

  test.each([
    ['08:00', '09:00'],
    ['09:00', '08:00'],
  ])('settle on the earlier of fasts opened at %s and %s', async (first, second) => {
    const [one, other] = await twoPhones();
    await one.log.add('fasts', anOpenFast(TODAY, first));
    await other.log.add('fasts', anOpenFast(TODAY, second));
    await syncInTurn(one, other, one);
    for (const { log } of [one, other])
      expect(await log.read('fasts')).toMatchObject([anOpenFast(TODAY, '08:00')]);
  });
});

test('a clock a year fast cannot freeze a record', async () => {
  const send = aServer();
  const [fast, right] = [
    await aPhone({ send, now: () => NOON + 365 * DAY }),
    await aPhone({ send }),
  ];
  const drink = await fast.log.add('water', aDrink());
  await syncInTurn(fast, right);
  await right.log.update('water', drink, { ml: 500 });
  await syncInTurn(right, fast);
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
  await syncInTurn(one, other);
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
  await syncInTurn(one, other);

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
  await syncInTurn(one, other);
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
  await syncInTurn(await ana.restart(), elsewhere);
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

test('a record that this version cannot read is not skipped', async () => {
  const records = [{ collection: 'sleep', record: {} }];
  const { log, sync } = await aPhone({
    send: async () => ({ refused: [], records, cursor: { water: 1 } }),
  });
  await expect(sync.run()).rejects.toMatchObject({ kind: 'appOutdated' });
  expect(log.cursor().water).toBe(0);
});

test('a new phone has Home after one page, and fills in the rest over a restart', async () => {
  const server = aServer({ ...PAGE_LIMITS, records: 120 });
  const old = await aPhone({ send: server });
  const history = historyOf(30, TODAY);
  for (const [collection, records] of Object.entries(history))
    for (const record of records) await old.log.add(collection, record);
  await old.sync.run();

  const send = jest
    .fn(server)
    .mockImplementationOnce(server)
    .mockRejectedValueOnce(new Problem('offline'));
  const fresh = await aPhone({ send });
  await expect(fresh.sync.run()).rejects.toMatchObject({ kind: 'offline' });
  expect(await readHome(fresh.log, TODAY)).toEqual(await readHome(old.log, TODAY));
  expect(fresh.sync.status.getState().restoring).toBeGreaterThan(0);

  const { log, sync } = await fresh.restart();
  expect(sync.status.getState().firstPageLoaded).toBe(true);
  await sync.run();
  expect(sync.status.getState().restoring).toBeNull();
  for (const name of Object.keys(history))
    expect(await log.read(name)).toEqual(await old.log.read(name));
});
