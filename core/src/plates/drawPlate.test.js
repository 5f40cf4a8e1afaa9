import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RECIPES } from '../recipes/index.js';
import { COVERED, dishFor } from './dishes/index.js';
import { foodsOf } from './foods/index.js';
import { PANTRY } from './foods/pantry.js';
import { PRODUCE } from './foods/produce.js';
import { PROTEINS } from './foods/proteins.js';
import { drawPlate } from './index.js';

const PHONE_ELEMENTS = [
  'svg',
  'defs',
  'radialGradient',
  'stop',
  'g',
  'use',
  'path',
  'circle',
  'ellipse',
  'rect',
];
const MAX_ELEMENTS = 400;

const recipeOf = (title, grams) => ({
  title,
  ingredients: Object.keys(grams).map((name) => ({ name, grams: grams[name] })),
});

function assertFitForPhone(svg) {
  const elements = svg.match(/(?<=<)[a-zA-Z]+/g);
  assert.deepEqual(
    elements.filter((name) => !PHONE_ELEMENTS.includes(name)),
    [],
  );
  assert.ok(elements.length <= MAX_ELEMENTS, `${elements.length} elements`);
  assert.doesNotMatch(svg, /NaN|undefined|Infinity|object|>[^<]/);
  for (const [, id] of svg.matchAll(/(?:href="|url\()#([^")]+)/g))
    assert.ok(svg.includes(`id="${id}"`), id);
}

test('every library recipe has a plate of its own, with no ingredient unknown', () => {
  const plates = RECIPES.map((recipe) => drawPlate(recipe));
  plates.forEach(assertFitForPhone);
  assert.equal(new Set(plates).size, RECIPES.length);
  assert.equal(drawPlate(RECIPES[0]), plates[0]);
  for (const recipe of RECIPES) {
    const foods = foodsOf(recipe);
    assert.ok(
      foods.every(({ role }) => role) && dishFor(recipe.title, foods) !== COVERED,
      recipe.id,
    );
  }
});

test('an ingredient is drawn as what it is, not as a food in its name', () => {
  for (const [name, id] of Object.entries({
    'Low-salt chicken stock': 'stock',
    'Skinless chicken breasts, diced': 'chicken',
    'Egg noodles': 'noodle',
    Eggplant: 'aubergine',
    'Tuna steak': 'tuna',
    'Tuna in olive oil': 'tuna',
    'Feta cheese': 'feta',
    'Crème fraîche': 'yogurt',
    'Sweet potatoes': 'sweet potato',
    'Butter beans': 'white bean',
    'Rice cakes': undefined,
    'Fish fingers': undefined,
  }))
    assert.equal(foodsOf(recipeOf('Lunch', { [name]: 100 }))[0].id, id, name);
});

test('what cannot be seen in the dish is not drawn', () => {
  const hidden = { Egg: 50, 'Fish sauce': 10, 'Salt and pepper': 1, 'Almond milk': 100 };
  assert.deepEqual(foodsOf(recipeOf('Meatballs', hidden)), []);
});

test('the lid stays on where the plate would look like some other dish', () => {
  for (const [title, grams] of Object.entries({
    'Seaside supper': { Scallops: 150, Peas: 120 },
    'Crab salad': { Crab: 60, Lettuce: 100, Tomato: 200 },
    'Banana bread': { Banana: 120, Flour: 60 },
    'Beef burger with salad': { 'Beef mince': 120 },
    Soup: { Water: 300 },
  }))
    assert.equal(dishFor(title, foodsOf(recipeOf(title, grams))), COVERED, title);
});

test('any foods under any title give a light drawing', () => {
  const names = [...PROTEINS, ...PRODUCE, ...PANTRY].map((food) => food.names[0]);
  const recipes = fc.record({
    title: fc.oneof(fc.constantFrom(...RECIPES.map(({ title }) => title)), fc.string()),
    ingredients: fc.array(
      fc.record({ name: fc.constantFrom(...names), grams: fc.integer({ min: 1, max: 3000 }) }),
      { minLength: 1, maxLength: 40, size: 'medium' },
    ),
  });
  fc.assert(
    fc.property(recipes, fc.integer({ min: 1, max: 40 }), ({ title, ingredients }, count) => {
      const svg = drawPlate({ title, ingredients: ingredients.slice(0, count) }, { idPrefix: 'a' });
      assertFitForPhone(svg);
    }),
    { seed: 1, numRuns: 400 },
  );
});
