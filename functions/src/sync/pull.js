import { addDays } from '@demilune/core/dates';
import { COLLECTION_NAMES, COLLECTIONS } from '@demilune/core/records';
import { bytesOf, HOME_NEEDS, takeWithin } from '@demilune/core/sync';
import { recordIn, recordsRef } from './stored.js';

const DAYS_BEFORE_HOME = 2;
const MAX_OF_RECENT_DAYS = 100;
// For guessing how many will fit, since what is read but left off a page is paid for twice.
const TYPICAL_RECORD_BYTES = { scans: 3000, recipes: 1500, favouriteMeals: 800, meals: 800 };
const DEFAULT_RECORD_BYTES = 200;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

async function itemsOf(collection, query) {
  const { docs } = await query.get();
  return docs.map((doc) => ({
    collection,
    record: recordIn(collection, doc),
    seq: doc.get('seq'),
  }));
}

/** The recent records that Home shows. They move no cursor, so they come again in their turn. */
async function recentItems(recordsOf, date) {
  const { latest, latestCount, daily } = HOME_NEEDS;
  const newest = (name) => recordsOf(name).orderBy(COLLECTIONS[name].timedBy, 'desc');
  const lastDays = (name) =>
    recordsOf(name).where('date', '>=', addDays(date, -DAYS_BEFORE_HOME)).orderBy('date', 'desc');
  const lists = await Promise.all([
    ...latest.map((name) => itemsOf(name, newest(name).limit(latestCount))),
    ...daily.map((name) => itemsOf(name, lastDays(name).limit(MAX_OF_RECENT_DAYS))),
  ]);
  return lists.flat();
}

/** One page of what changed after `cursor`. A collection whose counter has not moved is not read. */
export async function pullPage({ db, uid, counters, cursor: given, homeDate, limits }) {
  const recordsOf = (name) => recordsRef(db, uid, name);
  const cursor = { ...given };
  const isBehind = (name) => cursor[name] < counters[name];
  const halfPage = { records: Math.floor(limits.records / 2), bytes: limits.bytes / 2 };
  const items = homeDate ? takeWithin(await recentItems(recordsOf, homeDate), halfPage) : [];
  const room = {
    records: limits.records - items.length,
    bytes: limits.bytes - sum(items.map(bytesOf)),
  };

  const behind = COLLECTION_NAMES.filter(isBehind);
  for (const name of behind) {
    const changed = recordsOf(name).where('seq', '>', cursor[name]).orderBy('seq');
    const likelyToFit = Math.ceil(
      room.bytes / (TYPICAL_RECORD_BYTES[name] ?? DEFAULT_RECORD_BYTES),
    );
    const limit = Math.min(room.records, likelyToFit);
    if (limit <= 0) break;
    const found = await itemsOf(name, changed.limit(limit));
    const taken = takeWithin(found, room);
    // A record larger than the page goes alone, or the phone would never get past it.
    if (taken.length === 0 && name === behind[0]) taken.push(...found.slice(0, 1));
    const isComplete = taken.length === found.length && found.length < limit;
    cursor[name] = Math.max(taken.at(-1)?.seq ?? 0, isComplete ? counters[name] : cursor[name]);
    items.push(...taken);
    if (!isComplete) break;
    room.records -= taken.length;
    room.bytes -= sum(taken.map(bytesOf));
  }

  return {
    records: items
      .filter(({ record }) => record)
      .map(({ collection, record }) => ({ collection, record })),
    cursor,
    more: behind.some(isBehind),
    hasHome: !HOME_NEEDS.whole.some(isBehind),
  };
}
