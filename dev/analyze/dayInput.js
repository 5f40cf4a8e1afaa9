import { clockOfStamp, dateOfStamp, instantOf } from '@demilune/core/dates';
import { mealTypeAt } from '@demilune/core/meals';
import {
  changeFields,
  dateField,
  fastFields,
  MEAL_TYPES,
  nutrientFields,
  oldestFirst,
  stampField,
  weightFields,
} from '@demilune/core/records';
import { z } from 'zod';

const ENDS_BEFORE_START = 'ends before it starts';
// The input does not say when she joined, so her start weight must come before every weigh-in.
const LONG_AGO = '2000-01-01';

const orNull = (field) => field.nullable().default(null);

/** Settings that are null or unknown are dropped, so that the app's defaults hold for them. */
const settings = (schema) =>
  z
    .record(z.string(), z.unknown())
    .transform((given) =>
      Object.fromEntries(Object.entries(given).filter(([, value]) => value !== null)),
    )
    .pipe(z.object(schema.shape));

const profile = changeFields.profile
  .unwrap()
  .required({ heightCm: true, startWeightKg: true, birthYear: true, activity: true });

const plan = changeFields.plan
  .unwrap()
  .required({ type: true })
  // A plan other than 5:2 may well come with no low days.
  .extend({ lowDays: z.array(z.int().min(0).max(6)).max(2).optional() });

const weight = z.object({
  date: dateField,
  kg: weightFields.kg,
  createdAt: stampField.optional(),
});

const period = z
  .object({ startDate: dateField, endDate: orNull(dateField) })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, ENDS_BEFORE_START);

const fast = z
  .object({ start: stampField, end: orNull(stampField), targetHours: fastFields.targetHours })
  .refine(({ start, end }) => !end || instantOf(end) >= instantOf(start), ENDS_BEFORE_START);

const mealItem = z.object({
  name: z.string().default(''),
  kcal: nutrientFields.kcal,
  proteinG: nutrientFields.proteinG.default(0),
  carbsG: nutrientFields.carbsG.default(0),
  fatG: nutrientFields.fatG.default(0),
});

const meal = z
  .object({ eatenAt: stampField, type: z.enum(MEAL_TYPES).optional(), items: z.array(mealItem) })
  .transform((given) => ({
    ...given,
    type: given.type ?? mealTypeAt(clockOfStamp(given.eatenAt)),
  }));

const workoutLog = z.object({
  workoutId: z.string().optional(),
  completedAt: stampField,
  minutes: z.number().min(0).optional(),
  estKcal: z.number().min(0),
});

// Records of the same moment sort by id, which keeps them in the order given.
const idAt = (index) => String(index).padStart(9, '0');

const listOf = (collection, schema, datedBy) =>
  z
    .array(schema)
    .default([])
    .transform((rows) =>
      rows
        .map((row, index) => ({ ...row, id: idAt(index), date: dateOfStamp(row[datedBy]) }))
        .sort(oldestFirst(collection)),
    );

const dayInput = z.object({
  now: stampField.transform(instantOf),
  profile: settings(profile),
  plan: settings(plan),
  weights: listOf('weights', weight, 'date'),
  periods: listOf('periods', period, 'startDate'),
  fasts: listOf('fasts', fast, 'start'),
  meals: listOf('meals', meal, 'eatenAt'),
  workoutLogs: listOf('workoutLogs', workoutLog, 'completedAt'),
});

/** Checks one line of input, whose lists may be in any order, and makes it fit for `describeDay`. */
export function readDayInput(input) {
  const { profile, plan, ...records } = dayInput.parse(input);
  profile.targetSetAtKg ??= profile.startWeightKg;
  const onboarding = { id: 'onboarding', date: LONG_AGO, order: 0, profile, plan };
  return { ...records, changes: [onboarding] };
}
