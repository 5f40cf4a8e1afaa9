import { addDays, DAY } from '@demilune/core/dates';
import fc from 'fast-check';
import { everydaySaves, fill, historyOf } from '../testing/history';
import { memoryStorage } from '../testing/memoryStorage';
import { aDrink, anOpenFast, aPhone, KEYS, NOON, TODAY } from '../testing/phones';
import { readHome } from './homeRecords';

const YESTERDAY = addDays(TODAY, -1);
const keysWritten = ({ writes }) => writes.map(([key]) => key);

describe('saving', () => {
  test('a record takes the date it happened on, wherever she is now', async () => {
    const { log } = await aPhone();
    const createdAt = `${TODAY}T07:00:00Z`;
    expect((await log.add('water', { at: '2027-03-20T23:30:00-10:00', ml: 250 })).date).toBe(
      '2027-03-20',
    );
    expect((await log.add('weights', { createdAt, kg: 60, date: YESTERDAY })).date).toBe(YESTERDAY);
    expect((await log.add('weights', { createdAt, kg: 60 })).date).toBe(TODAY);
  });

  test('saves made at once are all kept, in order, over a restart', async () => {
    const phone = await aPhone();
    const saved = await Promise.all(
      [100, 200, 300, 400].map((ml) => phone.log.add('water', aDrink(TODAY, ml))),
    );
    expect(await (await phone.restart()).log.read('water')).toEqual(saved);
  });

  test('the same id saves once, even after a restart and under another date', async () => {
    const phone = await aPhone();
    const first = await phone.log.add('water', { id: 'cup', ...aDrink(YESTERDAY) });
    const { log } = await phone.restart();
    expect(await log.add('water', { id: 'cup', ...aDrink(TODAY) })).toEqual(first);
    expect(await log.read('water')).toEqual([first]);
  });

  test('a bad record is refused by field, and nothing is written', async () => {
    const { log, storage } = await (await aPhone()).restart();
    await expect(log.add('water', aDrink(TODAY, 9000))).rejects.toMatchObject({
      kind: 'invalidRecord',
      details: { field: 'ml' },
    });
    await expect(log.add('water', { ...aDrink(), fizzy: true })).rejects.toMatchObject({
      details: { field: 'fizzy' },
    });
    expect(storage.writes).toEqual([]);
  });

  test('an edit builds on the stored copy, not a stale one, and undefined removes a field', async () => {
    const phone = await aPhone();
    const stale = await phone.log.add('measurements', {
      createdAt: `${TODAY}T07:00:00Z`,
      waistCm: 70,
      hipCm: 95,
    });
    await phone.log.update('measurements', stale, { date: '2026-11-02', waistCm: 69 });
    const { log } = await phone.restart();
    await log.update('measurements', stale, { hipCm: undefined });

    const records = await log.read('measurements');
    expect(records).toMatchObject([{ id: stale.id, date: '2026-11-02', waistCm: 69 }]);
    expect(records[0]).not.toHaveProperty('hipCm');
  });

  test('a deletion is final, and undo makes a new record', async () => {
    const { log } = await aPhone();
    const drink = await log.add('water', aDrink());
    await log.remove('water', drink);
    await expect(log.update('water', drink, { ml: 300 })).rejects.toMatchObject({
      kind: 'recordDeleted',
    });

    const restored = await log.restore('water', drink);
    expect(restored.id).not.toBe(drink.id);
    expect(await log.read('water')).toEqual([{ ...restored, ...aDrink() }]);
  });

  test('settings saved in the same instant keep their order', async () => {
    const { log } = await aPhone();
    const [first, second] = await Promise.all([
      log.saveSettings({ profile: { hideNumbers: true } }),
      log.saveSettings({ profile: { hideNumbers: false } }),
    ]);
    expect(second.order).toBeGreaterThan(first.order);
  });

  test('closing finishes the saves under way, and takes no more', async () => {
    const phone = await aPhone();
    phone.log.add('water', aDrink());
    await phone.close();
    await expect(phone.values.set('fridgeChips', [])).rejects.toMatchObject({ kind: 'signedOut' });
    await expect(phone.log.add('water', aDrink())).rejects.toMatchObject({ kind: 'signedOut' });
    expect(await (await phone.restart()).log.read('water')).toHaveLength(1);
  });
});

