import { readFile } from 'node:fs/promises';
import { addDays, dateOf } from '@demilune/core/dates';
import { FORMAT_1_EXPORT, MY_FITNESS_PAL, zipOf } from '@demilune/core/imports/testing';
import { aMeal } from '@demilune/core/testing';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from './support/app.js';
import { chooseFiles, downloadExport, openFromSettings } from './support/imports.js';
import { answer } from './support/onboarding.js';

async function addAll(app) {
  await app.button(/^Add [\d,]+ records?$/).click();
  await expect(app.text('Your history is in')).toBeVisible();
}

test('she imports offline, gets a prediction, and can undo it and import again', async ({
  app,
}) => {
  const starts = [-100, -70, -40, -10].map((days) => addDays(dateOf(Date.now()), days));
  const files = {
    'export.zip': zipOf(MY_FITNESS_PAL),
    'download (2).txt': `date,bleeding.value\n${starts.map((date) => `${date},2`).join('\n')}`,
    'mine.csv': 'Date;Weight (kg)\n02/03/2023;64,2\n',
  };
  const choose = async () => {
    await chooseFiles(app, files);
    await app.button(/^2 March 2023/).click();
  };
  await app.signIn({
    profile: { hideNumbers: true },
    records: { meals: [aMeal('2024-03-01T12:30:00Z', 500)] },
  });
  await openFromSettings(app, 'Import my history');
  await app.button('Choose files').waitFor();
  await app.goOffline();

  await choose();
  await expect(app.text('3 meals')).toBeVisible();
  await expect(app.text('You logged this in Demilune too')).toBeVisible();
  await expect(app.text(/kcal/)).toHaveCount(0);
  await addAll(app);
  await app.button('Track my cycle').click();
  await app.button('Done').click();
  await app.openTab('Body');
  await expect(app.text(/Day 11/i)).toBeVisible();
  await app.goOnline();
  await expect.poll(() => app.serverRecords('meals')).toHaveLength(4);

  await app.restart();
  await openFromSettings(app, 'Import my history');
  await choose();
  await expect(app.text('Nothing to add')).toBeVisible();
  for (const name of ['Back', 'Back', /^Undo the import from MyFitnessPal/, 'Undo import'])
    await app.button(name).click();
  await expect.poll(() => app.serverRecords('meals')).toHaveLength(1);
  await choose();
  await addAll(app);
  await expect.poll(() => app.serverRecords('meals')).toHaveLength(4);
});

test('export, delete, sign up and import gives back every record and photo', async ({ app }) => {
  const photo = new Uint8Array(await readFile('dev/samples/meal-salmon.jpg'));
  const json = FORMAT_1_EXPORT['demilune.json'].replace('"type": "snack"', '$&, "photoId": "cake"');
  await app.signIn({ historyDays: 5 });
  await openFromSettings(app, 'Import my history');
  await chooseFiles(app, { 'old.zip': zipOf({ 'demilune.json': json, 'photos/cake.jpg': photo }) });
  await addAll(app);
  await app.button('Done').click();

  await app.goOffline();
  await openFromSettings(app, 'Export my records');
  const zip = await downloadExport(app);
  await app.goOnline();
  for (const name of ['Back', 'Delete account', 'Delete my account', 'Delete for good'])
    await app.button(name).click();
  await expect(app.button('Continue with email')).toBeVisible();

  await app.signIn({ onboarded: false });
  await answer(app, { 'Year of birth': '1998' });
  await answer(app, { Height: '165', 'Current weight': '57' });
  for (const choose of ['Yes, one does', 'Lightly active', undefined, undefined])
    await answer(app, { choose });
  await app.button('Open Demilune').click();
  await app.button('Import my history').click();
  await chooseFiles(app, { 'demilune.zip': zip });
  await expect(app.text('1 photo')).toBeVisible();
  await addAll(app);
  await app.button('Done').click();
  await expect(app.button('Import my history')).toBeHidden();
  await expect
    .poll(() => app.serverRecords('meals'))
    .toContainEqual(expect.objectContaining({ photoKey: expect.any(String) }));

  await openFromSettings(app, 'Export my records');
  const [before, after] = [zip, await downloadExport(app)].map((bytes) => unzipSync(bytes));
  const [was, is] = [before, after].map((files) =>
    JSON.parse(strFromU8(files['demilune.json']), (key, value) =>
      key === 'photoKey' ? undefined : value,
    ),
  );
  expect(was.account.address).toBe(app.email);
  expect(was.meals.length).toBeGreaterThan(10);
  for (const [name, records] of Object.entries(was).filter(([, value]) => Array.isArray(value)))
    expect(is[name], name).toEqual(expect.arrayContaining(records));
  expect(is.profile).toMatchObject({ startWeightKg: 57, gentleMode: true });
  expect(Buffer.compare(after['photos/cake.jpg'], photo)).toBe(0);
});
