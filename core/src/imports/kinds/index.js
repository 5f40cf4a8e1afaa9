/**
 * How the rows of another app become records, by collection.
 * - `read(row, cells, table)` gives what one row holds, or throws the Problem that skips it.
 * - `combine(values, skip, cells)` makes records of those, as `{ row, day, key, fields }`. `day` and
 *   `key` make its id, so they hold nothing that depends on the phone or on how the file was saved.
 * - `clashes(held, found)` says whether a stored record already stands for a found one. It is asked
 *   of those that share one of `daysOf(record)`, which by default is the record's date.
 */
import { fasts } from './fasts.js';
import { meals } from './meals.js';
import { periods } from './periods.js';
import { weights } from './weights.js';
import { workoutLogs } from './workoutLogs.js';

export const KINDS = { meals, weights, fasts, periods, workoutLogs };
