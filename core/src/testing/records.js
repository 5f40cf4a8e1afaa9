/** Builders of valid records. The last argument of each replaces or adds fields. */
import { dateOfStamp, instantOf } from '../dates/index.js';
import { hoursOf } from '../fasting/index.js';
import { nextRevision } from '../records/index.js';

/** Who runs the model in tests and in dev. */
export const TEST_AI_PROVIDER = 'Stand-in AI';

let built = 0;

function record(dateOrStamp, fields) {
  built += 1;
  const rev = nextRevision({ now: built, nonce: 'testtest' });
  return { id: `record-${built}`, date: dateOfStamp(dateOrStamp), rev, ...fields };
}

/** A change that comes after every one built before it. */
export const aChange = (date, fields) => record(date, { order: built + 1, ...fields });

/** 60 kg, 165 cm, born 1998, lightly active, on 16:8 from noon: 1,422 kcal a day in 2027. */
export const anOnboarding = ({ date = '2026-01-01', profile, plan } = {}) =>
  aChange(date, {
    order: 0,
    profile: {
      heightCm: 165,
      startWeightKg: 60,
      targetWeightKg: 55,
      birthYear: 1998,
      activity: 'light',
      ...(profile?.aiConsent && { aiProvider: TEST_AI_PROVIDER }),
      ...profile,
    },
    plan: { type: '16:8', eatWindowStart: '12:00', ...plan },
  });

export const aWeight = (date, kg, fields) =>
  record(date, { createdAt: `${date}T07:00:00Z`, kg, ...fields });

export const aPeriod = (startDate, endDate = null, fields = {}) =>
  record(startDate, { startDate, endDate, ...fields });

export function aFast(start, end = null, { targetHours = 16, ...fields } = {}) {
  const outcome = hoursOf({ start, end }) >= targetHours ? 'completed' : 'broken_early';
  return record(start, { start, end, targetHours, state: end ? outcome : 'fasting', ...fields });
}

export const aMealItem = (name, grams, kcal, proteinG, carbsG, fatG, fields) => ({
  name,
  grams,
  kcal,
  proteinG,
  carbsG,
  fatG,
  ...fields,
});

/** A meal of one item, with a fifth of its energy from protein and half from carbohydrate. */
export function aMeal(eatenAt, kcal, fields) {
  const items = [aMealItem('Rice bowl', 350, kcal, kcal / 20, kcal / 8, kcal / 30)];
  return record(eatenAt, { eatenAt, type: 'lunch', source: 'text', items, ...fields });
}

export const aWorkoutLog = (completedAt, estKcal, fields) =>
  record(completedAt, { workoutId: 'walk', completedAt, minutes: 20, estKcal, ...fields });

/** The input of `describeDay` at a stamp. `profile` and `plan` go into her onboarding. */
export const aDayInput = (stamp, { profile, plan, changes = [], ...lists } = {}) => ({
  now: instantOf(stamp),
  changes: [anOnboarding({ profile, plan }), ...changes],
  weights: [],
  periods: [],
  fasts: [],
  meals: [],
  workoutLogs: [],
  ...lists,
});

export const aFridgeRecipe = (createdAt, fields) =>
  record(createdAt, {
    createdAt,
    origin: 'ai',
    title: 'Omelette',
    mealType: 'lunch',
    minutes: 5,
    kcal: 143,
    proteinG: 13,
    carbsG: 1,
    fatG: 10,
    ingredients: [{ name: 'Eggs', grams: 100 }],
    steps: ['Whisk and fry.'],
    ...fields,
  });
