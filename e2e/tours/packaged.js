import { test } from '../support/app.js';
import { pointCameraAt } from '../support/camera.js';

const READ = { timeout: 60_000 };
const SEARCH = 'Search or describe a meal';

test('A pack, from its panel to its barcode', async ({ app, page }) => {
  await pointCameraAt(page, 'panel-granola.jpg');
  await app.signIn({ profile: { aiConsent: true } });
  await app.quickAdd('Scan a pack');
  await app.text('This one is new').waitFor();
  await app.shot('pack-camera');
  await app.choosePhoto('no-food.jpg');
  await app.button('Take it again').waitFor(READ);
  await app.shot('pack-no-panel');
  await app.button('Take it again').click();
  await app.choosePhoto('panel-smudged.jpg');
  await app.text('We couldn’t read the fat').waitFor(READ);
  await app.shot('pack-unread-figure');
  await app.button('Retake photo').click();
  await app.button('Take photo').click();
  await app.field('Name').fill('Almond granola', READ);
  await app.shot('pack-review');
  await app.button('Log it').click();
  await app.button('Quick add').click();
  await app.shot('pack-quick-add');
  await app.button('Scan a pack').click();
  await app.button('Log it').waitFor();
  await app.shot('pack-known');
});

test('Her own food and her own recipe', async ({ app, page }) => {
  await pointCameraAt(page, 'no-food.jpg');
  await app.signIn();
  await app.quickAdd(SEARCH);
  await app.button('New food').click();
  await app.shot('own-food');
  await app.button('Add its barcode').click();
  await app.shot('own-food-barcode');
  await app.restart();
  await app.quickAdd(SEARCH);
  await app.field(SEARCH).fill('500 g beef mince, 400 g kidney beans, 800 g tomatoes');
  await app.button('Add these 3 foods').click();
  await page.getByRole('radio', { name: '1/4' }).click();
  await app.shot('own-share');
  await app.button('Save as recipe').click();
  await app.field('Name').fill('Sunday chilli');
  await app.shot('own-recipe-editor');
  await app.field('Method (optional)').fill('Brown the beef.\nSimmer with the rest for an hour.');
  await app.shot('own-recipe-editor-end');
  await app.button('Save recipe').click();
  await app.shot('own-recipe');
  await app.button('Back').click();
  await app.button('Back').click();
  await app.openTab('Recipes');
  await app.shot('own-recipes');
  await app.button('New recipe').click();
  await app.shot('own-recipe-new');
});
