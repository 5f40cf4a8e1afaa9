import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEXT_LIMITS } from '../../input/index.js';
import { readMealText, searchFoods } from '../index.js';

const summary = (text, options) =>
  readMealText(text, options)
    .items.map(({ name, grams }) => `${Math.round(grams)} ${name}`)
    .join('; ');

const MEALS = {
  'amounts before or after their foods': {
    '50g oats 200g yogurt 10g honey': '50 Oats; 200 Yogurt; 10 Honey',
    'oats 50g yogurt 200g honey 10g': '50 Oats; 200 Yogurt; 10 Honey',
    'kiwi x2 / feta (30 g) / 1 pear': '150 Kiwi; 30 Feta; 180 Pear',
    '1) Eggs - 2\n\n2) Toast: 1 slice': '100 Egg; 25 Toast',
    'pasta with pesto 300g': '300 Pasta; 32 Pesto',
  },
  'numbers however they are written': {
    'butter 7,5 g, rice 0.25 kg, water 1,000 g': '8 Butter; 250 Rice; 1000 Water',
    '1½ bananas, 1 1/2 bananas, a banana and a half': '189 Banana; 189 Banana; 189 Banana',
    'one hundred and fifty grams of salmon': '150 Salmon',
    'three quarters of an avocado and half a dozen almonds': '113 Avocado; 7 Almonds',
    '2 x 125 g yogurt, 2 protein bars 45g each, 2-3 eggs': '250 Yogurt; 90 Protein bar; 125 Egg',
  },
  'household measures and sizes': {
    'pumpkin soup 0,4 l': '414 Pumpkin soup',
    '2 tbsp peanut butter, 2 oz. cheddar, 12 oz latte': '32 Peanut butter; 57 Cheddar; 360 Latte',
    'a large apple, 2 slices of pizza, half a pizza':
      '242 Apple; 238 Cheese pizza; 225 Cheese pizza',
    'a glass of red and the juice of half a lemon': '180 Red wine; 24 Lemon juice',
  },
  'where one food ends': {
    '2 eggs toast w butter': '100 Egg; 25 Toast; 10 Butter',
    'chicken rice broccoli': '85 Chicken; 150 Rice; 80 Broccoli',
    'coffee w half n half': '360 Coffee; 20 Half and half',
    '300g carrot and ginger soup': '300 Carrot and ginger soup',
    '2 Big Macs, 30 g Doritos chips': '410 Big Mac; 30 Doritos',
  },
  'what was not eaten, or is said twice': {
    '1½ cups mac and cheese, no ketchup': '345 Mac and cheese',
    'coffee without milk or sugar, skipped the toast': '360 Coffee',
    'poke bowl: 100g raw salmon, 150g rice': '100 Raw salmon; 150 Rice',
    'two boiled eggs, no wait, three': '150 Boiled egg',
    'cheese omelette (3 eggs)': '195 Cheese omelette',
    'turkey sandwich on 2 slices of rye': '115 Turkey sandwich',
    'we split a pizza': '225 Cheese pizza',
    'noodle soup w chicken 400g': '400 Chicken noodle soup',
    'a vanilla cupcake with icing': '90 Vanilla cupcake',
  },
  'describing words, typos and slang': {
    '75g pasta (dry weight), bread, wholemeal, 2 slices': '75 Dry pasta; 72 Wholemeal bread',
    'chiken brest 130g n 80g brocolli': '130 Chicken breast; 80 Broccoli',
    '30g cheeze, 50g red peper, 80g brocc': '30 Cheese; 50 Red bell pepper; 80 Broccoli',
    '60g cornd beef, 1 bagl': '60 Corned beef; 105 Bagel',
    'half an avo, 30g rocket': '75 Avocado; 30 Arugula',
    '10 chips and salsa': '30 Tortilla chips; 32 Salsa',
  },
  'dictated sentences': {
    'So after the gym I grabbed a banana and, um, maybe twenty almonds': '126 Banana; 24 Almonds',
    'There were doughnuts in the break room so I had two with a cup of coffee':
      '150 Doughnut; 240 Coffee',
    'We went to Burger King and I had a Whopper but only ate half of it': '135 Whopper',
  },
  'an amount that could go to the wrong food': {
    'mushrooms fried in butter 100g': '100 Fried mushrooms; 5 Butter',
    '2 slices peanut butter toast': '32 Peanut butter; 50 Toast',
    'five cherry tomatoes on the side': '85 Cherry tomatoes',
    'a handful of almonds, maybe fifteen': '18 Almonds',
    '1 yogurt cup 2 bacon': '150 Yogurt; 16 Bacon',
    '3 cups butter microwave popcorn': '42 Butter microwave popcorn',
    '15 m&ms, 10 walnut halves, half a pepperoni pizza':
      "14 M&M's; 20 Walnuts; 240 Pepperoni pizza",
  },
  'a food named in two steps': {
    'I had fish for dinner, two tilapia fillets': '180 Tilapia',
    'fish, 5 prawns': '90 Fish; 100 Shrimp',
    'We ordered pizza and I had two slices, pepperoni, thin crust':
      '182 Thin crust pepperoni pizza',
    'I had juice, orange, about eight ounces': '248 Orange juice',
    'I baked six ounces of cod': '170 Baked cod',
    'a shrimp taco and two fish tacos': '100 Shrimp taco; 200 Fish taco',
    'my friend had fries and I had a burger': '145 Burger',
    'toast and a decaf': '25 Toast; 360 Decaf coffee',
  },
  'one name made of two foods': {
    'beef fried rice 300g, peach chobani 170g': '300 Beef fried rice; 170 Peach chobani',
    'six whole grain cheddar crackers': '18 Whole grain cheddar crackers',
    '10 g honey chobani': '10 Honey; 150 Chobani',
    'string cheese pretzels': '21 String cheese; 28 Pretzels',
    'omelette with ham and cheese, salad':
      '150 Omelette with ham and cheese; 100 Side salad, no dressing',
  },
  'lighter versions': {
    '100g low fat ice cream, 20g reduced fat cheddar':
      '100 Light ice cream; 20 Cheddar cheese, reduced fat',
    '100g steamed courgette': '100 Cooked zucchini, fresh, no added fat',
    '10g light olive oil': '10 Olive oil',
    '100g steamed potstickers': '100 Steamed dumplings',
  },
  'packets and pieces': {
    '5 starburst, a cinnamon roll': '25 Starburst; 90 Cinnamon roll',
    'a pouch of mini frozen waffles': '65 Frozen waffle',
    '2 multigrain bagel thins': '92 Multigrain bagel',
  },
  'real servings': {
    pho: '600 Pho',
    'tea with milk': '360 Tea; 30 Milk',
    pancakes: '100 Pancakes',
  },
};