describe('in bulk', () => {
  const drinks = Array.from({ length: 1200 }, (_, at) => ({
    ...aDrink(addDays(TODAY, -(at % 100))),
    id: `row-${at}`,
    importId: 'file',
  }));

  test('each partition is written once, with progress on the way', async () => {
    const { log, storage } = await (await aPhone()).restart();
    const onProgress = jest.fn();
    expect(await log.addAll('water', drinks, { onProgress })).toBe(1200);
    expect(keysWritten(storage).filter((key) => key.startsWith(KEYS.partitions))).toHaveLength(100);
    expect(onProgress.mock.calls.map(([done]) => done)).toEqual([504, 1008, 1200]);

    expect(await log.removeAll('water', await log.read('water', { raw: true }))).toBe(1200);
    expect(await log.read('water')).toEqual([]);
  });

  test('adding again leaves what she has moved or deleted as it is', async () => {
    const phone = await aPhone();
    await phone.log.addAll('water', drinks.slice(0, 2));
    const [deleted, other] = await phone.log.read('water');
    await phone.log.remove('water', deleted);
    const moved = await phone.log.update('water', other, aDrink('2026-01-01'));

    const { log } = await phone.restart();
    expect(await log.addAll('water', drinks.slice(0, 2))).toBe(0);
    expect(await log.read('water')).toEqual([moved]);
  });
});

describe('reading', () => {
  const dates = fc.nat(100).map((days) => addDays(TODAY, -days));
  const ranges = fc.record({ from: dates, to: dates, latest: fc.nat(12) }, { requiredKeys: [] });

  test.each([
    ['water', aDrink],
    ['weights', (date) => ({ date, createdAt: `${date}T07:00:00Z`, kg: 60 })],
  ])('any range of %s is that part of the whole', (collection, fieldsOn) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(dates, fc.boolean()), { size: 'medium', maxLength: 30 }),
        ranges,
        async (saves, range) => {
          const phone = await aPhone();
          const kept = [];
          for (const [date, isRemoved] of saves) {
            const record = await phone.log.add(collection, fieldsOn(date));
            if (isRemoved) await phone.log.remove(collection, record);
            else kept.push(record);
          }
          const { from = '', to = TODAY, latest = Infinity } = range;
          const expected = kept
            .filter(({ date }) => from <= date && date <= to)
            .sort((a, b) => a.date.localeCompare(b.date))
            .filter((_, place, { length }) => length - place <= latest);
          expect(await (await phone.restart()).log.read(collection, range)).toEqual(expected);
        },
      ),
      { seed: 1410, numRuns: 40 },
    ),
  );
});

describe('with half a year stored', () => {
  let filled;
  let oldFast;
  beforeAll(async () => {
    filled = await aPhone();
    await fill(filled.log, historyOf(180, TODAY));
    oldFast = await filled.log.add('fasts', anOpenFast('2024-05-10'));
  });

  test('start-up makes two reads, for what Home shows, and finds an old open fast', async () => {
    const { log, storage } = await filled.restart();
    const home = await readHome(log, TODAY);

    expect(home.fasts[0]).toEqual(oldFast);
    expect(home.meals).toHaveLength(4);
    expect(storage.reads).toHaveLength(2);
    expect(storage.reads[1].filter((key) => !/changes|periods/.test(key)).sort()).toEqual([
      KEYS.partition('fasts', '2024-05'),
      KEYS.partition('fasts', '2027-02'),
      KEYS.partition('fasts', '2027-03'),
      KEYS.partition('meals', TODAY),
      KEYS.partition('water', TODAY),
      KEYS.partition('weights', '2027-02'),
      KEYS.partition('weights', '2027-03'),
      KEYS.partition('workoutLogs', '2027-03'),
    ]);
  });

  test('a save rewrites one partition, after the catalogue if that must list it', async () => {
    const { log, storage } = await filled.restart();
    await log.add('water', aDrink());
    await log.add('water', aDrink());
    const partition = KEYS.partition('water', TODAY);
    expect(keysWritten(storage)).toEqual([KEYS.catalogue('water'), partition, partition]);
  });

  test('no everyday save writes over 16 KB on iOS, day after day or after months away', async () => {
    const storage = memoryStorage(new Map(filled.storage.texts));
    for (const days of [...Array(40).keys(), 150]) {
      const phone = await aPhone({ storage, now: () => NOON + days * DAY });
      for (const save of Object.values(everydaySaves(phone, addDays(TODAY, days)))) {
        storage.bytesWritten = 0;
        await save();
        expect(storage.bytesWritten).toBeLessThan(16_000);
      }
    }
    expect(storage.texts.has(KEYS.partition('scans', TODAY))).toBe(false);
  });
});
