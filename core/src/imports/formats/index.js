/**
 * A format maps one app's file onto the cells that a collection's reader in ../kinds expects.
 * - `app` and `collection`: where it comes from, and what it holds.
 * - A CSV has `columns` and `optional` ones, as headings by cell name, and none of `unless`.
 *   `signs` are headings that are only looked for.
 * - JSON has `listIn(json)`, which finds its entries, and `rowOf(entry)`, which gives the cells.
 * - `keep(row)` is false for a row about something else. `skip(row)` names a reason to tell her.
 * - `refusalOf(table)` names the reason why a file that is recognised is still of no use.
 *
 * The first format that fits a header reads it. Where two files cover the same thing the earlier
 * format wins, so the fuller ones come first.
 */
import { CLUE } from './clue.js';
import { CRONOMETER, CRONOMETER_SUMMARY } from './cronometer.js';
import { DRIP } from './drip.js';
import { FLO } from './flo.js';
import { MY_FITNESS_PAL } from './myFitnessPal.js';
import { OWN_EXPORT } from './ownExport.js';
import { WEIGHT_TABLES } from './weightTables.js';
import { ZERO } from './zero.js';

export { OWN_EXPORT };

export const FORMATS = [
  OWN_EXPORT,
  ...CRONOMETER,
  ...MY_FITNESS_PAL,
  CRONOMETER_SUMMARY,
  DRIP,
  ...WEIGHT_TABLES,
  ...ZERO,
  ...CLUE,
  ...FLO,
];
