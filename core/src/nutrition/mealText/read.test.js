import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEXT_LIMITS } from '../../input/index.js';
import { readMealText, searchFoods } from '../index.js';

const itemsOf = (text, options) => readMealText(text, options).items;
const summary = (text, options) =>
  itemsOf(text, options)
    .map(({ name, grams }) => `${Math.round(grams)} ${name}`)
    .join('; ');
const kcalOf = (text) => itemsOf(text).reduce((sum, { kcal }) => sum + kcal, 0);

const MEALS = {
  'amounts before or after their foods': {
    '50g oats 200g yogurt 10g honey': '50 Oats; 200 Yogurt; 10 Honey',
    'oats 50g yogurt 200g honey 10g': '50 Oats; 200 Yogurt; 10 Honey',
    'kiwi x2 / feta (30 g) / 1 pear': '150 Kiwi; 30 Feta; 170 Pear',
    '1) Eggs - 2\n\n2) Toast: 1 slice': '100 Egg; 25 Toast',
    'pasta with pesto 300g': '300 Pasta; 22 Pesto',
    'toast with butter 7g': '33 Toast; 7 Butter',
    '2 slices peanut butter toast': '32 Peanut butter; 50 Toast',
    'a cup (240 g) of rice, a light lunch of sushi': '240 Rice; 320 Sushi',
    'a handful of almonds, maybe fifteen': '18 Almonds',
  },
  'numbers however they are written': {
    'butter 7,5 g, rice 0.25 kg, water 1,000 g': '8 Butter; 250 Rice; 1000 Water',
    '1½ bananas, 1 1/2 bananas, a banana and a half': '189 Banana; 189 Banana; 189 Banana',
    'one hundred and fifty grams of salmon': '150 Salmon',
    'three quarters of an avocado and half a dozen almonds': '113 Avocado; 7 Almonds',
    '2 x 125 g yogurt, 2 protein bars 45g each, 2-3 eggs': '250 Yogurt; 90 Protein bar; 125 Egg',
    '1 200 g potatoes; ,5 cup rice; 1 lb 4 oz steak': '1200 Potato; 79 Rice; 567 Steak',
    '2 150 g yoghurts, 1 150 g yoghurt': '300 Yogurt; 150 Yogurt',
  },
  'second helpings and packs': {
    '200g chicken, then another 100g': '300 Chicken',
    '2 beers, then another 3': '1800 Beer',
    '2 cans of coke 330ml, 3 eggs 150g': '686 Coke; 150 Egg',
    'curry and 2 pints': '340 Curry; 1136 Beer',
    'oats 50, milk 200, banana 120': '50 Oats; 200 Milk; 120 Banana',
    'burger with 2 eggs': '180 Burger; 100 Egg',
    '2 eggs and 30 g': '100 Egg',
    'toast with jam and another with honey': '33 Toast; 20 Jam; 25 Toast; 14 Honey',
  },
  'household measures and sizes': {
    '2 tbsp peanut butter, 2 oz. cheddar, 12 oz latte': '32 Peanut butter; 57 Cheddar; 355 Latte',
    'a large apple, 2 slices of pizza, half a pizza':
      '242 Apple; 214 Cheese pizza; 225 Cheese pizza',
    '15 m&ms, 5 starburst, a glass of red': "14 M&M's; 25 Starburst; 180 Red wine",
  },
  'where one food ends': {
    '2 eggs toast w butter': '100 Egg; 33 Toast; 10 Butter',
    'dahi roti sabzi': '140 Plain yogurt; 230 Roti sabzi',
    'iced coffee bagel orange juice': '360 Iced coffee, black; 115 Bagel; 248 Orange juice',
    'oats milk banana': '40 Oats; 244 Milk; 126 Banana',
    'chicken rice broccoli': '130 Chicken; 170 Rice; 90 Broccoli',
    'chicken rice': '370 Hainanese chicken rice',
    'dal chicken roti, thali lassi': '210 Dal; 130 Chicken; 40 Chapati; 630 Veg thali; 250 Lassi',
    'soup, 100g chicken, 100g split peas': '368 Soup; 100 Chicken; 100 Split peas',
    'bread, cheese, apple': '36 Bread; 30 Cheese; 165 Apple',
    'coffee w half n half': '360 Coffee; 20 Half and half',
    '300g carrot and parsnip soup': '300 Carrot and parsnip soup',
    '2 Big Macs, 30 g Doritos chips': '410 Big Mac; 30 Doritos chips',
  },
  'a dish and its parts once': {
    'bacon sandwich with 2 slices of bread': '165 Bacon sandwich',
    'a cheese sandwich made with American cheese on wheat bread':
      '102 American cheese sandwich, on wheat bread',
    'poke bowl: 100g raw salmon, 150g rice': '100 Raw salmon; 150 Rice',
    'porridge with 50g oats and 250g milk': '50 Oats; 250 Milk',
    'burrito bowl chicken rice beans salsa': '460 Burrito bowl, salsa',
    'cheese omelette (3 eggs)': '195 Cheese omelette',
    'avo toast, half an avocado on one slice of sourdough': '138 Avocado toast',
    'katsu curry with rice and an extra egg': '536 Chicken katsu curry; 50 Egg',
  },
  'a dish that the table lacks as its base and its fillings': {
    'tuna and cucumber baguette': '80 Tuna; 40 Cucumber; 132 Baguette and spread',
    'half a brie and ham baguette': '18 Brie; 28 Ham; 66 Baguette and spread',
    'smoothie with banana, spinach and almond milk': '126 Banana; 30 Spinach; 244 Almond milk',
    'tofu bowl': '150 Tofu; 268 Rice and greens',
  },
  'the form and the pack that she means': {
    'fage 0% 170g, 50g oatmeal, 200g oatmeal': '170 Fat-free Greek yogurt; 50 Oats; 200 Porridge',
    "half a tub of Ben & Jerry's, a whole roast chicken": "215 Ben and Jerry's; 720 Roast chicken",
    'five spice chicken 100g, 1 tbsp thousand island dressing with 2 friends':
      '100 Chicken; 16 Thousand Island dressing',
  },
  'what was not eaten': {
    'chicken rice, less rice': '370 Hainanese chicken rice, less rice',
    '1½ cups mac and cheese, no ketchup': '345 Mac and cheese',
    'coffee without milk or sugar, skipped the toast': '360 Coffee',
    'two boiled eggs, no wait, three': '150 Boiled egg',
    'we split a pizza': '225 Cheese pizza',
    'no time for lunch just crisps': '30 Potato crisps',
    'the exam was a piece of cake so I had a pear': '170 Pear',
    'a box of twelve ladoos came and I ate two': '70 Ladoo',
    'my friend had fries and I had a burger': '145 Burger',
  },
  'pieces, morsels and shares at their own scale': {
    '4 pieces sweet and sour pork': '140 Sweet and sour pork',
    'a few chips, a corner of a brownie, 250g flour': '60 French fries; 18 Brownie; 250 Flour',
    '4 wings and chips, a large biscuit': '140 Chicken wings; 150 French fries; 16 Biscuit',
    '1 cabbage, 2 cabbage leaves': '900 Cabbage; 50 Cabbage',
    'pad thai, left a third': '300 Pad Thai',
    'nachos shared between 4': '120 Nachos',
    'yogurt with granola': '170 Yogurt; 31 Granola',
  },
  'one weight for two foods': {
    'a 300g glass of whisky mixed with ginger ale': '66 Whiskey; 234 Gingerale',
    '100g sausage wrapped in bacon': '75 Sausage; 25 Bacon',
  },
  'a name of several foods as one': {
    'larabar apple pie': '40 Larabar apple pie',
    'brownie cheesecake': '110 Brownie cheesecake',
    'a 3 cheese toastie': '130 Cheese toastie',
    'fruit salad (100g melon, 50g grapes)': '100 Cantaloupe; 50 Grapes',
    'burrito (chicken), crisps, cola': '320 Burrito; 30 Potato crisps; 350 Cola',
  },
  'a chain as what it sells': {
    'nandos and a coke': '400 Nandos; 350 Coke',
    'a coke at nandos': '350 Coke',
    'chicken wrap meal': '190 Chicken wrap; 150 French fries; 350 Soft drink',
  },
  'describing words, typos and slang': {
    '75g pasta (dry weight), bread, wholemeal, 2 slices': '75 Dry pasta; 72 Wholemeal bread',
    'rice 60 g dry, pasta, 80 g dry lentils': '60 Dry white rice; 230 Pasta; 80 Dry green lentils',
    'chiken brest 130g n 80g brocolli': '130 Chicken breast; 80 Broccoli',
    '30g cheeze, 60g cornd beef, 1 bagl': '30 Cheese; 60 Corned beef; 105 Bagel',
    'half an avo, 30g rocket': '75 Avocado; 30 Arugula',
    '100g low fat ice cream, 20g reduced fat cheddar':
      '100 Light ice cream; 20 Cheddar cheese, reduced fat',
  },
  'dictated and flowery sentences': {
    'So after the gym I grabbed a banana and, um, maybe twenty almonds': '126 Banana; 24 Almonds',
    'There were doughnuts in the break room so I had two with a cup of coffee':
      '130 Doughnut; 240 Coffee',
    'We went to Burger King and I had a Whopper but only ate half of it': '135 Whopper',
    'I had fish for dinner, two tilapia fillets': '240 Tilapia',
    'I cooled down with a crisp apple and two cups of sweet, juicy watermelon':
      '165 Apple; 310 Watermelon',
  },
  'Chinese, pinyin, Japanese and Korean': {
    一碗米饭两个鸡蛋: '170 Rice; 100 Egg',
    '滷肉飯，茶葉蛋兩顆': '263 滷肉飯; 100 茶葉蛋',
    '3 xiao long bao, 100g hongshaorou': '75 Xiaolongbao; 100 Hong shao rou',
    'おにぎり2個と김밥 한 줄': '210 おにぎり; 284 김밥',
    'macho peas; cai fan': '130 Macho peas; 472 Cai fan',
  },
};

