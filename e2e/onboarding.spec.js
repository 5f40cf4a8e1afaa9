import { expect, test } from './support/app.js';

const thisYear = new Date().getFullYear();
const usedKcal = Math.round(1.375 * (600 + 1031.25 - 5 * (thisYear - 1998) - 161));

async function answer(app, { choose, ...fields } = {}) {
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
  if (choose) await app.page.getByRole('radio', { name: choose }).click();
  await app.button('Continue').click();
}

test('check 1: onboarding ends on her budget', async ({ app }) => {
  await app.signIn({ onboarded: false });
  await answer(app, { 'Year of birth': '1998' });

  await answer(app, { Height: '16.5' });
  await expect(app.text('Enter a number from 120 to 220 cm.')).toBeVisible();
  await expect(app.text('Fill this in to go on.')).toBeVisible();
  await expect(app.field('Height')).toHaveValue('16.5');
  await answer(app, { Height: '165', 'Current weight': '60,0' });
  await answer(app, { choose: 'None of these' });

  await answer(app, { 'Target weight': '45' });
  await app.button('Use 50.4 kg').click();
  await app.button('Back').click();
  await answer(app);
  await expect(app.field('Target weight')).toHaveValue('50.4');
  await answer(app);

  await answer(app, { choose: 'Lightly active' });
  await answer(app, { choose: '16:8' });
  await app.page.getByRole('switch', { name: 'Track my cycle' }).click();
  await answer(app);

  const budget = (usedKcal - 400).toLocaleString('en');
  await expect(app.text(budget)).toBeVisible();
  await app.button('Open Demilune').click();
  await expect(app.text(`Budget ${budget}`)).toBeVisible();
  await expect
    .poll(() => app.serverRecords('changes'))
    .toMatchObject([
      { profile: { targetWeightKg: 50.4 }, plan: { type: '16:8', cycleAdjust: true } },
    ]);
  await expect.poll(() => app.serverRecords('periods')).toHaveLength(1);
});

test('a minor is turned away kindly, and a yes to the health question means no deficit', async ({
  app,
}) => {
  await app.signIn({ onboarded: false });
  await answer(app, { 'Year of birth': String(thisYear - 17) });
  await app.button('I mistyped my year').click();
  await answer(app, { 'Year of birth': String(thisYear - 18) });
  await app.button('Not yet').click();
  await expect(app.text('Demilune is for adults')).toBeVisible();
  expect(await app.serverRecords('changes')).toEqual([]);

  await app.button('I mistyped my year').click();
  await answer(app, { 'Year of birth': '1998' });
  await answer(app, { Height: '165', 'Current weight': '60' });
  await answer(app, { choose: 'Yes, one does' });
  await answer(app, { choose: 'Lightly active' });
  await answer(app);
  await expect(app.text(usedKcal.toLocaleString('en'))).toBeVisible();
  await expect(app.text('Gentle mode is on')).toBeVisible();
});
