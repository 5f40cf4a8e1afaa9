import { bisector } from 'd3-array';

const byDate = bisector(({ date }) => date);

/** The `records` (oldest first) dated `from` to `to`, found without going through the rest. */
export const within = (records, from, to) =>
  records.slice(byDate.left(records, from), byDate.right(records, to));
