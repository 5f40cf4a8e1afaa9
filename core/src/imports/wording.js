import { formatNumber, RANGES } from '../input/index.js';
import { IMPORT_LIMITS } from './limits.js';

const megabytes = (bytes) => `${bytes / 2 ** 20} MB`;
const { min: minKg, max: maxKg } = RANGES.weightKg;

/** Why a file or a row is left out. Each reads as well for one as for many. */
export const SKIP_REASONS = {
  lockedZip:
    'The zip is locked with a password. Open it in your Files app with the password that came with the export, then pick measurements.json for Clue, biodata.json for Zero, or the .json file for Flo.',
  noNutrients:
    'This food export has no calories or nutrients. In Cronometer, export Daily Nutrition instead, which gives each day’s totals.',
  notBodyWeight:
    'The weights here look like those of foods. If they are your own, head their column Body weight, then pick the file again.',
  workbook: 'This is a spreadsheet’s own format. Save or export it as CSV, then pick that.',
  zipInZip: 'This is a zip or a workbook inside a zip. Unpack the outer one first.',
  emptyFile: 'The file is empty. Try exporting it again.',
  damagedFile: 'The file is damaged or cut short. Try downloading it again.',
  newerExport: 'A newer version of Demilune made this export. Update the app, then try again.',
  fileTooLarge: `The file is over ${megabytes(IMPORT_LIMITS.fileBytes)}. Export fewer years at a time.`,
  zipTooLarge: `The zip is over ${IMPORT_LIMITS.zipBytes / 2 ** 30} GB, or unpacks to over ${megabytes(IMPORT_LIMITS.unpackedBytes)} without its photos. Unpack it and pick only the files that you need.`,
  tooManyRows: `One import takes up to ${formatNumber(IMPORT_LIMITS.rows)} rows. Export fewer years at a time.`,
  unknownFile:
    'Nothing here that Demilune can read. A table of your own needs columns headed Date and Weight.',
  noRows: 'The file holds no meals, weigh-ins, fasts, periods or workouts.',
  photoTooLarge: 'The photo is larger than any that Demilune exports.',

  dateOrderUnknown: 'The file does not show whether the day or the month comes first.',
  weightUnitUnknown: 'The file does not say whether its weights are in kg or lb.',
  personUnknown: 'The file holds the weights of several people.',

  misalignedRow: 'A stray comma or quote mark has moved the cells out of their columns.',
  anotherTable: 'Another table starts here, and is not read.',
  damagedRecord: 'The record has been changed into something that cannot be stored.',
  noDate: 'There is no date.',
  notADate: 'The date cannot be read. It needs a day, a month and a year.',
  notATime: 'The time of day is missing or cannot be read.',
  notANumber: 'A figure is not a number.',
  ambiguousNumber: 'A figure could mean thousands or decimals.',
  impossibleFigure: 'A figure is below zero or too large to be right.',
  inTheFuture: 'It is dated in the future.',
  endsBeforeStart: 'It does not end after it starts.',
  noEnergy: 'The food has no calorie figure.',
  impossibleWeight: `The weight is not between ${minKg} and ${maxKg} kg.`,
  outlyingWeight: 'The weight is too far from those around it to be right.',
  someoneElse: 'The weight is someone else’s.',
  repeated: 'The same weigh-in is in the file more than once.',
  unendedFast: 'The fast had not ended.',
  fastTooLong: 'The timer ran for over a week, so it was probably left on.',
  overlappingFast: 'The fast overlaps another in the file.',
  predictedPeriod: 'The period is in the future, so it is only a prediction.',
  periodTooLong: 'The period runs for over three weeks, so its end was probably logged late.',
  spotting: 'Spotting does not count as a period.',
  notAPeriod: 'It is marked as not being a period.',
  notAWorkout: 'This is a tracker’s figure for the whole day, not a workout.',
  noMinutes: 'The exercise has no length in minutes.',

  loggedHere: 'You logged this in Demilune too, and yours stays.',
  deletedHere: 'You deleted this in Demilune, so it stays deleted.',
  alreadyHere: 'It is already in your log.',
  inAnotherFile: 'Another of these files already covers it.',
};

const EXAMPLES = 2;

/** What was skipped as `{ message, count, examples }`, one for each reason, in the order above. */
export function groupSkipped(skipped) {
  const groups = new Map(
    Object.entries(SKIP_REASONS).map(([reason, message]) => [
      reason,
      { message, count: 0, examples: [] },
    ]),
  );
  for (const skip of skipped) {
    const group = groups.get(skip.reason);
    group.count += 1;
    if (group.count <= EXAMPLES) group.examples.push(skip);
  }
  return [...groups.values()].filter(({ count }) => count > 0);
}
