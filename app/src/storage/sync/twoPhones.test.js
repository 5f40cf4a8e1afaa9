import { editPeriod } from '@demilune/core/cycle';
import { addDays, DAY, HOUR, MINUTE } from '@demilune/core/dates';
import { describeDay } from '@demilune/core/day';
import { Problem } from '@demilune/core/problems';
import { currentSettings, settingsOn } from '@demilune/core/profile';
import { anOnboarding, aSampleOf } from '@demilune/core/testing';
import { readHome } from '../log/homeRecords';
import { resolveOrphanedEdit } from '../log/orphanedEdits';
import { mealOfThree } from '../testing/history';
import {
  anOpenFast,
  aPhone,
  aServer,
  memoryMedia,
  NOON,
  syncOneByOne,
  TODAY,
} from '../testing/phones';

const LUNCH = mealOfThree(`${TODAY}T12:00:00Z`);
const daysAgo = (days) => addDays(TODAY, -days);
const aNightsFast = (date, clock = '20:00') => ({
  ...anOpenFast(date, clock),
  end: `${addDays(date, 1)}T13:00:00Z`,
  state: 'completed',
});

let a, b, media, time, clockErrorOfA;

beforeEach(async () => {
  [time, clockErrorOfA, media] = [NOON, 0, memoryMedia()];
  const send = aServer({ now: () => time });
  a = await aPhone({ send, media, now: () => time + clockErrorOfA });
  b = await aPhone({ send, media, now: () => time });
});

async function addedOnBoth(collection, fields) {
  const record = await a.log.add(collection, fields);
  await syncOneByOne(a, b);
  return record;
}

/** What both phones show once they have synced. */
async function settled(collection, range) {
  await syncOneByOne(a, b, a);
  const records = await a.log.read(collection, range);
  expect(await b.log.read(collection, range)).toEqual(records);
  return records;
}

async function todayOn({ log }) {
  const lists = await readHome(log, TODAY);
  return describeDay({
    ...lists,
    changes: [anOnboarding({ plan: { cycleAdjust: true } })],
    now: time,
  });
}

describe('edits to different fields', () => {
  test('keep corrected grams and a note, though each editor saves the whole meal', async () => {
    const meal = await addedOnBoth('meals', LUNCH);
    const items = [{ ...meal.items[0], grams: 90 }];
    await a.log.update('meals', meal, { ...LUNCH, items });
    time += HOUR;
    await b.log.update('meals', meal, { ...LUNCH, note: 'At the desk' });
    expect(await settled('meals')).toMatchObject([{ items, note: 'At the desk' }]);
  });

  test('keep a shortened meal, with the photo that was uploaded after', async () => {
    const photoId = await a.photos.keep('lunch.jpg');
    const meal = await addedOnBoth('meals', { ...LUNCH, photoId });
    await b.log.update('meals', meal, { items: meal.items.slice(0, 1) });
    time += HOUR;
    await a.photos.catchUp();
    expect(await settled('meals')).toMatchObject([{ items: [meal.items[0]], photoKey: photoId }]);
  });

  test('keep a name that arrived while the scan was open', async () => {
    const scan = await addedOnBoth('scans', aSampleOf('scans', { name: undefined }));
    await a.log.update('scans', scan, { name: 'Granola' });
    await syncOneByOne(a, b);
    await b.log.update('scans', scan, { ...scan, name: undefined, text: 'Oats' });
    expect(await settled('scans')).toMatchObject([{ name: 'Granola', text: 'Oats' }]);
  });

  test('keep what each phone ticked under what she does not eat', async () => {
    await a.log.saveSettings({ profile: { exclusions: ['nuts'] } });
    await b.log.saveSettings({ profile: { exclusions: ['pork'] } });
    expect(currentSettings(await settled('changes')).profile.exclusions).toEqual(['pork', 'nuts']);
  });
});

