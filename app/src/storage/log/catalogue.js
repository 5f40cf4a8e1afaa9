/**
 * A collection's catalogue holds its sync cursor and four sets of slots. A slot joins a set before
 * its partition is written and leaves after, so a set may name too many but never too few.
 * `moving` names the partitions that may hold two copies of a record whose date has changed.
 */
import { z } from 'zod';
import { parseJson } from '../json.js';
import { withSlots } from './slots.js';

/** The other sets name the partitions that hold an entry of their kind. */
export const MARKS = {
  filed: () => true,
  unsent: ({ pending }) => pending,
  // An open fast or a photo still to upload, which must be found however old it is.
  unfinished: ({ record }) => record.end === null || Boolean(record.photoId && !record.photoKey),
};

const slotSet = z.record(z.string().regex(/^\d{4}-\d{2}$/), z.uint32());
const catalogueSchema = z.strictObject({
  cursor: z.int().min(0),
  filed: slotSet,
  unsent: slotSet,
  unfinished: slotSet,
  moving: slotSet,
});

/** The catalogue in `text`, or undefined if it is missing or damaged. */
export const parseCatalogue = (text) => catalogueSchema.safeParse(parseJson(text)).data;

/** A catalogue that assumes nothing about `slots` but that they exist. */
export function catalogueOf(slots) {
  const all = withSlots({}, slots);
  return { cursor: 0, filed: all, unsent: all, unfinished: all, moving: all };
}

function remarked(catalogue, partitions, change) {
  const sets = Object.entries(MARKS).map(([mark, isOfKind]) => {
    const deserves = (slot) => [...partitions.get(slot).values()].some(isOfKind);
    return [mark, change(catalogue[mark], [...partitions.keys()], deserves)];
  });
  return { ...catalogue, ...Object.fromEntries(sets) };
}

/** What must be stored before `partitions` (slot to entries) are. */
export const widened = (catalogue, partitions, { hasMoves }) => ({
  ...remarked(catalogue, partitions, (set, slots, deserves) =>
    withSlots(set, slots.filter(deserves)),
  ),
  moving: withSlots(catalogue.moving, hasMoves ? partitions.keys() : []),
});

/** What holds once they are. */
export const narrowed = (catalogue, partitions) => ({
  ...remarked(catalogue, partitions, withSlots),
  moving: withSlots(catalogue.moving, partitions.keys(), () => false),
});
