/** The most that one `syncLogs` request may carry, and that one page of its answer holds. */
export const PUSH_LIMITS = { records: 400, bytes: 1_000_000 };
export const PAGE_LIMITS = { records: 1000, bytes: 1_000_000 };

/** The most that one account may keep on the server. Twenty keen years take 50 MB and 5 GB. */
export const QUOTA = { recordBytes: 300_000_000, photoBytes: 20_000_000_000 };

/** What Home needs: these collections whole, these up to their latest few, and these by the day. */
export const HOME_NEEDS = {
  whole: ['changes', 'periods'],
  latest: ['weights', 'fasts'],
  latestCount: 10,
  daily: ['meals', 'water', 'workoutLogs'],
};

/** The size of a value as JSON in UTF-8, never too low: a character past ASCII counts as three. */
export function bytesOf(value) {
  const json = JSON.stringify(value);
  return json.length + 2 * (json.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** The longest start of `items` that keeps within `{ records, bytes }`. */
export function takeWithin(items, { records, bytes }) {
  const taken = [];
  let room = bytes;
  for (const item of items.slice(0, records)) {
    room -= bytesOf(item);
    if (room < 0) break;
    taken.push(item);
  }
  return taken;
}
