import { addDays, DAY, HOUR, instantOf } from '../../dates/index.js';
import { hoursOf, stateOf, timesOf, timesOverlap } from '../../fasting/index.js';
import { fastFields } from '../../records/index.js';
import { isBlank } from '../cells/text.js';
import { Skip } from '../Skip.js';

// Anything longer is a timer that was left running.
const MAX_HOURS = 7 * 24;

function timed(moment, cell) {
  if (!moment.clock) throw new Skip('notATime', cell);
  return moment;
}

/** An end given as a time of day falls on whichever day makes the fast last about `hours`. */
function endAfter(start, { endTime, hours }, cells) {
  const { clock } = timed(cells.time(endTime), endTime);
  const [from, to] = [start.clock, clock].map((time) => instantOf(`${start.date}T${time}Z`));
  const lasted = Math.min(cells.quantity(hours)?.value ?? 0, 2 * MAX_HOURS) * HOUR;
  const days = Math.max(Number(to < from), Math.round((lasted - (to - from)) / DAY));
  return cells.moment(addDays(start.date, days), endTime);
}

function read(row, cells) {
  const from = timed(cells.moment(row.date, row.time), row.time ?? row.date);
  if (isBlank(row.end ?? row.endTime)) throw new Skip('unendedFast');
  const to = row.end ? timed(cells.moment(row.end), row.end) : endAfter(from, row, cells);
  const times = { start: cells.stamp(from), end: cells.stamp(to) };
  const hours = hoursOf(times);
  if (hours <= 0) throw new Skip('endsBeforeStart');
  if (hours > MAX_HOURS) throw new Skip('fastTooLong');

  // With no goal on record, nothing says that it ended early.
  const goal = cells.quantity(row.goal)?.value || Math.floor(hours);
  const { minValue, maxValue } = fastFields.targetHours;
  const fast = { ...times, targetHours: Math.min(maxValue, Math.max(minValue, goal)) };
  const fields = { ...fast, state: stateOf(fast) };
  const { date, clock } = cells.idMoment(from);
  return { row: row.row, day: date, key: clock.slice(0, 5), fields };
}

const overlap = (a, b) => timesOverlap(timesOf(a), timesOf(b));
const distanceFromGoal = ({ fields }) => Math.abs(Math.log(hoursOf(fields) / fields.targetHours));

/** Of two that overlap, one is a false start or was forgotten, so the one nearer its goal stays. */
function combine(found, skip) {
  const kept = [];
  for (const fast of found.sort((a, b) => instantOf(a.fields.start) - instantOf(b.fields.start))) {
    const rivals = kept.length > 0 && overlap(kept.at(-1).fields, fast.fields) ? [kept.pop()] : [];
    const [better, worse] = [...rivals, fast].sort(
      (a, b) => distanceFromGoal(a) - distanceFromGoal(b),
    );
    kept.push(better);
    if (worse) skip(worse.row, 'overlappingFast');
  }
  return kept;
}

/** Numbered in UTC, since the fasts that are compared may have been logged in different zones. */
function daysOf({ start, end }) {
  const first = Math.floor(instantOf(start) / DAY);
  const last = end === null ? first + MAX_HOURS / 24 : Math.floor(instantOf(end) / DAY);
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export const fasts = {
  read,
  combine,
  daysOf,
  clashes: (held, { fields }) => overlap(held, fields),
};
