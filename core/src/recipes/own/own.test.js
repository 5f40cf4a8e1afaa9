import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foodOfRecipe, totalsOf } from '../../meals/index.js';
import { anItem, issuesOf } from '../../meals/testing/items.js';
import { readMealText } from '../../nutrition/index.js';
import { mealItemSchema, recipeFields } from '../../records/index.js';
import { ingredientsFor, mealItemOf, RECIPES } from '../index.js';
import { ingredientItemsOf, readRecipeText, recipeForm, recipeValues } from './index.js';

const POT = [
  anItem('Beef', 1000, { kcal: 2500 }),
  anItem('Beans', 1500, { kcal: 830, carbsG: 150 }),
];
const form = recipeForm(POT);
const typed = (fields) => recipeValues({ title: 'Sunday chilli', ...fields });
const saved = (fields) => ({ id: 'chilli', origin: 'own', ...form.parse(typed(fields)) });

test('a pasted page gives its title, servings, ingredients and method', () => {
  const { title, servings, items, unread, steps } = readRecipeText(
    `Sunday chilli
    Prep time: 10 minutes
    Serves 4-6

    Ingredients
    ▢ 1 tbsp olive oil
    ▢ 2 onions, finely chopped
    For the sauce:
    • 500g beef mince
    - 2 x 400g tins chopped tomatoes
    - 300g rice
    Salt and pepper, to taste

    Method
    1. Soften the onions with 2 tbsp butter.
    2) Add the rest.`.replaceAll('\n', '\r\n'),
  );
  assert.deepEqual([title, servings, unread], ['Sunday chilli', 4, []]);
  assert.deepEqual(
    items.slice(2).map(({ grams }) => grams),
    [500, 800, 300],
  );
  assert.ok(items.at(-1).kcal > 1000, 'rice is weighed dry');
  assert.deepEqual(steps, ['Soften the onions with 2 tbsp butter.', 'Add the rest.']);
});

test('the servings are found in a plain list, whose first line is no title', () => {
  for (const text of [
    '300 g lentils, 2 carrots, serves five',
    'Makes 5 portions\n300 g lentils\ncarrots',
    'carrots\n300 g lentils\n(5 servings)',
  ]) {
    const { title, servings, items, unread } = readRecipeText(text);
    assert.deepEqual([title, servings, items.length, unread], [undefined, 5, 2, []], text);
  }
});

test('the name of the dish is not counted as a serving of it', () => {
  const list = '600g chicken thighs\n400g coconut milk';
  for (const name of ['Chicken curry', 'chicken curry', 'Dal', '15-minute noodles', 'Nan’s best']) {
    const { title, items, unread } = readRecipeText(`🍛 ${name}\n${list}`);
    assert.deepEqual([title, items.map(({ grams }) => grams), unread], [name, [600, 400], []]);
  }
  for (const text of [`guacamole:\n${list}`, `Smoothie\nBanana\n200g milk`])
    assert.equal(readRecipeText(text).items.length, 2, text);
  for (const first of ['Olive oil', 'rice', 'Half an onion', 'Ingredients\nPesto'])
    assert.equal(readRecipeText(`${first}\n${list}`).items.length, 3, first);
  assert.deepEqual(readRecipeText(`Pesto\n${list}`, { isNamed: true }).unread, ['Pesto']);
});

test('the method, notes and nutrition add no ingredients, with or without headings', () => {
  const method = ['Mash the bananas with the butter.', 'Into a tin, and bake.'];
  for (const rest of [
    method,
    ['How to make it', ...method],
    method.map((step, at) => `${at + 1}. ${step}`),
    [...method, 'Notes', 'Swap the butter for 80 g oil.'],
    ['Nutrition per serving: 420 kcal, 9g sugar', 'Method', ...method],
  ]) {
    const text = ['300g bananas', 'Tip: use ripe bananas', '100g butter', ...rest, 'Serves 4'];
    const { servings, items, unread, steps } = readRecipeText(text.join('\n'));
    assert.deepEqual(
      [servings, items.map(({ grams }) => grams), unread, steps],
      [4, [300, 100], [], method],
    );
  }
});

test('a sentence is a step beside a measured list, and otherwise the list itself', () => {
  assert.equal(readRecipeText('3 leeks\nSweat leeks in butter with potatoes.').items.length, 1);
  assert.equal(readRecipeText('Leeks, potatoes, butter and some milk.').items.length, 4);
});

