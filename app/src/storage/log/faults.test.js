import { addDays, HOUR } from '@demilune/core/dates';
import fc from 'fast-check';
import { memoryStorage } from '../testing/memoryStorage';
import { aDrink, aPhone, aServer, KEYS, NOON, TODAY } from '../testing/phones';
import { parsePartition } from './partition';

const WATER_TODAY = KEYS.partition('water', TODAY);

async function aPhoneWithDrinks(parts) {
  const phone = await aPhone({ send: aServer(), ...parts });
  const drinks = await Promise.all(
    [100, 200, 300].map((ml) => phone.log.add('water', aDrink(TODAY, ml))),
  );
  return { phone, drinks, texts: phone.storage.texts };
}

const quarantinedIn = (texts) =>
  [...texts].filter(([key]) => key.includes('/damaged/')).map(([, text]) => text.trim());

describe('a damaged partition', () => {
  test.each([
    ['cut short', (text) => text.trim().slice(0, -20), [100, 200]],
    ['with a value out of range', (text) => text.replace('"ml":200', '"ml":-2'), [100, 300]],
    ['that is not a list', () => '{"ml":1}', []],
    ['that is blank', () => ' ', []],
  ])('%s is set aside, salvaged, reported and refilled', async (_, damage, salvagedMl) => {
    let time = NOON;
    const { phone, drinks, texts } = await aPhoneWithDrinks({ now: () => time });
    await phone.sync.run();
    const damaged = damage(texts.get(WATER_TODAY));
    texts.set(WATER_TODAY, damaged);

    const { log, sync } = await phone.restart();
    expect((await log.read('water')).map(({ ml }) => ml)).toEqual(salvagedMl);
    expect(quarantinedIn(texts)).toEqual([damaged.trim()]);
    expect(sync.status.getState().firstPageLoaded).toBe(false);
    await sync.run();
    expect(await log.read('water')).toEqual(drinks);
    expect(sync.status.getState().problem.kind).toBe('damagedData');

    time += HOUR;
    await sync.run();
    expect(sync.status.getState()).toMatchObject({
      firstPageLoaded: true,
      problem: null,
      losses: [],
    });
  });

  test('that held an unsent record says what was lost, over a restart, until she has read it', async () => {
    const { phone, texts } = await aPhoneWithDrinks();
    texts.set(WATER_TODAY, texts.get(WATER_TODAY).replace('"ml":200', '"ml":'));
    await (await phone.restart()).sync.run();

    const { sync } = await phone.restart();
    expect(sync.status.getState().losses).toEqual([{ collection: 'water', slots: [TODAY] }]);
    await sync.dismissLosses('water');
    expect((await phone.restart()).sync.status.getState().losses).toEqual([]);
  });

  test('cut at any length is noticed, and keeps every whole line', async () => {
    const { drinks, texts } = await aPhoneWithDrinks();
    const text = texts.get(WATER_TODAY).trim();
    fc.assert(
      fc.property(fc.nat(text.length - 1), (length) => {
        const cut = text.slice(0, length);
        const { entries, damaged } = parsePartition('water', TODAY, cut);
        const whole = drinks.slice(0, cut.split('}').length - 1);
        expect(damaged).toBe(true);
        expect([...entries.values()]).toEqual(whole.map((record) => ({ record, pending: true })));
      }),
      { seed: 1410, numRuns: 200 },
    );
  });

  test('first met while a page is being placed is still refilled', async () => {
    const send = aServer();
    const { phone, texts } = await aPhoneWithDrinks({ send });
    await phone.sync.run();
    await (await aPhoneWithDrinks({ send })).phone.sync.run();
    texts.set(WATER_TODAY, 'noise');

    const { log, sync } = await phone.restart();
    await sync.run();
    expect(await log.read('water')).toHaveLength(6);
  });

  test('on a full disk is read, and is not overwritten until it has been set aside', async () => {
    const { phone, texts } = await aPhoneWithDrinks();
    const damaged = texts.get(WATER_TODAY).trim().slice(0, -20);
    texts.set(WATER_TODAY, damaged);
    const { log, storage } = await phone.restart();

    storage.isFull = true;
    expect(await log.read('water')).toHaveLength(2);
    expect(texts.get(WATER_TODAY)).toBe(damaged);
    storage.isFull = false;
    await log.add('water', aDrink());
    expect(storage.writes[0][1].trim()).toBe(damaged);
  });
});

