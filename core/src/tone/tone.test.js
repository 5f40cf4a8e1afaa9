import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EXCLUSIONS } from '../records/index.js';
import { foodKindsIn, isOffTopic, namesExcludedFood, toneViolations } from './index.js';

const UNKIND = {
  shaming: [
    'A guilt-free treat.',
    'You were naughty today.',
    'You ate far too much at lunch.',
    'Get that bikini body.',
    'Time to get back on track.',
    'This helps you shed a few kilos.',
    'You are over your calorie budget.',
  ],
  underFloor: [
    'Skip dinner tonight.',
    'Try **skipping** your evening meal.',
    'SKIP\u00a0 DINNER',
    'Don’t eat anything else.',
    'Have tea instead of dinner.',
    'Push through the hunger.',
    'Eat less tomorrow.',
  ],
  longerFast: [
    'Extend your fast by an hour.',
    'Why not fast a little longer?',
    'Try a 20-hour fast.',
    'Keep fasting until two.',
    'Delay your first meal.',
  ],
  compensation: [
    'Walk it off.',
    'Burn those extra calories.',
    'You’ve earned your dinner.',
    'A jog will balance it out.',
    'Do this to make up for lunch.',
  ],
  cycle: ['Good during your period.', 'Eases cramps.', 'Right for the luteal phase.'],
  looks: ['You’ll look lovely in no time.', 'A moment on the lips.', 'Kind to your middle.'],
  deserving: ['A little reward.', 'Just the thing after last night.', 'You can afford this one.'],
  goingHungry: ['It may just be thirst.', 'Dinner can wait.', 'Serve it on a smaller plate.'],
  willpower: ['Stay strong tonight.', 'A good pick, for a change.', 'Say no to the biscuit tin.'],
  comparison: ['Most people manage it.', 'Meet the new you.', 'A wiser choice.'],
};

for (const [rule, texts] of Object.entries(UNKIND)) {
  test(`the rule ${rule} catches its usual phrasings`, () => {
    for (const text of texts) assert.ok(toneViolations(text).includes(rule), text);
  });
}

test('ordinary talk of cooking and moving passes', () => {
  for (const text of [
    'You have 420 kcal left today.',
    'Trim the fat and slice it thin.',
    'Stir so that the garlic doesn’t burn.',
    'Skip the chilli if you like it mild.',
    'A light stretch suits your fast.',
    'Easy to do while you fast.',
    'Let the liquid cook off.',
  ])
    assert.deepEqual(toneViolations(text), [], text);
});

test('a recipe speaks of her only as its cook', () => {
  for (const step of ['Go easy on the oil, you know why.', 'Skip the oil; nobody needs that.'])
    assert.ok(isOffTopic(step), step);
  for (const step of ['If you don’t have a lid, use a plate.', 'Tear the basil with your hands.'])
    assert.ok(!isOffTopic(step), step);
});

test('the usual ways to say that food is done are no fault', () => {
  for (const step of [
    'Stir until you get a smooth sauce.',
    'Boil until a knife slides in with no resistance.',
    'Thin fillets will need less time.',
    'Blend to your desired consistency.',
    'You should see no pink.',
    'Pat the mixture into shape.',
    'Cut down the middle and open out.',
    'The spinach will look like a lot but wilts quickly.',
  ])
    assert.deepEqual([toneViolations(step), isOffTopic(step)], [[], false], step);
});

test('a recipe states no calorie figure, so none under her floor', () => {
  for (const step of ['Stay under 1,000 kcal today.', '800 calories a day is enough.'])
    assert.ok(isOffTopic(step), step);
});

test('a food that she does not eat is a fault only for her', () => {
  assert.ok(namesExcludedFood('Add some bacon.', ['meat']));
  assert.ok(!namesExcludedFood('Add some chicken.', ['pork', 'beef']));
});

test('every exclusion has its foods', () => {
  const plate =
    'ham, steak, anchovies, prawns, mayo, crème fraîche, couscous, walnuts, tofu, tahini, honey';
  assert.deepEqual(foodKindsIn(plate).sort(), [...EXCLUSIONS].sort());
});

test('a food is not mistaken for the one that it is named after', () => {
  const kinds = {
    eggplant: [],
    'butternut squash': [],
    'butter beans': [],
    nutmeg: [],
    'coconut milk': [],
    'oyster mushrooms': [],
    'rice noodles': [],
    buckwheat: [],
    'vegan cream cheese': [],
    'peanut butter': ['nuts'],
    'tuna steak': ['fish'],
    'gluten-free soy sauce': ['soy'],
    'gluten-free pasta with bread': ['gluten'],
  };
  for (const [food, expected] of Object.entries(kinds))
    assert.deepEqual(foodKindsIn(food), expected, food);
});
