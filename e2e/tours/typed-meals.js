import { test } from '../support/app.js';

const SEARCH = 'Search or describe a meal';

test('Typed meals and Ask AI', async ({ app }) => {
  await app.signIn({ profile: { aiConsent: true } });
  await app.quickAdd(SEARCH);
  await app.field(SEARCH).fill('laks');
  await app.shot('typed-search');
  await app
    .field(SEARCH)
    .fill('for lunch 2 eggs, parsnip soup, 珍珠奶茶半糖, Quavers and chakapuli');
  await app.shot('typed-sentence');
  await app.button('Add these 4 foods').click();
  await app.shot('typed-review');
  await app.button(/^珍珠奶茶/).click();
  await app.shot('typed-amount');
  await app.button('Done').click();

  await app.button('chakapuli').click();
  await app.shot('typed-unknown');
  await app.setSwitches({ model: 'noFood' });
  await app.button('Ask AI').click();
  await app.text('The AI couldn’t tell').waitFor();
  await app.shot('typed-ai-failed');
  await app.setSwitches({ model: 'working' });
  await app.button('Ask AI').click();
  await app.button('Add to my meal').waitFor();
  await app.shot('typed-ai-answer');
});
