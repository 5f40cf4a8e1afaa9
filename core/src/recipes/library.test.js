import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeMenu } from '../../scripts/recipes/menu.js';
import { foodById } from '../nutrition/index.js';
import { EXCLUSIONS, idField, MEAL_TYPES, mealItemSchema } from '../records/index.js';
import { foodKindsIn, isOffTopic, toneViolations } from '../tone/index.js';
import { INGREDIENTS } from './cookbook/ingredients.js';
import {
  dietOf,
  filterRecipes,
  kitchenMeasure,
  likelyMealType,
  mealItemOf,
  ownRecipe,
  rankByChips,
  RECIPES,
  servingsOf,
} from './index.js';
import { isChipFor } from './matching.js';
import { dishById, isServingOf, MENU } from './menu/index.js';

const count = (filters) => filterRecipes(RECIPES, filters).length;

test('the menu is what the cookbook and the nutrition table give', () => {
  assert.deepEqual(MENU, computeMenu(), 'run node core/scripts/recipes/build.js');
});

test('there are at least 60 recipes, mostly quick, and no two share an id or a step', () => {
  const steps = RECIPES.flatMap((recipe) => recipe.steps);
  assert.ok(RECIPES.length >= 60);
  assert.ok(RECIPES.filter(({ minutes }) => minutes <= 20).length > RECIPES.length * 0.8);
  assert.equal(new Set(RECIPES.map(({ id }) => idField.parse(id))).size, RECIPES.length);
  assert.equal(new Set(steps).size, steps.length);
});

test('every meal type has dishes for a low day, and for the strictest diet', () => {
  for (const mealType of MEAL_TYPES) {
    assert.ok(count({ mealType, maxKcal: 249 }) >= 3, mealType);
    assert.ok(count({ mealType, exclusions: EXCLUSIONS }) >= 2, mealType);
  }
});

test('every ingredient is used, and is weighed in the state that its row describes', () => {
  const used = new Set(RECIPES.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)));
  for (const { name, foodId } of Object.values(INGREDIENTS)) {
    const { kcal } = foodById(foodId).per100g;
    assert.ok(used.has(name), name);
    if (name.startsWith('Dry')) assert.ok(kcal > 300, name);
    if (/^(Cooked|Tinned)/.test(name)) assert.ok(kcal < 220, name);
    if (/fillet|mince|steak|tenderloin|thigh|^Chicken/.test(name))
      assert.match(foodById(foodId).name, /^Raw/);
  }
});

test('what a recipe contains follows from its ingredients, sauces included', () => {
  assert.deepEqual(dishById('smashed-cucumber-salad').contains, ['gluten', 'soy', 'sesame']);
  assert.deepEqual(dishById('chicken-lettuce-cups').contains, ['meat', 'fish']);
  assert.equal(dietOf(dishById('chickpea-curry')), 'vegan');
  assert.equal(dietOf(dishById('turkish-eggs')), 'vegetarian');
  assert.equal(dietOf(dishById('kimchi-fried-rice')), null);
});

test('no recipe breaks a tone rule', () => {
  for (const { title, blurb, steps } of RECIPES)
    assert.deepEqual(toneViolations([title, blurb, ...steps].join('. ')), [], title);
});

test('every method would pass as a model’s', () => {
  assert.deepEqual(RECIPES.flatMap(({ title, steps }) => [title, ...steps]).filter(isOffTopic), []);
});

test('any serving of any recipe is a valid meal item', () => {
  for (const recipe of RECIPES) {
    for (const servings of servingsOf(recipe)) {
      const item = mealItemSchema.parse(mealItemOf(recipe, servings));
      assert.equal(item.kcal, Math.round(recipe.kcal * servings));
    }
  }
});

test('a recipe is logged as the meal that is due, and between mealtimes as what it is', () => {
  assert.equal(likelyMealType({ mealType: 'dinner' }, '13:00'), 'lunch');
  assert.equal(likelyMealType({ mealType: 'dinner' }, '17:10'), 'dinner');
  assert.equal(likelyMealType({ mealType: 'snack' }, '13:00'), 'snack');
});

test('weights are also given as a cook measures them', () => {
  const measured = (key, grams) => kitchenMeasure({ ...INGREDIENTS[key], grams });
  assert.deepEqual(measured('egg', 150), { count: 3, unit: 'each' });
  assert.deepEqual(measured('oliveOil', 8), { count: 1.5, unit: 'teaspoon' });
  assert.deepEqual(measured('soySauce', 15), { count: 1, unit: 'tablespoon' });
  assert.equal(measured('spinach', 80), null);
});

test('a chip stands for its food, and not for things named after it', () => {
  for (const pair of [
    'egg|Eggs',
    'tomato|Cherry tomatoes',
    'shrimp|Raw peeled prawns',
    'red onion|Onion',
    'cheese|Feta',
    'leftover rice|Cooked brown rice',
    'milk|Semi-skimmed milk',
    'cheddar cheese|Grated cheddar',
    'spaghetti|Dry pasta',
  ])
    assert.ok(isChipFor(...pair.split('|')), pair);
  for (const pair of [
    'egg|Dry egg noodles',
    'egg|Eggplant',
    'fish|Fish sauce',
    'butter|Peanut butter',
    'potato|Sweet potato',
    'olives|Olive oil',
    'black beans|Tinned white beans',
    'pepper|Black pepper',
    'chicken|Low-salt chicken stock',
  ])
    assert.ok(!isChipFor(...pair.split('|')), pair);
});

test('recipes that use most of her chips come first', () => {
  const [best, ...others] = rankByChips(RECIPES, ['lentils', 'spinach', 'avocado']);
  assert.equal(best.recipe.id, 'lentil-spinach-bowl');
  assert.ok(others.every(({ used }) => used.length > 0 && used.length < 3));
  assert.deepEqual(rankByChips(RECIPES, []), []);
});

test('her own recipe says what it contains', () => {
  const ingredients = [{ name: 'Eggs' }, { name: 'Tomatoes' }];
  assert.deepEqual(ownRecipe({ ingredients }).contains, foodKindsIn('egg'));
});

test('a logged item is known for its recipe at any serving, and not for a namesake', () => {
  for (const recipe of RECIPES)
    for (const servings of servingsOf(recipe))
      assert.ok(isServingOf(mealItemOf(recipe, servings), recipe), recipe.id);
  const curry = dishById('chickpea-curry');
  const item = { ...curry, name: curry.title };
  assert.ok(!isServingOf({ ...item, proteinG: 45 }, curry));
  assert.ok(!isServingOf({ ...item, foodId: 'f1' }, curry));
  assert.ok(!isServingOf({ ...item, proteinG: 0, carbsG: 0, fatG: 0 }, curry));
});
