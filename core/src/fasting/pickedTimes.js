import { atClock, clockOf, dateOf } from '../dates/index.js';

const mapTimes = (times, change) =>
  Object.fromEntries(Object.entries(times).map(([name, time]) => [name, change(time, name)]));

/** Instants such as `{ start, end }` as pickers hold them: each a `{ date, clock }` in this zone. */
export const timesToPick = (times) =>
  mapTimes(times, (instant) => ({ date: dateOf(instant), clock: clockOf(instant) }));

/**
 * The instants `held`, with what she `picked` laid over them. A time that she left alone keeps its
 * seconds, and its side of a clock change.
 */
export const pickedTimes = (held, picked) => ({
  ...held,
  ...mapTimes(picked, ({ date, clock }, name) =>
    date === dateOf(held[name]) && clock === clockOf(held[name])
      ? held[name]
      : atClock(date, clock),
  ),
});
