import { instantOf } from '../dates/index.js';
import {
  cycleNoteFields,
  fastFields,
  measurementFields,
  periodFields,
  waterFields,
  weightFields,
  workoutLogFields,
} from './body.js';
import { changeFields } from './changes.js';
import { importFields } from './imports.js';
import {
  favouriteMealFields,
  mealFields,
  ownFoodFields,
  ownFoodFigureFields,
  ownFoodScanFields,
} from './meals.js';
import { favouriteRecipeFields, recipeFields, recipeFigureFields } from './recipes.js';
import { scanFields, scanReadingFields } from './scans.js';

/** The format on the phone and on the wire. A new optional field or collection does not raise it. */
export const FORMAT_VERSION = 2;

/**
 * Everything she stores. `partition` is how much shares one storage key, `datedBy` the field that
 * gives a record its date, and `timedBy` the stamp that orders the records of one date. `linked`
 * lists groups of fields that sync as one, because some are worked out from the others.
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
  cycleNotes: { fields: cycleNoteFields, partition: 'month' },
  imports: { fields: importFields, partition: 'month', timedBy: 'createdAt' },
  ownFoods: {
    fields: ownFoodFields,
    partition: 'month',
    linked: [ownFoodFigureFields, ownFoodScanFields].map(Object.keys),
  },
  favouriteMeals: { fields: favouriteMealFields, partition: 'month' },
  favouriteRecipes: { fields: favouriteRecipeFields, partition: 'month' },
  workoutLogs: {
    fields: workoutLogFields,
    partition: 'month',
    datedBy: 'completedAt',
    timedBy: 'completedAt',
    linked: [['workoutId', 'effort', 'minutes', 'estKcal']],
  },
  recipes: {
    fields: recipeFields,
    partition: 'day',
    datedBy: 'createdAt',
    timedBy: 'createdAt',
    linked: [Object.keys(recipeFigureFields)],
  },
  scans: {
    fields: scanFields,
    partition: 'day',
    datedBy: 'createdAt',
    timedBy: 'createdAt',
    linked: [Object.keys(scanReadingFields)],
  },
  meals: { fields: mealFields, partition: 'day', datedBy: 'eatenAt', timedBy: 'eatenAt' },
  water: { fields: waterFields, partition: 'day', datedBy: 'at', timedBy: 'at' },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export const COLLECTIONS_WITH_PHOTOS = COLLECTION_NAMES.filter(
  (name) => 'photoId' in COLLECTIONS[name].fields,
);

const UNKNOWN_COLLECTION = { fields: {}, partition: 'month' };

/** A collection's entry above, or one that serves to keep a collection from a newer version. */
export const definitionOf = (collection) =>
  Object.hasOwn(COLLECTIONS, collection) ? COLLECTIONS[collection] : UNKNOWN_COLLECTION;

const compareText = (a, b) => Number(a > b) - Number(a < b);

/** A comparator that puts a collection's records oldest first, the same way on every phone. */
export function oldestFirst(collection) {
  const { timedBy } = definitionOf(collection);
  // A deletion marker has no time.
  const timeOf = (record) => (record[timedBy] ? instantOf(record[timedBy]) : 0);
  return (a, b) =>
    compareText(a.date, b.date) ||
    timeOf(a) - timeOf(b) ||
    compareText(a.rev, b.rev) ||
    compareText(a.id, b.id);
}
