/**
 * A format 1 record is a format 2 record with no `edits`, so no record, value or photo changes.
 * What does change is the catalogues, and the padding that gives each value its own file on iOS.
 */
import { OWN_FILE_LENGTH } from '../disk.js';
import { parseJson } from '../json.js';

const KEYS_AT_A_TIME = 250;

const countSynced = (text) =>
  text.split('\n').filter((line) => line.startsWith('{') && !line.includes('"pending":true'))
    .length;

/** Pads every short value among `allKeys`, and gives how many synced records each key holds. */
async function padAndCount(disk, allKeys) {
  const counts = [];
  for (let at = 0; at < allKeys.length; at += KEYS_AT_A_TIME) {
    const read = await disk.read(allKeys.slice(at, at + KEYS_AT_A_TIME));
    const texts = [...read].filter(([, text]) => text !== null);
    await disk.write(texts.filter(([, text]) => text.length < OWN_FILE_LENGTH));
    counts.push(...texts.map(([key, text]) => ({ key, count: countSynced(text) })));
  }
  return counts;
}

export async function fromFormatOne({ disk, keys }) {
  const allKeys = await disk.keysUnder(keys.prefix);
  const counts = await padAndCount(disk, allKeys);
  const prefix = keys.catalogue('');

  for (const [key, text] of await disk.read(allKeys.filter((each) => each.startsWith(prefix)))) {
    const { moving, ...catalogue } = parseJson(text) ?? {};
    if (!moving) continue;
    // Format 1 did not note a restore that was cut short. It shows as records beyond the cursor,
    // since the latest days were sent ahead of their turn.
    const synced = counts
      .filter((each) => each.key.startsWith(keys.partition(key.slice(prefix.length), '')))
      .reduce((sum, { count }) => sum + count, 0);
    const serverCursor = Math.max(catalogue.cursor, synced);
    await disk.write([
      [key, JSON.stringify({ ...catalogue, serverCursor, writing: moving, lost: {} })],
    ]);
  }
}