describe('a fast', () => {
  test('stays ended though a period has lowered its goal on the other phone', async () => {
    const fast = await addedOnBoth('fasts', anOpenFast(daysAgo(1), '20:00'));
    const ended = await a.log.update('fasts', fast, aNightsFast(daysAgo(1)));
    await b.log.add('periods', { startDate: daysAgo(1), endDate: null });
    expect((await todayOn(b)).fasting.targetHours).toBe(14);
    expect(await settled('fasts')).toEqual([ended]);
  });

  test('that was forgotten takes nothing from the later ones, and is asked about', async () => {
    const forgotten = await b.log.add('fasts', anOpenFast(daysAgo(5)));
    const completed = await a.log.add('fasts', aNightsFast(daysAgo(3)));
    const running = await a.log.add('fasts', anOpenFast(daysAgo(1), '20:00'));
    expect(await settled('fasts')).toEqual([forgotten, completed, running]);
    expect(await todayOn(b)).toMatchObject({
      fasting: { openFast: running },
      unendedFast: forgotten,
    });
  });

  test('that both timed is one, also across the end of a month, and goes as one', async () => {
    await a.log.add('fasts', aNightsFast('2027-02-28', '20:00'));
    await b.log.add('fasts', { ...aNightsFast('2027-02-28'), start: '2027-03-01T00:05:00+04:00' });
    expect(await settled('fasts', { from: '2027-03-01' })).toEqual([]);
    const [fast, ...others] = await settled('fasts');
    expect(others).toEqual([]);
    await b.log.remove('fasts', fast);
    expect(await settled('fasts')).toEqual([]);
  });

  test('that only one phone ended is not asked about, however long ago that was', async () => {
    await b.log.add('fasts', anOpenFast(daysAgo(30), '20:05'));
    for (let days = 30; days > 1; days -= 1) await a.log.add('fasts', aNightsFast(daysAgo(days)));
    expect(await settled('fasts', { latest: 29 })).toHaveLength(29);
    expect(await todayOn(b)).toMatchObject({ fasting: { openFast: null }, unendedFast: null });
  });
});

test('a period that both started is one, and ends and reopens as one', async () => {
  for (const { log } of [a, b]) await log.add('periods', { startDate: TODAY, endDate: null });
  for (const endDate of [TODAY, null]) {
    const periods = await settled('periods');
    await a.log.update(
      'periods',
      periods[0],
      editPeriod({ now: time, periods }, periods[0], { endDate }),
    );
    expect(await settled('periods')).toMatchObject([{ startDate: TODAY, endDate }]);
  }
});

describe('a deletion', () => {
  test('that had not seen her edit has it offered as a new record, over a restart', async () => {
    const meal = await addedOnBoth('meals', LUNCH);
    await a.log.remove('meals', meal);
    await b.log.update('meals', meal, { note: 'Half' });
    expect(await settled('meals')).toEqual([]);

    b = await b.restart();
    await resolveOrphanedEdit(b, b.values.get('orphanedEdits')[0], { keep: true });
    expect(await settled('meals')).toMatchObject([{ ...LUNCH, note: 'Half' }]);
    expect(b.values.get('orphanedEdits')).toEqual([]);
  });

  test('that had seen it asks nothing', async () => {
    await b.log.update('meals', await addedOnBoth('meals', LUNCH), { note: 'Half' });
    await a.log.remove('meals', (await settled('meals'))[0]);
    await settled('meals');
    expect(b.values.get('orphanedEdits')).toEqual([]);
  });

  test('that is undone and moved keeps a photo that only the other phone has', async () => {
    const failing = jest.spyOn(media, 'put').mockRejectedValue(new Problem('serverTrouble'));
    const meal = await addedOnBoth('meals', {
      ...LUNCH,
      photoId: await a.photos.keep('lunch.jpg'),
    });
    await b.log.remove('meals', meal);
    await syncOneByOne(b, a);
    const undone = await b.log.restore('meals', meal);
    await b.log.update('meals', undone, { eatenAt: `${daysAgo(1)}T12:00:00Z` });
    time += 3 * DAY;
    await a.photos.catchUp();
    await syncOneByOne(b, a);

    time += 60 * DAY;
    await expect(a.photos.catchUp()).rejects.toMatchObject({ kind: 'serverTrouble' });
    failing.mockRestore();
    await a.photos.catchUp();
    expect(await b.photos.uriOf((await settled('meals'))[0])).toBe('lunch.jpg');
  });
});

describe.each([365, 30, -30, -365])('a change of settings with the clock %i days out', (days) => {
  const setActivity = ({ log }, activity) => log.saveSettings({ profile: { activity } });

  test.each(['before', 'after'])(
    'sent %s the clock is set right does no lasting harm',
    async (when) => {
      time = NOON - 10 * DAY;
      await setActivity(a, 'light');
      await syncOneByOne(a, b);

      [time, clockErrorOfA] = [NOON, days * DAY];
      await setActivity(a, 'active');
      if (when === 'before') await a.sync.run();
      clockErrorOfA = 0;
      await a.sync.run();

      // The other phone has not heard of that change when it makes its own.
      time += 2 * DAY;
      await setActivity(b, 'moderate');
      const changes = await settled('changes');
      expect(
        [1, 0, -1, -2].map((ago) => settingsOn(changes, daysAgo(ago)).profile.activity),
      ).toEqual(['light', 'active', 'active', 'moderate']);

      await setActivity(a, 'light');
      await setActivity(a, 'active');
      time += MINUTE;
      await setActivity(b, 'sedentary');
      expect(currentSettings(await settled('changes')).profile.activity).toBe('sedentary');
    },
  );
});
