import { atClock, dateOf, instantOf, stampOf, yearOf } from '../../dates/index.js';
import { TEXT_LIMITS } from '../../input/index.js';
import { memoize } from '../../memoize/index.js';
import { Skip } from '../Skip.js';
import { readMoment, readTime } from './dates.js';
import { decimalMarkOf, readQuantity } from './numbers.js';
import { isBlank, lineOf } from './text.js';

const NUMBER_COLUMNS = ['weight', 'energy', 'proteinG', 'carbsG', 'fatG', 'minutes'];

/**
 * Reads the cells of one table by its own conventions and by what was `chosen` for it.
 * A cell that cannot be read throws a Skip.
 */
export function createCellReader({ rows, units }, { chosen, now }) {
  const today = dateOf(now);
  const decimalMark = decimalMarkOf(rows, NUMBER_COLUMNS);
  const momentIn = memoize((cell) => readMoment(cell, { ...chosen, thisYear: yearOf(today) }));
  const time = memoize(readTime);

  function date(cell) {
    const read = momentIn(cell).date;
    if (!read) throw new Skip(isBlank(cell) ? 'noDate' : 'notADate', cell);
    return read;
  }

  const instantAt = ({ date, clock, offset }) =>
    offset ? instantOf(`${date}T${clock}${offset}`) : atClock(date, clock);
  const localStamp = memoize((written) => stampOf(Math.min(now, atClock(...written.split('T')))));

  return {
    chosen,
    today,
    date,
    time,

    /** A cell as a food's name. Rows that repeat one share it. */
    name: memoize((cell) => lineOf(cell, TEXT_LIMITS.name)),

    /** The `{ date, clock, offset }` of a date that has come, with the time cell beside it if any. */
    moment(dateCell, timeCell) {
      const moment = Object.assign({}, momentIn(dateCell), time(timeCell), {
        date: date(dateCell),
      });
      const isByTheClock = moment.offset || (moment.clock && moment.date === today);
      if (isByTheClock ? instantAt(moment) > now : moment.date > today)
        throw new Skip('inTheFuture', dateCell);
      return moment;
    },

    /** A moment as a stamp, no later than now. With no offset, or in UTC, it gets the phone's zone. */
    stamp({ date, clock, offset = '' }, usualClock) {
      const written = `${date}T${clock ?? usualClock}${offset}`;
      if (offset === 'Z') return stampOf(instantOf(written));
      return offset ? written : localStamp(written);
    },

    /** A moment as an id takes it: in UTC if it has a zone, so that one instant has one spelling. */
    idMoment: (moment) =>
      moment.offset && moment.offset !== 'Z'
        ? momentIn(new Date(instantAt(moment)).toISOString())
        : moment,

    /** The `{ value, unit }` of a cell, with the unit of its `column` if it names none. */
    quantity: (cell, column, likely) =>
      readQuantity(cell, { decimalMark, unit: units[column], likely }),
  };
}