for (const [kind, meals] of Object.entries(MEALS)) {
  test(`reads ${kind}`, () => {
    const read = Object.keys(meals).map((text) => [text, summary(text)]);
    assert.deepEqual(Object.fromEntries(read), meals);
  });
}

test('each item says what about it is a guess, and which portion it counts', () => {
  const items = itemsOf('100g rice, 2 eggs, toast, 80g fried feta, 900 g butter, 2 150 g yoghurts');
  assert.deepEqual(
    items.map(({ doubts, confidence }) => [doubts?.join(), confidence < 0.6]),
    [
      [undefined, false],
      [undefined, false],
      ['amount', true],
      ['food', true],
      ['weight', true],
      ['amount', true],
    ],
  );
  assert.deepEqual([items[0].portion, items[1].portion], [undefined, { label: 'egg', grams: 50 }]);
});

test('what was not understood is handed back as typed, with its amount', () => {
  const text = 'toast and 2 Blorps, 蚂蚁上山, 150 g xqzzy';
  assert.equal(summary(text), '33 Toast');
  assert.deepEqual(readMealText(text).unread, ['2 Blorps', '蚂蚁上山', '150 g xqzzy']);
  assert.deepEqual(readMealText('my usual').unread, ['my usual']);
  assert.deepEqual(readMealText(' \n').unread, []);
});