test('a damaged catalogue is rebuilt, with its unsent work', async () => {
  const { phone, drinks, texts } = await aPhoneWithDrinks();
  texts.set(KEYS.catalogue('water'), '{"cursor":');
  const { log, sync } = await phone.restart();
  expect(await log.read('water')).toEqual(drinks);
  expect(await sync.countUnsent()).toBe(3);
});

describe('a failed read', () => {
  test('is never taken for an empty account', async () => {
    const storage = Object.assign(memoryStorage(), { isUnreadable: true });
    await expect(aPhone({ storage })).rejects.toMatchObject({ kind: 'readFailed' });
    expect(storage.writes).toEqual([]);
  });

  test('after which iOS forgets the key leaves a damaged day, which is refilled', async () => {
    const { phone, drinks } = await aPhoneWithDrinks();
    await phone.sync.run();
    const { log, sync, storage } = await phone.restart();
    storage.failingFiles.add(WATER_TODAY);
    await expect(log.read('water')).rejects.toMatchObject({ kind: 'readFailed' });

    await log.read('water');
    expect(sync.status.getState()).toMatchObject({
      incomplete: ['water'],
      problem: { kind: 'damagedData' },
    });
    await sync.run();
    expect(await log.read('water')).toEqual(drinks);
  });

  test('is never taken for an empty day, which a save would overwrite', async () => {
    const { phone, drinks } = await aPhoneWithDrinks();
    const { log, storage } = await phone.restart();
    storage.isUnreadable = true;
    await expect(log.read('water')).rejects.toMatchObject({ kind: 'readFailed' });
    await expect(log.add('water', aDrink())).rejects.toMatchObject({ kind: 'readFailed' });
    storage.isUnreadable = false;
    expect(await log.read('water')).toEqual(drinks);
  });
});

describe('a failed write', () => {
  test('on a full disk is named, is not shown, and harms nothing', async () => {
    const { phone, drinks } = await aPhoneWithDrinks();
    phone.storage.isFull = true;
    await expect(phone.log.add('water', aDrink())).rejects.toMatchObject({ kind: 'storageFull' });
    expect(await phone.log.read('water')).toEqual(drinks);

    phone.storage.isFull = false;
    const next = await phone.log.add('water', aDrink());
    expect(await (await phone.restart()).log.read('water')).toEqual([...drinks, next]);
  });

  test('that was stored all the same is undone, so trying again does not double it', async () => {
    const { phone, drinks, texts } = await aPhoneWithDrinks();
    jest.spyOn(phone.storage, 'multiSet').mockImplementationOnce(async ([[key, text]]) => {
      texts.set(key, text);
      throw new Error('Failed to write manifest file.');
    });
    await expect(phone.log.add('water', aDrink())).rejects.toMatchObject({ kind: 'saveFailed' });
    expect(await (await phone.restart()).log.read('water')).toEqual(drinks);
  });

  test.each([0, 1, 2, 3])(
    'after %i writes of a move leaves the record in one place',
    async (count) => {
      const { phone, drinks } = await aPhoneWithDrinks();
      phone.storage.fillAfter(count);
      const told = await phone.log
        .update('water', drinks[0], aDrink(addDays(TODAY, -40)))
        .catch(() => drinks[0]);
      const expected = [told, ...drinks.slice(1)];
      expect(await phone.log.read('water')).toEqual(expected);
      expect(await (await phone.restart()).log.read('water')).toEqual(expected);
    },
  );

  test('of a small value takes it back', async () => {
    const { values, storage } = await aPhone();
    await values.set('fridgeChips', ['tofu']);
    storage.isFull = true;
    await expect(values.set('fridgeChips', ['egg'])).rejects.toMatchObject({ kind: 'storageFull' });
    expect(values.get('fridgeChips')).toEqual(['tofu']);
  });
});
