/**
 * A collection's catalogue is its index. `cursor` is how far the phone has synced, and `serverCursor`
 * how far the server was last known to have got. The rest are sets of slots:
 * - `filed` have records. A slot joins after its partition is written, so one that is missing is lost.
 * - `unsent` and `unfinished` hold an entry of that kind. A slot joins before, so none is overlooked.
 * - `writing` are being created, or are part of a move, and are looked into after a kill.
 * - `lost` were damaged while they held unsent records, which she has yet to be told.
 */
import { photosOf } from '@demilune/core/records';
import { z } from 'zod';
import { parseJson } from '../json.js';
import { hasSlot, withSlots } from './slots.js';

export const MARKS = {
  filed: () => true,
  unsent: ({ pending }) => pending,
  // An open fast or a photo still to upload, which must be found however old it is.
  unfinished: ({ record }) =>
    record.end === null || photosOf(record).some(({ photoKey }) => !photoKey),
};

const slotSet = z.record(z.string().regex(/^\d{4}-\d{2}$/), z.uint32());
const catalogueSchema = z.strictObject({
  cursor: z.int().min(0),
  serverCursor: z.int().min(0),
  filed: slotSet,
  unsent: slotSet,
  unfinished: slotSet,
  writing: slotSet,
  lost: slotSet,
});

/** The catalogue in `text`, or undefined if it is missing or damaged. */
export const parseCatalogue = (text) => catalogueSchema.safeParse(parseJson(text)).data;

/** A catalogue that assumes nothing about `slots` but that they exist. */
export function catalogueOf(slots, serverCursor) {
  const all = withSlots({}, slots);
  const sets = { filed: all, unsent: all, unfinished: all, writing: all, lost: {} };
  return { cursor: 0, serverCursor, ...sets };
}

const needsMark = (mark, partitions) => (slot) =>
  [...partitions.get(slot).values()].some(MARKS[mark]);

/** What must be stored before `partitions` (slot to entries) are. */
export function beforeWriting(catalogue, partitions, { hasMoves }) {
  const adding = (set, isOfKind) => withSlots(set, [...partitions.keys()].filter(isOfKind));
  return {
    ...catalogue,
    unsent: adding(catalogue.unsent, needsMark('unsent', partitions)),
    unfinished: adding(catalogue.unfinished, needsMark('unfinished', partitions)),
    writing: adding(catalogue.writing, (slot) => hasMoves || !hasSlot(catalogue.filed, slot)),
  };
}

/** What holds once they are. */
export function afterWriting(catalogue, partitions) {
  const sets = Object.keys(MARKS).map((mark) => [
    mark,
    withSlots(catalogue[mark], partitions.keys(), needsMark(mark, partitions)),
  ]);
  const writing = withSlots(catalogue.writing, partitions.keys(), () => false);
  return { ...catalogue, ...Object.fromEntries(sets), writing };
}
