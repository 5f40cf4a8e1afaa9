import { COLLECTION_NAMES, FORMAT_VERSION } from '@demilune/core/records';
import { createDisk } from './disk';
import { migrate } from './migrations';
// What version 1 stored. Phones hold the like of it, so it is never edited or made anew.
import formatOne from './testing/format-1.json';
import { memoryStorage } from './testing/memoryStorage';
import { aPhone, KEYS } from './testing/phones';

const storageOf = (texts) => memoryStorage(new Map(Object.entries(texts)));

test('storage of format version 1 opens whole', async () => {
  const { log, values, sync } = await aPhone({ storage: storageOf(formatOne) });

  for (const name of COLLECTION_NAMES)
    expect(await log.read(name)).toMatchObject([{ id: `${name}-1` }]);
  expect(await log.read('fasts', { mark: 'unfinished' })).toHaveLength(1);
  expect((await sync.listUnsent()).map(({ record }) => record)).toMatchObject([
    { id: 'weights-1', kg: 60.5, date: '2027-02-28', formerDates: ['2027-03-24'] },
    { id: 'water-2', deleted: true },
  ]);
  expect(log.cursor().water).toBe(2);
  expect(values.get('fridgeChips')).toEqual(['豆腐']);
  expect(sync.status.getState()).toMatchObject({ firstPageLoaded: true, problem: null });
});

test('storage from a newer version is neither opened nor touched', async () => {
  const storage = storageOf({
    [KEYS.format]: String(FORMAT_VERSION + 1),
    [KEYS.catalogue('water')]: 'new',
  });
  await expect(aPhone({ storage })).rejects.toMatchObject({ kind: 'newerData' });
  expect(storage.writes).toEqual([]);
});

test('migrations run in order, and carry on from the one that failed', async () => {
  const storage = storageOf({ [KEYS.format]: '1' });
  const steps = {
    1: jest.fn(),
    2: jest.fn().mockRejectedValueOnce(new Error('killed')),
    3: jest.fn(),
  };
  const version = () => Number(storage.texts.get(KEYS.format));
  const run = () =>
    migrate({ disk: createDisk(storage), keys: KEYS, from: version(), to: 4 }, steps);

  await expect(run()).rejects.toThrow('killed');
  expect(version()).toBe(2);
  await run();
  expect(version()).toBe(4);
  expect(Object.values(steps).map((step) => step.mock.calls.length)).toEqual([1, 2, 1]);
});
