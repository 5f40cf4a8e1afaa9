import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { EXCLUSIONS, MEAL_TYPES } from '../records/index.js';
import { dietOf, filterRecipes, RECIPES } from './index.js';

const idsOf = (recipes) => recipes.map(({ id }) => id);
const found = (query) => idsOf(filterRecipes(RECIPES, { query }));
const filtered = (filters) => idsOf(filterRecipes(RECIPES, filters));

test('search finds ingredients by either name, half typed, and diets', () => {
  assert.ok(found('Courgettes').includes('lemon-courgette-spaghetti'));
  assert.deepEqual(found('zucchini'), found('courg'));
  assert.deepEqual(found('shrimp soup'), ['ginger-prawn-noodle-soup']);
  assert.deepEqual(found('vegan'), idsOf(RECIPES.filter((recipe) => dietOf(recipe) === 'vegan')));
  assert.deepEqual(found('Plant-based'), found('vegan'));
  assert.deepEqual(found('(.*'), idsOf(RECIPES));
});

test('a meal’s name finds that meal', () => {
  for (const mealType of MEAL_TYPES) assert.deepEqual(found(mealType), filtered({ mealType }));
  assert.deepEqual(found('Ideas for supper'), found('dinners'));
});

test('every way of leaving a food out gives the same recipes, even half typed', () => {
  for (const kind of EXCLUSIONS)
    for (const query of [
      `${kind} free`,
      `${kind}-FREE `,
      `${kind} fr`,
      `${kind}free`,
      `no ${kind}`,
      `without ${kind}`,
    ])
      assert.deepEqual(found(query), filtered({ exclusions: [kind] }), query);
  assert.deepEqual(
    found('gluten and dairy free dinner'),
    filtered({ mealType: 'dinner', exclusions: ['gluten', 'dairy'] }),
  );
  assert.deepEqual(found('fish gluten free'), filtered({ query: 'fish', exclusions: ['gluten'] }));
  assert.ok(found('GF').includes('chickpea-curry'));
  assert.ok(!found('GF').includes('smashed-cucumber-salad'), 'soy sauce has wheat');
  assert.deepEqual(found('miso soup no mushrooms'), ['mug-of-miso-soup']);
});

test('a time finds what can be made within it', () => {
  assert.deepEqual(found('under 10 mins'), idsOf(RECIPES.filter(({ minutes }) => minutes <= 10)));
});

test('a claim that cannot be checked finds nothing', () => {
  for (const query of ['sugar free', 'fat free', 'no carbs', 'no cook'])
    assert.deepEqual(found(query), [], query);
});

test('high protein needs both a large share and a real amount', () => {
  const high = filtered({ highProtein: true });
  assert.ok(high.includes('chicken-cucumber-wrap') && high.includes('chilli-lime-edamame'));
  assert.ok(!high.includes('mug-of-miso-soup') && !high.includes('spinach-dal'));
  assert.deepEqual(found('high-protein'), high);
});

test('whatever else she types, "gluten free" never shows gluten', () => {
  const safe = filtered({ exclusions: ['gluten'] });
  const words = fc.array(
    fc.constantFrom('pasta', 'and', 'quick', 'egg', 'with', 'lunch', 'nut', ','),
    { maxLength: 2 },
  );
  fc.assert(
    fc.property(words, words, (before, after) =>
      found([...before, 'gluten free', ...after].join(' ')).every((id) => safe.includes(id)),
    ),
    { seed: 1 },
  );
});
