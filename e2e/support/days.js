import { expect } from '@playwright/test';

/** Moves the phone's clock on to `instant`, as if she had put it down until then. */
export const comeBackAt = async (page, instant) =>
  page.clock.fastForward(instant - (await page.evaluate(() => Date.now())));

export async function logCalories(app, kcal) {
  await app.button('Quick calories').click();
  await app.field('Calories').fill(kcal);
  await app.button('Save').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}
