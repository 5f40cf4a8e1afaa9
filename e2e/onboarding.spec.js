import { expect, test } from './support/app.js';
import { answer } from './support/onboarding.js';

const thisYear = new Date().getFullYear();
const usedKcal = Math.round(1.375 * (600 + 1031.25 - 5 * (thisYear - 1998) - 161));

/** Drags a ruler to the left, which raises its figure. */
async function dragRuler({ page }, name, pixels) {
  const { x, y, width, height } = await page.getByRole('slider', { name }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - pixels, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test('check 1: onboarding outlasts a restart, and ends on her budget', async ({ app }) => {
  await app.signIn({ onboarded: false });
  await answer(app, { 'First name (optional)': ' Maya ', 'Year of birth': '1998' });

  await dragRuler(app, 'Height ruler', 60);
  await expect
    .poll(async () => Number(await app.field('Height').inputValue()))
    .toBeGreaterThan(167);
  await app.field('Height').fill('170');
  await app.page.getByRole('slider', { name: 'Height ruler' }).press('ArrowLeft');
  await expect(app.field('Height')).toHaveValue('169');
  await answer(app, { Height: '16.5' });
  await expect(app.text('Enter a number from 120 to 220 cm.')).toBeVisible();
  await expect(app.text('Fill this in to go on.')).toBeVisible();
  await expect(app.field('Height')).toHaveValue('16.5');
  await answer(app, { Height: '165', 'Current weight': '40' });
  await expect(app.text('40 kg at 165 cm: is that right?')).toBeVisible();
  await app.button('Change it').click();
  await answer(app, { 'Current weight': '60,0' });
  await answer(app, { choose: 'None of these' });

  await answer(app, { 'Target weight': '45' });
  await app.button('Use 50.4 kg').click();
  await app.button('Back').click();
  await app.restart();
  await answer(app);
  await expect(app.field('Target weight')).toHaveValue('50.4');
  await answer(app);

  await answer(app, { choose: 'Lightly active' });
  await app.page.getByRole('checkbox', { name: 'Pork' }).click();
  await answer(app, { choose: '21:00' });
  await answer(app, { choose: '16:8' });
  await app.page.getByRole('switch', { name: 'Track my cycle' }).click();
  await answer(app);

  const budget = (usedKcal - 400).toLocaleString('en');
  await expect(app.text(budget)).toBeVisible();
  await expect(app.text('You eat from 13:00 to 21:00.')).toBeVisible();
  await app.button('Open Demilune').click();
  await expect(app.text('Hi, Maya')).toBeVisible();
  await expect(app.text(`Budget ${budget}`)).toBeVisible();
  await expect
    .poll(() => app.serverRecords('changes'))
    .toMatchObject([
      {
        profile: { targetWeightKg: 50.4 },
        plan: { type: '16:8', eatWindowStart: '13:00', cycleAdjust: true },
      },
    ]);
  expect(await app.serverRecords('periods')).toEqual([]);
  await app.button('Settings').click();
  await expect(app.text('Pork')).toBeVisible();
});

test('a minor is turned away kindly, and a yes to the health question means no deficit', async ({
  app,
}) => {
  await app.signIn({ onboarded: false });
  await answer(app, { 'Year of birth': '1998' });
  await app.field('Current weight').fill('61.5');
  await app.button('Back').click();
  await answer(app, { 'Year of birth': String(thisYear - 17) });
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('61.5');
  await app.button('I mistyped my year').click();
  await answer(app, { 'Year of birth': String(thisYear - 18) });
  await app.button('Close').click();
  await expect(app.text('Have you turned 18?')).toBeHidden();
  await answer(app);
  await app.button('Not yet').click();
  await expect(app.text('Demilune is for adults')).toBeVisible();
  expect(await app.serverRecords('changes')).toEqual([]);

  await app.button('I mistyped my year').click();
  await answer(app, { 'Year of birth': '1998' });
  await answer(app, { Height: '165', 'Current weight': '60' });
  await answer(app, { choose: 'Yes, one does' });
  await answer(app, { choose: 'Lightly active' });
  await expect(app.text('How do you eat?')).toBeVisible();
  await expect(app.text('finish dinner')).toBeHidden();
  await answer(app);
  await app.page.getByRole('switch', { name: 'Track my cycle' }).click();
  await app.button('Previous month').click();
  await app.button(/day 12 /).click();
  await answer(app);
  await expect(app.text(usedKcal.toLocaleString('en'))).toBeVisible();
  await expect(app.text('Gentle mode is on')).toBeVisible();
  await app.button('Open Demilune').click();
  await expect
    .poll(() => app.serverRecords('periods'))
    .toMatchObject([{ startDate: expect.stringMatching(/-12$/) }]);
});