for (const [kind, meals] of Object.entries(MEALS)) {
  test(`reads ${kind}`, () => {
    for (const [text, expected] of Object.entries(meals)) assert.equal(summary(text), expected);
  });
}

test('a guessed amount or food is marked, and a stated one is not', () => {
  const { items } = readMealText('100g rice, 2 eggs, toast, a handful of nuts, 80g vegan bacon');
  assert.deepEqual(
    items.map(({ confidence }) => confidence < 0.6),
    [false, false, true, true, true],
  );
});

test('what was not understood is handed back as typed, with its amount', () => {
  const text = 'toast and 2 Blorps, 包子, 150 g xqzzy';
  assert.equal(summary(text), '25 Toast');
  assert.deepEqual(readMealText(text).unread, ['2 Blorps', '包子', '150 g xqzzy']);
  assert.deepEqual(readMealText(' \n'), { items: [], unread: [] });
});

test('an energy that she states stands', () => {
  const energies = (text) =>
    readMealText(text)
      .items.map(({ name, kcal }) => `${kcal} ${name}`)
      .join('; ');
  for (const [text, expected] of Object.entries({
    'protein bar 210 kcal': '210 Protein bar',
    '2 protein bars, 210 cal each': '420 Protein bar',
    'a 100 calorie pack of almonds and a latte (880 kJ)': '100 Almonds; 210 Latte',
    'yogurt 150g 60 kcal per 100g': '90 Yogurt',
    'pizza 1,200 kcal': '1200 Cheese pizza',
    'toast with butter 200 calories': '200 Toast with butter',
  })) {
    assert.equal(energies(text), expected);
    assert.deepEqual(readMealText(text).unread, []);
  }
});

test('a stated energy leaves her weight alone, and the macros follow it', () => {
  const [{ grams, proteinG, carbsG, fatG }] = readMealText('60 g protein bar 120 kcal').items;
  assert.equal(grams, 60);
  assert.ok(Math.abs(4 * (proteinG + carbsG) + 9 * fatG - 120) < 12);
});

test('an energy of no food, or one that cannot be true, is handed back', () => {
  assert.deepEqual(readMealText('toast; 300 kcal').unread, ['300 kcal']);
  assert.deepEqual(readMealText('10 g chocolate 500 kcal').unread, ['500 kcal']);
});

test('text with no food in it is handed back whole', () => {
  assert.deepEqual(readMealText('a full english'), { items: [], unread: ['a full english'] });
});

test('her own food is preferred to the table’s', () => {
  const ownFoods = [
    { id: 'a1', name: 'Green smoothie', grams: 400, kcal: 210, proteinG: 5, carbsG: 40, fatG: 3 },
  ];
  const [item] = readMealText('half my green smoothie', { ownFoods }).items;
  assert.deepEqual([item.foodId, item.grams, item.kcal], ['a1', 200, 105]);
  assert.equal(summary('100g green beans', { ownFoods }), '100 Green beans');
});

test('her usual amount stands in only when she gives none', () => {
  const usualGrams = { [searchFoods('granola')[0].id]: 35 };
  assert.equal(summary('granola', { usualGrams }), '35 Granola');
  assert.equal(summary('60 g granola', { usualGrams }), '60 Granola');
});

test('an impossible amount is refused by name', () => {
  for (const amount of ['3001 g', '0.5 g', '0 cups', '4 kg']) {
    assert.throws(() => readMealText(`1 egg, ${amount} rice`), {
      kind: 'amountOutOfRange',
      details: { food: 'Rice', amount, min: 1, max: 3000, unit: 'g' },
    });
  }
  assert.throws(() => readMealText('rice 1e2 g'), {
    kind: 'amountNotANumber',
    details: { food: 'Rice', amount: '1e2 g' },
  });
});

test('too much text and too many foods are refused', () => {
  const max = TEXT_LIMITS.mealText;
  assert.throws(() => readMealText('a'.repeat(max + 1)), { kind: 'textTooLong', details: { max } });
  assert.throws(() => readMealText('1 egg, '.repeat(41)), { kind: 'tooManyItems' });
});