test('a food that is only spoken of, or a strange word in a name, is shown and not counted', () => {
  for (const [text, eaten, unread] of [
    ['Grandma cut fruit as her way of saying sorry, so I ate one pear', '170 Pear', 'cut fruit'],
    ['2 blorp samosas', '150 Samosa', 'blorp'],
    ['leftovers and an apple', '165 Apple', 'leftovers'],
    ['the usual with gravy', '60 Gravy', 'usual'],
  ])
    assert.deepEqual([summary(text), readMealText(text).unread], [eaten, [unread]]);
});

test('a café order follows its size, milk and sweetness', () => {
  const isRising = (...orders) =>
    orders.map(kcalOf).every((kcal, at, all) => at === 0 || kcal > all[at - 1]);
  assert.ok(isRising('almond latte', 'latte', 'oat latte', 'latte with whole milk'));
  assert.ok(isRising('tall mocha', 'grande mocha', 'venti mocha'));
  assert.ok(
    isRising(
      'bubble tea no sugar',
      'bubble tea, 30% sugar, less ice',
      '珍珠奶茶半糖',
      'bubble tea',
      '大杯珍奶',
    ),
  );
  assert.equal(
    summary('large iced matcha oat latte half sweet'),
    '650 Iced matcha latte, oat milk, half sugar',
  );
  assert.equal(summary('tea with milk'), '360 Tea; 30 Milk');
});