test('a second list after some steps is still counted', () => {
  const { items, steps } = readRecipeText('200g oats\nBake for 20 minutes.\nTopping:\n50g honey');
  assert.deepEqual([items.map(({ grams }) => grams), steps.length], [[200, 50], 1]);
});

test('a second measure, a substitute and the way to cut it are not counted', () => {
  const { servings, items, unread } = readRecipeText(`Yield: 1 loaf (10 slices)
    200g/7oz plain flour
    50 g sugar (or 2 tbsp honey)
    300 g carrots, peeled and cut into 2cm chunks`);
  assert.deepEqual([servings, items.map(({ grams }) => grams), unread], [10, [200, 50, 300], []]);
});

test('a line that cannot be counted is shown, and costs none of the others', () => {
  const { items, unread } = readRecipeText('9000 g potatoes\n2 eggs\n50 g zorblax');
  assert.deepEqual([items.length, unread.length, unread[0]], [1, 2, '9000 g potatoes']);
  assert.throws(() => readRecipeText('egg\n'.repeat(3000)), { kind: 'textTooLong' });
  assert.throws(() => readRecipeText('egg\nmilk', { itemsSoFar: 39 }), {
    kind: 'tooManyIngredients',
  });
});

test('a pot that serves five is logged a fifth at a time, from Recipes or inside a sentence', () => {
  const recipe = saved({ servings: 5 });
  const { kcal, grams, foodId } = mealItemSchema.parse(mealItemOf(recipe));
  assert.deepEqual([kcal, grams, foodId], [666, 500, 'chilli']);
  assert.equal(ingredientsFor(recipe, 2)[0].grams, 400);
  const { items } = readMealText('I had sunday chilli and an apple', {
    ownFoods: [foodOfRecipe(recipe)],
  });
  assert.deepEqual([items.length, items[0].kcal], [2, 666]);
});

test('a cooked weight sets what a gram is worth', () => {
  assert.equal(mealItemOf(saved({ cookedGrams: 2000 }), 3).kcal, 500);
  assert.equal(mealItemOf(saved({ cookedGrams: 2000, servings: 5 })).grams, 400);
});

test('a weight or a volume of a recipe is a guess until it has a cooked weight', () => {
  const doubtsOf = (amount, made) =>
    readMealText(`${amount} sunday chilli`, { ownFoods: [foodOfRecipe(saved(made))] }).items[0]
      .doubts;
  for (const amount of ['300 g of', '10 oz', 'a cup of']) {
    assert.deepEqual(doubtsOf(amount, { servings: 5 }), ['amount'], amount);
    assert.equal(doubtsOf(amount, { servings: 5, cookedGrams: 2000 }), undefined, amount);
  }
  for (const amount of ['2 servings of', 'half a serving of'])
    assert.equal(doubtsOf(amount, { servings: 5 }), undefined, amount);
});

test('however it is divided, its servings add up to the pot', () => {
  const cooked = fc.option(fc.integer({ min: 1000, max: 3000 }), { nil: undefined });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100 }), cooked, (servings, cookedGrams) => {
      const { kcal } = mealItemSchema.parse(mealItemOf(saved({ servings, cookedGrams })));
      assert.ok(Math.abs(kcal - 3330 / servings) <= 0.51);
    }),
    { seed: 18 },
  );
});

test('a yield that cannot be is refused by name', () => {
  assert.deepEqual(issuesOf(form, typed({})), ['servings: yieldNeeded']);
  assert.deepEqual(issuesOf(form, typed({ servings: 0 })), ['servings: outOfRange']);
  assert.deepEqual(issuesOf(form, typed({ cookedGrams: 150 })), ['cookedGrams: cookedTooLight']);
  assert.deepEqual(issuesOf(form, typed({ servings: 1, cookedGrams: 4000 })), [
    'servings: tooFewServings',
  ]);
});

test('her unchanged version of any library recipe has its figures, and can be stored', () => {
  for (const recipe of RECIPES) {
    const items = ingredientItemsOf(recipe);
    assert.ok(Math.abs(totalsOf(items).kcal - recipe.kcal) <= 1, recipe.id);
    const copy = recipeForm(items).parse(recipeValues({ ...recipe, servings: 1 }));
    for (const [field, value] of Object.entries(copy)) recipeFields[field].parse(value);
  }
});
