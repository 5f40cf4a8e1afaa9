import { z } from 'zod';
import { dateOfStamp, instantOf } from '../dates/index.js';
import {
  fastFields,
  measurementFields,
  periodFields,
  waterFields,
  weightFields,
  workoutLogFields,
} from './body.js';
import { changeFields } from './changes.js';
import { dateField, idField } from './fields.js';
import { favouriteMealFields, mealFields, ownFoodFields } from './meals.js';
import { favouriteRecipeFields, recipeFields } from './recipes.js';
import { MAX_FORMER_DATES, revisionField } from './revisions.js';
import { scanFields } from './scans.js';

/** The version of the record format, on the phone and on the wire. */
export const FORMAT_VERSION = 1;

/**
 * Everything she stores. `partition` is how much shares one storage key, `datedBy` the field that
 * gives a record its date, and `timedBy` the stamp that orders the records of one date.
 * A new phone restores collections in this order.
 */
export const COLLECTIONS = {
  changes: { fields: changeFields, partition: 'month' },
  periods: {
    fields: periodFields,
    partition: 'month',
    datedBy: 'startDate',
    holds: ({ startDate, endDate }) => endDate === null || endDate >= startDate,
  },
  fasts: {
    fields: fastFields,
    partition: 'month',
    datedBy: 'start',
    timedBy: 'start',
    holds: ({ start, end, state }) =>
      end === null
        ? state === 'fasting'
        : state !== 'fasting' && instantOf(end) >= instantOf(start),
  },
  weights: { fields: weightFields, partition: 'month', timedBy: 'createdAt' },
  measurements: { fields: measurementFields, partition: 'month', timedBy: 'createdAt' },
  ownFoods: { fields: ownFoodFields, partition: 'month' },
  favouriteMeals: { fields: favouriteMealFields, partition: 'month' },
  favouriteRecipes: { fields: favouriteRecipeFields, partition: 'month' },
  workoutLogs: {
    fields: workoutLogFields,
    partition: 'month',
    datedBy: 'completedAt',
    timedBy: 'completedAt',
  },
  recipes: { fields: recipeFields, partition: 'day', datedBy: 'createdAt', timedBy: 'createdAt' },
  scans: { fields: scanFields, partition: 'day', datedBy: 'createdAt', timedBy: 'createdAt' },
  meals: { fields: mealFields, partition: 'day', datedBy: 'eatenAt', timedBy: 'eatenAt' },
  water: { fields: waterFields, partition: 'day', datedBy: 'at', timedBy: 'at' },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export const envelopeFields = {
  id: idField,
  date: dateField,
  rev: revisionField,
  // Where the record has been filed before, so that every phone can find its older copy.
  formerDates: z.array(dateField).max(MAX_FORMER_DATES).optional(),
};

const deletionMarker = z.strictObject({ ...envelopeFields, deleted: z.literal(true) });

const schemas = new Map();
function schemaOf(collection) {
  if (!schemas.has(collection)) {
    const { fields, datedBy, holds = () => true } = COLLECTIONS[collection];
    const isDatedRight = (record) => !datedBy || record.date === dateOfStamp(record[datedBy]);
    schemas.set(
      collection,
      z
        .strictObject({ ...envelopeFields, ...fields })
        .refine(holds, 'ends before it starts')
        .refine(isDatedRight, 'filed under another date'),
    );
  }
  return schemas.get(collection);
}

/** Checks a record, or a deletion marker, and gives zod's `{ success, data, error }`. */
export const checkRecord = (collection, record) =>
  (record?.deleted ? deletionMarker : schemaOf(collection)).safeParse(record);

const compareText = (a, b) => Number(a > b) - Number(a < b);

/** A comparator that puts a collection's records oldest first, the same way on every phone. */
export function oldestFirst(collection) {
  const { timedBy } = COLLECTIONS[collection];
  return (a, b) =>
    compareText(a.date, b.date) ||
    (timedBy && instantOf(a[timedBy]) - instantOf(b[timedBy])) ||
    compareText(a.rev, b.rev);
}