test('a chain’s name means a restaurant portion, unless she gives a weight', () => {
  assert.ok(kcalOf('pret egg sandwich') > 1.2 * kcalOf('egg sandwich'));
  assert.equal(kcalOf('200 g pret egg sandwich'), kcalOf('200 g egg sandwich'));
});

test('an energy that she states stands', () => {
  for (const [text, expected] of Object.entries({
    'protein bar 210 kcal': '210 Protein bar',
    '2 protein bars, 210 cal each': '420 Protein bar',
    'a 100 calorie pack of almonds and a latte (880 kJ)': '100 Almonds; 210 Latte',
    'yogurt 150g 60 kcal per 100g': '90 Yogurt',
    'pizza 1 200 kcal': '1200 Cheese pizza',
    'toast with butter 200 calories': '200 Toast with butter',
    'tuna and cucumber baguette 540 kcal': '540 Tuna and cucumber baguette',
    'chicken, rice, broccoli 550 kcal': '550 Chicken, rice, broccoli',
    'zorblax 180 kcal': '180 Zorblax',
  })) {
    const { items, unread } = readMealText(text);
    assert.deepEqual(
      [items.map(({ name, kcal }) => `${kcal} ${name}`).join('; '), unread],
      [expected, []],
    );
  }
  assert.deepEqual(readMealText('10 g chocolate 500 kcal').unread, ['500 kcal']);
});

test('a stated energy leaves her weight alone, and the macros follow it', () => {
  const [{ grams, proteinG, carbsG, fatG }] = itemsOf('60 g protein bar 120 kcal');
  assert.equal(grams, 60);
  assert.ok(Math.abs(4 * (proteinG + carbsG) + 9 * fatG - 120) < 12);
});

test('an energy with no food is a quick-add', () => {
  assert.deepEqual(itemsOf('lunch 600 calories 32g protein'), [
    { name: 'Lunch', grams: 100, kcal: 600, proteinG: 32, carbsG: 0, fatG: 0, unweighed: true },
  ]);
});

test('she can say which meal it is', () => {
  const texts = [
    'toast for breakfast',
    '晚饭 饺子',
    'a breakfast burrito',
    'an apple after lunch',
    'skipped lunch, had nuts',
  ];
  assert.deepEqual(
    texts.map((text) => readMealText(text).mealType),
    ['breakfast', 'dinner', undefined, undefined, undefined],
  );
});

test('her own food is preferred to the table’s', () => {
  const own = (id, name) => ({ id, name, grams: 400, kcal: 210, proteinG: 5, carbsG: 40, fatG: 3 });
  const ownFoods = [
    own('a1', 'Green smoothie'),
    own('a2', 'Big Sunday bowl 2'),
    own('a3', '妈妈的汤'),
  ];
  const items = itemsOf('half my green smoothie, big sunday bowl 2 and 妈妈的汤', { ownFoods });
  assert.deepEqual(
    items.map(({ foodId, kcal }) => `${foodId} ${kcal}`),
    ['a1 105', 'a2 210', 'a3 210'],
  );
  assert.equal(summary('100g green beans', { ownFoods }), '100 Green beans');
  const hers = { ownFoods: [own('a4', 'Milk'), own('a5', 'Fage 170g')] };
  assert.equal(summary('tea no milk, 2 Fage 170g', hers), '360 Tea; 800 Fage 170g');
});

test('her usual amount fills only an amount left unsaid, and is marked', () => {
  const usualGrams = { [searchFoods('egg')[0].id]: 100 };
  const read = (text) => itemsOf(text, { usualGrams }).map(({ grams, doubts }) => [grams, doubts]);
  assert.deepEqual(['egg', 'an egg', '3 eggs'].flatMap(read), [
    [100, ['usual']],
    [50, undefined],
    [150, undefined],
  ]);
});

test('a recipe’s ingredients are as bought, unless she says cooked', () => {
  const lines =
    '200g rice\n100g cooked rice\n300g chicken breast\n400g tin chickpeas\n3 cloves garlic\n200g plain flour';
  assert.equal(
    summary(lines, { uncooked: true }),
    '200 Uncooked rice; 100 Cooked rice; 300 Raw chicken breast; 240 Tinned chickpeas, drained; 9 Garlic; 200 Plain flour',
  );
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
