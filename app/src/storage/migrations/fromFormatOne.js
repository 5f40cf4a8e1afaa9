/**
 * A format 1 record is a format 2 record with no `edits`, so no record, value or photo changes.
 * What does change is the catalogues, and the padding that gives each value its own file on iOS.
 */
import { OWN_FILE_LENGTH } from '../disk.js';
import { parseJson } from '../json.js';
import { slotsIn, withSlots } from '../log/slots.js';

const KEYS_AT_A_TIME = 250;

const countSynced = (text) =>
  text.split('\n').filter((line) => line.startsWith('{') && !line.includes('"pending":true'))
    .length;

/** Pads every short value among `allKeys`, and gives how many synced records each key holds. */
async function padAndCount(disk, allKeys) {
  const counts = new Map();
  for (let at = 0; at < allKeys.length; at += KEYS_AT_A_TIME) {
    const read = await disk.read(allKeys.slice(at, at + KEYS_AT_A_TIME));
    const texts = [...read].filter(([, text]) => text !== null);
    await disk.write(texts.filter(([, text]) => text.length < OWN_FILE_LENGTH));
    for (const [key, text] of texts) counts.set(key, countSynced(text));
  }
  return counts;
}

/** A format 1 catalogue in format 2. `countIn(slot)` is undefined if that partition is missing. */
function upgraded({ cursor, filed, unsent, unfinished, moving }, countIn) {
  const slots = [...slotsIn(filed)];
  const synced = slots.reduce((sum, slot) => sum + (countIn(slot) ?? 0), 0);
  // Format 1 listed a partition before writing it, so a missing one is most likely a save that was
  // cut short. In case iOS lost it, the collection is fetched again, with no notice.
  const missing = slots.filter((slot) => countIn(slot) === undefined);
  const existing = (set) => withSlots(set, missing, () => false);
  const from = missing.length > 0 ? 0 : cursor;
  return {
    cursor: from,
    // Format 1 did not note a restore that was cut short. It shows as records beyond the cursor,
    // since the latest days were sent ahead of their turn.
    serverCursor: synced > cursor ? synced : from,
    filed: existing(filed),
    unsent: existing(unsent),
    unfinished: existing(unfinished),
    writing: existing(moving),
    lost: {},
  };
}

export async function fromFormatOne({ disk, keys }) {
  const allKeys = await disk.keysUnder(keys.prefix);
  const counts = await padAndCount(disk, allKeys);
  const prefix = keys.catalogue('');

  for (const [key, text] of await disk.read(allKeys.filter((each) => each.startsWith(prefix)))) {
    const catalogue = parseJson(text);
    const countIn = (slot) => counts.get(keys.partition(key.slice(prefix.length), slot));
    // Any other is in format 2 already, or is damaged and will be rebuilt.
    if (catalogue?.moving && catalogue.filed)
      await disk.write([[key, JSON.stringify(upgraded(catalogue, countIn))]]);
  }
}
