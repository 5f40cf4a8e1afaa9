import assert from 'node:assert/strict';
import { isSameCopy as isEqual } from '@demilune/core/records';

/**
 * What she did, by the true time, and what must follow from it. It knows nothing of revisions.
 * An action that a kill cut short is never confirmed: it may have been stored, or not.
 */
export function createLedger({ now, areClocksRight }) {
  const [edits, deletions] = [[], []];
  const refused = new Set();

  function begun(list, action) {
    list.push({ ...action, begunAt: now(), confirmedAt: Infinity });
    return list.at(-1);
  }

  const isConfirmed = ({ confirmedAt }) => confirmedAt < Infinity;
  const of = (list, id) => list.filter((action) => action.id === id);

  /** The values that `field` may end with: those of her edits that no later edit replaced. */
  function survivingValues(id, field) {
    const rivals = of(edits, id).filter(({ fields }) => field in fields);
    // With a wrong clock, an edit is known to be later only than the one that she had in view.
    const inViewOf = ({ opened }) =>
      rivals.filter(({ fields }) => isEqual(fields[field], opened?.[field]));
    const replaces = (later, edit) =>
      isConfirmed(later) &&
      later.begunAt > edit.confirmedAt &&
      (areClocksRight || (Boolean(edit.fields[field]) && isEqual(inViewOf(later), [edit])));
    return rivals
      .filter((edit) => !rivals.some((later) => replaces(later, edit)))
      .map(({ fields }) => fields[field]);
  }

  function checkEdit({ id, fields, opened, begunAt }, record, offeredIds) {
    if (record) {
      for (const field of Object.keys(fields))
        assert(
          survivingValues(id, field).some((value) => isEqual(value, record[field])),
          `her edit of ${field} in ${id} is lost`,
        );
      return;
    }
    assert(of(deletions, id).length > 0, `${id} is lost`);
    if (
      areClocksRight &&
      opened &&
      of(deletions, id).every(({ confirmedAt }) => confirmedAt < begunAt)
    )
      assert(offeredIds.includes(id), `her edit of the deleted ${id} is lost without a word`);
  }

  return {
    /** She sets `fields` of a record, which she had `opened` unless it is new. */
    editing: (id, fields, opened) => begun(edits, { id, fields, opened }),
    deleting: (id) => begun(deletions, { id }),
    confirm: (action) => Object.assign(action, { confirmedAt: now() }),
    refused: (id) => refused.add(id),

    /** Holds once every phone has synced. `offeredIds` are the deleted records offered back to her. */
    check(records, { offeredIds, uploaded }) {
      const byId = new Map(records.map((record) => [record.id, record]));
      for (const id of refused) assert(!byId.has(id), `${id} was refused and is stored`);
      for (const { id } of deletions.filter(isConfirmed))
        assert(!byId.has(id), `${id} was deleted and has returned`);
      for (const edit of edits.filter(isConfirmed)) checkEdit(edit, byId.get(edit.id), offeredIds);
      for (const { id, photoId, photoKey = photoId } of records)
        assert(
          !photoId || (uploaded.has(photoId) && photoKey === photoId),
          `the photo of ${id} is lost`,
        );
    },
  };
}
