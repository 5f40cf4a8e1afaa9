/**
 * A change of settings holds from its `date` and outranks those of a lower `order`, and the phone's
 * clock sets both. The server knows that a change was made between that phone's last sync and its
 * arrival, so one that claims otherwise is dated by when it arrived.
 */
import { dateOfStamp, DAY, instantOf, MINUTE } from '@demilune/core/dates';
import { FORMAT_VERSION, timeOfRevision, withEdit } from '@demilune/core/records';
import { storePush } from './push.js';
import { recordIn, recordsRef } from './stored.js';

const CLOCK_TOLERANCE = 2 * MINUTE;
const MAX_WAITING_CORRECTIONS = 200;

/** The date of `instant` in the zone that `stamp` was made in. */
function dateInZoneOf(stamp, instant) {
  const offset = instantOf(`${stamp.slice(0, 19)}Z`) - instantOf(stamp);
  return dateOfStamp(new Date(instant + offset).toISOString());
}

/** Corrected copies of those `changes` that need it, given that all arrived together. */
export function correctionsOf(changes, { sentAt, syncedAt, arrivedAt }) {
  const isAhead = (time) => time > arrivedAt + CLOCK_TOLERANCE;
  function isMisdated({ rev, order, date, importId }) {
    if (importId) return false;
    const isBeforeItsOrder = !isAhead(order) && instantOf(date) < order - 3 * DAY;
    const madeAt = timeOfRevision(rev);
    return isAhead(madeAt) || madeAt < syncedAt - CLOCK_TOLERANCE || isBeforeItsOrder;
  }

  const inOrder = changes
    .filter(({ edits }) => !edits?.order && !edits?.date)
    .sort((a, b) => a.order - b.order);
  return inOrder.flatMap((change, place) => {
    if (!isAhead(change.order) && !isMisdated(change)) return [];
    // It was made no later than the next one whose date can be trusted.
    const wellDated = inOrder.slice(place).find((each) => !isMisdated(each));
    const edit = {
      date: wellDated?.date ?? dateInZoneOf(sentAt, arrivedAt),
      order: Math.min(change.order, arrivedAt + place),
    };
    return withEdit('changes', change, edit, { now: 0, nonce: 'theclock' });
  });
}

/** Format 1 made no corrections, so its changes are judged once, by when each was stored. */
async function correctionsOfStored(db, uid, { sentAt }) {
  const arrivals = new Map();
  for (const doc of (await recordsRef(db, uid, 'changes').get()).docs) {
    const [change, arrivedAt] = [recordIn('changes', doc), doc.createTime.toMillis()];
    if (change) arrivals.set(arrivedAt, [...(arrivals.get(arrivedAt) ?? []), change]);
  }
  return [...arrivals].flatMap(([arrivedAt, changes]) =>
    correctionsOf(changes, { sentAt, syncedAt: 0, arrivedAt }),
  );
}

/**
 * Stores the corrections that wait on `account`, and gives the account afterwards. They wait for a
 * phone whose clock is right: until then her meals carry the same wrong dates, and agree with them.
 */
export async function applyCorrections(ports, uid, account, clock) {
  const isUpgrade = account.format < FORMAT_VERSION;
  const isClockRight = Math.abs(instantOf(clock.sentAt) - ports.now()) <= CLOCK_TOLERANCE;
  const areDue = account.corrections.length > (isClockRight ? 0 : MAX_WAITING_CORRECTIONS);
  if (!isUpgrade && !areDue) return account;

  const due = isUpgrade ? await correctionsOfStored(ports.db, uid, clock) : account.corrections;
  const items = due.map((record) => ({ collection: 'changes', record }));
  const stored = await storePush(ports, uid, items, ({ corrections }) => ({
    format: FORMAT_VERSION,
    corrections: corrections.filter(({ id }) => !due.some((done) => done.id === id)),
  }));
  return stored.account;
}
