import { FORMAT_VERSION, oldestFirst } from '@demilune/core/records';
import { createDisk, OWN_FILE_LENGTH } from '../disk';
import { migrate } from '.';
// What version 1 stored. Phones hold the like of it, so it is never edited or made anew.
import formatOne from '../testing/format-1.json';
import { memoryStorage } from '../testing/memoryStorage';
import { aPhone, aServer, KEYS } from '../testing/phones';

const storageOf = (texts) => memoryStorage(new Map(Object.entries(texts)));

const DRAFT = { id: 'draft', source: 'photo', items: [], note: 'Noodles', photoId: 'shot' };
const RELEASED = { ...formatOne, [KEYS.value('mealDraft')]: JSON.stringify(DRAFT) };

const NOTHING_AMISS = { firstPageLoaded: true, problem: null, restoring: null, losses: [] };

const rowsOf = (collection) =>
  Object.keys(formatOne)
    .filter((key) => key.startsWith(KEYS.partition(collection, '')))
    .flatMap((key) => JSON.parse(formatOne[key]));

async function expectWhole(storage) {
  const [{ photoId }] = rowsOf('meals');
  const send = jest.fn(aServer());
  const keptPhotos = new Map([[photoId, 'lunch.jpg']]);
  const { log, values, sync, photos } = await aPhone({ storage, send, keptPhotos });

  for (const name of log.collections())
    expect(await log.read(name, { raw: true })).toEqual(
      rowsOf(name)
        .map(({ pending: _, ...record }) => record)
        .sort(oldestFirst(name)),
    );
  expect(await log.read('fasts', { mark: 'unfinished' })).toHaveLength(1);
  expect([values.get('fridgeChips'), values.get('mealDraft')]).toEqual([['豆腐'], DRAFT]);
  expect(await photos.listUnuploaded()).toMatchObject([{ photoId }]);
  expect(sync.status.getState()).toMatchObject(NOTHING_AMISS);
  expect([...storage.texts.values()].filter(({ length }) => length < OWN_FILE_LENGTH)).toEqual([]);

  await sync.run();
  expect(send.mock.calls[0][0]).toMatchObject({
    cursor: { water: 2 },
    push: [{ record: { id: 'weights-1', kg: 60.5 } }, { record: { id: 'water-2', deleted: true } }],
  });
  expect(await log.countUnsent()).toBe(0);
}

test('storage of format 1 opens whole, after a kill at any write of the migration', async () => {
  for (let writesLeft = 0, isDone = false; !isDone; writesLeft += 1) {
    const storage = Object.assign(storageOf(RELEASED), { writesLeft });
    aPhone({ storage });
    await new Promise(setImmediate);
    isDone = Number(storage.texts.get(KEYS.format)) === FORMAT_VERSION;
    await expectWhole(memoryStorage(storage.texts));
  }
});

test('so it does if iOS has lost the key that gives its format', () => {
  const { [KEYS.format]: _, ...rest } = RELEASED;
  return expectWhole(storageOf(rest));
});

test('a restore that was cut short in format 1 is known to be incomplete', async () => {
  const key = KEYS.catalogue('meals');
  const storage = storageOf({
    ...RELEASED,
    [key]: RELEASED[key].replace('"cursor":1', '"cursor":0'),
  });
  expect((await aPhone({ storage })).sync.status.getState().incomplete).toEqual(['meals']);
});

test('a save that was cut short in format 1 raises no alarm, and its collection is fetched again', async () => {
  const key = KEYS.catalogue('water');
  const catalogue = JSON.parse(RELEASED[key]);
  for (const set of ['filed', 'unsent']) catalogue[set]['2020-01'] = 2;
  const send = jest.fn(aServer());
  const storage = storageOf({ ...RELEASED, [key]: JSON.stringify(catalogue) });
  const { log, sync } = await aPhone({ storage, send });

  expect(await log.read('water', { raw: true })).toHaveLength(rowsOf('water').length);
  expect(sync.status.getState()).toMatchObject(NOTHING_AMISS);
  await sync.run();
  expect(send.mock.calls[0][0].cursor).toMatchObject({ water: 0, meals: 1 });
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
