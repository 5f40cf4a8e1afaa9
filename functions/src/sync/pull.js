import { addDays } from '@demilune/core/dates';
import { COLLECTION_NAMES, COLLECTIONS } from '@demilune/core/records';
import { bytesOf, HOME_NEEDS, takeWithin } from '@demilune/core/sync';
import { recordIn, recordsRef } from './stored.js';

const DAYS_BEFORE_HOME = 2;
const MOST_OF_RECENT_DAYS = 100;
// A page of these fills up by size first, and what is read but left off is paid for twice.
const MOST_OF_LARGE = { scans: 100, recipes: 300 };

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
    itemsOf('fasts', recordsOf('fasts').where('state', '==', 'fasting').limit(latestCount)),
    ...latest.map((name) => itemsOf(name, newest(name).limit(latestCount))),
    ...daily.map((name) => itemsOf(name, lastDays(name).limit(MOST_OF_RECENT_DAYS))),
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

  for (const name of COLLECTION_NAMES.filter(isBehind)) {
    const changed = recordsOf(name).where('seq', '>', cursor[name]).orderBy('seq');
    const most = Math.min(room.records, MOST_OF_LARGE[name] ?? Infinity);
    const found = await itemsOf(name, changed.limit(most));
    const taken = takeWithin(found, room);
    const isComplete = taken.length === found.length && found.length < most;
    cursor[name] = Math.max(taken.at(-1)?.seq ?? 0, isComplete ? counters[name] : cursor[name]);
    items.push(...taken);
    if (!isComplete) break;
    room.records -= taken.length;
    room.bytes -= sum(taken.map(bytesOf));
  }

  const more = COLLECTION_NAMES.some(isBehind);
  return {
    records: items
      .filter(({ record }) => record)
      .map(({ collection, record }) => ({ collection, record })),
    cursor,
    more,
    progress: more ? Math.min(1, sum(Object.values(cursor)) / sum(Object.values(counters))) : 1,
    hasHome: !HOME_NEEDS.whole.some(isBehind),
  };
}
