import { atClock, clockOf, dateOf } from '../dates/index.js';

const mapTimes = (times, change) =>
  Object.fromEntries(Object.entries(times).map(([name, time]) => [name, change(time, name)]));

/** Instants such as `{ start, end }` as pickers hold them: each a `{ date, clock }` in this zone. */
export const timesToPick = (times) =>
  mapTimes(times, (instant) => ({ date: dateOf(instant), clock: clockOf(instant) }));

/**
 * The `initial` instants, with what she `picked` laid over them. A time that she left alone keeps its
 * seconds, and its side of a clock change.
 */
export const pickedTimes = (initial, picked) => ({
  ...initial,
  ...mapTimes(picked, ({ date, clock }, name) =>
    date === dateOf(initial[name]) && clock === clockOf(initial[name])
      ? initial[name]
      : atClock(date, clock),
  ),
});
