import assert from 'node:assert/strict';

const contentOf = ({ formerDates: _, ...content }) => content;
const totalMl = (records) => records.reduce((total, { ml = 0 }) => total + ml, 0);

/** What she has been told and shown on each phone, and the promises that follow from it. */
export function createLedger() {
  const latestSaved = new Map();
  const mayBeGone = new Set();
  const deleted = new Set();
  const refused = new Set();
  const views = new Map();

  function viewOf(phone) {
    if (!views.has(phone)) views.set(phone, new Map());
    return views.get(phone);
  }

  return {
    saved(record) {
      if (!(latestSaved.get(record.id)?.rev > record.rev)) latestSaved.set(record.id, record);
    },
    refused: (id) => refused.add(id),
    deleting: (id) => mayBeGone.add(id),
    deleted: (id) => deleted.add(id),

    /** A phone has told its screens of this copy, which may be a deletion marker. */
    announced: (phone, record) => viewOf(phone).set(record.id, record),

    /** Holds at every moment for all that a phone shows, or would show after a kill. */
    checkShown(phone, records) {
      const byId = new Map(records.map((record) => [record.id, record]));
      assert.equal(byId.size, records.length, 'a record is doubled');
      for (const id of refused) assert(!byId.has(id), `${id} was refused and is stored`);
      for (const [id, last] of viewOf(phone)) {
        if (last.deleted) assert(!byId.has(id), `${id} was deleted and has returned`);
        else if (byId.has(id)) assert(byId.get(id).rev >= last.rev, `an edit of ${id} is lost`);
        else assert(mayBeGone.has(id), `${id} is lost`);
      }
    },

    /** Holds once every phone has synced. */
    checkSettled([records, ...others]) {
      for (const other of others) assert.deepEqual(other, records, 'the phones differ');
      const byId = new Map(records.map((record) => [record.id, record]));
      for (const id of deleted) assert(!byId.has(id), `${id} was deleted and has returned`);

      const kept = [...latestSaved.values()].filter(({ id }) => !mayBeGone.has(id));
      for (const { id, rev } of kept)
        assert(byId.get(id)?.rev >= rev, `${id} or its last edit is lost`);
      // A later revision is an edit that was stored just before a kill, and so never confirmed.
      const confirmed = kept.filter(({ id, rev }) => byId.get(id).rev === rev);
      const held = confirmed.map(({ id }) => byId.get(id));
      assert.equal(totalMl(held), totalMl(confirmed), 'water does not add up');
      assert.deepEqual(held.map(contentOf), confirmed.map(contentOf));
      assert(records.filter(({ end }) => end === null).length <= 1, 'two fasts are open');
    },
  };
}
